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

/** A flat chest from the side. A sign may change the outline of its middle. */
function chestWall(middle = 'C33.4,22 33.4,29 32.4,35'): Stroke[] {
  const d = `M22,2 C25,8 30,11 32,17 ${middle} C31.6,39 31,42 31,46`;
  return [skin(`${d} L4,46 L4,2 Z`), edge(d)];
}

const CHEST_DENT = 'C33,22 26,22 26,26 C26,30 33,30 32.4,35';

const tipOf = (state: SideState): string => (state === 'natural' ? NIPPLE : ROUND_TIP);

const onSkin = (state: SideState, ...sign: Stroke[]): Stroke[] =>
  state === 'flat' ? [...chestWall(), ...transformed('translate(-1.5 -3)', sign)] : [...breast(tipOf(state)), ...sign];

const heatWaves = (...feet: [number, number][]): Stroke =>
  line(feet.map(([x, y]) => `M${x},${y} c-4,-4 4,-6 0,-10 c-1.2,-1.2 -1.2,-2.4 0,-4`).join(' '));

const THERMOMETER = 'M16,9 a5,5 0 0 1 10,0 V29.5 a8.5,8.5 0 1 1 -10,0 Z';

const SIGN_STROKES: Record<Sign, (state: SideState) => Stroke[]> = {
  lump: (state) => onSkin(state, solid(circle(20, 28.5, 9.5), 0.3), solid(circle(20, 28.5, 6))),
  dimpling: (state) =>
    state === 'flat'
      ? [
          ...chestWall(CHEST_DENT),
          line(`M32,17 ${CHEST_DENT}`, 2.6),
          line('M24,20.5 L20.5,15.5 M21.5,24 L15,21.5 M21.5,28 L15,30.5 M24,31.5 L20.5,36.5', 1.8),
        ]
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
          ...chestWall(),
          { ...line('M33,11 C40,14 46,18 46,26 C46,34 40,38 35,41'), dash: '3 4' },
          line('M27,26 H41 M37.5,22.5 L41,26 L37.5,29.5'),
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
      ? [...chestWall(), edge('M12,20 C18,23 26,24 33,23.5'), drop(40, 24)]
      : [...breast(tipOf(state)), drop(42, 32.5)],
  heat: (state) =>
    state === 'flat'
      ? [
          ...chestWall(),
          solid('M31,16 C33,22 33,30 31,39 C10,39 10,16 31,16 Z', 0.55),
          heatWaves([38.5, 33], [44.5, 31]),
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
