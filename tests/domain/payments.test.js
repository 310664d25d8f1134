import { applyOutboxPayments, isWithinCashCap, mergePayments } from '../../src/domain/payments';
import { getReceiptNumber } from '../../src/domain/receiptNumber';
import cashCapCases from '../../test-cases/cash-cap.json';
import { buildCustomer, buildDueItem, COMPANY } from '../support/fixtures';

const PAYMENT_ID = '3f2a9c1e-7b4d-4e8a-9c55-0123456789ab';

const buildItem = (fields) => ({
  kind: 'payment',
  syncState: 'pending',
  outletName: 'Corner shop',
  body: { id: PAYMENT_ID, outletId: '1', amount: 60, createdAt: '2027-03-31T20:00:00.000Z', ...fields },
});

const applyPayment = (customerFields, paymentFields) =>
  applyOutboxPayments(buildCustomer(customerFields), [buildItem(paymentFields)], COMPANY);

test.each(cashCapCases)('cash cap: $name', ({ amount, creditLimit, expected }) => {
  expect(isWithinCashCap(amount, creditLimit)).toBe(expected);
});

test('the receipt number is the first 12 hex digits of the id, in upper case and groups of four', () => {
  expect(getReceiptNumber(PAYMENT_ID)).toBe('3F2A-9C1E-7B4D');
});

test('60.00 paid on 100.00 leaves 40.00 due', () => {
  expect(applyPayment({ balance: 100, dueItems: [buildDueItem()] }).dueItems).toMatchObject([
    { amount: 100, remainingAmount: 40 },
  ]);
});

test('a payment settles the earliest due items first', () => {
  const dueItems = [0.1, 0.2, 5].map((remainingAmount) => buildDueItem({ remainingAmount }));

  expect(applyPayment({ dueItems }, { amount: 0.3 }).dueItems).toMatchObject([{ remainingAmount: 5 }]);
});

test('an overpayment makes the balance negative', () => {
  expect(applyPayment({ balance: 59.9 }).balance).toBe(-0.1);
});

test("another outlet's payment changes nothing", () => {
  expect(applyPayment({ balance: 100 }, { outletId: '2' }).balance).toBe(100);
});

test("a pending payment is the last payment, dated in the company's zone", () => {
  expect(applyPayment({}).lastPayment).toEqual({ date: '2027-04-01', amount: 60 });
});

test('an old unsent payment does not replace a later last payment', () => {
  const lastPayment = { date: '2027-04-02', amount: 5 };

  expect(applyPayment({ lastPayment }).lastPayment).toEqual(lastPayment);
});

test('a payment in both the snapshot and the outbox is listed once', () => {
  const item = buildItem();

  expect(mergePayments({ payments: [item.body], customersById: new Map() }, [item])).toHaveLength(1);
});
