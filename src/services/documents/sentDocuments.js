import { isAwaitingApproval } from '../../domain/documents';
import { getHeldUnits, isSameVersion } from '../../domain/returnables';

const SUMMARIES_KEY = 'documentSummaries';
const HOLDS_KEY = 'returnHolds';
const MAX_LOCAL_SUMMARY_COUNT = 100;

export const getDocumentQueryKey = (id) => ['document', id];

/** Keeps the server's responses, which a refresh may not include yet, in the documents' `store`. */
export const createSentDocuments = ({ store, api, snapshot, queryCache, cacheStorage }) => {
  const getQuery = (id) => queryCache.getQuery(getDocumentQueryKey(id));

  /** See domain/returnables.js. A lost write only leaves the limit to the server. */
  const recordHold = (document) => {
    if (document.type !== 'return') return;
    const hold = { id: document.id, updatedAt: document.updatedAt, units: getHeldUnits(document) };
    const otherHolds = store.getState().holds.filter((otherHold) => !isSameVersion(otherHold, hold));
    store.setState({ holds: [hold, ...otherHolds].slice(0, MAX_LOCAL_SUMMARY_COUNT) });
    cacheStorage.write(HOLDS_KEY, store.getState().holds).catch(() => {});
  };

  const setSummaries = (summaries) => {
    store.setState({ summaries });
    // The next refresh brings the same summaries.
    cacheStorage.write(SUMMARIES_KEY, summaries).catch(() => {});
  };

  /** @param {import('../../api/schema').components['schemas']['DocumentRead']} document */
  const acceptDocument = (document) => {
    const { lines, adjustments, serverNote, ...summary } = document;
    const otherSummaries = store.getState().summaries.filter(({ id }) => id !== document.id);
    recordHold(document);
    getQuery(document.id).setData(document);
    setSummaries([summary, ...otherSummaries].slice(0, MAX_LOCAL_SUMMARY_COUNT));
    return document;
  };

  return {
    recordHold,
    acceptDocument,
    getSentDocument: (id) => getQuery(id).store.getState().data,
    reloadDocument: async (id) => acceptDocument(await api.get(`/documents/${id}`)),

    loadSummaries: async () => {
      const [summaries, holds] = await Promise.all([
        cacheStorage.read(SUMMARIES_KEY),
        cacheStorage.read(HOLDS_KEY),
      ]);
      store.setState({ summaries: summaries ?? [], holds: holds ?? [] });
    },

    /** Call after a refresh, with the summaries from before it. An unlisted one can no longer be approved. */
    removeSupersededSummaries: (previousSummaries) => {
      const syncedIds = new Set(snapshot.store.getState().documents.map(({ id }) => id));
      const superseded = previousSummaries.filter(
        (summary) => syncedIds.has(summary.id) || isAwaitingApproval(summary),
      );
      if (superseded.length === 0) return;
      setSummaries(store.getState().summaries.filter((summary) => !superseded.includes(summary)));
    },
  };
};
