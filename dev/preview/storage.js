/** AsyncStorage's interface on IndexedDB, since localStorage's quota is smaller than a large catalog. */

const STORE_NAME = 'values';

const openDatabase = (name) =>
  new Promise((resolve, reject) => {
    const request = indexedDB.open(name);
    request.onupgradeneeded = () => request.result.createObjectStore(STORE_NAME);
    request.onsuccess = () => resolve(request.result);
    request.onerror = () => reject(request.error);
  });

export const createIndexedStorage = (name) => {
  const opening = openDatabase(name);

  /** Resolves to the results of the requests that `createRequests` returns. */
  const runTransaction = async (mode, createRequests) => {
    const transaction = (await opening).transaction(STORE_NAME, mode);
    const requests = createRequests(transaction.objectStore(STORE_NAME));
    return new Promise((resolve, reject) => {
      transaction.oncomplete = () => resolve(requests.map((request) => request.result ?? null));
      transaction.onabort = () => reject(transaction.error);
    });
  };

  const getValues = (keys) => runTransaction('readonly', (store) => keys.map((key) => store.get(key)));
  const multiSet = (entries) =>
    runTransaction('readwrite', (store) => entries.map(([key, value]) => store.put(value, key)));

  return {
    getItem: async (key) => (await getValues([key]))[0],
    setItem: (key, value) => multiSet([[key, value]]),
    multiGet: async (keys) => (await getValues(keys)).map((value, index) => [keys[index], value]),
    multiSet,
    multiRemove: (keys) => runTransaction('readwrite', (store) => keys.map((key) => store.delete(key))),
    getAllKeys: async () => (await runTransaction('readonly', (store) => [store.getAllKeys()]))[0],
  };
};
