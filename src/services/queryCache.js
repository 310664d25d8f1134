import { createStore } from '../utils/store';

const MAX_STORED_QUERY_COUNT = 150;
const MAX_UNSTORED_QUERY_COUNT = 20;
const SHARED_REQUEST_MS = 1_000;
const RECENT_KEYS_KEY = 'recentKeys';

/** Server reads by key. The last response for each is stored, so it opens at once and works offline. */
export const createQueryCache = ({ storage }) => {
  const values = storage.getScope('values');
  const queries = new Map();
  const unstoredKeys = [];
  let recentKeys = null;

  const storeValue = async (key, value) => {
    const storedKeys = recentKeys ?? (await storage.read(RECENT_KEYS_KEY)) ?? [];
    const keys = [key, ...(recentKeys ?? storedKeys).filter((recentKey) => recentKey !== key)];
    recentKeys = keys.slice(0, MAX_STORED_QUERY_COUNT);
    await Promise.all([
      storage.write(RECENT_KEYS_KEY, recentKeys),
      values.write(key, value),
      ...keys.slice(MAX_STORED_QUERY_COUNT).map(values.remove),
    ]);
  };

  const createQuery = (key, isStored) => {
    const store = createStore({ data: undefined, updatedAt: null, error: null, isFetching: false });
    let lastRequestId = 0;
    let lastFetchData = null;
    let lastLoad = null;
    let activeCount = 0;

    // A failed read or write of the cache loses nothing: the server still has the data.
    const restoration = (isStored ? values.read(key) : Promise.resolve(null))
      .then((value) => value && store.getState().data === undefined && store.setState(value))
      .catch(() => {});

    /** Also discards the response of any request in flight, which is older. */
    const setData = (data, updatedAt = Date.now()) => {
      lastRequestId += 1;
      store.setState({ data, updatedAt, error: null, isFetching: false });
      if (isStored) storeValue(key, { data, updatedAt }).catch(() => {});
    };

    const runRequest = async (fetchData, getUpdatedAt) => {
      const requestId = ++lastRequestId;
      store.setState({ isFetching: true });
      try {
        const data = await fetchData(store.getState().data);
        if (requestId === lastRequestId) setData(data, getUpdatedAt());
      } catch (error) {
        await restoration;
        if (requestId === lastRequestId) store.setState({ error, isFetching: false });
      }
    };

    /** Never rejects: a failure becomes the state's `error`, beside any earlier `data`. */
    const load = (fetchData) => {
      lastFetchData = fetchData;
      lastLoad = runRequest(fetchData, Date.now);
      return lastLoad;
    };

    return {
      store,
      setData,
      load,
      /** Like `load`, for a further page: it follows any load, and the data stays as old as its first page. */
      extend: async (fetchData) => {
        let awaitedLoad = null;
        while (awaitedLoad !== lastLoad) {
          awaitedLoad = lastLoad;
          await awaitedLoad;
        }
        await runRequest(fetchData, () => store.getState().updatedAt);
      },
      /** An active query reloads on each refresh. Returns the function that deactivates it. */
      markActive: () => {
        activeCount += 1;
        return () => {
          activeCount -= 1;
        };
      },
      /** True while another screen's request is in flight, or completed within SHARED_REQUEST_MS. */
      hasSharedRequest: () => {
        const { isFetching, updatedAt } = store.getState();
        return activeCount > 0 && (isFetching || Math.abs(Date.now() - updatedAt) < SHARED_REQUEST_MS);
      },
      getErrorIfActive: () => (activeCount > 0 ? store.getState().error : null),
      reloadIfActive: () => (activeCount > 0 ? load(lastFetchData) : undefined),
    };
  };

  // Each search text is a new unstored query, so only the latest ones stay in memory.
  const addQuery = (key, isStored) => {
    queries.set(key, createQuery(key, isStored));
    if (!isStored) unstoredKeys.push(key);
    if (unstoredKeys.length > MAX_UNSTORED_QUERY_COUNT) queries.delete(unstoredKeys.shift());
  };

  return {
    getQuery: (keyParts, { isStored = true } = {}) => {
      const key = JSON.stringify(keyParts);
      if (!queries.has(key)) addQuery(key, isStored);
      return queries.get(key);
    },
    findActiveError: () => [...queries.values()].map((query) => query.getErrorIfActive()).find(Boolean),
    reloadActiveQueries: () => Promise.all([...queries.values()].map((query) => query.reloadIfActive())),
  };
};
