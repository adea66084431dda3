/** expo-sqlite's API on the SQLCipher that it compiles into the app, built here from the same source. */
import { execFileSync } from 'node:child_process';
import { existsSync, mkdirSync, renameSync, rmSync } from 'node:fs';
import path from 'node:path';
import { DIST, ROOT } from '../scripts/lib/paths';
import type { Sql } from '../src/db/sql';
import { nodeRequire } from './nodeRequire';

const SOURCE = path.join(ROOT, 'node_modules/expo-sqlite/vendor/sqlcipher/sqlite3.c');
const DEFINES = [
  ...['SQLITE_HAS_CODEC=1', 'SQLITE_TEMP_STORE=2', 'HAVE_STDINT_H', 'NDEBUG', 'SQLCIPHER_CRYPTO_OPENSSL'],
  ...['SQLITE_EXTRA_INIT=sqlcipher_extra_init', 'SQLITE_EXTRA_SHUTDOWN=sqlcipher_extra_shutdown'],
];
/** Node ships OpenSSL's headers and exports its functions, so a C compiler is all that the build needs. */
const NODES_OPENSSL = [
  `-I${path.join(process.execPath, '../../include/node')}`,
  ...(process.platform === 'darwin' ? ['-undefined', 'dynamic_lookup'] : []),
];

function builtLibrary(): string {
  const library = path.join(DIST, `sqlcipher-${nodeRequire('expo-sqlite/package.json').version}.so`);
  if (!existsSync(library)) {
    mkdirSync(DIST, { recursive: true });
    const flags = ['-shared', '-fPIC', '-O0', '-w', ...DEFINES.map((name) => `-D${name}`), ...NODES_OPENSSL];
    execFileSync('cc', [...flags, SOURCE, '-lm', '-o', `${library}.part`]);
    renameSync(`${library}.part`, library);
  }
  return library;
}

const library = nodeRequire('koffi').load(builtLibrary());
const sqlite3 = {
  open: library.func('int exsqlite3_open(str, _Out_ void **)'),
  exec: library.func('int exsqlite3_exec(void *, str, void *, void *, void *)'),
  prepare: library.func('int exsqlite3_prepare_v2(void *, str, int, _Out_ void **, void *)'),
  bindText: library.func('int exsqlite3_bind_text(void *, int, str, int, intptr_t)'),
  step: library.func('int exsqlite3_step(void *)'),
  columnCount: library.func('int exsqlite3_column_count(void *)'),
  columnName: library.func('str exsqlite3_column_name(void *, int)'),
  columnType: library.func('int exsqlite3_column_type(void *, int)'),
  columnText: library.func('str exsqlite3_column_text(void *, int)'),
  finalize: library.func('int exsqlite3_finalize(void *)'),
  errmsg: library.func('str exsqlite3_errmsg(void *)'),
  close: library.func('int exsqlite3_close(void *)'),
};
const ROW = 100;
const NUMBER_TYPES = [1, 2];
const TO_THE_END = -1;
const COPY_IT = -1;

/** By connection, its file. */
const connections = new Map<unknown, string>();

export function openEncrypted(file: string): Sql {
  const opened = [null];
  sqlite3.open(file, opened);
  const [db] = opened;
  connections.set(db, file);
  sqlite3.exec(db, 'PRAGMA cipher_log_level = NONE', null, null, null);

  function check(code: number): void {
    if (code !== 0) throw new Error(`Error code ${code}: ${sqlite3.errmsg(db)}`);
  }

  function query<Row>(source: string, params: (string | null)[] = []): Row[] {
    const prepared = [null];
    check(sqlite3.prepare(db, source, TO_THE_END, prepared, null));
    const [statement] = prepared;
    params.forEach((value, index) => sqlite3.bindText(statement, index + 1, value, TO_THE_END, COPY_IT));
    const column = (_: unknown, index: number) => {
      const isNumber = NUMBER_TYPES.includes(sqlite3.columnType(statement, index));
      const text = sqlite3.columnText(statement, index);
      return [sqlite3.columnName(statement, index), isNumber ? Number(text) : text];
    };
    const rows: Row[] = [];
    while (sqlite3.step(statement) === ROW) {
      rows.push(Object.fromEntries(Array.from({ length: sqlite3.columnCount(statement) }, column)));
    }
    check(sqlite3.finalize(statement));
    return rows;
  }

  const whileOpen = async <Result>(work: () => Result): Promise<Result> =>
    connections.has(db) ? work() : new Promise<never>(() => {});
  return {
    execAsync: (source) => whileOpen(() => check(sqlite3.exec(db, source, null, null, null))),
    runAsync: (source, params) => whileOpen(() => query(source, params)),
    getAllAsync: <Row>(source: string, params?: string[]) => whileOpen(() => query<Row>(source, params)),
    closeAsync: () => whileOpen(() => void (connections.delete(db) && check(sqlite3.close(db)))),
  };
}

/** The app is killed: nothing is closed, so its write-ahead log stays on the disk. */
export const abandonConnections = (): void => connections.clear();

/** As on both phones, this removes the one file, and refuses while it is open. */
export function deleteEncrypted(file: string): void {
  if ([...connections.values()].includes(file)) throw new Error('Unable to delete a database that is currently open');
  rmSync(file);
}
