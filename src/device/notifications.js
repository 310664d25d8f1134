import * as Notifications from 'expo-notifications';
import { createSerialQueue } from '../utils/async';

const CHANNEL_ID = 'reminders';

// Without a handler, a notification that fires while the app is open is not shown.
Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: false,
    shouldSetBadge: false,
  }),
});

// Overlapping replacements would leave notifications of the earlier list scheduled.
const runSerially = createSerialQueue();

const replaceScheduled = async (scheduledNotifications) => {
  await Notifications.cancelAllScheduledNotificationsAsync();
  // iOS rejects a date that has passed.
  for (const { id, title, body, date } of scheduledNotifications.filter((item) => item.date > Date.now())) {
    await Notifications.scheduleNotificationAsync({
      identifier: id,
      content: { title, body },
      trigger: { type: Notifications.SchedulableTriggerInputTypes.DATE, date, channelId: CHANNEL_ID },
    });
  }
};

export const notifications = {
  requestPermission: async ({ channelName }) => {
    // Android 13 shows its prompt only once a channel exists. On iOS this call does nothing.
    await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
      name: channelName,
      importance: Notifications.AndroidImportance.DEFAULT,
    });
    return (await Notifications.requestPermissionsAsync()).granted;
  },

  /** @param {{ id: string, title: string, body: string, date: Date }[]} scheduledNotifications */
  replaceScheduled: (scheduledNotifications) => runSerially(() => replaceScheduled(scheduledNotifications)),
};
