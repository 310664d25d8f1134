import { createFakeDevice } from '../support/fakeDevice';
import { createFakeServer, Problem } from '../support/fakeServer';
import { OWNER } from '../support/fixtures';
import { launchServices, signInTo } from '../support/services';

jest.useFakeTimers();

test('force sync reports an active query that failed to reload', async () => {
  const server = createFakeServer();
  const services = await launchServices(createFakeDevice(server));
  const { api, queryCache, forceSync } = await signInTo(services, OWNER);
  const query = queryCache.getQuery(['outlets']);
  query.markActive();
  await query.load(() => api.get('/outlets'));
  server.on('GET /outlets', () => Promise.reject(new Problem(500, 'internal_error')));

  expect(await forceSync()).toMatchObject({ status: 500 });
});
