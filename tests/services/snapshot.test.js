import { createFakeDevice } from '../support/fakeDevice';
import { createFakeServer } from '../support/fakeServer';
import { buildCustomer, buildProduct, REP } from '../support/fixtures';
import { launchServices, signInTo } from '../support/services';

jest.useFakeTimers();

const startSynced = async () => {
  const server = createFakeServer();
  const device = createFakeDevice(server);
  const workspace = await signInTo(await launchServices(device), REP);
  server.requests.length = 0;
  return { server, device, workspace };
};

const getDownloadedParts = (server) =>
  server.getRequests('GET /sync/parts/:key').map(({ route }) => route.split('/').at(-1));

/** Changes the price and the balance, and drops the connection when the customers are requested. */
const interruptRefresh = async ({ server, device, workspace }) => {
  server.syncData = { catalog: [buildProduct({ price: 6 })], customers: [buildCustomer({ balance: 50 })] };
  const serverFetch = server.fetch;
  server.fetch = (url, options) => {
    if (url.endsWith('/customers')) device.setOnline(false);
    return url.endsWith('/customers') ? Promise.reject(new TypeError('offline')) : serverFetch(url, options);
  };
  await workspace.refresh();
  server.fetch = serverFetch;
};

test('a refresh with no change downloads no part', async () => {
  const { server, workspace } = await startSynced();

  await workspace.refresh();

  expect(getDownloadedParts(server)).toEqual([]);
});

test('a change in stock does not download the catalog', async () => {
  const { server, workspace } = await startSynced();
  server.syncData.stock = { 1: 7 };

  await workspace.refresh();

  expect(getDownloadedParts(server)).toEqual(['stock']);
});

test('an interrupted refresh changes nothing, also after a restart', async () => {
  const context = await startSynced();

  await interruptRefresh(context);

  const restartedWorkspace = (await launchServices(context.device)).getWorkspace();
  expect(context.workspace.snapshot.store.getState().products[0].price).toBe(5);
  expect(restartedWorkspace.snapshot.store.getState().products[0].price).toBe(5);
});

test('an interrupted refresh resumes with the parts that it lacks', async () => {
  const context = await startSynced();
  await interruptRefresh(context);
  context.server.requests.length = 0;

  context.device.setOnline(true);
  await context.workspace.refresh();

  expect(getDownloadedParts(context.server)).toEqual(['customers']);
});

test('a replaced part is removed from storage', async () => {
  const { server, device, workspace } = await startSynced();
  const keyCount = device.storage.values.size;
  server.syncData.catalog = [buildProduct({ price: 6 })];

  await workspace.refresh();

  expect(device.storage.values.size).toBe(keyCount);
});

test('a corrupt stored part is downloaded again', async () => {
  const { device } = await startSynced();
  device.storage.values.set(
    [...device.storage.values.keys()].find((key) => key.includes('/catalog@')),
    '{',
  );

  const workspace = (await launchServices(device)).getWorkspace();

  expect(workspace.snapshot.store.getState()).toMatchObject({ products: [buildProduct()], error: null });
});
