import type * as ExpoNotifications from 'expo-notifications';

import { t } from '@/i18n';

import type { Notifier } from './notifier';
import { readPreference, writePreference } from './preferences';

const CHANNEL = 'reminders';
const REMINDER_ID = 'monthly-reminder';
const ASKED = 'notifications-asked';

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

  async remindMonthly(time, words) {
    await prepare();
    await expo().scheduleNotificationAsync({
      identifier: REMINDER_ID,
      content: words,
      trigger: { type: expo().SchedulableTriggerInputTypes.MONTHLY, channelId: CHANNEL, ...time },
    });
  },

  async announceQuiz(quizId, words) {
    await prepare();
    await expo().scheduleNotificationAsync({
      identifier: `quiz-${quizId}`,
      content: { ...words, data: { quizId } },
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
