import { HAND_REACH } from './hand';
import { degrees, mix, mixPoints, type Point, progress, toward } from './motion';
import { xy } from './svg';

/** Each part's direction in degrees: 0 hangs down, and 90 points away from her body. */
export type ArmPose = Record<'upper' | 'fore' | 'hand', number>;

export const HANGING: ArmPose = { upper: 10, fore: 7, hand: 4 };
export const ON_HIP: ArmPose = { upper: 37, fore: -34, hand: -42 };
export const HALF_RAISED: ArmPose = { upper: 30, fore: 12, hand: 8 };
export const RAISED: ArmPose = { upper: 152, fore: 200, hand: 208 };
export const BEHIND_HEAD: ArmPose = { upper: 150, fore: 277, hand: 290 };

const UPPER_ARM = 158;
const FOREARM = 132;
const SHOULDER: Point = [100, 290];
const LIFTED_SHOULDER: Point = [92, 272];

export interface Joints {
  shoulder: Point;
  elbow: Point;
  wrist: Point;
  /** 0 with the arm down, 1 with it overhead. */
  lift: number;
}

export function joints(pose: ArmPose): Joints {
  const lift = progress(pose.upper, 45, 150);
  const shoulder = mixPoints(SHOULDER, LIFTED_SHOULDER, lift);
  const elbow = toward(shoulder, pose.upper, UPPER_ARM);
  return { shoulder, elbow, wrist: toward(elbow, pose.fore, FOREARM), lift };
}

/** The pose that puts the finger pads on a point across her chest, with the elbow low. */
export function reach([x, y]: Point): ArmPose {
  const lower = FOREARM + HAND_REACH;
  const distance = Math.hypot(x - SHOULDER[0], y - SHOULDER[1]);
  const bearing = degrees(Math.atan2(x - SHOULDER[0], y - SHOULDER[1]));
  const corner = (near: number, far: number): number =>
    degrees(Math.acos((near ** 2 + distance ** 2 - far ** 2) / (2 * near * distance)));
  const fore = bearing - corner(lower, UPPER_ARM);
  // A little bend at the wrist, offset in the forearm so that the pads stay on the point.
  return { upper: bearing + corner(UPPER_ARM, lower), fore: fore + 4, hand: fore - 7 };
}

/** A limb with round ends, swelling to its middle radius a third of the way along. */
function limb(from: Point, to: Point, angle: number, [start, middle, end]: [number, number, number]): string {
  const belly = mixPoints(from, to, 0.33);
  const neck = mixPoints(from, to, 0.7);
  const edge = (turn: number): string[] => [
    xy(toward(from, angle + turn, start)),
    xy(toward(belly, angle + turn, middle)),
    xy(toward(neck, angle + turn, mix(middle, end, 0.85))),
    xy(toward(to, angle + turn, end)),
  ];
  const [a, b, c, d] = edge(-90);
  const [h, g, f, e] = edge(90);
  return `M${a}C${b} ${c} ${d}A${end},${end} 0 0 0 ${e}C${f} ${g} ${h}A${start},${start} 0 0 0 ${a}Z`;
}

export function armShapes(pose: ArmPose): { upper: string; fore: string } {
  const { shoulder, elbow, wrist } = joints(pose);
  return {
    upper: limb(shoulder, elbow, pose.upper, [27, 28, 18]),
    fore: limb(elbow, wrist, pose.fore, [18, 24, 11]),
  };
}
