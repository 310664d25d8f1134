import { Problem } from '../support/fakeServer';
import { DAY_MS, startFieldWork } from '../support/fieldWork';
import { FAULTS } from '../support/outboxServer';

jest.useFakeTimers({ now: new Date('2027-03-10T08:00:00Z') });
afterEach(() => jest.clearAllTimers());

const recordPayment = async (...faults) => {
  const app = await startFieldWork();
  app.server.faults.push(...faults);
  await app.enqueuePayment(50);
  return app;
};

const advanceOneDay = () => jest.setSystemTime(Date.now() + DAY_MS);

describe('a payment of 50.00 takes 200.00 to 150.00', () => {
  test.each([
    ['pending', [FAULTS.serverError]],
    ['failed', [FAULTS.refusal]],
    ['synced', []],
    ['applied, with its response lost', [FAULTS.lostResponse]],
  ])('before and after a refresh, while it is %s', async (_, faults) => {
    const app = await recordPayment(...faults);
    expect(app.getBalance()).toBe(150);

    await app.getWorkspace().refresh();

    expect(app.getBalance()).toBe(150);
  });

  test('when it is sent twice', async () => {
    const app = await recordPayment(FAULTS.lostResponse);

    await app.getWorkspace().forceSync();

    expect(app.getSentAmounts()).toEqual([50, 50]);
    expect([app.getBalance(), app.server.getCustomer().balance]).toEqual([150, 150]);
  });

  test.each([
    ['failed', [FAULTS.refusal]],
    ['synced', []],
  ])('after signing in again, while it is %s', async (_, faults) => {
    const app = await recordPayment(...faults);

    await app.signOut();
    await app.signIn();

    expect(app.getBalance()).toBe(150);
  });

  test('when it was refused and the back office entered it by its receipt number', async () => {
    const app = await recordPayment(FAULTS.refusal);
    app.server.recordPayment(app.getItems()[0].body);

    await app.getWorkspace().refresh();

    expect(app.getBalance()).toBe(150);
  });
});

describe('pruning', () => {
  test('an item synced today is kept', async () => {
    const app = await recordPayment();

    await app.getWorkspace().refresh();

    expect(app.getItems()).toHaveLength(1);
  });

  test('an item synced yesterday is removed by a refresh', async () => {
    const app = await recordPayment();
    advanceOneDay();

    await app.getWorkspace().refresh();
    await app.restart();

    expect(app.getItems()).toEqual([]);
    expect(app.getBalance()).toBe(150);
  });

  test('a failed refresh removes nothing', async () => {
    const app = await recordPayment();
    advanceOneDay();
    app.server.on('GET /sync/manifest', () => Promise.reject(new Problem(500, 'internal_error')));

    await app.getWorkspace().refresh();

    expect(app.getBalance()).toBe(150);
  });

  test('an item that synced after the refresh began is kept', async () => {
    const app = await startFieldWork();
    app.server.on('GET /sync/manifest', async () => {
      await app.enqueuePayment(50);
      advanceOneDay();
      return { parts: [] };
    });

    await app.getWorkspace().refresh();

    expect(app.getSyncStates()).toEqual(['synced']);
  });

  test('a failed item is never removed', async () => {
    const app = await recordPayment(FAULTS.refusal);
    advanceOneDay();

    await app.getWorkspace().refresh();

    expect(app.getSyncStates()).toEqual(['failed']);
  });
});
