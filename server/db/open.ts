import { Kysely, sql } from 'kysely';

import type { ServerOptions } from '../settings';
import { migrate } from './migrations';
import type { Database, Tables } from './tables';

export async function openDatabase(
  { databaseUrl, dataDir, log }: ServerOptions,
  seed: (trx: Database) => Promise<void>,
): Promise<Database> {
  const dialect = databaseUrl
    ? (await import('./postgres')).postgresDialect(databaseUrl, log)
    : (await import('./sqlite')).sqliteDialect(dataDir);
  const db = new Kysely<Tables>({ dialect });
  try {
    await migrate(db, seed);
    // Only now, since it rewrites the header of a file that may yet have been refused.
    if (!databaseUrl) await sql`pragma journal_mode = wal`.execute(db);
    return db;
  } catch (error) {
    await db.destroy();
    throw error;
  }
}
