import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';

/** The longest of the system's patterns, since the phone lies beside her. A phone that cannot vibrate stays still. */
export function vibrate(): void {
  notificationAsync(NotificationFeedbackType.Error).catch(() => undefined);
}
