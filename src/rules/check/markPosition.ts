/** Between a point on the map and the words that a clinician uses. The clock is read by someone facing her. */
import { MAP_GEOMETRY } from './mapGeometry';
import type { Lesion } from './types';
import type { Side } from '../types';

export interface MarkPosition {
  side: Side;
  hour: number;
  /** Hours 12, 3, 6 and 9 lie between quadrants. */
  quadrant: 'upper_outer' | 'lower_outer' | 'upper_inner' | 'lower_inner' | 'upper' | 'lower' | 'outer' | 'inner';
  distance: 'near_nipple' | 'midway' | 'near_edge';
  /** Set where a clock position alone would mislead. */
  landmark: 'nipple' | 'armpit' | 'collarbone' | null;
}

type Point = Pick<Lesion, 'x' | 'y'>;

const HOUR_ANGLE = Math.PI / 6;

// Distances are shares of the breast's radius.
const NIPPLE_REACH = 0.15;
const NEAR_NIPPLE_REACH = 1 / 3;
const MIDWAY_REACH = 2 / 3;
const RING_MIDDLES: Record<MarkPosition['distance'], number> = { near_nipple: 0.25, midway: 0.5, near_edge: 0.85 };

function quadrantOf(side: Side, hour: number): MarkPosition['quadrant'] {
  if (hour === 12) return 'upper';
  if (hour === 6) return 'lower';
  const half = hour > 6 === (side === 'right') ? 'outer' : 'inner';
  if (hour === 3 || hour === 9) return half;
  return hour < 3 || hour > 9 ? `upper_${half}` : `lower_${half}`;
}

function distanceOf(reach: number): MarkPosition['distance'] {
  if (reach < NEAR_NIPPLE_REACH) return 'near_nipple';
  return reach < MIDWAY_REACH ? 'midway' : 'near_edge';
}

function landmarkOf(side: Side, { x, y }: Point, reach: number): MarkPosition['landmark'] {
  const { armpit, collarboneY } = MAP_GEOMETRY[side];
  if (reach < NIPPLE_REACH) return 'nipple';
  if (Math.hypot(x - armpit.x, y - armpit.y) <= armpit.radius) return 'armpit';
  return y < collarboneY ? 'collarbone' : null;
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
    landmark: landmarkOf(side, { x, y }, reach),
  };
}

export function pointAt(side: Side, hour: number, distance: MarkPosition['distance']): Point {
  const { nipple, breastRadius } = MAP_GEOMETRY[side];
  const radius = RING_MIDDLES[distance] * breastRadius;
  return { x: nipple.x + radius * Math.sin(hour * HOUR_ANGLE), y: nipple.y - radius * Math.cos(hour * HOUR_ANGLE) };
}

export function landmarkPoint(side: Side, landmark: NonNullable<MarkPosition['landmark']>): Point {
  const { nipple, armpit, collarboneY } = MAP_GEOMETRY[side];
  const { x, y } = { nipple, armpit, collarbone: { x: nipple.x, y: collarboneY * 0.75 } }[landmark];
  return { x, y };
}
