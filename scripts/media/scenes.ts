/** What each chapter shows at a time in seconds from its start, for her right side. */
import type { ChapterId } from '../../src/components/guide/chapters';
import { BEHIND_HEAD, HALF_RAISED, HANGING, joints, ON_HIP, RAISED, reach } from './arm';
import { openPalm } from './hand';
import { along, blend, ease, mix, mixPoints, type Point, progress, toward, trace } from './motion';
import { pressure } from './pressure';
import { badge, BED, BLANKET, EYE, NO_PINCH, shower } from './scenery';
import { type Camera, type Label, seen, type Shot, through } from './shot';
import { box, disc, faded, group, INK, polyline, shape, stroke } from './svg';
import { type Pose, RIGHT_NIPPLE, woman } from './woman';

const STANDING: Camera = { x: 0, y: 386, zoom: 0.98, turn: 0 };
const ARMS_UP: Camera = { x: 0, y: 272, zoom: 0.94, turn: 0 };
const ON_BED: Camera = { x: 0, y: 350, zoom: 0.88, turn: -90 };
const UPPER_BODY: Camera = { x: -20, y: 300, zoom: 1.4, turn: 0 };
const CHEST: Camera = { x: -30, y: 362, zoom: 2.15, turn: 0 };

const SIDE_LABELS: Label[] = [
  { text: 'Your right', at: [-250, 676], tone: 'side' },
  { text: 'Your left', at: [256, 676], tone: 'quiet' },
];
const FEELING_LABELS: Label[] = [
  { text: 'Your right side', at: [-214, 676], tone: 'side' },
  { text: 'Left hand', at: [256, 676], tone: 'hand' },
];

const AREA = 'M-6,280 C-30,270 -60,272 -84,270 C-100,268 -116,272 -114,290 C-104,330 -112,370 -108,400 L-96,444 H-6 Z';
const AREA_EDGE: Point[] = [
  [-20, 288],
  [-100, 286],
  [-94, 432],
  [-16, 432],
  [-20, 288],
];
const ARMPIT: Point = [-103, 304];
const FIRST_SPOT: Point = [-84, 350];
const STRIP_XS = [-98, -81, -64, -47, -30, -13];
const STRIPS: Point[] = STRIP_XS.flatMap((x, strip): Point[] => {
  const ends: Point[] = [
    [x, 284],
    [x, 436],
  ];
  return strip % 2 ? ends.reverse() : ends;
});

const STRIP_ARROWS = STRIP_XS.map((x, strip) =>
  stroke(`M${x - 5},342 l5,${strip % 2 ? -7 : 7} l5,${strip % 2 ? 7 : -7}`, INK.touch, 2.2),
).join('');

const circling = (centre: Point, time: number, radius = 6, perSecond = 1.25): Point =>
  toward(centre, time * perSecond * 360, radius);
const dashed = (d: string, time: number): string =>
  stroke(d, INK.touch, 3, `stroke-dasharray="3 9" stroke-dashoffset="${-time * 12}"`);
const tinted = (d: string): string => faded(0.22, shape(d, INK.touch));

function lying(camera: Camera, pose: Partial<Pose>): string {
  return through(camera, BED + woman({ right: BEHIND_HEAD, left: HANGING, feeling: true, cover: BLANKET, ...pose }));
}

function looking(camera: Camera, arms: Pose['left'], time: number): Shot {
  const onSkin = dashed(box(-122, 300, 244, 150, 44), time);
  return {
    art: through(camera, woman({ right: arms, left: arms, onSkin })) + badge([-282, 78], 54, EYE),
    labels: SIDE_LABELS,
  };
}

function lieDown(time: number): Shot {
  const camera = blend(ON_BED, UPPER_BODY, ease(time, 5.4, 7));
  const right = blend(HANGING, BEHIND_HEAD, ease(time, 0.6, 2.4));
  const left = blend(HANGING, reach(FIRST_SPOT), ease(time, 2.6, 4.2));
  const [elbowX, elbowY] = joints(right).elbow;
  const opacity = 1 - progress(time, 5.2, 5.5);
  return {
    art: lying(camera, { right, left }),
    labels: [
      { text: 'Right arm', at: [60, 660], tone: 'side', pointsTo: seen(camera, [-elbowX, elbowY]), opacity },
      { text: 'Left hand', at: [-130, 60], tone: 'hand', pointsTo: seen(camera, joints(left).wrist), opacity },
    ],
  };
}

function fingerPads(time: number): Shot {
  const camera = blend(UPPER_BODY, CHEST, ease(time, 0, 1));
  const pads = (at: number): Point => {
    const centre = mixPoints(FIRST_SPOT, [-44, 350], progress(at, 1.5, 7));
    return circling(centre, at, 10 * ease(at, 0, 0.8), 0.8);
  };
  const onSkin = stroke(polyline(trace(pads, time)), INK.touch, 1.6);
  const palm = badge([222, 136], 118, group('translate(8 104) scale(2.2)', openPalm()));
  return {
    art: lying(camera, { left: reach(pads(time)), onSkin }) + palm,
    labels: [...FEELING_LABELS, { text: 'Pads, not tips', at: [218, 270], tone: 'touch' }],
  };
}

function pattern(time: number): Shot {
  const centre = (at: number): Point => along(STRIPS, progress(at, 0.3, 9.4));
  const trail = polyline(trace(centre, time));
  const onSkin =
    stroke(polyline(STRIPS), INK.line, 1.4, 'stroke-dasharray="1 5"') +
    stroke(trail, INK.touch, 18, 'opacity=".2"') +
    stroke(trail, INK.touch, 2.2) +
    STRIP_ARROWS;
  return { art: lying(CHEST, { left: reach(circling(centre(time), time, 5, 2)), onSkin }), labels: FEELING_LABELS };
}

function wholeArea(time: number): Shot {
  const pads = circling(along(AREA_EDGE, progress(time, 0.3, 6.4)), time, 4, 2);
  const left = blend(reach(pads), HANGING, ease(time, 6.4, 7.4));
  const edge = (text: string, at: Point, point: Point, from: number): Label => ({
    text,
    at,
    tone: 'touch',
    pointsTo: seen(CHEST, point),
    opacity: progress(time, from, from + 0.3),
  });
  return {
    art: lying(CHEST, { left, onSkin: tinted(AREA) + stroke(AREA, INK.touch, 2) }),
    labels: [
      ...FEELING_LABELS,
      edge('Collarbone', [130, 110], [-36, 273], -1),
      edge('Armpit', [-280, 310], [-110, 306], 1.3),
      edge('Bra line', [-250, 600], [-84, 444], 3.2),
      edge('Breastbone', [200, 290], [-6, 336], 4.8),
    ],
  };
}

function armpit(time: number): Shot {
  const lowered = ease(time, 2, 3.6);
  const spot = mixPoints(ARMPIT, [-94, 326], lowered);
  const onSkin = tinted(disc(spot, 26)) + dashed(disc(spot, 26), time);
  const pose = { right: blend(BEHIND_HEAD, HALF_RAISED, lowered), left: reach(circling(spot, time)), onSkin };
  return { art: lying(UPPER_BODY, pose), labels: FEELING_LABELS };
}

function nipple(time: number): Shot {
  const camera = blend(UPPER_BODY, CHEST, ease(time, 0, 1.4));
  const onSkin = dashed(disc(RIGHT_NIPPLE, 25), time);
  const warned = progress(time, 2, 2.4);
  return {
    art:
      lying(camera, { right: HALF_RAISED, feeling: false, onSkin }) +
      badge([-262, 110], 70, group('scale(1.3)', EYE)) +
      faded(warned, badge([222, 100], 82, NO_PINCH, INK.forbid)),
    labels: [
      ...SIDE_LABELS,
      { text: 'Look', at: [-262, 204], tone: 'touch' },
      { text: 'Do not squeeze', at: [222, 204], tone: 'forbid', opacity: warned },
    ],
  };
}

function upright(time: number): Shot {
  const centre = (at: number): Point => {
    const share = progress(at, 0, 5);
    return toward([-58, mix(378, 392, share)], 180 + share * 900, mix(52, 6, share));
  };
  const feelingFor = Math.max(0, time - 1.6);
  const pose: Pose = {
    right: blend(HANGING, BEHIND_HEAD, ease(time, 0, 1.4)),
    left: blend(HANGING, reach(circling(centre(feelingFor), time, 4, 2)), ease(time, 0.4, 1.6)),
    feeling: true,
    onSkin: stroke(polyline(trace(centre, feelingFor)), INK.touch, 2.6),
  };
  return { art: shower(time) + through({ ...STANDING, y: 330, zoom: 1.2 }, woman(pose)), labels: FEELING_LABELS };
}

interface Scene {
  draw: (time: number) => Shot;
  /** The moment that illustrates the step in the text. */
  stillAt: number;
}

export const SCENES: Record<ChapterId, Scene> = {
  lookArmsDown: { draw: (time) => looking(STANDING, blend(HANGING, ON_HIP, ease(time, 3, 4.4)), time), stillAt: 6 },
  lookArmsUp: {
    draw: (time) =>
      looking(blend(STANDING, ARMS_UP, ease(time, 0, 1.8)), blend(ON_HIP, RAISED, ease(time, 0.2, 2.4)), time),
    stillAt: 4,
  },
  lieDown: { draw: lieDown, stillAt: 5 },
  fingerPads: { draw: fingerPads, stillAt: 6.6 },
  pressure: { draw: pressure, stillAt: 5 },
  pattern: { draw: pattern, stillAt: 8.6 },
  wholeArea: { draw: wholeArea, stillAt: 7.8 },
  armpit: { draw: armpit, stillAt: 5 },
  nipple: { draw: nipple, stillAt: 4 },
  upright: { draw: upright, stillAt: 6.4 },
};
