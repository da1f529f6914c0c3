import { sort } from 'd3-array';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { i18n } from '@/i18n';
import type { Reminder, Reminders } from '../device';

const CHANNEL_ID = 'reminders';
/** iOS keeps at most 64 pending notifications per app. */
const MAX_SCHEDULED_COUNT = 64;

// Without a handler, a reminder that is due while the app is in the foreground is discarded.
Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: true,
    shouldSetBadge: false,
  }),
});

async function createAndroidChannel(): Promise<void> {
  if (Platform.OS !== 'android') return;
  await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: i18n.t('device.reminderChannel'),
    importance: Notifications.AndroidImportance.HIGH,
  });
}

async function rescheduleNotifications(allReminders: readonly Reminder[]): Promise<void> {
  const futureReminders = allReminders.filter(({ dueAt }) => Date.parse(dueAt) > Date.now());
  const sortedReminders = sort(futureReminders, ({ dueAt }) => Date.parse(dueAt));

  await createAndroidChannel();
  await Notifications.cancelAllScheduledNotificationsAsync();
  for (const { id, title, body, dueAt, path } of sortedReminders.slice(0, MAX_SCHEDULED_COUNT)) {
    await Notifications.scheduleNotificationAsync({
      identifier: id,
      content: { title, body, sound: true, data: { path } },
      trigger: {
        type: Notifications.SchedulableTriggerInputTypes.DATE,
        date: new Date(dueAt),
        channelId: CHANNEL_ID,
      },
    });
  }
}

let latestReplacement = Promise.resolve();

export const reminders: Reminders = {
  async requestPermission() {
    // Android 13 shows the permission prompt only once a channel exists.
    await createAndroidChannel();
    const permission = await Notifications.requestPermissionsAsync({
      ios: { allowAlert: true, allowSound: true },
    });
    return permission.granted;
  },

  replaceReminders(nextReminders) {
    // Calls run in sequence: an overlapping call would leave the earlier call's reminders scheduled.
    latestReplacement = Promise.allSettled([latestReplacement]).then(() =>
      rescheduleNotifications(nextReminders),
    );
    return latestReplacement;
  },
};
