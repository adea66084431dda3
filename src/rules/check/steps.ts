/** The way through a check: what each step still lacks, and which steps she meets. */
import { SIDES, type Side } from '../types';
import { outcomeOfSign, unnamedSigns } from './draft';
import { marksOn, outcomeOfLump, remainingMarks, roomForNewLumps } from './draftMarks';
import type { Agenda } from './agenda';
import { SCALE_SYMPTOMS } from './questions';
import { CHECK_STEPS, type CheckStep, type Draft } from './types';

/** In the order asked. The details of a lump or of fluid, and the note, are optional. */
const REQUIRED_QUESTIONS = ['earlier', 'signs', 'newLumps', ...SCALE_SYMPTOMS] as const;
export type RequiredQuestion = (typeof REQUIRED_QUESTIONS)[number];

export const sideOfStep = (step: CheckStep): Side | undefined => SIDES.find((side) => step.startsWith(side));

export function unansweredQuestions(draft: Draft, side: Side, agenda: Agenda): RequiredQuestion[] {
  const answers = draft.answers[side];
  const { lumps, earlierSigns, lastSeen, otherSigns } = agenda[side];
  return REQUIRED_QUESTIONS.filter((question) => {
    switch (question) {
      case 'earlier':
        return (
          lumps.some((lump) => !outcomeOfLump(draft, lump)) ||
          earlierSigns.some((sign) => !outcomeOfSign(answers, sign, lastSeen[sign]))
        );
      case 'signs':
        return otherSigns.some((sign) => answers.signs[sign] === undefined) || unnamedSigns(answers).length > 0;
      case 'newLumps':
        return answers.signs.lump && answers.newLumps === 0 && roomForNewLumps(draft, side) > 0;
      default:
        return typeof answers[question] !== 'number';
    }
  });
}

/** Whether Next may be pressed. The review is complete when every other step is. */
export function stepIsComplete(draft: Draft, step: CheckStep, agenda: Agenda): boolean {
  if (step === 'review') return firstUnfinishedStep(draft, agenda) === undefined;
  return SIDES.every((side) => {
    if (step === `${side}-questions`) return unansweredQuestions(draft, side, agenda).length === 0;
    return step !== `${side}-map` || remainingMarks(draft, side) === 0;
  });
}

export function firstUnfinishedStep(draft: Draft, agenda: Agenda): CheckStep | undefined {
  return CHECK_STEPS.find((step) => step !== 'review' && !stepIsComplete(draft, step, agenda));
}

/** A map is skipped when there is nothing to mark or size again, and a correction has no introduction or guide. */
function isMet(draft: Draft, step: CheckStep): boolean {
  const side = sideOfStep(step);
  if (side && step === `${side}-map`) {
    return remainingMarks(draft, side) > 0 || marksOn(draft, side).some(({ outcome }) => outcome !== 'same');
  }
  return !draft.corrects || step === 'review' || step === `${side}-questions`;
}

export function stepBefore(draft: Draft): CheckStep | undefined {
  return CHECK_STEPS.slice(0, CHECK_STEPS.indexOf(draft.step))
    .filter((step) => isMet(draft, step))
    .at(-1);
}

/** An edit that began at the review returns there, by way of any step that the edit has reopened. */
export function stepAfter(draft: Draft, agenda: Agenda, fromReview: boolean): CheckStep {
  const later = CHECK_STEPS.slice(CHECK_STEPS.indexOf(draft.step) + 1);
  return later.find((step) => (fromReview ? !stepIsComplete(draft, step, agenda) : isMet(draft, step))) ?? 'review';
}
