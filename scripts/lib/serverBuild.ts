import { createRequire } from 'node:module';
import path from 'node:path';
import { build } from 'esbuild';
import { dependencies } from '../../package.json';
import { DIST, ROOT, SERVER_DIR } from './paths';

type Entry = 'main' | 'standIn' | 'app';

/** Bundles each entry into one file that needs only the package's native `dependencies`, beside the desk and the picture program. */
async function bundleInto(outdir: string, entries: Entry[]): Promise<void> {
  await build({
    absWorkingDir: ROOT,
    entryPoints: [...entries.map((entry) => `server/${entry}.ts`), 'server/avatar/squareApart.js'],
    entryNames: '[name]',
    outdir,
    bundle: true,
    platform: 'node',
    target: 'node20',
    external: [...Object.keys(dependencies), 'pg-native'],
    logLevel: 'error',
  });
  await build({
    absWorkingDir: ROOT,
    entryPoints: ['desk/index.html', 'desk/desk.css', 'desk/main.ts'],
    outdir: path.join(outdir, 'desk'),
    loader: { '.html': 'copy' },
    bundle: true,
    target: 'es2022',
    logLevel: 'error',
  });
}

export const buildServer = (): Promise<void> => bundleInto(SERVER_DIR, ['main', 'standIn', 'app']);

/** Runs a fresh bundle in this process, so that a signal meant for it reaches it. Tests may be using the usual one. */
export async function runServer(entry: Entry, args: string[] = []): Promise<void> {
  const folder = path.join(DIST, 'running');
  await bundleInto(folder, [entry]);
  process.argv.splice(2, Infinity, ...args);
  createRequire(__filename)(path.join(folder, `${entry}.js`));
}
