import { createFakeDevice } from '../support/fakeDevice';
import { createFakeServer } from '../support/fakeServer';
import { buildCustomer, REP } from '../support/fixtures';
import { flushPromises, launchServices, signInTo } from '../support/services';

jest.useFakeTimers();

const startConnected = async () => {
  const server = createFakeServer();
  const device = createFakeDevice(server);
  const services = await launchServices(device);
  const workspace = await signInTo(services, REP);
  return { server, services, workspace, sockets: device.sockets };
};

test('the token goes in the first message, not in the URL', async () => {
  const { sockets } = await startConnected();

  sockets[0].onopen();

  expect(sockets[0].url).toBe('wss://karvan.test/events');
  expect(sockets[0].send).toHaveBeenCalledWith('{"token":"token-2"}');
});

test('a change event refreshes the stored data', async () => {
  const { server, workspace, sockets } = await startConnected();
  server.syncData.customers = [buildCustomer({ balance: 50 })];

  sockets[0].onmessage({ data: '{"type":"changed","topic":"ledger"}' });
  await flushPromises();

  expect(workspace.snapshot.store.getState().customers[0].balance).toBe(50);
});

test('each failed reconnection waits longer', async () => {
  const { sockets } = await startConnected();
  for (const delayMs of [1_000, 2_000, 4_000]) {
    sockets.at(-1).onclose({ code: 1006 });
    await jest.advanceTimersByTimeAsync(delayMs);
  }

  sockets.at(-1).onclose({ code: 1006 });
  await jest.advanceTimersByTimeAsync(3_999);

  expect(sockets).toHaveLength(4);
});

test('sign-out closes the socket', async () => {
  const { services, sockets } = await startConnected();

  await services.session.signOut();

  expect(sockets[0].close).toHaveBeenCalled();
});
