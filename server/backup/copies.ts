/** A backup of either database is a SQLite file, so neither command needs a tool of PostgreSQL's. */
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';

import Sqlite from 'better-sqlite3';
import { Kysely, sql } from 'kysely';

import { sqliteDialect } from '../db/sqlite';
import type { Database, Tables } from '../db/tables';

export const ROWS_AT_ONCE = 500;

/** An empty private file in `folder`, which is removed afterwards unless `work` has moved it. */
export async function withScratchFile<Result>(
  folder: string,
  work: (file: string) => Promise<Result>,
): Promise<Result> {
  const scratch = await mkdtemp(join(folder, 'unfinished-'));
  try {
    const file = join(scratch, 'copy.sqlite');
    await writeFile(file, '', { mode: 0o600 });
    return await work(file);
  } finally {
    await rm(scratch, { recursive: true });
  }
}

export async function withSqlite<Result>(
  file: string,
  work: (db: Database, connection: Sqlite.Database) => Promise<Result>,
): Promise<Result> {
  const connection = new Sqlite(file, { fileMustExist: true });
  try {
    return await work(new Kysely<Tables>({ dialect: sqliteDialect(connection) }), connection);
  } finally {
    connection.close();
  }
}

/** In the order that they were made, so each comes after those that it refers to. */
export async function tablesOf(copy: Database): Promise<(keyof Tables)[]> {
  const { rows } = await sql<{ name: keyof Tables }>`
    select name from sqlite_schema
    where type = 'table' and name != 'migrations' and name not like 'sqlite%' order by rowid`.execute(copy);
  return rows.map(({ name }) => name);
}

export async function insertRows(db: Database, table: keyof Tables, rows: object[]): Promise<void> {
  if (rows.length > 0) await db.insertInto(table).values(rows).execute();
}
