import { cycleOnDay } from './cycle';
import { daysWithin, painDays, runsOf } from './loggedDays';
import type { LogSummary, CycleLog, CycleProfile } from './types';

/** About three cycles. */
export const RECENT_DAYS = 90;

/** The 90 days that end on `last`. A day whose phase is only an estimate is in no cycle and is not called luteal. */
export function summariseLogs(last: number, profile: CycleProfile, cycleLogs: CycleLog[]): LogSummary {
  const first = last - RECENT_DAYS + 1;
  const pain = daysWithin(painDays(cycleLogs), first, last);
  const cycles = new Set<number>();
  const cyclesWithPain = new Set<number>();
  let lutealPainDays = 0;

  for (let day = first; day <= last; day++) {
    const cycle = cycleOnDay(day, profile, cycleLogs);
    if (!cycle || cycle.estimated) continue;
    const start = day - cycle.daysSinceStart;
    const luteal = cycle.phase === 'luteal';
    const painful = pain.includes(day);
    // A cycle that has not reached its luteal days cannot yet count as free of pain.
    if (luteal || painful) cycles.add(start);
    if (painful) cyclesWithPain.add(start);
    if (luteal && painful) lutealPainDays++;
  }
  return {
    days: RECENT_DAYS,
    breastPainDays: pain.length,
    lutealPainDays,
    cyclesWithPain: cyclesWithPain.size,
    cycles: cycles.size,
    longestPainRun: Math.max(0, ...runsOf(pain, 1).map((run) => run.length)),
  };
}
