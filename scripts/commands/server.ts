import { runSource } from '../lib/tools';

export async function main(): Promise<void> {
  runSource('server/main.ts');
}
