import { useMemo } from 'react';

import { balanceOf, entryState, ledgerOf, monthsToBonus, whyNextCheckIsUnpaid } from '@/replica/standing';
import type { EntryState, LedgerEntry, PointBalance } from '@/replica/standing';
import { awardKey, currentStreak, localDateOf, monthOf, originalId, streakRefId } from '@/rules';
import type { LocalDate, PointEntry, SelfCheck, UnpaidReason } from '@/rules';
import { cachedOn } from '@/rules/lookup';

import { memberLink, useMember } from './member';
import { useToday } from './today';

export const useEntryState = (entry: LedgerEntry): EntryState => useMember((snapshot) => entryState(snapshot, entry));

export const useEntries = (): LedgerEntry[] => useMember(ledgerOf);

export const usePointBalance = (): PointBalance => useMember(balanceOf);

/** Withdrawn and corrected checks are among these, since they keep their points and their place in a streak. */
export const useEarningChecks = (): SelfCheck[] => useMember(({ records }) => records.checks);

export function useStreak(): number {
  const checks = useEarningChecks();
  const today = useToday();
  return useMemo(() => currentStreak(checks, today), [checks, today]);
}

export function useMonthsToBonus(): number {
  const today = useToday();
  return useMember((snapshot) => monthsToBonus(snapshot, today));
}

export function useWhyNextCheckIsUnpaid(): UnpaidReason | null {
  const today = useToday();
  return useMember((snapshot) => whyNextCheckIsUnpaid(snapshot, today));
}

/** By refId: each check, and for a month's streak bonus the first check of that month. */
const checksByRef = cachedOn((checks: SelfCheck[]) => {
  const found = new Map<string, SelfCheck>();
  for (const check of checks.filter(({ corrects }) => !corrects)) {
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

/** The check's own entry, then any streak bonus that it brought. A correction shows those of the check that it corrects. */
export function useEntriesOfCheck(checkId: string): LedgerEntry[] {
  const entries = useEntries();
  const checks = useEarningChecks();
  return useMemo(() => {
    const id = originalId(checks, checkId);
    return entries.filter((entry) => checkBehind(entry, checks)?.id === id).sort((a, b) => b.amount - a.amount);
  }, [entries, checks, checkId]);
}

/** Her ledger's present version of each, without those that will not be paid. */
export function awardsAsTheyStand(claimed: readonly PointEntry[]): PointEntry[] {
  const snapshot = useMember.getState();
  return claimed
    .flatMap((claim) => snapshot.records.pointEntries.filter((entry) => awardKey(entry) === awardKey(claim)))
    .filter((entry) => ['synced', 'pending'].includes(entryState(snapshot, entry)));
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
