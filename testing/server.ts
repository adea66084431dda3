import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { existsSync } from 'node:fs';
import path from 'node:path';
import { SERVER_DIR, WEB_DIR } from '../scripts/lib/paths';

export const ADMIN_TOKEN = 'an-admin-token-for-tests-and-nothing-else';

export interface RunningServer {
  url: string;
  pid: number | undefined;
  /** All that it has printed so far. */
  output(): string;
  stop(signal?: NodeJS.Signals): Promise<void>;
}

/** Starts a server's script in a process of its own, on a free port, with none of this shell's settings. */
export async function startScript(
  file: string,
  settings: Record<string, string>,
  args: string[] = [],
): Promise<RunningServer> {
  const env: Record<string, string | undefined> = { PORT: '0', ...settings };
  const child = spawn(process.execPath, [file, ...args], { env: env as NodeJS.ProcessEnv });
  const closed = once(child, 'close');

  let output = '';
  const url = await new Promise<string>((resolve, reject) => {
    const read = (text: string): void => {
      output += text;
      const address = /http:\/\/[\w.]+:(\d+)/.exec(output);
      if (address) resolve(`http://127.0.0.1:${address[1]}`);
    };
    for (const stream of [child.stdout, child.stderr]) stream.setEncoding('utf8').on('data', read);
    closed.then(() => reject(new Error(`The server ended before it was ready:\n${output}`)), reject);
  });

  return {
    url,
    pid: child.pid,
    output: () => output,
    async stop(signal = 'SIGKILL') {
      child.kill(signal);
      await closed;
    },
  };
}

/** The built server, with the app if that is built too, an admin token and no rate limits. */
export function startServer(entry: 'main' | 'standIn', settings: Record<string, string>): Promise<RunningServer> {
  const defaults = { RATE_LIMITS: 'off', ADMIN_TOKEN, ...(existsSync(WEB_DIR) && { WEB_DIR }) };
  return startScript(path.join(SERVER_DIR, `${entry}.js`), { ...defaults, ...settings });
}

export const startStandIn = (): Promise<RunningServer> => startServer('standIn', {});
