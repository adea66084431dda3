import type * as ExpoNotifications from 'expo-notifications';

import { t } from '@/i18n';

import type { Notifier } from './notifier';
import { readPreference, writePreference } from './preferences';

const CHANNEL = 'reminders';
const ASKED = 'notifications-asked';
/** iOS is silent unless told. */
const AUDIBLE = { sound: true };
/** Time for a request to reach the system. */
const SETTING_MS = 2000;

/** Loaded at first use, to keep it off the launch. Nothing here asks for a push token, so it registers nowhere. */
// eslint-disable-next-line @typescript-eslint/no-require-imports
const expo = (): typeof ExpoNotifications => require('expo-notifications');

/** Android needs the channel before it asks or shows anything, and both systems hide what arrives in front unless told. */
async function prepare(): Promise<void> {
  const inFront = { shouldShowBanner: true, shouldShowList: true, shouldPlaySound: true, shouldSetBadge: false };
  expo().setNotificationHandler({ handleNotification: async () => inFront });
  await expo().setNotificationChannelAsync(CHANNEL, {
    name: t('notices.sent.channel'),
    importance: expo().AndroidImportance.DEFAULT,
  });
}

export const notifier: Notifier = {
  async permission() {
    const { granted, status, canAskAgain } = await expo().getPermissionsAsync();
    if (granted) return 'granted';
    // Android answers "denied, may ask again" both before its first question and after her first refusal.
    const unasked = status === 'undetermined' || (canAskAgain && !(await readPreference<boolean>(ASKED)));
    return unasked ? 'unasked' : 'denied';
  },

  async askPermission() {
    await prepare();
    await expo().requestPermissionsAsync();
    await writePreference(ASKED, true);
  },

  async schedule(notifications) {
    await prepare();
    for (const { identifier } of await expo().getAllScheduledNotificationsAsync()) {
      if (!notifications.some(({ id }) => id === identifier)) await expo().cancelScheduledNotificationAsync(identifier);
    }
    for (const { id, moment, ...words } of notifications) {
      // Android's alarms can run late, and setting one again after its moment removes it. iOS refuses such a moment.
      if (moment < Date.now() + SETTING_MS) continue;
      await expo().scheduleNotificationAsync({
        identifier: id,
        content: { ...words, ...AUDIBLE },
        trigger: { type: expo().SchedulableTriggerInputTypes.DATE, channelId: CHANNEL, date: moment },
      });
    }
  },

  async announceQuiz(quizId, words) {
    await prepare();
    await expo().scheduleNotificationAsync({
      identifier: `quiz-${quizId}`,
      content: { ...words, ...AUDIBLE, data: { quizId } },
      trigger: { channelId: CHANNEL },
    });
  },

  onQuizTap(listener) {
    const act = (tap: ExpoNotifications.NotificationResponse | null): void => {
      if (!tap) return;
      expo().clearLastNotificationResponse();
      const quizId = tap.notification.request.content.data?.quizId;
      if (typeof quizId === 'string') listener(quizId);
    };
    const subscription = expo().addNotificationResponseReceivedListener(act);
    act(expo().getLastNotificationResponse());
    return () => subscription.remove();
  },

  async clear() {
    expo().clearLastNotificationResponse();
    await expo().cancelAllScheduledNotificationsAsync();
    await expo().dismissAllNotificationsAsync();
  },
};
