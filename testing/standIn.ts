import { existsSync } from 'node:fs';
import path from 'node:path';
import type { FastifyInstance } from 'fastify';
import { SERVER_DIR, WEB_DIR } from '../scripts/lib/paths';
import type { ServerOptions } from '../server/settings';
import { nodeRequire } from './nodeRequire';
import { ADMIN_TOKEN, type RunningServer } from './server';

/** A new, empty stand-in inside the test's worker, which loads the server's code once and not for every test. */
export async function hostStandIn(): Promise<RunningServer> {
  const { buildServer } = nodeRequire(path.join(SERVER_DIR, 'app.js'));
  const lines: string[] = [];
  const app: FastifyInstance = await buildServer({
    standIn: true,
    rateLimits: false,
    adminToken: ADMIN_TOKEN,
    deskDir: path.join(SERVER_DIR, 'desk'),
    webDir: existsSync(WEB_DIR) ? WEB_DIR : undefined,
    log: (line) => lines.push(line),
  } satisfies ServerOptions);
  return {
    url: await app.listen({ host: '127.0.0.1', port: 0 }),
    pid: process.pid,
    output: () => lines.join('\n'),
    async stop() {
      app.server.close().closeAllConnections();
      await app.close();
    },
  };
}
