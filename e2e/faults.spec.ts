import type { Page } from '@playwright/test';
import { aCheck } from '../testing/builders';
import type { Api, Member } from '../testing/api';
import { auditScreen, expect, setOffline, setReachable, shoot, signIn, test } from './support';
import { button, checkSide, completeCheck, startCheck } from './support/check';
import { enterCredentials } from './support/credentials';

const home = (page: Page) => page.getByRole('heading', { name: 'Home', exact: true });

async function expectOneCheckPaidOnce(api: Api, member: Member) {
  await expect.poll(async () => (await api.pull(member)).checks).toHaveLength(1);
  const { checks, pointEntries } = await api.pull(member);
  expect(pointEntries.filter(({ source }) => source === 'exam')).toMatchObject([{ refId: checks[0].id, amount: 50 }]);
}

test('a 401 after weeks offline loses nothing, and another account neither sees nor sends her check', async ({
  page,
  api,
  member,
  setClock,
}) => {
  const other = await api.createMember();
  await signIn(page, member);
  await expect(home(page)).toBeVisible();
  await setOffline(page, true);
  await completeCheck(page, { right: { discharge: true } });
  await button(page, 'Back').click();
  await expect(page.getByTestId('check-card')).toContainText('Pending');
  await auditScreen(page);
  await shoot(page, 'home-offline');

  await api.call('POST', '/auth/signout', member.token);
  await setClock(new Date(Date.now() + 21 * 86_400_000));
  await setOffline(page, false);
  await expect(page.getByText('Your session has ended')).toBeVisible();
  await auditScreen(page);

  await enterCredentials(page, other);
  await expect(page.getByText('Your first check becomes your baseline')).toBeVisible();
  await expect(page.getByTestId('red-flag-banner')).toBeHidden();
  await page.getByRole('tab', { name: 'Profile' }).click();
  await page.getByRole('button', { name: /^Sign out/ }).click();
  await expect(page.getByRole('heading', { name: 'Sign in' })).toBeVisible();
  expect((await api.pull(other)).checks).toEqual([]);

  await enterCredentials(page, member);
  await expect(page.getByTestId('red-flag-banner')).toBeVisible();
  await expectOneCheckPaidOnce(api, {
    ...member,
    ...(await api.call<Member>('POST', '/auth/signin', undefined, member)),
  });
});

test('closing the app during Finish leaves the draft or the check, never neither', async ({ page, api, member }) => {
  await signIn(page, member);
  await startCheck(page);
  await checkSide(page, 'right', { right: { skinChange: true } });
  await checkSide(page, 'left');
  await Promise.all([
    page.waitForEvent('load'),
    page.getByRole('button', { name: /^Finish/ }).evaluate((finish: HTMLElement) => {
      finish.click();
      setTimeout(() => location.assign('/'));
    }),
  ]);

  await expect(page.getByTestId('red-flag-banner')).toBeVisible();
  const resume = page.getByRole('button', { name: /^Resume check/ });
  if (await resume.isVisible()) {
    await resume.click();
    await page.getByRole('button', { name: /^Finish/ }).click();
  }
  await expectOneCheckPaidOnce(api, member);
});

test('closing the app while the reply to an upload is on its way doubles nothing', async ({ page, api, member }) => {
  await signIn(page, member);
  await page.route('**/api/sync', (route) =>
    route.request().method() === 'POST' ? void route.fetch() : route.continue(),
  );
  await completeCheck(page);
  await expectOneCheckPaidOnce(api, member);

  await page.unroute('**/api/sync');
  await page.goto('/');
  await expect(page.getByTestId('points-card')).toHaveAccessibleName('Points, 80');
  await expect(page.getByTestId('check-card')).not.toContainText('Pending');
  await expectOneCheckPaidOnce(api, member);
});

test('a failing server is named on Home, her records still open, and Retry catches up', async ({
  page,
  api,
  member,
}) => {
  await api.push(member, { checks: [aCheck('2026-11-02')] });
  await signIn(page, member);
  await expect(page.getByTestId('check-card')).toContainText('2 November 2026');

  await setReachable(page, false);
  await page.reload();
  await expect(page.getByTestId('offline-banner')).toBeVisible();
  await expect(page.getByTestId('check-card')).toContainText('2 November 2026');
  await setReachable(page, true);

  await page.route('**/api/sync*', (route) => route.fulfill({ status: 500, json: { error: 'server_error' } }));
  await api.push(member, { checks: [aCheck('2026-12-02')] });
  await page.reload();
  await expect(page.getByText(/Not synced yet. The server had a problem/)).toBeVisible();
  await auditScreen(page);
  await shoot(page, 'home-sync-failing');

  await page.unroute('**/api/sync*');
  // The app's own next try may come first and take the button away.
  await button(page, 'Retry').evaluateAll((buttons: HTMLElement[]) => buttons.forEach((retry) => retry.click()));
  await expect(page.getByTestId('check-card')).toContainText('2 December 2026');
  await expect(page.getByText('Not synced yet')).toBeHidden();
});
