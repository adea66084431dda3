import type { ReactElement } from 'react';

import { Notice } from '@/components/ui/Notice';
import { t } from '@/i18n';
import { MOST_MEGAPIXELS, PhotoError } from '@/platform/photo';
import { openSystemSettings } from '@/platform/settings';

/** Why the photo that she tried to pick cannot be used. */
export function PhotoNotice({ error }: { error: unknown }): ReactElement | null {
  if (!error) return null;
  const fault = error instanceof PhotoError ? error.fault : 'failed';
  const text = t(`profile.picture.faults.${fault}`, { megapixels: MOST_MEGAPIXELS });
  if (fault !== 'denied') return <Notice tone="danger" icon="alert-circle" text={text} alert />;
  const label = t('profile.picture.openSettings');
  return (
    <Notice
      tone="warning"
      text={text}
      action={{ icon: 'settings-outline', label, onPress: openSystemSettings }}
      alert
    />
  );
}
