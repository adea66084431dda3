import { digit } from './hand';
import type { Point } from './motion';
import { box, disc, group, INK, merged, shape, stroke, xy } from './svg';

export const BED =
  shape(box(-250, 0, 500, 1200, 28), INK.bed, INK.scenery) +
  shape(box(-270, -26, 540, 30, 12), INK.linen, INK.scenery) +
  shape('M-150,46 Q0,28 150,46 Q172,140 150,236 Q0,252 -150,236 Q-172,140 -150,46 Z', INK.linen, INK.scenery);

export const BLANKET =
  shape('M-256,570 Q0,530 256,570 V1200 H-256 Z', INK.linen, INK.scenery) +
  stroke('M-256,630 Q0,590 256,630 M-70,700 Q-90,820 -60,960 M80,690 Q104,800 76,930', INK.scenery, 3);

export function shower(time: number): string {
  const jets = [-24, -12, 0, 12, 24].map((x, index) =>
    stroke(
      `M${x},22 L${x * 2.6},170`,
      INK.accent,
      3,
      `stroke-dasharray="10 20" stroke-dashoffset="${-time * 70 - index * 11}" opacity=".7"`,
    ),
  );
  const head = shape('M-36,10 Q0,-40 36,10 Z', INK.linen, INK.line);
  return (
    stroke('M212,84 C236,50 280,44 380,44', INK.line, 6) + group('translate(204 96) rotate(32)', head + jets.join(''))
  );
}

/** A round panel that holds a close-up or a sign. */
export function badge(centre: Point, radius: number, art: string, edge: string = INK.scenery): string {
  const ring = disc([0, 0], radius);
  const id = `badge${radius}`;
  return group(
    `translate(${xy(centre)})`,
    `<clipPath id="${id}"><path d="${ring}"/></clipPath>${shape(ring, INK.panel)}<g clip-path="url(#${id})">${art}</g>` +
      stroke(ring, edge, 5),
  );
}

export const EYE = stroke('M-34,0 Q0,-36 34,0 Q0,36 -34,0 Z', INK.touch, 4) + shape(disc([0, 0], 10), INK.touch);

/** A finger and thumb pinching, struck through. */
export const NO_PINCH =
  group(
    'translate(4 2)',
    merged(
      [
        'M90,-8 L40,-32 L14,-38 L4,-24 L24,-10 Q34,8 16,22 L22,40 L54,38 L90,44 Z',
        digit([16, -32], -86, 30, 10),
        digit([-14, -30], -52, 30, 9),
        digit([26, 30], -96, 34, 12),
        digit([-8, 26], -116, 30, 10),
      ],
      INK.workingArm,
      2.5,
    ),
  ) + stroke('M-60,-60 L60,60', INK.forbid, 7);
