import * as fc from 'fast-check';
import { addDays } from '../../src/domain/calendar';
import { sumAmounts } from '../../src/domain/money';
import { buildSchedule, getDuePeriod, splitDebtByPeriod } from '../../src/domain/schedule';
import { buildDueItem, COMPANY } from '../support/fixtures';

const WEDNESDAY = '2027-03-10';
const IRAQI_COMPANY = { ...COMPANY, firstWeekday: 6 };

const scheduleDates = (dates, company = COMPANY) =>
  buildSchedule(
    dates.map((dueDate) => buildDueItem({ dueDate })),
    WEDNESDAY,
    company,
  );

test.each([
  ['2027-03-09', 'overdue'],
  ['2027-03-10', 'thisWeek'],
  ['2027-03-14', 'thisWeek'],
  ['2027-03-15', 'later'],
])('on Wednesday 10 March, %s is in the period %s', (date, expectedPeriod) => {
  expect(getDuePeriod(date, WEDNESDAY, COMPANY)).toBe(expectedPeriod);
});

test('weeks start on Saturday in Iraq', () => {
  const { weeks } = scheduleDates(['2027-03-12', '2027-03-13'], IRAQI_COMPANY);

  expect(weeks).toMatchObject([
    { from: '2027-03-06', to: '2027-03-12', isCurrent: true },
    { from: '2027-03-13', to: '2027-03-19', isCurrent: false },
  ]);
});

test('the remainder starts after the week that contains day 56', () => {
  const { weeks, remainder } = scheduleDates(['2027-05-09', '2027-05-10']);

  expect([weeks.at(-1).to, remainder.from, remainder.total]).toEqual(['2027-05-09', '2027-05-10', 100]);
});

describe('for any due items', () => {
  const dueItemsArbitrary = fc.array(
    fc
      .tuple(fc.integer({ min: -30, max: 120 }), fc.integer({ min: 1, max: 10 ** 9 }))
      .map(([dayCount, hundredths]) =>
        buildDueItem({ dueDate: addDays(WEDNESDAY, dayCount), remainingAmount: hundredths / 100 }),
      ),
  );

  const expectPartsToEqualDebt = (getAmounts) =>
    fc.assert(
      fc.property(dueItemsArbitrary, (dueItems) => {
        expect(sumAmounts(getAmounts(dueItems))).toBe(sumAmounts(dueItems, (item) => item.remainingAmount));
      }),
      { seed: 1 },
    );

  test('the totals of the schedule add up to the debt', () => {
    expectPartsToEqualDebt((dueItems) => {
      const { overdue, weeks, remainder } = buildSchedule(dueItems, WEDNESDAY, COMPANY);
      return [overdue, ...weeks, remainder].map((group) => group.total);
    });
  });

  test('the three periods add up to the debt', () => {
    expectPartsToEqualDebt((dueItems) =>
      splitDebtByPeriod(dueItems, WEDNESDAY, COMPANY).map((part) => part.amount),
    );
  });
});
