import { useWorkspace } from '../../context/WorkspaceContext';
import { useStore } from '../useStore';

/** Selects from the representative's offline data. See services/snapshot.js. */
export const useSnapshot = (select) => useStore(useWorkspace().snapshot.store, select);

/**
 * The offline data as a query for QueryView.
 * @param {'hasCustomers' | 'hasCatalog'} requirement What must be loaded before the screen can show.
 */
export const useSnapshotQuery = (requirement = 'hasCustomers') => {
  const { refresh } = useWorkspace();
  const isLoaded = useSnapshot((state) => state[requirement]);

  return {
    data: isLoaded || undefined,
    updatedAt: useSnapshot((state) => state.syncedAt),
    error: useSnapshot((state) => state.error),
    progress: useSnapshot((state) => (isLoaded ? null : state.progress)),
    reload: refresh,
  };
};
