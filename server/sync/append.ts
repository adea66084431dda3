import { randomInt } from 'node:crypto';

import type { Member } from '../auth/sessions';
import { isPostgres } from '../db/engine';
import { statement } from '../db/prepared';
import type { Database, Tables } from '../db/tables';

type Row = Tables['journal'];
export type NewRow = Omit<Row, 'member_id' | 'seq' | 'stamp'>;

/** Rows to follow `member.seq`, and her streak after them. */
export interface Addition {
  member: Member;
  rows: NewRow[];
  streak: string;
}

const COLUMNS = ['member_id', 'seq', 'stamp', 'kind', 'key', 'body', 'amount', 'revisions'] as const;

/** PostgreSQL runs the update first, which takes each member's lock, and then the insert. */
const appendAtOnce = statement(
  `with appended as (
     insert into journal (${COLUMNS.join()})
     select * from unnest(?::text[], ?::int[], ?::int[], ?::text[], ?::text[], ?::text[], ?::int[], ?::text[]))
   update members set seq = head.seq, streak = coalesce(head.streak, members.streak)
   from unnest(?::text[], ?::int[], ?::text[]) as head (id, seq, streak) where members.id = head.id`,
);

function numberedRows({ member, rows }: Addition): Row[] {
  const stamp = randomInt(2 ** 31);
  return rows.map((row, index) => ({ member_id: member.id, seq: member.seq + index + 1, stamp, ...row }));
}

function lastSeq({ member, rows }: Addition): number {
  return member.seq + rows.length;
}

/** For PostgreSQL alone. It is one statement, and so atomic even with no transaction. */
export async function appendAll(db: Database, additions: Addition[]): Promise<void> {
  const rows = additions.flatMap(numberedRows);
  // In one order, so that two statements seldom wait for each other's locks.
  const heads = additions.toSorted((a, b) => (a.member.id < b.member.id ? -1 : 1));
  await appendAtOnce(db, [
    ...COLUMNS.map((column) => rows.map((row) => row[column])),
    heads.map(({ member }) => member.id),
    heads.map(lastSeq),
    heads.map(({ member, streak }) => (streak === member.streak ? null : streak)),
  ]);
}

export async function append(trx: Database, addition: Addition): Promise<void> {
  if (isPostgres(trx)) return appendAll(trx, [addition]);
  const { member, rows, streak } = addition;
  await trx
    .updateTable('members')
    .set({ seq: lastSeq(addition), streak })
    .where('id', '=', member.id)
    .execute();
  if (rows.length > 0) await trx.insertInto('journal').values(numberedRows(addition)).execute();
}
