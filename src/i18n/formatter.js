import { isRtlLanguage } from '../config/languages';
import { getCompanyDate, getCompanyTime, getToday, getWeekday } from '../domain/calendar';
import { getProductName } from '../domain/catalog';
import { getCurrencyDecimals } from '../domain/money';
import { isolateLtr, isolateText } from './bidi';
import localeData from './localeData.json';
import { formatMagnitude, localizeDigits } from './numbers';

const MINUS_SIGN = '\u2212';
const RIGHT_TO_LEFT_MARK = '\u200f';

const fillPattern = (pattern, values) => pattern.replace(/\{(\w+)\}/g, (_, name) => values[name]);

/**
 * Formats values for display, from bundled CLDR-based data: phones differ in their own locale data, and
 * many lack Georgian and Sorani. Dates are `YYYY-MM-DD`; timestamps are shown in the company's zone.
 */
export const createFormatter = ({ language, company, t }) => {
  const locale = localeData[language];
  const isRtl = isRtlLanguage(language);
  const directionMark = isRtl ? RIGHT_TO_LEFT_MARK : '';
  const symbol = locale.currencySymbols[company.currency];

  const formatMoney = (value, sign) => {
    const decimals = Number.isInteger(value) ? getCurrencyDecimals(company.currency) : 2;
    const number = formatMagnitude(value, language, decimals);
    // A currency without a symbol is written as its code, after the number.
    const text = symbol
      ? fillPattern(locale.patterns.amount, { number, symbol })
      : `${number}\u00a0${company.currency}`;
    return directionMark + sign + text;
  };

  const formatDatePattern = (patternName, date) => {
    const [year, month, day] = date.split('-').map(Number);
    const weekdayIndex = getWeekday(date) - 1;
    const text = fillPattern(locale.patterns[patternName], {
      y: year,
      d: day,
      mon: locale.shortMonths[month - 1],
      month: locale.months[month - 1],
      standalone: locale.standaloneMonths[month - 1],
      wd: locale.shortWeekdays[weekdayIndex],
      weekday: locale.weekdays[weekdayIndex],
    });
    return localizeDigits(text, language);
  };

  const formatDate = (date) =>
    formatDatePattern(date.slice(0, 4) === getToday(company).slice(0, 4) ? 'date' : 'dateWithYear', date);

  const formatTime = (timestamp) => localizeDigits(getCompanyTime(timestamp, company), language);

  // A middle dot looks like the Arabic zero.
  const joinParts = (...parts) =>
    directionMark +
    parts
      .filter(Boolean)
      .map((part) => isolateText(part, isRtl))
      .join(isRtl ? '، ' : ' · ');

  return {
    language,
    isRtl,
    amount: (value) => formatMoney(value, value < 0 ? MINUS_SIGN : ''),
    signedAmount: (value) => formatMoney(value, value === 0 ? '' : value < 0 ? MINUS_SIGN : '+'),
    number: (value) => (value < 0 ? MINUS_SIGN : '') + formatMagnitude(value, language),
    /** About 3 significant digits, for chart labels. */
    compactNumber: (value) => {
      const exponent = Math.min(Math.floor(Math.log10(Math.max(Math.abs(value), 1)) / 3), 3);
      const scaled = Math.abs(value) / 1000 ** exponent;
      const number = formatMagnitude(Number(scaled.toFixed(scaled < 10 && exponent > 0 ? 1 : 0)), language);
      return (value < 0 ? MINUS_SIGN : '') + number + (locale.compactSuffixes[exponent - 1] ?? '');
    },
    percent: (value) => fillPattern(locale.patterns.percent, { number: formatMagnitude(value, language) }),
    /** "11 Jan", with the year unless it is the current one. */
    date: formatDate,
    /** For a date under a heading that names its year. */
    dateWithoutYear: (date) => formatDatePattern('date', date),
    dateWithYear: (date) => formatDatePattern('dateWithYear', date),
    longDate: (date) => formatDatePattern('longDate', date),
    weekdayDate: (date) => formatDatePattern('weekdayDate', date),
    dateRange: (from, to) => `${formatDate(from)} – ${formatDate(to)}`,
    /** Takes `YYYY-MM`. */
    month: (month) => formatDatePattern('month', `${month}-01`),
    shortMonth: (dateOrMonth) => locale.shortMonths[Number(dateOrMonth.slice(5, 7)) - 1],
    time: formatTime,
    /** The time alone for today, else the date and the time. */
    timestamp: (timestamp) => {
      const date = getCompanyDate(timestamp, company);
      return date === getToday(company)
        ? formatTime(timestamp)
        : `${formatDate(date)} ${formatTime(timestamp)}`;
    },
    /** A phone number, SKU or document number, which reads left to right in every language. */
    code: (text) => (isRtl ? isolateLtr(text) : text),
    join: joinParts,
    productName: (name) => getProductName(name, language),
    /** Translates the common sales units, and leaves a supplier's own as written. */
    unit: (unit) => t(`units.${unit.toLowerCase()}`, { defaultValue: '' }) || unit,
  };
};
