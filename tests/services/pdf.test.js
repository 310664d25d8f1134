import { sharePdf } from '../../src/services/pdf';
import { createFakeDevice } from '../support/fakeDevice';
import { getSharedPdf, listPdfValues } from '../support/ledgerFixtures';

const buildPdf = async ({ text = 'Tea', fileName = 'Invoice 1', language = 'en', ...fields } = {}) => {
  const device = createFakeDevice();
  const pair = { label: text, value: text };
  const table = { columns: [{ label: text }], rows: [[text]] };
  const content = { fileName, title: text, details: [pair], table, totals: [pair], note: text, ...fields };
  await sharePdf(device.pdf, { supplier: { name: text, details: [text] }, content, language });
  return getSharedPdf(device);
};

const listEmbeddedFonts = ({ html }) =>
  [...html.matchAll(/@font-face \{ font-family: (\w+)/g)].map(([, family]) => family);

test('every value is escaped and isolated', async () => {
  const pdf = await buildPdf({ text: '<b>A & B</b>' });

  expect(pdf.html).not.toContain('<b>');
  expect(listPdfValues(pdf)).toEqual(Array(10).fill('&lt;b&gt;A &amp; B&lt;/b&gt;'));
});

test('a detail without a value is left out', async () => {
  const pdf = await buildPdf({ details: [{ label: 'Address', value: null }] });

  expect(listPdfValues(pdf)).not.toContain('Address');
});

test.each([
  ['en', 'ltr'],
  ['ar', 'rtl'],
  ['ckb', 'rtl'],
])('the language %s sets the direction %s', async (language, direction) => {
  const { html } = await buildPdf({ language });

  expect(html).toContain(`<html lang="${language}" dir="${direction}">`);
});

test.each([
  ['Çay', ['Inter400', 'Inter700']],
  ['ჩაი', ['Inter400', 'NotoSansGeorgian400', 'Inter700', 'NotoSansGeorgian700']],
  ['ڕۆن 1.5L', ['Inter400', 'Vazirmatn400', 'Inter700', 'Vazirmatn700']],
])('the text %s embeds only the fonts of its scripts', async (text, expectedFonts) => {
  expect(listEmbeddedFonts(await buildPdf({ text }))).toEqual(expectedFonts);
});

test.each([
  ['Invoice ../A/17%2F', 'Invoice-A-17-2F.pdf'],
  ['Qaimə №5.pdf', 'Qaimə-5.pdf'],
  ['فاتورة \u202eINV-1', 'فاتورة-INV-1.pdf'],
  ['///', 'document.pdf'],
  ['ჩ'.repeat(200), `${'ჩ'.repeat(60)}.pdf`],
])('the file name %j is made safe', async (fileName, expectedFileName) => {
  expect((await buildPdf({ fileName })).fileName).toBe(expectedFileName);
});
