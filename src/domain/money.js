/**
 * Exact arithmetic on amounts. The server's counterpart is karvan/money.py.
 *
 * Amounts are held as the API sends them, as numbers with up to 2 decimals (4 for a price). Every
 * operation converts to integers first, so never apply `+`, `-` or `*` to an amount elsewhere.
 */

const toHundredths = (amount) => Math.round(amount * 100);
const toTenThousandths = (value) => BigInt(Math.round(value * 10_000));

export const getCurrencyDecimals = (currency) => (currency === 'IQD' ? 0 : 2);

export const sumAmounts = (items, getAmount = (item) => item) =>
  items.reduce((total, item) => total + toHundredths(getAmount(item)), 0) / 100;

export const addAmounts = (first, second) => sumAmounts([first, second]);

export const subtractAmounts = (first, second) => sumAmounts([first, -second]);

/** Returns `value` × `multiplier` / `divisor`, rounded half-up once. All three are non-negative. */
export const scaleAmount = (value, { multiplier = 1, divisor = 1, decimals }) => {
  const scale = 10 ** decimals;
  const numerator = toTenThousandths(value) * toTenThousandths(multiplier) * BigInt(scale);
  const denominator = toTenThousandths(divisor) * 10_000n;
  return Number((2n * numerator + denominator) / (2n * denominator)) / scale;
};
