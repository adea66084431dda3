import type { Drawing, Stroke } from '@/components/bodyMap/drawing';
import { torso } from '@/components/bodyMap/figure';
import { asSeen, frameOf } from '@/components/bodyMap/mapViews';
import type { Side, SideState } from '@/rules';

import type { Cue } from './pacedCues';

/** Each area spreads a little into the next, which also rounds its corners. */
const OVERLAP = 56;

/** Her figure with the last cue's region lit, and those that she has already felt tinted. */
export function pacedDrawing(side: Side, state: SideState, otherState: SideState, cuesSoFar: Cue[]): Drawing {
  const lit = cuesSoFar.at(-1)?.region;
  const felt = [...new Set(cuesSoFar.flatMap(({ region }) => (region && region !== lit ? region.area : [])))];
  const onSkin = felt.map((d): Stroke => ({ d, fill: 'figureFelt', stroke: 'figureFelt', width: OVERLAP }));
  if (lit) {
    onSkin.push(
      { d: lit.area, stroke: 'figureTouch', width: OVERLAP + 14 },
      { d: lit.area, fill: 'figureLit', stroke: 'figureLit', width: OVERLAP },
      { d: lit.route, stroke: 'figureTouch', width: 9, dash: '1 24' },
    );
  }
  return { frame: frameOf(side, 'guide'), shapes: asSeen(side, 'guide', torso(state, otherState, onSkin)) };
}
