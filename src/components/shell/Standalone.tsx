import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { CONTENT_WIDTH, space, useColors } from '@/theme';

/** A centred page for moments when there is no navigator. */
export function Standalone({ children }: { children?: ReactNode }): ReactElement {
  return (
    <ScrollView role="main" style={{ backgroundColor: useColors().background }} contentContainerStyle={styles.centre}>
      <View style={styles.column}>{children}</View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  centre: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: space.md,
    paddingVertical: 2 * space.xl,
  },
  column: { width: '100%', maxWidth: CONTENT_WIDTH },
});
