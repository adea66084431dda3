/** "I noticed something": its answers so far, what they lack, and the sighting that they become. */
import type { Instant, LocalDate, Side, SideState } from '../types';
import { carriedMark, continuationOf, finishedMark } from './draftMarks';
import type { FollowedLump } from './agenda';
import { SIGNS, signsAskedOn, type Sign } from './questions';
import type { Sighting, SightingDraft } from './types';

export function newSighting(id: string, side: Side, now: Instant, today: LocalDate): SightingDraft {
  return { id, side, createdAt: now, localDate: today, step: 'signs', signs: [], lesions: [] };
}

const unmarked = (draft: SightingDraft): SightingDraft => ({ ...draft, lesions: [], lumpIsNew: undefined });

/** Her signs go with her to the other side, and her marks do not. */
export function moveSighting(draft: SightingDraft, side: Side, state: SideState): SightingDraft {
  if (side === draft.side) return draft;
  return { ...unmarked(draft), side, signs: signsAskedOn(state).filter((sign) => draft.signs.includes(sign)) };
}

export function noticeSign(draft: SightingDraft, sign: Sign, present: boolean): SightingDraft {
  const signs = SIGNS.filter((other) => (other === sign ? present : draft.signs.includes(other)));
  return { ...(signs.includes('lump') ? draft : unmarked(draft)), signs };
}

/** Says which lump she means: one that she follows or, with null, a new one. */
export function identifyLump(draft: SightingDraft, lump: FollowedLump | null, newId: string): SightingDraft {
  if (!lump) return { ...draft, lumpIsNew: true, lesions: draft.lesions.filter((mark) => !mark.continues) };
  if (carriedMark(draft, lump)) return draft;
  return { ...unmarked(draft), lesions: [continuationOf(lump, newId, undefined)] };
}

/** The first thing that the current step still needs. A lump recorded elsewhere meanwhile reopens "which". */
export function sightingLacks(
  { signs, lesions, lumpIsNew, step }: SightingDraft,
  followed: FollowedLump[],
): 'signs' | 'which' | 'outcome' | 'mark' | null {
  if (signs.length === 0) return 'signs';
  if (lesions.some((mark) => mark.continues && !mark.outcome)) return 'outcome';
  if (!signs.includes('lump')) return null;
  if (followed.length > 0 && !lumpIsNew && !lesions.some((mark) => mark.continues)) return 'which';
  return step === 'map' && lesions.length === 0 ? 'mark' : null;
}

/** It keeps the day on which she noticed it, whenever she finishes. */
export function sightingSoFar({ id, localDate, createdAt, side, signs, fluid, lesions }: SightingDraft): Sighting {
  const marks = lesions.map((mark) => finishedMark(mark, localDate));
  return { id, localDate, createdAt, side, signs, lesions: marks, ...(fluid && signs.includes('fluid') && { fluid }) };
}
