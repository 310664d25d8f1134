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
import { memoizeLast } from '../utils/memoize';
import { getCustomerPrice, getPromotionsByProduct } from './catalog';
import { countUnitsToNextFree, priceOrderLine, priceReturnLine, sumLines } from './pricing';
import { computeReturnables, getReturnable } from './returnables';

/** A draft without lines is neither stored nor listed, unless the server may hold an earlier version. */
export const isPersistent = (draft) => draft.lines.length > 0 || draft.wasSent;

/** Keeps one line a product. A `qty` of 0 removes the line. */
export const setLineQuantity = (lines, productId, qty) => {
  if (qty === 0) return lines.filter((line) => line.productId !== productId);
  return lines.some((line) => line.productId === productId)
    ? lines.map((line) => (line.productId === productId ? { productId, qty } : line))
    : [...lines, { productId, qty }];
};

/** The units of `lines` beyond those of `otherLines`. */
export const subtractLines = (lines, otherLines) => {
  const otherQuantities = new Map(otherLines.map((line) => [line.productId, line.qty]));
  return lines
    .map(({ productId, qty }) => ({ productId, qty: qty - (otherQuantities.get(productId) ?? 0) }))
    .filter((line) => line.qty > 0);
};

export const copyLines = (document) => document.lines.map(({ productId, qty }) => ({ productId, qty }));

// A draft's product can be missing from the catalog, for example when the server is restored from a backup.
const UNKNOWN_PRODUCT = { sku: '', name: null, unit: '', price: 0 };

const getProduct = (snapshot, productId) => snapshot.productsById.get(productId) ?? UNKNOWN_PRODUCT;

const describeLine = ({ productId, qty }, snapshot) => {
  const { sku, name, unit } = getProduct(snapshot, productId);
  return { productId, qty, sku, name, unit };
};

const priceReturnLines = (draft, context) => {
  const returnables = computeReturnables(draft, context);
  return draft.lines.map((line) => {
    const returnable = getReturnable(returnables, line.productId);
    return {
      ...describeLine(line, context.snapshot),
      ...priceReturnLine({ qty: line.qty, currency: context.currency, ...returnable }),
      maxQty: returnable.returnableQty,
    };
  });
};

const priceLine = (line, draft, { snapshot, currency, today }) => {
  const product = getProduct(snapshot, line.productId);
  const customer = snapshot.customersById.get(draft.outletId);
  const unitPrice = getCustomerPrice(product, customer, snapshot.pricesByList);
  const promotions = getPromotionsByProduct(snapshot.promotions, today).get(line.productId) ?? [];
  const terms = { unitPrice, qty: line.qty, promotions, currency };
  return {
    ...describeLine(line, snapshot),
    ...priceOrderLine(terms),
    unitsToNextFree: countUnitsToNextFree(terms),
    maxQty: MAX_QTY,
  };
};

// An edit replaces one line object. The other lines of a long order keep their prices, and their rows,
// until one of the arguments changes.
const getPricedLineCache = memoizeLast(() => new WeakMap());

const priceOrderLines = (draft, context) => {
  const { productsById, customersById, pricesByList, promotions } = context.snapshot;
  const pricedLines = getPricedLineCache(
    productsById,
    customersById,
    pricesByList,
    promotions,
    context.today,
  );
  return draft.lines.map((line) => {
    const cachedLine = pricedLines.get(line);
    if (cachedLine) return cachedLine;
    const pricedLine = priceLine(line, draft, context);
    pricedLines.set(line, pricedLine);
    return pricedLine;
  });
};

/**
 * Returns the draft in the shape of a document, with priced lines and totals.
 * @param {Draft} draft
 */
export const priceDraft = (draft, context) => {
  const lines = draft.type === 'return' ? priceReturnLines(draft, context) : priceOrderLines(draft, context);
  return { ...draft, status: 'draft', lines, lineCount: lines.length, ...sumLines(lines) };
};

/**
 * The body of POST /documents. The server reports any difference from these prices as an adjustment.
 * @returns {import('../api/schema').components['schemas']['DocumentCreate']}
 */
export const buildDocumentRequest = (pricedDraft) => {
  const { id, type, outletId, visitId, updatedAt, subtotal, discountTotal, total } = pricedDraft;
  const lines = pricedDraft.lines.map(({ productId, qty, unitPrice, discount, lineTotal }) => ({
    productId,
    qty,
    unitPrice,
    discount,
    lineTotal,
  }));
  return { id, type, outletId, visitId, updatedAt, subtotal, discountTotal, total, lines };
};

export const isOverReturnLimit = (document) => document.lines.some((line) => line.qty > line.maxQty);
