/**
 * The account log lies outside the database, so that a restore cannot undo it. Each line is a time, an event and a
 * member's id. An event is committed with its change and moved to the file afterwards, so none is lost or untrue.
 */
import { appendFile, mkdir, readFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';

import type { Context } from '../context';
import type { Database, Tables } from '../db/tables';
import { describeFault } from '../http/errors';
import type { ServerOptions } from '../settings';

export type AccountEvent = Tables['unlogged_events'];

/** A server in memory has none. */
export function accountLogOf({ accountLog, dataDir }: ServerOptions): string | undefined {
  return accountLog ?? (dataDir && join(dataDir, 'accounts.log'));
}

/** With no events, this only makes sure that the file can be written. */
export async function appendEvents(file: string | undefined, events: AccountEvent[]): Promise<void> {
  if (!file) return;
  await mkdir(dirname(file), { recursive: true, mode: 0o700 });
  const lines = events.map(({ at, event, member_id }) => `${at} ${event} ${member_id}\n`);
  await appendFile(file, lines.join(''), { mode: 0o600, flush: true });
}

/** Not anchored at the start: a line that a crash cut short is followed by the same line whole. */
const LINE = /(\d{4}-\d\d-\d\dT[\d:.]{12}Z) (joined|password|deleted) (\S+)\s*$/;

export async function readEvents(file: string): Promise<AccountEvent[]> {
  return (await readFile(file, 'utf8')).split('\n').flatMap((line, index) => {
    const [, at, event, member_id] = LINE.exec(line) ?? [];
    if (!at && line.trim()) throw new Error(`Line ${index + 1} of ${file} is not an account event. Mend or remove it.`);
    return at ? [{ at, event, member_id } as AccountEvent] : [];
  });
}

export async function noteEvent(trx: Database, event: AccountEvent): Promise<void> {
  await trx.insertInto('unlogged_events').values(event).execute();
}

/** Never rejects, since the change is already made. What cannot be written waits for the next call. */
export async function logEvents({ db, accountLog, log }: Context): Promise<void> {
  await db
    .transaction()
    .execute(async (trx) => appendEvents(accountLog, await trx.deleteFrom('unlogged_events').returningAll().execute()))
    .catch((error) => log(`The account log could not be written: ${describeFault(error)}`));
}

/** A transaction that may call `noteEvent`. */
export async function changeAccount<Result>(
  context: Context,
  work: (trx: Database) => Promise<Result>,
): Promise<Result> {
  const result = await context.db.transaction().execute(work);
  await logEvents(context);
  return result;
}
