import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { radius, space, useColors } from '@/theme';

import { Touchable } from './Touchable';

interface CardProps extends Pick<ViewProps, 'children' | 'style' | 'testID'> {
  gap?: keyof typeof space;
  /** Makes the whole card one button, so it must hold no other control. */
  action?: { label: string; onPress: () => void };
}

export function Card({ gap = 'sm', action, style, ...props }: CardProps): ReactElement {
  const colors = useColors();
  const look = [styles.card, { gap: space[gap], backgroundColor: colors.card, borderColor: colors.border }, style];
  return action ? <Touchable {...action} {...props} style={look} /> : <View {...props} style={look} />;
}

const styles = StyleSheet.create({ card: { padding: space.md, borderRadius: radius.md, borderWidth: 1 } });
