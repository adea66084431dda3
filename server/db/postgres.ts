import type { Socket } from 'node:net';

import { CompiledQuery, PostgresDialect, type Dialect } from 'kysely';
import { Pool, type Client, type PoolClient } from 'pg';

import type { ServerOptions } from '../settings';

const POOL_SIZE = 16;
/** A wait for a connection and then a stalled statement still end inside the 15 seconds that the app waits. */
const TIMEOUT_MS = 5000;
/** Lets PostgreSQL's own cancellation come first, which keeps the connection. */
const SILENCE_FACTOR = 1.2;

const socketOf = (client: PoolClient): Socket => (client as unknown as Client).connection.stream as Socket;

export function postgresDialect(connectionString: string, { log, statementMs = TIMEOUT_MS }: ServerOptions): Dialect {
  const pool = new Pool({ connectionString, max: POOL_SIZE, connectionTimeoutMillis: statementMs || TIMEOUT_MS });
  pool.on('connect', (client) => {
    // Unheard, a dropped connection would end the process. The pool replaces it.
    client.on('error', () => {});
    // A stalled server cancels nothing, and pg's `query_timeout` would put an open transaction back in the pool.
    socketOf(client).on('timeout', () => socketOf(client).destroy());
  });
  pool.on('acquire', (client) => socketOf(client).setTimeout(statementMs * SILENCE_FACTOR));
  pool.on('release', (_error, client) => socketOf(client).setTimeout(0));
  pool.on('error', () => log?.('A database connection was lost.'));

  // The second frees the locks of a transaction whose process has gone silent.
  const limits = `set statement_timeout = ${statementMs}; set idle_in_transaction_session_timeout = ${2 * statementMs}`;
  return new PostgresDialect({
    pool,
    onCreateConnection: async (connection) => void (await connection.executeQuery(CompiledQuery.raw(limits))),
  });
}
