import { useState, type ReactElement } from 'react';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { t } from '@/i18n';
import { formatTime } from '@/i18n/dates';
import { notifier } from '@/platform/notifications';
import { openSystemSettings } from '@/platform/settings';
import { useProfile } from '@/store/member';
import { refreshReminder, turnOnReminders, useReminderState } from '@/store/reminders';

/** Offers reminders, or says why she will get none. Nothing shows once they are set. */
export function ReminderCard(): ReactElement | null {
  const state = useReminderState();
  const time = formatTime(useProfile().reminderTime);
  const [settingsOutOfReach, setSettingsOutOfReach] = useState(false);
  const inBrowser = !notifier.schedule;

  if (state === null) return null;
  if (state === 'granted') {
    return inBrowser ? (
      <AppText variant="caption" color="muted">
        {t('notices.reminders.notInBrowser')}
      </AppText>
    ) : null;
  }

  if (state === 'unasked') {
    const offer = inBrowser ? 'notices.reminders.browserOffer' : 'notices.reminders.offer';
    return (
      <Notice icon="notifications-outline" title={t(`${offer}.title`)} text={t(`${offer}.text`, { time })}>
        <Button variant="outlined" label={t(`${offer}.action`)} onPress={turnOnReminders} />
      </Notice>
    );
  }

  const openSettings = async (): Promise<void> => setSettingsOutOfReach(!(await openSystemSettings()));
  const action =
    state === 'denied'
      ? { label: t('notices.reminders.openSettings'), onPress: openSettings }
      : { label: t('common.retry'), onPress: refreshReminder };
  return (
    <Notice
      tone="warning"
      icon="notifications-off-outline"
      title={t('notices.reminders.off')}
      text={t(`notices.reminders.${inBrowser && state === 'denied' ? 'browserDenied' : state}`)}
    >
      <Button variant="outlined" tone="warning" {...action} />
      {settingsOutOfReach && (
        <AppText variant="secondary" role="alert">
          {t('notices.reminders.settingsByHand')}
        </AppText>
      )}
    </Notice>
  );
}
