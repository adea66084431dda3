import type { AddressInfo } from 'node:net';
import { join } from 'node:path';

import { buildServer } from './app';
import { readSettings, type ServerOptions } from './settings';

const GRACE_MS = 5000;

async function start(overrides: ServerOptions): Promise<void> {
  const { host, port, ...options } = readSettings(process.env);
  const app = await buildServer({ ...options, deskDir: join(__dirname, 'desk'), log: console.log, ...overrides });
  for (const signal of ['SIGINT', 'SIGTERM']) {
    process.on(signal, () => {
      void app.close();
      // A browser's spare connection would otherwise hold the process for over a minute.
      setTimeout(() => app.server.closeAllConnections(), GRACE_MS).unref();
    });
  }
  // Every open app reconnects after a restart, and Node's own queue holds only 511.
  await app.listen({ host, port, backlog: 4096 });

  const address = `http://${host.includes(':') ? `[${host}]` : host}:${(app.server.address() as AddressInfo).port}`;
  console.log(`${overrides.standIn ? 'The stand-in' : 'Breast Health'} is running at ${address}`);
  const key = options.adminToken
    ? 'It asks for the ADMIN_TOKEN.'
    : 'To open it, start again with ADMIN_TOKEN set to a long secret, and type that in.';
  console.log(`The claim desk for rewards is at ${address}/desk\n  ${key}`);
}

/** Runs a server with the environment's settings until a signal stops it. */
export function run(overrides: ServerOptions = {}): void {
  start(overrides).catch((error: NodeJS.ErrnoException) => {
    const cause =
      error.code === 'EADDRINUSE' ? 'the port is in use. Set PORT to another.' : error.message || error.code;
    console.error(`The server could not start: ${cause}`);
    process.exit(1);
  });
}
