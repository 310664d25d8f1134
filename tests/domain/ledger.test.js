import { sumEntriesByType } from '../../src/domain/ledger';

test('payments and returns reduce the debt, and an adjustment keeps its sign', () => {
  const entries = [
    { type: 'adjustment', amount: -5 },
    { type: 'return', amount: 3 },
    { type: 'payment', amount: 0.1 },
    { type: 'payment', amount: 0.2 },
    { type: 'purchase', amount: 100 },
  ];

  expect(sumEntriesByType(entries)).toEqual([
    { type: 'purchase', total: 100 },
    { type: 'payment', total: -0.3 },
    { type: 'return', total: -3 },
    { type: 'adjustment', total: -5 },
  ]);
});
