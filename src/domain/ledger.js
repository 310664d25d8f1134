import { sumAmounts } from './money';

/** @typedef {import('../api/schema').components['schemas']} Schemas */

const ENTRY_TYPES = ['purchase', 'payment', 'return', 'adjustment'];

/** The signed effect on the debt. The server sends every amount as positive, except an adjustment's. */
export const getBalanceChange = ({ type, amount }) =>
  type === 'payment' || type === 'return' ? -amount : amount;

/**
 * Returns `{ type, total }` for each type that occurs, with `total` signed as a balance change.
 * @param {Schemas['LedgerEntryRead'][]} entries
 */
export const sumEntriesByType = (entries) =>
  ENTRY_TYPES.flatMap((type) => {
    const typeEntries = entries.filter((entry) => entry.type === type);
    return typeEntries.length > 0 ? [{ type, total: sumAmounts(typeEntries, getBalanceChange) }] : [];
  });
