import { randomUUID } from 'node:crypto';
import type { NotificationRequestInput, NotificationResponse } from 'expo-notifications';
import { Platform } from 'react-native';
import { askPermission, listen, permission, phone, system } from './state';

const DEFAULT_ACTION_IDENTIFIER = 'expo.modules.notifications.actions.DEFAULT';

/** She taps a notification, whether the app is running or is launched afterwards. */
export function tapNotification(request: NotificationRequestInput): void {
  const tap = { actionIdentifier: DEFAULT_ACTION_IDENTIFIER, notification: { date: Date.now(), request } };
  phone.lastTap = tap as NotificationResponse;
  system.emit('notificationTap', tap);
}

/** When a dated notification is due. It stays in `phone.scheduled` after that, as one does whose Android alarm is late. */
export const momentOf = ({ trigger }: NotificationRequestInput): number =>
  trigger && 'date' in trigger ? Number(trigger.date) : Infinity;

/** Records.swift gives a notification no sound unless its content asks for one. Android's has one unless told otherwise. */
export const makesSound = ({ content: { sound } }: NotificationRequestInput): boolean =>
  Platform.OS === 'ios' ? Boolean(sound) : sound !== false;

function cancel(id: string): void {
  phone.scheduled = phone.scheduled.filter(({ identifier }) => identifier !== id);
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
    const isPast = momentOf(request) <= Date.now();
    // Records.swift throws for such a date, while ExpoSchedulingDelegate.kt removes the request and its alarm.
    if (isPast && Platform.OS === 'ios') throw new Error('time interval must be greater than 0');
    cancel(request.identifier);
    if (isPast) return request.identifier;
    if (request.trigger && 'type' in request.trigger) phone.scheduled.push(request);
    else if (phone.permissions.notifications === 'granted') phone.delivered.push(request);
    return request.identifier;
  },
  getAllScheduledNotificationsAsync: async () => [...phone.scheduled],
  cancelScheduledNotificationAsync: async (id: string) => cancel(id),
  cancelAllScheduledNotificationsAsync: async () => void (phone.scheduled = []),
  dismissAllNotificationsAsync: async () => void (phone.delivered = []),
  addNotificationResponseReceivedListener: (listener: () => void) => listen('notificationTap', listener),
  getLastNotificationResponse: () => phone.lastTap,
  clearLastNotificationResponse: () => void (phone.lastTap = null),
};
