/** Answers that become a draft again: a check to correct, or a draft stored with yes-or-no questions. */
import type { Instant, Side } from '../types';
import { bySide, newDraft } from './draft';
import { fieldOfSign, reportedSigns, SIGNS, type SignField } from './questions';
import { findingOf } from './recommendation';
import type { Draft, DraftMark, Lesion, MarkOutcome, SelfCheck, SideAnswers, SideFinding } from './types';

type Given = Pick<SideAnswers, 'tenderness' | 'swelling' | 'pain' | 'textureNote'> &
  Pick<SideFinding, 'signs' | 'signOutcomes' | 'fluid' | 'furtherLump'> &
  Partial<Record<SignField, boolean | null>> & { lesionsReported: number | null };

interface YesOrNoDraft extends Omit<Draft, 'answers' | 'goneIds'> {
  answers: Record<Side, Given>;
  markOutcomes: Record<string, MarkOutcome>;
}

/** A question that she answered settles each sign that it covered. One that she did not leaves them open. */
function answersFrom(given: Given, marks: Lesion[]): SideAnswers {
  const { tenderness, swelling, pain, textureNote, signOutcomes = {}, fluid } = given;
  const settled = SIGNS.filter((sign) => typeof given[fieldOfSign(sign)] === 'boolean');
  const signs = Object.fromEntries([
    ...settled.map((sign) => [sign, false]),
    ...reportedSigns(given).map((sign) => [sign, true]),
  ]);
  const counted = Math.max(given.lesionsReported ?? 0, marks.length) + (given.furtherLump ? 1 : 0);
  const newLumps = counted - marks.filter((mark) => mark.continues).length;
  return { tenderness, swelling, pain, textureNote, signs, signOutcomes, fluid, newLumps };
}

function reopened(givenOn: (side: Side) => Given, marks: Lesion[]): Pick<Draft, 'answers' | 'lesions'> {
  const sides = bySide((side) => marks.filter((mark) => mark.side === side));
  const withSlot = (mark: Lesion): DraftMark =>
    mark.continues ? mark : { ...mark, slot: sides[mark.side].filter(({ continues }) => !continues).indexOf(mark) };
  return { answers: bySide((side) => answersFrom(givenOn(side), sides[side])), lesions: marks.map(withSlot) };
}

/** The first release filled in last time's size for a lump that was still there. */
function withoutCopiedSizes(marks: Lesion[], checks: SelfCheck[]): Lesion[] {
  const earlierSizes = new Map(checks.flatMap((check) => check.lesions).map(({ id, sizeMm }) => [id, sizeMm]));
  const isCopy = ({ outcome, sizeMm, continues = '' }: Lesion): boolean =>
    outcome === 'same' && sizeMm === earlierSizes.get(continues);
  return marks.map((mark) => (isCopy(mark) ? { ...mark, sizeMm: null } : mark));
}

/** Its marks keep their ids, so that whatever names one of them still does. */
export function correctionOf(check: SelfCheck, checks: SelfCheck[], id: string, now: Instant): Draft {
  const marks = check.follows ? check.lesions : withoutCopiedSizes(check.lesions, checks);
  return {
    ...newDraft(id, now, check.localDate),
    ...reopened((side) => findingOf(check, side), marks),
    step: 'review',
    corrects: check.id,
    goneIds: check.goneLesionIds ?? [],
  };
}

/** Any stored draft, in today's shape. */
export function readStoredDraft(stored: Draft | YesOrNoDraft, checks: SelfCheck[]): Draft {
  if (!('markOutcomes' in stored)) return stored;
  const { answers, markOutcomes, lesions, ...rest } = stored;
  return {
    ...rest,
    ...reopened((side) => answers[side], withoutCopiedSizes(lesions, checks)),
    goneIds: Object.keys(markOutcomes).filter((id) => markOutcomes[id] === 'gone'),
  };
}
