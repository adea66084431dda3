import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { cycleInWords } from '@/components/cycle/cycleWords';
import { PhaseBands } from '@/components/cycle/PhaseBands';
import { AppText } from '@/components/ui/AppText';
import { Column } from '@/components/ui/Layout';
import { phaseBands, type CycleReading } from '@/rules';
import { useColors } from '@/theme';

const WIDTH = 320;
/** Keeps the pointer whole on the first and last day. */
const INSET = 3;
const POINTER_HEIGHT = 12;
const BAND_HEIGHT = 30;
const HEIGHT = POINTER_HEIGHT + BAND_HEIGHT;

/** One cycle, with a pointer at the day of a check. The pointer is hollow for an estimate. */
export function CycleStrip({ label, cycle }: { label: string; cycle: CycleReading }): ReactElement {
  const colors = useColors();
  const { cycleDay, cycleLength, periodLength, estimated } = cycle;
  const span = WIDTH - 2 * INSET;
  const x = INSET + ((cycleDay - 0.5) / cycleLength) * span;
  return (
    <Column accessible gap="xs">
      <AppText variant="secondary">
        <AppText variant="secondary" bold>{`${label}: `}</AppText>
        {cycleInWords(cycle)}
      </AppText>
      <View aria-hidden style={styles.drawing}>
        <Svg width="100%" height="100%" viewBox={`0 0 ${WIDTH} ${HEIGHT}`}>
          <PhaseBands
            bands={phaseBands(cycleLength, periodLength)}
            x={INSET}
            y={POINTER_HEIGHT}
            width={span}
            height={BAND_HEIGHT}
          />
          <Path
            d={`M${x - 6} 1h12l-6 10z`}
            fill={estimated ? 'none' : colors.text}
            stroke={colors.text}
            strokeWidth={1.5}
            strokeLinejoin="round"
          />
        </Svg>
      </View>
    </Column>
  );
}

const styles = StyleSheet.create({ drawing: { width: '100%', aspectRatio: WIDTH / HEIGHT } });
