/**
 * Every screen and state of the app, for the screenshots and the accessibility scan.
 *
 * A flow starts on the sign-in screen of a new browser context. Its `scenes` map each name to a function that
 * takes the driver and reaches that scene from the previous one. A scene named `*-pdf` has just shared a PDF,
 * and one named `*-scrolled` shows the end of its screen. A flow with `isLayoutOnly` repeats screens with other
 * values, so the scan leaves it out.
 */
const { createDriver } = require('./driver');

const FLOWS = [
  ...require('./signIn'),
  ...require('./owner'),
  ...require('./selling'),
  ...require('./fieldWork'),
  ...require('./states'),
];

const isPdfScene = (sceneName) => sceneName.endsWith('-pdf');

/** Calls `inspectScene(sceneName, driver)` at each scene of `flow`. The page's locale must be `language`. */
const runFlow = async (flow, { page, stack, language, country }, inspectScene) => {
  const driver = createDriver({ page, stack, language, country: flow.country ?? country });
  await page.goto(stack.previewUrl);
  // Arabic and Sorani reload the app once before they show anything.
  await page.getByRole('radiogroup').waitFor();
  for (const [sceneName, openScene] of Object.entries(flow.scenes)) {
    try {
      await openScene(driver);
      await driver.waitUntilIdle();
    } catch (error) {
      throw new Error(`scene=${sceneName} was not reached in language=${language}`, { cause: error });
    }
    await inspectScene(sceneName, driver);
  }
  await page.unrouteAll({ behavior: 'ignoreErrors' });
};

module.exports = { FLOWS, isPdfScene, runFlow };
