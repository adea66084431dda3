import type { Page } from '@playwright/test';
import { version } from '../package.json';
import { auditScreen, expect, openApp, shoot, signIn, test } from './support';

declare global {
  interface Window {
    shownNotifications: Notification[];
  }
}

/** Keeps hold of the browser's own notifications, which a test can reach in no other way. */
async function watchNotifications(page: Page): Promise<void> {
  await page.addInitScript(() => {
    window.shownNotifications = [];
    window.Notification = class extends Notification {
      constructor(title: string, options?: NotificationOptions) {
        super(title, options);
        window.shownNotifications.push(this);
      }
    };
  });
}

test('acceptance 1: the Beta notice shows on a fresh install, and again only after an update', async ({ page }) => {
  const notice = page.getByRole('dialog');
  await page.goto('/');
  await expect(notice).toContainText('Beta');
  await expect(notice).toContainText('does not diagnose');
  await auditScreen(page);
  await shoot(page, 'beta');
  await notice.getByRole('button', { name: 'Continue' }).click();

  await page.reload();
  await expect(page.getByRole('button', { name: 'Sign in' })).toBeVisible();
  await expect(notice).toHaveCount(0);

  // The update: the same app, with another version in its manifest.
  await page.route('**/index-*.js', async (route) => {
    const script = await (await route.fetch()).text();
    const body = script.replaceAll(new RegExp(`(version\\\\?":\\\\?")${version}`, 'g'), '$199.0.0');
    await route.fulfill({ contentType: 'text/javascript', body });
  });
  await page.reload();
  await expect(notice).toContainText('Version 99.0.0');
});

test('acceptance 10: a published quiz raises a notification, which opens it', async ({ page, api, member }) => {
  const shown = () => page.evaluate(() => window.shownNotifications.map(({ title, body }) => `${title}. ${body}`));
  await page.context().grantPermissions(['notifications']);
  await watchNotifications(page);
  await signIn(page, member);
  await expect(page.getByText(/^New quiz:/)).toBeVisible();
  await expect(page.getByText('A browser cannot schedule the monthly reminder')).toBeVisible();

  const questions = [{ text: 'How often is a self-check due?', options: ['Daily', 'Monthly'], correctIndex: 1 }];
  await api.admin('POST', '/quizzes', { title: 'Breast lumps and your period', questions });

  await expect.poll(shown, { timeout: 30_000 }).toEqual(['A new quiz is ready. Open it when you have a moment.']);
  await page.evaluate(() => window.shownNotifications[0].dispatchEvent(new Event('click')));
  await expect(page.getByText(questions[0].text)).toBeVisible();
});

test('Home offers notifications, and shows Reminders off once they are refused', async ({ page, member }) => {
  await signIn(page, member);
  await expect(page.getByText('Allow notifications')).toBeVisible();

  // Every permission that is not listed is refused.
  await page.context().grantPermissions([]);
  await page.getByRole('button', { name: 'Allow notifications' }).click();
  await expect(page.getByText('Reminders off')).toBeVisible();
  await page.getByRole('button', { name: 'Open settings' }).click();
  await expect(page.getByText(/settings cannot be opened from here/)).toBeVisible();
  await shoot(page, 'home-reminders-off');
});

test('the privacy page can be read before signing up', async ({ page }) => {
  await openApp(page, '/sign-up');
  await page.getByRole('button', { name: 'Privacy' }).click();

  await expect(page.getByText(/never used for advertising/)).toBeVisible();
  await auditScreen(page);
  await shoot(page, 'privacy');
  await page.getByRole('button', { name: 'Back' }).click();
  await expect(page.getByRole('button', { name: 'Sign up' })).toBeVisible();
});
