import { createURL } from 'expo-linking';
import * as Notifications from 'expo-notifications';
import { Linking } from 'react-native';
import type { Links } from '../device';

/** Clears `response`, which the library would otherwise report again at the next start. */
function consumeReminderUrl(response: Notifications.NotificationResponse | null): string | null {
  Notifications.clearLastNotificationResponse();
  const path = response?.notification.request.content.data?.path;
  return typeof path === 'string' ? createURL(path) : null;
}

export const links: Links = {
  getPrefix: () => createURL('/'),

  async getInitialUrl() {
    return (
      consumeReminderUrl(Notifications.getLastNotificationResponse()) ?? Linking.getInitialURL()
    );
  },

  subscribeToUrls(onUrl) {
    const linkSubscription = Linking.addEventListener('url', ({ url }) => onUrl(url));
    const reminderSubscription = Notifications.addNotificationResponseReceivedListener(
      (response) => {
        const url = consumeReminderUrl(response);
        if (url) onUrl(url);
      },
    );
    return () => {
      linkSubscription.remove();
      reminderSubscription.remove();
    };
  },
};
