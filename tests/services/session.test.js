import { createFakeDevice } from '../support/fakeDevice';
import { createFakeServer, Problem } from '../support/fakeServer';
import { OTHER_REP, REP } from '../support/fixtures';
import { launchServices, signInTo } from '../support/services';

jest.useFakeTimers();

/** `finishPasswordChange` delivers the server's response, which holds a token of REP. */
const signOutDuringPasswordChange = async () => {
  const server = createFakeServer();
  const device = createFakeDevice(server);
  const services = await launchServices(device);
  await signInTo(services, REP);
  let resolveRequest = null;
  server.on('POST /auth/password', () => new Promise((resolve) => (resolveRequest = resolve)));
  const change = services.session.changePassword({ currentPassword: 'old', newPassword: 'new password' });
  await services.session.signOut();

  const finishPasswordChange = () => {
    resolveRequest({ token: `token-${REP.id}` });
    return change;
  };
  return { device, services, finishPasswordChange };
};

test('a password change that ends after sign-out stores no token', async () => {
  const { device, finishPasswordChange } = await signOutDuringPasswordChange();

  await finishPasswordChange();

  expect([...device.secureStore.values]).toEqual([]);
});

test('a password change that ends after sign-out does not give its token to the next user', async () => {
  const { services, finishPasswordChange } = await signOutDuringPasswordChange();
  const { api } = await signInTo(services, OTHER_REP);

  await finishPasswordChange();

  expect(await api.get('/auth/me')).toMatchObject({ user: OTHER_REP });
});

test('signing in deletes the cache of a user whose token was revoked', async () => {
  const server = createFakeServer();
  const device = createFakeDevice(server);
  const services = await launchServices(device);
  const listCacheKeys = () => [...device.storage.values.keys()].filter((key) => key.includes('/cache/'));
  const { api } = await signInTo(services, REP);
  server.on('GET /revoked', () => Promise.reject(new Problem(401, 'unauthenticated')));
  await expect(api.get('/revoked')).rejects.toMatchObject({ status: 401 });
  const previousKeys = listCacheKeys();

  await signInTo(services, OTHER_REP);

  expect(previousKeys).not.toEqual([]);
  expect(listCacheKeys().filter((key) => previousKeys.includes(key))).toEqual([]);
});
