import { ALL_DATES, getPeriodRange } from '../../src/domain/periods';

test.each([
  ['days30', '2027-01-11', '2026-12-12'],
  ['months3', '2027-01-11', '2026-10-11'],
  ['months3', '2027-05-31', '2027-02-28'],
  ['months12', '2028-02-29', '2027-02-28'],
])('%s on %s starts on %s', (preset, today, expectedFrom) => {
  expect(getPeriodRange({ preset }, today)).toEqual({ from: expectedFrom, to: today });
});

test('all dates has no bounds', () => {
  expect(getPeriodRange(ALL_DATES, '2027-01-11')).toEqual({});
});
