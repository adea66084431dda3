/** Whether her soreness and swelling have followed her cycle. This states her record, and no advice reads it. */
import { currentBaseline } from '../check/baseline';
import type { ScaleSymptom, SelfCheck } from '../check/types';
import { dateOfDay, dayNumber } from '../dates';
import { inForce } from '../inForce';
import { LIMITS } from '../limits';
import { countWhile } from '../lookup';
import type { HealthHistory, LocalDate } from '../types';
import { cycleOnDay, LUTEAL_DAYS, timingOn } from './cycle';
import { daysWithin, hasFlowOn, painDays } from './loggedDays';
import { finishedLength, knownOn, startDays } from './periods';
import { PATTERN_SYMPTOMS, type CyclePattern, type FollowUp, type PatternSymptom, type Timing } from './types';

const CYCLES_READ = 6;
const LONGEST_CYCLE = LIMITS.cycleLength.max;

/** What a check, a day log or a follow-up says of one symptom on one day. */
export interface Observation {
  date: LocalDate;
  dayOfCycle: number;
  timing: Timing;
  found: 'present' | 'one_side' | 'absent';
  checkId?: string;
}

export interface ObservedCycle {
  start: LocalDate;
  /** Each of its days, as far as they are known or expected. */
  days: (Timing | 'period')[];
  observations: Observation[];
}

export interface PatternStory extends CyclePattern {
  /** Oldest first. */
  cycles: ObservedCycle[];
  /** What decides it: the days on which it was one-sided or there after a period, or the periods that it came before and had gone after. */
  dates: LocalDate[];
}

type Said = Pick<Observation, 'date' | 'found' | 'checkId'>;

export const patternSymptomOf = (scale?: ScaleSymptom): PatternSymptom =>
  scale === 'swelling' ? 'swelling' : 'soreness';

export const answersAbout = (symptom: PatternSymptom, { followUps }: HealthHistory): FollowUp[] =>
  followUps.filter(({ symptoms }) => symptoms?.includes(symptom) ?? true);

export function foundIn({ findings }: SelfCheck, symptom: PatternSymptom): Observation['found'] {
  const sides = findings.filter((side) => (symptom === 'swelling' ? side.swelling : side.tenderness + side.pain) > 0);
  if (sides.length === 0) return 'absent';
  return sides.length < findings.length ? 'one_side' : 'present';
}

function saidSince(first: LocalDate, symptom: PatternSymptom, history: HealthHistory): Said[] {
  const baseline = currentBaseline(history);
  // "Back to my usual" does not say that it has gone if her usual is to have it after a period too.
  const usuallyThere =
    baseline &&
    foundIn(baseline, symptom) !== 'absent' &&
    timingOn(dayNumber(baseline.localDate), history) !== 'before';
  const followUps = answersAbout(symptom, history).filter(({ answer }) => !(answer === 'usual' && usuallyThere));
  const logged = symptom === 'soreness' ? daysWithin(painDays(history.cycleLogs), dayNumber(first), Infinity) : [];
  return [
    ...history.checks
      .filter((check) => check.localDate >= first)
      .map((check): Said => ({ date: check.localDate, found: foundIn(check, symptom), checkId: check.id })),
    ...logged.map((day): Said => ({ date: dateOfDay(day), found: 'present' })),
    ...followUps.map(({ date, answer }): Said => ({ date, found: answer === 'still_there' ? 'present' : 'absent' })),
  ].sort((a, b) => dayNumber(a.date) - dayNumber(b.date));
}

function observedCycles(symptom: PatternSymptom, history: HealthHistory, until: LocalDate): ObservedCycle[] {
  const { profile, cycleLogs } = history;
  const last = dayNumber(until);
  const known = startDays(profile, cycleLogs);
  const count = countWhile(known, (start) => start <= last);
  const starts = known.slice(Math.max(0, count - CYCLES_READ), count);
  const said = saidSince(dateOfDay(starts[0] ?? last), symptom, history);

  return starts.map((start, index) => {
    const next = starts[index + 1] ?? known[count];
    const end = Math.min(last, (next ?? Infinity) - 1);
    const length =
      finishedLength(start, next) ?? Math.min(Math.max(profile.cycleLength, end - start + 1), LONGEST_CYCLE);
    return {
      start: dateOfDay(start),
      days: Array.from({ length }, (_, offset) =>
        offset < profile.periodLength || hasFlowOn(start + offset, cycleLogs)
          ? 'period'
          : timingOn(start + offset, history),
      ),
      observations: said.flatMap((saying) => {
        const day = dayNumber(saying.date);
        const inCycle = day >= start && day <= end && cycleOnDay(day, profile, cycleLogs);
        return inCycle ? { ...saying, dayOfCycle: day - start + 1, timing: timingOn(day, history) } : [];
      }),
    };
  });
}

export const isThere = (timing: Timing) => (seen: Observation) => seen.timing === timing && seen.found !== 'absent';

function cameAndWent(before: ObservedCycle | undefined, after: ObservedCycle): boolean {
  const period = dayNumber(after.start);
  // Across a gap that hides an unlogged period, only its last days lie before this one.
  const from = before && period - dayNumber(before.start) > LONGEST_CYCLE ? period - LUTEAL_DAYS : -Infinity;
  const came = before?.observations.filter(isThere('before')).some(({ date }) => dayNumber(date) >= from) ?? false;
  return came && after.observations.some(({ timing, found }) => timing === 'after' && found === 'absent');
}

function patternOf(cycles: ObservedCycle[]): Pick<PatternStory, 'pattern' | 'dates'> {
  const datesWhere = (fits: (seen: Observation) => boolean): LocalDate[] => [
    ...new Set(cycles.flatMap(({ observations }) => observations.filter(fits).map(({ date }) => date))),
  ];
  const oneSided = datesWhere(({ found }) => found === 'one_side');
  if (oneSided.length > 0) return { pattern: 'one_sided', dates: oneSided };
  const afterPeriods = datesWhere(isThere('after'));
  if (afterPeriods.length > 0) return { pattern: 'other_times_too', dates: afterPeriods };
  const dates = cycles.filter((cycle, index) => cameAndWent(cycles[index - 1], cycle)).map(({ start }) => start);
  return { pattern: dates.length >= 2 ? 'follows_cycle' : 'too_early', dates };
}

/** For each symptom that she reported in her six cycles up to `until`, placed among the periods known by `today`. */
export function patternStories(history: HealthHistory, today: LocalDate, until = today): PatternStory[] {
  const known = knownOn(inForce(history), today > until ? today : until);
  return PATTERN_SYMPTOMS.flatMap((symptom) => {
    const cycles = observedCycles(symptom, known, until);
    const reported = cycles.some(({ observations }) => observations.some(({ found }) => found !== 'absent'));
    return reported ? { symptom, cycles, ...patternOf(cycles) } : [];
  });
}

export function cyclePatterns(history: HealthHistory, today: LocalDate): CyclePattern[] {
  return patternStories(history, today).map(({ symptom, pattern }) => ({ symptom, pattern }));
}
