import { sql } from 'kysely';

import { DATA_FORMAT, listMark, RECORD_KINDS, type PullAnswer } from '../../src/rules';
import type { Database } from '../db/tables';
import { Refusal, signedOut } from '../http/errors';
import { readProfile } from '../profile/profiles';

const PAGE = { rows: 2000, bytes: 1024 * 1024 };

/** The `seq` and `stamp` of the last row pulled, or 0 for none. */
export const CURSOR_SHAPE = /^(\d{1,9}(\.\d{1,10})?)?$/;

/** A cursor's row is gone or different only if the database went back to a backup. */
export async function checkCursor(db: Database, memberId: string, cursor: string): Promise<void> {
  const [seq = 0, stamp] = cursor.split('.').map(Number);
  if (seq === 0) return;
  const row = await db
    .selectFrom('journal')
    .select('stamp')
    .where('member_id', '=', memberId)
    .where('seq', '=', seq)
    .executeTakeFirst();
  if (row && row.stamp === (stamp ?? row.stamp)) return;
  throw new Refusal('conflict', 'The server no longer has what this cursor saw. Pull from the start and send again.');
}

/** The mark is read before all else, so that it never stands for a change that the answer lacks. */
async function readHead(db: Database, memberId: string): Promise<Partial<PullAnswer>> {
  const { change_mark: mark } = await db
    .selectFrom('members')
    .select('change_mark')
    .where('id', '=', memberId)
    .executeTakeFirstOrThrow(signedOut);
  const redemptions = await db
    .selectFrom('redemptions')
    .select(['id', 'status'])
    .where('member_id', '=', memberId)
    .execute();
  return {
    format: DATA_FORMAT,
    mark,
    profile: await readProfile(db, memberId),
    redemptionsMark: listMark(redemptions),
  };
}

/** The page after a checked cursor, as the JSON text of a `PullAnswer`. Stored records are JSON already, so none is parsed. */
export async function pull(db: Database, memberId: string, since: string): Promise<string> {
  const head = await readHead(db, memberId);
  const after = Number(since.split('.')[0]);
  const next = db
    .selectFrom('journal')
    .select(['seq', 'stamp', 'kind', 'body'])
    .select(sql<number>`sum(octet_length(body)) over (order by seq) - octet_length(body)`.as('bytes_before'))
    .where('member_id', '=', memberId)
    .where('seq', '>', after)
    .where('body', 'is not', null)
    .orderBy('seq')
    .limit(PAGE.rows);
  const rows = await db
    .selectFrom(next.as('next'))
    .selectAll()
    .where('bytes_before', '<', PAGE.bytes)
    .orderBy('seq')
    .execute();

  const last = rows.at(-1);
  const bytes = Number(last?.bytes_before ?? 0) + Buffer.byteLength(last?.body ?? '');
  const more = rows.length === PAGE.rows || bytes >= PAGE.bytes;
  const cursor = last ? `${last.seq}.${last.stamp}` : since || '0';
  const lists = RECORD_KINDS.map(
    (kind) => `"${kind}":[${rows.flatMap((row) => (row.kind === kind ? row.body : [])).join(',')}]`,
  );
  return `{${lists.join(',')},${JSON.stringify({ cursor, more, ...head }).slice(1)}`;
}
