import type { Page } from '@playwright/test';
import type { AuthAnswer } from '../src/rules';
import { plainPhoto, storedPicture } from '../testing/photos';
import { auditScreen, expect, setOffline, setReachable, shoot, signIn, test } from './support';
import { button } from './support/check';
import { chooseFile } from './support/picture';

const expectSignIn = (page: Page) => expect(page.getByRole('heading', { name: 'Sign in' })).toBeVisible();
const storedNames = (page: Page) => page.evaluate(() => Object.keys(localStorage).join());

async function changeBirthYear(page: Page) {
  await page.getByRole('button', { name: 'Edit About you' }).click();
  await page.getByRole('textbox', { name: 'Birth year' }).fill('1979');
  await button(page, 'Save').click();
}

test('signing out first sends what it can, and then leaves nothing of hers', async ({ page, api, member }) => {
  await signIn(page, member, '/profile');
  await page.route('**/api/avatar', (route) => route.fulfill({ status: 500, json: { error: 'server_error' } }));
  await button(page, 'Add picture').click();
  await chooseFile(page, await plainPhoto('red'));
  await button(page, 'Save').click();
  await expect(button(page, 'Retry')).toBeVisible();
  expect(await storedNames(page)).toContain(member.userId);

  await page.unroute('**/api/avatar');
  await button(page, 'Sign out').click();
  await expectSignIn(page);
  expect(await storedNames(page)).not.toContain(member.userId);
  await expect.poll(() => api.call('GET', '/profile', member.token).catch(String)).toContain('401');
  const { token } = await api.call<AuthAnswer>('POST', '/auth/signin', undefined, {
    email: member.email,
    password: member.password,
  });
  expect(await storedPicture(api.url, token)).not.toBeNull();
});

test('signing out names what is unsent, and her next sign-in sends it', async ({ page, api, member }) => {
  await signIn(page, member, '/profile');
  await button(page, 'Add picture').click();
  await setReachable(page, false);
  await chooseFile(page, await plainPhoto('red'));
  await button(page, 'Save').click();
  await changeBirthYear(page);

  await button(page, 'Sign out').click();
  await expect(page.getByRole('dialog')).toContainText(/next sign-in.*Changes to your profile.*Your change of picture/);
  await auditScreen(page);
  await shoot(page, 'sign-out');
  await button(page, 'Stay signed in').click();
  await button(page, 'Sign out').click();
  await button(page, 'Sign out anyway').click();
  await expectSignIn(page);
  expect(await api.call('GET', '/profile', member.token)).toMatchObject({ birthYear: 1988, avatarUri: null });

  await setReachable(page, true);
  await signIn(page, member, '/profile');
  await expect
    .poll(() => api.call('GET', '/profile', member.token))
    .toMatchObject({ birthYear: 1979, avatarUri: expect.any(String) });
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
  expect(await storedNames(page)).toContain(member.userId);

  await page.unroute('**/api/account');
  await button(page, 'Retry').click();
  await button(page, 'Delete everything').click();
  await expectSignIn(page);
  expect(await storedNames(page)).not.toContain(member.userId);
  const credentials = { email: member.email, password: member.password };
  await expect(api.call('POST', '/auth/signin', undefined, credentials)).rejects.toThrow('401');
});
