import type { Page } from '@playwright/test';

export async function enterCredentials(
  page: Page,
  { email, password }: { email: string; password: string },
  button: 'Sign in' | 'Sign up' = 'Sign in',
): Promise<void> {
  await page.getByRole('textbox', { name: 'E-mail' }).fill(email);
  await page.getByRole('textbox', { name: 'Password' }).fill(password);
  await page.getByRole('button', { name: button, exact: true }).click();
}
