import { useMemo, useState } from 'react';
import { useWorkspace } from '../../../context/WorkspaceContext';
import { getCatalogIndex, getPromotionsByProduct } from '../../../domain/catalog';
import { filterByQuery } from '../../../domain/search';
import { useSnapshot } from '../../../hooks/useSnapshot';

const ALL_PRODUCTS = { kind: 'all' };

/**
 * The search and the chosen chip, and the catalog entries that pass both.
 * With `returnables`, only those products are offered, inactive ones included.
 */
export const useCatalogFilter = ({ usualOrder, returnables }) => {
  const { format, today } = useWorkspace();
  const { entries, categories } = getCatalogIndex(
    useSnapshot((state) => state.products),
    format.language,
  );
  const promotionsByProduct = getPromotionsByProduct(
    useSnapshot((state) => state.promotions),
    today,
  );
  const [query, setQuery] = useState('');
  const [filter, setFilter] = useState(ALL_PRODUCTS);

  const offeredEntries = useMemo(
    () => entries.filter(({ product }) => (returnables ? returnables.has(product.id) : product.active)),
    [entries, returnables],
  );

  const matchingEntries = useMemo(() => {
    const usualIds = new Set(usualOrder?.map(([productId]) => productId));
    const isInFilter = {
      all: () => true,
      usual: ({ id }) => usualIds.has(id),
      promotions: ({ id }) => promotionsByProduct.has(id),
      category: ({ product }) => product.category === filter.category,
    }[filter.kind];
    return filterByQuery(offeredEntries, query).filter(isInFilter);
  }, [offeredEntries, query, filter, usualOrder, promotionsByProduct]);

  const clear = () => {
    setQuery('');
    setFilter(ALL_PRODUCTS);
  };

  return {
    query,
    setQuery,
    filter,
    setFilter,
    clear,
    categories,
    promotionsByProduct,
    offeredEntries,
    matchingEntries,
  };
};
