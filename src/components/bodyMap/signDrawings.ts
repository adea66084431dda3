/** One drawing for each sign, 48 units square: the body in quiet ink, and the sign alone in the accent. */
import type { SideState, Sign } from '@/rules';

import { circle, transformed, type Drawing, type Stroke } from './drawing';

const skin = (d: string): Stroke => ({ d, fill: 'figureShade' });
const edge = (d: string): Stroke => ({ d, stroke: 'figureLine', width: 1.4 });
const line = (d: string, width = 2): Stroke => ({ d, stroke: 'primary', width });
const solid = (d: string, opacity?: number): Stroke => ({ d, fill: 'primary', opacity });
const spots = (...all: [number, number, number][]): Stroke => solid(all.map((spot) => circle(...spot)).join(' '));
const drop = (x: number, y: number): Stroke =>
  solid(`M${x},${y} c2,3.5 4.6,6 4.6,9 a4.6,4.6 0 0 1 -9.2,0 c0,-3 2.6,-5.5 4.6,-9 Z`);

const SLOPE = 'C12,11 27,14 35,22';
const NIPPLE = 'C36,23 36.6,24 37,25 C42,23.6 42.4,30 37.4,29.4 C37.4,30.6 37.2,31.8 36.6,33';
const ROUND_TIP = 'C38,25 38.2,29.6 36.6,33';
const TURNED_IN = 'C36.6,24 35,25 32,25 C28,25 28,30 32,30 C35,30 37.4,30.6 36.6,33';
const DENT = 'C19,13 17.5,20 21,21.4 C24,22.4 26,16.6 30,18.4';

/** A breast from the side. A sign may change the outline of its slope or its tip. */
function breast(tip: string, slope = SLOPE): Stroke[] {
  const d = `M9,2 ${slope} ${tip} C32,44 19,45 10,40.5 L10,46`;
  return [skin(`${d} L2,46 L2,2 Z`), edge(d)];
}

const PATCH = 'M12,4 H36 a8,8 0 0 1 8,8 V36 a8,8 0 0 1 -8,8 H12 a8,8 0 0 1 -8,-8 V12 a8,8 0 0 1 8,-8 Z';
const CHEST_WALL = [skin(PATCH), edge(PATCH)];
const SCAR = edge('M11,35 L37,39 M16.3,33.8 l-0.6,4 M24.3,35 l-0.6,4 M32.3,36.2 l-0.6,4');

const tipOf = (state: SideState): string => (state === 'natural' ? NIPPLE : ROUND_TIP);

/** A sign drawn for the middle of a breast. On a flat side it moves above the scar. */
const onSkin = (state: SideState, ...sign: Stroke[]): Stroke[] =>
  state === 'flat'
    ? [...CHEST_WALL, SCAR, ...transformed('translate(4 -9)', sign)]
    : [...breast(tipOf(state)), ...sign];

const heatWaves = (...feet: [number, number][]): Stroke =>
  line(feet.map(([x, y]) => `M${x},${y} c-4,-4 4,-6 0,-10 c-1.2,-1.2 -1.2,-2.4 0,-4`).join(' '));

const THERMOMETER = 'M16,9 a5,5 0 0 1 10,0 V29.5 a8.5,8.5 0 1 1 -10,0 Z';

const SIGN_STROKES: Record<Sign, (state: SideState) => Stroke[]> = {
  lump: (state) => onSkin(state, solid(circle(20, 28.5, 9.5), 0.3), solid(circle(20, 28.5, 6))),
  dimpling: (state) =>
    state === 'flat'
      ? onSkin(
          state,
          solid(circle(20, 28, 2)),
          line(
            'M20,23 q1,-3 0,-6 M24.5,25.5 q3,-1 5,-4 M24.5,30.5 q2,2 6,3 M20,33 q-1,2 0,5 M15.5,30.5 q-3,1 -5,4 M15.5,25.5 q-2,-2 -6,-3',
          ),
        )
      : [
          ...breast(tipOf(state), `C10,6 13,9 16,11 ${DENT} C32,19.4 33.6,20.6 35,22`),
          line(`M16,11 ${DENT}`, 2.6),
          line('M14.5,21 L9,23 M17.5,25 L14,30.5 M22.5,26 L23.5,32.5 M26.5,23.5 L30.5,27.5', 1.8),
        ],
  rash: (state) =>
    onSkin(
      state,
      spots([13, 23, 2], [19.5, 21, 1.5], [25.5, 24, 2.1], [30.5, 28.5, 1.5], [10, 29.5, 1.4], [18, 28, 2.3]),
      spots([24.5, 30.5, 1.5], [14.5, 34.5, 1.8], [21, 36, 1.4], [28, 35, 1.7]),
    ),
  shape: (state) =>
    state === 'flat'
      ? [
          skin('M12,2 C15,14 16,30 13,46 L2,46 L2,2 Z'),
          edge('M12,2 C15,14 16,30 13,46'),
          { ...line('M18,5 C22,11 37,13 37,25 C37,36 23,38 18,44'), dash: '3 4' },
          line('M20,25 H31 M27.5,21.5 L31,25 L27.5,28.5'),
        ]
      : [
          skin('M9,2 C10,12 23,18 25,26 C25,34 16,37 10,35 L10,46 L2,46 L2,2 Z'),
          edge('M9,2 C10,12 23,18 25,26 C25,34 16,37 10,35 L10,46'),
          { ...line('M15,5 C23,12 43,16 44,28 C44,42 27,47 15,42'), dash: '3 4' },
          line('M29,28 H39 M35.5,24.5 L39,28 L35.5,31.5'),
        ],
  nipple_in: () => [
    ...breast(TURNED_IN),
    line(`M35,22 ${TURNED_IN}`, 2.2),
    line('M47,27.5 H38.5 M42,24 L38.5,27.5 L42,31'),
  ],
  fluid: (state) =>
    state === 'flat'
      ? [...CHEST_WALL, ...transformed('translate(0 -20)', [SCAR]), drop(24, 23)]
      : [...breast(tipOf(state)), drop(42, 32.5)],
  heat: (state) =>
    state === 'flat'
      ? [
          ...CHEST_WALL,
          solid('M9,32 a15,9 0 1 0 30,0 a15,9 0 1 0 -30,0 Z', 0.5),
          SCAR,
          heatWaves([17, 22], [24, 22], [31, 22]),
        ]
      : [
          ...breast(tipOf(state)),
          solid(
            'M25,16 C29,18 32,19.8 34.5,22.5 C37,25 37.4,29.6 36,32.7 C33,39 28,42 22,42.2 C13,37 13,21 25,16 Z',
            0.55,
          ),
          heatWaves([30, 15.5], [37, 17.5], [44, 20]),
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
