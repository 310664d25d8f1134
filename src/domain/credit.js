import { subtractAmounts, sumAmounts } from './money';

/** Null for a customer without a credit limit. Negative when the limit is exceeded. */
export const getAvailableCredit = (customer) =>
  customer.creditLimit > 0 ? subtractAmounts(customer.creditLimit, customer.balance) : null;

export const sumRemaining = (dueItems) => sumAmounts(dueItems, (item) => item.remainingAmount);

export const sumOverdue = (dueItems, today) => sumRemaining(dueItems.filter((item) => item.dueDate < today));
