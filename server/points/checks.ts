/** Paying for checks and streaks. A tally rides on the member's row, so the usual sync reads none of her earlier checks. */
import {
  dateFault,
  earningDays,
  examAward,
  NO_CHECKS,
  reckonChecks,
  streakBonusesOwed,
  whyUnpaid,
} from '../../src/rules';
import type { CheckTally, EarningDays, SelfCheck, UnpaidReason } from '../../src/rules';
import type { Member } from '../auth/sessions';
import type { Context } from '../context';
import { utcDateOf } from '../dates';
import type { Database } from '../db/tables';
import { withJournal, type Journal } from '../sync/journal';
import { readRecords } from './ledger';

interface StoredTally extends CheckTally {
  /** The streak bonuses that have been paid. */
  paidRefIds: string[];
}

export const NO_STREAK = JSON.stringify({ ...NO_CHECKS, paidRefIds: [] } satisfies StoredTally);

const daysOf = ({ member, now }: { member: Member; now: Date }): EarningDays =>
  earningDays(member.created_at, utcDateOf(now));

/** Null when her checks must be counted again: a waiting one has reached its day, or version 0.1 wrote the row. */
function currentTally(streak: string, days: EarningDays): StoredTally | null {
  const tally: StoredTally = JSON.parse(streak);
  const hasFallenDue = tally.nextAhead && !dateFault(tally.nextAhead, days);
  return tally.paid && !hasFallenDue ? tally : null;
}

function payDue(journal: Journal, checks: SelfCheck[], before: StoredTally, paidIds?: Set<string>): StoredTally {
  const oldestFirst = checks.toSorted((a, b) => Date.parse(a.completedAt) - Date.parse(b.completedAt));
  const { tally, due } = reckonChecks(oldestFirst, daysOf(journal), { tally: before, paidIds });
  for (const check of due) journal.pay(examAward(check.id), check.completedAt);
  const bonuses = streakBonusesOwed(tally.months, before.paidRefIds);
  for (const bonus of bonuses) journal.pay(bonus);
  return { ...tally, paidRefIds: [...before.paidRefIds, ...bonuses.map(({ refId }) => refId)] };
}

async function recount(journal: Journal, trx: Database): Promise<StoredTally> {
  const checks = await readRecords(trx, journal.member.id, 'checks');
  const entries = await readRecords(trx, journal.member.id, 'pointEntries');
  const paidFor = (source: 'exam' | 'streak'): string[] =>
    entries.filter((entry) => entry.source === source).map(({ refId }) => refId);
  return payDue(journal, checks, { ...NO_CHECKS, paidRefIds: paidFor('streak') }, new Set(paidFor('exam')));
}

/** Pays what is due for checks that were just added to the journal, and for any whose day has come. */
export async function payChecks(journal: Journal, trx: Database, added: SelfCheck[]): Promise<void> {
  const tally = currentTally(journal.streak, daysOf(journal)) ?? (await recount(journal, trx));
  journal.streak = JSON.stringify(added.length > 0 ? payDue(journal, added, tally) : tally);
}

/** Pays what fell due with the passing of time alone. */
export async function settleChecks(context: Context, member: Member): Promise<void> {
  if (currentTally(member.streak, daysOf({ member, now: context.now() }))) return;
  await withJournal(context, member.id, (journal, trx) => payChecks(journal, trx, []));
}

/** After `payChecks`, for a check that has no entry. Null for a correction, or if the journal holds no such check. */
export function whyCheckIsUnpaid(journal: Journal, checkId: string): UnpaidReason | null {
  const check: SelfCheck | null = JSON.parse(journal.get('checks', checkId)?.body ?? 'null');
  return check && !check.corrects ? whyUnpaid(check.localDate, JSON.parse(journal.streak), daysOf(journal)) : null;
}
