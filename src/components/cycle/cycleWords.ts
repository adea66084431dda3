import { t } from '@/i18n';
import { formatDate } from '@/i18n/dates';
import {
  cycleOfCheck,
  dueCheck,
  followUpOf,
  newPatterns,
  readConcerns,
  type Concern,
  type CyclePattern,
  type CycleReading,
  type HealthHistory,
  type LocalDate,
  type PatternSymptom,
  type Schedule,
  type SelfCheck,
} from '@/rules';

export const positionInWords = ({ cycleDay, phase }: CycleReading): string =>
  t('cycle.position', { cycleDay, phase: t(`common.phases.${phase}`).toLowerCase() });

/** "Day 14, ovulatory". Once the formula has wrapped, only what she has told us: the days since her last period. */
export function cycleInWords(cycle: CycleReading): string {
  return cycle.estimated ? t('cycle.sinceStart', { count: cycle.daysSinceStart }) : positionInWords(cycle);
}

/** "2 April", "By 28 April", "Due today" or "Due since 2 April". */
export function dueInWords(schedule: Schedule, today: LocalDate): string {
  if (!schedule.hasChecked) return t('home.due.now');
  const { date: due, awaitsPeriod } = dueCheck(schedule.latestCheck, schedule, today);
  if (awaitsPeriod) return t('home.due.by', { date: formatDate(due, 'dayMonth') });
  if (due === today) return t('home.due.today');
  if (due > today) return formatDate(due, 'dayMonth');
  return t('home.due.since', { date: formatDate(due, due.startsWith(today.slice(0, 4)) ? 'dayMonth' : 'short') });
}

export function symptomsInWords([first, second]: PatternSymptom[] = []): string {
  return t(`cycle.symptoms.${first && !second ? first : 'both'}`);
}

export const patternTitle = ({ symptom, pattern }: CyclePattern): string =>
  t(`cycle.patterns.${pattern}.title`, { symptom: symptomsInWords([symptom]) });

/** For a report's "Since then": a period that has moved the check in its cycle, whether it settled, and what that showed. */
export function cycleSinceThen(check: SelfCheck, history: HealthHistory, today: LocalDate): string[] {
  const lines: string[] = [];
  const cycle = cycleOfCheck(check, history, today);
  if (
    check.cycleProfile &&
    cycle &&
    !cycle.estimated &&
    (cycle.cycleDay !== check.cycleDay || cycle.phase !== check.phase)
  ) {
    lines.push(t('cycle.moved', { position: positionInWords(cycle).toLowerCase() }));
  }
  const followUp = followUpOf(check, history);
  // A concern that still calls for action has its own row there.
  const isShown = ({ state, latest }: Concern): boolean => state === 'act' && latest.recordId === followUp?.id;
  if (followUp && !readConcerns(history, today).some(isShown)) {
    const words = { date: formatDate(followUp.date, 'dayMonth'), symptom: symptomsInWords(followUp.symptoms) };
    lines.push(t(`cycle.followUp.sinceThen.${followUp.answer}`, words));
  }
  const shown = followUp ? newPatterns(history, today, check.localDate, followUp.date) : [];
  return [...lines, ...shown.map((pattern) => `${patternTitle(pattern)}.`)];
}
