import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { space } from '@/theme';

interface GroupProps extends ViewProps {
  gap?: keyof typeof gaps;
}

export function Column({ gap = 'sm', style, ...props }: GroupProps): ReactElement {
  return <View {...props} style={[styles.column, gaps[gap], style]} />;
}

interface RowProps extends GroupProps {
  /** Lets items drop to the next line when text is large. */
  wrap?: boolean;
  spread?: boolean;
}

export function Row({ gap = 'sm', wrap, spread, style, ...props }: RowProps): ReactElement {
  return <View {...props} style={[styles.row, wrap && styles.wrap, spread && styles.spread, gaps[gap], style]} />;
}

const gaps = StyleSheet.create({
  xs: { gap: space.xs },
  sm: { gap: space.sm },
  md: { gap: space.md },
  lg: { gap: space.lg },
  xl: { gap: space.xl },
});

const styles = StyleSheet.create({
  column: { maxWidth: '100%' },
  row: { flexDirection: 'row', alignItems: 'center', maxWidth: '100%' },
  wrap: { flexWrap: 'wrap' },
  spread: { justifyContent: 'space-between' },
});
