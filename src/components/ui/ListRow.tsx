import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { space } from '@/theme';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface ListRowProps {
  title: string;
  detail?: string;
  icon?: IconName;
  /** In an icon's place. */
  picture?: ReactNode;
  /** Between the title and the detail. `label` must then say it too. */
  children?: ReactNode;
  label?: string;
  onPress: () => void;
}

/** A row inside a card that leads somewhere. */
export function ListRow({
  title,
  detail,
  icon,
  picture,
  children,
  label = detail ? `${title}, ${detail}` : title,
  onPress,
}: ListRowProps): ReactElement {
  return (
    <Touchable label={label} onPress={onPress} style={styles.row}>
      {icon ? <Icon name={icon} color="primary" /> : picture}
      <View style={styles.words}>
        <AppText bold>{title}</AppText>
        {children}
        {detail ? (
          <AppText variant="secondary" color="muted">
            {detail}
          </AppText>
        ) : null}
      </View>
      <Icon name="chevron-forward" size={20} color="muted" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md - space.xs },
  words: { flex: 1 },
});
