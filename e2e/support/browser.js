const fs = require('node:fs');
const path = require('node:path');

const { readUserEnvironment } = require('../../dev/environment');

const CHROMIUM_NAMES = ['chromium', 'chromium-browser'];

const findChromium = () => {
  const env = readUserEnvironment();
  const candidates = env.PATH.split(path.delimiter).flatMap((directory) =>
    CHROMIUM_NAMES.map((name) => path.join(directory, name)),
  );
  const chromiumPath = env.CHROMIUM_PATH ?? candidates.find((candidate) => fs.existsSync(candidate));
  if (!chromiumPath) throw new Error('chromium is not on PATH; install it or set CHROMIUM_PATH');
  return chromiumPath;
};

/** Options for `chromium.launch`. */
const getLaunchOptions = () => ({
  executablePath: findChromium(),
  args: [
    '--disable-background-networking',
    '--disable-component-update',
    '--disable-gpu',
    '--disable-quic',
    '--disable-sync',
    '--no-first-run',
  ],
});

/** Options for `browser.newContext`. */
const PHONE_CONTEXT_OPTIONS = {
  viewport: { width: 390, height: 844 },
  deviceScaleFactor: 2,
  hasTouch: true,
  isMobile: true,
  locale: 'en-US',
  // A page that was reloaded offline counts as a public site, which needs this to call a loopback API.
  permissions: ['local-network-access'],
};

module.exports = { PHONE_CONTEXT_OPTIONS, getLaunchOptions };
