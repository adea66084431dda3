import type { Page } from '@playwright/test';
import { aCheck } from '../testing/builders';
import { auditScreen, expect, openApp, setOffline, shoot, signIn, test } from './support';
import { enterCredentials } from './support/credentials';

const heading = (page: Page, name: string) => page.getByRole('heading', { name, exact: true });
const codeField = (page: Page) => page.getByRole('textbox', { name: 'Code' });

test('she signs up with a resent and pasted code, and is asked for her profile', async ({ page, api, setClock }) => {
  await openApp(page);
  await expect(heading(page, 'Sign in')).toBeVisible();
  await shoot(page, 'sign-in');

  await page.getByRole('button', { name: 'Create an account' }).click();
  await enterCredentials(page, { email: 'not an address', password: 'short' }, 'Sign up');
  await expect(page.getByText('Enter an address like name@example.com.')).toBeVisible();
  await expect(page.getByText('Use at least 8 characters.')).toBeVisible();
  await auditScreen(page);
  await shoot(page, 'sign-up');

  await enterCredentials(
    page,
    { email: ' \u200eNew.Member@Example.COM ', password: 'a quiet morning walk' },
    'Sign up',
  );
  await expect(heading(page, 'Confirm your e-mail')).toBeVisible();
  const first = await api.mailedCode('new.member@example.com');
  await expect(page.getByRole('button', { name: /^Resend in \d+ s/ })).toBeDisabled();
  await setClock(new Date(Date.now() + 120_000));

  // She may have to leave the app to read her mail.
  await page.reload();
  await page.getByRole('button', { name: 'Resend', exact: true }).click();
  await expect(page.getByText('Look for a new e-mail.')).toBeVisible();
  const code = await api.mailedCode('new.member@example.com');
  await codeField(page).fill(first);
  await page.getByRole('button', { name: 'Confirm' }).click();
  await expect(page.getByText('That code is not right.')).toBeVisible();
  await auditScreen(page);
  await shoot(page, 'confirm-code');

  await codeField(page).fill(` ${code.slice(0, 3)} ${code.slice(3)} `);
  await page.getByRole('button', { name: 'Confirm' }).click();
  await page.getByRole('button', { name: 'Finish later' }).click();
  await expect(page.getByRole('button', { name: 'Start self-check' })).toBeVisible();
  await auditScreen(page);
  await shoot(page, 'home-new');
});

test('acceptance 2: signing in to an unverified account opens Code confirmation', async ({ page, api }) => {
  const account = await api.signUp();
  await openApp(page);
  await enterCredentials(page, account);
  await expect(heading(page, 'Confirm your e-mail')).toBeVisible();
  await expect(page.getByRole('tablist')).toBeHidden();
  await expect(page.getByText(`If ${account.email} has no account yet, we have mailed`)).toBeVisible();

  // For an address that turns out to have an account, each way out takes the address along.
  await page.getByRole('button', { name: 'Sign in' }).click();
  await expect(heading(page, 'Sign in')).toBeVisible();
  await page.getByRole('textbox', { name: 'Password' }).fill(account.password);
  await page.keyboard.press('Enter');
  await expect(heading(page, 'Confirm your e-mail')).toBeVisible();
  await page.getByRole('button', { name: 'Forgot password' }).click();
  await expect(heading(page, 'Reset your password')).toBeVisible();
  await expect(page.getByRole('textbox', { name: 'E-mail' })).toHaveValue(account.email);
});

test('sign-in names a wrong password and a wait, is off while offline, and offers Retry after 15 s', async ({
  page,
  member,
}) => {
  await page.clock.install();
  await openApp(page);
  await enterCredentials(page, { ...member, password: 'not her password' });
  await expect(page.getByText('That e-mail address and password do not match.')).toBeVisible();

  const limited = { status: 429, headers: { 'retry-after': '841' }, json: { error: 'rate_limited' } };
  await page.route('**/api/auth/signin', (route) => route.fulfill(limited), { times: 1 });
  await enterCredentials(page, member);
  await expect(page.getByText('Try again in 15 minutes.')).toBeVisible();

  await setOffline(page, true);
  await expect(page.getByTestId('offline-banner')).toContainText('Signing in needs a connection');
  await expect(page.getByRole('button', { name: /^Sign in/ })).toBeDisabled();
  await setOffline(page, false);

  await page.route('**/api/auth/signin', () => undefined, { times: 1 });
  const hanging = page.waitForRequest('**/api/auth/signin');
  await enterCredentials(page, member);
  await hanging;
  await page.clock.fastForward(15_000);
  await expect(page.getByText('took more than 15 seconds')).toBeVisible();
  await page.getByRole('button', { name: 'Retry' }).click();
  await expect(heading(page, 'Home')).toBeVisible();
});

test('a new phone shows Retry, not an empty Home, until her history has arrived', async ({ page, api, member }) => {
  await api.push(member, { checks: [aCheck('2026-12-01', { right: { discharge: true } })] });
  await api.setSwitches({ fail: true });
  await signIn(page, member);
  await expect(heading(page, 'Your records could not be opened')).toBeVisible();
  await auditScreen(page);
  await shoot(page, 'start-failure');

  await api.setSwitches({ fail: false });
  await page.getByRole('button', { name: 'Retry' }).click();
  await expect(page.getByTestId('red-flag-banner')).toBeVisible();
});

test('a second tab says why it cannot open, and opens once the first is closed', async ({ page, context, member }) => {
  await signIn(page, member);
  await expect(heading(page, 'Home')).toBeVisible();
  const second = await context.newPage();
  await second.goto('/');
  await expect(second.getByText('The app is open in another tab.')).toBeVisible();
  await page.close();
  await second.getByRole('button', { name: 'Retry' }).click();
  await expect(heading(second, 'Home')).toBeVisible();
});

test('the active tab has a filled icon, a bold label and an underline', async ({ page, member }) => {
  await signIn(page, member, '/nowhere');
  await expect(heading(page, 'Page not found')).toBeVisible();
  await auditScreen(page);
  await page.getByRole('button', { name: 'Go to Home' }).click();

  const tab = page.getByRole('tab', { name: 'Calendar' });
  const look = () =>
    tab.evaluate(({ children: [icon, label, underline] }) => ({
      icon: icon.textContent,
      font: getComputedStyle(label).fontFamily,
      underline: getComputedStyle(underline).backgroundColor,
    }));
  const resting = await look();
  await tab.click();
  await expect(tab).toHaveAttribute('aria-selected', 'true');
  const active = await look();
  expect(active.icon).not.toBe(resting.icon);
  expect([resting.font, active.font]).toEqual(['Inter-Regular', 'Inter-SemiBold']);
  expect(active.underline).not.toBe(resting.underline);
});
