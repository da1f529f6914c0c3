import type { NotificationRequestInput } from 'expo-notifications';

const requestsByIdentifier = new Map<string | undefined, NotificationRequestInput>();

export const AndroidImportance = { HIGH: 6 };
export const SchedulableTriggerInputTypes = { DATE: 'date' };

export const getLastNotificationResponse = jest.fn(() => null);
export const clearLastNotificationResponse = jest.fn();
export const addNotificationResponseReceivedListener = jest.fn(() => ({ remove: jest.fn() }));
export const setNotificationHandler = jest.fn();
export const setNotificationChannelAsync = jest.fn(async () => null);
export const requestPermissionsAsync = jest.fn(async () => ({ granted: true }));

export async function scheduleNotificationAsync(request: NotificationRequestInput) {
  requestsByIdentifier.set(request.identifier, request);
  return request.identifier;
}

export async function cancelAllScheduledNotificationsAsync() {
  requestsByIdentifier.clear();
}

export async function getAllScheduledNotificationsAsync() {
  return [...requestsByIdentifier.values()];
}
