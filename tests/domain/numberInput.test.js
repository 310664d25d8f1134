import { parseAmountInput, parseQuantityInput } from '../../src/domain/numberInput';

test.each([
  ['٢٥٠٠٠', 25000],
  ['۲۵۰۰۰', 25000],
  ['٢٥٬٠٠٠', 25000],
  ['١٢٫٥', 12.5],
  ['12,50', 12.5],
  ['12.5', 12.5],
  ['12.', 12],
  ['1 250', 1250],
  ['1.250.000', 1250000],
  ['1,250.75', 1250.75],
  ['1.250,75', 1250.75],
])('the amount %s is %d', (text, value) => {
  expect(parseAmountInput(text)).toEqual({ value });
});

test.each([
  ['1.250', 'ambiguous'],
  ['25,000', 'ambiguous'],
  ['0.125', 'tooManyDecimals'],
  ['1000000000000', 'tooLarge'],
  ['', 'invalid'],
  ['-5', 'invalid'],
  ['1e3', 'invalid'],
  ['1.2.3', 'invalid'],
])('the amount "%s" is refused as %s', (text, error) => {
  expect(parseAmountInput(text)).toEqual({ error });
});

test.each([
  ['١٢', 12],
  ['1.5', null],
])('the quantity %s is %s', (text, expected) => {
  expect(parseQuantityInput(text)).toBe(expected);
});
