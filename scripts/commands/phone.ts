import { networkInterfaces } from 'node:os';
import { runTool } from '../lib/tools';
import { main as serve } from './server';

const API_PORT = '3000';

function addressOnNetwork(): string {
  const found = Object.values(networkInterfaces())
    .flat()
    .find((address) => address?.family === 'IPv4' && !address.internal);
  if (!found) throw new Error('This computer is on no network that a phone could join. Connect it, or set HOST.');
  return found.address;
}

export async function main(args: string[]): Promise<void> {
  const host = (process.env.HOST ??= addressOnNetwork());
  const port = (process.env.PORT ??= API_PORT);
  const phoneHost = host === '0.0.0.0' ? addressOnNetwork() : host;
  await serve();
  await runTool('expo', ['start', ...args], {
    EXPO_PUBLIC_API_URL: process.env.EXPO_PUBLIC_API_URL ?? `http://${phoneHost}:${port}`,
    PORT: undefined,
    REACT_NATIVE_PACKAGER_HOSTNAME: phoneHost,
  }).finally(() => process.kill(process.pid, 'SIGTERM'));
}
