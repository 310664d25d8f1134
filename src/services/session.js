import { createApiClient } from '../api/client';
import { createStore } from '../utils/store';
import { createWorkspace } from './workspace';

const TOKEN_KEY = 'karvan.token';
const PROFILE_KEY = 'profile';

const SIGNED_OUT = { user: null, company: null, workspace: null };

const getUserKey = (user) => encodeURIComponent(`${user.companyId}/${user.id}`);

/** Who is signed in, and that user's workspace. */
export const createSession = ({ device, storage, connection }) => {
  /** `expiredUser` is the user whose token the server revoked, until the next sign-in. */
  const store = createStore({ ...SIGNED_OUT, expiredUser: null });
  const allCaches = storage.getScope('cache');
  let credentials = { token: null };
  let isChangingPassword = false;

  const closeWorkspace = (expiredUser) => {
    store.getState().workspace?.stop();
    credentials.token = null;
    store.setState({ ...SIGNED_OUT, expiredUser });
    return Promise.all([
      device.secureStore.removeItem(TOKEN_KEY),
      storage.remove(PROFILE_KEY),
      device.notifications.replaceScheduled([]),
      device.pdf.deleteSharedFiles(),
    ]);
  };

  // The cache is kept, so that the same user continues without a full download.
  const handleUnauthorized = (unauthorizedToken) => {
    if (unauthorizedToken === credentials.token && !isChangingPassword) closeWorkspace(store.getState().user);
  };

  const createClient = (getToken) =>
    createApiClient({
      baseUrl: device.apiUrl,
      fetch: device.network.fetch,
      getToken,
      onUnauthorized: handleUnauthorized,
    });

  const openWorkspace = async ({ token, user, company }) => {
    // Each workspace has its own credentials, so a late call of one user never carries the next one's token.
    const ownCredentials = { token };
    const getToken = () => ownCredentials.token;
    const api = createClient(getToken);

    const refreshProfile = async () => {
      try {
        const profile = await api.get('/auth/me');
        const current = store.getState();
        const isChanged =
          JSON.stringify(profile) !== JSON.stringify({ user: current.user, company: current.company });
        if (getToken() && isChanged) {
          store.setState(profile);
          await storage.write(PROFILE_KEY, profile);
        }
        return null;
      } catch (error) {
        return error;
      }
    };

    const workspace = createWorkspace({
      role: user.role,
      company,
      api,
      device,
      connection,
      getToken,
      refreshProfile,
      cacheStorage: allCaches.getScope(getUserKey(user), () => getToken() !== null),
      workStorage: storage.getScope('work').getScope(getUserKey(user)),
    });
    credentials = ownCredentials;
    await workspace.start();
    store.setState({ user, company, workspace, expiredUser: null });
  };

  return {
    store,

    /** Opens the stored session, if any, without calling the server. */
    restore: async () => {
      const [token, profile] = await Promise.all([
        device.secureStore.getItem(TOKEN_KEY),
        storage.read(PROFILE_KEY),
      ]);
      if (token && profile) await openWorkspace({ token, ...profile });
    },

    /** @param {import('../api/schema').components['schemas']['LoginRequest']} request */
    signIn: async (request) => {
      const { token, user, company } = await createClient(() => null).post('/auth/login', request);
      // The profile is removed first and written last, so that no stored token is paired with another user.
      await storage.remove(PROFILE_KEY);
      await allCaches.removeMatching((key) => !key.startsWith(`${getUserKey(user)}/`));
      await device.secureStore.setItem(TOKEN_KEY, token);
      await storage.write(PROFILE_KEY, { user, company });
      await openWorkspace({ token, user, company });
    },

    signOut: async () => {
      // Not awaited: sign-out works offline, and a token that nobody holds expires unused.
      store
        .getState()
        .workspace.api.post('/auth/logout')
        .catch(() => {});
      await Promise.all([closeWorkspace(null), allCaches.removeMatching(() => true)]);
    },

    changePassword: async (request) => {
      // The server revokes the old token before the new one arrives here.
      isChangingPassword = true;
      try {
        const { workspace } = store.getState();
        const { token } = await workspace.api.post('/auth/password', request);
        // After a sign-out, `credentials` may be the next user's.
        if (store.getState().workspace !== workspace) return;
        credentials.token = token;
        await device.secureStore.setItem(TOKEN_KEY, token);
      } finally {
        isChangingPassword = false;
      }
    },
  };
};
