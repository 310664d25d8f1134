/** A period is `{ preset }`, which moves with today, or `{ from, to }`. Both ends of a range count. */
import { addDays, addMonths, getMonth } from './calendar';

export const ALL_DATES = { preset: 'all' };

/** The same day of an earlier month, or that month's last day if it is shorter. */
const subtractMonths = (date, monthCount) => {
  const month = addMonths(getMonth(date), -monthCount);
  const sameDay = month + date.slice(7);
  const lastDay = addDays(`${addMonths(month, 1)}-01`, -1);
  return sameDay < lastDay ? sameDay : lastDay;
};

const RANGE_BUILDERS = {
  all: () => ({}),
  days30: (today) => ({ from: addDays(today, -30), to: today }),
  months3: (today) => ({ from: subtractMonths(today, 3), to: today }),
  months12: (today) => ({ from: subtractMonths(today, 12), to: today }),
};

/** Returns `{ from, to }`, or `{}` for all dates. */
export const getPeriodRange = (period, today) =>
  period.preset ? RANGE_BUILDERS[period.preset](today) : period;
