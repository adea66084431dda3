import Database from 'better-sqlite3';

type Value = string | number | boolean | null | Uint8Array;
/** expo-sqlite takes its parameters one by one, as an array, or as an object keyed `$name`. */
type Params = Value[] | [Value[]] | [Record<string, Value>];

export interface TestDatabase {
  execAsync(sql: string): Promise<void>;
  runAsync(sql: string, ...params: Params): Promise<{ changes: number; lastInsertRowId: number }>;
  getAllAsync<Row>(sql: string, ...params: Params): Promise<Row[]>;
  getFirstAsync<Row>(sql: string, ...params: Params): Promise<Row | null>;
  withTransactionAsync(work: () => Promise<void>): Promise<void>;
  closeAsync(): Promise<void>;
}

function toBinding(value: unknown): unknown {
  if (typeof value === 'boolean') return BigInt(value);
  // better-sqlite3 binds every number as a real, where expo-sqlite binds a whole one as an integer.
  if (Number.isSafeInteger(value)) return BigInt(value as number);
  if (value === null || typeof value !== 'object' || ArrayBuffer.isView(value)) return value;
  return Object.fromEntries(Object.entries(value).map(([name, named]) => [name.slice(1), toBinding(named)]));
}

const bind = (params: Params): unknown[] => params.flat().map(toBinding);

/** A real SQLite database behind the part of expo-sqlite's API that the app uses. */
export function openTestDatabase(file = ':memory:'): TestDatabase {
  const database = new Database(file);
  // SQLite's own default, which a phone has; better-sqlite3 turns the checks on.
  database.pragma('foreign_keys = OFF');

  function rows<Row>(sql: string, params: Params): Row[] {
    const statement = database.prepare<unknown[], Row>(sql);
    if (statement.reader) return statement.all(...bind(params)).map((row) => ({ ...row }));
    statement.run(...bind(params));
    return [];
  }

  return {
    execAsync: async (sql) => void database.exec(sql),
    async runAsync(sql, ...params) {
      const { changes, lastInsertRowid } = database.prepare(sql).run(...bind(params));
      return { changes, lastInsertRowId: Number(lastInsertRowid) };
    },
    getAllAsync: async <Row>(sql: string, ...params: Params) => rows<Row>(sql, params),
    getFirstAsync: async <Row>(sql: string, ...params: Params) => rows<Row>(sql, params)[0] ?? null,
    async withTransactionAsync(work) {
      try {
        database.exec('BEGIN');
        await work();
        database.exec('COMMIT');
      } catch (error) {
        database.exec('ROLLBACK');
        throw error;
      }
    },
    closeAsync: async () => void database.close(),
  };
}
