// Paths and settings shared by the dev runner, the npm scripts and the end-to-end stack.
const { spawnSync } = require('node:child_process');
const fs = require('node:fs');
const path = require('node:path');
const { parseEnv } = require('node:util');

const PROJECT_ROOT = path.resolve(__dirname, '..');
const VENV_BIN_DIRECTORY = path.join(PROJECT_ROOT, 'server/.venv/bin');
const EXPO_PATH = path.join(PROJECT_ROOT, 'node_modules/.bin/expo');
const VENV_COMMAND =
  'python3 -m venv server/.venv && server/.venv/bin/pip install --retries 1 -r server/requirements-dev.txt -e server';

const DEFAULT_SETTINGS = {
  DATABASE_URL: 'postgresql:///karvan_dev',
  JWT_SECRET: 'karvan-development-secret-not-for-production',
  UPLOAD_DIRECTORY: path.join(PROJECT_ROOT, 'dev/.state/uploads'),
  API_PORT: '8000',
  EXPO_PORT: '8081',
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
};

const exitWithError = (message) => {
  console.error(`error: ${message}`);
  process.exit(1);
};

const omitEmptyValues = (variables) =>
  Object.fromEntries(Object.entries(variables).filter(([, value]) => value !== ''));

/** The process environment over `.env`. */
const readUserEnvironment = () => {
  const envFilePath = path.join(PROJECT_ROOT, '.env');
  const fileVariables = fs.existsSync(envFilePath) ? parseEnv(fs.readFileSync(envFilePath, 'utf8')) : {};
  return { ...omitEmptyValues(fileVariables), ...omitEmptyValues(process.env) };
};

/** The process environment over `.env` over the dev defaults. */
const readDevEnvironment = () => ({ ...DEFAULT_SETTINGS, ...readUserEnvironment() });

const getVenvProgramPath = (programName) => {
  const programPath = path.join(VENV_BIN_DIRECTORY, programName);
  if (!fs.existsSync(programPath)) {
    exitWithError(`the server's packages are not installed; run: ${VENV_COMMAND}`);
  }
  return programPath;
};

/** Runs a program on this terminal from the project root, and exits with its status if it fails. */
const runOrExit = (programPath, args, env) => {
  const { status, error } = spawnSync(programPath, args, { cwd: PROJECT_ROOT, env, stdio: 'inherit' });
  if (error) throw error;
  if (status !== 0) process.exit(status ?? 1);
};

const runExpoOrExit = (args) => runOrExit(EXPO_PATH, args, readDevEnvironment());

module.exports = {
  EXPO_PATH,
  PROJECT_ROOT,
  exitWithError,
  getVenvProgramPath,
  readDevEnvironment,
  readUserEnvironment,
  runExpoOrExit,
  runOrExit,
};
