/** What a check's answers call for beside her history. Completing a check, its report and her concerns all ask here. */
import type { Advisory, Reason } from '../concerns/types';
import type { FollowUp } from '../cycle/types';
import { inForce } from '../inForce';
import type { HealthHistory } from '../types';
import { baselineFor, snapshotOf } from './baseline';
import { checksJustBefore, originalId } from './order';
import {
  answerAdvisories,
  distinctFindings,
  firmerOf,
  mostPressingFirst,
  needsClinician,
  reasonsFor,
  recommend,
  recommendationFrom,
} from './recommendation';
import type { BaselineSnapshot, Recommendation, SelfCheck } from './types';

export interface Judgement {
  baseline: BaselineSnapshot | null;
  recommendation: Recommendation;
  reasons: Reason[];
  advisories: Advisory[];
}

type Answers = Pick<SelfCheck, 'id' | 'corrects' | 'completedAt' | 'findings' | 'baseline'>;

function baselineOf(check: Answers, history: HealthHistory): BaselineSnapshot | null {
  const baseline = baselineFor(check, history);
  return baseline && snapshotOf(baseline);
}

/** Where two phones answered differently, "still there" stands. */
export function followUpOf({ id }: SelfCheck, history: HealthHistory): FollowUp | null {
  const { checks, followUps } = inForce(history);
  const answers = followUps.filter(({ checkId }) => checkId && originalId(checks, checkId) === originalId(checks, id));
  return answers.find(({ answer }) => answer === 'still_there') ?? answers[0] ?? null;
}

function judgement(baseline: BaselineSnapshot | null, reasons: Reason[], advisories: Advisory[]): Judgement {
  return {
    baseline,
    recommendation: recommendationFrom(reasons),
    reasons: distinctFindings(reasons),
    advisories: mostPressingFirst(distinctFindings(advisories)),
  };
}

/** Beside the history as it is given, which may hold checks that the check's own phone never saw. */
export function judge(check: Answers, history: HealthHistory): Judgement {
  const baseline = check.baseline ?? baselineOf(check, history);
  const before = checksJustBefore(history.checks, check.corrects ?? check.id, check.completedAt).map((previous) => {
    const reread = recommend(previous, previous.baseline ?? baselineOf(previous, history), null);
    const settled = (followUpOf(previous, history)?.answer ?? 'still_there') !== 'still_there';
    const recommendation = settled ? 'routine' : firmerOf(previous.recommendation, reread);
    return { findings: previous.findings, recommendation };
  });
  return judgement(
    baseline,
    [...before, null].flatMap((previous) => reasonsFor(check, baseline, previous)),
    [...before, null].flatMap((previous) => answerAdvisories(check, baseline, previous)),
  );
}

/**
 * What a check said at completion. Whatever its record lacks is worked out from the history, and its own answers are
 * always read again: the result can be firmer than the record, never softer.
 */
export function judgementOf(check: SelfCheck, history: HealthHistory): Judgement {
  const baseline = check.baseline === undefined ? baselineOf(check, history) : check.baseline;
  let reasons = [...(check.reasons ?? judge(check, history).reasons), ...reasonsFor(check, baseline, null)];
  // Only pain repeated from a check that is not here can explain this.
  if (check.recommendation === 'see_clinician' && !reasons.some(needsClinician)) {
    reasons = reasonsFor(check, baseline, check);
  }
  const advisories = [
    ...(check.advisories ?? judge(check, history).advisories),
    ...answerAdvisories(check, baseline, null),
  ];
  const reread = judgement(baseline, reasons, advisories);
  return { ...reread, recommendation: firmerOf(check.recommendation, reread.recommendation) };
}
