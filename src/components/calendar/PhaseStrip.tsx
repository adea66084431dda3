import type { ReactElement } from 'react';
import Svg, { Path } from 'react-native-svg';

import { PATTERN_HEIGHT, patternPath } from '@/components/cycle/phasePattern';
import type { Phase } from '@/rules';
import { useColors } from '@/theme';

export function PhaseStrip({ phase, width }: { phase: Phase; width: number }): ReactElement {
  return (
    <Svg testID={`pattern-${phase}`} width={width} height={PATTERN_HEIGHT} aria-hidden>
      <Path d={patternPath(phase, 0, 0, width)} stroke={useColors()[phase]} strokeWidth={1.2} fill="none" />
    </Svg>
  );
}
