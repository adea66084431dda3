/** The three pressures, in a cut through the breast from skin to ribs. */
import { ease, type Point } from './motion';
import type { Shot } from './shot';
import { disc, group, INK, polyline, shape, stroke } from './svg';

const SKIN_Y = 300;
const RIBS_Y = 560;
const FINGER_X = 10;
const LEVELS = [
  { name: 'Light', dent: 16, feltAt: 352 },
  { name: 'Medium', dent: 70, feltAt: 440 },
  { name: 'Firm', dent: 136, feltAt: 520 },
];
const SECONDS_EACH = 3;

// Seen from the side, with the pad of the nearest finger at the origin.
const FINGER =
  'M-44,-12 C-50,-32 -36,-44 -14,-48 L70,-68 C110,-82 150,-108 196,-124 C250,-140 330,-146 420,-170 V-60 ' +
  'C340,-44 270,-36 214,-50 C170,-50 130,-26 84,-14 C50,-6 20,0 -12,0 C-30,0 -41,-3 -44,-12 Z';
const HAND =
  [2, 1, 0]
    .map((behind) =>
      group(
        `translate(${behind === 1 ? -18 : 0} ${-24 * behind}) rotate(${2.4 * behind})`,
        shape(FINGER, INK.workingArm, INK.line, 3.5),
      ),
    )
    .join('') +
  stroke('M-36,-34 Q-18,-28 2,-40 L0,-50 M66,-44 l6,18 M78,-48 l6,18', INK.line, 2) +
  stroke('M-26,-8 Q4,-3 44,-12', INK.touch, 10);

export function pressure(time: number): Shot {
  const pressing = LEVELS.map((_, index) => ease(time, index * SECONDS_EACH, index * SECONDS_EACH + 0.8));
  const between = (key: 'dent' | 'feltAt', rest: number): number =>
    LEVELS.reduce((value, level, index) => value + (level[key] - value) * (pressing[index] ?? 0), rest);
  const dent = between('dent', 0);
  const x = FINGER_X + 12 * Math.sin(time * 2 * Math.PI);

  /** A layer's top edge. Deeper layers give way less. */
  const layer = (y: number): Point[] =>
    Array.from({ length: 75 }, (_, step) => {
      const at = -370 + step * 10;
      const spread = at < x ? 120 : 210;
      const give = (RIBS_Y - y) / (RIBS_Y - SKIN_Y);
      return [at, y + give * (dent * Math.exp(-(((at - x) / spread) ** 2)) + (at / 90) ** 2)];
    });
  const below = (y: number, fill: string): string => shape(`${polyline(layer(y))} V720 H-370 Z`, fill);
  const ribs = [-300, -150, 0, 150, 300].map((at) => shape(disc([at, RIBS_Y + 40], 52, 26), INK.line));
  const feltAt = between('feltAt', 320);
  const current = Math.min(LEVELS.length - 1, Math.floor(time / SECONDS_EACH));

  return {
    art: [
      below(SKIN_Y, '#46688c'),
      below(390, INK.body),
      below(476, '#2a4058'),
      below(RIBS_Y, INK.bed),
      stroke(polyline(layer(SKIN_Y)), INK.line, 5),
      ...ribs,
      `<path d="${disc([x, feltAt], 84, 24)}" fill="${INK.touch}" fill-opacity=".3" stroke="${INK.touch}" stroke-width="3"/>`,
      group(`translate(${x} ${SKIN_Y + dent}) rotate(${5 - dent / 12})`, HAND),
    ].join(''),
    labels: [
      ...LEVELS.map(({ name, feltAt: y }, index) => ({
        text: name,
        at: [-256, y + 4] as const,
        tone: index === current ? ('touch' as const) : ('quiet' as const),
      })),
      { text: 'Skin', at: [-256, 274], tone: 'bare' },
      { text: 'Ribs', at: [0, 668], tone: 'bare' },
    ],
  };
}
