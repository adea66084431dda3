import type { PointEntry } from '../../src/rules';
import type { Member } from '../auth/sessions';
import type { Context } from '../context';
import type { Database } from '../db/tables';
import { withJournal } from '../sync/journal';
import { advanceStreak } from './streak';

/** Pays a bonus that fell due with the passing of time, for a check that was dated ahead. */
export async function settleStreak(context: Context, member: Member): Promise<void> {
  if (!advanceStreak(member, [], context.now())) return;
  await withJournal(context, member.id, async (journal) => journal.countChecks([]));
}

/** No balance is stored, so it cannot differ from the ledger. */
export async function readBalance(db: Database, memberId: string): Promise<number> {
  const { balance } = await db
    .selectFrom('journal')
    .select((row) => row.fn.sum('amount').as('balance'))
    .where('member_id', '=', memberId)
    .where('kind', '=', 'pointEntries')
    .executeTakeFirstOrThrow();
  return Number(balance);
}

/** Oldest first. */
export async function readLedger(db: Database, memberId: string): Promise<PointEntry[]> {
  const rows = await db
    .selectFrom('journal')
    .select('body')
    .where('member_id', '=', memberId)
    .where('kind', '=', 'pointEntries')
    .orderBy('seq')
    .$narrowType<{ body: string }>()
    .execute();
  return rows.map((row) => JSON.parse(row.body));
}
