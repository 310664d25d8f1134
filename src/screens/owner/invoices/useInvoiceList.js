import { isConnectionError } from '../../../api/client';
import { useWorkspace } from '../../../context/WorkspaceContext';
import { searchByNumber } from '../../../domain/invoices';
import { getPeriodRange } from '../../../domain/periods';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { usePagedQuery } from '../../../hooks/usePagedQuery';
import { useDebouncedValue } from './useDebouncedValue';

const SEARCH_DELAY_MS = 300;

/**
 * The paged query for `filters` and `searchText`. When the server cannot be reached, a search covers the
 * numbers of the stored list, and `isLocalSearch` is true.
 */
export const useInvoiceList = ({ type, outletId, period }, searchText) => {
  const { today } = useWorkspace();
  const isOnline = useIsOnline();
  const query = useDebouncedValue(searchText.trim(), SEARCH_DELAY_MS);
  const isSearching = query !== '' && searchText.trim() !== '';
  const filterKey = [type, outletId, period];
  const parameters = { type, outletId, ...getPeriodRange(period, today) };

  const list = usePagedQuery(['invoiceList', ...filterKey], '/invoices', parameters);
  const search = usePagedQuery(
    ['invoiceSearch', ...filterKey, query],
    '/invoices',
    { ...parameters, query },
    { isEnabled: isSearching && isOnline, isStored: false },
  );

  if (!isSearching) return list;
  if (search.data || (isOnline && !isConnectionError(search.error)))
    return { ...search, appliedSearch: query };
  return {
    ...list,
    data: list.data && { ...list.data, items: searchByNumber(list.data.items, query) },
    error: search.error ?? list.error,
    reload: search.reload,
    loadMore: undefined,
    appliedSearch: query,
    isLocalSearch: true,
  };
};
