/** Which days start a period. */
import { dateOfDay, dayNumber } from '../dates';
import { LIMITS } from '../limits';
import { cachedOn, countWhile } from '../lookup';
import { hasPeriods } from '../profile';
import type { LocalDate, Profile } from '../types';
import { isPeriodFlow } from './dayLogs';
import { CLEAR_DAYS, flowDays, runsOf } from './loggedDays';
import { spanOn } from './status';
import type { CycleHistory, CycleLog, CycleProfile } from './types';

/** Two starts this close or closer are taken for one period. */
export const SAME_CYCLE_DAYS = 14;
const CYCLES_BEFORE_LEARNING = 3;
const CYCLES_LEARNED_FROM = 6;

function samePeriod(a: number, b: number, { statedStarts = [] }: CycleProfile): boolean {
  const [first, second] = a < b ? [a, b] : [b, a];
  return (
    second - first <= SAME_CYCLE_DAYS &&
    !statedStarts.some(({ date, follows }) => follows && first <= dayNumber(follows) && second >= dayNumber(date))
  );
}

const onsetsOf = cachedOn((logs: readonly CycleLog[]) => runsOf(flowDays(logs), CLEAR_DAYS).map(([first]) => first));

function startsFrom(logs: readonly CycleLog[], profile: CycleProfile): number[] {
  const starts: number[] = [];
  for (const onset of onsetsOf(logs)) {
    if (hasPeriods(spanOn(onset, profile)) && !samePeriod(starts.at(-1) ?? -Infinity, onset, profile))
      starts.push(onset);
  }
  const earlier = (profile.statedStarts ?? []).flatMap(({ date, mistaken }) => (mistaken ? [] : date));
  for (const stated of [profile.lastPeriodStart ?? [], earlier].flat().map(dayNumber)) {
    if (!starts.some((start) => samePeriod(start, stated, profile))) starts.push(stated);
  }
  return starts.sort((a, b) => a - b);
}

const startsCache = cachedOn((logs: readonly CycleLog[]) =>
  cachedOn((profile: CycleProfile) => startsFrom(logs, profile)),
);

/** Every known start as a day number, oldest first. A logged one overrides a stated one for the same period. */
export function startDays(profile: CycleProfile, cycleLogs: readonly CycleLog[]): readonly number[] {
  return startsCache(cycleLogs)(profile);
}

/** The latest start on or before the day, and the one after it. */
export function startsAround(starts: readonly number[], day: number): { start?: number; next?: number } {
  const count = countWhile(starts, (start) => start <= day);
  return { start: starts[count - 1], next: starts[count] };
}

/** The same with the start that a check has kept in `held`, of which her profile may have no trace. */
export function startsAroundAsHeld(
  day: number,
  profile: CycleProfile,
  cycleLogs: readonly CycleLog[],
  held: CycleProfile,
): { start?: number; next?: number } {
  const around = startsAround(startDays(profile, cycleLogs), day);
  if (held === profile || !held.lastPeriodStart) return around;

  const own = dayNumber(held.lastPeriodStart);
  const { start = -Infinity, next = Infinity } = around;
  const replaced =
    [start, next].some((known) => samePeriod(known, own, profile)) ||
    profile.statedStarts?.some(({ date, mistaken }) => mistaken && date === held.lastPeriodStart);
  return start < own && own <= day && !replaced ? { ...around, start: own } : around;
}

/** Null while the cycle is under way, and for a gap so long that a period probably went unlogged. */
export function finishedLength(start: number, next: number | undefined): number | null {
  return next !== undefined && next - start <= LIMITS.cycleLength.max ? next - start : null;
}

const shortened = cachedOn((_logs: CycleLog[]) => new Map<number, CycleLog[]>());

/** Without the logs and starts dated after that day, such as those made while the clock was ahead. */
export function knownOn<History extends CycleHistory>(history: History, date: LocalDate): History {
  let { profile, cycleLogs } = history;
  const count = countWhile(cycleLogs, (log) => log.date <= date);
  if (count < cycleLogs.length) {
    const lists = shortened(cycleLogs);
    cycleLogs = lists.get(count) ?? cycleLogs.slice(0, count);
    lists.set(count, cycleLogs);
  }
  const { lastPeriodStart, statedStarts = [] } = profile;
  const isAhead = (stated?: LocalDate | null): boolean => Boolean(stated && stated > date);
  if (isAhead(lastPeriodStart) || isAhead(statedStarts.at(-1)?.date)) {
    profile = {
      ...profile,
      lastPeriodStart: isAhead(lastPeriodStart) ? null : lastPeriodStart,
      statedStarts: statedStarts.filter((start) => !isAhead(start.date)),
    };
  }
  return { ...history, profile, cycleLogs };
}

/** The logs that place every day from that one on: her flow since the last logged period but one, without notes. */
export function flowLogsFor(date: LocalDate, { profile, cycleLogs }: CycleHistory): CycleLog[] {
  const starts = new Set(startDays(profile, cycleLogs));
  const first = onsetsOf(cycleLogs)
    .filter((onset) => starts.has(onset) && onset <= dayNumber(date))
    .at(-2);
  return cycleLogs
    .slice(countWhile(cycleLogs, (log) => dayNumber(log.date) < (first ?? -Infinity)))
    .filter(isPeriodFlow)
    .map((log) => ({ id: log.id, date: log.date, flow: log.flow, symptoms: [], note: '' }));
}

/** Her profile as the screens show it: `lastPeriodStart` is her latest known start, stated or logged. */
export function knownProfile(history: CycleHistory, today: LocalDate): Profile {
  const { profile, cycleLogs } = knownOn(history, today);
  const latest = startDays(profile, cycleLogs).at(-1);
  return { ...history.profile, lastPeriodStart: latest === undefined ? null : dateOfDay(latest) };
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
