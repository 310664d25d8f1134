import { DAY_MS, startFieldWork } from '../support/fieldWork';
import { buildCustomer } from '../support/fixtures';
import { buildVisit, FAULTS } from '../support/outboxServer';
import { buildStop } from '../support/routeFixtures';
import { flushPromises } from '../support/services';

jest.useFakeTimers({ now: new Date('2027-03-10T08:00:00Z') });
afterEach(() => jest.clearAllTimers());

const CUSTOMER = buildCustomer();
const OTHER_CUSTOMER = buildCustomer({ id: '2', name: 'Kiosk' });

const getVisits = (app) => app.getWorkspace().visits;

const startVisit = async (app) => {
  const visit = await getVisits(app).start(CUSTOMER);
  await flushPromises();
  return visit;
};

const closeVisit = async (app) => {
  await getVisits(app).close();
  await flushPromises();
};

describe('starting', () => {
  test("a visit records the time, the position and today's stop", async () => {
    const app = await startFieldWork({ route: [buildStop()] });

    await startVisit(app);

    const startedAt = new Date().toISOString();
    expect(app.server.syncData.visits).toMatchObject([
      { stopId: 'stop-1', outletId: '1', startedAt, startLat: 40.4, startLng: 49.85 },
    ]);
  });

  test('an unplanned visit has no stop', async () => {
    expect(await startVisit(await startFieldWork())).toMatchObject({ stopId: null, flagged: false });
  });

  test.each([
    ['the permission is denied', (location) => location.requestPermission.mockResolvedValue(false)],
    ['the GPS fails', (location) => location.getPosition.mockRejectedValue(new Error('location is off'))],
  ])('the visit starts flagged when %s', async (_, disableLocation) => {
    const app = await startFieldWork();
    disableLocation(app.device.location);

    expect(await startVisit(app)).toMatchObject({ startLat: null, startLng: null, flagged: true });
  });

  test('the GPS times out after 10 s', async () => {
    const app = await startFieldWork();
    app.device.location.getPosition.mockReturnValue(new Promise(() => {}));

    getVisits(app).start(CUSTOMER);
    await jest.advanceTimersByTimeAsync(9_999);
    expect(getVisits(app).getOpenVisit()).toBeNull();
    await jest.advanceTimersByTimeAsync(1);

    expect(getVisits(app).getOpenVisit()).toMatchObject({ flagged: true });
  });

  test('two simultaneous starts at one outlet open one visit', async () => {
    const app = await startFieldWork();

    await Promise.all([getVisits(app).start(CUSTOMER), getVisits(app).start(CUSTOMER)]);

    expect(app.getItems()).toHaveLength(1);
  });

  test('a visit cannot start while another is open', async () => {
    const app = await startFieldWork();
    await startVisit(app);

    await expect(getVisits(app).start(OTHER_CUSTOMER)).rejects.toMatchObject({ code: 'visit_open' });
  });
});

describe('an open visit survives', () => {
  test('an offline restart on the next day', async () => {
    const app = await startFieldWork();
    await app.setOnline(false);
    const { id } = await startVisit(app);
    jest.setSystemTime(Date.now() + DAY_MS);

    await app.restart();

    expect(getVisits(app).getVisitId('1')).toBe(id);
  });

  test('the pruning of its outbox item', async () => {
    const app = await startFieldWork();
    const { id } = await startVisit(app);
    jest.setSystemTime(Date.now() + DAY_MS);
    await app.getWorkspace().refresh();
    await app.setOnline(false);

    await app.restart();

    expect([app.getItems(), getVisits(app).getVisitId('1')]).toEqual([[], id]);
  });

  test('signing out before it was sent', async () => {
    const app = await startFieldWork();
    app.server.faults.push(FAULTS.serverError, FAULTS.serverError);
    const { id } = await startVisit(app);

    await app.signOut();
    await app.signIn();

    expect(getVisits(app).getVisitId('1')).toBe(id);
  });
});

describe('closing', () => {
  test('a visit known only from the server is closed under its id', async () => {
    const visit = buildVisit();
    const app = await startFieldWork({ visits: [visit] });

    await closeVisit(app);

    expect(getVisits(app).getOpenVisit()).toBeNull();
    expect(app.server.syncData.visits).toMatchObject([{ id: visit.id, endedAt: new Date().toISOString() }]);
  });

  test('a visit that the server closed is closed on the phone', async () => {
    const app = await startFieldWork();
    await startVisit(app);
    app.server.syncData.visits[0].endedAt = new Date().toISOString();

    await app.getWorkspace().refresh();

    expect(getVisits(app).getOpenVisit()).toBeNull();
  });

  test('a failed start does not reopen its visit on the next day', async () => {
    const app = await startFieldWork();
    app.server.faults.push(FAULTS.refusal);
    await startVisit(app);
    await closeVisit(app);
    jest.setSystemTime(Date.now() + DAY_MS);
    app.server.syncData.visits = [];

    await app.getWorkspace().refresh();

    expect(getVisits(app).getOpenVisit()).toBeNull();
  });

  test('removing a refused close also removes its refused start', async () => {
    const app = await startFieldWork();
    app.server.faults.push(FAULTS.refusal, FAULTS.refusal);
    await startVisit(app);
    await closeVisit(app);

    await app.getWorkspace().outbox.removeItem(app.getItems()[1].id);

    expect(app.getItems()).toEqual([]);
  });
});

test('a skip is sent with its reason', async () => {
  const app = await startFieldWork();

  await getVisits(app).skip(buildStop(), 'Closed');
  await flushPromises();

  expect(app.server.getWrites()).toMatchObject([
    { route: 'POST /stop-skips', body: { stopId: 'stop-1', reason: 'Closed' } },
  ]);
});

test('a draft made during a visit names it', async () => {
  const app = await startFieldWork();
  const { id } = await startVisit(app);
  const { documents } = app.getWorkspace();

  const draftId = documents.openDraft('order', CUSTOMER);

  expect(documents.store.getState().drafts[draftId].visitId).toBe(id);
});

test('cash needs a visit that is open at that outlet', async () => {
  const app = await startFieldWork({ visits: [buildVisit()] });

  const recording = getVisits(app).recordPayment(OTHER_CUSTOMER, { amount: 50, note: '' });

  await expect(recording).rejects.toMatchObject({ code: 'visit_required' });
});

test('a note loses only the characters that the server would refuse', async () => {
  const app = await startFieldWork({ visits: [buildVisit()] });

  await getVisits(app).recordPayment(CUSTOMER, { amount: 50, note: 'Paid\0 👍\ud83d' });

  expect(app.getItems()[0].body.note).toBe('Paid 👍');
});
