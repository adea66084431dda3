import type { Instant } from '../../src/rules';
import { deleteMember, rememberFormer, wasDeleted } from '../account/formerMembers';
import { readEvents, type AccountEvent } from '../account/log';
import { hashPassword, newToken } from '../auth/secrets';
import type { Context } from '../context';
import type { Database } from '../db/tables';

const IDS_AT_ONCE = 500;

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

  const members = await trx.selectFrom('members').select(['id', 'created_at']).execute();
  const present = new Set(members.map(({ id }) => id));
  // An account that took over one lost to an earlier restore joined twice, and bears the earlier time.
  const lastJoined = new Map(timesOf('joined'));
  const takenOver = new Set(members.flatMap(({ id, created_at: at }) => (at < (lastJoined.get(id) ?? at) ? at : [])));
  for (const [id, earliest] of new Map(timesOf('joined').reverse())) {
    if (present.has(id) || takenOver.has(earliest) || (await wasDeleted(trx, id))) continue;
    await rememberFormer(trx, id, earliest);
    replayed.stranded++;
  }
  return replayed;
}

/** Whether the database holds an account that the log has deleted, or a password that it has replaced. */
async function isBehind(db: Database, events: AccountEvent[]): Promise<boolean> {
  const changes = events.filter(({ event }) => event !== 'joined');
  while (changes.length > 0) {
    const some = changes.splice(-IDS_AT_ONCE);
    const members = await db
      .selectFrom('members')
      .select(['id', 'password_changed_at'])
      .where(
        'id',
        'in',
        some.map(({ member_id }) => member_id),
      )
      .execute();
    const changedAt = new Map(members.map(({ id, password_changed_at }) => [id, password_changed_at ?? '']));
    const isMissed = ({ event, member_id, at }: AccountEvent): boolean =>
      event === 'deleted' ? changedAt.has(member_id) : (changedAt.get(member_id) ?? at) < at;
    if (some.some(isMissed)) return true;
  }
  return false;
}

/** For a starting server, whose database may have been copied back by hand. */
export async function replayIfBehind({ db, accountLog, log }: Context): Promise<void> {
  if (!accountLog) return;
  const events = await readEvents(accountLog).catch((error: Error) => void log(error.message));
  if (!events || !(await isBehind(db, events))) return;
  const replayed = await db.transaction().execute((trx) => replayLog(trx, events));
  log(`The database was older than the account log. ${describeReplay(replayed)}`);
}

export const describeReplay = ({ events, deleted, passwordsDisabled, stranded }: Replayed): string =>
  `Every session has ended.
Events in the account log: ${events}
Accounts deleted again: ${deleted}
Passwords disabled, whose members need Forgot password: ${passwordsDisabled}
Members who joined since, and need to sign up again: ${stranded}`;
