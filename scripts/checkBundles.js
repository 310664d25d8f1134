// Compiles both phone bundles to Hermes bytecode, and fails if either holds a source from dev/.
const fs = require('node:fs');
const path = require('node:path');

const { PROJECT_ROOT, exitWithError, runExpoOrExit } = require('../dev/environment');
const LOGINS = require('../dev/logins.json');

const PLATFORMS = ['android', 'ios'];
const OUTPUT_DIRECTORY = path.join(PROJECT_ROOT, 'build/bundles');

const readJson = (filePath) => JSON.parse(fs.readFileSync(filePath, 'utf8'));

const checkBundle = (platform) => {
  const { bundle } = readJson(path.join(OUTPUT_DIRECTORY, 'metadata.json')).fileMetadata[platform];
  const bundlePath = path.join(OUTPUT_DIRECTORY, bundle);
  if (path.extname(bundlePath) !== '.hbc') exitWithError(`${bundle} is not Hermes bytecode`);

  const { sources } = readJson(`${bundlePath}.map`);
  // Guards the check below against a change in how source maps spell paths.
  if (!sources.includes('/App.js')) exitWithError(`the source map of ${bundle} does not list /App.js`);
  const devSources = sources.filter((source) => source.startsWith('/dev/'));
  if (devSources.length > 0) exitWithError(`the ${platform} bundle holds ${devSources.join(', ')}`);
  // JSON modules have no entry in a source map, so the test logins are searched for in the bytecode.
  if (fs.readFileSync(bundlePath).includes(LOGINS.AZ.owner.password)) {
    exitWithError(`the ${platform} bundle holds the test password of dev/logins.json`);
  }
  console.log(`${platform}: ${sources.length} sources, none from dev/`);
};

runExpoOrExit([
  'export',
  ...PLATFORMS.flatMap((platform) => ['--platform', platform]),
  '--source-maps',
  '--output-dir',
  OUTPUT_DIRECTORY,
]);
PLATFORMS.forEach(checkBundle);
