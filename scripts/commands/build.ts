import { buildServer } from '../lib/serverBuild';
import { buildWeb } from '../lib/webBuild';

export async function main(): Promise<void> {
  await Promise.all([buildWeb(), buildServer()]);
}
