/** Pure edits of the lumps in a check under way: those that she follows, and new ones. */
import { isLocalDate } from '../dates';
import { LIMITS } from '../limits';
import type { LocalDate, Profile, Side } from '../types';
import { answerQuestion, countLumps, newMarksOn, pickSign } from './draft';
import type { FollowedLump } from './agenda';
import type { Draft, DraftMark, Lesion, MarkOutcome } from './types';

export type MarkPatch = Partial<Omit<Lesion, 'id' | 'side' | 'continues'>>;

export const marksOn = (draft: Draft, side: Side): DraftMark[] => draft.lesions.filter((mark) => mark.side === side);

/** How many new lumps the map can hold beside those that are still there. */
export function roomForNewLumps(draft: Draft, side: Side): number {
  const placed = newMarksOn(draft, side).length;
  return Math.max(placed, LIMITS.lesionsPerSide - (marksOn(draft, side).length - placed));
}

export function remainingMarks(draft: Draft, side: Side): number {
  return Math.min(draft.answers[side].newLumps, roomForNewLumps(draft, side)) - newMarksOn(draft, side).length;
}

/** A new lump that the map cannot hold is reported all the same. */
export function hasFurtherLump(draft: Draft, side: Side): boolean {
  const { newLumps, signs } = draft.answers[side];
  return Math.max(newLumps, signs.lump ? 1 : 0) > roomForNewLumps(draft, side);
}

/** What the server would refuse is never saved. */
function checked<Mark extends Lesion>(mark: Mark): Mark {
  const { min, max } = LIMITS.sizeMm;
  const { sizeMm } = mark;
  if (sizeMm !== null && !(Number.isInteger(sizeMm) && sizeMm >= min && sizeMm <= max)) {
    throw new RangeError(`A mark's size is a whole number from ${min} to ${max} mm`);
  }
  if (Number.isNaN(mark.x + mark.y)) throw new RangeError("A mark's x and y are numbers");
  const onMap = (value: number): number => Math.min(Math.max(value, 0), 1);
  return { ...mark, x: onMap(mark.x), y: onMap(mark.y) };
}

interface Marked {
  lesions: DraftMark[];
}

/** The lowest slot that one side's marks leave free. */
export function freeSlot(marks: DraftMark[]): number {
  let slot = 0;
  while (marks.some((mark) => mark.slot === slot)) slot++;
  return slot;
}

/** No other mark changes its number, and one that is put back takes its own again. A full side refuses it. */
export function addMark<Holder extends Marked>(holder: Holder, mark: DraftMark): Holder {
  const others = holder.lesions.filter(({ side }) => side === mark.side);
  if (others.length >= LIMITS.lesionsPerSide) return holder;
  const slot =
    mark.slot === undefined || others.some((other) => other.slot === mark.slot) ? freeSlot(others) : mark.slot;
  const lesions = [...holder.lesions, checked({ ...mark, slot })];
  return { ...holder, lesions: lesions.sort((a, b) => (a.slot ?? -1) - (b.slot ?? -1)) };
}

/** One new lump more than she has marked. */
export function countAnotherLump(draft: Draft, side: Side): Draft {
  return countLumps(pickSign(draft, side, 'lump', true), side, newMarksOn(draft, side).length + 1);
}

/** Raises the count if every counted lump is marked already. */
export function placeMark(draft: Draft, mark: DraftMark): Draft {
  return addMark(remainingMarks(draft, mark.side) > 0 ? draft : countAnotherLump(draft, mark.side), mark);
}

export function editMark<Holder extends Marked>(holder: Holder, id: string, patch: MarkPatch): Holder {
  const lesions = holder.lesions.map((mark) => (mark.id === id ? checked({ ...mark, ...patch }) : mark));
  return { ...holder, lesions };
}

export function removeMark<Holder extends Marked>(holder: Holder, id: string): Holder {
  return { ...holder, lesions: holder.lesions.filter((mark) => mark.id !== id) };
}

export function nearestMark<Mark extends Lesion>(marks: Mark[], to: Pick<Lesion, 'x' | 'y'>): Mark | undefined {
  const distance = ({ x, y }: Mark): number => Math.hypot(x - to.x, y - to.y);
  return [...marks].sort((a, b) => distance(a) - distance(b))[0];
}

/** By any of the lump's marks, since another phone can mark it again while the draft is open. */
export function carriedMark({ lesions }: Marked, lump: FollowedLump): DraftMark | undefined {
  return lesions.find(({ continues }) => continues && lump.markIds.includes(continues));
}

/** Only "gone" ends a lump, and only if she has not reported it since. Otherwise she is asked again. */
export function outcomeOfLump(draft: Draft, lump: FollowedLump): MarkOutcome | undefined {
  return carriedMark(draft, lump)?.outcome ?? (draft.goneIds.includes(lump.mark.id) ? 'gone' : undefined);
}

/** Its place and first notice go on. Its size and feel are hers to give again. */
export function continuationOf(lump: FollowedLump, id: string, outcome: Lesion['outcome']): Lesion {
  const { side, x, y, firstNoticed, id: continues } = lump.mark;
  return { id, side, x, y, firstNoticed, continues, outcome, sizeMm: null };
}

/** Records what she says of a lump that she follows. One that remains is marked in this check as `newId`. */
export function reviewEarlierLump(draft: Draft, lump: FollowedLump, outcome: MarkOutcome, newId: string): Draft {
  const carried = carriedMark(draft, lump);
  const goneIds = draft.goneIds.filter((id) => !lump.markIds.includes(id));
  if (outcome === 'gone') {
    return { ...(carried ? removeMark(draft, carried.id) : draft), goneIds: [...goneIds, lump.mark.id] };
  }
  if (carried) return editMark({ ...draft, goneIds }, carried.id, { outcome });
  return { ...draft, goneIds, lesions: [continuationOf(lump, newId, outcome), ...draft.lesions] };
}

/** She had marked as new a lump that has since been recorded elsewhere: the two are one, with the details given here. */
export function mergeWithEarlierLump(draft: Draft, markId: string, lump: FollowedLump): Draft {
  const carried = carriedMark(draft, lump);
  const mark = draft.lesions.find(({ id }) => id === markId);
  if (!carried || !mark) return draft;
  const { side, x, y, sizeMm, sizeLike, feel } = mark;
  const { newLumps, signs } = draft.answers[side];
  const [firstNoticed] = [mark.firstNoticed, carried.firstNoticed].sort();
  const merged = editMark(removeMark(draft, markId), carried.id, { x, y, sizeMm, sizeLike, feel, firstNoticed });
  return answerQuestion(countLumps(merged, side, newLumps - 1), side, { signs: { ...signs, lump: newLumps > 1 } });
}

const EARLIEST_YEAR = 1900;

export const earliestNotice = ({ birthYear }: Profile): LocalDate => `${birthYear ?? EARLIEST_YEAR}-01-01`;

/** What is wrong with the day on which she says that she first noticed a lump marked on `day`. */
export function firstNoticedFault(
  date: string,
  profile: Profile,
  day: LocalDate,
): 'unreadable' | 'beforeBirth' | 'tooLate' | null {
  if (!isLocalDate(date)) return 'unreadable';
  if (date < earliestNotice(profile)) return 'beforeBirth';
  return date > day ? 'tooLate' : null;
}

/** As it is stored: dated, and without its slot. */
export function finishedMark(mark: DraftMark, day: LocalDate): Lesion {
  const lesion = { ...mark, firstNoticed: mark.firstNoticed ?? day };
  delete lesion.slot;
  return lesion;
}
