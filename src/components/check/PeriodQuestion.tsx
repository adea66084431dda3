import { useState, type ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { ChoiceGroup } from '@/components/ui/ChoiceGroup';
import { DateField } from '@/components/ui/DateField';
import { ErrorNotice } from '@/components/ui/ErrorNotice';
import { Notice } from '@/components/ui/Notice';
import { t } from '@/i18n';
import { formatDate } from '@/i18n/dates';
import { addDaysTo, periodStarts, type CycleLog, type CycleReading, type HealthHistory, type LocalDate } from '@/rules';
import { useHistory } from '@/store/member';
import { saveEdit } from '@/store/saving';
import { useToday } from '@/store/today';
import { deleteDayLog, saveDayLog, type DayLogFields } from '@/replica/dayLogEdits';
import type { Edit } from '@/replica/replica';

import { pastDateFault } from './answerWords';
import { CycleToday } from './CycleToday';
import { useHold } from './hold';

const ANSWERS = ['notYet', 'today', 'yesterday', 'earlier'] as const;
type Answer = (typeof ANSWERS)[number];

const logOn = ({ cycleLogs }: HealthHistory, date: LocalDate): CycleLog | null =>
  cycleLogs.find((log) => log.date === date) ?? null;

/** The day as the first of a period, with the symptoms, note and any flow that it already holds. */
function asFirstDay(date: LocalDate, log: CycleLog | null): DayLogFields {
  const flow = log && log.flow !== 'none' ? log.flow : 'medium';
  return { date, flow, symptoms: log?.symptoms ?? [], note: log?.note ?? '' };
}

function startsNewPeriod(day: DayLogFields, { profile, cycleLogs }: HealthHistory, cycle: CycleReading): boolean {
  const before = cycleLogs.filter(({ date }) => date < day.date);
  return day.date > cycle.start && periodStarts(profile, [...before, { id: '', ...day }]).includes(day.date);
}

/** Today's cycle day. While that is an estimate, it asks whether her period has started, and logs it. */
export function PeriodQuestion({ cycle }: { cycle: CycleReading }): ReactElement {
  const history = useHistory();
  const today = useToday();
  const [answer, setAnswer] = useState<Answer | null>(null);
  const [picked, setPicked] = useState<string | null>(null);
  const [error, setError] = useState<string>();
  const [failure, setFailure] = useState<{ cause: unknown; retry: () => void } | null>(null);
  const [logged, setLogged] = useState<{ date: LocalDate; replaced: CycleLog | null } | null>(null);

  const waiting = cycle.estimated && answer !== 'notYet';
  useHold(waiting ? t(answer ? 'check.period.needsDate' : 'check.period.needsAnswer') : null);

  function save(edit: Edit, outcome: typeof logged): void {
    setFailure(null);
    saveEdit(edit).then(
      () => {
        setLogged(outcome);
        setAnswer(null);
      },
      (cause: unknown) => setFailure({ cause, retry: () => save(edit, outcome) }),
    );
  }

  function logStart(date: LocalDate): void {
    const replaced = logOn(history, date);
    const day = asFirstDay(date, replaced);
    const fault =
      pastDateFault(date, today) ?? (startsNewPeriod(day, history, cycle) ? undefined : t('check.period.notAStart'));
    setError(fault);
    if (!fault) save(saveDayLog(day, replaced), { date, replaced });
  }

  function choose(chosen: Answer): void {
    setAnswer(chosen);
    setError(undefined);
    if (chosen === 'today') logStart(today);
    if (chosen === 'yesterday') logStart(addDaysTo(today, -1));
  }

  function undo(): void {
    const shown = logged && logOn(history, logged.date);
    if (shown) save(logged.replaced ? saveDayLog(logged.replaced, shown) : deleteDayLog(shown), null);
  }

  return (
    <>
      {logged && (
        <Notice alert tone="success" text={t('check.period.logged', { date: formatDate(logged.date, 'weekday') })}>
          <Button variant="plain" icon="arrow-undo" label={t('check.period.undo')} onPress={undo} />
        </Notice>
      )}
      {cycle.estimated && (
        <Card gap="md">
          <ChoiceGroup
            label={t('check.period.question')}
            hint={t('check.period.hint', { date: formatDate(cycle.start, 'dayMonth'), count: cycle.daysSinceStart })}
            error={answer === 'earlier' ? undefined : error}
            choices={ANSWERS.map((value) => ({ value, label: t(`check.period.answers.${value}`) }))}
            value={answer}
            onChange={choose}
          />
          {answer === 'earlier' && (
            <>
              <DateField
                label={t('check.period.date')}
                error={error}
                latest={today}
                value={picked}
                onChange={setPicked}
              />
              <Button variant="outlined" label={t('check.period.log')} onPress={() => logStart(picked ?? '')} />
            </>
          )}
        </Card>
      )}
      <ErrorNotice error={failure?.cause} onRetry={failure?.retry} />
      {!waiting && <CycleToday cycle={cycle} />}
    </>
  );
}
