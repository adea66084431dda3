/** The figure, as someone facing her sees it: her right side is at -x. Each half is drawn at +x. */
import { type ArmPose, armShapes, joints } from './arm';
import { FINGER_GAPS, handShapes } from './hand';
import { mixPoints, type Point, progress, toward } from './motion';
import { bothSides, disc, faded, group, INK, merged, mirrored, shape, stroke, xy } from './svg';

export const RIGHT_NIPPLE: Point = [-58, 392];

const BREAST = 'M96,346 C101,362 106,378 105,394 C103,420 82,434 58,434 C38,434 20,424 13,406';

const HEAD =
  shape(disc([0, 80], 27, 23), INK.hair, INK.line) +
  shape('M-53,166 C-64,112 -36,84 0,84 C36,84 64,112 53,166 Z', INK.hair, INK.line) +
  bothSides(shape(disc([47, 166], 6, 11), INK.body, INK.line, 2.5)) +
  shape(
    'M-46,150 C-26,146 0,132 12,114 C22,132 34,144 46,150 C48,192 24,220 0,220 C-24,220 -48,192 -46,150 Z',
    INK.body,
    INK.line,
  ) +
  bothSides(
    stroke('M11,156 Q21,151 31,156 M12,169 Q21,162 31,168', INK.line, 2) + shape(disc([21, 169], 3.4), INK.line),
  ) +
  stroke('M-5,186 Q0,190 5,186 M-11,200 Q0,205 11,200', INK.line, 2);

const TROUSERS = shape(
  'M-99,568 Q0,592 99,568 C114,606 124,660 120,860 H6 L0,700 L-6,860 H-120 C-124,660 -114,606 -99,568 Z',
  INK.linen,
  INK.line,
);

/** Half the trunk. Its shoulder and armpit follow the arm. */
function trunk(pose: ArmPose): string {
  const { shoulder, elbow, lift } = joints(pose);
  const top = mixPoints([shoulder[0] + 6, shoulder[1] - 26], [shoulder[0] - 20, shoulder[1] - 14], lift);
  const underArm = toward(mixPoints(shoulder, elbow, 0.14 * lift), pose.upper - 90, 27 * progress(pose.upper, 20, 80));
  const bend = mixPoints([92, 320], [112, 312], lift);
  return (
    `M-4,200 H23 C23,222 22,238 34,246 C48,255 62,258 ${xy(top)} L${xy(underArm)} C${xy(bend)} 98,332 96,366 ` +
    'C94,420 79,462 79,496 C79,526 90,546 98,572 V600 H-4 Z'
  );
}

function chest(pose: ArmPose): string {
  const { lift } = joints(pose);
  const nipple: Point = [-RIGHT_NIPPLE[0], RIGHT_NIPPLE[1]];
  const breast =
    shape(`${BREAST} L40,340 Z`, INK.body) +
    stroke(BREAST, INK.line, 3) +
    stroke(disc(nipple, 10), INK.line, 1.6, 'opacity=".7"') +
    shape(disc(nipple, 3), INK.line);
  const collarbone = stroke(`M10,274 C28,266 48,${272 - 4 * lift} ${76 - 10 * lift},${272 - 6 * lift}`, INK.line, 2);
  const armpit = stroke('M98,276 C90,294 89,312 94,332', INK.line, 2);
  const armCrease = stroke('M92,322 Q92,334 96,346', INK.line, 2.5);
  return (
    faded(1 - progress(lift, 0, 0.4), armCrease) +
    faded(0.7, collarbone) +
    faded(0.7 * progress(lift, 0.6, 1), armpit) +
    breast
  );
}

function atWrist(pose: ArmPose, art: string): string {
  // The palm turns forward as the arm rises.
  const turn = 1 - 2 * progress(pose.hand, 70, 130);
  const width = Math.abs(turn) < 0.6 ? (turn < 0 ? -0.6 : 0.6) : turn;
  return group(`translate(${xy(joints(pose).wrist)}) rotate(${-pose.hand}) scale(${width} 1)`, art);
}

/** Edges first and fills after, so that the trunk and arms share one outline. */
function layers(pose: ArmPose): { edges: string; fills: string } {
  const { upper, fore } = armShapes(pose);
  const paint = (draw: (d: string) => string): string =>
    [trunk(pose), upper, fore].map(draw).join('') + atWrist(pose, handShapes().map(draw).join(''));
  return {
    edges: paint((d) => stroke(d, INK.line, 5)),
    fills: paint((d) => shape(d, INK.body)) + atWrist(pose, FINGER_GAPS),
  };
}

/** The arm that does the feeling. Its colour and outline grow out of the shoulder. */
function workingArm(pose: ArmPose): string {
  const { shoulder, elbow } = joints(pose);
  const { upper, fore } = armShapes(pose);
  const gradient = (id: string, from: string, to: string, end: number): string =>
    `<linearGradient id="${id}" gradientUnits="userSpaceOnUse" x1="${shoulder[0]}" y1="${shoulder[1]}" x2="${elbow[0]}" y2="${elbow[1]}">` +
    `<stop offset=".05" stop-color="${from}"/><stop offset="${end}" stop-color="${to}"/></linearGradient>`;
  return [
    gradient('edge', `${INK.line}00`, INK.line, 0.25),
    gradient('fill', INK.body, INK.workingArm, 0.8),
    stroke(upper, 'url(#edge)', 5),
    stroke(fore, INK.line, 5),
    shape(upper, 'url(#fill)'),
    atWrist(pose, merged(handShapes(), INK.workingArm, 2.5) + FINGER_GAPS),
    shape(fore, INK.workingArm),
  ].join('');
}

/** A hand on the hip lies in front of the trunk. */
function handInFront(pose: ArmPose): string {
  if (pose.hand > 0) return '';
  const hand = atWrist(pose, merged(handShapes(), INK.body, 2.5) + FINGER_GAPS);
  return hand + shape(armShapes(pose).fore, INK.body);
}

export interface Pose {
  right: ArmPose;
  left: ArmPose;
  /** Her left arm does the feeling: it is drawn in colour, over everything else. */
  feeling?: boolean;
  /** Drawn on her skin, under the feeling hand. */
  onSkin?: string;
  /** Drawn over her legs. */
  cover?: string;
}

export function woman({ right, left, feeling = false, onSkin = '', cover = '' }: Pose): string {
  const rightHalf = layers(right);
  const leftHalf = layers(left);
  const body = mirrored(rightHalf.edges) + leftHalf.edges + mirrored(rightHalf.fills) + leftHalf.fills;
  const navel = stroke('M0,520 q2,5 0,9', INK.line, 2, 'opacity=".7"');
  const leftArm = feeling ? workingArm(left) : handInFront(left);
  return [
    body,
    bothSides(stroke('M95,400 C91,436 80,464 80,496', INK.line, 2.5)),
    mirrored(chest(right)),
    chest(left),
    navel,
    TROUSERS,
    cover,
    HEAD,
    onSkin,
    mirrored(handInFront(right)),
    leftArm,
  ].join('');
}
