const { LANGUAGE_NAMES } = require('../src/config/languages');
const { createDriver } = require('./scenes/driver');
const { addProduct, pressCustomer } = require('./scenes/steps');
const { expect, test } = require('./support');

/** Signs in, and returns a driver for each of the two languages. */
const signInInEnglish = async (page, stack) => {
  const [english, arabic] = ['en', 'ar'].map((language) =>
    createDriver({ page, stack, language, country: 'IQ' }),
  );
  await english.signIn('otherRep');
  return { english, arabic };
};

const switchToArabic = async (english) => {
  await english.press('settings.title');
  await english.pressRow('settings.language');
  const reload = english.page.waitForEvent('load');
  await english.pressText(LANGUAGE_NAMES.ar);
  await reload;
  await english.page.getByRole('tablist').waitFor();
};

const listTabOffsets = (page) =>
  page.getByRole('tab').evaluateAll((tabs) => tabs.map((tab) => tab.getBoundingClientRect().left));

test('switching to Arabic mirrors the layout', async ({ page, stack }) => {
  const { english } = await signInInEnglish(page, stack);
  const englishOffsets = await listTabOffsets(page);

  await switchToArabic(english);

  const arabicOffsets = await listTabOffsets(page);
  expect(englishOffsets[0]).toBeLessThan(englishOffsets[4]);
  expect(arabicOffsets[0]).toBeGreaterThan(arabicOffsets[4]);
});

test('switching to Arabic keeps the sign-in and a draft', async ({ page, stack }) => {
  const { english, arabic } = await signInInEnglish(page, stack);
  await english.openTab('customers');
  await pressCustomer(english, 'C003');
  await english.press('document.type.order');
  await addProduct(english, '1012', 7);
  await english.press('common.back', 'common.back');

  await switchToArabic(english);

  await arabic.openTab('documents');
  await arabic.pressRow('document.status.draft');
  await expect(page.getByRole('textbox')).toHaveValue('٧');
});
