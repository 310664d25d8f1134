import { useSyncExternalStore } from 'react';

const selectAll = (state) => state;

/** Renders again only when the selected value changes, so `select` must not build a new object. */
export const useStore = (store, select = selectAll) =>
  useSyncExternalStore(store.subscribe, () => select(store.getState()));
