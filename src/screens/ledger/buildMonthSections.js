import { getMonth } from '../../domain/calendar';
import { groupBy } from '../../utils/collections';

/** Groups items that have a `date` into the `sections` of a CardList, keeping their order. */
export const buildMonthSections = (items, format) =>
  [...groupBy(items, (item) => getMonth(item.date))].map(([month, monthItems]) => ({
    key: month,
    title: format.month(month),
    items: monthItems,
  }));
