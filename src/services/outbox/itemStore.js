import { sortBy } from '../../utils/collections';
import { createStore } from '../../utils/store';

/** The outbox's items in order. Each has its own storage key, so every change is one atomic write. */
export const createItemStore = ({ storage, device }) => {
  const store = createStore({ items: [] });
  let lastSequence = 0;

  const getItems = () => store.getState().items;

  return {
    store,
    getItems,

    load: async () => {
      const items = sortBy(await storage.readAll(), (item) => item.sequence);
      lastSequence = items.at(-1)?.sequence ?? 0;
      store.setState({ items });
    },

    /** The item exists only once it is stored. */
    add: async (fields) => {
      const item = { ...fields, id: device.createId(), sequence: ++lastSequence };
      await storage.write(item.id, item);
      store.setState({ items: [...getItems(), item] });
      return item;
    },

    /** Never rejects. If the write fails, a restart finds the earlier state and at worst sends the item again. */
    update: (item, changes) => {
      const updatedItem = { ...item, ...changes };
      store.setState({ items: getItems().map((other) => (other.id === item.id ? updatedItem : other)) });
      return storage.write(item.id, updatedItem).catch(() => {});
    },

    remove: async (items) => {
      const ids = new Set(items.map((item) => item.id));
      await storage.removeMatching((id) => ids.has(id));
      store.setState({ items: getItems().filter((item) => !ids.has(item.id)) });
      // Last, so that no stored item refers to a deleted file. A failed deletion costs only disk space.
      const photoNames = items.map((item) => item.photoName).filter(Boolean);
      await Promise.allSettled(photoNames.map((photoName) => device.camera.deletePhoto(photoName)));
    },
  };
};
