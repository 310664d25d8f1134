import * as fc from 'fast-check';
import { DAY_MS } from '../support/fieldWork';
import { FAULTS } from '../support/outboxServer';
import { createOutboxSimulation } from '../support/outboxSimulation';

const START_TIME = new Date('2027-03-10T08:00:00Z');

jest.useFakeTimers();

/** Each step has the arbitrary of its value and a weight. Only `wait` is awaited, so the others overlap. */
const STEPS = {
  recordPayment: [
    fc.integer({ min: 1, max: 50_000 }),
    6,
    (phone, cents) => void phone.recordPayment(cents / 100),
  ],
  addFaults: [
    fc.tuple(fc.constantFrom(...Object.keys(FAULTS)), fc.constantFrom(1, 1, 2, 4)),
    4,
    (phone, [name, count]) => phone.server.faults.push(...Array(count).fill(FAULTS[name])),
  ],
  wait: [fc.constantFrom(1_000, 6_000, 16_000, 150_000), 4, (_, ms) => jest.advanceTimersByTimeAsync(ms)],
  setOnline: [fc.boolean(), 2, (phone, isOnline) => phone.device.setOnline(isOnline)],
  setDiskFull: [
    fc.constantFrom(true, false, false),
    1,
    (phone, isDiskFull) => Object.assign(phone.state, { isDiskFull }),
  ],
  delayReads: [
    fc.constantFrom(0, 700),
    1,
    (phone, readDelayMs) => Object.assign(phone.state, { readDelayMs }),
  ],
  crashAfterWrites: [
    fc.integer({ min: 1, max: 6 }),
    3,
    (phone, writesUntilCrash) => Object.assign(phone.state, { writesUntilCrash }),
  ],
  crash: [fc.constant(null), 1, (phone) => phone.crash()],
  refresh: [fc.constant(null), 2, (phone) => void phone.getWorkspace()?.refresh()],
  forceSync: [fc.constant(null), 1, (phone) => void phone.getWorkspace()?.forceSync()],
  switchUser: [fc.constant(null), 1, (phone) => phone.switchUser()],
  advanceOneDay: [fc.constant(null), 1, () => jest.setSystemTime(Date.now() + DAY_MS)],
};

const stepArbitrary = fc.oneof(
  ...Object.entries(STEPS).map(([name, [value, weight]]) => ({
    arbitrary: fc.record({ name: fc.constant(name), value }),
    weight,
  })),
);

const runStep = async (phone, { name, value }) => {
  const [, , run] = STEPS[name];
  await run(phone, value);
  await phone.restoreSession();
  phone.checkInvariants();
};

const removeAllFaults = (phone) => {
  Object.assign(phone.state, { isDiskFull: false, writesUntilCrash: Infinity, readDelayMs: 0 });
  phone.server.faults = [];
  phone.device.setOnline(true);
};

const SYNC_USER_STEPS = [{ name: 'wait', value: 16_000 }, { name: 'forceSync' }, { name: 'switchUser' }];

test('no payment is lost or applied twice, order holds, and the balance is right at every step', async () => {
  const property = fc.asyncProperty(
    fc.array(stepArbitrary, { maxLength: 50, size: 'max' }),
    async (steps) => {
      jest.clearAllTimers();
      jest.setSystemTime(START_TIME);
      const phone = createOutboxSimulation();
      await phone.restoreSession();

      for (const step of steps) await runStep(phone, step);
      removeAllFaults(phone);
      for (const step of [...SYNC_USER_STEPS, ...SYNC_USER_STEPS]) await runStep(phone, step);

      phone.checkServer();
    },
  );

  await fc.assert(property, { seed: 4, numRuns: 150 });
});
