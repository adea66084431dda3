import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Layout';
import { useAnnouncement } from '@/components/ui/useAnnouncement';
import { t } from '@/i18n';

export interface Failure {
  of: 'answer' | 'finish' | 'discard';
  retry: () => void;
}

/** Brief, because it sits in the bottom bar, where she sees it however far she has scrolled. */
export function SaveFailure({ of, retry }: Failure): ReactElement {
  const text = t(`check.failed.${of}`);
  useAnnouncement(text);
  return (
    <Row role="alert" aria-live="assertive">
      <Icon name="alert-circle" color="danger" />
      <AppText variant="caption" color="danger" style={styles.words}>
        {text}
      </AppText>
      <Button variant="plain" tone="danger" label={t('common.retry')} onPress={retry} />
    </Row>
  );
}

const styles = StyleSheet.create({ words: { flex: 1 } });
