import { PostgresDialect, type Dialect } from 'kysely';
import { Client, Pool } from 'pg';

import type { ServerOptions } from '../settings';
import { statementName } from './prepared';

const POOL_SIZE = 16;

/** Kysely sends only a statement's text, so the name that makes PostgreSQL keep its plan is added here. */
class PreparingClient extends Client {
  override query = ((text: string, values: unknown[]) =>
    super.query({ name: statementName(text), text, values })) as Client['query'];
}

export function postgresDialect(connectionString: string, log: ServerOptions['log']): Dialect {
  const pool = new Pool({ connectionString, Client: PreparingClient, max: POOL_SIZE, connectionTimeoutMillis: 10_000 });
  // Unheard, a dropped connection would end the process. The pool replaces it.
  pool.on('connect', (client) => client.on('error', () => {}));
  pool.on('error', () => log?.('A database connection was lost.'));
  return new PostgresDialect({ pool });
}
