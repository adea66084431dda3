/** Drawings are plain data, so that the screen and the printed summary show the very same thing. */
import type { ColorName } from '@/theme';

export interface Stroke {
  d: string;
  fill?: ColorName;
  stroke?: ColorName;
  width?: number;
  dash?: string;
  opacity?: number;
  transform?: string;
}

/** Centred on the origin that its transform gives it. */
export interface Lettering {
  text: string;
  size: number;
  fill: ColorName;
  bold?: boolean;
  transform: string;
}

export type Shape = Stroke | Lettering;

/** Left, top, width and height. */
export type Frame = readonly [number, number, number, number];

export interface Drawing {
  frame: Frame;
  shapes: Shape[];
}

/** How far below its centre a line of text has its baseline. */
export const baselineOf = ({ size }: Lettering): number => size * 0.36;

export const circle = (x: number, y: number, radius: number): string =>
  `M${x - radius},${y} a${radius},${radius} 0 1 0 ${2 * radius},0 a${radius},${radius} 0 1 0 ${-2 * radius},0 Z`;

export const transformed = (transform: string, strokes: Stroke[]): Stroke[] =>
  strokes.map((stroke) => ({ ...stroke, transform: `${transform} ${stroke.transform ?? ''}`.trim() }));

export const flippedAbout = (x: number, strokes: Stroke[]): Stroke[] =>
  transformed(`matrix(-1 0 0 1 ${2 * x} 0)`, strokes);

type Corner = [number, number];

const CURVE_PIECES = 12;

/** The corners along a path of absolute M, L and C commands. */
function cornersOf(path: string): Corner[] {
  const corners: Corner[] = [];
  for (const [, command, numbers = ''] of path.matchAll(/([MLC])([^MLCZ]+)/g)) {
    const pairs = numbers.trim().split(' ');
    const points = pairs.map((pair) => pair.split(',').map(Number) as Corner);
    if (command !== 'C') {
      corners.push(...points);
      continue;
    }
    const pulls = [...corners.slice(-1), ...points];
    for (let piece = 1; piece <= CURVE_PIECES; piece++) {
      const [on, left] = [piece / CURVE_PIECES, 1 - piece / CURVE_PIECES];
      const weights = [left ** 3, 3 * left ** 2 * on, 3 * left * on ** 2, on ** 3];
      const along = (axis: 0 | 1): number =>
        pulls.reduce((sum, pull, index) => sum + pull[axis] * (weights[index] ?? 0), 0);
      corners.push([along(0), along(1)]);
    }
  }
  return corners;
}

/** Whether a closed path of absolute M, L and C commands surrounds a point. */
export function surrounds(path: string, x: number, y: number): boolean {
  const corners = cornersOf(path);
  const crossed = corners.filter(([fromX, fromY], index) => {
    const [toX, toY] = corners.at(index - 1) ?? [fromX, fromY];
    return fromY > y !== toY > y && x < fromX + ((y - fromY) / (toY - fromY)) * (toX - fromX);
  });
  return crossed.length % 2 === 1;
}

/** Evenly spaced points from one end of such a path to the other. */
export function alongPath(path: string, count: number): Corner[] {
  const corners = cornersOf(path);
  let total = 0;
  const legs = corners.slice(1).map((to, index) => {
    const from = corners[index] ?? to;
    const start = total;
    total += Math.hypot(to[0] - from[0], to[1] - from[1]);
    return { from, to, start, end: total };
  });
  const distances = Array.from({ length: count }, (_, index) => (total * index) / count);
  return legs.flatMap(({ from, to, start, end }) =>
    distances
      .filter((distance) => distance >= start && distance < end)
      .map((distance): Corner => {
        const share = (distance - start) / (end - start);
        return [from[0] + (to[0] - from[0]) * share, from[1] + (to[1] - from[1]) * share];
      }),
  );
}
