import type { ReactElement } from 'react';
import { Pressable, StyleSheet, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';

import { spaceKeyProps } from '@/platform/spaceKey';
import { TOUCH_TARGET } from '@/theme';

export interface TouchableProps extends Omit<PressableProps, 'style' | 'onPress' | 'role'> {
  role?: 'button' | 'link' | 'radio' | 'checkbox' | 'switch' | 'tab';
  label: string;
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
}

/** The base of every control: a role, a label, a full-size target and a pressed look. */
export function Touchable({ role = 'button', label, onPress, style, ...props }: TouchableProps): ReactElement {
  const needsSpaceKey = role !== 'button' && role !== 'link' && !props.disabled;
  return (
    <Pressable
      role={role}
      aria-label={label}
      onPress={() => onPress()}
      {...(needsSpaceKey && spaceKeyProps(onPress))}
      {...props}
      style={({ pressed }) => [styles.target, style, pressed && styles.pressed]}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: TOUCH_TARGET, minWidth: TOUCH_TARGET },
  pressed: { opacity: 0.7 },
});
