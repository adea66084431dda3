import { transact, type Sql } from './sql';

/** Entry n makes format n + 1. A released entry never changes. */
const MIGRATIONS: readonly string[] = [
  `CREATE TABLE records (
     kind TEXT NOT NULL,
     key TEXT NOT NULL,
     body TEXT NOT NULL,
     sync_state TEXT NOT NULL CHECK (sync_state IN ('pending', 'synced')),
     refusal TEXT,
     PRIMARY KEY (kind, key)
   );
   CREATE INDEX pending_records ON records (kind, key) WHERE sync_state = 'pending';
   CREATE TABLE documents (name TEXT PRIMARY KEY, body TEXT NOT NULL);`,
  'CREATE TABLE digest (id INTEGER PRIMARY KEY CHECK (id = 1), app_version TEXT NOT NULL, body TEXT NOT NULL);',
];

export class NewerDatabaseError extends Error {
  override name = 'NewerDatabaseError';
}

export async function migrate(sql: Sql): Promise<void> {
  const [row] = await sql.getAllAsync<{ user_version: number }>('PRAGMA user_version');
  const format = row?.user_version ?? 0;
  if (format > MIGRATIONS.length) throw new NewerDatabaseError(`Format ${format} is newer than this app`);

  await sql.execAsync('PRAGMA journal_mode = WAL; PRAGMA synchronous = FULL; PRAGMA secure_delete = ON');
  for (const [index, migration] of MIGRATIONS.entries()) {
    if (index >= format) await transact(sql, () => sql.execAsync(`${migration} PRAGMA user_version = ${index + 1}`));
  }
}
