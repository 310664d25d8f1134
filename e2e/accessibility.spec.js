const { AxeBuilder } = require('@axe-core/playwright');

const { FLOWS, isPdfScene, runFlow } = require('./scenes');
const { expect, test } = require('./support');
const { findSmallTargets } = require('./support/layoutChecks');

const MIN_TARGET_SIZE = 44;
const BLOCKING_IMPACTS = ['serious', 'critical'];

// AxeBuilder would otherwise send and parse axe again for every scene.
const AXE_PATH = require.resolve('axe-core/axe.min.js', { paths: [require.resolve('@axe-core/playwright')] });

test.use({ deviceScaleFactor: 1 });
test.beforeEach(({ page }) => page.addInitScript({ path: AXE_PATH }));

const findViolations = async (page) => {
  // Legacy mode scans in the page itself, which is quicker and enough for a page without frames.
  const { violations } = await new AxeBuilder({ page, axeSource: '// Loaded with the page.' })
    .setLegacyMode()
    .options({ resultTypes: ['violations'] })
    // It asks for a tab stop in a browser. A phone's screen reader and keyboard scroll any scroll view.
    .disableRules('scrollable-region-focusable')
    .analyze();
  return violations
    .filter(({ impact }) => BLOCKING_IMPACTS.includes(impact))
    .flatMap(({ id, nodes }) => nodes.map(({ html, failureSummary }) => `${id}: ${html} ${failureSummary}`));
};

for (const flow of FLOWS.filter(({ isLayoutOnly }) => !isLayoutOnly)) {
  test(`${flow.name}: no serious violation and no small target`, async ({ page, stack }) => {
    // The other specs count the records of the other companies.
    await runFlow(flow, { page, stack, language: 'en', country: 'IQ' }, async (sceneName) => {
      if (isPdfScene(sceneName)) return;
      expect.soft(await findViolations(page), sceneName).toEqual([]);
      expect.soft(await page.evaluate(findSmallTargets, MIN_TARGET_SIZE), sceneName).toEqual([]);
    });
  });
}
