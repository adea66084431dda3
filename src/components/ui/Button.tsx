import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { radius, space, useColors, type ColorName, type Tone } from '@/theme';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

export interface ButtonProps {
  label: string;
  onPress: () => void;
  /** `filled` is a screen's one main action. */
  variant?: 'filled' | 'outlined' | 'plain';
  tone?: Tone;
  icon?: IconName;
  /** A smaller second line. */
  detail?: string;
  /** Replaces the label for screen readers, where several buttons read alike. */
  spokenLabel?: string;
  disabled?: boolean;
  busy?: boolean;
}

export function Button({
  label,
  onPress,
  variant = 'filled',
  tone = 'primary',
  icon,
  detail,
  spokenLabel,
  disabled,
  busy,
}: ButtonProps): ReactElement {
  const colors = useColors();
  const filled = variant === 'filled';
  const activeInk: ColorName = filled ? 'onAccent' : tone;
  const ink = disabled ? 'muted' : activeInk;
  const paint = {
    filled: { backgroundColor: colors[disabled ? 'field' : tone] },
    outlined: { borderColor: colors[disabled ? 'border' : tone] },
    plain: null,
  }[variant];

  return (
    <Touchable
      label={spokenLabel ?? (detail ? `${label}, ${detail}` : label)}
      onPress={onPress}
      disabled={disabled || busy}
      aria-busy={busy}
      style={[styles.button, styles[variant], paint]}
    >
      {busy ? <ActivityIndicator aria-hidden color={colors[ink]} /> : icon && <Icon name={icon} color={ink} />}
      <View style={styles.words}>
        <AppText variant={filled ? 'subheading' : 'body'} color={ink} bold centered>
          {label}
        </AppText>
        {detail ? (
          <AppText variant="secondary" color={ink} centered>
            {detail}
          </AppText>
        ) : null}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    maxWidth: '100%',
    paddingVertical: space.sm,
    borderRadius: radius.lg,
  },
  filled: { minHeight: 54, paddingHorizontal: space.md },
  outlined: { minHeight: 48, paddingHorizontal: space.md, borderWidth: 1 },
  plain: { paddingHorizontal: space.sm },
  words: { flexShrink: 1 },
});
