import { useMutation } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';

import { logPeriod } from '@/components/calendar/logFlow';
import { cycleInWords } from '@/components/cycle/cycleWords';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { ChoiceGroup } from '@/components/ui/ChoiceGroup';
import { DateField } from '@/components/ui/DateField';
import { ErrorNotice } from '@/components/ui/ErrorNotice';
import { Tag } from '@/components/ui/Tag';
import { t } from '@/i18n';
import { formatDate } from '@/i18n/dates';
import { addDaysTo, periodDateFault, wouldStartPeriod, type CycleReading, type LocalDate } from '@/rules';
import { editDraft, startDraft, useDraftPart } from '@/store/draft';
import { useHistory } from '@/store/member';
import { useToday } from '@/store/today';

import { useHold } from './hold';

const ANSWERS = ['notYet', 'today', 'yesterday', 'earlier'] as const;

/** Today's cycle day. While that is an estimate, it asks whether her period has started, and logs it. */
export function PeriodQuestion({ cycle }: { cycle: CycleReading }): ReactElement {
  const history = useHistory();
  const today = useToday();
  const notYet = useDraftPart((draft) => draft.noPeriodOn === today);
  const [dating, setDating] = useState(false);
  const [picked, setPicked] = useState<string | null>(null);
  const [fault, setFault] = useState<string>();
  const save = useMutation({
    mutationFn: (date: LocalDate) => logPeriod(date, date),
    onSuccess: (logged) => logged && setDating(false),
  });
  useHold(cycle.estimated && !notYet ? t(dating ? 'cycle.question.needsDate' : 'cycle.question.needsAnswer') : null);

  function logStart(date: LocalDate): void {
    const code = periodDateFault(date, history.profile, today);
    if (code) return setFault(t(`validation.${code}`));
    if (date <= cycle.start || !wouldStartPeriod(date, history)) return setFault(t('cycle.question.notAStart'));
    setFault(undefined);
    save.mutate(date);
  }

  function choose(answer: (typeof ANSWERS)[number]): void {
    setFault(undefined);
    setDating(answer === 'earlier');
    if (answer === 'notYet') startDraft();
    editDraft((draft) => ({ ...draft, noPeriodOn: answer === 'notYet' ? today : undefined }));
    if (answer === 'today') logStart(today);
    if (answer === 'yesterday') logStart(addDaysTo(today, -1));
  }

  if (!cycle.estimated) return <Tag icon="sync" tone={cycle.phase} label={cycleInWords(cycle)} />;
  return (
    <Card gap="md">
      <ChoiceGroup
        label={t('cycle.question.title')}
        hint={t('cycle.question.hint', { date: formatDate(cycle.start, 'dayMonth'), count: cycle.daysSinceStart })}
        error={dating ? undefined : fault}
        choices={ANSWERS.map((value) => ({ value, label: t(`cycle.question.answers.${value}`) }))}
        value={(dating && 'earlier') || (notYet ? 'notYet' : null)}
        onChange={choose}
      />
      {dating && (
        <>
          <DateField label={t('cycle.period.first')} error={fault} latest={today} value={picked} onChange={setPicked} />
          <Button variant="outlined" label={t('cycle.question.log')} onPress={() => logStart(picked ?? '')} />
        </>
      )}
      <ErrorNotice error={save.error} />
    </Card>
  );
}
