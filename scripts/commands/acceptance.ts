import { runTool } from '../lib/tools';

export async function main(args: string[]): Promise<void> {
  await runTool('playwright', ['test', '--grep', 'acceptance \\d+:', ...args]);
}
