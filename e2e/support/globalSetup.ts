import { main as build } from '../../scripts/commands/build';
import { installBrowserIfNeeded } from '../../scripts/lib/browser';

export default async function globalSetup(): Promise<void> {
  await Promise.all([build(), installBrowserIfNeeded()]);
}
