/** Where a stored point is drawn, and back again. */
import { onRightSide, type MapPoint, type Side, type SideState } from '@/rules';

import { flippedAbout, surrounds, type Frame, type Stroke } from './drawing';
import { silhouette, UNITS } from './figure';

/** Frames are on the figure's own side. The smaller a view is shown, the larger its lines, marks and words are drawn. */
export const VIEWS = {
  mirror: { frame: [0, -170, 1404, 1170], mirrored: true, lineWeight: 1, markRadius: 52, labelSize: 46 },
  guide: { frame: [0, -170, 1170, 1170], mirrored: true, lineWeight: 1, markRadius: 0, labelSize: 0 },
  thumbnail: { frame: [-10, -90, 1090, 1090], mirrored: true, lineWeight: 2.4, markRadius: 130, labelSize: 0 },
  clinician: { frame: [-10, -90, 1090, 1090], mirrored: false, lineWeight: 1, markRadius: 58, labelSize: 54 },
} as const;

export type MapView = keyof typeof VIEWS;

export const isFlipped = (side: Side, view: MapView): boolean => VIEWS[view].mirrored === (side === 'right');

export function frameOf(side: Side, view: MapView): Frame {
  const [left, top, width, height] = VIEWS[view].frame;
  return [isFlipped(side, view) ? -left - width : left, top, width, height];
}

/** Turns what was drawn on the figure's own side the way that this side is seen. */
export function asSeen(side: Side, view: MapView, strokes: Stroke[]): Stroke[] {
  const weighted = strokes.map((stroke) => ({ ...stroke, width: (stroke.width ?? 0) * VIEWS[view].lineWeight }));
  return isFlipped(side, view) ? flippedAbout(0, weighted) : weighted;
}

/** Where a view shows a point of the figure, in shares of its width and height. */
export function inFrame(side: Side, view: MapView, x: number, y: number): MapPoint {
  const [left, top, width, height] = frameOf(side, view);
  return { x: ((isFlipped(side, view) ? -x : x) - left) / width, y: (y - top) / height };
}

/** Where her map shows a stored point. */
export const shownAt = (side: Side, point: MapPoint): MapPoint =>
  inFrame(side, 'mirror', onRightSide(side, point).x * UNITS, point.y * UNITS);

/** The point to store for a place on her map, or null off this side of her body. */
export function storedAt(side: Side, state: SideState, shown: MapPoint): MapPoint | null {
  const [left, top, width, height] = frameOf(side, 'mirror');
  const x = (left + shown.x * width) * (isFlipped(side, 'mirror') ? -1 : 1);
  const y = top + shown.y * height;
  if (!surrounds(silhouette(state, UNITS), x, y)) return null;
  // The neck and the arm run on a little past what can be stored.
  const share = (units: number): number => Math.min(Math.max(units / UNITS, 0), 1);
  return onRightSide(side, { x: share(x), y: share(y) });
}
