/** One small drawing for each sign: the body in quiet ink, and the sign alone in the accent. */
import type { SideState, Sign } from '@/rules';

import { circle, type Drawing, type Stroke } from './drawing';

const skin = (d: string): Stroke => ({ d, fill: 'figureShade' });
const edge = (d: string): Stroke => ({ d, stroke: 'figureLine', width: 1.4 });
const line = (d: string, width = 2): Stroke => ({ d, stroke: 'primary', width });
const solid = (d: string, opacity?: number): Stroke => ({ d, fill: 'primary', opacity });
const spots = (...all: [number, number, number][]): Stroke => solid(all.map((spot) => circle(...spot)).join(' '));

const FRONT = 'M11,4 C11,12 5,18 5,27 C5,38 13,45 24,45 C35,45 43,38 43,27 C43,18 37,12 37,4';
const FLAT_FRONT = 'M4,4 C4,14 8,18 9,26 C10,33 10,39 10,45 M38,45 C38,39 38,33 39,26 C40,18 44,14 44,4';

const FRONTS: Record<SideState, Stroke[]> = {
  natural: [skin(FRONT), edge(`${FRONT} ${circle(24, 31, 4.6)}`), { d: circle(24, 31, 1.6), fill: 'figureLine' }],
  reconstructed: [skin(FRONT), edge(FRONT), { ...edge(circle(24, 31, 4.2)), dash: '0.1 3.2' }],
  flat: [skin(FLAT_FRONT.replace(' M', ' L')), edge(`${FLAT_FRONT} M15,32 C20,35 27,36 33,35`)],
};

/** The breast from the side, with this stretch of outline where the nipple is. */
function profile(tip: string): Stroke[] {
  const d = `M11,3 C14,11 26,15 32,21 ${tip} C30,39 21,42 12,39 L12,45`;
  return [skin(`${d} L4,45 L4,3 Z`), edge(d)];
}

const drop = (x: number, y: number): Stroke =>
  solid(`M${x},${y} c2,3.5 4.6,6 4.6,9 a4.6,4.6 0 0 1 -9.2,0 c0,-3 2.6,-5.5 4.6,-9 Z`);

const THERMOMETER = 'M16,9 a5,5 0 0 1 10,0 V29.5 a8.5,8.5 0 1 1 -10,0 Z';

const SIGN_STROKES: Record<Sign, (state: SideState) => Stroke[]> = {
  lump: (state) => [...FRONTS[state], solid(circle(30, 18, 8.5), 0.3), solid(circle(30, 18, 5.5))],
  dimpling: (state) => [
    ...FRONTS[state],
    line('M19,17 Q24,22 29,17', 2.6),
    line('M24,8 V14 M16,9.5 L19.5,13.5 M32,9.5 L28.5,13.5 M11.5,20 L15.5,19.5 M36.5,20 L32.5,19.5', 1.7),
  ],
  rash: (state) => [
    ...FRONTS[state],
    spots([17, 22, 2], [23, 20.5, 1.5], [29, 22.5, 2.2], [34, 27, 1.5], [13.5, 28, 1.6], [20, 15, 1.5], [27, 15, 1.9]),
    spots([33.5, 19, 1.3], [14.5, 17, 1.1], [23.5, 10.5, 1.1], [18, 39, 1.3], [29.5, 39.5, 1.5]),
  ],
  shape: (state) => [
    ...(state === 'flat'
      ? [skin('M11,3 C14,14 16,28 12,45 L4,45 L4,3 Z'), edge('M11,3 C14,14 16,28 12,45')]
      : [
          skin('M11,3 C12,12 22,18 23,26 C23,33 17,36 12,35 L12,45 L4,45 L4,3 Z'),
          edge('M11,3 C12,12 22,18 23,26 C23,33 17,36 12,35 L12,45'),
        ]),
    { ...line('M16,6 C24,12 43,16 44,28 C44,41 28,46 16,42'), dash: '3 4' },
    line('M27.5,28 H38 M34.5,24.5 L38,28 L34.5,31.5'),
  ],
  nipple_in: () => [
    ...profile('C33,23 32,24 29,24.5 C25,25 25,29.5 29,30 C32,30.5 33,31 32.5,33'),
    line('M32,21 C33,23 32,24 29,24.5 C25,25 25,29.5 29,30 C32,30.5 33,31 32.5,33', 2.4),
    line('M46,27.3 H36 M39.5,23.8 L36,27.3 L39.5,30.8'),
  ],
  fluid: (state) =>
    state === 'flat'
      ? [...FRONTS.flat, drop(24, 32)]
      : [...profile('C33,22 33.5,23 34,24 C40,22.5 40,30 34,29 C33.8,30.5 33.3,32 32.5,33'), drop(40, 31.5)],
  heat: (state) => [
    ...FRONTS[state],
    solid('M10,25 C10,19 17,18 24,18 C31,18 38,19 38,25 C38,34 33,40 24,40 C15,40 10,34 10,25 Z', 0.4),
    line([17, 24, 31].map((x) => `M${x},22 c-4,-5 4,-7 0,-12 c-1.6,-2 -1.4,-4 0,-6`).join(' ')),
  ],
  fever: () => [
    skin(THERMOMETER),
    edge(THERMOMETER),
    solid(circle(21, 36.4, 5.2)),
    line('M21,34 V11', 3.6),
    line('M31,10 H38 M31,17 H35 M31,24 H38'),
  ],
};

export const signDrawing = (sign: Sign, state: SideState): Drawing => ({
  frame: [0, 0, 48, 48],
  shapes: SIGN_STROKES[sign](state),
});
