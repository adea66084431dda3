/** When to ask "Has it settled?", and about what. */
import { followUpOf, judgementOf } from '../check/judgement';
import { checkById } from '../check/order';
import { addDaysTo, dateOfDay, dayNumber } from '../dates';
import { inForce } from '../inForce';
import { LIMITS } from '../limits';
import type { HealthHistory, LocalDate } from '../types';
import { cycleOnDay, timingOn } from './cycle';
import { hasFlowOn } from './loggedDays';
import {
  answersAbout,
  isThere,
  patternStories,
  patternSymptomOf,
  type Observation,
  type PatternStory,
} from './patterns';
import { knownOn, startDays, startsAround } from './periods';
import { PATTERN_SYMPTOMS, type CycleHistory, type FollowUp, type PatternSymptom } from './types';

const DAYS_TO_SETTLE = 14;

export interface OpenFollowUp extends Pick<FollowUp, 'checkId'> {
  symptoms: PatternSymptom[];
  reportedOn: LocalDate;
  /** A scale was well above her baseline, so her answer bears on the advice. */
  raised: boolean;
  askOn: LocalDate;
  /**
   * `no_period`: her period should be over by now, but none is logged. `missed`: the days just after her period have
   * passed, so she is asked about those.
   */
  stage: 'early' | 'no_period' | 'due' | 'missed';
}

type Moment = Pick<OpenFollowUp, 'askOn' | 'stage'>;

const onDate = (askOn: LocalDate, today: LocalDate): Moment => ({ askOn, stage: askOn <= today ? 'due' : 'early' });

/** The first day after the period that follows `date`. Null once there is no period to wait for. */
export function afterNextPeriod(date: LocalDate, history: CycleHistory, today: LocalDate): Moment | null {
  const known = knownOn(history, today);
  const { profile, cycleLogs } = known;
  const now = dayNumber(today);
  const { start, next } = startsAround(startDays(profile, cycleLogs), dayNumber(date));
  if (next !== undefined) {
    let day = next + profile.periodLength;
    while (hasFlowOn(day, cycleLogs)) day++;
    const moment = onDate(dateOfDay(day), today);
    return day < now && timingOn(now, known) !== 'after' ? { ...moment, stage: 'missed' } : moment;
  }
  if (start === undefined || !cycleOnDay(now, profile, cycleLogs) || now - start > LIMITS.cycleLength.max) return null;

  const expected = start + profile.cycleLength;
  return {
    askOn: dateOfDay(Math.max(expected, now) + profile.periodLength),
    stage: now >= expected + profile.periodLength ? 'no_period' : 'early',
  };
}

/** Her latest report before a period, in this cycle or the last, if nothing has yet said what became of it. */
export function awaitingAnswer({ cycles }: PatternStory): Observation | undefined {
  const seen = cycles.slice(-2).flatMap(({ observations }) => observations);
  const latest = seen.filter((one) => one.timing === 'after' || isThere('before')(one)).at(-1);
  return latest?.timing === 'before' ? latest : undefined;
}

/** A report of which nothing has yet said whether it settled. */
export type Unsettled = Omit<OpenFollowUp, keyof Moment>;

function raisedScale(history: HealthHistory): Unsettled | null {
  const check = history.checks.at(-1);
  if (!check || followUpOf(check, history)) return null;
  const raised = judgementOf(check, history).reasons.filter(({ code }) => code === 'above_baseline');
  const symptoms = PATTERN_SYMPTOMS.filter((name) => raised.some(({ symptom }) => patternSymptomOf(symptom) === name));
  return symptoms.length > 0 ? { checkId: check.id, symptoms, reportedOn: check.localDate, raised: true } : null;
}

function wantedForPattern(history: HealthHistory, today: LocalDate): Unsettled[] {
  return patternStories(history, today).flatMap((story) => {
    const report = story.pattern === 'too_early' && awaitingAnswer(story);
    if (!report || answersAbout(story.symptom, history).some(({ date }) => date > report.date && date <= today))
      return [];
    const sameCycle = story.cycles.find(({ observations }) => observations.includes(report))?.observations ?? [];
    const check = sameCycle
      .filter(isThere('before'))
      .flatMap((seen) => checkById(history.checks, seen.checkId ?? '') ?? [])
      .at(-1);
    // A check's advice rests on its one answer, which a second question about another symptom must not overrule.
    const checkId = check && !followUpOf(check, history) ? check.id : undefined;
    return { checkId, symptoms: [story.symptom], reportedOn: report.date, raised: false };
  });
}

/** A raised scale is asked about alone. */
export function unsettledReports(recorded: HealthHistory, today: LocalDate): Unsettled[] {
  const history = inForce(recorded);
  const raised = raisedScale(history);
  return raised ? [raised] : wantedForPattern(history, today);
}

function momentToAsk({ raised, reportedOn }: Unsettled, history: CycleHistory, today: LocalDate): Moment | null {
  const afterPeriod = afterNextPeriod(reportedOn, history, today);
  if (!raised) return afterPeriod;
  const beforePeriod = timingOn(dayNumber(reportedOn), knownOn(history, today)) === 'before';
  return (beforePeriod && afterPeriod) || onDate(addDaysTo(reportedOn, DAYS_TO_SETTLE), today);
}

/** The soonest question, about every report that shares its day. */
export function followUpAbout(reports: Unsettled[], history: CycleHistory, today: LocalDate): OpenFollowUp | null {
  const questions = reports.flatMap((report) => {
    const moment = momentToAsk(report, history, today);
    return moment ? { ...report, ...moment } : [];
  });
  const [first] = questions.sort((a, b) => dayNumber(a.askOn) - dayNumber(b.askOn));
  if (!first) return null;
  const together = questions.filter(({ askOn }) => askOn === first.askOn);
  const checkId = together.find((one) => one.checkId)?.checkId;
  return { ...first, checkId, symptoms: together.flatMap(({ symptoms }) => symptoms) };
}

/** The one question that is waiting, whether or not its day has come. */
export function openFollowUp(history: HealthHistory, today: LocalDate): OpenFollowUp | null {
  return followUpAbout(unsettledReports(history, today), history, today);
}
