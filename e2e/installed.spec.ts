import { cpSync, mkdirSync, mkdtempSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { bin, dependencies, files } from '../package.json';
import { ROOT } from '../scripts/lib/paths';
import { startScript } from '../testing/server';
import { expect, openApp, test as base } from './support';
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

const test = base.extend({
  // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern.
  server: async ({}, use) => {
    const folder = mkdtempSync(path.join(tmpdir(), 'installed-'));
    const server = await startScript(install(folder), { DATA_DIR: path.join(folder, 'data') });
    await use(server);
    await server.stop();
    rmSync(folder, { recursive: true });
  },
});

test('outside the checkout, the breast-health command serves sign-up and a whole check', async ({ page, server }) => {
  const printedCode = () => /installed@example\.com.*(\d{6})$/m.exec(server.output())?.[1];
  await openApp(page, '/sign-up');
  await enterCredentials(page, { email: 'installed@example.com', password: 'a quiet morning walk' }, 'Sign up');
  await expect.poll(printedCode).toBeDefined();
  await page.getByRole('textbox', { name: 'Code' }).fill(printedCode()!);
  await button(page, 'Confirm').click();
  await button(page, 'Finish later').click();

  const uploaded = page.waitForResponse((response) => Boolean(response.request().postData()?.includes('"findings"')), {
    timeout: 0,
  });
  const id = await completeCheck(page);
  expect(await (await uploaded).json()).toMatchObject({ accepted: expect.arrayContaining([id]) });
});
