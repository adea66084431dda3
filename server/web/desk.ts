import fastifyStatic from '@fastify/static';
import type { FastifyInstance } from 'fastify';

const HEADERS = {
  'content-security-policy':
    "default-src 'self'; img-src data:; base-uri 'none'; form-action 'none'; frame-ancestors 'none'; require-trusted-types-for 'script'",
  'x-content-type-options': 'nosniff',
  'cache-control': 'no-cache',
};

/** Serves the built claim desk. The page holds no data: all that it shows comes from the admin API, for the token. */
export async function serveDesk(app: FastifyInstance, { root }: { root: string }): Promise<void> {
  await app.register(fastifyStatic, { root, prefix: '/desk/', setHeaders: (reply) => reply.headers(HEADERS) });
  app.get('/desk', (_request, reply) => reply.sendFile('index.html'));
}
