/** Replaces Arabic-Indic (U+0660) and Persian (U+06F0) digits. The last hex digit of each is its value. */
export const toLatinDigits = (text) =>
  text.replace(/[\u0660-\u0669\u06f0-\u06f9]/g, (digit) => String(digit.charCodeAt(0) % 16));
