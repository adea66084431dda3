import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { t } from '@/i18n';
import { CONTENT_WIDTH, radius, space, useColors } from '@/theme';

export const TAB_ICONS = {
  index: 'home',
  checks: 'hand-left',
  calendar: 'calendar',
  assessment: 'book',
  profile: 'person',
} as const;

/** Tabs take the width of their labels, and wrap to a second row when large text needs it. */
export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const colors = useColors();
  return (
    <View
      role="navigation"
      style={[
        styles.bar,
        { paddingBottom: insets.bottom, backgroundColor: colors.background, borderColor: colors.border },
      ]}
    >
      <View role="tablist" style={styles.tabs}>
        {state.routes.map((route, index) => {
          const name = route.name as keyof typeof TAB_ICONS;
          const active = index === state.index;
          const ink = active ? 'primary' : 'muted';
          return (
            <Touchable
              key={route.key}
              role="tab"
              aria-selected={active}
              label={t(`shell.tabs.${name}`)}
              onPress={() => navigation.navigate(name)}
              style={styles.tab}
            >
              <Icon name={active ? TAB_ICONS[name] : `${TAB_ICONS[name]}-outline`} size={24} color={ink} />
              <AppText color={ink} bold={active} style={styles.label}>
                {t(`shell.tabs.${name}`)}
              </AppText>
              <View style={[styles.underline, active && { backgroundColor: colors.primary }]} />
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { borderTopWidth: 1 },
  tabs: { flexDirection: 'row', flexWrap: 'wrap', alignSelf: 'center', width: '100%', maxWidth: CONTENT_WIDTH },
  tab: {
    flexGrow: 1,
    minWidth: 58,
    alignItems: 'center',
    paddingHorizontal: 2,
    paddingTop: 6,
    paddingBottom: space.xs,
  },
  label: { fontSize: 11, lineHeight: 15 },
  underline: { width: space.lg, height: 3, marginTop: 2, borderRadius: radius.sm },
});
