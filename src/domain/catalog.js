import { sortBy } from '../utils/collections';
import { memoizeLast } from '../utils/memoize';
import { isPromotionActive } from './pricing';
import { buildSearchIndex, foldSearchText } from './search';

/** @typedef {import('../api/schema').components['schemas']} Schemas */

export const getProductName = (name, language) => name[language] ?? name.default;

const getSearchText = (product, language) => {
  const name = getProductName(product.name, language);
  return `${name}\n${product.sku}\n${name === product.name.default ? '' : product.name.default}`;
};

/** Returns the search entries in name order, those of the active products, and the latter's categories. */
export const getCatalogIndex = memoizeLast((products, language) => {
  const entries = buildSearchIndex(products, (product) => getSearchText(product, language));
  const activeEntries = entries.filter(({ item }) => item.active);
  const categories = new Set(products.filter((product) => product.active).map((product) => product.category));
  return { entries, activeEntries, categories: sortBy([...categories].filter(Boolean), foldSearchText) };
});

/** Maps each product id to the promotions that apply to it today. */
export const getPromotionsByProduct = memoizeLast((promotions, today) => {
  const promotionsByProduct = new Map();
  for (const promotion of promotions.filter((candidate) => isPromotionActive(candidate, today))) {
    for (const productId of promotion.productIds) {
      promotionsByProduct.set(productId, [...(promotionsByProduct.get(productId) ?? []), promotion]);
    }
  }
  return promotionsByProduct;
});

/**
 * The price on the customer's price list if it has one, else the product's.
 * @param {Schemas['ProductRead']} product
 * @param {Schemas['CustomerRead']} [customer]
 */
export const getCustomerPrice = (product, customer, pricesByList) =>
  pricesByList.get(customer?.priceList)?.[product.id] ?? product.price;
