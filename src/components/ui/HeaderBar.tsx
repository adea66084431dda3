import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { t } from '@/i18n';
import { space, useColors } from '@/theme';

import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { Row } from './Layout';
import { goBack } from './navigation';

export interface HeaderBarProps {
  title: string;
  /** A modal closes; a card goes back. */
  modal?: boolean;
  onLeave?: () => void;
  trailing?: ReactNode;
}

export function HeaderBar({ title, modal, onLeave = goBack, trailing }: HeaderBarProps): ReactElement {
  return (
    <Row gap="xs" style={[styles.bar, { borderColor: useColors().border }]}>
      <IconButton
        icon={modal ? 'close' : 'arrow-back'}
        label={t(modal ? 'common.close' : 'common.back')}
        onPress={onLeave}
      />
      <AppText variant="subheading" level={1} style={styles.title}>
        {title}
      </AppText>
      {trailing}
    </Row>
  );
}

const styles = StyleSheet.create({
  bar: { paddingHorizontal: space.sm, paddingVertical: 6, borderBottomWidth: 1 },
  title: { flex: 1 },
});
