/** What a draft still lacks, and the check that it becomes. */
import { baselineFor, checkBefore, snapshotOf } from './baseline';
import { cycleOfCheck, cycleOn } from '../cycle/cycle';
import { carriedMark, hasRoomForMark, remainingMarks } from './draft';
import { earlierMarks } from '../concerns/marks';
import { CHECK_STEPS, type CheckStep, type Draft } from './types';
import { answerAdvisories, reasonsFor, recommendationFrom } from './recommendation';
import type { BaselineSnapshot, Lesion, SelfCheck, SideFinding } from './types';
import { SIDES, type HealthHistory, type Instant, type LocalDate, type Side } from '../types';

/** In the order asked. The texture note is optional. */
const REQUIRED_QUESTIONS = [
  'tenderness',
  'swelling',
  'pain',
  'discharge',
  'skinChange',
  'newLump',
  'hotOrFever',
  'earlierMarks',
  'lesionsReported',
] as const;
export type RequiredQuestion = (typeof REQUIRED_QUESTIONS)[number];

function awaitsReview(draft: Draft, mark: Lesion): boolean {
  const outcome = draft.markOutcomes[mark.id];
  if (!outcome) return true;
  return outcome !== 'gone' && !carriedMark(draft, mark) && hasRoomForMark(draft, mark.side);
}

export function unansweredQuestions(draft: Draft, side: Side, earlier: readonly Lesion[]): RequiredQuestion[] {
  return REQUIRED_QUESTIONS.filter((question) =>
    question === 'earlierMarks'
      ? earlier.some((mark) => mark.side === side && awaitsReview(draft, mark))
      : draft.answers[side][question] === null,
  );
}

/** Whether Next may be pressed. The review is complete when every other step is. */
export function stepIsComplete(draft: Draft, step: CheckStep, earlier: readonly Lesion[]): boolean {
  if (step === 'review') return CHECK_STEPS.every((other) => other === step || stepIsComplete(draft, other, earlier));
  return SIDES.every((side) => {
    if (step === `${side}-questions`) return unansweredQuestions(draft, side, earlier).length === 0;
    return step !== `${side}-map` || remainingMarks(draft, side) === 0;
  });
}

/** An unanswered question reads as nothing found. */
export function findingsSoFar(draft: Draft): SideFinding[] {
  return SIDES.map((side) => {
    const answers = draft.answers[side];
    return {
      side,
      tenderness: answers.tenderness ?? 0,
      swelling: answers.swelling ?? 0,
      pain: answers.pain ?? 0,
      textureNote: answers.textureNote.trim(),
      discharge: answers.discharge ?? false,
      skinChange: answers.skinChange ?? false,
      newLump: answers.newLump ?? false,
      hotOrFever: answers.hotOrFever ?? false,
      lesionsReported: answers.lesionsReported ?? 0,
    };
  });
}

function baselineAsItStands(baseline: SelfCheck, history: HealthHistory): BaselineSnapshot {
  const cycle = cycleOfCheck(baseline, history);
  return { ...snapshotOf(baseline), cycleDay: cycle?.cycleDay ?? null, phase: cycle?.phase ?? null };
}

/** Throws, naming the step, unless the review is complete. */
export function completeDraft(draft: Draft, history: HealthHistory, now: Instant, today: LocalDate): SelfCheck {
  const unfinished = CHECK_STEPS.find((step) => !stepIsComplete(draft, step, earlierMarks(history)));
  if (unfinished) throw new Error(`The check cannot be completed: step ${unfinished} is unfinished`);

  const { profile, cycleLogs, checks } = history;
  const { cycleLength, periodLength, lastPeriodStart, periodStatus } = profile;
  const cycle = cycleOn(today, profile, cycleLogs);
  const findings = findingsSoFar(draft).map((finding) => ({ ...finding, state: profile[`${finding.side}SideState`] }));
  const baseline = baselineFor(draft, history);
  const previous = checkBefore(checks, draft.id);
  const reasons = reasonsFor({ findings }, baseline, previous);
  return {
    id: draft.id,
    status: 'completed',
    startedAt: draft.startedAt,
    completedAt: now,
    localDate: today,
    cycleDay: cycle?.cycleDay ?? null,
    phase: cycle?.phase ?? null,
    cycleEstimated: cycle?.estimated ?? false,
    cycleProfile: { cycleLength, periodLength, lastPeriodStart, periodStatus },
    isBaseline: baseline === null,
    baseline: baseline && baselineAsItStands(baseline, history),
    recommendation: recommendationFrom(reasons),
    reasons,
    advisories: answerAdvisories({ findings }, baseline, previous),
    findings,
    lesions: draft.lesions.map((lesion) => ({ ...lesion, firstNoticed: lesion.firstNoticed ?? today })),
    goneLesionIds: Object.keys(draft.markOutcomes).filter((id) => draft.markOutcomes[id] === 'gone'),
  };
}
