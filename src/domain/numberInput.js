import { AMOUNT_LIMIT } from '../config/limits';
import { toLatinDigits } from '../utils/digits';

// U+066B and U+066C are the Arabic decimal and thousands separators.
const normalizeNumberText = (text) =>
  toLatinDigits(text)
    .replace(/\u066b/g, '.')
    .replace(/[\s\u066c]/g, '');

const DOT_DECIMAL_WITH_GROUPS = /^[1-9]\d{0,2}(,\d{3})+(\.\d{1,2})?$/;
const COMMA_DECIMAL_WITH_GROUPS = /^[1-9]\d{0,2}(\.\d{3})+(,\d{1,2})?$/;

const removeGroupSeparators = (text) => {
  if (DOT_DECIMAL_WITH_GROUPS.test(text)) return text.replace(/,/g, '');
  if (COMMA_DECIMAL_WITH_GROUPS.test(text)) return text.replace(/\./g, '');
  return text;
};

/**
 * Reads a typed amount.
 * @returns {{ value?: number, error?: 'invalid' | 'ambiguous' | 'tooManyDecimals' | 'tooLarge' }}
 */
export const parseAmountInput = (input) => {
  const text = normalizeNumberText(input);
  // 1.250 is 1,250 to some users and 1.25 to others.
  if (/^[1-9]\d{0,2}[.,]\d{3}$/.test(text)) return { error: 'ambiguous' };

  const decimalText = removeGroupSeparators(text).replace(',', '.');
  if (!/^(\d+\.?\d*|\.\d+)$/.test(decimalText)) return { error: 'invalid' };
  if (/\.\d{3}/.test(decimalText)) return { error: 'tooManyDecimals' };

  const value = Number(decimalText);
  return value < AMOUNT_LIMIT ? { value } : { error: 'tooLarge' };
};

/** Reads a typed whole number, or returns null. */
export const parseQuantityInput = (input) => {
  const text = normalizeNumberText(input);
  return /^\d+$/.test(text) ? Number(text) : null;
};
