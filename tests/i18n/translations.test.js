import fs from 'node:fs';
import path from 'node:path';
import { LANGUAGE_NAMES } from '../../src/config/languages';
import { createI18n } from '../../src/i18n';

const PROJECT_ROOT = path.join(__dirname, '../..');
const PLURAL_SUFFIX = /_(zero|one|two|few|many|other)$/;

const flattenKeys = (tree, prefix = '') =>
  Object.entries(tree).flatMap(([key, value]) =>
    typeof value === 'string' ? [[prefix + key, value]] : flattenKeys(value, `${prefix}${key}.`),
  );

const readTexts = (language) => new Map(flattenKeys(require(`../../src/i18n/locales/${language}.json`)));

const readSources = () => {
  const fileNames = fs.readdirSync(path.join(PROJECT_ROOT, 'src'), { recursive: true });
  const filePaths = fileNames.filter((name) => name.endsWith('.js')).map((name) => path.join('src', name));
  return [...filePaths, 'App.js'].map((filePath) =>
    fs.readFileSync(path.join(PROJECT_ROOT, filePath), 'utf8'),
  );
};

const listPlaceholders = (text) => (text.match(/\{\{.*?\}\}/g) ?? []).sort();

const englishTexts = readTexts('en');
const baseKeys = [...new Set([...englishTexts.keys()].map((key) => key.replace(PLURAL_SUFFIX, '')))];

describe.each(Object.keys(LANGUAGE_NAMES))('%s', (language) => {
  const texts = readTexts(language);

  test('has exactly the English keys, each plural in every form of the language', () => {
    const { pluralCategories } = new Intl.PluralRules(language).resolvedOptions();
    const expectedKeys = baseKeys.flatMap((key) =>
      englishTexts.has(key) ? [key] : pluralCategories.map((category) => `${key}_${category}`),
    );

    expect([...texts.keys()].sort()).toEqual(expectedKeys.sort());
  });

  test('keeps the English placeholders', () => {
    const changedKeys = [...texts.keys()].filter((key) => {
      // Arabic says "none", "one" and "two" with a word alone.
      const isCountOptional = language === 'ar' && /_(zero|one|two)$/.test(key);
      const describePlaceholders = (text) =>
        String(listPlaceholders(text).filter((name) => !(isCountOptional && name.startsWith('{{count'))));
      const englishText = englishTexts.get(key.replace(PLURAL_SUFFIX, '_other')) ?? '';
      return describePlaceholders(texts.get(key)) !== describePlaceholders(englishText);
    });

    expect(changedKeys).toEqual([]);
  });

  test('has no empty text', () => {
    expect([...texts].filter(([, text]) => text.trim() === '')).toEqual([]);
  });
});

describe('the source code', () => {
  const source = readSources().join('\n');
  const namespaces = new Set(baseKeys.map((key) => key.split('.')[0]));
  const literalKeys = [...source.matchAll(/'((\w+)(?:\.\w+)+)'|\bt\('((\w+))'/g)]
    .filter((match) => namespaces.has(match[2] ?? match[4]))
    .map((match) => match[1] ?? match[3]);
  const keyPatterns = [...source.matchAll(/`(\w+\.[\w.]*\$\{[^`]*)`/g)].map(
    ([, template]) => new RegExp(`^${template.replace(/\$\{.*?\}/g, '\\w+')}$`),
  );

  test('uses no key that English lacks', () => {
    const calledKeys = [...source.matchAll(/\bt\(\s*'([^']+)'/g)].map(([, key]) => key);

    expect([...literalKeys, ...calledKeys].filter((key) => !baseKeys.includes(key))).toEqual([]);
  });

  test('uses every key', () => {
    const isUsed = (key) => literalKeys.includes(key) || keyPatterns.some((pattern) => pattern.test(key));
    // app.config.js reads the permission prompts.
    const appKeys = baseKeys.filter((key) => !key.startsWith('permissions.'));

    expect(appKeys.filter((key) => !isUsed(key))).toEqual([]);
  });
});

test.each([
  ['ru', 1, 'one'],
  ['ru', 3, 'few'],
  ['ru', 11, 'many'],
  ['ru', 21, 'one'],
  ['ar', 2, 'two'],
  ['ar', 3, 'few'],
  ['ar', 11, 'many'],
  ['ar', 100, 'other'],
])('in %s, a count of %i takes the form "%s"', (language, count, category) => {
  const { exactUsedKey } = createI18n().t('common.productCount', {
    lng: language,
    count,
    returnDetails: true,
  });

  expect(exactUsedKey).toBe(`common.productCount_${category}`);
});
