const { execFile } = require('node:child_process');
const { promisify } = require('node:util');

const { PROJECT_ROOT, getVenvProgramPath, readDevEnvironment } = require('../../dev/environment');

/** Resolves to the program's stdout. Rejects with its stderr in the message if it fails. */
const runProgram = async (programPath, args, { settings, input } = {}) => {
  const env = { ...readDevEnvironment(), ...settings };
  const execution = promisify(execFile)(programPath, args, { cwd: PROJECT_ROOT, env, maxBuffer: Infinity });
  execution.child.stdin.end(input);
  return (await execution).stdout;
};

/** Returns `runKarvan(args, { input })`, which runs the `karvan` command with `settings`. */
const createKarvanRunner =
  (settings) =>
  (args, { input } = {}) =>
    runProgram(getVenvProgramPath('karvan'), args, { settings, input });

module.exports = { createKarvanRunner, runProgram };
