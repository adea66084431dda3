/** The "likely cyclical" label. Wherever its conditions are in doubt, there is no label. */
import { cycleOfCheck } from './cycle';
import { addDaysTo } from './dates';
import { countWhile } from './lookup';
import type { CyclicalHint } from './readings';
import { findingOf, type Answered } from './recommendation';
import type { CyclePosition, HealthHistory, LocalDate, SelfCheck } from './types';

const CYCLICAL_SYMPTOMS = ['tenderness', 'swelling'] as const;
const YEAR_DAYS = 365;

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
    if (cycle.estimated) return [];

    // A check whose phase is only an estimate can withdraw the label, but cannot confirm it.
    let confirmed = false;
    for (const other of checksAround(check, history, today)) {
      const shows = other.findings.some((finding) => finding[symptom] > 0);
      const otherCycle: CyclePosition | null = shows || !confirmed ? cycleOfCheck(other, history) : null;
      if (!otherCycle || otherCycle.phase === 'luteal') continue;
      if (shows) return [];
      confirmed = !otherCycle.estimated;
    }
    return [{ symptom, kind: confirmed ? 'likely' : 'unconfirmed' }];
  });
}
