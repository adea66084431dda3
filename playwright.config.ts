import { availableParallelism } from 'node:os';
import { defineConfig } from '@playwright/test';
import { launchOptions, PHONE } from './scripts/lib/browser';

export default defineConfig({
  testDir: 'e2e',
  globalSetup: './e2e/support/globalSetup.ts',
  fullyParallel: true,
  workers: Math.max(2, availableParallelism() - 1),
  timeout: 90_000,
  expect: { timeout: 10_000 },
  reporter: 'list',
  use: { ...PHONE, launchOptions: launchOptions(), actionTimeout: 15_000, screenshot: 'only-on-failure' },
});
