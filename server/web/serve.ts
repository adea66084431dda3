import { existsSync } from 'node:fs';
import { join, resolve } from 'node:path';

import helmet from '@fastify/helmet';
import fastifyStatic from '@fastify/static';
import type { FastifyInstance } from 'fastify';

import { answerNotFound } from '../http/errors';

const SELF = "'self'";

/** Only this host, but for videos that the back office publishes elsewhere. */
const CONTENT_POLICY = {
  defaultSrc: [SELF],
  // SQLite runs as WebAssembly in a worker.
  scriptSrc: [SELF, "'wasm-unsafe-eval'"],
  workerSrc: [SELF, 'blob:'],
  // react-native-web writes its styles into the page.
  styleSrc: [SELF, "'unsafe-inline'"],
  imgSrc: [SELF, 'data:', 'blob:'],
  fontSrc: [SELF, 'data:'],
  connectSrc: [SELF, 'data:', 'blob:'],
  mediaSrc: [SELF, 'blob:', 'https:', 'http://127.0.0.1:*', 'http://localhost:*'],
  // The report is printed from a frame.
  frameSrc: [SELF, 'blob:'],
  frameAncestors: [SELF],
  objectSrc: ["'none'"],
  baseUri: [SELF],
  formAction: [SELF],
};

const HASHED_NAME = /[.-][0-9a-f]{32}[.@][^/\\]*$/;
const API_OR_FILE = /^\/api([/?]|$)|^[^?]*\.\w+(\?|$)/;

/** Serves an exported web app. A path with no file extension is one of its pages. */
export async function serveWebApp(
  app: FastifyInstance,
  { root, sentryDsn }: { root: string; sentryDsn?: string },
): Promise<void> {
  if (!existsSync(join(root, 'index.html'))) throw new Error(`WEB_DIR has no index.html: ${root}`);

  const connectSrc = [...CONTENT_POLICY.connectSrc, ...(sentryDsn ? [new URL(sentryDsn).origin] : [])];
  // What needs or forces HTTPS is left to the proxy, so that plain HTTP works on a home network.
  await app.register(helmet, {
    contentSecurityPolicy: { useDefaults: false, directives: { ...CONTENT_POLICY, connectSrc } },
    strictTransportSecurity: false,
    crossOriginOpenerPolicy: false,
    originAgentCluster: false,
  });
  await app.register(fastifyStatic, {
    root: resolve(root),
    preCompressed: true,
    dotfiles: 'ignore',
    setHeaders: (reply, path) =>
      reply.header('cache-control', HASHED_NAME.test(path) ? 'public, max-age=31536000, immutable' : 'no-cache'),
  });

  app.setNotFoundHandler((request, reply) => {
    const isPage = ['GET', 'HEAD'].includes(request.method) && !API_OR_FILE.test(request.url);
    if (isPage) reply.sendFile('index.html');
    else answerNotFound(request, reply);
  });
}
