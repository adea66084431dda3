import { runServer } from '../lib/serverBuild';

export async function main(): Promise<void> {
  await runServer('main');
}
