/** Cash payments, merged from the snapshot and the outbox. */
import { groupBy, indexById, sortBy } from '../utils/collections';
import { getCompanyDate } from './calendar';
import { scaleAmount, subtractAmounts, sumAmounts } from './money';
import { parseAmountInput } from './numberInput';
import { filterByKind } from './outboxItems';
import { getReceiptNumber } from './receiptNumber';

/** @typedef {import('../api/schema').components['schemas']} Schemas */

const CASH_CAP_FACTOR = 10;

/** Null for a customer without a credit limit, who could otherwise never pay. */
export const getCashCap = (creditLimit) =>
  creditLimit > 0 ? scaleAmount(creditLimit, { multiplier: CASH_CAP_FACTOR, decimals: 2 }) : null;

export const isWithinCashCap = (amount, creditLimit) => amount <= (getCashCap(creditLimit) ?? Infinity);

/** Like parseAmountInput, with the further errors `required`, `notPositive` and `aboveCap`. */
export const parsePaymentAmount = (input, creditLimit) => {
  if (input.trim() === '') return { error: 'required' };
  const { value, error } = parseAmountInput(input);
  if (error) return { error };
  if (value === 0) return { error: 'notPositive' };
  return isWithinCashCap(value, creditLimit) ? { value } : { error: 'aboveCap' };
};

/** Every payment that the phone knows, oldest first, with `outletName` and `syncState`. */
export const mergePayments = ({ payments, customersById }, outboxItems) => {
  const serverPayments = payments.map((payment) => ({
    ...payment,
    outletName: customersById.get(payment.outletId)?.name ?? '',
    syncState: 'synced',
  }));
  const localPayments = filterByKind(outboxItems, 'payment').map(({ body, outletName, syncState }) => ({
    ...body,
    receiptNumber: getReceiptNumber(body.id),
    flagged: false,
    outletName,
    syncState,
  }));
  const uniquePayments = indexById([...serverPayments, ...localPayments]).values();
  return sortBy(uniquePayments, (payment) => Date.parse(payment.createdAt));
};

const settleDueItems = (dueItems, amount) => {
  let unallocatedAmount = amount;
  return dueItems.flatMap((dueItem) => {
    const remainingAmount = subtractAmounts(dueItem.remainingAmount, unallocatedAmount);
    unallocatedAmount = Math.max(-remainingAmount, 0);
    return remainingAmount > 0 ? [{ ...dueItem, remainingAmount }] : [];
  });
};

/**
 * Subtracts the outbox payments that `customer.balance` does not include yet. Only `recordedReceipts`
 * decides that: after a lost response a pending payment is included, and before a refresh a synced one is not.
 * @param {Schemas['CustomerRead']} customer
 * @param {import('./outboxItems').OutboxItem[]} outboxItems
 * @param {Schemas['CompanyRead']} company
 */
export const applyOutboxPayments = (customer, outboxItems, company) => {
  const payments = filterByKind(outboxItems, 'payment')
    .map((item) => item.body)
    .filter(({ outletId }) => outletId === customer.id)
    .filter(({ id }) => !customer.recordedReceipts.includes(getReceiptNumber(id)));
  if (payments.length === 0) return customer;

  const paidAmount = sumAmounts(payments, (payment) => payment.amount);
  const { createdAt, amount } = payments.at(-1);
  const date = getCompanyDate(createdAt, company);
  return {
    ...customer,
    balance: subtractAmounts(customer.balance, paidAmount),
    dueItems: settleDueItems(customer.dueItems, paidAmount),
    lastPayment: customer.lastPayment?.date > date ? customer.lastPayment : { date, amount },
  };
};

/** Returns `customers` itself if no payment applies, so that the indexes built on it stay valid. */
export const applyOutboxPaymentsToAll = (customers, outboxItems, company) => {
  const itemsByOutlet = groupBy(outboxItems, (item) => item.outletId);
  const updatedCustomers = customers.map((customer) =>
    applyOutboxPayments(customer, itemsByOutlet.get(customer.id) ?? [], company),
  );
  return updatedCustomers.some((customer, index) => customer !== customers[index])
    ? updatedCustomers
    : customers;
};
