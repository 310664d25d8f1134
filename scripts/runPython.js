// Runs the server's Python with the given arguments and the settings of `.env`.
const { getVenvProgramPath, readUserEnvironment, runOrExit } = require('../dev/environment');

runOrExit(getVenvProgramPath('python'), process.argv.slice(2), readUserEnvironment());
