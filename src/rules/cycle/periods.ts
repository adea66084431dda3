/** Which days start a period. */
import { dateOfDay, dayNumber } from '../dates';
import { LIMITS } from '../limits';
import { CLEAR_DAYS, flowDays, runsOf } from './loggedDays';
import { cachedOn, countWhile } from '../lookup';
import { hasPeriods } from '../profile';
import type { CycleLog, CycleProfile } from './types';
import type { LocalDate } from '../types';

/** Two starts this close or closer are taken for one period. */
const SAME_CYCLE_DAYS = 14;
const CYCLES_BEFORE_LEARNING = 3;
const CYCLES_LEARNED_FROM = 6;

function onsetsOf(days: readonly number[]): number[] {
  return runsOf(days, CLEAR_DAYS).map(([first]) => first);
}

function startsFrom(onsets: readonly number[], { lastPeriodStart, periodLength }: CycleProfile): number[] {
  const stated = lastPeriodStart ? dayNumber(lastPeriodStart) : null;
  const starts: number[] = [];
  for (const onset of onsets) {
    const previous = starts.at(-1) ?? -Infinity;
    // Flow early in the stated period confirms that date rather than moving it.
    const confirms =
      stated !== null && onset >= stated && onset < stated + periodLength && stated - previous > SAME_CYCLE_DAYS;
    if (onset - previous > SAME_CYCLE_DAYS) starts.push(confirms ? stated : onset);
  }
  if (stated === null || starts.some((start) => Math.abs(start - stated) <= SAME_CYCLE_DAYS)) return starts;
  return [...starts, stated].sort((a, b) => a - b);
}

// Each check carries the profile of its day, so one list of logs is read against many profiles.
const startsCache = cachedOn((logs: readonly CycleLog[]) => ({
  onsets: onsetsOf(flowDays(logs)),
  byProfile: new Map<string, number[]>(),
}));

/** Every known start as a day number, oldest first. */
export function startDays(profile: CycleProfile, cycleLogs: readonly CycleLog[]): readonly number[] {
  const { onsets, byProfile } = startsCache(cycleLogs);
  const key = `${profile.lastPeriodStart}/${profile.periodLength}`;
  const starts = byProfile.get(key) ?? startsFrom(onsets, profile);
  byProfile.set(key, starts);
  return starts;
}

/** The latest start on or before the day, and the one after it. */
export function startsAround(starts: readonly number[], day: number): { start?: number; next?: number } {
  const count = countWhile(starts, (start) => start <= day);
  return { start: starts[count - 1], next: starts[count] };
}

/** Null while the cycle is under way, and for a gap so long that a period probably went unlogged. */
export function finishedLength(start: number, next: number | undefined): number | null {
  return next !== undefined && next - start <= LIMITS.cycleLength.max ? next - start : null;
}

export function periodStarts(profile: CycleProfile, cycleLogs: readonly CycleLog[]): LocalDate[] {
  return startDays(profile, cycleLogs).map(dateOfDay);
}

/** Whether flow on that date would be a new start under 21 days from a known one: then ask if it is a period. */
export function wouldStartShortCycle(date: LocalDate, profile: CycleProfile, cycleLogs: readonly CycleLog[]): boolean {
  const day = dayNumber(date);
  const { start = -Infinity, next = Infinity } = startsAround(startDays(profile, cycleLogs), day);
  if (!hasPeriods(profile) || start === day) return false;

  const withFlow = [...flowDays(cycleLogs), day].sort((a, b) => a - b);
  if (!startsFrom(onsetsOf(withFlow), profile).includes(day)) return false;
  const joinsNextPeriod = next - day <= CLEAR_DAYS;
  return day - start < LIMITS.cycleLength.min || (!joinsNextPeriod && next - day < LIMITS.cycleLength.min);
}

/** The median of her last six finished cycles, to offer once there are three. Null when it is hers already. */
export function learnedCycleLength(profile: CycleProfile, cycleLogs: readonly CycleLog[]): number | null {
  const starts = startDays(profile, cycleLogs);
  const lengths = starts
    .flatMap((start, index) => finishedLength(start, starts[index + 1]) ?? [])
    .slice(-CYCLES_LEARNED_FROM)
    .sort((a, b) => a - b);
  if (!hasPeriods(profile) || lengths.length < CYCLES_BEFORE_LEARNING) return null;

  const middle = lengths.slice(Math.floor((lengths.length - 1) / 2), Math.floor(lengths.length / 2) + 1);
  const median = Math.round(middle.reduce((sum, length) => sum + length) / middle.length);
  const learned = Math.max(median, LIMITS.cycleLength.min);
  return learned === profile.cycleLength ? null : learned;
}
