import type { Page } from '@playwright/test';
import { auditScreen, expect, openApp, shoot, test } from './support';
import { enterCredentials } from './support/credentials';
import { press } from './support/report';

const NEW_PASSWORD = 'a longer evening walk';

const field = (page: Page, name: string) => page.getByRole('textbox', { name, exact: true });

async function askForCode(page: Page, email: string): Promise<void> {
  await field(page, 'E-mail').fill(email);
  await press(page, 'Send code');
  await expect(field(page, 'Code')).toBeVisible();
}

async function reset(page: Page, code: string, password = NEW_PASSWORD): Promise<void> {
  await field(page, 'Code').fill(code);
  await field(page, 'New password').fill(password);
  await press(page, 'Change password');
}

test('she sets a new password across a restart and an expired code, and only the new one signs her in', async ({
  page,
  api,
  member,
  setClock,
}) => {
  const signUpCode = await api.mailedCode(member.email);
  await openApp(page);
  await enterCredentials(page, { ...member, password: 'the one she forgot' });
  await expect(page.getByText('do not match')).toBeVisible();
  await press(page, 'Forgot password');
  await expect(page.getByRole('heading', { name: 'Reset your password' })).toBeVisible();
  await auditScreen(page);
  await shoot(page, 'recovery-address');
  await press(page, 'Back');
  await expect(page.getByText('do not match')).toHaveCount(0);
  await press(page, 'Forgot password');
  await press(page, 'Send code');
  await expect(page.getByRole('button', { name: /^Resend in/ })).toBeDisabled();

  await setClock(new Date(Date.now() + 16 * 60_000));
  await page.goto('/');
  await reset(page, await api.mailedCode(member.email));
  await expect(page.getByText('That code has expired')).toBeVisible();
  await press(page, 'Resend');
  await expect(page.getByText('That code has expired')).toHaveCount(0);
  const code = await api.mailedCode(member.email);

  await reset(page, code, 'short');
  await expect(field(page, 'New password')).toHaveAttribute('aria-invalid', 'true');
  await reset(page, signUpCode);
  await expect(page.getByText('That code is not right')).toBeVisible();
  await auditScreen(page);
  await shoot(page, 'recovery');
  await reset(page, `${code.slice(0, 3)} ${code.slice(3)}`);

  await expect(page.getByText('Your password has been changed')).toBeVisible();
  await expect(field(page, 'E-mail')).toHaveValue(member.email);
  await shoot(page, 'sign-in-after-recovery');
  await enterCredentials(page, member);
  await expect(page.getByText('do not match')).toBeVisible();
  await enterCredentials(page, { ...member, password: NEW_PASSWORD });
  await expect(page.getByRole('tab', { name: 'Home' })).toBeVisible();
});

test('an unknown address is answered like a known one', async ({ page, member }) => {
  async function answerFor(email: string): Promise<string> {
    await askForCode(page, email);
    await reset(page, '000000');
    await expect(page.getByText('That code is not right')).toBeVisible();
    const shown = await page.getByRole('main').innerText();
    await press(page, 'Use another address');
    return shown.replace(email, '').replace(/Resend in \d+/, '');
  }
  await openApp(page, '/recover');

  expect(await answerFor('nobody@example.com')).toBe(await answerFor(member.email));
});
