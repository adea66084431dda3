import { randomInt } from 'node:crypto';

import type { Member } from '../auth/sessions';
import { isPostgres } from '../db/engine';
import { statement } from '../db/prepared';
import type { Database, Tables } from '../db/tables';
import { signedOut } from '../http/errors';

export type NewRow = Omit<Tables['journal'], 'member_id' | 'seq' | 'stamp'>;

const MOVE_HEAD = 'update members set seq = ?, streak = coalesce(?, streak) where id = ?';

function insertRows(count: number): string {
  const rows = Array(count).fill('(?, ?, ?, ?, ?, ?, ?, ?)').join();
  return `insert into journal (member_id, seq, stamp, kind, key, body, amount, revisions) values ${rows}`;
}

/** PostgreSQL runs the update first, which takes her lock, and then the insert. */
function bothAtOnce(count: number): string {
  return `with appended as (${insertRows(count)}) ${MOVE_HEAD}`;
}

/** For as many rows as a check with its entry and a bonus. */
const SMALL_APPENDS = [1, 2, 3].map((count) => statement(bothAtOnce(count)));
const moveHead = statement(MOVE_HEAD);

/**
 * Adds rows after `member.seq`, and stores her streak if it has changed. On PostgreSQL that is one statement, and
 * so atomic even with no transaction.
 */
export async function append(db: Database, member: Member, rows: NewRow[], streak: string): Promise<void> {
  const stamp = randomInt(2 ** 31);
  const values = rows.flatMap(({ kind, key, body, amount, revisions }, index) => {
    return [member.id, member.seq + index + 1, stamp, kind, key, body, amount, revisions];
  });
  const head = [member.seq + rows.length, streak === member.streak ? null : streak, member.id];

  if (rows.length > 0 && isPostgres(db)) {
    const run = SMALL_APPENDS[rows.length - 1] ?? statement(bothAtOnce(rows.length), { keepPlan: false });
    const { numAffectedRows } = await run(db, [...values, ...head]);
    if (numAffectedRows === 0n) throw signedOut();
    return;
  }
  await moveHead(db, head);
  if (rows.length > 0) await statement(insertRows(rows.length), { keepPlan: false })(db, values);
}
