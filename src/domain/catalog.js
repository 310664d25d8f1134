import { sortBy } from '../utils/collections';
import { memoizeLast } from '../utils/memoize';
import { isPromotionActive } from './pricing';
import { foldSearchText } from './search';

export const getProductName = (name, language) => name[language] ?? name.default;

/** Returns the products as `{ id, product, searchText }` in name order, and the active ones' categories. */
export const getCatalogIndex = memoizeLast((products, language) => {
  const entries = products.map((product) => {
    const name = getProductName(product.name, language);
    const otherName = name === product.name.default ? '' : product.name.default;
    return { id: product.id, product, searchText: foldSearchText(`${name}\n${product.sku}\n${otherName}`) };
  });
  const categories = new Set(products.filter((product) => product.active).map((product) => product.category));
  return {
    entries: sortBy(entries, (entry) => entry.searchText),
    categories: sortBy([...categories].filter(Boolean), foldSearchText),
  };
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

/** The price on the customer's price list if it has one, else the product's. */
export const getCustomerPrice = (product, customer, pricesByList) =>
  pricesByList.get(customer?.priceList)?.[product.id] ?? product.price;
