import { subtractAmounts } from './money';

/** Null for a customer without a credit limit. Negative when the limit is exceeded. */
export const getAvailableCredit = (customer) =>
  customer.creditLimit > 0 ? subtractAmounts(customer.creditLimit, customer.balance) : null;

/** The part of `document.total` above the available credit, or 0. Only an order uses credit. */
export const getCreditExcess = (document, customer) => {
  const availableCredit = customer && document.type === 'order' ? getAvailableCredit(customer) : null;
  if (availableCredit === null || document.total === 0) return 0;
  return Math.max(subtractAmounts(document.total, availableCredit), 0);
};
