const { spawn } = require('node:child_process');
const { once } = require('node:events');
const http = require('node:http');
const { setTimeout: sleep } = require('node:timers/promises');
const serveStatic = require('serve-static');

const { PROJECT_ROOT, getVenvProgramPath, readDevEnvironment } = require('../../dev/environment');
const { probePort } = require('../../dev/network');

const HOST = '127.0.0.1';
const STARTUP_TIMEOUT_MS = 60_000;
const POLL_INTERVAL_MS = 100;

const isHealthy = (apiUrl) =>
  fetch(`${apiUrl}/health`).then(
    (response) => response.ok,
    () => false,
  );

const startApiServer = async ({ settings, workerCount }) => {
  const port = await probePort(0, HOST);
  const url = `http://${HOST}:${port}`;
  const args = `--factory dev.api:create_dev_app --host ${HOST} --port ${port} --workers ${workerCount}`;
  const child = spawn(getVenvProgramPath('python'), `-m uvicorn ${args} --log-level warning`.split(' '), {
    cwd: PROJECT_ROOT,
    env: { ...readDevEnvironment(), ...settings },
    stdio: ['ignore', 'ignore', 'inherit'],
  });
  const exit = once(child, 'exit');
  const stop = async () => {
    child.kill();
    await exit;
  };

  const deadline = Date.now() + STARTUP_TIMEOUT_MS;
  while (!(await isHealthy(url))) {
    if (child.exitCode !== null || Date.now() > deadline) {
      await stop();
      throw new Error(`the API at ${url} did not become healthy (exitCode=${child.exitCode})`);
    }
    await sleep(POLL_INTERVAL_MS);
  }
  return { url, stop };
};

/** Serves a built preview. `/` redirects to the page that uses `apiUrl`. */
const startPreviewServer = async ({ previewDirectory, apiUrl }) => {
  const serveFile = serveStatic(previewDirectory);
  const server = http.createServer((request, response) => {
    if (request.url === '/') {
      response.writeHead(302, { Location: `/?api=${apiUrl}` }).end();
    } else {
      serveFile(request, response, () => response.writeHead(404).end());
    }
  });
  await once(server.listen(0, HOST), 'listening');
  const stop = async () => {
    server.close();
    server.closeAllConnections();
    await once(server, 'close');
  };
  return { url: `http://${HOST}:${server.address().port}`, stop };
};

module.exports = { startApiServer, startPreviewServer };
