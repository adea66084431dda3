/** Where a day falls in her cycle. */
import type { SelfCheck } from '../check/types';
import { addDaysTo, dateOfDay, dayNumber } from '../dates';
import { LIMITS } from '../limits';
import { hasPeriods } from '../profile';
import type { LocalDate } from '../types';
import { hasFlowOn, LONGEST_USUAL_PERIOD } from './loggedDays';
import { finishedLength, knownOn, startDays, startsAround, startsAroundAsHeld } from './periods';
import { pauseBegan, spanOn } from './status';
import type {
  CycleHistory,
  CycleLog,
  CyclePosition,
  CycleProfile,
  CycleReading,
  Phase,
  PhaseBand,
  Timing,
} from './types';

export const LUTEAL_DAYS = 14;
const LAST_DAY_AFTER_PERIOD = 12;

export function phaseOf(cycleDay: number, cycleLength: number, periodLength: number): Phase {
  const ovulation = cycleLength - LUTEAL_DAYS;
  if (cycleDay <= periodLength) return 'menstrual';
  if (cycleDay < ovulation - 1) return 'follicular';
  return cycleDay <= ovulation + 1 ? 'ovulatory' : 'luteal';
}

/** In order. A phase that a long period covers entirely has no band. */
export function phaseBands(cycleLength: number, periodLength: number): PhaseBand[] {
  const bands: PhaseBand[] = [];
  for (let day = 1; day <= cycleLength; day++) {
    const phase = phaseOf(day, cycleLength, periodLength);
    const band = bands.at(-1);
    if (band?.phase === phase) band.lastDay = day;
    else bands.push({ phase, firstDay: day, lastDay: day });
  }
  return bands;
}

/**
 * `readCycle` for a day number, without the start's date, which is the slow part in a loop. `held` is the profile that
 * she had on that day, where a check has kept it.
 */
export function cycleOnDay(
  day: number,
  profile: CycleProfile,
  cycleLogs: readonly CycleLog[],
  held = profile,
): Omit<CycleReading, 'start'> | null {
  if (!hasPeriods(spanOn(day, profile, held))) return null;
  const { start, next } = startsAroundAsHeld(day, profile, cycleLogs, held);
  // No cycle is counted on across a pause.
  if (start === undefined || start < pauseBegan(day, profile)) return null;

  const { periodLength } = held;
  const cycleLength = finishedLength(start, next) ?? held.cycleLength;
  const daysSinceStart = day - start;
  const cycleDay = (daysSinceStart % cycleLength) + 1;
  const phase = phaseOf(cycleDay, cycleLength, periodLength);
  return { cycleDay, phase, estimated: daysSinceStart >= cycleLength, daysSinceStart, cycleLength, periodLength };
}

/** Null on a day without periods, and until a start is known. */
export function cycleOn(date: LocalDate, profile: CycleProfile, cycleLogs: readonly CycleLog[]): CyclePosition | null {
  const cycle = cycleOnDay(dayNumber(date), profile, cycleLogs);
  return cycle && { cycleDay: cycle.cycleDay, phase: cycle.phase, estimated: cycle.estimated };
}

export function readCycle(
  date: LocalDate,
  profile: CycleProfile,
  cycleLogs: readonly CycleLog[],
  held = profile,
): CycleReading | null {
  const day = dayNumber(date);
  const cycle = cycleOnDay(day, profile, cycleLogs, held);
  return cycle && { ...cycle, start: dateOfDay(day - cycle.daysSinceStart) };
}

export function cycleToday(history: CycleHistory, today: LocalDate): CycleReading | null {
  const { profile, cycleLogs } = knownOn(history, today);
  return readCycle(today, profile, cycleLogs);
}

/** Beyond the longest cycle, a period has more likely gone unlogged. */
export function isLate({ estimated, daysSinceStart }: CycleReading): boolean {
  return estimated && daysSinceStart < LIMITS.cycleLength.max;
}

/** Her cycle day, which does not wrap while a period is late. */
export const dayCountedOn = (cycle: CycleReading): number =>
  isLate(cycle) ? cycle.daysSinceStart + 1 : cycle.cycleDay;

export function timingOn(day: number, { profile, cycleLogs }: CycleHistory): Timing {
  const cycle = cycleOnDay(day, profile, cycleLogs);
  if (!cycle) return 'neither';
  const { next = Infinity } = startsAround(startDays(profile, cycleLogs), day);
  const dayOfCycle = cycle.daysSinceStart + 1;

  const dueOrLate = dayOfCycle > Math.min(cycle.cycleLength - LUTEAL_DAYS, profile.cycleLength);
  if (next - day <= LUTEAL_DAYS || (dueOrLate && dayOfCycle <= LIMITS.cycleLength.max)) return 'before';
  const justAfter = dayOfCycle > profile.periodLength && dayOfCycle <= LAST_DAY_AFTER_PERIOD;
  return justAfter && !hasFlowOn(day, cycleLogs) ? 'after' : 'neither';
}

type Placed = Pick<SelfCheck, 'localDate' | 'cycleDay' | 'cycleEstimated' | 'cycleProfile'>;

/** Her cycle as she described it on the day of a check. For a record with only a cycle day, what that day implies. */
export function profileHeldAt(
  { cycleProfile, cycleDay, cycleEstimated, localDate }: Placed,
  now: CycleProfile,
): CycleProfile {
  if (cycleProfile || !cycleDay) return cycleProfile ?? now;
  const cycleLength = Math.max(now.cycleLength, cycleDay);
  // The record does not say how often its estimate had wrapped; once is the least.
  const lastPeriodStart = addDaysTo(localDate, 1 - cycleDay - (cycleEstimated ? cycleLength : 0));
  return { cycleLength, periodLength: now.periodLength, lastPeriodStart };
}

/** With the lengths of the check's own day and the starts known by `today`, so that it agrees with the calendar. */
export function cycleOfCheck(check: Placed, history: CycleHistory, today?: LocalDate): CycleReading | null {
  const { profile, cycleLogs } = today && today >= check.localDate ? knownOn(history, today) : history;
  const cycle = readCycle(check.localDate, profile, cycleLogs, profileHeldAt(check, profile));
  // A check that had no cycle day gains one only from a known start.
  return cycle?.estimated && !check.cycleDay ? null : cycle;
}

/** The first day of her period, while it may not have ended. */
export function periodUnderWay(history: CycleHistory, today: LocalDate): LocalDate | null {
  const cycle = cycleToday(history, today);
  if (!cycle || cycle.daysSinceStart >= LIMITS.periodLength.max) return null;
  const mayLast = cycle.daysSinceStart < Math.max(cycle.periodLength, LONGEST_USUAL_PERIOD);
  return mayLast || hasFlowOn(dayNumber(today) - 1, history.cycleLogs) ? cycle.start : null;
}
