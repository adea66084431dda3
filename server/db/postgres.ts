import { PostgresDialect, type Dialect } from 'kysely';
import { Pool } from 'pg';

import type { ServerOptions } from '../settings';

const POOL_SIZE = 16;

export function postgresDialect(connectionString: string, log: ServerOptions['log']): Dialect {
  const pool = new Pool({ connectionString, max: POOL_SIZE, connectionTimeoutMillis: 10_000 });
  // Unheard, a dropped connection would end the process. The pool replaces it.
  pool.on('connect', (client) => client.on('error', () => {}));
  pool.on('error', () => log?.('A database connection was lost.'));
  return new PostgresDialect({ pool });
}
