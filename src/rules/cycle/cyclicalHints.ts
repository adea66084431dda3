/** The "likely cyclical" label. Wherever its conditions are in doubt, there is no label. */
import { cycleOfCheck, phaseBands } from './cycle';
import { addDaysTo, daysBetween, localDateOf, YEAR_DAYS } from '../dates';
import { countWhile } from '../lookup';
import type { CycleReading, CyclicalHint } from './types';
import { findingOf, type Answered } from '../check/recommendation';
import type { SelfCheck } from '../check/types';
import type { HealthHistory, LocalDate } from '../types';

const CYCLICAL_SYMPTOMS = ['tenderness', 'swelling'] as const;

/** Later checks count too: the one after her period confirms the label or withdraws it. */
function checksAround(check: SelfCheck, { checks }: HealthHistory, today: LocalDate): SelfCheck[] {
  const first = addDaysTo(check.localDate, -YEAR_DAYS);
  const yearOn = addDaysTo(check.localDate, YEAR_DAYS);
  const last = today < check.localDate ? check.localDate : today;
  return checks.slice(
    countWhile(checks, (other) => other.localDate < first),
    countWhile(checks, (other) => other.localDate <= last && other.localDate <= yearOn),
  );
}

/** A check carries the phase in which she finished it, but a draft's answers may date from an earlier one. */
function begunInAnotherPhase({ startedAt, completedAt }: SelfCheck, cycle: CycleReading): boolean {
  const daysOpen = daysBetween(localDateOf(new Date(startedAt)), localDateOf(new Date(completedAt)));
  if (daysOpen <= 0) return false;
  const band = phaseBands(cycle.cycleLength, cycle.periodLength).find(({ phase }) => phase === cycle.phase);
  return !band || cycle.cycleDay - daysOpen < band.firstDay;
}

export function cyclicalHints(
  check: SelfCheck,
  baseline: Answered | null,
  history: HealthHistory,
  today: LocalDate,
): CyclicalHint[] {
  const cycle = cycleOfCheck(check, history);
  if (!baseline || cycle?.phase !== 'luteal') return [];

  return CYCLICAL_SYMPTOMS.flatMap((symptom): CyclicalHint[] => {
    if (check.findings.some((finding) => finding[symptom] === 0)) return [];
    if (check.findings.some((finding) => finding[symptom] > findingOf(baseline, finding.side)[symptom])) {
      return [{ symptom, kind: 'recheck' }];
    }
    if (cycle.estimated || begunInAnotherPhase(check, cycle)) return [];

    // A check whose phase is in doubt can withdraw the label, but cannot confirm it.
    let confirmed = false;
    for (const other of checksAround(check, history, today)) {
      const shows = other.findings.some((finding) => finding[symptom] > 0);
      const otherCycle: CycleReading | null = shows || !confirmed ? cycleOfCheck(other, history) : null;
      if (!otherCycle) continue;
      const spansPhases = begunInAnotherPhase(other, otherCycle);
      if (otherCycle.phase === 'luteal' && !spansPhases) continue;
      if (shows) return [];
      confirmed = !otherCycle.estimated && !spansPhases;
    }
    return [{ symptom, kind: confirmed ? 'likely' : 'unconfirmed' }];
  });
}
