import type { Page } from '@playwright/test';
import type { AuthAnswer, MemberProfile, PointsAnswer } from '../src/rules';
import type { Api } from '../testing/api';
import { aLog } from '../testing/builders';
import { auditScreen, expect, openApp, setOffline, setReachable, shoot, signIn, test } from './support';
import { button } from './support/check';
import { enterCredentials } from './support/credentials';

const card = (page: Page, topic: string) => page.getByRole('button', { name: `Edit ${topic}.` });
const field = (page: Page, name: string) => page.getByRole('textbox', { name, exact: true });
const choose = (page: Page, question: string, name: string) =>
  page.getByRole('radiogroup', { name: question }).getByRole('radio', { name }).click();

const expectOnServer = (api: Api, { token }: { token: string }, fields: Partial<MemberProfile>) =>
  expect.poll(() => api.call('GET', '/profile', token), { timeout: 20_000 }).toMatchObject(fields);

test.beforeEach(({ setClock }) => setClock('2027-03-08T10:00:00Z'));

test('setup saves each section as she goes on, offline too, and pays for each once', async ({ page, api }) => {
  const { email, password } = await api.signUp();
  await openApp(page);
  await enterCredentials(page, { email, password });
  await expect(field(page, 'Code')).toBeVisible();
  await field(page, 'Code').fill(await api.mailedCode(email));
  await button(page, 'Confirm').click();
  await expect(page.getByText('Step 1 of 3')).toBeVisible();
  await auditScreen(page);
  await shoot(page, 'setup-about');
  await setOffline(page, true);

  for (const [year, fault] of [
    ['', 'in four digits'],
    ['84', 'in four digits'],
    ['2012', '18'],
  ]) {
    await field(page, 'Birth year').fill(year!);
    await button(page, 'Next').click();
    await expect(page.getByRole('alert')).toContainText(fault!);
  }
  await field(page, 'Birth year').fill(' 1 984 ');
  await button(page, 'Next').click();
  await expect(page.getByRole('status')).toContainText('+10');

  await field(page, 'Last period start').fill('2027-03-09');
  await field(page, 'Cycle length').fill('4 weeks');
  await button(page, 'Next').click();
  await expect(page.getByRole('alert')).toContainText(['in the future', 'from 21 to 45']);
  await auditScreen(page);
  await shoot(page, 'setup-cycle');
  await field(page, 'Last period start').fill('2027-03-01');
  await field(page, 'Cycle length').fill('30 days');
  await button(page, 'Next').click();

  await button(page, 'Save profile').click();
  await expect(page.getByRole('alert')).toHaveCount(2);
  await choose(page, 'Family history', 'Yes');
  await choose(page, 'Prior breast diagnosis', 'No');
  await choose(page, 'Left side', 'Flat');
  await auditScreen(page);
  await shoot(page, 'setup-history');
  await button(page, 'Save profile').click();
  await expect(page.getByRole('tab', { name: 'Home' })).toBeVisible();

  await setOffline(page, false);
  const member = await api.call<AuthAnswer>('POST', '/auth/signin', undefined, { email, password });
  const answers = { birthYear: 1984, lastPeriodStart: '2027-03-01', cycleLength: 30, familyHistory: true };
  await expectOnServer(api, member, { ...answers, leftSideState: 'flat', complete: true });
  expect((await api.call<PointsAnswer>('GET', '/points', member.token)).balance).toBe(30);
});

test('Finish later keeps the finished section, and setup resumes at the next', async ({ page, api }) => {
  const member = await api.createMember({ profile: null });
  await signIn(page, member, '/profile-setup');
  await field(page, 'Birth year').fill('1970');
  await button(page, 'Next').click();
  await expect(page.getByText('Step 2 of 3')).toBeVisible();
  await button(page, 'Finish later').click();
  await page.getByRole('tab', { name: 'Profile' }).click();
  await expect(card(page, 'About you')).toContainText('1970');
  await expect(card(page, 'Cycle')).toContainText('Not set');

  await page.setViewportSize({ width: 320, height: 480 });
  await page.goto('/profile-setup');
  await expect(page.getByRole('heading', { name: 'Cycle' })).toBeVisible();
  await button(page, 'Next').click();
  await expect(page.getByRole('alert')).toBeInViewport();
});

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
  await auditScreen(page);
  await shoot(page, 'edit-menopause');
  await button(page, 'Close').click();
  await auditScreen(page);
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
  await expect(page.getByRole('dialog')).toContainText(/Book an appointment.*Bleeding after menopause/);
  await auditScreen(page);
  await shoot(page, 'closes-flag');
  await button(page, 'Cancel').click();
  await button(page, 'Save').click();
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
  await expect(page.getByText('The server did not accept: Last period start.')).toBeVisible();
  await expect(card(page, 'Cycle')).toContainText('Not sent yet');
  await expectOnServer(api, member, { lastPeriodStart: '2027-03-01', periodLength: 6 });
  await auditScreen(page);
  await shoot(page, 'profile-refused');

  await card(page, 'Cycle').click();
  await field(page, 'Last period start').fill('2027-02-27');
  await button(page, 'Save').click();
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
