import { Kysely, sql } from 'kysely';

import type { ServerOptions } from '../settings';
import { migrate } from './migrations';
import type { Database, Tables } from './tables';

async function connect(options: ServerOptions): Promise<Database> {
  const dialect = options.databaseUrl
    ? (await import('./postgres')).postgresDialect(options.databaseUrl, options)
    : (await import('./sqlite')).dataDirDialect(options.dataDir);
  return new Kysely<Tables>({ dialect });
}

/** For work on PostgreSQL that grows with the data, and so has no time limit: a migration, a backup or a restore. */
export async function unhurried<Result>(databaseUrl: string, work: (db: Database) => Promise<Result>): Promise<Result> {
  const db = await connect({ databaseUrl, statementMs: 0 });
  return work(db).finally(() => db.destroy());
}

export async function openDatabase(options: ServerOptions, seed: (trx: Database) => Promise<void>): Promise<Database> {
  const db = await connect(options);
  try {
    if (options.databaseUrl) await unhurried(options.databaseUrl, (slow) => migrate(slow, seed));
    else {
      await migrate(db, seed);
      // Only now, since it rewrites the header of a file that may yet have been refused.
      await sql`pragma journal_mode = wal`.execute(db);
    }
    return db;
  } catch (error) {
    await db.destroy();
    throw error;
  }
}
