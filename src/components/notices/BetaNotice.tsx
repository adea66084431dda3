import type { ReactElement } from 'react';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Dialog } from '@/components/ui/Dialog';
import { t } from '@/i18n';
import { appVersion } from '@/platform/appVersion';
import { updateAppMeta, useAppMeta } from '@/store/appMeta';

/** If the version cannot be stored, the notice closes and comes back at the next launch. */
const accept = (): void => void updateAppMeta({ lastSeenVersion: appVersion() }).catch(() => undefined);

/** Shown until she continues in this version. Going back does not close it. */
export function BetaNotice(): ReactElement | null {
  const seen = useAppMeta((meta) => meta.lastSeenVersion === appVersion());
  if (seen) return null;

  return (
    <Dialog
      icon="flask-outline"
      title={t('notices.beta.title')}
      message={t('notices.beta.unfinished', { version: appVersion() })}
      onDismiss={() => undefined}
    >
      <AppText bold>{t('common.notDiagnosis')}</AppText>
      <AppText>{t('notices.beta.advice')}</AppText>
      <Button icon="arrow-forward" label={t('common.continue')} onPress={accept} />
    </Dialog>
  );
}
