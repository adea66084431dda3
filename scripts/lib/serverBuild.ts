import { createRequire } from 'node:module';
import path from 'node:path';
import { build } from 'esbuild';
import { dependencies } from '../../package.json';
import { DIST, ROOT, SERVER_DIR } from './paths';

/** Bundles the server and its stand-in, each into one file that needs only the package's native `dependencies`. */
async function bundleInto(outdir: string): Promise<void> {
  await build({
    absWorkingDir: ROOT,
    entryPoints: ['server/main.ts', 'server/standIn.ts'],
    outdir,
    bundle: true,
    platform: 'node',
    target: 'node20',
    external: [...Object.keys(dependencies), 'pg-native'],
    logLevel: 'error',
  });
}

export const buildServer = (): Promise<void> => bundleInto(SERVER_DIR);

/** Runs a fresh bundle in this process, so that a signal meant for it reaches it. Tests may be using the usual one. */
export async function runServer(entry: 'main' | 'standIn'): Promise<void> {
  const folder = path.join(DIST, 'running');
  await bundleInto(folder);
  createRequire(__filename)(path.join(folder, `${entry}.js`));
}
