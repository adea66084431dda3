import { execFileSync } from 'node:child_process';
import { cpSync, mkdirSync, mkdtempSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import type { Page } from '@playwright/test';
import { bin, dependencies, files } from '../package.json';
import { ROOT } from '../scripts/lib/paths';
import { startScript, type RunningServer } from '../testing/server';
import { auditScreen, expect, openApp, shoot, test as base } from './support';
import { button, completeCheck } from './support/check';
import { enterCredentials } from './support/credentials';

/** Lays out what npm would install, and nothing more: the package's `files` and its `dependencies`. */
function install(folder: string): string {
  for (const file of files) cpSync(path.join(ROOT, file), path.join(folder, file), { recursive: true });
  for (const name of Object.keys(dependencies)) {
    const link = path.join(folder, 'node_modules', name);
    mkdirSync(path.dirname(link), { recursive: true });
    symlinkSync(path.join(ROOT, 'node_modules', name), link, 'junction');
  }
  return path.join(folder, bin['breast-health']);
}

interface Installed {
  start(port?: string): Promise<RunningServer>;
  /** Runs the command to its end, and gives what it printed. */
  run(...args: string[]): string;
}

const test = base.extend<{ installed: Installed }>({
  // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern.
  installed: async ({}, use) => {
    const folder = mkdtempSync(path.join(tmpdir(), 'installed-'));
    const command = install(folder);
    const env = { DATA_DIR: path.join(folder, 'data'), NODE_ENV: 'test' } as const;
    let server: RunningServer | undefined;
    await use({
      start: async (PORT = '0') => (server = await startScript(command, { ...env, PORT })),
      run: (...args) => execFileSync(process.execPath, [command, ...args], { env, cwd: folder, encoding: 'utf8' }),
    });
    await server?.stop();
    rmSync(folder, { recursive: true });
  },
  server: async ({ installed }, use) => use(await installed.start()),
});

async function signUp(page: Page, server: RunningServer): Promise<void> {
  const printedCode = () => /installed@example\.com.*(\d{6})$/m.exec(server.output())?.[1];
  await enterCredentials(page, { email: 'installed@example.com', password: 'a quiet morning walk' }, 'Sign up');
  await expect.poll(printedCode).toBeDefined();
  await page.getByRole('textbox', { name: 'Code' }).fill(printedCode()!);
  await button(page, 'Confirm').click();
}

const nextUpload = (page: Page) =>
  page
    .waitForResponse((response) => Boolean(response.request().postData()?.includes('"findings"')), { timeout: 0 })
    .then((response) => response.json());

test('the installed command serves a check, and a member whom its restore strands moves her records', async ({
  page,
  server,
  installed,
}) => {
  installed.run('backup', 'monday.sqlite');
  await openApp(page, '/sign-up');
  await signUp(page, server);
  await button(page, 'Finish later').click();
  const uploaded = nextUpload(page);
  const accepted = expect.arrayContaining([await completeCheck(page)]);
  expect(await uploaded).toMatchObject({ accepted });

  await server.stop();
  expect(installed.run('restore', 'monday.sqlite')).toContain('need to sign up again: 1');
  const restored = await installed.start(new URL(server.url).port);
  await page.goto('/');
  await expect(page.getByText('create an account with the same address')).toBeVisible();
  await button(page, 'Create an account').click();
  await signUp(page, restored);
  await expect(page.getByText('Your earlier records are on this phone')).toBeVisible();
  await page.reload();
  await expect(button(page, 'Move them to this account')).toBeVisible();
  await auditScreen(page);
  await shoot(page, 'move-offer');

  const moved = nextUpload(page);
  await button(page, 'Move them to this account').click();
  expect(await moved).toMatchObject({ accepted, rejected: [] });
  await expect(page.getByRole('button', { name: /\b50\b/ })).toBeVisible();

  await page.goto(/http\S+\/desk/.exec(restored.output())![0]);
  await page.getByLabel('Admin token').fill('none is set');
  await button(page, 'Open the desk').click();
  await expect(page.getByRole('alert')).toContainText('started without an ADMIN_TOKEN');
});
