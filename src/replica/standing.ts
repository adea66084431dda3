/** Where her points stand: what the server has paid, and what it will make of this phone's claims. */
import { earningDays, reckonChecks, whyUnpaid } from '@/rules';
import type { EarningDays, LocalDate, PointEntry, PointSource, RejectionCode, UnpaidReason } from '@/rules';
import { cachedLatest } from '@/rules/lookup';

import { pendingRowOf, type Snapshot } from './snapshot';

export interface PointBalance {
  /** What the server has confirmed. */
  spendable: number;
  /** A claim that will not be paid is left out. */
  pending: number;
  /** These add up to `spendable`. */
  bySource: Record<PointSource, number>;
}

/** A code is the reason why the server refused the claim, or is going to. */
export type EntryState = 'synced' | 'pending' | RejectionCode;

/** Computes again only when one of the parts that points rest on is replaced, and not for each answer in a draft. */
function cachedOnPoints<Value>(compute: (snapshot: Snapshot) => Value): (snapshot: Snapshot) => Value {
  const slotFor = cachedLatest((_entries: PointEntry[], ..._parts: unknown[]): { value?: Value } => ({}));
  return (snapshot) => {
    const { records, pending, documents } = snapshot;
    const slot = slotFor(records.pointEntries, records.checks, pending, documents.member?.createdAt);
    return (slot.value ??= compute(snapshot));
  };
}

const daysOf = ({ documents: { member } }: Snapshot): EarningDays =>
  member ? earningDays(member.createdAt) : { first: '' };

const forecastOf = cachedOnPoints((snapshot) => {
  const { checks, pointEntries } = snapshot.records;
  const paid = pointEntries.filter(
    (entry) => entry.source === 'exam' && !pendingRowOf(snapshot, 'pointEntries', entry),
  );
  return reckonChecks(checks, daysOf(snapshot), { paidIds: new Set(paid.map(({ refId }) => refId)) });
});

export function entryState(snapshot: Snapshot, entry: PointEntry): EntryState {
  const claim = snapshot.pending.size > 0 && pendingRowOf(snapshot, 'pointEntries', entry);
  if (!claim) return 'synced';
  return (entry.source === 'exam' && forecastOf(snapshot).unpaid.get(entry.refId)) || (claim.refusal ?? 'pending');
}

export const whyNextCheckIsUnpaid = (snapshot: Snapshot, today: LocalDate): UnpaidReason | null =>
  whyUnpaid(today, forecastOf(snapshot).tally, daysOf(snapshot));

export const balanceOf = cachedOnPoints((snapshot): PointBalance => {
  const bySource = { exam: 0, questionnaire: 0, quiz: 0, streak: 0, redemption: 0 };
  const balance = { spendable: 0, pending: 0, bySource };
  for (const entry of snapshot.records.pointEntries) {
    const state = entryState(snapshot, entry);
    if (state === 'pending') balance.pending += entry.amount;
    if (state !== 'synced') continue;
    balance.spendable += entry.amount;
    bySource[entry.source] += entry.amount;
  }
  return balance;
});
