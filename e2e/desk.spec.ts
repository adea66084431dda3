import type { Page } from '@playwright/test';
import { localDateOf, type Claim } from '../src/rules';
import { aCheck } from '../testing/builders';
import { ADMIN_TOKEN } from '../testing/server';
import { auditScreen, expect, setReachable, shoot, signIn, test } from './support';
import { button, completeCheck } from './support/check';
import { redeem } from './support/points';

const MARKUP = '<img src=x> <b>Tea</b> & "cake"';

async function enter(desk: Page, label: 'Admin token' | 'Claim code', text: string) {
  await desk.getByLabel(label).fill(text);
  await desk.getByLabel(label).press('Enter');
}

test('she earns and redeems, the desk hands it over, and her open receipt changes by itself', async ({
  page,
  api,
  newDevice,
}) => {
  const member = await api.createMember();
  await api.call('PUT', '/username', member.token, { username: 'ana_check' });
  await api.admin('POST', '/rewards', {
    title: 'Tea voucher',
    cost: 80,
    stock: 5,
    howToCollect: 'At the front desk, on weekdays.',
  });
  await signIn(page, member);
  await completeCheck(page);
  await page.goto('/rewards');
  await redeem(page, 'Tea voucher');
  const code = await page.getByTestId('claim-code').getByText('-').innerText();

  const desk = await newDevice();
  await desk.goto('/desk');
  await enter(desk, 'Admin token', ADMIN_TOKEN);
  await enter(desk, 'Claim code', ` ${code.toLowerCase().replace('-', ' ')}`);
  await expect(desk.getByRole('region', { name: 'Tea voucher' })).toContainText(
    /Waiting to be handed over[^]*ana_check/,
  );
  await expect(desk.locator('html')).not.toContainText(/breast|health|check\b(?<!ana_check)|@/i);
  await auditScreen(desk);
  await shoot(desk, 'desk');
  await button(desk, 'Hand over').dblclick();
  await expect(desk.getByText('No claims are waiting.')).toBeVisible();
  await expect(desk.getByRole('status')).toHaveText('✓ Handed over');

  await expect(page.getByRole('alert')).toContainText('This reward has been handed over');
  await expect(page.getByTestId('claim-code')).toBeHidden();
  await shoot(page, 'receipt-fulfilled');
  await enter(desk, 'Claim code', code);
  await expect(desk.getByRole('status')).toContainText('Already handed over on');
  await expect(button(desk, 'Hand over')).toBeHidden();
});

test('the desk needs its token, pages its claims, keeps text as text, and honours a code once', async ({
  page: desk,
  api,
  member,
}) => {
  await api.push(member, { checks: [aCheck(localDateOf(new Date()))] });
  const { id } = await api.admin('POST', '/rewards', { title: MARKUP, howToCollect: MARKUP, cost: 2, stock: 30 });
  for (let count = 0; count < 21; count++) await api.call('POST', `/rewards/${id}/redeem`, member.token);
  // The server allows no markup in a username, and the page must not rely on that.
  await desk.route('**/api/admin/redemptions?*', async (route) => {
    const response = await route.fetch();
    await route.fulfill({ response, body: (await response.text()).replaceAll(/member_\d+/g, '<b>ana</b>') });
  });

  await desk.goto('/desk');
  await enter(desk, 'Admin token', 'a guess');
  await expect(desk.getByRole('alert')).toContainText('not this server’s admin token');
  await shoot(desk, 'desk-locked');
  await enter(desk, 'Admin token', ADMIN_TOKEN);
  const rows = desk.getByRole('listitem');
  await expect(rows).toHaveCount(20);
  await button(desk, 'Next').click();
  await expect(rows).toHaveCount(1);
  await rows.filter({ hasText: MARKUP }).filter({ hasText: '<b>ana</b>' }).click();
  await expect(desk.getByRole('heading', { name: MARKUP })).toBeVisible();
  await button(desk, 'Cancel claim').click();
  await expect(desk.getByRole('dialog')).toContainText('<b>ana</b> gets 2 points back');
  await expect(desk.locator('img, b')).toHaveCount(0);
  await shoot(desk, 'desk-cancel');
  await button(desk, 'Cancel and refund').click();
  await expect(rows).toHaveCount(20);
  expect(await api.call('GET', '/points', member.token)).toMatchObject({ balance: 40 });

  await desk.reload();
  await rows.first().click();
  await expect(button(desk, 'Hand over')).toBeVisible();
  const [oldest] = await api.admin<Claim[]>('GET', '/redemptions?status=requested');
  await api.admin('POST', `/redemptions/${oldest!.id}/fulfil`);
  await button(desk, 'Hand over').click();
  await expect(desk.getByRole('status')).toContainText('Already handed over');
  await enter(desk, 'Claim code', 'AAAAA-AAAAA');
  await expect(desk.getByRole('alert')).toContainText('No claim has the code “AAAAA-AAAAA”');
  await expect(desk.getByRole('status')).toBeHidden();

  await desk.unrouteAll();
  await setReachable(desk, false);
  await button(desk, 'Refresh').click();
  await expect(desk.getByRole('alert')).toContainText('The server did not answer');
  await button(desk, 'Lock').click();
  await desk.reload();
  await expect(desk.getByLabel('Admin token')).toBeVisible();
});
