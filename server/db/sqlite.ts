import { closeSync, mkdirSync, openSync } from 'node:fs';
import { join } from 'node:path';

import Sqlite from 'better-sqlite3';
import { CompiledQuery, SqliteDialect, SqliteDriver, type DatabaseConnection, type Dialect } from 'kysely';

export const SQLITE_FILE = 'breast-health.sqlite';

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

export function sqliteDialect(database: Sqlite.Database): Dialect {
  for (const setting of ['synchronous = full', 'foreign_keys = on', 'secure_delete = on']) database.pragma(setting);
  return Object.assign(new SqliteDialect({ database }), { createDriver: () => new ImmediateDriver({ database }) });
}

export const dataDirDialect = (dataDir: string | undefined): Dialect =>
  sqliteDialect(new Sqlite(dataDir ? privateFile(dataDir) : ':memory:'));
