import type { ReactElement } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';

import { fonts, MAX_TEXT_SCALE, typeScale, useInks, type ColorName } from '@/theme';

export interface AppTextProps extends TextProps {
  variant?: keyof typeof typeScale;
  color?: ColorName;
  bold?: boolean;
  centered?: boolean;
  /** Marks the text as a heading: 1 for a screen's title, 2 for a section, 3 within one. */
  level?: 1 | 2 | 3;
}

/** As in both systems' own apps, text that is already large grows less, so that a title's word fits a small phone. */
const MAX_TITLE_SCALE = 1.6;

/** React Native's Text, unlike its View, ignores `aria-hidden`. */
export const UNSPOKEN_TEXT = {
  'aria-hidden': true,
  accessible: false,
  accessibilityElementsHidden: true,
  importantForAccessibility: 'no',
} as const;

export function AppText({
  variant = 'body',
  color = 'text',
  bold,
  centered,
  level,
  style,
  ...props
}: AppTextProps): ReactElement {
  const inks = useInks();
  return (
    <Text
      maxFontSizeMultiplier={variant === 'title' ? MAX_TITLE_SCALE : MAX_TEXT_SCALE}
      {...(level && { role: 'heading', 'aria-level': level })}
      {...(props['aria-hidden'] && UNSPOKEN_TEXT)}
      {...props}
      style={[styles.base, styles[variant], bold && styles.bold, centered && styles.centered, inks[color], style]}
    />
  );
}

const styles = StyleSheet.create({
  ...typeScale,
  base: { flexShrink: 1, minWidth: 0, maxWidth: '100%' },
  bold: { fontFamily: fonts.bold },
  centered: { textAlign: 'center' },
});
