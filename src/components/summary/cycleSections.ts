/** Her cycle, and what she has logged up to today. */
import { cycleInWords, symptomsInWords } from '@/components/cycle/cycleWords';
import { t } from '@/i18n';
import {
  cyclePatterns,
  cycleToday,
  hasPeriods,
  type HealthHistory,
  type LocalDate,
  type LogSummary,
  type Profile,
} from '@/rules';
import type { Handover } from '@/rules/concerns/handover';

import { dated, given, labelled, linesOf, type SummarySection } from './content';

function stoppedPeriods({ periodStatus, pauseReason, periodStatusSince }: Profile): string {
  return given([
    periodStatus === 'menopause' ? t('summary.cycle.menopause') : t(`summary.cycle.pauses.${pauseReason ?? 'other'}`),
    periodStatusSince && t('summary.cycle.since', { date: dated(periodStatusSince) }),
  ]).join(' ');
}

export function cycleSection(history: HealthHistory, today: LocalDate): SummarySection {
  const { profile } = history;
  const cycle = cycleToday(history, today);
  const periods = cycle
    ? [
        labelled(t('summary.cycle.today'), cycleInWords(cycle).toLowerCase()),
        t('summary.cycle.lastPeriod', { date: dated(cycle.start) }),
        t('summary.cycle.length', { days: profile.cycleLength }),
      ]
    : [hasPeriods(profile) ? t('summary.cycle.none') : stoppedPeriods(profile)];
  const patterns = cyclePatterns(history, today).map(({ symptom, pattern }) =>
    t(`summary.cycle.patterns.${pattern}`, { symptom: symptomsInWords([symptom]) }),
  );
  return { title: t('summary.cycle.title'), lines: linesOf([...periods, ...patterns]) };
}

function painInWords({ breastPainDays, lutealPainDays, cyclesWithPain, longestPainRun }: LogSummary): string {
  return given([
    t('summary.logs.pain', { count: breastPainDays }),
    // With no pain on a day of a known cycle, "0 luteal" would claim more than is known.
    cyclesWithPain > 0 && t('summary.logs.luteal', { days: lutealPainDays }),
    longestPainRun > 1 && t('summary.logs.run', { days: longestPainRun }),
  ]).join(', ');
}

export function logsSection({ logs, bleeding }: Handover): SummarySection {
  const lines = linesOf([
    logs.breastPainDays > 0 && painInWords(logs),
    ...bleeding.map(({ code, dates }) => labelled(t(`summary.logs.bleeding.${code}`), dates.map(dated).join(', '))),
  ]);
  return {
    title: t('summary.logs.title', { days: logs.days }),
    lines: lines.length > 0 ? lines : [{ text: t('summary.logs.none') }],
  };
}
