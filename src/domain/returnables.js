/**
 * What a customer can still return, between two refreshes.
 *
 * The customer's figures leave out the units that returns held on the server at the last refresh. This
 * phone may have sent, edited or withdrawn returns since, so it keeps a Hold for each version it has seen.
 *
 * @typedef {Record<string, [number, number]>} Units `[qty, value]` by product id.
 * @typedef {{ id: string, updatedAt: string, units: Units }} Hold
 */
import { mergeSummaries } from './documents';
import { addAmounts } from './money';

const NOTHING_RETURNABLE = { returnableQty: 0, paidAmount: 0 };

export const getHeldUnits = (document) =>
  document.type === 'return'
    ? Object.fromEntries(document.lines.map((line) => [line.productId, [line.qty, line.lineTotal]]))
    : {};

export const isSameVersion = (first, second) =>
  first.id === second.id && Date.parse(first.updatedAt) === Date.parse(second.updatedAt);

/** Undefined for a version that this phone has not seen. */
const findHeldUnits = (summary, holds) =>
  !summary || summary.status === 'rejected' ? {} : holds.find((hold) => isSameVersion(hold, summary))?.units;

const addUnits = (returnables, units, sign = 1) => {
  for (const [productId, [qty, value]] of Object.entries(units)) {
    const { returnableQty, paidAmount } = getReturnable(returnables, productId);
    returnables.set(productId, {
      returnableQty: returnableQty + sign * qty,
      paidAmount: addAmounts(paidAmount, sign * value),
    });
  }
};

/** Maps each product id to `{ returnableQty, paidAmount }` for `document`, a draft or the server's return. */
export const computeReturnables = (document, { snapshot, summaries, holds }) => {
  const returnables = new Map();
  const findSyncedUnits = (id) =>
    findHeldUnits(
      snapshot.documents.find((summary) => summary.id === id),
      holds,
    );

  addUnits(returnables, snapshot.customersById.get(document.outletId)?.returnables ?? {});
  addUnits(returnables, findSyncedUnits(document.id) ?? document.heldUnits ?? getHeldUnits(document));

  const otherReturns = mergeSummaries(snapshot.documents, summaries).filter(
    ({ id, type, outletId }) => type === 'return' && outletId === document.outletId && id !== document.id,
  );
  for (const summary of otherReturns) {
    const [syncedUnits, currentUnits] = [findSyncedUnits(summary.id), findHeldUnits(summary, holds)];
    if (!syncedUnits || !currentUnits) continue;
    addUnits(returnables, syncedUnits);
    addUnits(returnables, currentUnits, -1);
  }

  return new Map(
    [...returnables]
      .filter(([, { returnableQty }]) => returnableQty > 0)
      .map(([productId, returnable]) => [
        productId,
        { ...returnable, paidAmount: Math.max(returnable.paidAmount, 0) },
      ]),
  );
};

export const getReturnable = (returnables, productId) => returnables.get(productId) ?? NOTHING_RETURNABLE;
