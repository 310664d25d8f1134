import { MAX_QTY } from '../config/limits';
import { addMonths, getMonth } from './calendar';

const MONTH_COUNT = 12;

/** The 12 months up to today's, oldest first. The server leaves out the months without purchases. */
export const listMonthlyPurchases = (customer, today) =>
  Array.from({ length: MONTH_COUNT }, (_, index) => {
    const month = addMonths(getMonth(today), index + 1 - MONTH_COUNT);
    return customer.monthlyPurchases.find((purchases) => purchases.month === month) ?? { month, amount: 0 };
  });

/** The draft lines of the customer's usual order, without the products that are no longer sold. */
export const getUsualLines = (customer, productsById) =>
  customer.usualOrder
    .filter(([productId]) => productsById.get(productId)?.active)
    .map(([productId, qty]) => ({ productId, qty: Math.min(qty, MAX_QTY) }));
