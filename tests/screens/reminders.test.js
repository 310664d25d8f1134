import { act, fireEvent, screen } from '@testing-library/react-native';
import { advanceTime, getButton, launchAs, press, pressTab, restartApp, signOut } from '../support/app';
import { buildOutlet, buildPage, getDate, OWNER } from '../support/fixtures';
import {
  buildOtherRepOutlet,
  buildReminder,
  createAccountServer,
  WEDNESDAY_NOON,
} from '../support/ownerFixtures';

jest.useFakeTimers();

let server;
let device;

beforeEach(() => jest.setSystemTime(WEDNESDAY_NOON));

const openReminders = async (records) => {
  server = createAccountServer({
    reminders: [buildReminder({ name: { default: 'Black tea', tr: 'Siyah çay' } })],
    ...records,
  });
  device = await launchAs(OWNER, server);
  await pressTab('Reminders');
};

const getSwitch = () => screen.getByLabelText('Remind me about Black tea');

// The testing library's toBeChecked knows only the iOS switch. Android's prop is `on`.
const isSwitchOn = () => getSwitch().props.on ?? getSwitch().props.value;

const setSwitch = async (value) => {
  fireEvent(getSwitch(), 'valueChange', value);
  await advanceTime();
};

const getScheduledNotifications = () => device.notifications.replaceScheduled.mock.lastCall[0];

describe('a reminder that is turned on', () => {
  beforeEach(async () => {
    await openReminders();
    await setSwitch(true);
  });

  test('has a notification that names its product', () => {
    expect(getScheduledNotifications()).toMatchObject([
      { title: 'Time to reorder', body: 'You may be running low on Black tea.' },
    ]);
  });

  test('is cancelled when it is turned off', async () => {
    await setSwitch(false);

    expect(getScheduledNotifications()).toEqual([]);
  });

  test('is still on after a restart', async () => {
    await restartApp(device);
    await pressTab('Reminders');

    expect(isSwitchOn()).toBe(true);
  });

  test('is rescheduled by a refresh, without a visit to its tab', async () => {
    await restartApp(device);
    server.on('GET /reminders', buildPage([buildReminder({ nextDate: '2027-03-20' })]));

    act(() => device.enterForeground());
    await advanceTime();

    expect(getScheduledNotifications()[0].date).toEqual(new Date('2027-03-20T05:00:00Z'));
  });

  test('is rescheduled in a new language', async () => {
    await press('Settings');
    await press(/Language/);
    await press('Türkçe');

    expect(getScheduledNotifications()[0].body).toContain('Siyah çay');
  });

  test('is cancelled at sign-out', async () => {
    await signOut();

    expect(getScheduledNotifications()).toEqual([]);
  });
});

test('a denied permission leaves the switch off and offers Settings', async () => {
  await openReminders();
  device.notifications.requestPermission.mockResolvedValue(false);

  await setSwitch(true);
  await press('Open Settings');

  expect(device.links.openSettings).toHaveBeenCalled();
  expect(isSwitchOn()).toBe(false);
});

test('a failure to schedule stays on screen with a retry', async () => {
  await openReminders();
  device.notifications.replaceScheduled.mockRejectedValueOnce(new Error('scheduling failed'));
  await setSwitch(true);
  await press('OK');

  await press(/Could not set your reminders/);

  expect(screen.queryByText(/Could not set your reminders/)).toBeNull();
});

describe('the message to the representative', () => {
  const getOpenedUrl = () => decodeURIComponent(device.links.openUrl.mock.lastCall[0]);

  test('lists only the due products', async () => {
    await openReminders({
      reminders: [buildReminder(), buildReminder({ productId: '2', name: 'Rice', nextDate: getDate(20) })],
    });

    await press('Message due products to my rep');
    await press('SMS');

    expect(getOpenedUrl()).toBe(
      'sms:+994502223344?&body=Hello, this is Owner. I would like to reorder:\n• Black tea (SKU-1)',
    );
  });

  test('goes to the chosen one of several representatives', async () => {
    await openReminders({ outlets: [buildOutlet(), buildOtherRepOutlet()] });

    await press('Message due products to my rep');
    await press(/Nigar/);
    await press('WhatsApp');

    expect(getOpenedUrl()).toContain('https://wa.me/994554445566?text=Hello');
  });

  test('is disabled when nothing is due', async () => {
    await openReminders({ reminders: [buildReminder({ nextDate: getDate(20) })] });

    expect(getButton('Nothing is due this week')).toBeDisabled();
  });
});
