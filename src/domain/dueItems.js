/** @typedef {import('../api/schema').components['schemas']['DueItemRead']} DueItem */
import { countDaysBetween } from './calendar';
import { sumAmounts } from './money';

/** An item is overdue from the day after its `dueDate`. */
export const isOverdue = ({ dueDate }, today) => dueDate < today;

export const countOverdueDays = ({ dueDate }, today) => countDaysBetween(dueDate, today);

/** @param {DueItem[]} dueItems */
export const sumRemainingAmounts = (dueItems) => sumAmounts(dueItems, (item) => item.remainingAmount);

/** @param {DueItem[]} dueItems */
export const sumOverdueAmounts = (dueItems, today) =>
  sumRemainingAmounts(dueItems.filter((item) => isOverdue(item, today)));
