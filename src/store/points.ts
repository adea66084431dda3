import { useMemo } from 'react';

import {
  awardKey,
  localDateOf,
  monthOf,
  streakRefId,
  type LocalDate,
  type PointEntry,
  type PointSource,
  type RejectionCode,
  type SelfCheck,
} from '@/rules';
import { cachedOn } from '@/rules/lookup';
import { pendingRowOf, type Snapshot } from '@/replica/snapshot';

import { memberLink, useMember } from './member';

interface PointBalance {
  /** What the server has confirmed. */
  spendable: number;
  pending: number;
  /** These add up to `spendable`. */
  bySource: Record<PointSource, number>;
}

/** A code is the reason why the server refused the claim. */
export type EntryState = 'synced' | 'pending' | RejectionCode;

function stateOf(pending: Snapshot['pending'], entry: PointEntry): EntryState {
  const row = pendingRowOf({ pending }, 'pointEntries', entry);
  return row ? (row.refusal ?? 'pending') : 'synced';
}

export const useEntryState = (entry: PointEntry): EntryState => useMember(({ pending }) => stateOf(pending, entry));

export const useEntries = (): PointEntry[] => useMember(({ records }) => records.pointEntries);

const tallyOf = cachedOn((entries: PointEntry[]) =>
  cachedOn((pending: Snapshot['pending']): PointBalance => {
    const bySource = { exam: 0, questionnaire: 0, quiz: 0, streak: 0, redemption: 0 };
    const balance = { spendable: 0, pending: 0, bySource };
    for (const entry of entries) {
      const state = pending.size === 0 ? 'synced' : stateOf(pending, entry);
      if (state === 'pending') balance.pending += entry.amount;
      if (state !== 'synced') continue;
      balance.spendable += entry.amount;
      bySource[entry.source] += entry.amount;
    }
    return balance;
  }),
);

export const balanceOf = ({ records, pending }: Snapshot): PointBalance => tallyOf(records.pointEntries)(pending);

/** A refused claim counts as neither spendable nor pending. */
export const usePointBalance = (): PointBalance => useMember(balanceOf);

/** By refId: each check, and for a month's streak bonus the first check of that month. */
const checksByRef = cachedOn((checks: SelfCheck[]) => {
  const found = new Map<string, SelfCheck>();
  for (const check of checks) {
    const bonus = streakRefId(monthOf(check.localDate));
    found.set(check.id, check);
    if (!found.has(bonus)) found.set(bonus, check);
  }
  return found;
});

export const checkBehind = (entry: PointEntry, checks: SelfCheck[]): SelfCheck | undefined =>
  checksByRef(checks).get(entry.refId);

/** A check's points keep the check's own day, wherever and whenever they were synced. */
export function earnedOn(entry: PointEntry, checks: SelfCheck[]): LocalDate {
  return checkBehind(entry, checks)?.localDate ?? localDateOf(new Date(entry.createdAt));
}

/** The check's own entry, then any streak bonus that it brought. */
export function useEntriesOfCheck(checkId: string): PointEntry[] {
  const entries = useEntries();
  const checks = useMember(({ records }) => records.checks);
  return useMemo(
    () => entries.filter((entry) => checkBehind(entry, checks)?.id === checkId).sort((a, b) => b.amount - a.amount),
    [entries, checks, checkId],
  );
}

export const useHasUntoldAwards = (): boolean => useMember(({ documents }) => documents.untoldAwards.length > 0);

/** Gives each bonus or refund that came with a sync, once. */
export async function takeUntoldAwards(): Promise<PointEntry[]> {
  let untold: PointEntry[] = [];
  await memberLink().replica.apply(({ documents, records }) => {
    untold = records.pointEntries.filter((entry) => documents.untoldAwards.includes(awardKey(entry)));
    return { documents: { untoldAwards: [] } };
  });
  return untold;
}
