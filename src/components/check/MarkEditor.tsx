import { useEffect, useState, type ReactElement } from 'react';

import { MarkableMap } from '@/components/bodyMap/MarkableMap';
import { PositionDialog } from '@/components/bodyMap/PositionDialog';
import { AppText } from '@/components/ui/AppText';
import { ask } from '@/components/ui/ask';
import { Button } from '@/components/ui/Button';
import { Column } from '@/components/ui/Layout';
import { hideToast, showToast } from '@/components/ui/toast';
import { t } from '@/i18n';
import { newId } from '@/platform/stamps';
import {
  LIMITS,
  lumpContinuedBy,
  nearestMark,
  type DraftMark,
  type LocalDate,
  type MapPoint,
  type MarkPatch,
  type Side,
  type SideAgenda,
} from '@/rules';

import { useSideState } from './agenda';
import { MarkCard } from './MarkCard';

interface MarkEditorProps {
  side: Side;
  day: LocalDate;
  agenda: SideAgenda;
  marks: DraftMark[];
  /** A lump that she has reported still has no mark. */
  awaitsMark: boolean;
  onPlace: (mark: DraftMark) => void;
  onEdit: (id: string, patch: MarkPatch) => void;
  onRemove: (id: string) => void;
  /** Reports a lump that a full map cannot hold. */
  onFurther?: () => void;
}

/** One side's map with a card for each mark, the latest nearest to it. */
export function MarkEditor(props: MarkEditorProps): ReactElement {
  const { side, day, agenda, marks, awaitsMark, onPlace, onEdit, onRemove, onFurther } = props;
  const state = useSideState(side);
  const [worded, setWorded] = useState<{ mark?: DraftMark } | null>(null);
  // Undo must not outlive the map that it would change.
  useEffect(() => hideToast, []);

  const { numberOf } = agenda;
  const place = (point: MapPoint): void => onPlace({ id: newId(), side, ...point, sizeMm: null });

  /** With every lump marked, a tap is another lump or a correction of the nearest, and only she knows which. */
  async function askAboutTap(point: MapPoint, nearest: DraftMark): Promise<void> {
    const full = marks.length >= LIMITS.lesionsPerSide;
    const add = { value: 'add', label: t(full ? 'check.map.extra.further' : 'check.map.extra.add') };
    const move = { value: 'move', label: t('check.map.extra.moveHere', { number: numberOf(nearest) }) };
    const answer = await ask({
      title: t(full ? 'check.map.extra.fullTitle' : 'check.map.extra.title'),
      answers: full && !onFurther ? [move] : [add, move],
    });
    if (answer === 'move') onEdit(nearest.id, point);
    else if (answer && full) onFurther?.();
    else if (answer) place(point);
  }

  function tap(point: MapPoint): void {
    const nearest = nearestMark(marks, point);
    if (awaitsMark || !nearest) place(point);
    else void askAboutTap(point, nearest);
  }

  function putInWords(point: MapPoint): void {
    if (worded?.mark) onEdit(worded.mark.id, point);
    else place(point);
    setWorded(null);
  }

  function remove(mark: DraftMark): void {
    onRemove(mark.id);
    showToast(t('check.map.removed', { number: numberOf(mark) }), 'trash-outline', {
      label: t('common.undo'),
      onPress: () => onPlace(mark),
    });
  }

  return (
    <>
      <Column>
        <AppText variant="subheading" level={2}>
          {t(awaitsMark ? 'check.map.place' : 'check.map.adjust')}
        </AppText>
        <MarkableMap
          side={side}
          state={state}
          marks={marks.map((mark) => ({ ...mark, number: numberOf(mark) }))}
          onTap={tap}
          onMove={onEdit}
        />
        {awaitsMark && <Button variant="plain" label={t('check.map.placeInWords')} onPress={() => setWorded({})} />}
      </Column>
      {[...marks]
        .sort((a, b) => numberOf(b) - numberOf(a))
        .map((mark) => (
          <MarkCard
            key={mark.id}
            mark={{ ...mark, number: numberOf(mark) }}
            lump={lumpContinuedBy(mark, agenda)}
            day={day}
            onEdit={(patch) => onEdit(mark.id, patch)}
            onMove={() => setWorded({ mark })}
            onRemove={() => remove(mark)}
          />
        ))}
      {worded && (
        <PositionDialog
          side={side}
          state={state}
          number={numberOf(worded.mark)}
          mark={worded.mark}
          onChoose={putInWords}
          onDismiss={() => setWorded(null)}
        />
      )}
    </>
  );
}
