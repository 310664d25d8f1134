import { REQUEST_TIMEOUT_MS } from '../../src/config/limits';
import { RETRY_DELAYS_MS } from '../../src/services/outbox';
import { AppError } from '../../src/utils/errors';
import { DAY_MS, fillDisk, startFieldWork } from '../support/fieldWork';
import { OTHER_REP } from '../support/fixtures';
import { FAULTS } from '../support/outboxServer';
import { flushPromises } from '../support/services';

jest.useFakeTimers({ now: new Date('2027-03-10T08:00:00Z') });
afterEach(() => jest.clearAllTimers());

const TOTAL_BACKOFF_MS = RETRY_DELAYS_MS.reduce((total, delay) => total + delay);

/** Queues a payment for each amount while offline, then reconnects to a server with `faults`. */
const sendPayments = async (amounts, faults = []) => {
  const app = await startFieldWork();
  await app.setOnline(false);
  for (const amount of amounts) await app.enqueuePayment(amount);
  app.server.faults.push(...faults);
  await app.setOnline(true);
  return app;
};

describe('order', () => {
  test('items keep their order across a restart', async () => {
    const app = await startFieldWork();
    const amounts = Array.from({ length: 12 }, (_, index) => index + 1);
    await app.setOnline(false);
    for (const amount of amounts.slice(0, -1)) await app.enqueuePayment(amount);
    app.device.storage.getAllKeys = async () => [...app.device.storage.values.keys()].reverse();

    await app.restart();
    await app.enqueuePayment(12);
    await app.restart();
    await app.setOnline(true);

    expect(app.getSentAmounts()).toEqual(amounts);
  });

  test('the next item waits for the response to the previous one', async () => {
    const app = await sendPayments([10, 20], [FAULTS.slowResponse]);

    expect(app.getSentAmounts()).toEqual([10]);
  });

  test('the outbox is flushed before a refresh', async () => {
    const app = await sendPayments([10]);

    const routes = app.server.requests.map((request) => request.route);
    expect(routes.indexOf('POST /payments')).toBeLessThan(routes.lastIndexOf('GET /sync/manifest'));
    expect(app.getWorkspace().snapshot.store.getState().customers[0].balance).toBe(190);
  });
});

describe('failures', () => {
  test('with A refused (422) and B behind it, A fails at once and B syncs', async () => {
    const app = await sendPayments([10, 20], [FAULTS.refusal]);

    expect(app.getSyncStates()).toEqual(['failed', 'synced']);
  });

  test.each(['serverError', 'timeout', 'lostResponse'])(
    'after 3 retries of a %s the item fails and the queue moves on',
    async (faultName) => {
      const app = await sendPayments([10, 20], Array(4).fill(FAULTS[faultName]));

      await jest.advanceTimersByTimeAsync(TOTAL_BACKOFF_MS + 4 * REQUEST_TIMEOUT_MS);

      expect(app.getSentAmounts()).toEqual([10, 10, 10, 10, 20]);
      expect(app.getSyncStates()).toEqual(['failed', 'synced']);
    },
  );

  test('the retries come 5 s, 25 s and 85 s after the first attempt', async () => {
    const app = await sendPayments([10], Array(4).fill(FAULTS.serverError));
    const retrySeconds = [];

    for (let second = 1; second <= 100; second += 1) {
      const attemptCount = app.getSentAmounts().length;
      await jest.advanceTimersByTimeAsync(1_000);
      if (app.getSentAmounts().length > attemptCount) retrySeconds.push(second);
    }

    expect(retrySeconds).toEqual([5, 25, 85]);
  });

  test('a refresh during a backoff neither waits for it nor uses a retry', async () => {
    const app = await sendPayments([10], [FAULTS.serverError]);

    await app.getWorkspace().refresh();

    expect(app.getSentAmounts()).toEqual([10]);
  });

  test('time offline uses no retries', async () => {
    const app = await sendPayments([10], [FAULTS.serverError]);

    await app.setOnline(false);
    await jest.advanceTimersByTimeAsync(DAY_MS);

    expect(app.getItems()).toMatchObject([{ syncState: 'pending', retryCount: 1 }]);
  });

  test('a request cut off by losing the connection uses no retry', async () => {
    const app = await sendPayments([10], [FAULTS.timeout]);

    await app.setOnline(false);
    await jest.advanceTimersByTimeAsync(REQUEST_TIMEOUT_MS);

    expect(app.getItems()).toMatchObject([{ syncState: 'pending', retryCount: 0 }]);
  });

  test('force sync retries every failed item', async () => {
    const app = await sendPayments([10, 20], [FAULTS.refusal, FAULTS.refusal]);

    expect(await app.getWorkspace().forceSync()).toBeNull();
    expect(app.getSyncStates()).toEqual(['synced', 'synced']);
  });

  test('force sync reports an item that is refused again', async () => {
    const app = await sendPayments([10], [FAULTS.refusal, FAULTS.refusal]);

    expect(await app.getWorkspace().forceSync()).toMatchObject({ code: 'cash_cap_exceeded' });
  });

  test('refused cash cannot be removed', async () => {
    const app = await sendPayments([10], [FAULTS.refusal]);

    await expect(app.getWorkspace().outbox.removeItem(app.getItems()[0].id)).rejects.toThrow('not removable');
  });
});

describe('sessions', () => {
  test('a 401 signs the user out and pauses the queue', async () => {
    const app = await sendPayments([10, 20], [FAULTS.unauthorized]);

    await jest.advanceTimersByTimeAsync(TOTAL_BACKOFF_MS);

    expect(app.getWorkspace()).toBeNull();
    expect(app.getSentAmounts()).toEqual([10]);
  });

  describe('an item that got a 401', () => {
    let outbox;
    let item;

    beforeEach(async () => {
      const app = await startFieldWork();
      outbox = app.getWorkspace().outbox;
      app.server.faults.push(FAULTS.unauthorized);
      item = await app.enqueue('skip');
    });

    test('is failed', () => {
      expect(outbox.store.getState().items).toMatchObject([{ syncState: 'failed', error: { status: 401 } }]);
    });

    test('cannot be removed', async () => {
      await expect(outbox.removeItem(item.id)).rejects.toThrow('not removable');
    });
  });

  test('an item that got a 401 goes first when the same user signs in', async () => {
    const rejectLater = (...args) => FAULTS.slowResponse(() => null).then(() => FAULTS.unauthorized(...args));
    const app = await sendPayments([10, 20, 30], [FAULTS.refusal, rejectLater]);
    app.getWorkspace().outbox.retryFailedItems();
    await jest.advanceTimersByTimeAsync(3_000);

    await app.signIn();

    expect(app.getSentAmounts()).toEqual([10, 20, 20, 10, 30]);
  });

  test('a stopped outbox sends nothing more', async () => {
    const app = await sendPayments([10, 20], [FAULTS.slowResponse]);

    await app.signOut();
    await jest.advanceTimersByTimeAsync(TOTAL_BACKOFF_MS);

    expect(app.getSentAmounts()).toEqual([10]);
  });

  test('a stopped outbox accepts no item', async () => {
    const app = await startFieldWork();
    const { outbox } = app.getWorkspace();

    await app.signOut();

    await expect(outbox.enqueue({ kind: 'skip' })).rejects.toMatchObject({ code: 'unauthenticated' });
  });

  test('another user neither sees nor sends the items', async () => {
    const app = await sendPayments([10], [FAULTS.serverError]);
    await app.signOut();

    await (await app.signIn(OTHER_REP)).forceSync();

    expect(app.getItems()).toEqual([]);
    expect(app.getSentAmounts()).toEqual([10]);
  });

  test('pending and failed items count as unsent', async () => {
    const app = await sendPayments(
      [10, 20, 30],
      [FAULTS.refusal, (applyWrite) => applyWrite(), FAULTS.timeout],
    );

    expect(app.getWorkspace().countUnsentItems()).toBe(2);
  });
});

describe('a full disk', () => {
  test('an item that cannot be stored is neither kept nor sent', async () => {
    const app = await startFieldWork();
    fillDisk(app.device);

    await expect(app.enqueuePayment(50)).rejects.toMatchObject({ constructor: AppError, code: 'storage' });
    await flushPromises();

    expect(app.getItems()).toEqual([]);
    expect(app.server.getWrites()).toEqual([]);
  });

  test('a result that cannot be stored does not block the queue', async () => {
    const app = await sendPayments([10, 20], [FAULTS.slowResponse]);
    fillDisk(app.device);

    await jest.advanceTimersByTimeAsync(3_000);

    expect(app.getSyncStates()).toEqual(['synced', 'synced']);
  });
});

describe('photos', () => {
  const enqueueCheck = (app, photoName) => app.enqueue('equipmentCheck', { condition: 'ok' }, photoName);

  test('a check is sent as a form with its photo', async () => {
    const app = await startFieldWork();

    await enqueueCheck(app, 'cooler.jpg');

    const [{ body }] = app.server.getWrites();
    expect([body.get('condition'), body.get('photo')]).toEqual(['ok', 'contents of cooler.jpg']);
  });

  test('a check whose photo file is missing fails without a retry', async () => {
    const app = await startFieldWork();
    app.device.camera.getUploadPart = async () => null;

    await enqueueCheck(app, 'cooler.jpg');

    expect(app.getWorkspace().outbox.listUnsentItems()).toMatchObject([
      { syncState: 'failed', retryCount: 0, error: { code: 'photo_missing' } },
    ]);
  });

  test('a check whose photo file is missing can be removed', async () => {
    const app = await startFieldWork();
    app.device.camera.getUploadPart = async () => null;
    const item = await enqueueCheck(app, 'cooler.jpg');

    await app.getWorkspace().outbox.removeItem(item.id);

    expect(app.getItems()).toEqual([]);
  });

  test('removing a refused check deletes its photo', async () => {
    const app = await startFieldWork();
    app.server.faults.push(FAULTS.refusal);
    const item = await enqueueCheck(app, 'cooler.jpg');

    await app.getWorkspace().outbox.removeItem(item.id);

    expect(app.device.camera.deletePhoto).toHaveBeenCalledWith('cooler.jpg');
  });
});
