import { availableParallelism } from 'node:os';
import { defineConfig } from '@playwright/test';
import { launchOptions, PHONE } from './scripts/lib/browser';

/** A test's page closes before optimised code has paid for its compiling. */
const NO_OPTIMISING = '--js-flags=--max-lazy --no-opt --no-maglev';

export default defineConfig({
  testDir: 'e2e',
  globalSetup: './e2e/support/globalSetup.ts',
  fullyParallel: true,
  workers: Math.max(2, availableParallelism() - 1),
  timeout: 90_000,
  expect: { timeout: 10_000 },
  reporter: 'list',
  use: { ...PHONE, launchOptions: launchOptions(NO_OPTIMISING), actionTimeout: 15_000, screenshot: 'only-on-failure' },
});
