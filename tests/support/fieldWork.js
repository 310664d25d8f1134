/** A signed-in representative's services, without React. Call `jest.useFakeTimers()` in the test file. */
import { applyOutboxPayments } from '../../src/domain/payments';
import { createFakeDevice } from './fakeDevice';
import { COMPANY, REP } from './fixtures';
import { createOutboxServer } from './outboxServer';
import { flushPromises, launchServices, signInTo } from './services';

export const DAY_MS = 24 * 60 * 60 * 1000;

export const getDisplayedBalance = ({ snapshot, outbox }, outletId = '1') =>
  applyOutboxPayments(
    snapshot.store.getState().customersById.get(outletId),
    outbox.store.getState().items,
    COMPANY,
  ).balance;

/** Returns the function that frees the disk again. */
export const fillDisk = (device) => {
  const spy = jest.spyOn(device.storage, 'setItem').mockRejectedValue(new Error('database or disk is full'));
  return () => spy.mockRestore();
};

export const startFieldWork = async (syncData) => {
  const server = createOutboxServer(syncData);
  const device = createFakeDevice(server);
  let services = await launchServices(device);
  await signInTo(services, REP);

  const getWorkspace = () => services.getWorkspace();
  const getItems = () => getWorkspace().outbox.store.getState().items;

  const enqueue = async (kind, fields, photoName) => {
    const body = { id: device.createId(), outletId: '1', ...fields };
    const record = { kind, body, outletId: '1', outletName: 'Corner shop', photoName };
    const item = await getWorkspace().outbox.enqueue(record);
    await flushPromises();
    return item;
  };

  return {
    server,
    device,
    getWorkspace,
    getItems,
    enqueue,
    enqueuePayment: (amount) => enqueue('payment', { amount, createdAt: new Date().toISOString() }),
    getSyncStates: () => getItems().map((item) => item.syncState),
    getSentAmounts: () => server.getRequests('POST /payments').map(({ body }) => body.amount),
    getBalance: () => getDisplayedBalance(getWorkspace()),
    signIn: (user = REP) => signInTo(services, user),
    signOut: () => services.session.signOut(),
    setOnline: async (isOnline) => {
      device.setOnline(isOnline);
      await flushPromises();
    },
    restart: async () => {
      services.stop();
      services = await launchServices(device);
    },
  };
};
