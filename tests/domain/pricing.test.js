import {
  countUnitsToNextFree,
  isPromotionActive,
  priceOrderLine,
  priceReturnLine,
} from '../../src/domain/pricing';
import pricingCases from '../../test-cases/pricing.json';

test.each(pricingCases)('$name', ({ currency, today, price, qty, promotions, expected }) => {
  const activePromotions = promotions.filter((promotion) => isPromotionActive(promotion, today));

  expect(priceOrderLine({ unitPrice: price, qty, promotions: activePromotions, currency })).toMatchObject(
    expected,
  );
});

describe('units to the next free one', () => {
  const buyFiveGetOne = { type: 'buyXgetY', buyQty: 5, freeQty: 1 };
  const line = { unitPrice: 5, currency: 'AZN' };

  test.each([
    [4, 1],
    [5, 5],
    [11, 4],
  ])('at qty %i is %i', (qty, expected) => {
    expect(countUnitsToNextFree({ ...line, qty, promotions: [buyFiveGetOne] })).toBe(expected);
  });

  test('is null when a percent promotion would still win', () => {
    const promotions = [buyFiveGetOne, { type: 'percent', value: 50 }];

    expect(countUnitsToNextFree({ ...line, qty: 4, promotions })).toBeNull();
  });
});

test.each([
  { qty: 11, returnableQty: 11, paidAmount: 45, expected: 45 },
  { qty: 1, returnableQty: 3, paidAmount: 10, expected: 3.33 },
  { qty: 1, returnableQty: 2, paidAmount: 6.67, expected: 3.34 },
])(
  'returning $qty of $returnableQty units that cost $paidAmount credits $expected',
  ({ expected, ...terms }) => {
    expect(priceReturnLine({ ...terms, currency: 'AZN' }).lineTotal).toBe(expected);
  },
);
