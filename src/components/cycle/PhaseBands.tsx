import type { ReactElement } from 'react';
import { G, Path, Rect, Text } from 'react-native-svg';

import { t } from '@/i18n';
import type { PhaseBand } from '@/rules';
import { fonts, tintOf, useColors } from '@/theme';

import { PATTERN_HEIGHT, patternPath } from './phasePattern';

const LETTER_SIZE = 12;

interface PhaseBandsProps {
  bands: PhaseBand[];
  x: number;
  y: number;
  width: number;
  /** At least 28, for the letter and the pattern. */
  height: number;
}

/** Goes inside an Svg. The days share the width evenly, so day d is centred at (d - 0.5) / days. */
export function PhaseBands({ bands, x, y, width, height }: PhaseBandsProps): ReactElement {
  const colors = useColors();
  const dayWidth = width / (bands.at(-1)?.lastDay ?? 1);
  return (
    <G>
      {bands.map(({ phase, firstDay, lastDay }) => {
        const left = x + (firstDay - 1) * dayWidth;
        const span = (lastDay - firstDay + 1) * dayWidth;
        return (
          <G key={phase}>
            <Rect x={left} y={y} width={span} height={height} fill={colors[tintOf(phase)]} />
            <Path d={patternPath(phase, left, y + 2, span)} stroke={colors[phase]} strokeWidth={1.2} fill="none" />
            <Text
              x={left + span / 2}
              y={y + PATTERN_HEIGHT + LETTER_SIZE + 4}
              textAnchor="middle"
              fontSize={LETTER_SIZE}
              fontFamily={fonts.bold}
              fill={colors[phase]}
            >
              {t(`common.phaseLetters.${phase}`)}
            </Text>
          </G>
        );
      })}
    </G>
  );
}
