import { format } from 'date-fns/format';
import { useRef, type ReactElement } from 'react';
import { StyleSheet, View, type GestureResponderEvent } from 'react-native';
import Svg, { G, Path, Text } from 'react-native-svg';

import { PhaseBands } from '@/components/cycle/PhaseBands';
import { symptomInSentence } from '@/components/findings/findingWords';
import { openReport } from '@/components/shell/routes';
import { ask } from '@/components/ui/ask';
import { t } from '@/i18n';
import { formatDate } from '@/i18n/dates';
import { findingOf, SCALES, SIDES, type ScaleSymptom, type SelfCheck, type Side } from '@/rules';
import { fonts, TOUCH_TARGET, useColors } from '@/theme';

import { SideSeries } from './SideSeries';
import type { Trend } from './trendPoints';

const SIZE = { width: 324, height: 204 };
const PLOT = { x: 62, y: 0, width: 260, height: 168 };
const STEP_HEIGHT = 37;
const LABEL_SIZE = 12;
const TICK_EVERY_DAYS = 7;
/** Equal answers would hide one another, so each side sits a little off the line. */
const SIDE_OFFSETS: Record<Side, number> = { right: -5, left: 5 };

const xOf = (across: number): number => PLOT.x + across * PLOT.width;
const yOf = (scale: number): number => PLOT.height - 16 - scale * STEP_HEIGHT;

function ticksOf({ bands, points }: Trend): { x: number; label: string; anchor: 'start' | 'middle' | 'end' }[] {
  const days = bands?.at(-1)?.lastDay;
  if (days) {
    const weeks = Array.from({ length: Math.floor(days / TICK_EVERY_DAYS) }, (_, week) => (week + 1) * TICK_EVERY_DAYS);
    return [1, ...weeks].map((day) => ({
      x: xOf((day - 0.5) / days),
      label: String(day),
      anchor: day === days ? 'end' : 'middle',
    }));
  }
  const [first, last = first] = [points[0], points.at(-1)].map((point) =>
    point ? formatDate(point.check.localDate, 'short') : '',
  );
  if (first === last) return [{ x: xOf(0.5), label: first ?? '', anchor: 'middle' }];
  return [
    { x: xOf(0), label: first ?? '', anchor: 'start' },
    { x: xOf(1), label: last ?? '', anchor: 'end' },
  ];
}

async function openOneOf(checks: SelfCheck[]): Promise<void> {
  const answers = checks.map(({ id, localDate, completedAt }) => ({
    value: id,
    label: formatDate(localDate),
    detail: format(completedAt, 'HH:mm'),
    variant: 'outlined' as const,
  }));
  const id = checks.length > 1 ? await ask({ title: t('history.trends.whichCheck'), answers }) : checks[0]?.id;
  if (id) openReport(id);
}

export function TrendChart({ trend, symptom }: { trend: Trend; symptom: ScaleSymptom }): ReactElement {
  const colors = useColors();
  const drawnWidth = useRef(SIZE.width);
  const series = SIDES.map((side) => ({
    side,
    points: trend.points.map(({ check, cycle, across }) => ({
      check,
      x: xOf(across),
      y: yOf(findingOf(check, side)[symptom]) + SIDE_OFFSETS[side],
      hollow: trend.bands !== null && cycle?.estimated,
    })),
  }));

  // Points lie closer than a fingertip, so the chart takes the tap and finds the nearest.
  const handleTap = ({ nativeEvent: { locationX, locationY } }: GestureResponderEvent): void => {
    const scale = drawnWidth.current / SIZE.width;
    const reached = series
      .flatMap(({ points }) => points)
      .map(({ check, x, y }) => ({ check, distance: Math.hypot(x * scale - locationX, y * scale - locationY) }))
      .filter(({ distance }) => distance <= TOUCH_TARGET / 2);
    const nearest = Math.min(...reached.map(({ distance }) => distance));
    void openOneOf([...new Set(reached.filter(({ distance }) => distance === nearest).map(({ check }) => check))]);
  };

  return (
    <View
      accessible
      role="img"
      aria-label={t(trend.bands ? 'history.trends.chartByCycleDay' : 'history.trends.chartByDate', {
        symptom: symptomInSentence(symptom),
      })}
      onLayout={({ nativeEvent }) => (drawnWidth.current = nativeEvent.layout.width)}
      onStartShouldSetResponder={() => true}
      onResponderRelease={handleTap}
      style={styles.frame}
    >
      <Svg width="100%" height="100%" viewBox={`0 0 ${SIZE.width} ${SIZE.height}`} style={styles.drawing}>
        {trend.bands && <PhaseBands bands={trend.bands} {...PLOT} />}
        <Path
          d={SCALES.map((scale) => `M${PLOT.x} ${yOf(scale)}h${PLOT.width}`).join('')}
          stroke={colors.outline}
          strokeWidth={0.5}
        />
        <G fill={colors.muted} fontSize={LABEL_SIZE} fontFamily={fonts.regular}>
          {SCALES.map((scale) => (
            <Text key={scale} x={PLOT.x - 6} y={yOf(scale) + 4} textAnchor="end">
              {t(`common.scale.${scale}`)}
            </Text>
          ))}
          {ticksOf(trend).map(({ x, label, anchor }) => (
            <Text key={label} x={x} y={PLOT.height + 15} textAnchor={anchor}>
              {label}
            </Text>
          ))}
          <Text x={xOf(0.5)} y={SIZE.height - 4} textAnchor="middle">
            {t(trend.bands ? 'history.trends.byCycleDay' : 'history.trends.byDate')}
          </Text>
        </G>
        {series.map((line) => (
          <SideSeries key={line.side} {...line} />
        ))}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { width: '100%', aspectRatio: SIZE.width / SIZE.height },
  drawing: { pointerEvents: 'none' },
});
