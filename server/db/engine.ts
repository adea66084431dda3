import { PostgresAdapter, sql } from 'kysely';

import type { Database } from './tables';

export function isPostgres(db: Database): boolean {
  return db.getExecutor().adapter instanceof PostgresAdapter;
}

function hasCode(error: unknown, ...codes: string[]): boolean {
  return codes.includes((error as { code?: string }).code ?? '');
}

export function isUniqueViolation(error: unknown): boolean {
  return hasCode(error, '23505', 'SQLITE_CONSTRAINT_UNIQUE', 'SQLITE_CONSTRAINT_PRIMARYKEY');
}

export function isMissingParent(error: unknown): boolean {
  return hasCode(error, '23503', 'SQLITE_CONSTRAINT_FOREIGNKEY');
}

/** SQLite reports an exceeded quota as a failed write. */
export function isOutOfSpace(error: unknown): boolean {
  return hasCode(error, '53100', 'SQLITE_FULL', 'SQLITE_IOERR_WRITE');
}

/** better-sqlite3's own wait for a lock. */
const BUSY_MS = 5000;
const CHECKPOINT_RETRY_MS = 500;

/**
 * Deleted rows stay readable in SQLite's write-ahead log until it is emptied. A reader such as a backup prevents that,
 * and waiting for it would stop the whole process, so then it is tried again in the background.
 */
export async function emptyWriteAheadLog(db: Database): Promise<void> {
  if (isPostgres(db)) return;
  const { rows } = await db.connection().execute(async (connection) => {
    await sql`pragma busy_timeout = 0`.execute(connection);
    return sql<{ busy: number }>`pragma wal_checkpoint(truncate)`
      .execute(connection)
      .finally(() => sql`pragma busy_timeout = ${sql.lit(BUSY_MS)}`.execute(connection));
  });
  // A retry fails once the database is closed, and closing empties the log.
  if (rows[0]?.busy) setTimeout(() => emptyWriteAheadLog(db).catch(() => {}), CHECKPOINT_RETRY_MS).unref();
}
