import { useEffect, useEffectEvent } from 'react';
import { useWorkspace } from '../context/WorkspaceContext';
import { useStore } from './useStore';

/**
 * Reads from the server when the screen opens and on every refresh, and shows the stored response meanwhile.
 *
 * @param {unknown[]} key The cache key. Use "last 3 months", not its dates, so it opens offline tomorrow.
 * @param {(api: object, previousData: unknown) => Promise<unknown>} fetchData
 * @returns The state that QueryView takes: `data`, `updatedAt`, `error`, `isFetching`, and `reload`.
 */
export const useQuery = (key, fetchData, { isEnabled = true, isStored = true } = {}) => {
  const { api, queryCache, today } = useWorkspace();
  const query = queryCache.getQuery(key, { isStored });
  const state = useStore(query.store);

  const reload = () => query.load((previousData) => fetchData(api, previousData));
  const loadOnChange = useEffectEvent(reload);

  useEffect(() => {
    if (!isEnabled) return undefined;
    // Screens that mount together share one request.
    if (!query.hasSharedRequest()) loadOnChange();
    return query.markActive();
  }, [query, isEnabled, today]);

  return { ...state, reload, query };
};
