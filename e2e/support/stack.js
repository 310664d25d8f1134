const { randomBytes } = require('node:crypto');
const fs = require('node:fs/promises');
const os = require('node:os');
const path = require('node:path');

const { getVenvProgramPath, readDevEnvironment } = require('../../dev/environment');
const { createKarvanRunner, runProgram } = require('./programs');
const { startApiServer, startPreviewServer } = require('./servers');

const buildTemporaryDatabaseUrl = () => {
  const url = new URL(readDevEnvironment().DATABASE_URL);
  url.pathname = `/karvan_e2e_${randomBytes(8).toString('hex')}`;
  return url.href;
};

/**
 * Starts the real server on a temporary database, and serves the preview. Stacks share no port, database
 * or directory, so several can run at once.
 *
 * @param {object} [options]
 * @param {string} [options.importDirectory] Import files to load in place of the sample data.
 * @param {string} [options.companyId] The company that `importDirectory` is imported as.
 * @param {string} [options.previewDirectory] An output of `npm run build:preview`. Defaults to the
 *   PREVIEW_DIRECTORY variable, and else to a new build.
 * @param {boolean} [options.withPreview] False starts the API alone.
 * @param {number} [options.workerCount] The number of API processes.
 */
const startStack = async ({
  importDirectory,
  companyId = 'imported',
  previewDirectory = process.env.PREVIEW_DIRECTORY,
  withPreview = true,
  workerCount = 1,
} = {}) => {
  const temporaryDirectory = await fs.mkdtemp(path.join(os.tmpdir(), 'karvan-stack-'));
  const settings = {
    DATABASE_URL: buildTemporaryDatabaseUrl(),
    UPLOAD_DIRECTORY: path.join(temporaryDirectory, 'uploads'),
    SMTP_URL: '',
  };
  const runKarvan = createKarvanRunner(settings);
  const runDatabaseCommand = (...args) =>
    runProgram(getVenvProgramPath('python'), ['-m', 'dev.database', ...args], { settings });

  const cleanups = [() => fs.rm(temporaryDirectory, { recursive: true }), () => runDatabaseCommand('drop')];
  const stop = async () => {
    while (cleanups.length > 0) await cleanups.pop()();
  };

  const buildPreview = async () => {
    const outputDirectory = path.join(temporaryDirectory, 'preview');
    await runProgram(process.execPath, ['scripts/buildPreview.js', outputDirectory]);
    return outputDirectory;
  };

  try {
    await runDatabaseCommand('prepare', importDirectory ? '--no-sample-data' : '--sample-data');
    if (importDirectory) await runKarvan(['import', '--company', companyId, path.resolve(importDirectory)]);
    const api = await startApiServer({ settings, workerCount });
    cleanups.push(api.stop);
    const stack = { apiUrl: api.url, settings, runKarvan, stop };
    if (!withPreview) return stack;

    const preview = await startPreviewServer({
      previewDirectory: previewDirectory || (await buildPreview()),
      apiUrl: api.url,
    });
    cleanups.push(preview.stop);
    return { ...stack, previewUrl: preview.url };
  } catch (error) {
    // A cleanup that fails for the same cause must not hide the first error.
    await stop().catch(() => fs.rm(temporaryDirectory, { recursive: true, force: true }));
    throw error;
  }
};

module.exports = { startStack };
