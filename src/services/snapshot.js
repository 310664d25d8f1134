/**
 * The representative's offline copy of the server's data.
 *
 * The server splits it into versioned parts. A refresh stores each changed part under a new key, and only
 * then replaces the index that names them. So it applies as a whole, and resumes after a dropped connection.
 */
import { indexById, splitIntoChunks } from '../utils/collections';
import { createStore } from '../utils/store';

/** @typedef {import('../api/schema').components['schemas']} Schemas */

const INDEX_KEY = 'index';

const getKind = (part) => part.key.split('-')[0];
const getStorageKey = (part) => `${part.key}@${part.version}`;
const concatenateField = (slices, field) => slices.flatMap((slice) => slice[field] ?? []);

const mergePriceLists = (priceLists) => {
  const pricesByList = new Map();
  for (const { name, prices } of priceLists) {
    pricesByList.set(name, Object.assign(pricesByList.get(name) ?? {}, prices));
  }
  return pricesByList;
};

/**
 * For each kind of part, the state that it provides.
 * @type {Record<string, (slices: Schemas['SyncData'][]) => object>}
 */
const STATE_BUILDERS = {
  route: (slices) => ({ route: concatenateField(slices, 'route') }),
  activity: (slices) => ({
    visits: concatenateField(slices, 'visits'),
    payments: concatenateField(slices, 'payments'),
    documents: concatenateField(slices, 'documents'),
  }),
  customers: (slices) => {
    const customers = concatenateField(slices, 'customers');
    return { customers, customersById: indexById(customers) };
  },
  promotions: (slices) => ({ promotions: concatenateField(slices, 'promotions') }),
  catalog: (slices) => {
    const products = concatenateField(slices, 'catalog');
    return { products, productsById: indexById(products) };
  },
  stock: (slices) => ({ stock: Object.assign({}, ...slices.map((slice) => slice.stock)) }),
  prices: (slices) => ({ pricesByList: mergePriceLists(concatenateField(slices, 'priceLists')) }),
};

const ALL_KINDS = Object.keys(STATE_BUILDERS);
// The first screen needs only these, so they are shown before the much larger catalog is read.
const FIRST_SCREEN_KINDS = ['route', 'activity', 'customers'];
const DEFERRED_KINDS = ALL_KINDS.filter((kind) => !FIRST_SCREEN_KINDS.includes(kind));
// Parts are read in batches: the reads of one overlap, and taps are handled between two.
const READ_BATCH_SIZE = 12;

export const createSnapshot = ({ api, storage }) => {
  const partStorage = storage.getScope('parts');
  let loadedParts = new Map();

  const buildState = (kinds, parts) =>
    Object.assign(
      {},
      ...kinds.map((kind) =>
        STATE_BUILDERS[kind](parts.filter((part) => getKind(part) === kind).map((part) => part.data)),
      ),
    );

  const store = createStore({
    ...buildState(ALL_KINDS, []),
    hasCustomers: false,
    hasCatalog: false,
    syncedAt: null,
    /** From 0 to 1 while parts are downloading, else null. */
    progress: null,
    error: null,
  });

  const readPart = async (entry) => {
    const storageKey = getStorageKey(entry);
    return loadedParts.get(storageKey) ?? partStorage.read(storageKey);
  };

  const loadKinds = async (kinds, index) => {
    const storageKeys = index.parts.filter((part) => kinds.includes(getKind(part))).map(getStorageKey);
    for (const batch of splitIntoChunks(storageKeys, READ_BATCH_SIZE)) {
      const parts = await Promise.all(batch.map(partStorage.read));
      if (parts.includes(null)) throw new Error(`stored part ${batch[parts.indexOf(null)]} is missing`);
      parts.forEach((part) => loadedParts.set(getStorageKey(part), part));
    }
    return buildState(kinds, [...loadedParts.values()]);
  };

  const loadStoredData = async () => {
    const index = await storage.read(INDEX_KEY);
    if (!index) return;
    const firstState = await loadKinds(FIRST_SCREEN_KINDS, index);
    store.setState({ ...firstState, hasCustomers: true, syncedAt: index.syncedAt });
    store.setState({ ...(await loadKinds(DEFERRED_KINDS, index)), hasCatalog: true });
  };

  const readOrDownloadParts = async (entries) => {
    const parts = [];
    for (const entry of entries) {
      // An unreadable stored part is downloaded again.
      let part = await readPart(entry).catch(() => null);
      if (!part) {
        store.setState({ progress: parts.length / entries.length });
        part = await api.get(`/sync/parts/${entry.key}`);
        await partStorage.write(getStorageKey(part), part);
      }
      parts.push(part);
    }
    return parts;
  };

  const downloadChanges = async () => {
    const manifest = await api.get('/sync/manifest');
    const parts = await readOrDownloadParts(manifest.parts);
    const syncedAt = Date.now();
    await storage.write(INDEX_KEY, { syncedAt, parts: parts.map(({ key, version }) => ({ key, version })) });

    const currentParts = new Map(parts.map((part) => [getStorageKey(part), part]));
    const changedParts = [...loadedParts.values(), ...parts].filter(
      (part) => loadedParts.has(getStorageKey(part)) !== currentParts.has(getStorageKey(part)),
    );
    // Unchanged kinds keep their arrays, so that the indexes built on them stay valid.
    const changedKinds = ALL_KINDS.filter(
      (kind) => !store.getState().hasCatalog || changedParts.some((part) => getKind(part) === kind),
    );
    loadedParts = currentParts;
    store.setState({ ...buildState(changedKinds, parts), hasCustomers: true, hasCatalog: true, syncedAt });
    await partStorage.removeMatching((storageKey) => !currentParts.has(storageKey));
  };

  return {
    store,

    /** Neither function rejects: a failure becomes the state's `error`. Calls must not overlap. */
    load: () => loadStoredData().catch((error) => store.setState({ error })),

    /** Resolves to whether the refresh succeeded. */
    refresh: async () => {
      const error = await downloadChanges().then(
        () => null,
        (downloadError) => downloadError,
      );
      store.setState({ error, progress: null });
      return error === null;
    },
  };
};
