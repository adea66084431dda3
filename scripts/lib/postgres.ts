import { execFileSync } from 'node:child_process';
import { once } from 'node:events';
import { chownSync, existsSync, mkdtempSync, readdirSync, realpathSync, rmSync } from 'node:fs';
import { createServer, type AddressInfo } from 'node:net';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { findProgram } from './programs';

/** Debian and Ubuntu keep the server's programs off PATH, in a folder for each version. */
const DEBIAN_VERSIONS = '/usr/lib/postgresql';

function findBinaries(): string | undefined {
  const versions = existsSync(DEBIAN_VERSIONS) ? readdirSync(DEBIAN_VERSIONS).reverse() : [];
  const initdb = findProgram(
    'initdb',
    versions.map((version) => path.join(DEBIAN_VERSIONS, version, 'bin')),
  );
  return initdb && path.dirname(realpathSync(initdb));
}

/** PostgreSQL refuses to run as root. */
function unprivilegedUser(): { uid: number; gid: number } | undefined {
  if (process.getuid?.() !== 0) return undefined;
  const id = (flag: string): number => Number(execFileSync('id', [flag, 'nobody'], { encoding: 'utf8' }));
  return { uid: id('-u'), gid: id('-g') };
}

async function freePort(): Promise<number> {
  const listener = createServer().listen(0, '127.0.0.1');
  await once(listener, 'listening');
  const { port } = listener.address() as AddressInfo;
  await once(listener.close(), 'close');
  return port;
}

/**
 * A superuser's URL: TEST_DATABASE_URL, or else that of a throwaway server that lasts as long as this process.
 * Undefined when PostgreSQL is not installed.
 */
export async function testDatabaseUrl(): Promise<string | undefined> {
  if (process.env.TEST_DATABASE_URL) return process.env.TEST_DATABASE_URL;
  const binaries = findBinaries();
  if (!binaries) return undefined;

  const folder = mkdtempSync(path.join(tmpdir(), 'breast-health-postgres-'));
  const user = unprivilegedUser();
  if (user) chownSync(folder, user.uid, user.gid);
  const run = (program: string, ...args: string[]): void =>
    void execFileSync(path.join(binaries, program), ['-D', folder, ...args], { cwd: folder, stdio: 'pipe', ...user });

  const port = await freePort();
  run('initdb', '--username=postgres', '--auth=trust', '--encoding=UTF8', '--no-locale', '--no-sync');
  run('pg_ctl', '--wait', '--log=log', `--options=-h 127.0.0.1 -p ${port} -k ""`, 'start');
  process.on('exit', () => {
    run('pg_ctl', '--mode=immediate', 'stop');
    rmSync(folder, { recursive: true, force: true });
  });
  for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => process.exit(1));
  return `postgres://postgres@127.0.0.1:${port}/postgres`;
}
