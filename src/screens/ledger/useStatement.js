import { useWorkspace } from '../../context/WorkspaceContext';
import { getCompanyDate } from '../../domain/calendar';
import { getPeriodRange } from '../../domain/periods';
import { usePagedQuery } from '../../hooks/usePagedQuery';

/** Returns the paged `query`, the `range` that its data covers, and `loadAllEntries` for the PDF. */
export const useStatement = (outletId, period) => {
  const { api, company, today } = useWorkspace();
  const currentRange = getPeriodRange(period, today);
  const parameters = { outletId, ...currentRange };
  const query = usePagedQuery(['statement', outletId, period], '/ledger', parameters);
  // A stored "30 days" covers the days before it was loaded, which may not be today.
  const range = query.updatedAt
    ? getPeriodRange(period, getCompanyDate(query.updatedAt, company))
    : currentRange;

  const loadAllEntries = async () =>
    query.data.nextCursor
      ? { range: currentRange, page: await api.getAllPages('/ledger', parameters), updatedAt: Date.now() }
      : { range, page: query.data, updatedAt: query.updatedAt };

  // A page of today's range would not continue an earlier day's balances.
  const loadMore = range.from === currentRange.from ? query.loadMore : query.reload;

  return { query: { ...query, loadMore }, range, loadAllEntries };
};
