/** Where her points stand: what the server has paid, and what it will make of this phone's claims. */
import { earningDays, examAward, monthsToNextBonus, reckonChecks, whyUnpaid } from '@/rules';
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

export interface LedgerEntry extends PointEntry {
  /** On the line for a check that is neither paid nor claimed on this phone. Such a line is never stored. */
  unpaid?: UnpaidReason;
}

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

/** Her entries, and a line for each unpaid check from another phone, so that all her phones tell the same story. */
export const ledgerOf = cachedOnPoints((snapshot): LedgerEntry[] => {
  const { checks, pointEntries } = snapshot.records;
  const entered = new Set(pointEntries.filter(({ source }) => source === 'exam').map(({ refId }) => refId));
  const lines = checks
    .filter(({ id, corrects }) => !corrects && !entered.has(id))
    .map(({ id, completedAt }): LedgerEntry => {
      // A date ahead of the server is the one reason that a phone does not foretell.
      const unpaid = forecastOf(snapshot).unpaid.get(id) ?? 'dated_ahead';
      return { ...examAward(id), id, createdAt: completedAt, unpaid };
    });
  return lines.length > 0 ? [...pointEntries, ...lines] : pointEntries;
});

export function entryState(snapshot: Snapshot, entry: LedgerEntry): EntryState {
  if (entry.unpaid) return entry.unpaid;
  const claim = snapshot.pending.size > 0 && pendingRowOf(snapshot, 'pointEntries', entry);
  if (!claim) return 'synced';
  return (entry.source === 'exam' && forecastOf(snapshot).unpaid.get(entry.refId)) || (claim.refusal ?? 'pending');
}

export const whyNextCheckIsUnpaid = (snapshot: Snapshot, today: LocalDate): UnpaidReason | null =>
  whyUnpaid(today, forecastOf(snapshot).tally, daysOf(snapshot));

export const monthsToBonus = (snapshot: Snapshot, today: LocalDate): number =>
  monthsToNextBonus(forecastOf(snapshot).tally.months, today);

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
