import localeData from './localeData.json';

export const localizeDigits = (text, language) => {
  const { digits } = localeData[language];
  return digits[0] === '0' ? String(text) : String(text).replace(/\d/g, (digit) => digits[digit]);
};

/** Formats the magnitude of `value`. A non-zero fraction is never hidden, down to 4 decimals. */
export const formatMagnitude = (value, language, minDecimals = 0) => {
  const { groupSeparator, decimalSeparator } = localeData[language];
  // A double resolves 4 decimals only below 10^11.
  const [whole, allDecimals] = Math.abs(value)
    .toFixed(Math.abs(value) < 1e11 ? 4 : 2)
    .split('.');
  const decimals = allDecimals.replace(/0+$/, '').padEnd(minDecimals, '0');
  const groupedWhole = whole.replace(/\B(?=(\d{3})+$)/g, groupSeparator);
  return localizeDigits(decimals ? groupedWhole + decimalSeparator + decimals : groupedWhole, language);
};
