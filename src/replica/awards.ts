import type { RecordRow } from '@/db/records';
import { awardKey, earningDays, examAward, reckonChecks, streakBonusesOwed, type Award, type SelfCheck } from '@/rules';

import { rowOf } from './recordKinds';
import type { Edit, Stamps } from './replica';
import { pendingRowOf, type Change, type Snapshot } from './snapshot';

/** Pending entries for those awards that her ledger does not hold yet. */
export function claimAwards(snapshot: Snapshot, stamps: Stamps, awards: Award[]): RecordRow[] {
  const held = new Set(snapshot.records.pointEntries.map(awardKey));
  return awards
    .filter((award) => !held.has(awardKey(award)))
    .map((award) => rowOf('pointEntries', { ...award, id: stamps.newId(), createdAt: stamps.now() }, 'pending'));
}

/** Makes the pending streak bonuses exactly those that the server still owes. A withdrawn check still counts. */
export function settleStreakClaims(
  snapshot: Snapshot,
  stamps: Stamps,
  checks = snapshot.records.checks,
): Required<Omit<Change, 'documents'>> {
  const days = earningDays(snapshot.documents.member?.createdAt ?? stamps.now(), stamps.today());
  const { months } = reckonChecks(checks, days, {}).tally;

  const bonuses = snapshot.records.pointEntries.filter((entry) => entry.source === 'streak');
  const claimed = bonuses.filter((entry) => pendingRowOf(snapshot, 'pointEntries', entry));
  const paid = bonuses.filter((entry) => !claimed.includes(entry)).map((entry) => entry.refId);
  const owed = streakBonusesOwed(months, paid);

  return {
    write: claimAwards(snapshot, stamps, owed),
    remove: claimed
      .filter((entry) => !owed.some((award) => award.refId === entry.refId))
      .map((entry) => ({ kind: 'pointEntries', key: awardKey(entry) })),
  };
}

/** What a new check claims. One past the month's limit claims too, so that her ledger can say why it is unpaid. */
export function claimCheck(snapshot: Snapshot, stamps: Stamps, check: SelfCheck): Required<Omit<Change, 'documents'>> {
  const { write, remove } = settleStreakClaims(snapshot, stamps, [...snapshot.records.checks, check]);
  return { write: [...claimAwards(snapshot, stamps, check.corrects ? [] : [examAward(check.id)]), ...write], remove };
}

const isBonusOrRefund = ({ body }: RecordRow): boolean =>
  'source' in body && (body.source === 'streak' || (body.source === 'redemption' && body.amount > 0));

/** For an edit made by a sync: notes the awards in it that no screen on any phone has announced. */
export const notingUntoldAwards =
  (edit: Edit): Edit =>
  (snapshot, stamps) => {
    const change = edit(snapshot, stamps);
    const { restored, cursor, untoldAwards } = snapshot.documents;
    // A history that arrives whole is not news.
    const arrivals = restored && cursor !== null ? (change.write ?? []).filter(isBonusOrRefund) : [];
    if (arrivals.length === 0) return change;

    const held = new Set(snapshot.records.pointEntries.map(awardKey));
    const untold = arrivals.map(({ key }) => key).filter((key) => !held.has(key));
    if (untold.length === 0) return change;
    return { ...change, documents: { ...change.documents, untoldAwards: [...untoldAwards, ...untold] } };
  };
