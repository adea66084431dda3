import { existsSync } from 'node:fs';
import { chromium, type LaunchOptions } from '@playwright/test';
import { findProgram } from './programs';
import { runTool } from './tools';

const NAMES = ['chromium', 'chromium-browser', 'google-chrome', 'google-chrome-stable', 'chrome'];
const OFF_THE_PATH = [
  '/Applications/Google Chrome.app/Contents/MacOS/Google Chrome',
  'C:\\Program Files\\Google\\Chrome\\Application\\chrome.exe',
];

const UNUSED_FEATURES = [
  // Each of these starts a process for every new device, which no page uses.
  ...['WebUIOmniboxPopup', 'WebUIOmniboxAimPopup', 'SpareRendererForSitePerProcess'],
  // Our switch replaces Playwright's own, which turns these off too.
  ...['DestroyProfileOnBrowserClose', 'MediaRouter', 'NetworkTimeServiceQuerying', 'OptimizationHints', 'PaintHolding'],
];

function findBrowser(): string | undefined {
  return (
    process.env.CHROME_PATH ??
    NAMES.map((name) => findProgram(name)).find(Boolean) ??
    [...OFF_THE_PATH, chromium.executablePath()].find((file) => existsSync(file))
  );
}

export async function installBrowserIfNeeded(): Promise<void> {
  if (findBrowser()) return;
  console.log('No Chromium or Chrome is on PATH or in CHROME_PATH, so one is being installed…');
  await runTool('playwright', ['install', 'chromium', '--no-shell']);
}

export function launchOptions(): LaunchOptions {
  return {
    executablePath: findBrowser() ?? chromium.executablePath(),
    args: [
      '--disable-background-networking',
      '--disable-component-update',
      '--disable-sync',
      '--disable-quic',
      '--disable-gpu',
      // Hinting rounds each letter's width, which a phone does not.
      '--font-render-hinting=none',
      `--disable-features=${UNUSED_FEATURES.join(',')}`,
      // No name resolves, so nothing that a page asks for can leave this machine.
      '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1, EXCLUDE localhost',
    ],
  };
}

/** Chromium's headless shell, where it is installed, opens a page for far less work. It has no notifications. */
export function lightLaunchOptions(): LaunchOptions {
  const options = launchOptions();
  const shell = process.env.CHROME_PATH ? undefined : findProgram('chromium-headless-shell');
  // No page of a test lives long enough to repay optimising its code.
  const args = [...(options.args ?? []), '--js-flags=--disable-optimizing-compilers'];
  return { ...options, args, executablePath: shell ?? options.executablePath };
}

export const PHONE = {
  viewport: { width: 390, height: 844 },
  hasTouch: true,
  colorScheme: 'dark',
  locale: 'en-GB',
  timezoneId: 'UTC',
} as const;
