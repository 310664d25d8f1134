import { coalesceCalls } from '../utils/async';
import { createFieldServices } from './fieldServices';
import { createLiveUpdates } from './liveUpdates';
import { createQueryCache } from './queryCache';
import { createReminders } from './reminders';

/**
 * The services of one signed-in user, and when they refresh.
 *
 * `cacheStorage` holds copies of the server's data and is cleared at sign-out. `workStorage` holds what
 * exists only on this phone, and is never cleared.
 */
export const createWorkspace = (dependencies) => {
  const { role, api, device, connection, cacheStorage, getToken, refreshProfile } = dependencies;
  const queryCache = createQueryCache({ storage: cacheStorage.getScope('queries') });
  const fieldServices = role === 'rep' ? createFieldServices({ ...dependencies, queryCache }) : null;
  const reminders = role === 'owner' ? createReminders(dependencies) : null;
  let isStopped = false;
  let subscriptions = [];

  /** Never rejects. Each service reports its own failure in its state. */
  const refresh = coalesceCalls(async () => {
    if (!isStopped) await Promise.all([fieldServices?.refresh(), queryCache.reloadActiveQueries()]);
  });

  const liveUpdates = createLiveUpdates({
    openSocket: (path) => device.network.openSocket(device.apiUrl.replace(/^http/, 'ws') + path),
    getToken,
    onChange: refresh,
    // The server also closes the socket when the token was merely late, so an HTTP call decides.
    onUnauthorized: refreshProfile,
  });

  const resume = () => {
    if (connection.getState().isOnline) liveUpdates.connect();
    refreshProfile();
    refresh();
  };

  const handleConnectionChange = () => (connection.getState().isOnline ? resume() : liveUpdates.disconnect());

  return {
    api,
    queryCache,
    reminders,
    ...fieldServices?.services,
    refresh,
    countUnsentItems: () => fieldServices?.countUnsentItems() ?? 0,

    /** Retries the failed outbox items too. Resolves to null, or to the error that stopped the sync. */
    forceSync: async () => {
      await fieldServices?.retryFailedItems();
      const [profileError] = await Promise.all([refreshProfile(), refresh()]);
      return profileError ?? fieldServices?.getSyncError() ?? queryCache.findActiveError() ?? null;
    },

    start: async () => {
      await fieldServices?.start();
      subscriptions = [connection.subscribe(handleConnectionChange), device.lifecycle.onForeground(resume)];
      resume();
    },

    stop: () => {
      isStopped = true;
      subscriptions.forEach((unsubscribe) => unsubscribe());
      liveUpdates.disconnect();
      fieldServices?.stop();
      reminders?.stop();
    },
  };
};
