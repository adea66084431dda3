import { existsSync } from 'node:fs';
import { WEB_DIR } from '../lib/paths';
import { runSource } from '../lib/tools';

export async function main(): Promise<void> {
  if (existsSync(WEB_DIR)) process.env.WEB_DIR ??= WEB_DIR;
  runSource('server/standIn.ts');
}
