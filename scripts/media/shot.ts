/** Turns one moment of a scene, drawn facing her right side, into a frame that shows either side as in a mirror. */
import type { Side } from '../../src/rules/types';
import { type Point, radians } from './motion';
import { box, faded, FRAME, group, INK, mirrored, shape, stroke, xy } from './svg';

export const FONT = { family: 'Inter', file: '@expo-google-fonts/inter/600SemiBold/Inter_600SemiBold.ttf' };

const TONES = {
  side: { fill: INK.line, text: INK.panel },
  hand: { fill: INK.accent, text: INK.panel },
  touch: { fill: INK.touch, text: INK.panel },
  forbid: { fill: INK.forbid, text: INK.panel },
  quiet: { fill: INK.panel, text: INK.line },
  bare: { fill: 'none', text: INK.text },
} as const;

export interface Label {
  /** The words for her right side. For the left, "right" and "left" change places. */
  text: string;
  at: Point;
  tone: keyof typeof TONES;
  pointsTo?: Point;
  opacity?: number;
}

export interface Shot {
  art: string;
  labels: Label[];
}

/** The point of the drawing at the frame's centre, with the zoom and the turn in degrees. */
export type Camera = Record<'x' | 'y' | 'zoom' | 'turn', number>;

export function through({ x, y, zoom, turn }: Camera, art: string): string {
  return group(`translate(0 ${FRAME / 2}) rotate(${turn}) scale(${zoom}) translate(${-x} ${-y})`, art);
}

/** Where a point of the drawing falls in the frame. */
export function seen({ x, y, zoom, turn }: Camera, point: Point): Point {
  const [across, down] = [(point[0] - x) * zoom, (point[1] - y) * zoom];
  const [sin, cos] = [Math.sin(radians(turn)), Math.cos(radians(turn))];
  return [across * cos - down * sin, FRAME / 2 + across * sin + down * cos];
}

const SWAPPED: Record<string, string> = { right: 'left', left: 'right', Right: 'Left', Left: 'Right' };

function drawLabel({ text, at, tone, pointsTo, opacity = 1 }: Label, side: Side): string {
  const place = ([x, y]: Point): Point => [side === 'right' ? -x : x, y];
  const words = side === 'right' ? text : text.replace(/right|left/gi, (word) => SWAPPED[word] ?? word);
  const [x, y] = place(at);
  const width = words.length * 15.4 + 34;
  const colours = TONES[tone];
  return faded(
    opacity,
    (pointsTo ? stroke(`M${xy([x, y])} ${xy(place(pointsTo))}`, colours.fill, 3) : '') +
      shape(box(x - width / 2, y - 25, width, 50, 22), colours.fill) +
      `<text x="${x}" y="${y + 10}" fill="${colours.text}">${words}</text>`,
  );
}

export function frameSvg({ art, labels }: Shot, side: Side): Buffer {
  return Buffer.from(
    `<svg xmlns="http://www.w3.org/2000/svg" viewBox="${-FRAME / 2} 0 ${FRAME} ${FRAME}" stroke-linecap="round"
      stroke-linejoin="round" font-family="${FONT.family}" font-weight="600" font-size="29" text-anchor="middle">
      ${shape(box(-FRAME / 2, 0, FRAME, FRAME, 0), INK.ground)}${side === 'right' ? mirrored(art) : art}
      ${labels.map((label) => drawLabel(label, side)).join('')}</svg>`,
  );
}
