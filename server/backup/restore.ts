import { createReadStream, existsSync } from 'node:fs';
import { mkdir, rename, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { text } from 'node:stream/consumers';

import Sqlite from 'better-sqlite3';
import { sql } from 'kysely';

import { accountLogOf, readEvents, type AccountEvent } from '../account/log';
import { migrate } from '../db/migrations';
import { openDatabase, unhurried } from '../db/open';
import { SQLITE_FILE } from '../db/sqlite';
import type { Database } from '../db/tables';
import type { ServerOptions } from '../settings';
import { insertRows, ROWS_AT_ONCE, tablesOf, withScratchFile, withSqlite } from './copies';
import { replayLog, type Replayed } from './replay';

type RestoreOptions = ServerOptions & { withoutLog?: boolean };

async function eventsFor(options: RestoreOptions): Promise<AccountEvent[]> {
  const file = accountLogOf(options) ?? '';
  // A server that starts after the log is lost makes an empty one.
  const events = existsSync(file) ? await readEvents(file) : [];
  if (events.length > 0 || options.withoutLog) return events;
  throw new Error(
    `The account log at ${file} is missing or empty. Set ACCOUNT_LOG to the right one. If there is no other, add --without-log: accounts deleted and passwords replaced since the backup will then come back.`,
  );
}

const isPostgresDump = async (file: string): Promise<boolean> =>
  (await text(createReadStream(file, { end: 4 }))) === 'PGDMP';

async function isSound(file: string): Promise<boolean> {
  return withSqlite(file, async (db, connection) => {
    await db.selectFrom('migrations').select('format').executeTakeFirstOrThrow();
    return connection.pragma('integrity_check', { simple: true }) === 'ok';
  }).catch(() => false);
}

/** A running server holds a lock on its file. Any other failure is damage, which is what a restore is for. */
function isInUse(file: string): boolean {
  if (!existsSync(file)) return false;
  const connection = new Sqlite(file, { timeout: 0 });
  try {
    connection.exec('pragma locking_mode = exclusive; begin exclusive');
    return false;
  } catch (error) {
    return (error as { code?: string }).code === 'SQLITE_BUSY';
  } finally {
    connection.close();
  }
}

async function replaceSqlite(live: string, file: string): Promise<void> {
  if (isInUse(live)) throw new Error('The database is in use. Stop the server first.');
  for (const suffix of ['-wal', '-shm', '-journal']) await rm(live + suffix, { force: true });
  await rename(file, live);
}

async function replacePostgres(db: Database, file: string): Promise<void> {
  await migrate(db);
  await withSqlite(file, (copy, connection) =>
    db.transaction().execute(async (trx) => {
      const tables = await tablesOf(copy);
      await sql`truncate ${sql.join(tables.map(sql.table))}`.execute(trx);
      for (const table of tables) {
        const rows: object[] = [];
        for (const row of connection.prepare<[], object>(`select * from "${table}"`).iterate()) {
          if (rows.push(row) === ROWS_AT_ONCE) await insertRows(trx, table, rows.splice(0));
        }
        await insertRows(trx, table, rows);
      }
    }),
  );
}

/** Replaces the database with a backup. All else is done on a copy first, so a failure changes nothing. */
export async function restore(options: RestoreOptions, backup: string): Promise<Replayed> {
  const { databaseUrl, dataDir = tmpdir() } = options;
  if (!existsSync(backup)) throw new Error(`There is no file ${backup}.`);
  if (await isPostgresDump(backup))
    throw new Error(
      `${backup} is from pg_dump. Load it into an empty database with pg_restore, then restore --in-place.`,
    );
  await mkdir(dataDir, { recursive: true, mode: 0o700 });

  return withScratchFile(dataDir, async (file) => {
    await writeFile(file, createReadStream(backup), { flush: true });
    if (!(await isSound(file))) throw new Error(`${backup} is damaged, or is not a backup of this server.`);
    const events = await eventsFor(options);
    const replayed = await withSqlite(file, async (copy) => {
      await migrate(copy);
      return copy.transaction().execute((trx) => replayLog(trx, events));
    });
    if (databaseUrl) await unhurried(databaseUrl, (db) => replacePostgres(db, file));
    else await replaceSqlite(join(dataDir, SQLITE_FILE), file);
    return replayed;
  });
}

/** For a database that other means have taken back, such as `pg_restore` or a host's snapshot. */
export async function finishRestore(options: RestoreOptions): Promise<Replayed> {
  const events = await eventsFor(options);
  const db = await openDatabase({ ...options, statementMs: 0 }, () =>
    Promise.reject(new Error('The database is empty.')),
  );
  return db
    .transaction()
    .execute((trx) => replayLog(trx, events))
    .finally(() => db.destroy());
}
