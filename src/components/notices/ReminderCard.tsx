import { useState, type ReactElement } from 'react';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { useAnnouncement } from '@/components/ui/useAnnouncement';
import { t } from '@/i18n';
import { notifier } from '@/platform/notifications';
import { openSystemSettings } from '@/platform/settings';
import { refreshReminder, turnOnReminders, useReminderState } from '@/store/reminders';

/** Offers reminders, or says why she will get none. Nothing shows once they are set. */
export function ReminderCard(): ReactElement | null {
  const state = useReminderState();
  const [settingsOutOfReach, setSettingsOutOfReach] = useState(false);
  const inBrowser = !notifier.schedule;
  useAnnouncement(settingsOutOfReach ? t('notices.reminders.settingsByHand') : null);

  if (state === null) return null;
  if (state === 'granted') {
    return inBrowser ? (
      <AppText variant="caption" color="muted">
        {t('notices.reminders.notInBrowser')}
      </AppText>
    ) : null;
  }

  if (state === 'unasked') {
    const label = t(inBrowser ? 'notices.reminders.browserOffer' : 'notices.reminders.offer');
    return <Button variant="outlined" icon="notifications-outline" label={label} onPress={turnOnReminders} />;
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
