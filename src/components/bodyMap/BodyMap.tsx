import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Path, Text } from 'react-native-svg';

import { t } from '@/i18n';
import type { Lesion, Side, SideState } from '@/rules';
import { fonts, radius, useColors } from '@/theme';

import { FIGURE_SIZE, FIGURE_STROKES, figureLabels, figurePaths } from './figure';

/** In the drawing's units. */
const MARK_RADIUS = 42;

export interface BodyMapProps {
  side: Side;
  state: SideState;
  /** Numbered from 1 in this order. Marks of the other side are left out, here and in `earlierMarks`. */
  marks: readonly Lesion[];
  /** Drawn faintly, as dashed rings. */
  earlierMarks?: readonly Lesion[];
  selectedId?: string | null;
}

function Figure({ side, state }: Pick<BodyMapProps, 'side' | 'state'>): ReactElement {
  const colors = useColors();
  return (
    <G strokeLinecap="round" strokeLinejoin="round">
      {figurePaths(side, state).map(({ d, kind }) =>
        kind === 'body' ? (
          <Path key={kind} d={d} fill={colors.field} />
        ) : (
          <Path
            key={kind}
            d={d}
            fill="none"
            stroke={kind === 'outline' ? colors.muted : colors.outline}
            strokeWidth={FIGURE_STROKES[kind]}
          />
        ),
      )}
      {figureLabels(side).map(({ name, x, y, anchor }) => (
        <Text key={name} x={x} y={y} textAnchor={anchor} fontFamily={fonts.regular} fontSize={40} fill={colors.muted}>
          {t(`bodyMap.labels.${name}`)}
        </Text>
      ))}
      <Text
        x={side === 'right' ? 28 : FIGURE_SIZE - 28}
        y={FIGURE_SIZE - 36}
        textAnchor={side === 'right' ? 'start' : 'end'}
        fontFamily={fonts.bold}
        fontSize={50}
        fill={colors.text}
      >
        {t(`common.yourSide.${side}`)}
      </Text>
    </G>
  );
}

const translationOf = ({ x, y }: Lesion): string => `translate(${x * FIGURE_SIZE} ${y * FIGURE_SIZE})`;

/** A square as wide as its parent. It is one picture to a screen reader, so list the marks in words beside it. */
export function BodyMap({ side, state, marks, earlierMarks = [], selectedId }: BodyMapProps): ReactElement {
  const colors = useColors();
  const onSide = (mark: Lesion): boolean => mark.side === side;
  const shown = marks.filter(onSide);
  return (
    <View
      accessible
      role="img"
      aria-label={t('bodyMap.figure', { side: t(`common.yourSide.${side}`), count: shown.length })}
      style={[styles.frame, { backgroundColor: colors.card, borderColor: colors.border }]}
    >
      <Svg width="100%" height="100%" viewBox={`0 0 ${FIGURE_SIZE} ${FIGURE_SIZE}`}>
        <Figure side={side} state={state} />
        {earlierMarks.filter(onSide).map((mark) => (
          <Circle
            key={mark.id}
            transform={translationOf(mark)}
            r={MARK_RADIUS + 12}
            fill="none"
            stroke={colors.muted}
            strokeWidth={6}
            strokeDasharray="14 14"
          />
        ))}
        {shown.map((mark, index) => (
          <G key={mark.id} transform={translationOf(mark)}>
            {mark.id === selectedId && (
              <Circle r={MARK_RADIUS + 26} fill="none" stroke={colors.primary} strokeWidth={8} />
            )}
            <Circle r={MARK_RADIUS} fill={colors.primary} stroke={colors.card} strokeWidth={6} />
            <Text y={17} textAnchor="middle" fontFamily={fonts.bold} fontSize={48} fill={colors.onAccent}>
              {index + 1}
            </Text>
          </G>
        ))}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { width: '100%', aspectRatio: 1, borderRadius: radius.md, borderWidth: 1, overflow: 'hidden' },
});
