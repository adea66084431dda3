import { existsSync } from 'node:fs';
import { WEB_DIR } from '../lib/paths';
import { runServer } from '../lib/serverBuild';

export async function main(): Promise<void> {
  if (existsSync(WEB_DIR)) process.env.WEB_DIR ??= WEB_DIR;
  await runServer('standIn');
}
