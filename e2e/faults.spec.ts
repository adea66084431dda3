import type { Page } from '@playwright/test';
import { aCheck } from '../testing/builders';
import type { Api, Member } from '../testing/api';
import { expect, setOffline, shoot, signIn, test } from './support';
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
  await shoot(page, 'home-offline');

  await api.call('POST', '/auth/signout', member.token);
  await setClock(new Date(Date.now() + 21 * 86_400_000));
  await setOffline(page, false);
  await expect(page.getByText('Your session has ended')).toBeVisible();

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
    // The step that she was on may not have reached the disk either.
    const onward = page.getByRole('button', { name: /^(Next|Finish)/ });
    if ((await onward.innerText()).includes('Next')) await onward.click();
    await page.getByRole('button', { name: /^Finish/ }).click();
  }
  await expectOneCheckPaidOnce(api, member);
});

/** Overwrites the start of each database. The browser's SQLite keeps a file's name in its first 4,096 bytes. */
async function damageDatabases(page: Page) {
  await page.goto('/api/health');
  await expect(() =>
    page.evaluate(async () => {
      const folder = await (await navigator.storage.getDirectory()).getDirectoryHandle('expo-sqlite');
      for await (const file of (folder as unknown as Map<string, FileSystemFileHandle>).values()) {
        if ((await file.getFile()).size <= 4096) continue;
        const writer = await file.createWritable({ keepExistingData: true });
        await writer.write({ type: 'write', position: 4096, data: 'ruined'.repeat(100) });
        await writer.close();
      }
    }),
  ).toPass();
}

test('Home says what is wrong through an outage, a failing or newer server and a damaged database', async ({
  page,
  api,
  member,
}) => {
  await api.push(member, { checks: [aCheck('2026-11-02')] });
  const isWaiting = page.waitForRequest('**/api/changes*');
  await signIn(page, member);
  await isWaiting;
  await api.setSwitches({ fail: true });
  await expect(page.getByTestId('offline-banner')).toBeVisible();
  await api.setSwitches({ fail: false });

  await page.route('**/api/sync*', (route) => route.fulfill({ json: { of: 'the wrong shape' } }));
  await page.reload();
  await expect(page.getByText(/Not synced yet. The server had a problem/)).toBeVisible();
  await expect(page.getByTestId('check-card')).toContainText('2 Nov');

  await page.route('**/api/sync*', (route) => route.fulfill({ json: { format: 99 } }));
  // The app's own next try may come first and take the button away.
  await button(page, 'Retry').evaluateAll((buttons: HTMLElement[]) => buttons.forEach((retry) => retry.click()));
  await expect(page.getByText('Update the app')).toBeVisible();
  await shoot(page, 'home-app-behind');

  await page.unroute('**/api/sync*');
  await damageDatabases(page);
  await page.goto('/');
  await expect(page.getByText('Your records were restored')).toBeVisible();
  await expect(page.getByTestId('check-card')).toContainText('2 Nov');
  await shoot(page, 'home-rebuilt');
});
