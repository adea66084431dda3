/** The "likely cyclical" label. Wherever its conditions are in doubt, there is no label. */
import { judgementOf } from '../check/judgement';
import { checkById } from '../check/order';
import { findingOf } from '../check/recommendation';
import type { SelfCheck } from '../check/types';
import { addDaysTo, dayNumber, daysBetween, localDateOf, YEAR_DAYS } from '../dates';
import type { HealthHistory, LocalDate } from '../types';
import { cycleOfCheck, dayCountedOn, isLate, phaseOf, profileHeldAt, timingOn } from './cycle';
import { answersAbout, patternSymptomOf } from './patterns';
import type { CycleReading, CyclicalHint, Phase } from './types';

const CYCLICAL_SYMPTOMS = ['tenderness', 'swelling'] as const;

/**
 * The one phase in which all of a check's answers were given, or null: a draft can stay open from one into the next.
 * The luteal phase lasts until a late period comes.
 */
function phaseThroughout({ startedAt, completedAt }: SelfCheck, cycle: CycleReading): Phase | null {
  const daysOpen = Math.max(0, daysBetween(localDateOf(new Date(startedAt)), localDateOf(new Date(completedAt))));
  const lastDay = dayCountedOn(cycle);
  const phaseOn = (day: number): Phase => phaseOf(day, cycle.cycleLength, cycle.periodLength);
  return lastDay > daysOpen && phaseOn(lastDay - daysOpen) === phaseOn(lastDay) ? phaseOn(lastDay) : null;
}

export function cyclicalHints(check: SelfCheck, history: HealthHistory, today: LocalDate): CyclicalHint[] {
  const { baseline } = judgementOf(check, history);
  const cycle = cycleOfCheck(check, history, today);
  if (!baseline || !cycle) return [];
  const isLuteal = cycle.phase === 'luteal' || isLate(cycle);
  const expectedLength = profileHeldAt(check, history.profile).cycleLength;
  if (!isLuteal && phaseOf(cycle.cycleDay, expectedLength, cycle.periodLength) !== 'luteal') return [];

  // Her baseline however old, and a year either way: what she says after her period confirms the label or withdraws it.
  const [first, last] = [addDaysTo(check.localDate, -YEAR_DAYS), addDaysTo(check.localDate, YEAR_DAYS)];
  const isNear = (date: LocalDate): boolean =>
    date >= first && date <= last && (date <= today || date <= check.localDate);
  const baselineCheck = checkById(history.checks, baseline.id);
  const compared = history.checks.filter((other) => other === baselineCheck || isNear(other.localDate));

  return CYCLICAL_SYMPTOMS.flatMap((symptom): CyclicalHint[] => {
    if (check.findings.some((finding) => finding[symptom] === 0)) return [];
    if (check.findings.some((finding) => finding[symptom] > findingOf(baseline, finding.side)[symptom])) {
      return [{ symptom, kind: 'recheck' }];
    }
    if (!isLuteal) return [{ symptom, kind: 'period_late' }];
    if ((cycle.estimated && !isLate(cycle)) || !phaseThroughout(check, cycle)) return [];

    const unsettled = answersAbout(patternSymptomOf(symptom), history).find(
      ({ answer, date }) => answer === 'still_there' && isNear(date) && timingOn(dayNumber(date), history) !== 'before',
    );
    if (unsettled) return [{ symptom, kind: 'other_phase', date: unsettled.date }];

    // A check whose phase is in doubt can withdraw the label, but cannot confirm it.
    let confirmed = false;
    for (const other of compared) {
      const shows = other.findings.some((finding) => finding[symptom] > 0);
      const otherCycle: CycleReading | null = shows || !confirmed ? cycleOfCheck(other, history, today) : null;
      if (!otherCycle) continue;
      const phase = phaseThroughout(other, otherCycle);
      if (phase === 'luteal') continue;
      if (shows) return [{ symptom, kind: 'other_phase', date: other.localDate }];
      confirmed = !otherCycle.estimated && phase !== null;
    }
    return [{ symptom, kind: confirmed ? 'likely' : 'unconfirmed' }];
  });
}
