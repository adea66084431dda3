import { useId, type ReactElement } from 'react';
import { Pressable, StyleSheet, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';

import { keyProps } from '@/platform/keys';
import { TOUCH_TARGET } from '@/theme';

import { acceptTap, tapOf } from './doubleTap';

interface TouchableProps extends Omit<PressableProps, 'style' | 'onPress' | 'role'> {
  role?: 'button' | 'link' | 'radio' | 'checkbox' | 'switch' | 'tab';
  label: string;
  onPress: () => void;
  /** Quick taps all count, as on an arrow that turns pages. */
  repeatable?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** The base of every control: a role, a label, a full-size target, a pressed look, and one press for a double tap. */
export function Touchable({
  role = 'button',
  label,
  onPress,
  repeatable,
  style,
  ...props
}: TouchableProps): ReactElement {
  const id = useId();
  const needsSpaceKey = role !== 'button' && role !== 'link' && !props.disabled;
  return (
    <Pressable
      role={role}
      aria-label={label}
      // A browser follows a link by itself, unless it is told not to.
      onPress={(event) => (acceptTap(tapOf(event), id, repeatable) ? onPress() : event.preventDefault())}
      {...keyProps(needsSpaceKey ? onPress : undefined)}
      {...props}
      style={({ pressed }) => [styles.target, style, pressed && styles.pressed]}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: TOUCH_TARGET, minWidth: TOUCH_TARGET },
  pressed: { opacity: 0.7 },
});
