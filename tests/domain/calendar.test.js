import { addMonths, getCompanyDate, getWeekStart } from '../../src/domain/calendar';
import { COMPANY } from '../support/fixtures';

test.each([
  ['2027-03-31T19:59:59Z', '2027-03-31'],
  ['2027-03-31T20:00:00Z', '2027-04-01'],
])('at %s the date in Baku is %s', (timestamp, expected) => {
  expect(getCompanyDate(timestamp, COMPANY)).toBe(expected);
});

test('a week starts on Monday', () => {
  expect(getWeekStart('2027-01-17', COMPANY)).toBe('2027-01-11');
});

test('a week starts on Saturday in Iraq', () => {
  expect(getWeekStart('2027-01-17', { ...COMPANY, firstWeekday: 6 })).toBe('2027-01-16');
});

test('the month before January is in the previous year', () => {
  expect(addMonths('2027-01', -1)).toBe('2026-12');
});
