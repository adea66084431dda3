import type { RecordRow } from '@/db/records';
import { awardKey, countsTowardStreak, monthOf, streakBonusesOwed, type Award, type SelfCheck } from '@/rules';

import { rowOf } from './recordKinds';
import type { Stamps } from './replica';
import { pendingRowOf, type Change, type Snapshot } from './snapshot';

/** Pending entries for those awards that her ledger does not hold yet. */
export function claimAwards(snapshot: Snapshot, stamps: Stamps, awards: Award[]): RecordRow[] {
  const held = new Set(snapshot.records.pointEntries.map(awardKey));
  return awards
    .filter((award) => !held.has(awardKey(award)))
    .map((award) => rowOf('pointEntries', { ...award, id: stamps.newId(), createdAt: stamps.now() }, 'pending'));
}

/** Makes the pending streak bonuses exactly those that the server still owes for `checks`. */
export function settleStreakClaims(
  snapshot: Snapshot,
  stamps: Stamps,
  checks: SelfCheck[],
): Required<Omit<Change, 'documents'>> {
  const joined = snapshot.documents.member?.createdAt ?? stamps.now();
  const today = stamps.today();
  const months = checks
    .filter((check) => countsTowardStreak(check.localDate, joined, today))
    .map((check) => monthOf(check.localDate));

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
