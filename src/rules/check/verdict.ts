/** The one verdict of a check: its firmest advice, and what led to it. */
import { concernsOnItsDay, historyAt } from '../concerns/onItsDay';
import { levelOf } from '../concerns/state';
import { CHANGES, type ConcernThen, type Standing } from '../concerns/types';
import { cycleOfCheck } from '../cycle/cycle';
import { asRecorded, inForce } from '../inForce';
import type { HealthHistory } from '../types';
import { judge, judgementOf, type Judgement } from './judgement';
import { checkById, idsToFollow } from './order';
import { advisoryLevel, needsClinician } from './recommendation';
import type { SelfCheck } from './types';

export interface Verdict extends Judgement {
  standing: Standing;
  /** Those that call for action first, and among them what is new or changed. */
  concerns: ConcernThen[];
}

type Unjudged = Omit<SelfCheck, keyof Judgement | 'isBaseline' | 'follows' | 'concerns'>;

/** Completes a check, or a correction, with all that its verdict rests on, so that no later record can change it. */
export function withVerdict(answers: Unjudged, recorded: HealthHistory): SelfCheck {
  const history = inForce(recorded);
  const corrected = answers.corrects ? checkById(history.checks, answers.corrects) : null;
  const judged = judge({ ...answers, baseline: corrected?.baseline }, history);
  const { baseline } = judged;
  const cycle = baseline && cycleOfCheck(checkById(history.checks, baseline.id) ?? baseline, history);
  const check: SelfCheck = {
    ...answers,
    ...judged,
    baseline: baseline && { ...baseline, cycleDay: cycle?.cycleDay ?? null, phase: cycle?.phase ?? null },
    isBaseline: baseline === null,
    follows: corrected ? corrected.follows : idsToFollow(history.checks),
  };
  const withCheck = inForce({ ...history, checks: [...asRecorded(history.checks), check] });
  return { ...check, concerns: concernsOnItsDay(check, withCheck, !corrected) };
}

function standingFrom({ recommendation, reasons, advisories }: Judgement, concerns: ConcernThen[]): Standing {
  const pressing = concerns.filter(({ act }) => act);
  const reported = concerns.filter(({ change }) => change);
  const levels = advisories.map(advisoryLevel);
  if (levels.includes('urgent') || pressing.some(({ kind }) => levelOf(kind) === 'urgent')) return 'urgent';

  const onlyQuietLumps =
    reported.length > 0 &&
    reported.every(({ act, kind }) => !act || kind !== 'lump') &&
    reasons.filter(needsClinician).every(({ code }) => code === 'lesions');
  if (recommendation === 'see_clinician' && !onlyQuietLumps) return recommendation;
  if (levels.includes('book') || reported.some(({ act }) => act)) return 'book';
  if (pressing.length > 0) return 'still_open';
  if (recommendation === 'monitor' || !reasons.every(needsClinician)) return 'monitor';
  return concerns.length > 0 ? 'following' : 'calm';
}

const rank = ({ act, kind, change }: ConcernThen): number[] => [
  Number(!act),
  Number(levelOf(kind) !== 'urgent'),
  change ? CHANGES.indexOf(change) : CHANGES.length,
];

function newestNewsFirst(a: ConcernThen, b: ConcernThen): number {
  const other = rank(b);
  return (
    rank(a)
      .map((value, index) => value - (other[index] ?? 0))
      .find(Boolean) ?? 0
  );
}

/** What held on the check's own day. */
export function verdictOf(check: SelfCheck, history: HealthHistory): Verdict {
  const then = check.concerns ? history : historyAt(check, history);
  const judgement = judgementOf(check, then);
  // A day log does not say when it was entered, so it cannot be counted for a check that did not store its concerns.
  const held = check.concerns ?? concernsOnItsDay(check, then, false).filter(({ side }) => side);
  const concerns = [...held].sort(newestNewsFirst);
  return { ...judgement, concerns, standing: standingFrom(judgement, concerns) };
}
