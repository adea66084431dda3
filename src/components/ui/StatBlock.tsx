import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ColorName } from '@/theme';

import { AppText } from './AppText';

interface StatBlockProps {
  label: string;
  value: string;
  large?: boolean;
  color?: ColorName;
  testID?: string;
}

export function StatBlock({ label, value, large, color, testID }: StatBlockProps): ReactElement {
  return (
    <View accessible testID={testID} style={styles.block}>
      <AppText variant="caption" color="muted">
        {label}
      </AppText>
      <AppText variant={large ? 'title' : 'body'} color={color} bold>
        {value}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({ block: { gap: 2, maxWidth: '100%' } });
