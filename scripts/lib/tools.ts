import { spawn, type ChildProcess, type SpawnOptions } from 'node:child_process';
import { once } from 'node:events';
import { constants, setPriority } from 'node:os';
import path from 'node:path';
import { ROOT } from './paths';

const ENTRIES = {
  eslint: 'eslint/bin/eslint.js',
  expo: 'expo/bin/cli',
  jest: 'jest/bin/jest.js',
  playwright: '@playwright/test/cli.js',
  tsc: 'typescript/bin/tsc',
  tsx: 'tsx/dist/cli.mjs',
};

export type Tool = keyof typeof ENTRIES;
export type Settings = Record<string, string | undefined>;

/** Expo's commands need none of its hosted services. */
const EXPO_ALONE = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };

/**
 * These tools make much short-lived garbage and run most code only briefly, so V8 is told to collect and to optimise
 * later. That saves them about a fifth of their processor time.
 */
const V8_FLAGS = [
  '--min-semi-space-size=64',
  '--max-semi-space-size=128',
  '--no-allocation-site-pretenuring',
  '--single-threaded-gc',
  // Later versions of Node refuse this one.
  ...(process.version.startsWith('v20.') ? ['--interrupt-budget=2000000'] : []),
];

const OUT_OF_SIGHT: SpawnOptions['stdio'] = ['ignore', 'pipe', 'pipe'];

function startTool(
  tool: Tool,
  args: string[],
  settings: Settings = {},
  stdio: SpawnOptions['stdio'] = 'inherit',
): ChildProcess {
  const entry = path.join(ROOT, 'node_modules', ENTRIES[tool]);
  const env = { ...process.env, ...EXPO_ALONE, ...settings };
  return spawn(process.execPath, [...V8_FLAGS, entry, ...args], { cwd: ROOT, env, stdio });
}

/** Runs a tool in the terminal, and rejects if it fails. */
export async function runTool(tool: Tool, args: string[], settings?: Settings): Promise<void> {
  const [code] = await once(startTool(tool, args, settings), 'close');
  if (code !== 0) throw new Error(`${tool} ${args.join(' ')} failed.`);
}

async function outputOf(child: ChildProcess, command: string): Promise<string> {
  let output = '';
  for (const stream of [child.stdout, child.stderr]) stream?.setEncoding('utf8').on('data', (text) => (output += text));
  const [code] = await once(child, 'close');
  if (code !== 0) throw new Error(`${output}\n${command} failed.`);
  return output;
}

/** Runs a tool out of sight and gives what it printed. If it fails, the error holds all of its output. */
export function readTool(tool: Tool, args: string[], settings?: Settings): Promise<string> {
  return outputOf(startTool(tool, args, settings, OUT_OF_SIGHT), [tool, ...args].join(' '));
}

/** As `readTool`, but on processor time that nothing else wants. */
export function readToolWhenIdle(tool: Tool, args: string[]): Promise<string> {
  const child = startTool(tool, args, {}, OUT_OF_SIGHT);
  if (child.pid) setPriority(child.pid, constants.priority.PRIORITY_LOW);
  return outputOf(child, [tool, ...args].join(' '));
}
