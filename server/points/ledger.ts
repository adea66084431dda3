import type { RecordKind, RecordTypes } from '../../src/rules';
import type { Database } from '../db/tables';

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

/** In the order of their arrival. */
export async function readRecords<Kind extends Exclude<RecordKind, 'cycleLogs'>>(
  db: Database,
  memberId: string,
  kind: Kind,
): Promise<RecordTypes[Kind][]> {
  const rows = await db
    .selectFrom('journal')
    .select('body')
    .where('member_id', '=', memberId)
    .where('kind', '=', kind)
    .orderBy('seq')
    .$narrowType<{ body: string }>()
    .execute();
  return rows.map((row) => JSON.parse(row.body));
}
