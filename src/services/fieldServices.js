import { createDocuments } from './documents';
import { createSnapshot } from './snapshot';

/** The services that only a representative has, and the order in which they load and refresh. */
export const createFieldServices = (dependencies) => {
  const { api, device, cacheStorage, workStorage } = dependencies;
  const snapshot = createSnapshot({ api, storage: cacheStorage.getScope('snapshot') });
  const documents = createDocuments({
    ...dependencies,
    snapshot,
    createId: device.createId,
    getVisitId: () => null,
    draftStorage: workStorage.getScope('drafts'),
  });
  let snapshotLoading = null;

  return {
    services: { snapshot, documents },

    /** Resolves once the unsent work is loaded. The snapshot goes on loading behind the first screen. */
    start: async () => {
      await documents.load();
      snapshotLoading = snapshot.load();
    },

    refresh: async () => {
      await snapshotLoading;
      await snapshot.refresh();
    },

    countUnsentItems: () =>
      Object.values(documents.store.getState().drafts).filter((draft) => draft.lines.length > 0).length,
    retryFailedItems: async () => {},
    getSyncError: () => snapshot.store.getState().error,
    stop: () => {},
  };
};
