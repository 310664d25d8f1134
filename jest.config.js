const { transformIgnorePatterns } = require('jest-expo/jest-preset');

const createProject = (platform, testDirectories) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  roots: ['<rootDir>/tests'],
  testMatch: testDirectories.map((directory) => `<rootDir>/tests/${directory}/**/*.test.js`),
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/tests/support/setup.js'],
  // @formatjs ships ES modules only.
  transformIgnorePatterns: transformIgnorePatterns.map((pattern) =>
    pattern.replace('(?!(', '(?!(@formatjs|'),
  ),
});

module.exports = {
  testTimeout: 60_000,
  // Screens and device adapters can differ by platform, so they run on both presets.
  projects: [createProject('android', ['*']), createProject('ios', ['screens', 'device'])],
};
