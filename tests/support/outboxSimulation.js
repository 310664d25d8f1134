/** The real services on a phone that can crash after any storage write, with a model of what must hold. */
import { subtractAmounts, sumAmounts } from '../../src/domain/money';
import { createAppServices } from '../../src/services/appServices';
import { RETRY_DELAYS_MS } from '../../src/services/outbox';
import { createFakeDevice } from './fakeDevice';
import { PASSWORD } from './fakeServer';
import { getDisplayedBalance } from './fieldWork';
import { buildCustomer, OTHER_REP, REP } from './fixtures';
import { createOutboxServer } from './outboxServer';
import { flushPromises } from './services';

const OPENING_BALANCE = 10_000;

const waitForever = () => new Promise(() => {});

/** The fake server lists the visits of all users. */
const scopeVisits = async (response, { repId }) => {
  const part = await response.json();
  part.data.visits = part.data.visits.filter((visit) => visit.outletId === repId);
  return { ...response, json: async () => part };
};

/** Each representative has the outlet whose id is their `repId`. */
export const createOutboxSimulation = () => {
  const customers = [REP, OTHER_REP].map(({ repId }) =>
    buildCustomer({ id: repId, balance: OPENING_BALANCE }),
  );
  const server = createOutboxServer({ customers });
  const device = createFakeDevice(server);
  const state = { user: REP, isDiskFull: false, writesUntilCrash: Infinity, readDelayMs: 0 };
  /** The payments whose first write reached the disk, in order. */
  const storedPayments = new Map();
  const attemptCounts = new Map();
  const refusedIds = new Set();
  const violations = [];
  let app = null;

  const getWorkspace = () => app.services.session.store.getState().workspace;
  const listPayments = (outletId) =>
    [...storedPayments.values()].filter((body) => body.outletId === outletId);
  const sumPayments = (payments) => sumAmounts(payments, (payment) => payment.amount);
  const getExpectedBalance = (outletId) =>
    subtractAmounts(OPENING_BALANCE, sumPayments(listPayments(outletId)));

  const isSettled = ({ id }) =>
    server.syncData.payments.some((payment) => payment.id === id) ||
    refusedIds.has(id) ||
    attemptCounts.get(id) > RETRY_DELAYS_MS.length;

  const checkPaymentRequest = ({ id, outletId }, { Authorization }) => {
    const payments = listPayments(outletId);
    const index = payments.findIndex((payment) => payment.id === id);
    const owner = [REP, OTHER_REP].find(({ repId }) => repId === outletId);
    if (index < 0) violations.push(`payment id=${id} was sent before it was stored`);
    if (Authorization !== `Bearer token-${owner.id}`)
      violations.push(`payment id=${id} has another user's token`);
    if (!payments.slice(0, index).every(isSettled)) violations.push(`payment id=${id} is out of order`);
    attemptCounts.set(id, (attemptCounts.get(id) ?? 0) + 1);
  };

  const fetchWithChecks = async (url, options) => {
    const { user } = state;
    const payment = url.endsWith('/payments') && JSON.parse(options.body);
    if (payment) checkPaymentRequest(payment, options.headers);
    const response = await device.network.fetch(url, options);
    if (payment && response.status === 422) refusedIds.add(payment.id);
    if (url.includes('/sync/') && state.readDelayMs > 0) {
      await new Promise((resolve) => setTimeout(resolve, state.readDelayMs));
    }
    return url.endsWith('/sync/parts/activity') ? scopeVisits(response, user) : response;
  };

  const setItem = async (key, text) => {
    if (state.isDiskFull) throw new Error('database or disk is full');
    await device.storage.setItem(key, text);
    const value = JSON.parse(text);
    if (value.kind === 'payment') storedPayments.set(value.body.id, value.body);
  };

  const launchServices = async () => {
    const instance = { isRunning: true };
    const guardWrite =
      (write) =>
      async (...args) => {
        if (!instance.isRunning) return waitForever();
        await write(...args);
        state.writesUntilCrash -= 1;
        if (state.writesUntilCrash > 0) return undefined;
        state.writesUntilCrash = Infinity;
        instance.isRunning = false;
        return waitForever();
      };
    const guardCall =
      (call) =>
      (...args) =>
        instance.isRunning ? call(...args) : waitForever();

    instance.services = createAppServices({
      ...device,
      storage: {
        ...device.storage,
        setItem: guardWrite(setItem),
        multiRemove: guardWrite(device.storage.multiRemove),
      },
      secureStore: { ...device.secureStore, removeItem: guardCall(device.secureStore.removeItem) },
      network: { ...device.network, fetch: guardCall(fetchWithChecks) },
    });
    instance.stop = instance.services.start();
    app = instance;
    instance.services.restore();
    await flushPromises();
  };

  /** Restarts after a crash, and signs in if that is needed and possible. */
  const restoreSession = async () => {
    await flushPromises();
    if (!app?.isRunning) {
      app?.stop();
      await launchServices();
    }
    if (app.isRunning && !getWorkspace()) {
      const { role, login } = state.user;
      // Sign-in fails while offline or with a full disk, and is tried again after the next step.
      app.services.session.signIn({ role, login, password: PASSWORD }).catch(() => {});
      await flushPromises();
    }
    if (!app.isRunning) await restoreSession();
  };

  const recordPayment = async (amount) => {
    const { visits } = getWorkspace();
    const customer = server.getCustomer(state.user.repId);
    await visits.start(customer);
    const id = await visits.recordPayment(customer, { amount, note: '' });
    if (!storedPayments.has(id)) violations.push(`payment id=${id} got a receipt before it was stored`);
  };

  const reportUnexpectedError = (error) => {
    if (!['storage', 'unauthenticated'].includes(error.code)) violations.push(error.message);
  };

  return {
    server,
    device,
    state,
    getWorkspace,
    restoreSession,

    crash: () => Object.assign(app, { isRunning: false }),

    recordPayment: (amount) => getWorkspace() && recordPayment(amount).catch(reportUnexpectedError),

    switchUser: () => {
      if (!getWorkspace()) return;
      app.services.session.signOut();
      state.user = state.user === REP ? OTHER_REP : REP;
    },

    checkInvariants: () => {
      expect(violations).toEqual([]);
      const { workspace, user } = app.services.session.store.getState();
      if (!workspace?.snapshot.store.getState().hasCustomers) return;
      expect(getDisplayedBalance(workspace, user.repId)).toBe(getExpectedBalance(user.repId));
      expect(workspace.outbox.store.getState().items.filter((item) => item.outletId !== user.repId)).toEqual(
        [],
      );
    },

    checkServer: () => {
      expect(server.syncData.payments.map(({ id }) => id).sort()).toEqual([...storedPayments.keys()].sort());
      for (const { id, balance } of customers) expect(balance).toBe(getExpectedBalance(id));
    },
  };
};
