const { defineConfig } = require('@playwright/test');

const { PHONE_CONTEXT_OPTIONS, getLaunchOptions } = require('./e2e/support/browser');

module.exports = defineConfig({
  testDir: 'e2e',
  testMatch: '**/*.spec.js',
  outputDir: process.env.E2E_OUTPUT_DIRECTORY || 'test-results',
  globalSetup: require.resolve('./e2e/support/globalSetup'),
  // The specs share one database, so they run one at a time.
  workers: 1,
  forbidOnly: Boolean(process.env.CI),
  timeout: 90_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    ...PHONE_CONTEXT_OPTIONS,
    launchOptions: getLaunchOptions(),
    screenshot: 'only-on-failure',
  },
});
