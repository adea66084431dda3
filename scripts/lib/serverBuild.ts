import { build } from 'esbuild';
import { dependencies } from '../../package.json';
import { ROOT, SERVER_DIR } from './paths';

/** Bundles the server and its stand-in, each into one file that needs only the package's native `dependencies`. */
export async function buildServer(): Promise<void> {
  await build({
    absWorkingDir: ROOT,
    entryPoints: ['server/main.ts', 'server/standIn.ts'],
    outdir: SERVER_DIR,
    bundle: true,
    platform: 'node',
    target: 'node20',
    external: [...Object.keys(dependencies), 'pg-native'],
    logLevel: 'error',
  });
}
