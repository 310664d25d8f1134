import { groupBy, sortBy } from '../utils/collections';
import { addDays, getWeekStart } from './calendar';
import { isOverdue, sumOverdueAmounts, sumRemainingAmounts } from './dueItems';

/** @typedef {import('../api/schema').components['schemas']} Schemas */

const SCHEDULE_DAY_COUNT = 8 * 7;

const DUE_PERIODS = ['overdue', 'thisWeek', 'later'];

const getWeekEnd = (date, company) => addDays(getWeekStart(date, company), 6);

/** Returns one of DUE_PERIODS. */
export const getDuePeriod = (date, today, company) => {
  if (date < today) return 'overdue';
  return date <= getWeekEnd(today, company) ? 'thisWeek' : 'later';
};

/** The remaining amount in each of DUE_PERIODS. Together they equal the outlets' positive balances. */
export const splitDebtByPeriod = (dueItems, today, company) => {
  const itemsByPeriod = groupBy(dueItems, (item) => getDuePeriod(item.dueDate, today, company));
  return DUE_PERIODS.map((period) => ({
    period,
    amount: sumRemainingAmounts(itemsByPeriod.get(period) ?? []),
  }));
};

/** Maps an outlet's id to `{ overdueAmount, firstDueDate }`. An outlet that owes nothing has no entry. */
export const summarizeDueItemsByOutlet = (dueItems, today) =>
  new Map(
    [...groupBy(dueItems, (item) => item.outletId)].map(([outletId, items]) => [
      outletId,
      {
        overdueAmount: sumOverdueAmounts(items, today),
        firstDueDate: sortBy(items, (item) => item.dueDate)[0].dueDate,
      },
    ]),
  );

/**
 * Groups unpaid `dueItems` into `overdue`, the `weeks` that have any, and the `remainder` after them.
 * The last week is the one that contains day 56, so every item of the next 8 weeks is listed.
 * @param {Schemas['DueItemRead'][]} dueItems
 */
export const buildSchedule = (dueItems, today, company) => {
  const lastDate = getWeekEnd(addDays(today, SCHEDULE_DAY_COUNT - 1), company);
  const sortedItems = sortBy(dueItems, (item) => item.dueDate);
  const buildGroup = (items) => ({ items, total: sumRemainingAmounts(items) });
  const upcomingItems = sortedItems.filter((item) => !isOverdue(item, today) && item.dueDate <= lastDate);

  return {
    overdue: buildGroup(sortedItems.filter((item) => isOverdue(item, today))),
    weeks: [...groupBy(upcomingItems, (item) => getWeekStart(item.dueDate, company))].map(
      ([from, items]) => ({
        ...buildGroup(items),
        from,
        to: getWeekEnd(from, company),
        isCurrent: from <= today,
      }),
    ),
    remainder: {
      ...buildGroup(sortedItems.filter((item) => item.dueDate > lastDate)),
      from: addDays(lastDate, 1),
    },
  };
};
