import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { t } from '@/i18n';
import { isLate, phaseBands, type CycleReading } from '@/rules';
import { radius, tintOf, useColors } from '@/theme';

const POINTER = 6;

/** One cycle's phases with a pointer at her day. While her period is late, the pointer waits at the end; after that her day is unknown. */
export function CycleStrip({ cycle }: { cycle: CycleReading }): ReactElement | null {
  const colors = useColors();
  if (cycle.estimated && !isLate(cycle)) return null;
  const day = cycle.estimated ? cycle.cycleLength : cycle.cycleDay;
  return (
    <View aria-hidden style={styles.strip}>
      {phaseBands(cycle.cycleLength, cycle.periodLength).map(({ phase, firstDay, lastDay }) => {
        const days = lastDay - firstDay + 1;
        const left = `${(100 * (day - firstDay + 0.5)) / days}%` as const;
        return (
          <View key={phase} style={[styles.phase, { flexGrow: days }]}>
            {firstDay <= day && day <= lastDay && (
              <View
                style={[
                  styles.pointer,
                  { left, borderTopColor: colors.text, borderLeftColor: colors.card, borderRightColor: colors.card },
                ]}
              />
            )}
            <View style={[styles.band, { backgroundColor: colors[tintOf(phase)], borderColor: colors[phase] }]}>
              <AppText variant="caption" color={phase} bold>
                {t(`common.phaseLetters.${phase}`)}
              </AppText>
            </View>
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { flexDirection: 'row', gap: 2 },
  // Wide enough for its letter at the largest text.
  phase: { flexBasis: 0, minWidth: 28, paddingTop: 2 * POINTER },
  band: { alignItems: 'center', paddingVertical: 3, borderWidth: 1, borderRadius: radius.sm },
  pointer: {
    position: 'absolute',
    top: 0,
    marginLeft: -POINTER,
    borderTopWidth: 1.5 * POINTER,
    borderLeftWidth: POINTER,
    borderRightWidth: POINTER,
  },
});
