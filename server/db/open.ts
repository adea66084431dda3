import { closeSync, mkdirSync, openSync } from 'node:fs';
import { join } from 'node:path';

import Sqlite from 'better-sqlite3';
import {
  CompiledQuery,
  Kysely,
  PostgresDialect,
  sql,
  SqliteDialect,
  SqliteDriver,
  type DatabaseConnection,
  type Dialect,
} from 'kysely';
import { Pool } from 'pg';

import type { ServerOptions } from '../settings';
import { migrate } from './migrations';
import { PreparingClient } from './prepared';
import type { Database, Tables } from './tables';

export const SQLITE_FILE = 'breast-health.sqlite';
const POOL_SIZE = 16;

/** A deferred transaction that reads first cannot wait for another process's write lock. */
class ImmediateDriver extends SqliteDriver {
  override async beginTransaction(connection: DatabaseConnection): Promise<void> {
    await connection.executeQuery(CompiledQuery.raw('begin immediate'));
  }
}

/** Readable by its owner alone. SQLite gives its side files the same mode. */
function privateFile(dataDir: string): string {
  mkdirSync(dataDir, { recursive: true, mode: 0o700 });
  const file = join(dataDir, SQLITE_FILE);
  closeSync(openSync(file, 'a', 0o600));
  return file;
}

function sqliteDialect(dataDir: string | undefined): Dialect {
  const database = new Sqlite(dataDir ? privateFile(dataDir) : ':memory:');
  for (const setting of ['synchronous = full', 'foreign_keys = on', 'secure_delete = on']) database.pragma(setting);
  return Object.assign(new SqliteDialect({ database }), { createDriver: () => new ImmediateDriver({ database }) });
}

function postgresDialect(connectionString: string, log: ServerOptions['log']): Dialect {
  const pool = new Pool({ connectionString, Client: PreparingClient, max: POOL_SIZE, connectionTimeoutMillis: 10_000 });
  // Unheard, a dropped connection would end the process. The pool replaces it.
  pool.on('connect', (client) => client.on('error', () => {}));
  pool.on('error', () => log?.('A database connection was lost.'));
  return new PostgresDialect({ pool });
}

export async function openDatabase(
  { databaseUrl, dataDir, log }: ServerOptions,
  seed: (trx: Database) => Promise<void>,
): Promise<Database> {
  const db = new Kysely<Tables>({ dialect: databaseUrl ? postgresDialect(databaseUrl, log) : sqliteDialect(dataDir) });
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
