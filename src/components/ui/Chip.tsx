import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { radius, space, useColors } from '@/theme';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  selected: boolean;
  onPress: () => void;
  role?: 'radio' | 'checkbox' | 'switch';
  spokenLabel?: string;
  /** Shares the row's spare width with its neighbours. */
  grow?: boolean;
  /** Less padding, for a row that also holds its label. */
  tight?: boolean;
  disabled?: boolean;
}

export function Chip({
  label,
  selected,
  role = 'checkbox',
  spokenLabel,
  grow,
  tight,
  ...props
}: ChipProps): ReactElement {
  const colors = useColors();
  return (
    <Touchable
      {...props}
      role={role}
      label={spokenLabel ?? label}
      aria-checked={selected}
      style={[
        styles.chip,
        grow && styles.grow,
        tight && styles.tight,
        {
          backgroundColor: colors[selected ? 'primaryTint' : 'card'],
          borderColor: colors[selected ? 'primary' : 'outline'],
        },
      ]}
    >
      {selected && <Icon name="checkmark" size={16} color="primary" />}
      <AppText variant="secondary" color={selected ? 'primary' : 'text'} bold={selected} centered>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    maxWidth: '100%',
    paddingHorizontal: 10,
    paddingVertical: space.xs,
    borderRadius: radius.chip,
    borderWidth: 1,
  },
  grow: { flexGrow: 1 },
  tight: { paddingHorizontal: 6 },
});
