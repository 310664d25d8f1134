import { createDocuments } from './documents';
import { createEquipmentChecks } from './equipmentChecks';
import { createOutbox } from './outbox';
import { createSnapshot } from './snapshot';
import { createVisits } from './visits';

/** The services that only a representative has, and the order in which they load and refresh. */
export const createFieldServices = (dependencies) => {
  const { api, device, cacheStorage, workStorage } = dependencies;
  const snapshot = createSnapshot({ api, storage: cacheStorage.getScope('snapshot') });
  const outbox = createOutbox({ ...dependencies, storage: workStorage.getScope('outbox') });
  const visits = createVisits({ ...dependencies, snapshot, outbox });
  const documents = createDocuments({
    ...dependencies,
    snapshot,
    createId: device.createId,
    getVisitId: visits.getVisitId,
    draftStorage: workStorage.getScope('drafts'),
  });
  const equipmentChecks = createEquipmentChecks({
    ...dependencies,
    snapshot,
    outbox,
    storage: workStorage.getScope('equipment'),
  });
  let snapshotLoading = null;

  // A refresh supersedes the responses that came before it. Kept, they would show an old status again
  // once the server no longer lists the document.
  const refreshSnapshot = async () => {
    const previousSummaries = documents.store.getState().summaries;
    const isRefreshed = await snapshot.refresh();
    if (isRefreshed) documents.removeSupersededSummaries(previousSummaries);
    return isRefreshed;
  };

  return {
    services: { snapshot, documents, outbox, visits, equipmentChecks },

    /** Resolves once the unsent work is loaded. The snapshot continues to load in the background. */
    start: async () => {
      snapshotLoading = snapshot.load();
      await Promise.all([documents.load(), outbox.start()]);
      await equipmentChecks.load();
    },

    refresh: async () => {
      await snapshotLoading;
      await outbox.flushAndRefresh(refreshSnapshot);
      await equipmentChecks.removeObsoletePhotos();
    },

    countUnsentItems: () =>
      outbox.listUnsentItems().length +
      equipmentChecks.store.getState().draftPhotos.length +
      Object.values(documents.store.getState().drafts).filter((draft) => draft.lines.length > 0).length,
    retryFailedItems: outbox.retryFailedItems,
    getSyncError: () =>
      snapshot.store.getState().error ?? outbox.listUnsentItems().find((item) => item.error)?.error,
    stop: outbox.stop,
  };
};
