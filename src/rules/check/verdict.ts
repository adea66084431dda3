import { baselineFor, checkBefore, snapshotOf, type CheckHistory } from './baseline';
import type { Report } from '../concerns/types';
import {
  answerAdvisories,
  distinctFindings,
  firmerOf,
  needsClinician,
  reasonsFor,
  recommendationFrom,
} from './recommendation';
import type { SelfCheck } from './types';

type Verdict = Pick<Report, 'baseline' | 'recommendation' | 'reasons' | 'advisories'>;

/**
 * What a check said at completion. Whatever its record lacks is worked out from the checks around it, and
 * its own answers are always read again: the result can be firmer than the record, never softer.
 */
export function verdictOf(check: SelfCheck, history: CheckHistory): Verdict {
  const derivedBaseline = check.baseline === undefined ? baselineFor(check, history) : null;
  const baseline = derivedBaseline ? snapshotOf(derivedBaseline) : (check.baseline ?? null);
  const previous = checkBefore(history.checks, check.id);

  let reasons = [...(check.reasons ?? []), ...reasonsFor(check, baseline, check.reasons ? null : previous)];
  // Only pain repeated from a check that is not here can explain this.
  if (check.recommendation === 'see_clinician' && !reasons.some(needsClinician)) {
    reasons = reasonsFor(check, baseline, check);
  }
  const advisories = answerAdvisories(check, baseline, check.advisories ? null : previous);
  return {
    baseline,
    recommendation: firmerOf(check.recommendation, recommendationFrom(reasons)),
    reasons: distinctFindings(reasons),
    advisories: distinctFindings([...(check.advisories ?? []), ...advisories]),
  };
}
