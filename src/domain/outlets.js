import { groupBy, sortBy } from '../utils/collections';
import { sumAmounts } from './money';

/** @typedef {import('../api/schema').components['schemas']} Schemas */

/** @param {Schemas['OutletRead'][]} outlets */
export const getTotalDebt = (outlets) => sumAmounts(outlets, (outlet) => outlet.balance);

/** The sum of the negative balances. An outlet's credit settles no other outlet's invoices. */
export const getCreditBalance = (outlets) => getTotalDebt(outlets.filter((outlet) => outlet.balance < 0));

/** Undefined when no outlet has a payment. */
export const findLastPaidOutlet = (outlets) =>
  sortBy(
    outlets.filter((outlet) => outlet.lastPayment),
    (outlet) => outlet.lastPayment.date,
  ).at(-1);

/** Each distinct representative with their `outlets`, the one with most outlets first. */
export const listRepresentatives = (outlets) =>
  sortBy([...groupBy(outlets, (outlet) => outlet.representative.id).values()], (group) => -group.length).map(
    (group) => ({ ...group[0].representative, outlets: group }),
  );
