/**
 * A draft holds only products and quantities. It is priced from the stored catalog whenever it is shown.
 *
 * @typedef {object} Draft
 * @property {string} id
 * @property {'order' | 'return'} type
 * @property {string} outletId
 * @property {string} outletName
 * @property {string | null} visitId
 * @property {string} updatedAt
 * @property {boolean} wasSent The server may hold an earlier version.
 * @property {{ productId: string, qty: number }[]} lines
 * @property {Record<string, [number, number]>} heldUnits `[qty, value]` that the earlier version of a return holds.
 */
import { MAX_QTY } from '../config/limits';
import { getCustomerPrice, getPromotionsByProduct } from './catalog';
import { addAmounts } from './money';
import { countUnitsToNextFree, priceOrderLine, priceReturnLine, sumLines } from './pricing';

/** Keeps one line a product. A `qty` of 0 removes the line. */
export const setLineQuantity = (lines, productId, qty) => {
  if (qty === 0) return lines.filter((line) => line.productId !== productId);
  return lines.some((line) => line.productId === productId)
    ? lines.map((line) => (line.productId === productId ? { productId, qty } : line))
    : [...lines, { productId, qty }];
};

export const copyLines = (document) => document.lines.map(({ productId, qty }) => ({ productId, qty }));

export const getHeldUnits = (document) =>
  document.type === 'return'
    ? Object.fromEntries(document.lines.map((line) => [line.productId, [line.qty, line.lineTotal]]))
    : {};

/** The customer's figures leave out the units that this same return already holds on the server. */
export const getReturnable = (productId, customer, heldUnits) => {
  const [freeQty, freeValue] = customer?.returnables[productId] ?? [0, 0];
  const [heldQty, heldValue] = heldUnits[productId] ?? [0, 0];
  return { returnableQty: freeQty + heldQty, paidAmount: addAmounts(freeValue, heldValue) };
};

const priceLine = ({ productId, qty }, draft, { snapshot, currency, today }) => {
  const product = snapshot.productsById.get(productId);
  const customer = snapshot.customersById.get(draft.outletId);
  const line = { productId, qty, sku: product.sku, name: product.name, unit: product.unit };

  if (draft.type === 'return') {
    const returnable = getReturnable(productId, customer, draft.heldUnits);
    return {
      ...line,
      ...priceReturnLine({ qty, currency, ...returnable }),
      maxQty: returnable.returnableQty,
    };
  }

  const unitPrice = getCustomerPrice(product, customer, snapshot.pricesByList);
  const promotions = getPromotionsByProduct(snapshot.promotions, today).get(productId) ?? [];
  const terms = { unitPrice, qty, promotions, currency };
  return { ...line, ...priceOrderLine(terms), unitsToNextFree: countUnitsToNextFree(terms), maxQty: MAX_QTY };
};

// An edit replaces one line object. The other lines of a long order keep their prices, and their rows.
const pricedLines = new WeakMap();

/** Returns the draft in the shape of a document, with priced lines and totals. */
export const priceDraft = (draft, context) => {
  const lines = draft.lines.map((line) => {
    const cached = pricedLines.get(line);
    if (cached?.snapshot === context.snapshot && cached.today === context.today) return cached.pricedLine;
    const pricedLine = priceLine(line, draft, context);
    pricedLines.set(line, { snapshot: context.snapshot, today: context.today, pricedLine });
    return pricedLine;
  });
  return { ...draft, status: 'draft', lines, lineCount: lines.length, ...sumLines(lines) };
};
