import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import { Card } from '@/components/ui/Card';
import { ChoiceGroup } from '@/components/ui/ChoiceGroup';
import { ErrorNotice } from '@/components/ui/ErrorNotice';
import { Notice } from '@/components/ui/Notice';
import { t } from '@/i18n';
import { formatDate } from '@/i18n/dates';
import { newId } from '@/platform/stamps';
import { withdraw } from '@/replica/careEdits';
import { answerFollowUp } from '@/replica/periodEdits';
import { FOLLOW_UP_ANSWERS, followUpAbout, newPatterns, type FollowUpAnswer } from '@/rules';
import { useMember } from '@/store/member';
import { useSchedule } from '@/store/preview';
import { saveEdit } from '@/store/saving';
import { useToday } from '@/store/today';

import { confirmWithUndo } from './confirmWithUndo';
import { patternTitle, symptomsInWords } from './cycleWords';

/** "Has it settled?", once its day has come. A check asks sooner, where its own advice rests on the answer. */
export function FollowUpQuestion({ inCheck = false }: { inCheck?: boolean }): ReactElement | null {
  const today = useToday();
  const schedule = useSchedule();
  const open = followUpAbout(schedule.unsettled, schedule, today);
  const save = useMutation({
    mutationFn: async (answer: FollowUpAnswer) => {
      const id = newId();
      await saveEdit(answerFollowUp(id, answer));
      const [shown] = newPatterns(useMember.getState().history, today, open?.reportedOn ?? today);
      confirmWithUndo(shown ? patternTitle(shown) : t('cycle.followUp.saved'), withdraw([id]));
    },
  });
  if (!open) return null;

  const words = { symptom: symptomsInWords(open.symptoms), date: formatDate(open.reportedOn, 'dayMonth') };
  if (open.stage === 'no_period' && !inCheck) {
    return (
      <Notice
        icon="water-outline"
        title={t('cycle.followUp.noPeriod.title')}
        text={t('cycle.followUp.noPeriod.text', words)}
      />
    );
  }
  if (open.askOn > today && !(inCheck && open.raised && open.reportedOn < today)) return null;

  const hint = [t('cycle.followUp.about', words), open.stage === 'missed' && t('cycle.followUp.lookBack')];
  return (
    <Card testID="follow-up">
      <ChoiceGroup
        label={t('cycle.followUp.title')}
        hint={hint.filter(Boolean).join(' ')}
        choices={FOLLOW_UP_ANSWERS.map((value) => ({ value, label: t(`cycle.followUp.answers.${value}`) }))}
        value={null}
        onChange={(answer) => save.mutate(answer)}
      />
      <ErrorNotice error={save.error} />
    </Card>
  );
}
