import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Button, type ButtonProps } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { Row } from '@/components/ui/Layout';
import { useAnnouncement } from '@/components/ui/useAnnouncement';
import { t } from '@/i18n';

import { useFirstHold } from './hold';
import type { Failure } from './useEndings';

interface FlowBarProps {
  /** What is missing, or the counter. */
  status: string | null;
  /** The status is read out as it changes. A list of open questions would talk over every answer. */
  live?: boolean;
  /** It takes the status line's place: with large text, both would leave no room for the step. */
  failure: Failure | null;
  onBack?: () => void;
  onward: ButtonProps;
}

/** Brief, because it sits in the bottom bar, where she sees it however far she has scrolled. */
export function SaveFailure({ of, retry }: Failure): ReactElement {
  const text = t(`check.failed.${of}`);
  useAnnouncement(text);
  return (
    <Row role="alert" aria-live="assertive">
      <Icon name="alert-circle" color="danger" />
      <AppText variant="caption" color="danger" style={styles.fill}>
        {text}
      </AppText>
      <Button variant="plain" tone="danger" label={t('common.retry')} onPress={retry} />
    </Row>
  );
}

/** The bottom bar of the check and of "I noticed something". */
export function FlowBar({ status, live, failure, onBack, onward }: FlowBarProps): ReactElement {
  const hold = useFirstHold();
  const line = hold ?? status;
  useAnnouncement(live ? line : null);
  return (
    <>
      {failure && <SaveFailure {...failure} />}
      {!failure && line ? (
        <AppText
          testID="check-status"
          variant="secondary"
          color={live ? 'text' : 'muted'}
          bold={live}
          centered
          aria-live={live ? 'polite' : 'off'}
        >
          {line}
        </AppText>
      ) : null}
      <Row>
        {onBack && <IconButton icon="arrow-back" label={t('common.back')} onPress={onBack} />}
        <View style={styles.fill}>
          <Button {...onward} disabled={onward.disabled || Boolean(hold)} />
        </View>
      </Row>
    </>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
