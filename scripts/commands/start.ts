import { WEB_DIR } from '../lib/paths';
import { buildWeb } from '../lib/webBuild';
import { main as serve } from './server';

export async function main(): Promise<void> {
  await buildWeb();
  process.env.WEB_DIR = WEB_DIR;
  await serve();
}
