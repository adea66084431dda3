import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { logPeriod } from '@/components/calendar/logFlow';
import { StartCheckButton } from '@/components/check/StartCheckButton';
import { CycleStrip } from '@/components/cycle/CycleStrip';
import { cycleInWords, dueInWords } from '@/components/cycle/cycleWords';
import { AppText } from '@/components/ui/AppText';
import { ask } from '@/components/ui/ask';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { ErrorNotice } from '@/components/ui/ErrorNotice';
import { Row } from '@/components/ui/Layout';
import { t } from '@/i18n';
import { formatDate } from '@/i18n/dates';
import {
  addDaysTo,
  cycleToday,
  dueCheck,
  hasPeriods,
  periodUnderWay,
  type CycleReading,
  type LocalDate,
} from '@/rules';
import { isPreviewing, previewEnded, useSchedule } from '@/store/preview';
import { useToday } from '@/store/today';
import { space } from '@/theme';

/** `began` is the first day of a period that may not have ended. */
async function askAboutPeriod(began: LocalDate | null, today: LocalDate): Promise<void> {
  const starts = began
    ? [{ value: began, label: t('cycle.period.ongoing') }]
    : [
        { value: today, label: t('cycle.period.today') },
        { value: addDaysTo(today, -1), label: t('cycle.period.yesterday') },
      ];
  const answer = await ask({
    icon: 'water-outline',
    title: began ? t('cycle.period.began', { date: formatDate(began, 'dayMonth') }) : t('cycle.period.when'),
    answers: [...starts, { value: 'dates', label: t('cycle.period.otherDays') }],
  });
  if (isPreviewing()) await previewEnded();
  if (answer === 'dates') router.push('/log-period');
  else if (answer) await logPeriod(answer, today);
}

function periodInWords(cycle: CycleReading | null): string {
  if (!cycle) return t('home.noStart');
  return cycle.estimated
    ? cycleInWords(cycle)
    : t('cycle.nextPeriod', { count: cycle.cycleLength - cycle.daysSinceStart });
}

function Figure({ label, value, spoken = value }: { label: string; value: string; spoken?: string }): ReactElement {
  return (
    <View accessible role="group" aria-label={`${label}: ${spoken}`} style={styles.figure}>
      <AppText variant="caption" color="muted">
        {label}
      </AppText>
      <AppText variant="heading">{value}</AppText>
    </View>
  );
}

/** When her check is due and where she is in her cycle, with the way to act on each. */
export function DueCard(): ReactElement {
  const schedule = useSchedule();
  const today = useToday();
  const logging = useMutation({ mutationFn: () => askAboutPeriod(periodUnderWay(schedule, today), today) });
  const cycle = cycleToday(schedule, today);

  return (
    <Card testID="due-card">
      <Row spread wrap>
        <Figure label={t('home.due.label')} value={dueInWords(schedule, today)} />
        {cycle && !cycle.estimated && (
          <Figure
            label={t('cycle.title')}
            value={t('cycle.day', { day: cycle.daysSinceStart + 1 })}
            spoken={cycleInWords(cycle)}
          />
        )}
      </Row>
      {dueCheck(schedule.latestCheck, schedule, today).awaitsPeriod && (
        <AppText variant="secondary">{t('home.due.awaitsPeriod')}</AppText>
      )}
      <View>
        {cycle && <CycleStrip cycle={cycle} />}
        {hasPeriods(schedule.profile) && (
          <Row spread wrap style={styles.period}>
            <AppText variant="caption" color="muted">
              {periodInWords(cycle)}
            </AppText>
            <View style={styles.flush}>
              <Button variant="plain" label={t('cycle.period.log')} onPress={logging.mutate} />
            </View>
          </Row>
        )}
      </View>
      <ErrorNotice error={logging.error} />
      <StartCheckButton />
    </Card>
  );
}

const styles = StyleSheet.create({
  figure: { maxWidth: '100%' },
  period: { rowGap: 0, marginTop: space.xs },
  flush: { marginHorizontal: -space.sm },
});
