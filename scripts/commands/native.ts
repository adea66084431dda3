import { readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { ROOT } from '../lib/paths';
import { runTool } from '../lib/tools';

/** Generates the android/ and ios/ projects from app.config.ts. */
export async function main(args: string[]): Promise<void> {
  // Prebuild copies Expo's packages into `dependencies`, which here lists only what the installed server needs.
  const manifest = path.join(ROOT, 'package.json');
  const before = readFileSync(manifest);
  await runTool('expo', ['prebuild', '--no-install', ...args]).finally(() => writeFileSync(manifest, before));
}
