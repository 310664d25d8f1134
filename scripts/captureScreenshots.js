// Captures every scene of e2e/scenes from the preview, and lists the text that does not fit.
// npm run screenshots -- [--languages en,ar] [--widths 320,390] [--scenes REGEXP] [--text-scale 1.3]
const fs = require('node:fs/promises');
const path = require('node:path');
const { parseArgs } = require('node:util');
const { chromium } = require('@playwright/test');

const { PROJECT_ROOT, exitWithError, runOrExit } = require('../dev/environment');
const { FLOWS, isPdfScene, runFlow } = require('../e2e/scenes');
const { PHONE_CONTEXT_OPTIONS, getLaunchOptions } = require('../e2e/support/browser');
const { findTextFaults } = require('../e2e/support/layoutChecks');
const { startStack } = require('../e2e/support/stack');

const COUNTRIES_BY_LANGUAGE = { en: 'AZ', az: 'AZ', ru: 'AZ', tr: 'TR', ka: 'GE', ar: 'IQ', ckb: 'IQ' };
const HEIGHTS_BY_WIDTH = { 320: 640, 360: 760, 390: 844, 820: 1180 };
const ACTION_TIMEOUT_MS = 15_000;

const { values: options } = parseArgs({
  options: {
    languages: { type: 'string', default: 'en,ar,ka' },
    widths: { type: 'string', default: '320,390,820' },
    scenes: { type: 'string', default: '' },
    'text-scale': { type: 'string', default: '1' },
    'pixel-ratio': { type: 'string', default: '1' },
    'output-directory': { type: 'string', default: path.join(PROJECT_ROOT, 'build/screenshots') },
  },
});

const parseChoices = (optionName, allowedValues) => {
  const choices = options[optionName].split(',');
  if (!choices.every((choice) => allowedValues.includes(choice)))
    exitWithError(`--${optionName}=${options[optionName]} must be a subset of ${allowedValues}`);
  return choices;
};

const languages = parseChoices('languages', Object.keys(COUNTRIES_BY_LANGUAGE));
const widths = parseChoices('widths', Object.keys(HEIGHTS_BY_WIDTH)).map(Number);
const scenePattern = new RegExp(options.scenes);
const textScale = Number(options['text-scale']);

/** A browser has no system text size: react-native-web always reports a `fontScale` of 1. */
const emulateTextScale = (page) =>
  page.route('**/preview.js', async (route) => {
    const response = await route.fetch();
    // Icons and tab labels keep their size on a phone.
    const css = `body { text-size-adjust: ${textScale * 100}% }
      [role="tab"], [style*="ionicons"] { text-size-adjust: 100% }`;
    const script = (await response.text()).replaceAll('fontScale:1,', `fontScale:${textScale},`);
    const addStyle = `document.head.insertAdjacentHTML('beforeend', ${JSON.stringify(`<style>${css}</style>`)});`;
    await route.fulfill({ response, body: addStyle + script });
  });

const savePdf = async (page, filePath) => {
  const html = await page.evaluate(() => window.preview.sharedPdfs.at(-1).html);
  const printPage = await page.context().newPage();
  await printPage.setContent(html);
  await printPage.pdf({ path: filePath, preferCSSPageSize: true });
  await printPage.close();
};

const captureScene = async ({ page, scrollToEnd, waitUntilIdle }, language, sceneName) => {
  const directory = path.join(options['output-directory'], language);
  await fs.mkdir(directory, { recursive: true });
  if (isPdfScene(sceneName)) return savePdf(page, path.join(directory, `${sceneName}.pdf`));
  // The stack navigator fixes the body's height, and stops updating it once it is unmounted.
  await page.addStyleTag({ content: 'body { height: 100% !important }' });
  for (const width of widths) {
    await page.setViewportSize({ width, height: HEIGHTS_BY_WIDTH[width] });
    // Text is fitted after the new layout has been measured, which takes a second pass.
    await waitUntilIdle();
    if (sceneName.endsWith('-scrolled')) await scrollToEnd();
    await waitUntilIdle();
    await page.screenshot({ path: path.join(directory, String(width), `${sceneName}.png`) });
    for (const fault of new Set(await page.evaluate(findTextFaults)))
      console.log(`${language}/${width}/${sceneName}: ${fault}`);
  }
};

const captureFlow = async (browser, flow, { stack, language }) => {
  const context = await browser.newContext({
    ...PHONE_CONTEXT_OPTIONS,
    locale: language,
    deviceScaleFactor: Number(options['pixel-ratio']),
  });
  context.setDefaultTimeout(ACTION_TIMEOUT_MS);
  const page = await context.newPage();
  if (textScale !== 1) await emulateTextScale(page);
  const country = COUNTRIES_BY_LANGUAGE[language];
  try {
    await runFlow(flow, { page, stack, language, country }, async (sceneName, driver) => {
      if (scenePattern.test(sceneName)) await captureScene(driver, language, sceneName);
    });
  } catch (error) {
    console.error(`error: ${error.message}\n${error.cause?.message ?? ''}`);
    await page.screenshot({
      path: path.join(options['output-directory'], language, `failed ${flow.name}.png`),
    });
    process.exitCode = 1;
  }
  await context.close();
};

const captureScreenshots = async () => {
  const previewDirectory = process.env.PREVIEW_DIRECTORY || path.join(PROJECT_ROOT, 'build/preview');
  if (!process.env.PREVIEW_DIRECTORY) runOrExit(process.execPath, ['scripts/buildPreview.js'], process.env);
  const flows = FLOWS.filter(({ scenes }) => Object.keys(scenes).some((name) => scenePattern.test(name)));
  const browser = await chromium.launch({ ...getLaunchOptions(), handleSIGINT: false });
  // Closing the browser fails the current flow, so the stack below is still stopped.
  process.once('SIGINT', () => browser.close());

  for (const language of languages) {
    // The flows write to the server, so each language starts from new sample data.
    const stack = await startStack({ previewDirectory });
    try {
      for (const flow of flows) await captureFlow(browser, flow, { stack, language });
    } finally {
      await stack.stop();
    }
  }
  await browser.close();
  console.log(`Saved the screenshots in ${options['output-directory']}.`);
};

captureScreenshots();
