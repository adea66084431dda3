import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { space } from '@/theme';

import { AppText } from './AppText';
import { Column } from './Layout';

/** The large title of a screen that has no header bar. */
export function PageTitle({ title, subtitle }: { title: string; subtitle?: string }): ReactElement {
  return (
    <Column gap="xs" style={styles.block}>
      <AppText variant="title" level={1}>
        {title}
      </AppText>
      {subtitle ? <AppText color="muted">{subtitle}</AppText> : null}
    </Column>
  );
}

const styles = StyleSheet.create({ block: { flexShrink: 1, marginVertical: space.sm } });
