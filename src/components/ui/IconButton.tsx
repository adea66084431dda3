import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { ColorName } from '@/theme';

import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  color?: ColorName;
  disabled?: boolean;
  repeatable?: boolean;
}

export function IconButton({ icon, color = 'primary', ...props }: IconButtonProps): ReactElement {
  return (
    <Touchable {...props} style={styles.button}>
      <Icon name={icon} size={26} color={props.disabled ? 'outline' : color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({ button: { alignItems: 'center', justifyContent: 'center' } });
