import { createHash } from 'node:crypto';
import { existsSync, readdirSync, readFileSync, renameSync, rmSync, statSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { brotliCompressSync, constants, gzipSync } from 'node:zlib';
import { DIST, ROOT, WEB_DIR } from './paths';
import { readTool } from './tools';

const SOURCES = [
  ...['index.ts', 'app', 'src', 'assets', 'public', 'scripts/metro'],
  ...['app.config.ts', 'babel.config.js', 'metro.config.js', 'package.json', 'package-lock.json'],
];
const FINGERPRINT_FILE = path.join(DIST, 'web.fingerprint');
const COMPRESSIBLE = /\.(js|css|wasm|ttf)$/;
/** The highest quality takes many seconds for little gain. */
const BROTLI_QUALITY = 5;

function filesIn(place: string): string[] {
  if (!existsSync(place)) return [];
  if (!statSync(place).isDirectory()) return [place];
  return readdirSync(place)
    .sort()
    .flatMap((name) => filesIn(path.join(place, name)));
}

function sourceFingerprint(): string {
  const hash = createHash('sha256').update(process.env.EXPO_PUBLIC_SENTRY_DSN ?? '');
  for (const file of SOURCES.flatMap((source) => filesIn(path.join(ROOT, source)))) {
    if (!/\.test\.tsx?$/.test(file)) hash.update(path.relative(ROOT, file)).update(readFileSync(file));
  }
  return hash.digest('hex');
}

function precompress(folder: string): void {
  for (const file of filesIn(folder).filter((name) => COMPRESSIBLE.test(name))) {
    const content = readFileSync(file);
    const params = { [constants.BROTLI_PARAM_QUALITY]: BROTLI_QUALITY };
    writeFileSync(`${file}.br`, brotliCompressSync(content, { params }));
    writeFileSync(`${file}.gz`, gzipSync(content));
  }
}

/** Exports the app for a browser into dist/web, unless that already holds these sources. */
export async function buildWeb(): Promise<void> {
  const fingerprint = sourceFingerprint();
  const built = existsSync(WEB_DIR) && existsSync(FINGERPRINT_FILE) && readFileSync(FINGERPRINT_FILE, 'utf8');
  if (built === fingerprint) return;

  console.log('Building the app for a browser. The first time takes a few minutes…');
  const staging = path.join(DIST, 'web.next');
  // This build is served by the API that it calls, so it takes no server address, not even one from a .env file.
  await readTool('expo', ['export', '--platform', 'web', '--output-dir', staging], {
    EXPO_PUBLIC_API_URL: undefined,
    EXPO_NO_DOTENV: '1',
  });
  precompress(staging);
  rmSync(WEB_DIR, { recursive: true, force: true });
  renameSync(staging, WEB_DIR);
  writeFileSync(FINGERPRINT_FILE, fingerprint);
}
