/** Line pricing. The server's counterpart is karvan/catalog/pricing.py, and its figures are final. */
import { addAmounts, getCurrencyDecimals, scaleAmount, subtractAmounts, sumAmounts } from './money';

/** @typedef {import('../api/schema').components['schemas']} Schemas */

const NO_PROMOTION = { promotion: null, discount: 0, freeQty: 0 };

export const isPromotionActive = (promotion, today) =>
  promotion.startsAt <= today && today <= promotion.endsAt;

const applyPromotion = (promotion, { unitPrice, qty, decimals }) => {
  if (promotion.type === 'percent') {
    const discount = scaleAmount(unitPrice, { multiplier: qty * promotion.value, divisor: 100, decimals });
    return { promotion, discount, freeQty: 0 };
  }
  const freeQty = Math.floor(qty / promotion.buyQty) * promotion.freeQty;
  return { promotion, discount: scaleAmount(unitPrice, { multiplier: freeQty, decimals }), freeQty };
};

const pickBetterOffer = (best, offer) =>
  offer.discount > best.discount || (offer.discount === best.discount && offer.freeQty > best.freeQty)
    ? offer
    : best;

/**
 * Prices an order line with the best of `promotions`, which are active and cover the product.
 * @param {{ unitPrice: number, qty: number, promotions: Schemas['PromotionRead'][], currency: string }} terms
 */
export const priceOrderLine = ({ unitPrice, qty, promotions, currency }) => {
  const decimals = getCurrencyDecimals(currency);
  const offer = promotions
    .map((promotion) => applyPromotion(promotion, { unitPrice, qty, decimals }))
    .reduce(pickBetterOffer, NO_PROMOTION);
  const grossAmount = scaleAmount(unitPrice, { multiplier: qty, decimals });
  return { unitPrice, ...offer, lineTotal: subtractAmounts(grossAmount, offer.discount) };
};

/** Returns the fewest further units that would earn more free ones, or null if none would. */
export const countUnitsToNextFree = (line) => {
  const { freeQty } = priceOrderLine(line);
  const unitCounts = line.promotions
    .filter((promotion) => promotion.type === 'buyXgetY')
    .map((promotion) => promotion.buyQty - (line.qty % promotion.buyQty))
    .filter((unitCount) => priceOrderLine({ ...line, qty: line.qty + unitCount }).freeQty > freeQty);
  return unitCounts.length > 0 ? Math.min(...unitCounts) : null;
};

/** Prices a return line at the mean price paid for the `returnableQty` units, which cost `paidAmount`. */
export const priceReturnLine = ({ qty, returnableQty, paidAmount, currency }) => {
  const divisor = Math.max(returnableQty, 1);
  return {
    ...NO_PROMOTION,
    unitPrice: scaleAmount(paidAmount, { divisor, decimals: 4 }),
    lineTotal: scaleAmount(paidAmount, { multiplier: qty, divisor, decimals: getCurrencyDecimals(currency) }),
  };
};

export const sumLines = (lines) => {
  const discountTotal = sumAmounts(lines, (line) => line.discount);
  const total = sumAmounts(lines, (line) => line.lineTotal);
  return { subtotal: addAmounts(total, discountTotal), discountTotal, total };
};
