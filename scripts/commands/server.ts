import { runServer } from '../lib/serverBuild';

export async function main(args?: string[]): Promise<void> {
  await runServer('main', args);
}
