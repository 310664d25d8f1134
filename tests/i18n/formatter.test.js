import { createFormatter } from '../../src/i18n/formatter';
import { COMPANY } from '../support/fixtures';

jest.useFakeTimers({ now: new Date('2027-01-11T08:00:00Z') });

const getFormatter = (language, currency = 'AZN') =>
  createFormatter({ language, company: { ...COMPANY, currency } });

test.each([
  ['en', 'AZN', 4286.5, '₼4,286.50'],
  ['en', 'AZN', -45, '−₼45.00'],
  ['az', 'AZN', 4286.5, '4.286,50\u00a0₼'],
  ['tr', 'TRY', 4286.5, '₺4.286,50'],
  ['ka', 'GEL', 14286.5, '14\u00a0286,50\u00a0₾'],
  ['en', 'IQD', 3750000, '3,750,000\u00a0IQD'],
  ['ar', 'IQD', 3750000, '\u200f٣٬٧٥٠٬٠٠٠\u00a0د.ع'],
  ['en', 'AZN', 999999999999.99, '₼999,999,999,999.99'],
])('in %s, %s %d is written %s', (language, currency, value, expected) => {
  expect(getFormatter(language, currency).amount(value)).toBe(expected);
});

test.each([
  ['IQD', 1250.5, '1,250.50\u00a0IQD'],
  ['AZN', 0.0125, '₼0.0125'],
])('a non-zero fraction of %s is never hidden', (currency, value, expected) => {
  expect(getFormatter('en', currency).amount(value)).toBe(expected);
});

test.each([
  ['en', '31 Mar'],
  ['ka', '31 მარ'],
  ['ar', '٣١ آذار'],
  ['ckb', '٣١ی ئازار'],
])('in %s, 31 March of this year is written %s', (language, expected) => {
  expect(getFormatter(language).date('2027-03-31')).toBe(expected);
});

test('a date in another year shows its year', () => {
  expect(getFormatter('en').date('2026-12-22')).toBe('22 Dec 2026');
});

test("a time is shown in the company's zone", () => {
  expect(getFormatter('en').timestamp('2027-01-10T21:41:00Z')).toBe('01:41');
});
