import type { ReactElement } from 'react';
import { G, Path } from 'react-native-svg';

import type { Side } from '@/rules';
import { useColors } from '@/theme';

interface SeriesPoint {
  x: number;
  y: number;
  hollow?: boolean;
}

const circleAt = ({ x, y }: SeriesPoint): string => `M${x - 4.5} ${y}a4.5 4.5 0 1 0 9 0a4.5 4.5 0 1 0 -9 0`;
const squareAt = ({ x, y }: SeriesPoint): string => `M${x - 4} ${y - 4}h8v8h-8z`;

const LOOKS = {
  right: { ink: 'primary', marker: circleAt, dashes: undefined },
  left: { ink: 'text', marker: squareAt, dashes: '5 4' },
} as const;

interface SideSeriesProps {
  side: Side;
  points: SeriesPoint[];
  /** The ends of the line, where they are not the points. */
  line?: SeriesPoint[];
}

/** Goes inside an Svg: circles on a solid line for her right, squares on a dashed one for her left. */
export function SideSeries({ side, points, line = points }: SideSeriesProps): ReactElement {
  const colors = useColors();
  const { ink, marker, dashes } = LOOKS[side];
  const markers = (hollow: boolean): string =>
    points
      .filter((point) => Boolean(point.hollow) === hollow)
      .map(marker)
      .join('');
  return (
    <G stroke={colors[ink]} strokeWidth={1.8}>
      <Path d={`M${line.map(({ x, y }) => `${x} ${y}`).join('L')}`} strokeDasharray={dashes} fill="none" />
      <Path d={markers(false)} fill={colors[ink]} />
      <Path d={markers(true)} fill={colors.card} />
    </G>
  );
}
