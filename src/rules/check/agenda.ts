/** What a check or a sighting has to ask about, given what she has reported before. */
import { savedTrails, stillPresent } from '../concerns/concerns';
import { lumpNumberOf, nextLumpNumber, unmarkedLumpIn, type UnmarkedLump } from '../concerns/lumps';
import type { LumpSize } from '../concerns/types';
import { asRecorded, inForce } from '../inForce';
import { LIMITS } from '../limits';
import { cachedOn } from '../lookup';
import type { HealthHistory, Side } from '../types';
import { bySide } from './draft';
import { freeSlot } from './draftMarks';
import { checkById } from './order';
import { isSign, REPORTED_SIGNS, signsAskedOn, type ReportedSign, type Sign } from './questions';
import { findingOf } from './recommendation';
import type { Draft, DraftMark, Lesion, SelfCheck, SightingDraft } from './types';

export interface FollowedLump {
  number: number;
  /** Its latest mark. */
  mark: Lesion;
  markIds: string[];
  size?: LumpSize;
}

export interface SideAgenda {
  lumps: FollowedLump[];
  /** A lump that her full map could not hold. The first other lump that a check reports is taken to be it. */
  unmarkedLump?: UnmarkedLump;
  /** Last seen present, and so asked about one by one. */
  earlierSigns: ReportedSign[];
  /** The key of each one's latest sighting. */
  lastSeen: Partial<Record<ReportedSign, string>>;
  otherSigns: Sign[];
  /** The number that a mark of this draft has, or will have once saved. With no mark, the next one's. */
  numberOf: (mark?: DraftMark) => number;
}

export type Agenda = Record<Side, SideAgenda>;

const beforeCheck = cachedOn((history: HealthHistory) =>
  cachedOn((check: SelfCheck) => {
    const { checks } = inForce(history);
    const fromThenOn = checks.slice(checks.indexOf(check));
    return inForce({
      ...history,
      sightings: asRecorded(history.sightings).filter(({ createdAt }) => createdAt < check.completedAt),
      withdrawals: [
        ...history.withdrawals,
        ...fromThenOn.map(({ id, completedAt }) => ({ id, recordId: id, createdAt: completedAt })),
      ],
    });
  }),
);

export function checkCorrectedBy({ corrects }: Pick<Draft, 'corrects'>, history: HealthHistory): SelfCheck | null {
  return corrects ? checkById(inForce(history).checks, corrects) : null;
}

/** For a correction, her history as it was before that check. */
export function historyBefore(draft: Pick<Draft, 'corrects'>, history: HealthHistory): HealthHistory {
  const corrected = checkCorrectedBy(draft, history);
  return corrected ? beforeCheck(history)(corrected) : history;
}

function lumpsOn(side: Side, marks: DraftMark[], before: HealthHistory, history: HealthHistory): FollowedLump[] {
  const lumps = new Map<number, FollowedLump>();
  for (const { mark, firstNoticed, sightings, size } of stillPresent(before)) {
    if (mark?.side !== side) continue;
    const number = lumpNumberOf(mark, history);
    const markIds = sightings.flatMap((sighting) => sighting.mark?.id ?? []);
    lumps.set(number, { number, mark: { ...mark, firstNoticed }, markIds, size });
  }
  // What she has said of a lump stands, and can be changed, even if its mark has since been withdrawn or called gone.
  for (const { continues, ...mark } of marks) {
    if (!continues) continue;
    const number = lumpNumberOf({ ...mark, continues }, history);
    const lump = lumps.get(number) ?? { number, mark: { ...mark, id: continues }, markIds: [] };
    lumps.set(number, { ...lump, markIds: [...lump.markIds, continues] });
  }
  return [...lumps.values()].sort((a, b) => a.number - b.number);
}

export function agendaFor(draft: Pick<Draft, 'corrects' | 'lesions'> | SightingDraft, history: HealthHistory): Agenda {
  const isCheck = !('side' in draft);
  const before = isCheck ? historyBefore(draft, history) : history;
  const latest = before.checks.at(-1);
  return bySide((side) => {
    const marks = draft.lesions.filter((mark) => mark.side === side);
    const asked = signsAskedOn(history.profile[`${side}SideState`]);
    const present = stillPresent(before).filter((concern) => concern.side === side && concern.kind !== 'lump');
    const lastSeen = Object.fromEntries(present.map((concern) => [concern.kind, concern.latest.key]));
    const earlierSigns = REPORTED_SIGNS.filter((sign) => lastSeen[sign] && (!isSign(sign) || asked.includes(sign)));
    const wasFull = isCheck && latest && findingOf(latest, side).lesionsReported >= LIMITS.lesionsPerSide;
    const unmarkedLump = wasFull ? unmarkedLumpIn(savedTrails(before), side) : undefined;
    const numberAt = (slot: number): number => {
      if (unmarkedLump && slot === 0) return unmarkedLump.number;
      // That lump, and the marks of a check that she is correcting, hold slots but have their numbers already.
      const numbered = marks.filter((mark) => (mark.slot ?? slot) < slot && lumpNumberOf(mark, history));
      const taken = new Set([...numbered.map((mark) => mark.slot), ...(unmarkedLump ? [0] : [])]);
      return Math.max(nextLumpNumber(history, side), (unmarkedLump?.number ?? 0) + 1) + slot - taken.size;
    };
    return {
      lumps: lumpsOn(side, marks, before, history),
      unmarkedLump,
      earlierSigns,
      lastSeen,
      otherSigns: asked.filter((sign) => !earlierSigns.includes(sign)),
      numberOf: (mark) => (mark && lumpNumberOf(mark, history)) || numberAt(mark?.slot ?? freeSlot(marks)),
    };
  });
}

export const lumpContinuedBy = ({ continues }: Lesion, { lumps }: SideAgenda): FollowedLump | undefined =>
  lumps.find(({ markIds }) => continues && markIds.includes(continues));
