import { addDays, getCompanyDate, getCompanyTimestamp } from './calendar';
import { getDuePeriod } from './schedule';

const NOTIFICATION_TIME = '09:00';

/** The reminders expected by the end of this week, with those whose date has passed. */
export const getDueReminders = (reminders, today, company) =>
  reminders.filter((reminder) => getDuePeriod(reminder.nextDate, today, company) !== 'later');

/** 09:00 on `date` in the company's zone, in epoch milliseconds. */
export const getNotificationTime = (date, company) => getCompanyTimestamp(date, NOTIFICATION_TIME, company);

const getFirstFutureNotificationTime = (expectedDate, now, company) => {
  const today = getCompanyDate(now, company);
  const date = expectedDate > today ? expectedDate : today;
  const time = getNotificationTime(date, company);
  return time > now ? time : getNotificationTime(addDays(date, 1), company);
};

/**
 * `triggers` maps the id of each enabled product to `{ expectedDate, notifyAt }`, or to `{}` at first.
 * A trigger moves only when its expected date does, so a date that has passed notifies once.
 */
export const updateTriggers = (triggers, reminders, now, company) => {
  const updatedEntries = reminders
    .filter(({ productId, nextDate }) => triggers[productId] && triggers[productId].expectedDate !== nextDate)
    .map(({ productId, nextDate }) => [
      productId,
      { expectedDate: nextDate, notifyAt: getFirstFutureNotificationTime(nextDate, now, company) },
    ]);
  return { ...triggers, ...Object.fromEntries(updatedEntries) };
};
