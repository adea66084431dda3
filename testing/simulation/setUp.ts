/** For Node tests: the app's own replica and HTTP client against a server in this process. All is closed after each test. */
import { randomUUID } from 'node:crypto';

import { buildServer } from '../../server/app';
import type { ServerOptions } from '../../server/settings';
import { clientOf, type Call } from '../../server/testing/client';
import { ApiError, checkedAnswer, type ApiClient } from '../../src/api/client';
import { openReplica } from '../../src/replica/replica';
import { ADMIN_TOKEN } from '../server';
import { openTestDatabase } from '../sqlite';

export const cleanups: (() => unknown)[] = [];
afterEach(async () => {
  for (const cleanup of cleanups.splice(0).reverse()) await cleanup();
});

export async function serve(options: ServerOptions = {}) {
  const server = await buildServer({ standIn: true, adminToken: ADMIN_TOKEN, ...options });
  cleanups.push(() => server.close());
  const address = await server.listen({ host: '127.0.0.1', port: 0 });
  return { server, address, admin: clientOf(server, ADMIN_TOKEN) };
}

export function aReplica(now = () => new Date().toISOString(), sql = openTestDatabase()) {
  return openReplica(sql, { now, today: () => now().slice(0, 10), newId: randomUUID });
}

/** The app's checks of an answer, over a call that a test can stand between. */
export function apiOver(call: Call): ApiClient {
  return async (path, { method = 'GET', body, headers } = {}) => {
    const answer = await call(`${method} ${path}`, body, headers);
    if (answer.status >= 300) throw new ApiError(answer.body.error);
    return checkedAnswer(`${method} ${path}`, answer.body) as never;
  };
}
