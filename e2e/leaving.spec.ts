import { readFileSync } from 'node:fs';
import type { Page } from '@playwright/test';
import type { AuthAnswer } from '../src/rules';
import { aLog } from '../testing/builders';
import { auditScreen, expect, setOffline, setReachable, shoot, signIn, test } from './support';
import { button } from './support/check';
import { enterCredentials } from './support/credentials';

const expectSignIn = (page: Page) => expect(page.getByRole('heading', { name: 'Sign in' })).toBeVisible();
const field = (page: Page, name: string) => page.getByRole('textbox', { name, exact: true });

/** Where her id appears. SQLite's files in a browser each begin with the name of the database that they hold. */
const tracesOf = (page: Page, id: string) =>
  page.evaluate(async (userId) => {
    const found = Object.keys(localStorage).filter((key) => key.includes(userId));
    const search = async (folder: FileSystemDirectoryHandle): Promise<void> => {
      for await (const entry of folder.values()) {
        if (entry.kind === 'directory') await search(entry);
        else if ((await (await entry.getFile()).text()).includes(userId)) found.push('database');
      }
    };
    await search(await navigator.storage.getDirectory());
    return found;
  }, id);

test('she changes her password, exports her data, and signs out at once while every call hangs', async ({
  page,
  api,
  member,
}) => {
  await api.push(member, { cycleLogs: [aLog('2026-12-01', { note: '=sore 🌸' })] });
  await signIn(page, member, '/profile');
  await button(page, 'Change password').click();
  await field(page, 'Current password').fill('not her password');
  await field(page, 'New password').fill('a longer evening walk');
  await page.keyboard.press('Enter');
  await expect(page.getByText('That is not your current password.')).toBeVisible();
  await auditScreen(page);
  await shoot(page, 'change-password');
  await field(page, 'Current password').fill(member.password);
  await button(page, 'Change password').click();
  await expect(page.getByText('Your password has been changed.')).toBeVisible();
  await shoot(page, 'account-rows');

  await page.route('**/api/**', () => undefined);
  await button(page, 'Export my data').click();
  await shoot(page, 'export');
  const download = page.waitForEvent('download');
  await button(page, 'Day logs (CSV)').click();
  expect(readFileSync(await (await download).path(), 'utf8')).toMatch(/^\ufeffdate,.*"'=sore 🌸"/s);

  await button(page, 'Sign out').click();
  await expectSignIn(page);
  expect(await tracesOf(page, member.userId)).toEqual([]);
  await page.unroute('**/api/**');
  await page.reload();
  await expect.poll(() => api.call('GET', '/profile', member.token).catch(String)).toContain('401');
});

test('signing out names what is unsent, and her next sign-in sends it', async ({ page, api, member }) => {
  const { token } = await api.call<AuthAnswer>('POST', '/auth/signin', undefined, member);
  await signIn(page, member, '/profile');
  await button(page, /About you/).click();
  await setReachable(page, false);
  await field(page, 'Birth year').fill('2522');
  await button(page, 'Save').click();
  await expect(page.getByText('such as 1985')).toBeVisible();
  await field(page, 'Birth year').fill('۱۹۷۹');
  await button(page, 'Save').click();

  await button(page, 'Sign out').click();
  await expect(page.getByRole('dialog')).toContainText(/next sign-in.*Changes to your profile/);
  await auditScreen(page);
  await shoot(page, 'sign-out');
  await button(page, 'Stay signed in').click();
  await button(page, 'Sign out').click();
  await button(page, 'Sign out anyway').click();
  await expect(page.getByText('kept on this phone')).toBeVisible();

  await setReachable(page, true);
  await page.reload();
  await enterCredentials(page, member);
  await expect.poll(() => api.call('GET', '/profile', token)).toMatchObject({ birthYear: 1979 });
});

test('a 401 keeps the note that she is typing, and a deletion elsewhere erases this phone', async ({
  page,
  api,
  member,
}) => {
  await signIn(page, member, '/day/2026-12-01');
  await field(page, 'Note').fill('Half a thought');
  await setOffline(page, true);
  await api.call('POST', '/auth/signout', member.token);
  await setOffline(page, false);
  await expect(page.getByText('Your session has ended')).toBeVisible();
  expect(await page.evaluate(() => JSON.stringify(localStorage))).not.toContain('thought');
  await page.reload();
  await enterCredentials(page, member);
  await expect(field(page, 'Note')).toHaveValue('Half a thought');
  await expect(page).toHaveURL(/day\/2026-12-01/);

  await setOffline(page, true);
  const { token } = await api.call<AuthAnswer>('POST', '/auth/signin', undefined, member);
  await api.call('DELETE', '/account', token);
  await setOffline(page, false);
  await expect(page.getByText('have been deleted')).toBeVisible();
  await expect(button(page, 'Erase records on this phone')).toHaveCount(0);
  expect(await tracesOf(page, member.userId)).toEqual([]);
});

test('a phone that was signed out can erase her records, offline too', async ({ page, api, member }) => {
  const offer = button(page, 'Erase records on this phone');
  await api.call('POST', '/auth/signout', member.token);
  await signIn(page, member);
  await expect(offer).toBeVisible();
  await auditScreen(page);
  await shoot(page, 'sign-in-erase');

  await offer.click();
  await expect(page.getByRole('dialog')).toContainText('not yet sent to the server, is lost');
  await button(page, 'Cancel').click();
  expect(await tracesOf(page, member.userId)).toContain('database');

  await setOffline(page, true);
  await offer.click();
  await button(page, 'Erase').click();
  await expect(page.getByText('have been erased')).toBeVisible();
  await expect(offer).toHaveCount(0);
  expect(await tracesOf(page, member.userId)).toEqual([]);
});

test('deleting her account needs a connection and a confirmation, and survives a failure', async ({
  page,
  api,
  member,
}) => {
  await signIn(page, member, '/profile');
  await button(page, 'Delete account').click();
  await auditScreen(page);
  await shoot(page, 'delete-account');
  await button(page, 'Keep my account').click();

  await setOffline(page, true);
  await expect(button(page, 'Delete account')).toBeDisabled();
  await expect(page.getByText('Deleting your account needs a connection.')).toBeVisible();
  await setOffline(page, false);

  await page.route('**/api/account', (route) => route.fulfill({ status: 500, json: { error: 'server_error' } }));
  await button(page, 'Delete account').click();
  await button(page, 'Delete everything').click();
  await expect(page.getByRole('alert')).toContainText('The server had a problem');
  await expect(page.getByText(member.email)).toBeVisible();

  await page.unroute('**/api/account');
  await button(page, 'Retry').click();
  await button(page, 'Delete everything').click();
  await expectSignIn(page);
  await expect(page.getByText('have been deleted')).toBeVisible();
  expect(await tracesOf(page, member.userId)).toEqual([]);
  const credentials = { email: member.email, password: member.password };
  await expect(api.call('POST', '/auth/signin', undefined, credentials)).rejects.toThrow('401');
});
