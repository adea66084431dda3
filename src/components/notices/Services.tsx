import { router, type Href } from 'expo-router';
import { useEffect } from 'react';

import { warmUp } from '@/components/shell/warmUp';
import { t } from '@/i18n';
import { startCrashReports } from '@/platform/crashReports';
import { notifier } from '@/platform/notifications';
import type { Quiz } from '@/rules';
import { useAccount } from '@/store/account';
import { reopenForm } from '@/store/interruptedForm';
import { createPushChannel } from '@/store/pushChannel';
import { clearNotifications, keepReminder } from '@/store/reminders';

/** Without permission this shows nothing, and Home's card still offers the quiz. */
function announce({ id }: Quiz): void {
  notifier.announceQuiz(id, t('notices.sent.quiz', { returnObjects: true })).catch(() => undefined);
}

function serveMember(): () => void {
  const channel = createPushChannel();
  const stops = [
    notifier.onQuizTap((id) => router.navigate({ pathname: '/quiz/[id]', params: { id } })),
    reopenForm(({ screen, params }) => router.push({ pathname: `/${screen}`, params } as Href)),
    warmUp(),
    keepReminder(),
    channel.onQuizPublished(announce),
    channel.register(),
  ];
  return () => stops.forEach((stop) => stop());
}

/** Runs what has no screen: crash reports and, only while a member is signed in, her notifications and the warm-up. */
export function Services(): null {
  const signedIn = useAccount((account) => account.stage === 'member');

  useEffect(() => startCrashReports(), []);
  useEffect(() => {
    if (signedIn) return serveMember();
    void clearNotifications();
  }, [signedIn]);

  return null;
}
