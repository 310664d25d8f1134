import { getCreditExcess } from '../../src/domain/credit';
import { buildCustomer } from '../support/fixtures';

test.each([
  ['an order above the available credit', { type: 'order', total: 10.01 }, 100, 0.01],
  ['an order of exactly the available credit', { type: 'order', total: 10 }, 100, 0],
  ['an order of a customer without a limit', { type: 'order', total: 500 }, 0, 0],
  ['an empty order of a customer above the limit', { type: 'order', total: 0 }, 50, 0],
  ['a return', { type: 'return', total: 500 }, 100, 0],
])('the credit excess of %s', (_, document, creditLimit, expectedExcess) => {
  expect(getCreditExcess(document, buildCustomer({ creditLimit, balance: 90 }))).toBe(expectedExcess);
});
