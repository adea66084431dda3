/** Pure edits of her answers in a check under way. The caller stamps `updatedAt` when it saves one. */
import { millisecondsInHour } from 'date-fns/constants';

import { SIDES, type Instant, type LocalDate, type Side } from '../types';
import { fieldOfSign, isSign, REPORTED_SIGNS, SIGNS, type ReportedSign, type Sign } from './questions';
import type { Draft, DraftMark, MarkOutcome, SideAnswers } from './types';

const STALE_AFTER_HOURS = 48;

export const bySide = <Value>(valueOf: (side: Side) => Value): Record<Side, Value> =>
  Object.fromEntries(SIDES.map((side) => [side, valueOf(side)])) as Record<Side, Value>;

export function newDraft(id: string, now: Instant, today: LocalDate): Draft {
  return {
    id,
    startedAt: now,
    updatedAt: now,
    localDate: today,
    step: 'intro',
    answers: bySide(() => ({
      tenderness: null,
      swelling: null,
      pain: null,
      textureNote: '',
      signs: {},
      signOutcomes: {},
      newLumps: 0,
    })),
    lesions: [],
    goneIds: [],
  };
}

/** A correction is about a day that has passed, so time does not spoil it. */
export function isStaleDraft({ corrects, updatedAt }: Draft, now: Instant): boolean {
  return !corrects && Date.parse(now) - Date.parse(updatedAt) >= STALE_AFTER_HOURS * millisecondsInHour;
}

/** Brings a draft to another day. An undated mark keeps the day on which she placed it, and a correction its date. */
export function carryDraftTo(draft: Draft, today: LocalDate): Draft {
  if (draft.corrects || today === draft.localDate) return draft;
  if (today < draft.localDate) return { ...draft, localDate: today };
  const lesions = draft.lesions.map((mark) => ({ ...mark, firstNoticed: mark.firstNoticed ?? draft.localDate }));
  return { ...draft, localDate: today, lesions };
}

/** For the answers that bear on no other: the scales, the note and the details of fluid. */
export function answerQuestion(draft: Draft, side: Side, patch: Partial<SideAnswers>): Draft {
  return { ...draft, answers: { ...draft.answers, [side]: { ...draft.answers[side], ...patch } } };
}

export const signsPresent = ({ signs }: SideAnswers): ReportedSign[] => REPORTED_SIGNS.filter((sign) => signs[sign]);

/** Each yes that covers several signs, until she says which it was. */
export function unnamedSigns(answers: SideAnswers): ReportedSign[] {
  return signsPresent(answers).filter((sign) => !isSign(sign) && !answers.signOutcomes[sign]);
}

export const newMarksOn = (draft: Draft, side: Side): DraftMark[] =>
  draft.lesions.filter((mark) => mark.side === side && !mark.continues);

/** The count never falls below the marks placed. Lowering it closes any gap in their numbers. */
export function countLumps(draft: Draft, side: Side, count: number): Draft {
  const placed = newMarksOn(draft, side);
  const newLumps = Math.max(count, placed.length);
  const closeGap = (mark: DraftMark): DraftMark =>
    placed.includes(mark) ? { ...mark, slot: placed.indexOf(mark) } : mark;
  const lesions = newLumps < draft.answers[side].newLumps ? draft.lesions.map(closeGap) : draft.lesions;
  return answerQuestion({ ...draft, lesions }, side, { newLumps });
}

function withoutNewLumps(draft: Draft, side: Side): Draft {
  const lesions = draft.lesions.filter((mark) => mark.side !== side || mark.continues);
  return answerQuestion({ ...draft, lesions }, side, { newLumps: 0 });
}

const allNo = (signs: readonly ReportedSign[]): SideAnswers['signs'] =>
  Object.fromEntries(signs.map((sign) => [sign, false]));

/** Picking one sign says no to those that she left. Taking back her last one leaves the question open. */
export function pickSign(draft: Draft, side: Side, sign: Sign, present: boolean): Draft {
  const answers = draft.answers[side];
  const named = present ? unnamedSigns(answers).filter((yes) => yes === fieldOfSign(sign)) : [];
  const signOutcomes = { ...answers.signOutcomes };
  delete signOutcomes[sign];
  const signs = { ...allNo(SIGNS), ...answers.signs, ...allNo(named), [sign]: present };
  if (!SIGNS.some((other) => signs[other] && !signOutcomes[other])) delete signs[sign];
  const picked = answerQuestion(draft, side, { signs, signOutcomes });
  return sign === 'lump' && !present ? withoutNewLumps(picked, side) : picked;
}

/** "None of these". What she said of earlier lumps and signs stands. */
export function denySigns(draft: Draft, side: Side, earlierSigns: readonly ReportedSign[]): Draft {
  const answers = draft.answers[side];
  const signs = { ...answers.signs, ...allNo(REPORTED_SIGNS.filter((sign) => !earlierSigns.includes(sign))) };
  const outcomes = Object.entries(answers.signOutcomes).filter(([name]) => earlierSigns.some((sign) => sign === name));
  return answerQuestion(withoutNewLumps(draft, side), side, { signs, signOutcomes: Object.fromEntries(outcomes) });
}

/** "Nothing else": no to each sign that she has not answered. */
export function denyOtherSigns(draft: Draft, side: Side): Draft {
  return answerQuestion(draft, side, { signs: { ...allNo(SIGNS), ...draft.answers[side].signs } });
}

/** `seen` is the key of the sign's latest sighting. */
export function reviewEarlierSign(
  draft: Draft,
  side: Side,
  sign: ReportedSign,
  outcome: MarkOutcome,
  seen?: string,
): Draft {
  const { signs, signOutcomes, answeredAfter } = draft.answers[side];
  return answerQuestion(draft, side, {
    signs: { ...signs, [sign]: outcome !== 'gone' },
    signOutcomes: { ...signOutcomes, [sign]: outcome },
    answeredAfter: { ...answeredAfter, [sign]: seen },
  });
}

/** "Gone" stands only if she has not reported the sign since. Otherwise she is asked again. */
export function outcomeOfSign(answers: SideAnswers, sign: ReportedSign, seen?: string): MarkOutcome | undefined {
  const outcome = answers.signOutcomes[sign];
  return outcome === 'gone' && (answers.answeredAfter?.[sign] ?? seen) !== seen ? undefined : outcome;
}
