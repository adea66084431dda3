import type { FastifyInstance } from 'fastify';

import { ADMIN_TOKEN } from '../../testing/server';
import { buildServer } from '../app';
import type { ServerOptions } from '../settings';
import { clientOf, type Call } from './client';
import { scratchDatabase, type Engine, type ScratchDatabase } from './databases';
import { makeMember, type TestMember } from './members';

export function describeEngines(suite: (engine: Engine) => void): void {
  describe('on SQLite', () => suite('SQLite'));
  if (process.env.TEST_DATABASE_URL) describe('on PostgreSQL', () => suite('PostgreSQL'));
  else test.todo('on PostgreSQL, which is absent: TEST_DATABASE_URL is not set');
}

/** For what the server does after it has answered. */
export async function eventually(expectation: () => unknown): Promise<void> {
  for (let tries = 500; ; tries--) {
    try {
      return void (await expectation());
    } catch (error) {
      if (tries === 0) throw error;
      await new Promise((resolve) => setTimeout(resolve, 10));
    }
  }
}

interface TestServer {
  app: FastifyInstance;
  database: ScratchDatabase;
  /** Calls with no token. */
  call: Call;
  admin: Call;
  log: string[];
  member(email?: string): Promise<TestMember>;
  setNow(now: string | number | null): Promise<unknown>;
}

/** Turns a success that the API's document does not describe into a 500. */
async function holdAnswersToDocument(app: FastifyInstance): Promise<void> {
  app.addHook('onSend', async (request, reply, payload) => {
    if (reply.statusCode === 200 && typeof payload === 'string') {
      request.routeOptions.schema?.answer?.validateSync(JSON.parse(payload), { strict: true });
    }
    return payload;
  });
}

/** A stand-in in this process for the enclosing `describe`, with rate limits off and its clock reset after each test. */
export function useServer(engine: Engine, options: ServerOptions = {}): TestServer {
  const server = { log: [] as string[] } as TestServer;
  server.member = (email) => makeMember(server.app, email);
  server.setNow = (now) => server.call('PUT /stand-in', { now: now && new Date(now).toISOString() });

  beforeAll(async () => {
    server.database = await scratchDatabase(engine);
    server.app = await buildServer({
      standIn: true,
      rateLimits: false,
      adminToken: ADMIN_TOKEN,
      log: (line) => server.log.push(line),
      beforeRoutes: holdAnswersToDocument,
      ...server.database.options,
      ...options,
    });
    server.call = clientOf(server.app);
    server.admin = clientOf(server.app, ADMIN_TOKEN);
  });
  afterEach(() => server.setNow(null));
  afterAll(async () => {
    await server.app.close();
    await server.database.drop();
  });
  return server;
}
