import Database from 'better-sqlite3';

import type { Sql } from '../src/db/sql';

/** A real SQLite database behind the part of expo-sqlite's API that the app uses. */
export function openTestDatabase(file = ':memory:'): Sql {
  const database = new Database(file);
  return {
    execAsync: async (source) => void database.exec(source),
    runAsync: async (source, params) => database.prepare(source).run(...params),
    getAllAsync: async <Row>(source: string) => database.prepare<[], Row>(source).all(),
    closeAsync: async () => void database.close(),
  };
}
