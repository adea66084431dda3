import { availableParallelism } from 'node:os';
import path from 'node:path';
import { DIST } from '../lib/paths';
import { testDatabaseUrl } from '../lib/postgres';
import { readToolWhenIdle, runTool } from '../lib/tools';
import { buildWeb } from '../lib/webBuild';

const TYPESCRIPT_PROJECTS = ['.', 'server', 'scripts'];

const STAGES = {
  lint: () => readToolWhenIdle('eslint', ['.', '--max-warnings=0']),

  async types(): Promise<void> {
    // Generates the types of the routes.
    await readToolWhenIdle('expo', ['customize', 'tsconfig.json']);
    for (const project of TYPESCRIPT_PROJECTS) await readToolWhenIdle('tsc', ['--noEmit', '--project', project]);
  },

  async jest(): Promise<void> {
    const url = await testDatabaseUrl();
    if (!url) console.log('PostgreSQL is not installed, so the API is tested on SQLite alone.');
    // A third of their time goes on waiting, so two cores have room for three.
    await runTool('jest', [`--maxWorkers=${Math.max(3, availableParallelism() - 1)}`], { TEST_DATABASE_URL: url });
  },

  web: buildWeb,

  phones: () =>
    readToolWhenIdle('expo', [
      ...['export', '--platform', 'ios', '--platform', 'android', '--output-dir', path.join(DIST, 'phones')],
      // React Native ships no Hermes compiler for Linux on Arm.
      ...(process.platform === 'linux' && process.arch === 'arm64' ? ['--no-bytecode'] : []),
    ]),

  browser: () => runTool('playwright', ['test', '--forbid-only']),
};
type Stage = keyof typeof STAGES;

/** The lanes run side by side. The first holds the tests that wait on a clock, and the others take what time it leaves. */
const LANES: Stage[][] = [['web', 'jest', 'browser'], ['phones'], ['types', 'lint']];

async function runStage(stage: Stage): Promise<{ line: string; passed: boolean }> {
  console.log(`Running ${stage}…`);
  const start = Date.now();
  const passed = await STAGES[stage]().then(
    () => true,
    (error: Error) => {
      console.error(error.message);
      return false;
    },
  );
  return { passed, line: `${passed ? 'passed' : 'FAILED'}  ${stage} (${Math.round((Date.now() - start) / 1000)} s)` };
}

/** Runs the named stages, or all of them. A failure stops no other stage. */
export async function main(names: string[]): Promise<void> {
  const unknown = names.find((name) => !(name in STAGES));
  if (unknown) throw new Error(`There is no stage "${unknown}". Choose from: ${Object.keys(STAGES).join(', ')}.`);

  const results: Awaited<ReturnType<typeof runStage>>[] = [];
  const runLane = async (lane: Stage[]): Promise<void> => {
    for (const stage of lane) if (names.length === 0 || names.includes(stage)) results.push(await runStage(stage));
  };
  await Promise.all(LANES.map(runLane));

  console.log(`\n${results.map(({ line }) => line).join('\n')}`);
  if (results.some(({ passed }) => !passed)) process.exitCode = 1;
}
