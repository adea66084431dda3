import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { radius, useColors } from '@/theme';

export function ProgressBar({ label, value, total }: { label: string; value: number; total: number }): ReactElement {
  const colors = useColors();
  const reached = Math.min(value, total);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={total}
      aria-valuenow={reached}
      style={[styles.track, { backgroundColor: colors.border }]}
    >
      <View style={{ flex: reached, backgroundColor: colors.primary }} />
      <View style={{ flex: total - reached }} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', height: 6, borderRadius: radius.sm, overflow: 'hidden' },
});
