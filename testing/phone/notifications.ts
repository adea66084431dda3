import { randomUUID } from 'node:crypto';
import type { NotificationRequestInput, NotificationResponse } from 'expo-notifications';
import { askPermission, listen, permission, phone, system } from './state';

const DEFAULT_ACTION_IDENTIFIER = 'expo.modules.notifications.actions.DEFAULT';

/** She taps a notification, whether the app is running or is launched afterwards. */
export function tapNotification(request: NotificationRequestInput): void {
  const tap = { actionIdentifier: DEFAULT_ACTION_IDENTIFIER, notification: { date: Date.now(), request } };
  phone.lastTap = tap as NotificationResponse;
  system.emit('notificationTap', tap);
}

export const notifications = {
  ...jest.requireActual('expo-notifications/build/Notifications.types'),
  ...jest.requireActual('expo-notifications/build/NotificationChannelManager.types'),
  ...jest.requireActual('expo-notifications/build/NotificationPermissions.types'),
  DEFAULT_ACTION_IDENTIFIER,
  getPermissionsAsync: async () => permission('notifications'),
  requestPermissionsAsync: jest.fn(async () => askPermission('notifications')),
  setNotificationHandler: jest.fn(),
  setNotificationChannelAsync: jest.fn(async (id: string) => void phone.channels.push(id)),
  async scheduleNotificationAsync(input: NotificationRequestInput) {
    const request = { ...input, identifier: input.identifier ?? randomUUID() };
    phone.scheduled = phone.scheduled.filter(({ identifier }) => identifier !== request.identifier);
    if (request.trigger && 'type' in request.trigger) phone.scheduled.push(request);
    else if (phone.permissions.notifications === 'granted') phone.delivered.push(request);
    return request.identifier;
  },
  cancelAllScheduledNotificationsAsync: async () => void (phone.scheduled = []),
  dismissAllNotificationsAsync: async () => void (phone.delivered = []),
  addNotificationResponseReceivedListener: (listener: () => void) => listen('notificationTap', listener),
  getLastNotificationResponse: () => phone.lastTap,
  clearLastNotificationResponse: () => void (phone.lastTap = null),
};
