import { AppState } from 'react-native';
import { create } from 'zustand';

import { t } from '@/i18n';
import { notifier } from '@/platform/notifications';
import type { NotificationPermission } from '@/platform/notifier';
import type { Profile } from '@/rules';

import { currentLink, useMember } from './member';

/** Null until the system has been asked how things stand. */
export const useReminderState = create<NotificationPermission | 'failed' | null>(() => null);

let lastTask: Promise<void> = Promise.resolve();

/** One at a time, so that a reminder being set cannot outlast the sign-out that follows it. */
function inTurn(task: () => Promise<void>): Promise<void> {
  lastTask = lastTask.then(task).catch(() => useReminderState.setState('failed', true));
  return lastTask;
}

/** Reads the permission and, if it is given, sets the reminder to her day and time. */
export const refreshReminder = (): Promise<void> =>
  inTurn(async () => {
    const permission = await notifier.permission();
    if (!currentLink()) return;
    if (permission === 'granted') {
      const { reminderDay, reminderTime } = useMember.getState().history.profile;
      const time = { day: reminderDay, hour: Number(reminderTime.slice(0, 2)), minute: Number(reminderTime.slice(3)) };
      await notifier.remindMonthly?.(time, t('notices.sent.reminder', { returnObjects: true }));
    }
    useReminderState.setState(permission, true);
  });

export async function turnOnReminders(): Promise<void> {
  // The refresh reports how it turned out.
  await notifier.askPermission().catch(() => undefined);
  await refreshReminder();
}

export const clearNotifications = (): Promise<void> => inTurn(notifier.clear);

const scheduleOf = ({ reminderDay, reminderTime }: Partial<Profile>): string => [reminderDay, reminderTime].join();

/** Keeps the reminder true to her profile and to the system's settings. Returns the way to stop. */
export function keepReminder(): () => void {
  void refreshReminder();
  const subscription = AppState.addEventListener('change', (state) => state === 'active' && void refreshReminder());
  const unsubscribe = useMember.subscribe(({ history, documents }, before) => {
    if (scheduleOf(history.profile) === scheduleOf(before.history.profile)) return;
    // Choosing a time on this phone is the moment to ask; a change that another phone sent is not.
    const chosenHere =
      currentLink() && scheduleOf(documents.profileEdits) !== scheduleOf(before.documents.profileEdits);
    const worthAsking = chosenHere && notifier.remindMonthly && useReminderState.getState() === 'unasked';
    void (worthAsking ? turnOnReminders() : refreshReminder());
  });
  return () => {
    subscription.remove();
    unsubscribe();
  };
}
