import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { radius, space, useColors } from '@/theme';

interface TileProps {
  /** Its longest line sets the tile's least width. */
  label: string;
  hint?: string;
  /** Without one, the tile takes a whole row. */
  picture?: ReactNode;
  role?: 'checkbox' | 'radio';
  selected: boolean;
  onPress: () => void;
  testID?: string;
}

/** A pictured answer. Two share a row while her text size leaves room. */
export function Tile({ hint, picture, role = 'checkbox', selected, ...props }: TileProps): ReactElement {
  const colors = useColors();
  const paint = {
    backgroundColor: colors[selected ? 'primaryTint' : 'card'],
    borderColor: colors[selected ? 'primary' : 'outline'],
  };
  const shape = picture ? styles.half : styles.whole;
  return (
    <Touchable
      {...props}
      label={props.label.replace('\n', ' ')}
      role={role}
      aria-checked={selected}
      accessibilityHint={hint}
      style={[styles.tile, shape, paint]}
    >
      {picture}
      {selected && (
        <View style={picture ? styles.tick : null}>
          <Icon name="checkmark-circle" size={16} color="primary" />
        </View>
      )}
      <AppText
        variant={picture ? 'secondary' : 'body'}
        color={selected ? 'primary' : 'text'}
        bold={selected || !picture}
      >
        {props.label}
      </AppText>
    </Touchable>
  );
}

interface TileGridProps {
  label: string;
  role?: 'group' | 'radiogroup';
  children: ReactNode;
}

export function TileGrid({ label, role = 'group', children }: TileGridProps): ReactElement {
  return (
    <View role={role} aria-label={label} style={styles.grid}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  tile: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: 6,
    paddingVertical: 3,
    borderRadius: radius.md,
    borderWidth: 1,
  },
  half: { minWidth: '48%', maxWidth: '100%', flexGrow: 1 },
  whole: { width: '100%', justifyContent: 'center' },
  tick: { position: 'absolute', top: 2, right: 2 },
});
