/** Between a point on the map and the words that a clinician uses. The clock is read by someone facing her. */
import { MAP_GEOMETRY, onRightSide, type Landmark, type MapPoint } from './mapGeometry';
import type { Lesion } from './types';
import type { Side } from '../types';

/** An hour in each part of her right breast. Hours 12, 3, 6 and 9 lie between quadrants. */
const QUADRANT_HOURS = {
  upper_outer: 10,
  upper: 12,
  upper_inner: 2,
  outer: 9,
  inner: 3,
  lower_outer: 8,
  lower: 6,
  lower_inner: 4,
};
type Quadrant = keyof typeof QUADRANT_HOURS;

export const DISTANCES = ['near_nipple', 'midway', 'near_edge'] as const;
type Distance = (typeof DISTANCES)[number];

export type Region = Quadrant | Landmark;
export const isQuadrant = (region: Region): region is Quadrant => region in QUADRANT_HOURS;

interface MarkPosition {
  side: Side;
  /** Null on the breast itself, away from the nipple. Only there do the other three name the place. */
  landmark: Landmark | null;
  hour: number;
  quadrant: Quadrant;
  distance: Distance;
}

const HOUR_ANGLE = Math.PI / 6;

// Distances are shares of the breast's radius.
const NIPPLE_REACH = 0.15;
const NEAR_NIPPLE_REACH = 1 / 3;
const MIDWAY_REACH = 2 / 3;
/** A mark on the drawn outline belongs to the breast. */
const EDGE_REACH = 1.06;
const RING_MIDDLES: Record<Distance, number> = { near_nipple: 0.25, midway: 0.5, near_edge: 0.85 };

// Where the regions around the breast meet, on her right side.
const MARGIN = 0.04;
const FLANK_X = 0.36;
const SHOULDER_X = 0.42;
const NECK_X = 0.6;
const NECK_Y = 0.06;
const ARMPIT_END_Y = 0.52;
const FOLD_Y = 0.78;
const BREASTBONE_END_Y = 0.93;

const LANDMARK_MIDDLES: Record<Landmark, MapPoint> = {
  nipple: MAP_GEOMETRY.right.nipple,
  armpit: MAP_GEOMETRY.right.armpit,
  collarbone: { x: 0.55, y: 0.165 },
  upper_chest: { x: 0.7, y: 0.31 },
  breastbone: { x: 0.88, y: 0.7 },
  below_breast: { x: 0.55, y: 0.935 },
  flank: { x: 0.255, y: 0.54 },
  neck: { x: 0.8, y: 0.03 },
  arm: { x: 0.18, y: 0.1 },
};

function quadrantOf(side: Side, hour: number): Quadrant {
  if (hour === 12) return 'upper';
  if (hour === 6) return 'lower';
  const half = hour > 6 === (side === 'right') ? 'outer' : 'inner';
  if (hour === 3 || hour === 9) return half;
  return hour < 3 || hour > 9 ? `upper_${half}` : `lower_${half}`;
}

function distanceOf(reach: number): Distance {
  if (reach < NEAR_NIPPLE_REACH) return 'near_nipple';
  return reach < MIDWAY_REACH ? 'midway' : 'near_edge';
}

/** Takes a point of her right side. One beside the body, as older marks can be, gets the nearest region. */
function landmarkOf({ x, y }: MapPoint, reach: number): Landmark | null {
  const { armpit, collarboneY, breastboneX } = MAP_GEOMETRY.right;
  if (reach < NIPPLE_REACH) return 'nipple';
  if (reach <= EDGE_REACH) return null;
  if (Math.hypot(x - armpit.x, y - armpit.y) <= armpit.radius + MARGIN) return 'armpit';
  if (x < SHOULDER_X && y < collarboneY + MARGIN) return 'arm';
  if (x < armpit.x && y < armpit.y) return 'arm';
  if (y < NECK_Y) return x < NECK_X ? 'arm' : 'neck';
  if (y < collarboneY + MARGIN) return 'collarbone';
  if (x > breastboneX - 2 * MARGIN && y < BREASTBONE_END_Y) return 'breastbone';
  if (y > FOLD_Y) return 'below_breast';
  if (x < FLANK_X) return y < ARMPIT_END_Y ? 'armpit' : 'flank';
  return y < ARMPIT_END_Y ? 'upper_chest' : 'breastbone';
}

export function describeMark({ side, x, y }: Pick<Lesion, 'side' | 'x' | 'y'>): MarkPosition {
  const { nipple, breastRadius } = MAP_GEOMETRY[side];
  const hour = Math.round(Math.atan2(x - nipple.x, nipple.y - y) / HOUR_ANGLE + 12) % 12 || 12;
  const reach = Math.hypot(x - nipple.x, y - nipple.y) / breastRadius;
  return {
    side,
    hour,
    quadrant: quadrantOf(side, hour),
    distance: distanceOf(reach),
    landmark: landmarkOf(onRightSide(side, { x, y }), reach),
  };
}

export function pointAt(side: Side, hour: number, distance: Distance): MapPoint {
  const { nipple, breastRadius } = MAP_GEOMETRY[side];
  const radius = RING_MIDDLES[distance] * breastRadius;
  return { x: nipple.x + radius * Math.sin(hour * HOUR_ANGLE), y: nipple.y - radius * Math.cos(hour * HOUR_ANGLE) };
}

export const landmarkPoint = (side: Side, landmark: Landmark): MapPoint =>
  onRightSide(side, LANDMARK_MIDDLES[landmark]);

/** A point that `describeMark` puts in this region. */
export function pointIn(side: Side, region: Region, distance: Distance): MapPoint {
  if (!isQuadrant(region)) return landmarkPoint(side, region);
  return onRightSide(side, pointAt('right', QUADRANT_HOURS[region], distance));
}
