/** A check's report: what held on its day and, apart from that, what has happened since. */
import { isUnresolved, stageOf } from '../concerns/state';
import type { Advisory, Concern, ConcernSighting, ConcernThen } from '../concerns/types';
import { nextDueDate } from '../cycle/dueDate';
import { openFollowUp } from '../cycle/followUp';
import { logAdvisoriesWithin } from '../cycle/logAdvisories';
import { RECENT_DAYS } from '../cycle/logSummary';
import { dayNumber } from '../dates';
import { inForce } from '../inForce';
import { SIDES, type HealthHistory, type LocalDate, type Side } from '../types';
import { checkBefore } from './order';
import { distinctFindings, findingOf, isInformation, type Answered } from './recommendation';
import { SCALE_SYMPTOMS, type Scale, type ScaleSymptom, type SelfCheck } from './types';
import { verdictOf, type Verdict } from './verdict';

export interface ScaleChange {
  side: Side;
  symptom: ScaleSymptom;
  from: Scale;
  to: Scale;
}

/** A concern as it stood on the check's day. */
export interface Cause extends ConcernThen {
  /** Absent once what it came from has been corrected or withdrawn. */
  now?: Concern;
  /** What this check said of it. */
  sighting?: ConcernSighting;
}

export interface Report extends Verdict {
  check: SelfCheck;
  concerns: Cause[];
  /** Advisories that call for no clinician, from her answers and from day logs since the previous check. */
  information: Advisory[];
  changes: ScaleChange[];
  /** What she said in this check had gone. */
  gone: Concern[];
  /** Its own concerns that have moved on, and every other that calls for action or is waiting. */
  sinceThen: Concern[];
}

function changesFrom(baseline: Answered, check: Answered): ScaleChange[] {
  return SIDES.flatMap((side) =>
    SCALE_SYMPTOMS.map((symptom) => ({
      side,
      symptom,
      from: findingOf(baseline, side)[symptom],
      to: findingOf(check, side)[symptom],
    })),
  ).filter(({ from, to }) => from !== to);
}

/** The latest of each kind since the previous check, or in the recent days before a first one. */
function logAdvisoriesFor(check: SelfCheck, history: HealthHistory): Advisory[] {
  const day = dayNumber(check.localDate);
  const previous = checkBefore(history.checks, check.id);
  const first = previous ? Math.min(dayNumber(previous.localDate), day) : day - RECENT_DAYS + 1;
  return distinctFindings(logAdvisoriesWithin(history, first, day));
}

/** A run of logged days gets another id when its first day changes, so the latest that had begun by then stands in. */
function asItIsNow(
  { id, kind, side }: ConcernThen,
  { localDate }: SelfCheck,
  concerns: Concern[],
): Concern | undefined {
  const isSameRun = (other: Concern): boolean =>
    !side && other.kind === kind && other.firstNoticed <= localDate && `${kind}-${other.latest.date}` >= id;
  return concerns.find((other) => other.id === id) ?? concerns.find(isSameRun);
}

function hasMovedOn({ act, stage, nextDate, sighting }: Cause, now: Concern, { localDate }: SelfCheck): boolean {
  const step = now.steps.at(-1);
  if (
    act !== (now.state === 'act') ||
    stage !== (step && stageOf(step)) ||
    nextDate !== (step?.nextDate ?? undefined)
  ) {
    return true;
  }
  return sighting ? sighting !== now.latest || now.gone !== null : (now.gone ?? now.latest).date > localDate;
}

/** `all` are her concerns today. */
export function readReport(check: SelfCheck, recorded: HealthHistory, all: Concern[]): Report {
  const history = inForce(recorded);
  const verdict = verdictOf(check, history);
  const concerns = verdict.concerns.map((then): Cause => {
    const now = asItIsNow(then, check, all);
    return { ...then, now, sighting: now?.sightings.findLast(({ recordId }) => recordId === check.id) };
  });
  return {
    ...verdict,
    check,
    concerns,
    information: [...verdict.advisories, ...logAdvisoriesFor(check, history)].filter(
      (advisory) =>
        isInformation(advisory) &&
        !concerns.some(({ kind, side, change }) => change && kind === advisory.symptom && side === advisory.side),
    ),
    changes: verdict.baseline ? changesFrom(verdict.baseline, check) : [],
    gone: all.filter(({ gone, sightings }) =>
      [gone, ...sightings.map((one) => one.wasGone)].some((one) => one?.checkId === check.id),
    ),
    sinceThen: all.filter((now) => {
      const then = concerns.find((cause) => cause.now === now);
      return then ? hasMovedOn(then, now, check) : isUnresolved(now.state);
    }),
  };
}

/** The day on which to see whether a raised scale has settled, as it looked on the check's own day. */
export function settlingDay({ check, baseline }: Report, history: HealthHistory): LocalDate {
  const alone = { ...history, checks: [{ ...check, baseline }], followUps: [] };
  return openFollowUp(alone, check.localDate)?.askOn ?? nextDueDate(alone, check.localDate);
}

/** Whether making this check her baseline could make a symptom look usual. A scale of 2 or more is an advisory. */
export function baselineResetNeedsWarning({ standing, advisories, information }: Report): boolean {
  return standing !== 'calm' || advisories.length + information.length > 0;
}
