import type { MapPoint } from '@/components/bodyMap/MarkableMap';
import { ask } from '@/components/ui/ask';
import { t } from '@/i18n';
import { newId } from '@/platform/stamps';
import { answerQuestion, editMark, LIMITS, placeMark, type Draft, type Lesion, type Side } from '@/rules';
import { editDraft } from '@/store/draft';

const withMark = (draft: Draft, side: Side, point: MapPoint): Draft =>
  placeMark(draft, { id: newId(), side, ...point, sizeMm: null });

export const addMark = (side: Side, point: MapPoint): void => editDraft((draft) => withMark(draft, side, point));

export const moveMark = (id: string, point: MapPoint): void => editDraft((draft) => editMark(draft, id, point));

/** For a tap when every counted mark is placed: she has found another, or is correcting the nearest. */
export async function offerExtraMark(side: Side, point: MapPoint, marks: Lesion[]): Promise<void> {
  const count = marks.length;
  const full = count >= LIMITS.lesionsPerSide;
  const distanceTo = ({ x, y }: Lesion): number => Math.hypot(x - point.x, y - point.y);
  const [nearest] = [...marks].sort((a, b) => distanceTo(a) - distanceTo(b));

  const raise = { value: 'raise', label: t('check.map.extra.raise', { count: count + 1 }) };
  const move = nearest && {
    value: 'move',
    label: t('check.map.extra.moveHere', { number: marks.indexOf(nearest) + 1 }),
  };
  const answer = await ask({
    title: t(full ? 'check.map.extra.fullTitle' : 'check.map.extra.title', { count }),
    message: t(full ? 'check.map.extra.full' : 'check.map.extra.message', { count }),
    answers: [...(full ? [] : [raise]), ...(move ? [move] : [])],
  });

  if (answer === 'move' && nearest) moveMark(nearest.id, point);
  if (answer === 'raise') {
    editDraft((draft) => withMark(answerQuestion(draft, side, { lesionsReported: count + 1 }), side, point));
  }
}
