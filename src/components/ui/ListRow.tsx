import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { space } from '@/theme';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface ListRowProps {
  title: string;
  detail?: string;
  icon?: IconName;
  onPress: () => void;
}

/** A row inside a card that leads somewhere. */
export function ListRow({ title, detail, icon, onPress }: ListRowProps): ReactElement {
  return (
    <Touchable label={detail ? `${title}, ${detail}` : title} onPress={onPress} style={styles.row}>
      {icon && <Icon name={icon} color="primary" />}
      <View style={styles.words}>
        <AppText bold>{title}</AppText>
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
