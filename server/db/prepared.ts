/** The few statements of the usual sync are written out, and PostgreSQL plans each once per connection. */
import { CompiledQuery, type QueryResult } from 'kysely';

import { isPostgres } from './engine';
import type { Database } from './tables';

const names = new Map<string, string>();

/** Undefined for a statement that Kysely built. */
export function statementName(text: string): string | undefined {
  return names.get(text);
}

type Statement<Row> = (db: Database, parameters: unknown[]) => Promise<QueryResult<Row>>;

/** `text` has a `?` for each parameter. */
export function statement<Row>(text: string): Statement<Row> {
  let count = 0;
  const numbered = text.replaceAll('?', () => `$${++count}`);
  if (!names.has(numbered)) names.set(numbered, `statement${names.size}`);
  return (db, parameters) => db.executeQuery(CompiledQuery.raw(isPostgres(db) ? numbered : text, parameters));
}
