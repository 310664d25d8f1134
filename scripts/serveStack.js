// Keeps an end-to-end stack running until Ctrl-C or SIGTERM, and prints its addresses.
const { parseArgs } = require('node:util');

const { startStack } = require('../e2e/support/stack');

const serveStack = async () => {
  const { values } = parseArgs({
    options: {
      'import-directory': { type: 'string' },
      company: { type: 'string' },
      'api-only': { type: 'boolean' },
    },
  });
  const stopSignal = new Promise((resolve) => {
    process.on('SIGINT', resolve).on('SIGTERM', resolve);
  });
  const { apiUrl, previewUrl, settings, stop } = await startStack({
    importDirectory: values['import-directory'],
    companyId: values.company,
    withPreview: !values['api-only'],
  });
  console.log(JSON.stringify({ previewUrl, apiUrl, settings, pid: process.pid }, null, 2));
  await stopSignal;
  await stop();
};

serveStack();
