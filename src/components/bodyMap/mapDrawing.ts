import { t } from '@/i18n';
import { onRightSide, type Lesion, type Side, type SideState } from '@/rules';

import { circle, type Drawing, type Shape, type Stroke } from './drawing';
import { torso, UNITS } from './figure';
import { asSeen, frameOf, isFlipped, VIEWS, type MapView } from './mapViews';

type Mark = Pick<Lesion, 'id' | 'side' | 'x' | 'y'>;
export type NumberedMark = Mark & { number: number };

/** Each name lies wholly inside the region that it names. */
const LABELS = [
  { name: 'armpit', x: 266, y: 340, turn: 0 },
  { name: 'collarbone', x: 650, y: 222, turn: 0 },
  { name: 'breastbone', x: 886, y: 500, turn: -90 },
] as const;

export interface MapContent {
  side: Side;
  state: SideState;
  /** Marks of the other side are left out, here and in `earlierMarks`. */
  marks: readonly NumberedMark[];
  /** Drawn as dashed rings. */
  earlierMarks?: readonly Mark[];
  /** Ringed, so that it shows around her finger. */
  draggedId?: string;
}

export function mapDrawing(content: MapContent, view: MapView, otherState: SideState = content.state): Drawing {
  const { side, state, marks, earlierMarks = [], draggedId } = content;
  const { markRadius, labelSize } = VIEWS[view];
  const onSide = (mark: Mark): boolean => mark.side === side;
  const at = (x: number, y: number): string => `translate(${isFlipped(side, view) ? -x : x} ${y})`;
  const placeOf = (mark: Mark): string => at(onRightSide(side, mark).x * UNITS, mark.y * UNITS);
  const ring = (mark: Mark): Stroke => ({ d: circle(0, 0, markRadius + 20), width: 8, transform: placeOf(mark) });

  const labels = (labelSize > 0 ? LABELS : []).map(({ name, x, y, turn }): Shape => {
    const transform = `${at(x, y)} rotate(${turn})`;
    return { text: t(`bodyMap.labels.${name}`), size: labelSize, fill: 'figureLine', transform };
  });
  const earlier = earlierMarks.filter(onSide).map((mark): Shape => ({ ...ring(mark), stroke: 'text', dash: '14 22' }));
  const shown = marks.filter(onSide);
  const dots = shown.flatMap((mark, index): Shape[] => {
    const transform = placeOf(mark);
    // A mark that hides others carries their numbers too.
    const hides = ({ x, y }: Mark): boolean => Math.hypot(x - mark.x, y - mark.y) * UNITS < markRadius / 2;
    const numbers = shown
      .slice(0, index + 1)
      .filter(hides)
      .map(({ number }) => number);
    const text = numbers.join(',');
    const size = markRadius * Math.min(1.25, 2.9 / text.length);
    return [
      ...(mark.id === draggedId ? [{ ...ring(mark), stroke: 'primary' as const }] : []),
      { d: circle(0, 0, markRadius), fill: 'primary', stroke: 'figureGround', width: markRadius / 7, transform },
      { text, size, fill: 'onAccent', bold: true, transform },
    ];
  });

  const figure = asSeen(side, view, torso(state, otherState));
  return { frame: frameOf(side, view), shapes: [...figure, ...labels, ...earlier, ...dots] };
}
