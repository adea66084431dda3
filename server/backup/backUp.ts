import { existsSync } from 'node:fs';
import { rename } from 'node:fs/promises';
import { dirname, join, resolve } from 'node:path';

import { sql } from 'kysely';

import { formatOf, migrate } from '../db/migrations';
import { unhurried } from '../db/open';
import { SQLITE_FILE } from '../db/sqlite';
import type { Database } from '../db/tables';
import type { ServerOptions } from '../settings';
import { insertRows, ROWS_AT_ONCE, tablesOf, withScratchFile, withSqlite } from './copies';

/** In the database's own format, so that a backup before an upgrade changes nothing. */
async function copyOut(snapshot: Database, copy: Database): Promise<void> {
  await migrate(copy, undefined, await formatOf(snapshot));
  await copy.transaction().execute(async (trx) => {
    for (const table of await tablesOf(trx)) {
      await sql`declare copied cursor for select * from ${sql.table(table)}`.execute(snapshot);
      for (let more = true; more;) {
        const { rows } = await sql<object>`fetch ${sql.lit(ROWS_AT_ONCE)} from copied`.execute(snapshot);
        await insertRows(trx, table, rows);
        more = rows.length > 0;
      }
      await sql`close copied`.execute(snapshot);
    }
  });
}

/** Writes the database as of one moment to a new file, whole or not at all. The server may be running. */
export async function backUp({ databaseUrl, dataDir = '' }: ServerOptions, file: string): Promise<void> {
  const live = join(dataDir, SQLITE_FILE);
  if (existsSync(file)) throw new Error(`${file} already exists. Choose another name.`);
  if (!existsSync(dirname(file))) throw new Error(`There is no folder ${dirname(file)}.`);
  if (!databaseUrl && !existsSync(live))
    throw new Error(`There is no database at ${resolve(live)}. Set DATA_DIR or DATABASE_URL.`);

  await withScratchFile(dirname(file), async (scratch) => {
    if (databaseUrl) {
      await unhurried(databaseUrl, (db) =>
        db
          .transaction()
          .setIsolationLevel('repeatable read')
          .execute((snapshot) => withSqlite(scratch, (copy) => copyOut(snapshot, copy))),
      );
    } else await withSqlite(live, (db) => sql`vacuum into ${scratch}`.execute(db));
    await rename(scratch, file);
  });
}
