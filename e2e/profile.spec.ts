import type { Page } from '@playwright/test';
import type { MemberProfile } from '../src/rules';
import type { Api } from '../testing/api';
import { aLog } from '../testing/builders';
import { auditScreen, expect, setReachable, shoot, signIn, test } from './support';
import { button } from './support/check';

const card = (page: Page, topic: string) => page.getByRole('button', { name: `Edit ${topic}.` });
const field = (page: Page, name: string) => page.getByRole('textbox', { name, exact: true });
const choose = (page: Page, question: string, name: string) =>
  page.getByRole('radiogroup', { name: question }).getByRole('radio', { name }).click();

const expectOnServer = (api: Api, { token }: { token: string }, fields: Partial<MemberProfile>) =>
  expect.poll(() => api.call('GET', '/profile', token), { timeout: 20_000 }).toMatchObject(fields);

test.beforeEach(({ setClock }) => setClock('2027-03-08T10:00:00Z'));

test('edits made offline show as unsent, outlast a restart and are sent later', async ({ page, api, member }) => {
  await signIn(page, member, '/profile');
  await expect(card(page, 'Cycle')).toContainText('1 Mar 2027');
  await expect(page.getByText(/^Version \d/)).toBeVisible();
  await auditScreen(page);
  await shoot(page, 'profile');
  await setReachable(page, false);

  await card(page, 'Reminder').click();
  await field(page, 'Day of the month').fill('31');
  await field(page, 'Time').fill('20:30');
  await button(page, 'Save').click();
  await expect(page.getByRole('alert')).toContainText('from 1 to 28');
  await auditScreen(page);
  await shoot(page, 'edit-reminder');
  await field(page, 'Day of the month').fill('15th');
  await button(page, 'Save').click();
  await expect(card(page, 'Reminder')).toContainText('20:30');
  await expect(page).toHaveURL('/profile');

  await page.reload();
  await expect(card(page, 'Reminder')).toContainText(/15.*20:30.*Not sent yet/);
  await setReachable(page, true);
  await expectOnServer(api, member, { reminderDay: 15, reminderTime: '20:30' });
  await expect(page.getByText('Not sent yet')).toBeHidden();
});

test('a pause begins today unless she says otherwise, and menopause needs its date', async ({ page, api, member }) => {
  await api.push(member, { cycleLogs: [aLog('2027-03-02', { flow: 'light' })] });
  await signIn(page, member, '/profile');
  await card(page, 'Cycle').click();
  await choose(page, 'Periods', 'Paused');
  await choose(page, 'Reason', 'Breastfeeding');
  await auditScreen(page);
  await shoot(page, 'edit-paused');
  await button(page, 'Save').click();
  await expectOnServer(api, member, {
    periodStatus: 'paused',
    pauseReason: 'breastfeeding',
    periodStatusSince: '2027-03-08',
  });

  await card(page, 'Cycle').click();
  await choose(page, 'Periods', 'Menopause');
  await button(page, 'Save').click();
  await expect(page.getByRole('alert')).toBeVisible();
  await shoot(page, 'edit-menopause');
  await button(page, 'Close').click();
  await shoot(page, 'unsaved');
  await button(page, 'Keep editing').click();
  await field(page, 'Since').fill('2025-06-01');
  await button(page, 'Save').click();
  await expect(card(page, 'Cycle')).toContainText(/Menopause.*1 Jun 2025/);
  await expectOnServer(api, member, { periodStatus: 'menopause', pauseReason: null, periodStatusSince: '2025-06-01' });

  // Her logged bleeding is now a red flag, which going back to periods would take away.
  await card(page, 'Cycle').click();
  await choose(page, 'Periods', 'I have periods');
  await button(page, 'Save').click();
  await button(page, 'It was set by mistake').click();
  await expect(page.getByRole('dialog')).toContainText(/Bleeding after menopause/);
  await shoot(page, 'closes-flag');
  await button(page, 'It was a mistake').click();
  await expectOnServer(api, member, { periodStatus: 'periods' });
});

test('an edit that the server refuses is shown as unsent until she corrects it', async ({ page, api, member }) => {
  await signIn(page, member, '/profile');
  await card(page, 'Cycle').click();
  // The phone's clock now runs a week ahead of the server's.
  await api.setSwitches({ now: '2027-03-01T10:00:00Z' });
  await field(page, 'Last period start').fill('2027-03-07');
  await field(page, 'Period length').fill('6');
  await button(page, 'Save').click();
  await page.getByRole('button', { name: 'A correction' }).click();
  await expect(page.getByText('The server did not accept: Last period start.')).toBeVisible();
  await expect(card(page, 'Cycle')).toContainText('Not sent yet');
  await expectOnServer(api, member, { lastPeriodStart: '2027-03-01', periodLength: 6 });
  await shoot(page, 'profile-refused');

  await card(page, 'Cycle').click();
  await field(page, 'Last period start').fill('2027-02-27');
  await button(page, 'Save').click();
  await page.getByRole('button', { name: 'A correction' }).click();
  await expectOnServer(api, member, { lastPeriodStart: '2027-02-27' });
  await expect(page.getByText(/did not accept|Not sent yet/)).toHaveCount(0);
});

test('Profile leads to her points and to the privacy page', async ({ page, member }) => {
  await signIn(page, member, '/profile');
  await button(page, 'Points and rewards').click();
  await expect(page).toHaveURL('/points');
  await button(page, 'Back').click();
  await button(page, 'Privacy').click();
  await expect(page).toHaveURL('/privacy');
});
