const { startStack } = require('./stack');

module.exports = async () => {
  const { apiUrl, previewUrl, settings, stop } = await startStack();
  // Worker processes inherit this variable.
  process.env.E2E_STACK = JSON.stringify({ apiUrl, previewUrl, settings });
  return stop;
};
