import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { space } from '@/theme';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Column } from './Layout';

interface EmptyStateProps {
  icon: IconName;
  title?: string;
  text: string;
  /** What to do next. */
  children?: ReactNode;
}

export function EmptyState({ icon, title, text, children }: EmptyStateProps): ReactElement {
  return (
    <Column gap="md" style={styles.block}>
      <View style={styles.icon}>
        <Icon name={icon} size={48} color="primary" />
      </View>
      {title ? (
        <AppText variant="heading" level={2} centered>
          {title}
        </AppText>
      ) : null}
      <AppText color="muted" centered>
        {text}
      </AppText>
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({ block: { paddingVertical: space.lg }, icon: { alignItems: 'center' } });
