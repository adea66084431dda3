/** Pure edits of a check under way. The caller stamps `updatedAt` and `localDate` when it saves one. */
import { millisecondsInHour } from 'date-fns/constants';

import { LIMITS } from '../limits';
import type { Draft, SideAnswers } from './types';
import type { Lesion, MarkOutcome } from './types';
import type { Instant, LocalDate, Side } from '../types';

const STALE_AFTER_HOURS = 48;

const UNANSWERED: SideAnswers = {
  tenderness: null,
  swelling: null,
  pain: null,
  textureNote: '',
  discharge: null,
  skinChange: null,
  newLump: null,
  hotOrFever: null,
  lesionsReported: null,
};

export function newDraft(id: string, now: Instant, today: LocalDate): Draft {
  return {
    id,
    startedAt: now,
    updatedAt: now,
    localDate: today,
    step: 'intro',
    answers: { right: { ...UNANSWERED }, left: { ...UNANSWERED } },
    lesions: [],
    markOutcomes: {},
  };
}

export function isStaleDraft(draft: Draft, now: Instant): boolean {
  return Date.parse(now) - Date.parse(draft.updatedAt) >= STALE_AFTER_HOURS * millisecondsInHour;
}

export function marksOn(draft: Draft, side: Side): Lesion[] {
  return draft.lesions.filter((lesion) => lesion.side === side);
}

export function remainingMarks(draft: Draft, side: Side): number {
  return (draft.answers[side].lesionsReported ?? 0) - marksOn(draft, side).length;
}

/** The count never falls below the marks placed, and a new lump is one more than those carried over. */
export function answerQuestion(draft: Draft, side: Side, patch: Partial<SideAnswers>): Draft {
  const answers = { ...draft.answers[side], ...patch };
  const marks = marksOn(draft, side);
  const carried = marks.filter((mark) => mark.continues).length;
  // The count that a new lump alone had raised is asked again when she takes the lump back.
  const onlyForLump = marks.length === carried && answers.lesionsReported === carried + 1;
  if (draft.answers[side].newLump && !answers.newLump && onlyForLump && !('lesionsReported' in patch)) {
    answers.lesionsReported = null;
  }
  const least = Math.max(marks.length, answers.newLump ? carried + 1 : 0);
  if (answers.lesionsReported !== null || least > 0) {
    answers.lesionsReported = Math.min(Math.max(answers.lesionsReported ?? 0, least), LIMITS.lesionsPerSide);
  }
  return { ...draft, answers: { ...draft.answers, [side]: answers } };
}

function withCountMoved(draft: Draft, side: Side, by: number): Draft {
  return answerQuestion(draft, side, { lesionsReported: (draft.answers[side].lesionsReported ?? 0) + by });
}

/** A tap just off the figure lands on its edge. A size that the server would refuse is never saved. */
function checked(lesion: Lesion): Lesion {
  const { min, max } = LIMITS.sizeMm;
  const { sizeMm } = lesion;
  if (sizeMm !== null && !(Number.isInteger(sizeMm) && sizeMm >= min && sizeMm <= max)) {
    throw new RangeError(`A mark's size is a whole number from ${min} to ${max} mm`);
  }
  if (Number.isNaN(lesion.x + lesion.y)) throw new RangeError("A mark's x and y are numbers");
  const onMap = (value: number): number => Math.min(Math.max(value, 0), 1);
  return { ...lesion, x: onMap(lesion.x), y: onMap(lesion.y) };
}

/** A mark beyond the count is refused: the same draft comes back. */
export function placeMark(draft: Draft, lesion: Lesion): Draft {
  if (remainingMarks(draft, lesion.side) <= 0) return draft;
  return { ...draft, lesions: [...draft.lesions, checked(lesion)] };
}

export function editMark(draft: Draft, id: string, patch: Partial<Omit<Lesion, 'id' | 'side' | 'continues'>>): Draft {
  const lesions = draft.lesions.map((lesion) => (lesion.id === id ? checked({ ...lesion, ...patch }) : lesion));
  return { ...draft, lesions };
}

/** Removing a carried mark takes back what she said of it, so she is asked again: only "gone" ends a lump. */
export function removeMark(draft: Draft, id: string): Draft {
  const mark = draft.lesions.find((lesion) => lesion.id === id);
  const without = { ...draft, lesions: draft.lesions.filter((lesion) => lesion !== mark) };
  if (!mark?.continues) return without;
  const outcomes = Object.entries(draft.markOutcomes).filter(([earlierId]) => earlierId !== mark.continues);
  return withCountMoved({ ...without, markOutcomes: Object.fromEntries(outcomes) }, mark.side, -1);
}

export function carriedMark(draft: Draft, earlier: Lesion): Lesion | undefined {
  return draft.lesions.find((lesion) => lesion.continues === earlier.id);
}

export function hasRoomForMark(draft: Draft, side: Side): boolean {
  return marksOn(draft, side).length < LIMITS.lesionsPerSide;
}

function withMarkFollowed(draft: Draft, earlier: Lesion, outcome: MarkOutcome, newId: string): Draft {
  const carried = carriedMark(draft, earlier);
  if (outcome === 'gone') return carried ? removeMark(draft, carried.id) : draft;
  // Last time's size is not passed off as today's for a lump that has changed.
  const sizeMm = outcome === 'same' ? earlier.sizeMm : null;
  if (carried) return carried.outcome === outcome ? draft : editMark(draft, carried.id, { outcome, sizeMm });
  // A mark that a full side cannot hold stays unresolved, and the next check asks about it again.
  if (!hasRoomForMark(draft, earlier.side)) return draft;
  const lesions = [...draft.lesions, { ...earlier, id: newId, continues: earlier.id, outcome, sizeMm }];
  return withCountMoved({ ...draft, lesions }, earlier.side, 1);
}

/** Records what she says of one of `earlierMarks`. One that remains is marked in this check as `newId`. */
export function reviewEarlierMark(draft: Draft, mark: Lesion, outcome: MarkOutcome, newId: string): Draft {
  const followed = withMarkFollowed(draft, mark, outcome, newId);
  return { ...followed, markOutcomes: { ...followed.markOutcomes, [mark.id]: outcome } };
}

/** Brings a draft to a later day. An undated mark keeps the day on which she placed it. */
export function carryDraftTo(draft: Draft, today: LocalDate): Draft {
  if (today <= draft.localDate) return today === draft.localDate ? draft : { ...draft, localDate: today };
  const lesions = draft.lesions.map((mark) => ({ ...mark, firstNoticed: mark.firstNoticed ?? draft.localDate }));
  return { ...draft, localDate: today, lesions };
}
