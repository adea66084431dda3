import type { Side } from '../types';

/** A place on one side's map. */
export interface MapPoint {
  x: number;
  y: number;
}

/** The regions that a clock position alone would misname. */
export const LANDMARKS = [
  'nipple',
  'armpit',
  'collarbone',
  'upper_chest',
  'breastbone',
  'below_breast',
  'flank',
  'neck',
  'arm',
] as const;
export type Landmark = (typeof LANDMARKS)[number];

/**
 * Landmarks on one side's square map, from 0 to 1, as someone facing her sees them.
 * Stored marks are read against these, so changing one needs a migration.
 */
interface MapGeometry {
  nipple: { x: number; y: number };
  breastRadius: number;
  armpit: { x: number; y: number; radius: number };
  /** Marks above this line are by the collarbone. */
  collarboneY: number;
  breastboneX: number;
}

export const MAP_GEOMETRY: Record<Side, MapGeometry> = {
  right: {
    nipple: { x: 0.55, y: 0.62 },
    breastRadius: 0.28,
    armpit: { x: 0.22, y: 0.33, radius: 0.12 },
    collarboneY: 0.22,
    breastboneX: 0.92,
  },
  left: {
    nipple: { x: 0.45, y: 0.62 },
    breastRadius: 0.28,
    armpit: { x: 0.78, y: 0.33, radius: 0.12 },
    collarboneY: 0.22,
    breastboneX: 0.08,
  },
};

/** The matching point of her right side. It also turns a point of the right side into this side's. */
export const onRightSide = (side: Side, { x, y }: MapPoint): MapPoint => ({ x: side === 'right' ? x : 1 - x, y });
