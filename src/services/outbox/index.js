/**
 * The queue of field records. An item is stored first, then sent, one at a time and in order.
 *
 * A synced item stays until the snapshot is known to include it, since the screens show both merged.
 */
import { isConnectionError } from '../../api/client';
import { getToday } from '../../domain/calendar';
import {
  findExpiredItems,
  isPermanentError,
  isRemovable,
  isUnauthorized,
  isUnsent,
} from '../../domain/outboxItems';
import { coalesceCalls } from '../../utils/async';
import { AppError } from '../../utils/errors';
import { createItemStore } from './itemStore';
import { postOutboxItem } from './requests';

/** @typedef {import('../../domain/outboxItems').OutboxItem} OutboxItem */

// Together longer than the 75 s that NetInfo may take to notice a lost signal.
export const RETRY_DELAYS_MS = [5_000, 20_000, 60_000];

const PENDING_STATE = { syncState: 'pending', retryCount: 0, error: null };

export const createOutbox = ({ api, company, connection, device, getToken, storage }) => {
  const { store, getItems, load, add, update, remove } = createItemStore({ storage, device });
  let isStopped = false;
  let unauthorizedToken = null;
  let backoffTimer = null;
  let disconnectionCount = 0;
  let unsubscribe = () => {};

  const isOnline = () => connection.getState().isOnline;
  // After a 401 the queue is paused until there is another token.
  const isPaused = () => isStopped || getToken() === unauthorizedToken;

  const cancelBackoff = () => {
    clearTimeout(backoffTimer);
    backoffTimer = null;
  };

  const flushWithoutBackoff = () => {
    cancelBackoff();
    return flush();
  };

  const recordFailure = (item, { status = 0, code = 'unknown' }) => {
    const error = { status, code };
    if (isPermanentError(error) || item.retryCount === RETRY_DELAYS_MS.length) {
      return update(item, { syncState: 'failed', error, hasPriority: false });
    }
    backoffTimer = setTimeout(flushWithoutBackoff, RETRY_DELAYS_MS[item.retryCount]);
    return update(item, { retryCount: item.retryCount + 1, error });
  };

  const sendItem = async (item) => {
    const token = getToken();
    const initialDisconnectionCount = disconnectionCount;
    try {
      await postOutboxItem(item, { api, camera: device.camera });
    } catch (error) {
      const wasOffline = isConnectionError(error) && disconnectionCount !== initialDisconnectionCount;
      // A 401 stops the outbox before it is thrown, and must still be recorded.
      if (error.status === 401) unauthorizedToken = token;
      else if (isStopped || wasOffline) return;
      await recordFailure(item, error);
      return;
    }
    if (!isStopped) await update(item, { syncState: 'synced', error: null, syncedAt: Date.now() });
  };

  const findNextItem = () => {
    if (isPaused() || !isOnline() || backoffTimer !== null) return undefined;
    const pendingItems = getItems().filter((item) => item.syncState === 'pending');
    return pendingItems.find((item) => item.hasPriority) ?? pendingItems[0];
  };

  /** Resolves once nothing more can be sent now. It does not wait out a backoff, and never rejects. */
  const flush = coalesceCalls(async () => {
    const unauthorizedItems = isPaused() ? [] : getItems().filter(isUnauthorized);
    await Promise.all(unauthorizedItems.map((item) => update(item, { ...PENDING_STATE, hasPriority: true })));
    for (let item = findNextItem(); item; item = findNextItem()) await sendItem(item);
  });

  const retryMatching = async (shouldRetry) => {
    const items = getItems().filter((item) => item.syncState === 'failed' && !isUnauthorized(item));
    await Promise.all(items.filter(shouldRetry).map((item) => update(item, PENDING_STATE)));
    await flushWithoutBackoff();
  };

  const handleConnectionChange = () => {
    if (isOnline()) flushWithoutBackoff();
    else disconnectionCount += 1;
  };

  return {
    store,

    start: async () => {
      await load();
      unsubscribe = connection.subscribe(handleConnectionChange);
    },

    stop: () => {
      isStopped = true;
      cancelBackoff();
      unsubscribe();
    },

    /**
     * Resolves to the item once it is stored, and otherwise rejects with an AppError.
     * @param {Pick<OutboxItem, 'kind' | 'body' | 'outletId' | 'outletName' | 'photoName'>} record
     */
    enqueue: async ({ kind, body, outletId, outletName, photoName = null }) => {
      // A dialog can stay open after sign-out. Cash stored with no receipt shown would be entered twice.
      if (isStopped)
        throw new AppError('unauthenticated', `cannot enqueue kind=${kind}: the outbox is stopped`);
      const queuedAt = new Date().toISOString();
      const item = await add({ kind, body, outletId, outletName, photoName, queuedAt, ...PENDING_STATE });
      flush();
      return item;
    },

    retryItem: (id) => retryMatching((item) => item.id === id),

    retryFailedItems: () => retryMatching(() => true),

    /** Removes a refused item. A visit's refused start and close are removed together. */
    removeItem: async (id) => {
      const item = getItems().find((candidate) => candidate.id === id);
      if (!item || !isRemovable(item)) throw new Error(`outbox item id=${id} is not removable`);
      await remove(getItems().filter((other) => other.body.id === item.body.id && isRemovable(other)));
    },

    listUnsentItems: () => getItems().filter(isUnsent),

    /** Runs `refreshSnapshot` after a flush. If it resolves to true, prunes what had synced before it began. */
    flushAndRefresh: async (refreshSnapshot) => {
      await flush();
      if (isStopped) return;
      const expiredItems = findExpiredItems(getItems(), getToday(company), company);
      const isRefreshed = await refreshSnapshot();
      // A stopped workspace no longer stores its snapshot. A failed removal is repeated by the next refresh.
      if (isRefreshed && !isStopped && expiredItems.length > 0) await remove(expiredItems).catch(() => {});
    },
  };
};
