import { availableParallelism } from 'node:os';
import { defineConfig } from '@playwright/test';
import { launchOptions, lightLaunchOptions, PHONE } from './scripts/lib/browser';

const NEEDS_FULL_BROWSER = /notification/;

export default defineConfig({
  testDir: 'e2e',
  globalSetup: './e2e/support/globalSetup.ts',
  fullyParallel: true,
  workers: Math.max(2, availableParallelism() - 1),
  timeout: 90_000,
  expect: { timeout: 10_000 },
  reporter: 'list',
  // The server's bundle needs no compiling, which would take each worker many seconds.
  build: { external: ['**/dist/**'] },
  use: { ...PHONE, actionTimeout: 15_000, screenshot: 'only-on-failure' },
  projects: [
    { grepInvert: NEEDS_FULL_BROWSER, use: { launchOptions: lightLaunchOptions() } },
    { grep: NEEDS_FULL_BROWSER, use: { launchOptions: launchOptions() } },
  ],
});
