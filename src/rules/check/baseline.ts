/** The check that her scales are compared with. */
import { cachedOn } from '../lookup';
import { checkById } from './order';
import type { BaselineReset, BaselineSnapshot, SelfCheck } from './types';
import type { HealthHistory, Instant } from '../types';

type CheckHistory = Pick<HealthHistory, 'checks' | 'baselineResets'>;

// The id settles a tie, so that every phone picks the same reset.
const newestFirst = cachedOn((resets: BaselineReset[]) =>
  [...resets].sort((a, b) => Date.parse(b.createdAt) - Date.parse(a.createdAt) || (a.id < b.id ? 1 : -1)),
);

function baselineAt({ checks, baselineResets }: CheckHistory, moment?: Instant): SelfCheck | null {
  for (const reset of newestFirst(baselineResets)) {
    // A reset can sync before the check that it names.
    const check = checkById(checks, reset.checkId);
    if (check && (!moment || Date.parse(reset.createdAt) <= Date.parse(moment))) return check;
  }
  return checks[0] ?? null;
}

export function currentBaseline(history: CheckHistory): SelfCheck | null {
  return baselineAt(history);
}

/** The baseline in force when the check was completed, or now, whatever the clock says, if it is not saved yet. Never the check itself. */
export function baselineFor(check: { id: string; corrects?: string }, history: CheckHistory): SelfCheck | null {
  const saved = checkById(history.checks, check.corrects ?? check.id);
  const baseline = baselineAt(history, saved?.completedAt);
  return baseline === saved ? null : baseline;
}

export function snapshotOf({ id, localDate, cycleDay, phase, findings }: SelfCheck): BaselineSnapshot {
  return { id, localDate, cycleDay, phase, findings };
}
