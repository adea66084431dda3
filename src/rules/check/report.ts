import { checkBefore, checkById } from './baseline';
import { cycleOfCheck } from '../cycle/cycle';
import { cyclicalHints } from '../cycle/cyclicalHints';
import { dayNumber } from '../dates';
import { callsForClinician, checkFlags, contactDateOf } from '../concerns/flags';
import { logAdvisoriesWithin } from '../cycle/logAdvisories';
import { RECENT_DAYS, summariseLogs } from '../cycle/logSummary';
import { goneMarks } from '../concerns/marks';
import type { RedFlag, Report, ScaleChange, Standing } from '../concerns/types';
import {
  advisoryLevel,
  distinctFindings,
  findingKey,
  findingOf,
  mostPressingFirst,
  type Answered,
} from './recommendation';
import { SCALE_SYMPTOMS, type SelfCheck } from './types';
import type { Advisory } from '../concerns/types';
import { SIDES, type HealthHistory, type LocalDate } from '../types';
import { judgementOf } from './judgement';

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
  return distinctFindings(logAdvisoriesWithin(history, first, day, check.cycleProfile));
}

/** `flags` are her open flags, from `openFlags`. */
export function readReport(check: SelfCheck, history: HealthHistory, flags: RedFlag[], today: LocalDate): Report {
  const { baseline, recommendation, reasons, advisories: fromAnswers } = judgementOf(check, history);
  const fromLogs = logAdvisoriesFor(check, history);
  const advisories = mostPressingFirst([...fromAnswers, ...fromLogs]);

  const stated = new Set([...reasons, ...fromAnswers].map(findingKey));
  const isStated = ({ checkId, finding, date }: RedFlag): boolean =>
    checkId
      ? checkId === check.id && stated.has(findingKey(finding))
      : fromLogs.some((advisory) => advisory.code === finding.code && advisory.date === date);

  const cycle = cycleOfCheck(check, history);
  const baselineCycle = baseline && cycleOfCheck(checkById(history.checks, baseline.id) ?? baseline, history);
  return {
    check,
    recommendation,
    reasons,
    advisories,
    openFlags: flags.filter((flag) => !isStated(flag)),
    contactDate: flags.some(isStated) ? null : contactDateOf(check, fromLogs, history),
    calm: recommendation === 'routine' && flags.length === 0 && !advisories.some(callsForClinician),
    baseline,
    changes: baseline ? changesFrom(baseline, check) : [],
    cycle,
    baselineCycle,
    differentPhases: cycle !== null && baselineCycle !== null && cycle.phase !== baselineCycle.phase,
    hints: cyclicalHints(check, history, today),
    logSummary: summariseLogs(dayNumber(check.localDate), check.cycleProfile ?? history.profile, history.cycleLogs),
    goneLesions: goneMarks(check, history),
  };
}

/** For a tag beside a check, without the cost of a whole report. */
export function standingOf(check: SelfCheck, history: HealthHistory, flags: RedFlag[]): Standing {
  const { recommendation, advisories } = judgementOf(check, history);
  const levels = [...advisories, ...logAdvisoriesFor(check, history)].map(advisoryLevel);
  if (levels.includes('urgent')) return 'urgent';
  if (recommendation === 'see_clinician') return recommendation;
  if (levels.includes('book')) return 'book';
  if (recommendation === 'monitor') return recommendation;
  return flags.length > 0 ? 'flag_open' : 'calm';
}

/** Whether making this check her baseline could make a symptom look usual. A scale of 2 or more is an advisory. */
export function baselineResetNeedsWarning(check: SelfCheck, history: HealthHistory): boolean {
  const { recommendation, advisories } = judgementOf(check, history);
  return (
    recommendation !== 'routine' ||
    advisories.length > 0 ||
    logAdvisoriesFor(check, history).length > 0 ||
    checkFlags(history).some((flag) => flag.checkId === check.id)
  );
}
