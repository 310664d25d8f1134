import { useDeferredValue, useMemo } from 'react';

/**
 * For a list whose search replaces `items` on each keystroke. The first `urgentCount` change at once, and the
 * rest in a later render that the next keystroke can interrupt. Until then an item can be listed twice, so the
 * list must use `getIndexKey`.
 */
export const useStagedItems = (items, urgentCount) => {
  const deferredItems = useDeferredValue(items);
  return useMemo(
    () =>
      items === deferredItems || items.length <= urgentCount
        ? items
        : items.slice(0, urgentCount).concat(deferredItems.slice(urgentCount)),
    [items, deferredItems, urgentCount],
  );
};

/** With this key a search updates the mounted rows, which is faster than replacing them. */
export const getIndexKey = (item, index) => String(index);
