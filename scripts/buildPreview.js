// Builds the browser preview as static files: `npm run build:preview -- [OUTPUT_DIRECTORY]`.
const fs = require('node:fs');
const path = require('node:path');

const { PROJECT_ROOT, exitWithError, runExpoOrExit } = require('../dev/environment');

const PAGE_PATH = path.join(PROJECT_ROOT, 'dev/preview/public/preview.html');
const DEV_BUNDLE_URL_PATTERN = /\/dev\/preview\/index\.bundle[^"]*/;
const BUNDLE_NAME = 'preview.js';

const outputDirectory = path.resolve(process.argv[2] ?? path.join(PROJECT_ROOT, 'build/preview'));
const page = fs.readFileSync(PAGE_PATH, 'utf8');
if (!DEV_BUNDLE_URL_PATTERN.test(page))
  exitWithError(`${PAGE_PATH} has no URL matching ${DEV_BUNDLE_URL_PATTERN}`);

fs.mkdirSync(outputDirectory, { recursive: true });
runExpoOrExit([
  'export:embed',
  '--entry-file=dev/preview/index.js',
  '--platform=web',
  '--dev=false',
  `--bundle-output=${path.join(outputDirectory, BUNDLE_NAME)}`,
  `--assets-dest=${outputDirectory}`,
]);
fs.writeFileSync(
  path.join(outputDirectory, 'index.html'),
  page.replace(DEV_BUNDLE_URL_PATTERN, `/${BUNDLE_NAME}`),
);
