/** Calendar dates are `YYYY-MM-DD` strings in the company's zone. The phone's zone is never used. */

export const MINUTE_MS = 60_000;
const DAY_MS = 24 * 60 * MINUTE_MS;

const toIsoDate = (epochMs) => new Date(epochMs).toISOString().slice(0, 10);

const toCompanyIsoString = (timestamp, company) =>
  new Date(new Date(timestamp).getTime() + company.utcOffsetMinutes * MINUTE_MS).toISOString();

export const getCompanyDate = (timestamp, company) => toCompanyIsoString(timestamp, company).slice(0, 10);

/** Returns `HH:MM`. */
export const getCompanyTime = (timestamp, company) => toCompanyIsoString(timestamp, company).slice(11, 16);

/** The epoch milliseconds of `time` (`HH:MM`) on `date`. */
export const getCompanyTimestamp = (date, time, company) =>
  Date.parse(`${date}T${time}:00Z`) - company.utcOffsetMinutes * MINUTE_MS;

export const getToday = (company) => getCompanyDate(Date.now(), company);

export const addDays = (date, dayCount) => toIsoDate(Date.parse(date) + dayCount * DAY_MS);

export const countDaysBetween = (fromDate, toDate) => (Date.parse(toDate) - Date.parse(fromDate)) / DAY_MS;

/** 1 is Monday and 7 is Sunday. */
export const getWeekday = (date) => new Date(date).getUTCDay() || 7;

export const getWeekStart = (date, company) =>
  addDays(date, -((getWeekday(date) - company.firstWeekday + 7) % 7));

/** Returns `YYYY-MM`. */
export const getMonth = (date) => date.slice(0, 7);

export const addMonths = (month, monthCount) => {
  const [year, monthNumber] = month.split('-').map(Number);
  return getMonth(toIsoDate(Date.UTC(year, monthNumber - 1 + monthCount)));
};
