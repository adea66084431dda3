import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import type { Choice } from '@/components/ui/ChoiceGroup';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { radius, space, useColors } from '@/theme';

interface TileProps {
  /** Its longest line sets the tile's least width. */
  label: string;
  hint?: string;
  picture?: ReactNode;
  /** Takes a row to itself. */
  whole?: boolean;
  role?: 'checkbox' | 'radio';
  selected: boolean;
  onPress: () => void;
  testID?: string;
}

/** An answer that stays where it is when she picks it. Two share a row while her text size leaves room. */
export function Tile({ hint, picture, whole, role = 'checkbox', selected, ...props }: TileProps): ReactElement {
  const colors = useColors();
  const paint = {
    backgroundColor: colors[selected ? 'primaryTint' : 'card'],
    borderColor: colors[selected ? 'primary' : 'outline'],
  };
  return (
    <View style={[styles.cell, whole && styles.whole]}>
      <Touchable
        {...props}
        label={props.label.replace('\n', ' ')}
        role={role}
        aria-checked={selected}
        accessibilityHint={hint}
        style={[styles.tile, !picture && styles.centred, paint]}
      >
        {picture}
        {selected && (
          <View style={whole ? null : styles.tick}>
            <Icon name="checkmark-circle" size={16} color="primary" />
          </View>
        )}
        <AppText variant={whole ? 'body' : 'secondary'} color={selected ? 'primary' : 'text'} bold={selected || whole}>
          {props.label}
        </AppText>
      </Touchable>
    </View>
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

interface TileChoiceProps<Value> {
  label: string;
  choices: Choice<Value>[];
  value: Value | undefined;
  onChange: (value: Value) => void;
}

export function TileChoice<Value>({ label, choices, value, onChange }: TileChoiceProps<Value>): ReactElement {
  return (
    <TileGrid role="radiogroup" label={label}>
      {choices.map((choice) => (
        <Tile
          key={choice.label}
          role="radio"
          label={choice.label}
          selected={choice.value === value}
          onPress={() => onChange(choice.value)}
        />
      ))}
    </TileGrid>
  );
}

/** Each cell holds half the gap, so two fill a row exactly and neither can grow wider than the other. */
const HALF_GAP = 3;

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -HALF_GAP },
  cell: { minWidth: '50%', maxWidth: '100%', flexGrow: 1, padding: HALF_GAP },
  tile: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: 6,
    paddingVertical: 3,
    borderRadius: radius.md,
    borderWidth: 1,
  },
  whole: { width: '100%' },
  centred: { justifyContent: 'center' },
  tick: { position: 'absolute', top: 2, right: 2 },
});
