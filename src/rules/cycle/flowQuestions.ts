/** What to ask before flow is taken for a period, and what her answers change. */
import { addDaysTo, dateOfDay, dayNumber, daysBetween, YEAR_DAYS } from '../dates';
import { LIMITS } from '../limits';
import { ageReachedIn, hasPeriods } from '../profile';
import type { LocalDate, Profile } from '../types';
import { bleedingDays, CLEAR_DAYS, daysWithin, flowDays, hasFlowOn, LONGEST_USUAL_PERIOD, runsOf } from './loggedDays';
import { SAME_CYCLE_DAYS, startDays, startsAround } from './periods';
import { restateStart } from './statements';
import { isPregnant, spanOn } from './status';
import type { CycleHistory, CycleLog } from './types';

const EARLIEST_USUAL_MENOPAUSE = 45;
/** Flow this soon after a stated start may be a later day of that period, or its true first. */
const DOUBTFUL_DAYS = 4;

/** Both ends count. */
export function datesFrom(first: LocalDate, last: LocalDate): LocalDate[] {
  return Array.from({ length: daysBetween(first, last) + 1 }, (_, index) => addDaysTo(first, index));
}

/** Her profile says "periods", perhaps only by default, yet none is known within a year: ask before reading flow as one. */
export function mayBeAfterMenopause(date: LocalDate, { profile, cycleLogs }: CycleHistory): boolean {
  const day = dayNumber(date);
  const isYounger = profile.birthYear !== null && ageReachedIn(date, profile.birthYear) < EARLIEST_USUAL_MENOPAUSE;
  if (!hasPeriods(profile) || !hasPeriods(spanOn(day, profile)) || isYounger) return false;
  const { start, next } = startsAround(startDays(profile, cycleLogs), day);
  return start === undefined ? next === undefined : day - start > YEAR_DAYS;
}

/** The profile of someone whose periods had stopped a year or more before that date. */
export function menopauseBefore(date: LocalDate): Partial<Profile> {
  return { periodStatus: 'menopause', periodStatusSince: addDaysTo(date, -YEAR_DAYS) };
}

export function wouldStartPeriod(date: LocalDate, { profile, cycleLogs }: CycleHistory): boolean {
  const flow: CycleLog = { id: '', date, flow: 'medium', symptoms: [], note: '' };
  return startDays(profile, [...cycleLogs, flow]).includes(dayNumber(date));
}

export type FlowQuestion =
  /** It would make a cycle of under 21 days: is it a period? */
  | { about: 'shortCycle' }
  /** A new bleed in her present pause: have her periods come back? In pregnancy it is advice that she needs. */
  | { about: 'returned' }
  /** Did this period begin on `start`, stated or logged? If so, she bled on every day from `unloggedFrom`. */
  | { about: 'firstDay' | 'samePeriod'; start: LocalDate; unloggedFrom: LocalDate };

/** For period flow that begins on this date. */
export function flowQuestion(date: LocalDate, history: CycleHistory): FlowQuestion | null {
  const { profile, cycleLogs } = history;
  const day = dayNumber(date);
  const { start = -Infinity, next = Infinity } = startsAround(startDays(profile, cycleLogs), day);
  const span = spanOn(day, profile);
  if (span.periodStatus === 'paused' && span.last === Infinity && !isPregnant(span)) {
    return daysWithin(bleedingDays(cycleLogs), day - CLEAR_DAYS, day).length === 0 ? { about: 'returned' } : null;
  }
  if (!hasPeriods(span) || start === day || hasFlowOn(day, cycleLogs)) return null;

  const lastFlow = daysWithin(flowDays(cycleLogs), start, day).at(-1);
  if (lastFlow === undefined && day - start <= DOUBTFUL_DAYS) {
    return { about: 'firstDay', start: dateOfDay(start), unloggedFrom: dateOfDay(start) };
  }
  const pastUsualEnd = day - start >= Math.max(profile.periodLength, LONGEST_USUAL_PERIOD);
  if (lastFlow !== undefined && day - lastFlow > CLEAR_DAYS && pastUsualEnd && day - start < LIMITS.periodLength.max) {
    return { about: 'samePeriod', start: dateOfDay(start), unloggedFrom: dateOfDay(lastFlow + 1) };
  }
  const joinsNextPeriod = next - day < LONGEST_USUAL_PERIOD;
  const isShort = day - start < LIMITS.cycleLength.min || (!joinsNextPeriod && next - day < LIMITS.cycleLength.min);
  return isShort && wouldStartPeriod(date, history) ? { about: 'shortCycle' } : null;
}

/** A change to her profile, with the days that gain period flow and those that lose it. */
export interface PeriodChange {
  patch?: Partial<Profile>;
  flowOn?: LocalDate[];
  flowOff?: LocalDate[];
}

/** `latest` is her latest known start, which stays. */
export function newPeriod(date: LocalDate, latest: LocalDate, { profile }: CycleHistory): PeriodChange {
  const isClose = daysBetween(latest, date) <= SAME_CYCLE_DAYS;
  return { patch: restateStart(profile, { date, ...(isClose && { follows: latest }) }, date) };
}

/** Replaces her latest known start. Logged flow would override the new date, so it moves too. */
export function correctedPeriod(
  date: LocalDate,
  latest: LocalDate,
  { profile, cycleLogs }: CycleHistory,
): PeriodChange {
  const [day, wrong] = [dayNumber(date), dayNumber(latest)];
  const { start: previous = -Infinity } = startsAround(startDays(profile, cycleLogs), wrong - 1);
  const patch = restateStart(profile, { date }, dateOfDay(Math.max(wrong - SAME_CYCLE_DAYS, previous + 1)));

  const run = runsOf(flowDays(cycleLogs), CLEAR_DAYS).find(([first]) => first === wrong);
  if (!run) return { patch };
  const keepsLaterDays = wrong - day <= DOUBTFUL_DAYS;
  return {
    patch,
    flowOn: keepsLaterDays && date < latest ? datesFrom(date, latest) : [date],
    flowOff: run.filter((logged) => logged < day || !keepsLaterDays).map(dateOfDay),
  };
}
