import { randomBytes } from 'node:crypto';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import Sqlite from 'better-sqlite3';
import { Client } from 'pg';

import { SQLITE_FILE } from '../db/sqlite';

export type Engine = 'SQLite' | 'PostgreSQL';

/** An empty database for one test or benchmark. */
export interface ScratchDatabase {
  options: { dataDir: string; databaseUrl?: string };
  /** The same as the settings of a process. */
  env: Record<string, string>;
  query(sql: string): Promise<Record<string, unknown>[]>;
  /** Runs several statements. */
  run(script: string): Promise<void>;
  /** Every table's rows, by its name. */
  dump(): Promise<Record<string, Record<string, unknown>[]>>;
  drop(): Promise<void>;
}

const scratchFolder = (): string => mkdtempSync(join(tmpdir(), 'breast-health-'));

async function queryPostgres(url: string, sql: string): Promise<Record<string, unknown>[]> {
  const client = new Client(url);
  await client.connect();
  return client
    .query(sql)
    .then((result) => result.rows)
    .finally(() => client.end());
}

async function dump(query: ScratchDatabase['query'], listTables: string): ReturnType<ScratchDatabase['dump']> {
  const tables = (await query(listTables)).map(async ({ name }) => [name, await query(`select * from ${name}`)]);
  return Object.fromEntries(await Promise.all(tables));
}

async function scratchPostgres(superuserUrl: string): Promise<ScratchDatabase> {
  const name = `test_${randomBytes(8).toString('hex')}`;
  await queryPostgres(superuserUrl, `create database ${name} template template0 encoding 'UTF8'`);
  const databaseUrl = Object.assign(new URL(superuserUrl), { pathname: name }).href;
  const query: ScratchDatabase['query'] = (sql) => queryPostgres(databaseUrl, sql);
  const dataDir = scratchFolder();
  return {
    options: { databaseUrl, dataDir },
    env: { DATABASE_URL: databaseUrl, DATA_DIR: dataDir },
    query,
    run: async (script) => void (await query(script)),
    dump: () => dump(query, `select tablename as name from pg_tables where schemaname = 'public'`),
    async drop() {
      rmSync(dataDir, { recursive: true, force: true });
      await queryPostgres(superuserUrl, `drop database ${name} with (force)`);
    },
  };
}

function scratchSqlite(): ScratchDatabase {
  const dataDir = scratchFolder();
  async function withFile<Result>(work: (file: Sqlite.Database) => Result): Promise<Result> {
    const file = new Sqlite(join(dataDir, SQLITE_FILE));
    try {
      return work(file);
    } finally {
      file.close();
    }
  }
  const query: ScratchDatabase['query'] = (sql) =>
    withFile((file) => file.prepare<[], Record<string, unknown>>(sql).all());
  return {
    options: { dataDir },
    env: { DATA_DIR: dataDir },
    query,
    run: (script) => withFile((file) => void file.exec(script)),
    dump: () => dump(query, `select name from sqlite_schema where type = 'table'`),
    drop: async () => rmSync(dataDir, { recursive: true, force: true }),
  };
}

export async function scratchDatabase(engine: Engine): Promise<ScratchDatabase> {
  return engine === 'SQLite' ? scratchSqlite() : scratchPostgres(process.env.TEST_DATABASE_URL ?? '');
}
