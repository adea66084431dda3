import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Dialog } from '@/components/ui/Dialog';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Layout';
import { t } from '@/i18n';
import { appVersion } from '@/platform/appVersion';
import { updateAppMeta, useAppMeta } from '@/store/appMeta';

/** If the version cannot be stored, the notice closes and comes back at the next launch. */
const accept = (): void => void updateAppMeta({ lastSeenVersion: appVersion() }).catch(() => undefined);

function Point({ icon, text }: { icon: IconName; text: string }): ReactElement {
  return (
    <Row style={styles.point}>
      <Icon name={icon} color="primary" />
      <AppText variant="secondary">{text}</AppText>
    </Row>
  );
}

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
      <Point icon="information-circle-outline" text={t('common.notDiagnosis')} />
      <Point icon="call-outline" text={t('notices.beta.advice')} />
      <Button icon="arrow-forward" label={t('common.continue')} onPress={accept} />
    </Dialog>
  );
}

const styles = StyleSheet.create({ point: { alignItems: 'flex-start' } });
