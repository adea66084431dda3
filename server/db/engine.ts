import { PostgresAdapter } from 'kysely';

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
