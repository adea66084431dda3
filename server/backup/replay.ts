import type { Instant } from '../../src/rules';
import { deleteMember, rememberFormer, wasDeleted } from '../account/formerMembers';
import type { AccountEvent } from '../account/log';
import { hashPassword, newToken } from '../auth/secrets';
import type { Database } from '../db/tables';

/** How many events the log held, and how many accounts each kind reached. */
export interface Replayed {
  events: number;
  deleted: number;
  passwordsDisabled: number;
  stranded: number;
}

/** Makes a database from the past safe to serve. It needs no date for it, and may be repeated. */
export async function replayLog(trx: Database, events: AccountEvent[]): Promise<Replayed> {
  // A challenge holds a password and a code that may since have been used.
  for (const table of ['sessions', 'challenges', 'throttles'] as const) await trx.deleteFrom(table).execute();

  const replayed: Replayed = { events: events.length, deleted: 0, passwordsDisabled: 0, stranded: 0 };
  const oldestFirst = events.toSorted((a, b) => Date.parse(a.at) - Date.parse(b.at));
  const timesOf = (kind: AccountEvent['event']): [string, Instant][] =>
    oldestFirst.filter(({ event }) => event === kind).map(({ member_id, at }) => [member_id, at]);

  for (const [id] of timesOf('deleted')) replayed.deleted += Number(await deleteMember(trx, id));

  // A real hash that nobody knows the password to, so that her sign-in fails like any other.
  const unknown = await hashPassword(newToken());
  for (const [id, latest] of new Map(timesOf('password'))) {
    const { numUpdatedRows } = await trx
      .updateTable('members')
      .set({ password_hash: unknown, password_changed_at: latest })
      .where('id', '=', id)
      .where((row) => row('password_changed_at', 'is', null).or('password_changed_at', '<', latest))
      .executeTakeFirst();
    replayed.passwordsDisabled += Number(numUpdatedRows);
  }

  const present = new Set((await trx.selectFrom('members').select('id').execute()).map(({ id }) => id));
  for (const [id, earliest] of new Map(timesOf('joined').reverse())) {
    if (present.has(id) || (await wasDeleted(trx, id))) continue;
    await rememberFormer(trx, id, earliest);
    replayed.stranded++;
  }
  return replayed;
}
