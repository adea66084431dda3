import { type Point, toward } from './motion';
import { disc, group, INK, merged, shape, stroke, xy } from './svg';

/** From the wrist to the middle finger's pad. */
export const HAND_REACH = 76;

/** A rounded, tapering digit. */
export function digit(base: Point, angle: number, length: number, radius: number): string {
  const end = toward(base, angle, length);
  const tip = radius * 0.86;
  return (
    `M${xy(toward(base, angle - 90, radius))}L${xy(toward(end, angle - 90, tip))}` +
    `A${tip},${tip} 0 0 0 ${xy(toward(end, angle + 90, tip))}L${xy(toward(base, angle + 90, radius))}` +
    `A${radius},${radius} 0 0 0 ${xy(toward(base, angle - 90, radius))}Z`
  );
}

// The wrist is at the origin, the fingers point to +y and the thumb is toward -x.
const PALM = 'M-11,-2 C-13,10 -19,20 -17,46 L20,44 C21,24 13,10 11,-2 Z';
const THUMB = ['M-10,2 C-18,10 -24,20 -27,29 L-14,36 Z', digit([-21, 27], -20, 21, 5.4)];
const LITTLE_FINGER = digit([16, 42], 13, 27, 4.2);
const MIDDLE_FINGERS = [
  { x: -12, length: 34 },
  { x: -2.2, length: 39 },
  { x: 7.6, length: 35 },
];

export function handShapes(): string[] {
  return [PALM, ...THUMB, LITTLE_FINGER, ...MIDDLE_FINGERS.map(({ x, length }) => digit([x, 44], 0, length, 5.2))];
}

export const FINGER_GAPS = stroke('M-7.1,50V79 M2.7,50V80 M12.6,49V56', INK.line, 1.4);

const PADS = MIDDLE_FINGERS.map(
  ({ x, length }) =>
    shape(disc([x, 37 + length], 4.3, 7), INK.touch) + stroke(`M${x - 2.5},${26 + length}h5 m-5,-11h5`, INK.line, 0.8),
).join('');

/** The working hand, palm forward with the fingers up, to show where its pads are. */
export function openPalm(): string {
  const creases = stroke('M-4,4 Q-2,24 -16,33 M19,33 Q6,31 -6,41 M-15,36 Q0,28 12,18', INK.line, 1);
  const wrist = 'M-11,0 L-12,-16 H12 L11,0Z';
  return group('scale(1 -1)', merged([wrist, ...handShapes()], INK.workingArm, 1.4) + FINGER_GAPS + creases + PADS);
}
