import * as Notifications from 'expo-notifications';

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
  replaceScheduled: async (scheduledNotifications) => {
    await Notifications.cancelAllScheduledNotificationsAsync();
    for (const { id, title, body, date } of scheduledNotifications) {
      await Notifications.scheduleNotificationAsync({
        identifier: id,
        content: { title, body },
        trigger: { type: Notifications.SchedulableTriggerInputTypes.DATE, date, channelId: CHANNEL_ID },
      });
    }
  },
};
