import { useWorkspace } from '../context/WorkspaceContext';
import { useGuardedAction } from './useGuardedAction';
import { useQuery } from './useQuery';

const PAGE_SIZE = 40;

/** Like useQuery, for a list with a cursor. `data` is the first page, with the items of all loaded pages. */
export const usePagedQuery = (key, path, parameters, options) => {
  const { api } = useWorkspace();

  const appendNextPage = async (list) => {
    if (!list.nextCursor) return list;
    const page = await api.get(path, { ...parameters, limit: PAGE_SIZE, cursor: list.nextCursor });
    return { ...list, items: [...list.items, ...page.items], nextCursor: page.nextCursor };
  };

  // A reload fetches as many items as were loaded, so that the list keeps its scroll position.
  const fetchList = async (_, previousList) => {
    let list = await api.get(path, { ...parameters, limit: PAGE_SIZE });
    while (list.nextCursor && list.items.length < (previousList?.items.length ?? 0)) {
      list = await appendNextPage(list);
    }
    return list;
  };

  const result = useQuery(key, fetchList, options);

  const [loadMore, isLoadingMore] = useGuardedAction(async () => {
    if (result.data?.nextCursor) await result.query.extend(appendNextPage);
  });

  return { ...result, loadMore, isLoadingMore };
};
