import { sumOverdueAmounts } from '../../src/domain/dueItems';
import { buildDueItem } from '../support/fixtures';

test('an item counts as overdue from the day after its due date', () => {
  const dueItems = [
    buildDueItem({ dueDate: '2027-03-09', remainingAmount: 40 }),
    buildDueItem({ dueDate: '2027-03-10', remainingAmount: 20 }),
  ];

  expect(sumOverdueAmounts(dueItems, '2027-03-10')).toBe(40);
});
