// Starts the API and Expo. With --stub, the stand-in server takes the API's role and no database is used.
const { parseArgs } = require('node:util');
const { concurrently } = require('concurrently');

const {
  PROJECT_ROOT,
  exitWithError,
  getVenvProgramPath,
  readDevEnvironment,
  runOrExit,
} = require('./environment');
const { findLanAddress, probePort } = require('./network');

const ALL_INTERFACES = '0.0.0.0';

const checkPortSetting = async (env, settingName) => {
  try {
    await probePort(Number(env[settingName]), ALL_INTERFACES);
  } catch (error) {
    exitWithError(
      `${settingName}=${env[settingName]} cannot be bound (${error.code}); set it to a free port`,
    );
  }
};

const printAddresses = ({ env, host, apiUrl }) => {
  const previewApiUrl = env.EXPO_PUBLIC_API_URL ?? `http://localhost:${env.API_PORT}`;
  console.log(`
  Phone (same network)  exp://${host}:${env.EXPO_PORT}
  API                   ${apiUrl}
  Browser preview       http://localhost:${env.EXPO_PORT}/preview.html?api=${previewApiUrl}
  Test logins           dev/README.md

  Ctrl-C stops the API and Expo.
`);
};

const startDevServers = async () => {
  const { stub: usesStub } = parseArgs({ options: { stub: { type: 'boolean' } } }).values;
  const env = readDevEnvironment();
  const pythonPath = getVenvProgramPath('python');
  await checkPortSetting(env, 'API_PORT');
  await checkPortSetting(env, 'EXPO_PORT');
  if (!usesStub) runOrExit(pythonPath, ['-m', 'dev.database', 'prepare'], env);

  const host = env.LAN_ADDRESS ?? findLanAddress() ?? 'localhost';
  const apiUrl = env.EXPO_PUBLIC_API_URL ?? `http://${host}:${env.API_PORT}`;
  printAddresses({ env, host, apiUrl });

  const appFactory = usesStub ? 'dev.stub_server.app:create_stub_app' : 'dev.api:create_dev_app';
  const uvicornArgs = `--factory ${appFactory} --host ${ALL_INTERFACES} --port ${env.API_PORT}`;
  const { result } = concurrently(
    [
      { name: 'api', command: `exec server/.venv/bin/python -m uvicorn ${uvicornArgs}`, env },
      {
        name: 'expo',
        command: `exec node_modules/.bin/expo start --port ${env.EXPO_PORT}`,
        // Expo needs the terminal for its QR code and key commands.
        raw: true,
        env: {
          ...env,
          EXPO_PUBLIC_API_URL: apiUrl,
          EXPO_PUBLIC_FOLDER: 'dev/preview/public',
          REACT_NATIVE_PACKAGER_HOSTNAME: host,
        },
      },
    ],
    { cwd: PROJECT_ROOT, killOthersOn: ['success', 'failure'], successCondition: 'first' },
  );
  await result.catch(() => process.exit(1));
};

startDevServers();
