import { useState, type ReactElement } from 'react';

import { markInWords } from '@/components/bodyMap/markWords';
import { FlagAdvice } from '@/components/findings/FlagAdvice';
import { Button } from '@/components/ui/Button';
import { Dialog } from '@/components/ui/Dialog';
import { Column } from '@/components/ui/Layout';
import { t } from '@/i18n';
import { answerQuestion, LIMITS, removeMark, type Draft, type Side } from '@/rules';
import { editDraft, useDraftPart } from '@/store/draft';

import { flagsEndedBy, giveAnswer } from './corrections';
import { QuestionCard } from './QuestionCard';
import { useMarks, useSideState } from './sideMarks';

const COUNTS = Array.from({ length: LIMITS.lesionsPerSide + 1 }, (_, count) => count);

const withCount =
  (side: Side, count: number, removedIds: string[] = []) =>
  (draft: Draft): Draft =>
    answerQuestion(removedIds.reduce(removeMark, draft), side, { lesionsReported: count });

/** Nothing is removed until she has chosen enough marks, so Cancel loses none. */
function LowerCountDialog({ side, count, onClose }: { side: Side; count: number; onClose: () => void }): ReactElement {
  const marks = useMarks(side);
  const state = useSideState(side);
  const [chosenIds, setChosenIds] = useState<string[]>([]);

  const toRemove = marks.length - chosenIds.length - count;
  function choose(id: string): void {
    if (toRemove > 1) return setChosenIds([...chosenIds, id]);
    editDraft(withCount(side, count, [...chosenIds, id]));
    onClose();
  }

  const everyId = marks.map(({ id }) => id);
  const ended = count === 0 ? flagsEndedBy(withCount(side, 0, everyId)) : [];
  return (
    <Dialog
      title={t('check.count.whichGoes')}
      message={t('check.count.toRemove', { to: count, count: toRemove })}
      onDismiss={onClose}
    >
      {ended.length > 0 && <FlagAdvice flags={ended} />}
      <Column>
        {marks.map(
          (mark, index) =>
            !mark.continues &&
            !chosenIds.includes(mark.id) && (
              <Button
                key={mark.id}
                variant="outlined"
                label={t('check.map.removeMark', { number: index + 1 })}
                detail={markInWords(mark, state)}
                onPress={() => choose(mark.id)}
              />
            ),
        )}
        <Button variant="plain" label={t('common.cancel')} onPress={onClose} />
      </Column>
    </Dialog>
  );
}

export function CountQuestion({ side }: { side: Side }): ReactElement {
  const marks = useMarks(side);
  const newLump = useDraftPart((draft) => draft.answers[side].newLump);
  const [wanted, setWanted] = useState<number | null>(null);
  const [refusedAt, setRefusedAt] = useState<number | null>(null);

  const carried = marks.filter((mark) => mark.continues).length;
  const least = Math.min(carried + (newLump ? 1 : 0), LIMITS.lesionsPerSide);
  function answer(count: number): void {
    setRefusedAt(count < least ? least : null);
    if (count < least) return;
    if (count < marks.length) setWanted(count);
    else void giveAnswer(withCount(side, count));
  }

  const refusal = t(newLump ? 'check.count.newLump' : 'check.count.carried', { count: least });
  return (
    <>
      <QuestionCard
        side={side}
        question="lesionsReported"
        options={COUNTS}
        error={refusedAt === least ? refusal : undefined}
        onAnswer={answer}
      />
      {wanted !== null && <LowerCountDialog side={side} count={wanted} onClose={() => setWanted(null)} />}
    </>
  );
}
