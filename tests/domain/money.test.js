import * as fc from 'fast-check';
import { addAmounts, subtractAmounts, sumAmounts } from '../../src/domain/money';

test('0.10 and 0.20 add up to exactly 0.30', () => {
  expect(addAmounts(0.1, 0.2)).toBe(0.3);
});

test('a cent survives beside the largest amount', () => {
  expect(subtractAmounts(999_999_999_999.99, 0.01)).toBe(999_999_999_999.98);
});

test('a sum of amounts equals the sum of their cents', () => {
  const property = fc.property(fc.array(fc.integer({ min: -1e12, max: 1e12 })), (cents) => {
    expect(sumAmounts(cents, (value) => value / 100)).toBe(
      cents.reduce((total, value) => total + value, 0) / 100,
    );
  });

  fc.assert(property, { seed: 1 });
});
