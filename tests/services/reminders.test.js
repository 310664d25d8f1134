import { createReminders } from '../../src/services/reminders';
import { createStorage } from '../../src/services/storage';
import { createFakeDevice } from '../support/fakeDevice';
import { COMPANY } from '../support/fixtures';
import { WEDNESDAY_NOON } from '../support/ownerFixtures';

jest.useFakeTimers();

let device;

beforeEach(() => {
  jest.setSystemTime(WEDNESDAY_NOON);
  device = createFakeDevice();
});

const createService = () =>
  createReminders({ device, company: COMPANY, cacheStorage: createStorage(device.storage) });

const buildReminders = (nextDate) => [{ productId: '1', nextDate, title: 'Title', body: 'Body' }];

const enableReminder = async (nextDate) => {
  const service = createService();
  await service.reschedule(buildReminders(nextDate));
  await service.setEnabled('1', true);
  return service;
};

const getScheduledTimes = () =>
  device.notifications.replaceScheduled.mock.lastCall[0].map(({ date }) => date.toISOString());

test('a reminder is off until it is turned on', async () => {
  await createService().reschedule(buildReminders('2027-03-12'));

  expect(getScheduledTimes()).toEqual([]);
});

test("a reminder fires at 09:00 in the company's zone", async () => {
  await enableReminder('2027-03-12');

  expect(getScheduledTimes()).toEqual(['2027-03-12T05:00:00.000Z']);
});

test.each([
  ['08:59', '2027-03-10T04:59:00Z', '2027-03-10T05:00:00.000Z'],
  ['09:00', '2027-03-10T05:00:00Z', '2027-03-11T05:00:00.000Z'],
  ['01:00', '2027-03-10T21:00:00Z', '2027-03-11T05:00:00.000Z'],
])('at %s, a past date fires at the next 09:00', async (_, now, expectedTime) => {
  jest.setSystemTime(new Date(now));

  await enableReminder('2027-03-01');

  expect(getScheduledTimes()).toEqual([expectedTime]);
});

test('a reminder that has fired is not scheduled again, also after a restart', async () => {
  await enableReminder('2027-03-01');
  jest.setSystemTime(new Date('2027-03-11T06:00:00Z'));

  await createService().reschedule(buildReminders('2027-03-01'));

  expect(getScheduledTimes()).toEqual([]);
});

test('a new expected date moves the notification', async () => {
  const service = await enableReminder('2027-03-12');

  await service.reschedule(buildReminders('2027-03-19'));

  expect(getScheduledTimes()).toEqual(['2027-03-19T05:00:00.000Z']);
});

test('a product that leaves the list loses its notification', async () => {
  const service = await enableReminder('2027-03-12');

  await service.reschedule([]);

  expect(getScheduledTimes()).toEqual([]);
});

test('two switches turned on together are both stored', async () => {
  const service = createService();

  await Promise.all([service.setEnabled('1', true), service.setEnabled('2', true)]);

  expect(Object.keys(service.store.getState().triggers)).toEqual(['1', '2']);
});

test('a reschedule in progress schedules nothing after stop', async () => {
  const service = await enableReminder('2027-03-12');
  device.notifications.replaceScheduled.mockClear();

  const rescheduling = service.reschedule(buildReminders('2027-03-19'));
  service.stop();
  await rescheduling;

  expect(device.notifications.replaceScheduled).not.toHaveBeenCalled();
});
