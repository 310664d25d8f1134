import * as Notifications from 'expo-notifications';
import { notifications } from '../../src/device/notifications';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { DEFAULT: 5 },
  SchedulableTriggerInputTypes: { DATE: 'date' },
  cancelAllScheduledNotificationsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const HOUR_MS = 3_600_000;

let scheduledRequests;

const buildNotification = (id, delayMs = HOUR_MS) => ({
  id,
  title: 'Title',
  body: 'Body',
  date: new Date(Date.now() + delayMs),
});

const getScheduledIds = () => scheduledRequests.map((request) => request.identifier);

beforeEach(() => {
  scheduledRequests = [];
  Notifications.scheduleNotificationAsync.mockImplementation(async (request) =>
    scheduledRequests.push(request),
  );
  Notifications.cancelAllScheduledNotificationsAsync.mockImplementation(async () => {
    scheduledRequests = [];
  });
});

test('the channel exists before the permission prompt', async () => {
  Notifications.requestPermissionsAsync.mockImplementation(async () => ({
    granted: Notifications.setNotificationChannelAsync.mock.calls.length > 0,
  }));

  expect(await notifications.requestPermission({ channelName: 'Reminders' })).toBe(true);
});

test('a notification is scheduled for its date on the reminders channel', async () => {
  const notification = buildNotification('a');

  await notifications.replaceScheduled([notification]);

  expect(scheduledRequests).toEqual([
    {
      identifier: 'a',
      content: { title: 'Title', body: 'Body' },
      trigger: { type: 'date', date: notification.date, channelId: 'reminders' },
    },
  ]);
});

test('a date that has passed is left out', async () => {
  await notifications.replaceScheduled([buildNotification('past', -HOUR_MS), buildNotification('future')]);

  expect(getScheduledIds()).toEqual(['future']);
});

test('of two overlapping replacements, only the later remains', async () => {
  await Promise.all([
    notifications.replaceScheduled([buildNotification('a'), buildNotification('b')]),
    notifications.replaceScheduled([buildNotification('c')]),
  ]);

  expect(getScheduledIds()).toEqual(['c']);
});
