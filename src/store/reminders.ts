import { AppState } from 'react-native';
import { create } from 'zustand';

import { t } from '@/i18n';
import { notifier } from '@/platform/notifications';
import type { NotificationPermission } from '@/platform/notifier';
import { today } from '@/platform/stamps';
import { plannedReminders, type Profile } from '@/rules';

import { currentLink, useMember } from './member';

/** Null until the system has been asked how things stand. */
export const useReminderState = create<NotificationPermission | 'failed' | null>(() => null);

let lastTask: Promise<void> = Promise.resolve();

/** One at a time, so that a reminder being set cannot outlast the sign-out that follows it. */
function inTurn(task: () => Promise<void>): Promise<void> {
  lastTask = lastTask.then(task).catch(() => useReminderState.setState('failed', true));
  return lastTask;
}

/** What was last handed to the system. Each launch hands it over afresh, since a forced stop on Android drops the alarms. */
let handedOver = '';

async function scheduleReminders(): Promise<void> {
  const { history } = useMember.getState();
  const time = history.profile.reminderTime;
  const notifications = plannedReminders(history, today()).map(({ kind, date }) => ({
    id: `${kind}-${date}-${time}`,
    moment: new Date(`${date}T${time}:00`).getTime(),
    ...t(`notices.sent.${kind}`, { returnObjects: true }),
  }));
  const plan = JSON.stringify(notifications);
  if (plan === handedOver) return;
  handedOver = '';
  await notifier.schedule?.(notifications);
  handedOver = plan;
}

/** Reads the permission and, if it is given, brings her reminders up to date. */
export const refreshReminder = (): Promise<void> =>
  inTurn(async () => {
    const permission = await notifier.permission();
    if (!currentLink()) return;
    if (permission === 'granted' && notifier.schedule) await scheduleReminders();
    else handedOver = '';
    useReminderState.setState(permission, true);
  });

export async function turnOnReminders(): Promise<void> {
  // The refresh reports how it turned out.
  await notifier.askPermission().catch(() => undefined);
  await refreshReminder();
}

export const clearNotifications = (): Promise<void> =>
  inTurn(() => {
    handedOver = '';
    return notifier.clear();
  });

const scheduleOf = ({ checkTiming, reminderDay, reminderTime }: Partial<Profile>): string =>
  [checkTiming, reminderDay, reminderTime].join();

/** Keeps her reminders true to her records and to the system's settings. Returns the way to stop. */
export function keepReminder(): () => void {
  void refreshReminder();
  const subscription = AppState.addEventListener('change', (state) => state === 'active' && void refreshReminder());
  const unsubscribe = useMember.subscribe(({ history, documents }, before) => {
    if (history === before.history) return;
    // Choosing a time on this phone is the moment to ask; a change that another phone sent is not.
    const chosenHere =
      currentLink() &&
      scheduleOf(history.profile) !== scheduleOf(before.history.profile) &&
      scheduleOf(documents.profileEdits) !== scheduleOf(before.documents.profileEdits);
    const worthAsking = chosenHere && notifier.schedule && useReminderState.getState() === 'unasked';
    void (worthAsking ? turnOnReminders() : refreshReminder());
  });
  return () => {
    subscription.remove();
    unsubscribe();
  };
}
