import { useMemo, useState } from 'react';
import { useWorkspace } from '../../../context/WorkspaceContext';
import { getCatalogIndex, getPromotionsByProduct } from '../../../domain/catalog';
import { createSearch } from '../../../domain/search';
import { useSnapshot } from '../../../hooks/rep/useSnapshot';

const ALL_PRODUCTS = { kind: 'all' };

/**
 * The search and the chosen chip, and the catalog entries that pass both.
 * With `returnables`, only those products are offered, inactive ones included.
 */
export const useCatalogFilter = ({ usualOrder, returnables }) => {
  const { format, today } = useWorkspace();
  const { entries, activeEntries, categories } = getCatalogIndex(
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
    () => (returnables ? entries.filter(({ id }) => returnables.has(id)) : activeEntries),
    [entries, activeEntries, returnables],
  );

  const search = useMemo(() => {
    if (filter.kind === 'all') return createSearch(offeredEntries);
    const usualIds = new Set(usualOrder?.map(([productId]) => productId));
    const isInFilter = {
      usual: ({ id }) => usualIds.has(id),
      promotions: ({ id }) => promotionsByProduct.has(id),
      category: ({ item }) => item.category === filter.category,
    }[filter.kind];
    return createSearch(offeredEntries.filter(isInFilter));
  }, [offeredEntries, filter, usualOrder, promotionsByProduct]);

  const matchingEntries = useMemo(() => search(query), [search, query]);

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
