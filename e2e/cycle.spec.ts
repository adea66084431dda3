import type { Page } from '@playwright/test';
import { aHistory, aLog, logsFrom } from '../testing/builders';
import { periodsFrom, withChecks } from '../testing/stories';
import { auditScreen, expect, shoot, signIn, test as base } from './support';
import { button, choice, completeCheck } from './support/check';

const shown = (page: Page, id: string) => page.getByTestId(id).filter({ visible: true });
const profile = { lastPeriodStart: '2027-03-01' };
const tender = { both: { tenderness: 1 } } as const;

const test = base.extend<{ openOn: (day: string, path?: string) => Promise<void> }>({
  openOn: ({ page, setClock }, use) =>
    use(async (day, path = '/') => {
      await setClock(`2027-${day}T15:00:00Z`);
      await page.goto(path);
    }),
});

test.beforeEach(({ setClock }) => setClock('2027-03-24T15:00:00Z'));

test('three cycles of tenderness before her period end in a plain answer and no banner', async ({
  page,
  api,
  openOn,
}) => {
  const member = await api.createMember({ profile: { ...profile, checkTiming: 'cycle' } });
  const cycleLogs = periodsFrom('2027-03-29', 2);
  const { checks } = withChecks(aHistory({ cycleLogs }), {
    '2027-03-24': tender,
    '2027-04-21': tender,
    '2027-05-19': tender,
  });
  await api.push(member, { checks: [checks[0]] });
  await signIn(page, member, `/report/${checks[0].id}`);
  await expect(shown(page, 'cycle')).toContainText(/Day 24, luteal.*Too early to tell.*about 3 April/);
  await expect(page.getByText(/Next check: 7 April/)).toBeVisible();

  await openOn('03-29');
  await button(page, 'Log period').click();
  await shoot(page, 'home-log-period');
  await button(page, 'Started today').click();
  await expect(shown(page, 'due-card')).toContainText(/7 April.*Day 1/);
  await expect(shown(page, 'follow-up')).toHaveCount(0);

  await openOn('04-03');
  await expect(shown(page, 'follow-up')).toContainText('Has it settled?Your soreness of 24 March');
  await auditScreen(page);
  await shoot(page, 'home');
  await choice(page, 'Gone').click();
  await expect.poll(async () => (await api.pull(member)).followUps).toHaveLength(1);

  const pain = logsFrom('2027-04-22', 3, { symptoms: ['breast_pain'] });
  await api.push(member, { checks: [checks[1]], cycleLogs: [...pain, ...periodsFrom('2027-04-26', 1)] });
  await openOn('05-02');
  await choice(page, 'Gone').click();
  await expect(page.getByText('Your soreness has followed your cycle')).toBeVisible();
  await expect(shown(page, 'follow-up')).toHaveCount(0);

  await api.push(member, { checks: [checks[2]] });
  await openOn('05-19', `/report/${checks[2].id}`);
  await expect(shown(page, 'cycle')).toContainText(
    /Your soreness has followed your cycle.*29 March and 26 April, and had gone after each.*Tenderness: likely cyclical/,
  );
  await expect(shown(page, 'cycle').getByRole('img').nth(1)).toHaveAccessibleName(
    /Cycle from 29 March. None after your period, on 3 April. Tender or painful before your period, on 21 April, 22 April/,
  );
  await auditScreen(page);
  await shoot(page, 'report-follows-cycle');
  await button(page, 'Back').click();
  await expect(shown(page, 'due-card')).toBeVisible();
  await expect(shown(page, 'red-flag-banner')).toHaveCount(0);
});

test('tenderness on one side is not put down to her cycle, and calls for an appointment when it does not settle', async ({
  page,
  api,
  openOn,
}) => {
  const member = await api.createMember({ profile });
  const { checks } = withChecks(aHistory(), { '2027-03-08': {}, '2027-03-24': { left: { tenderness: 2 } } });
  await api.push(member, { checks });
  await signIn(page, member, `/report/${checks[1].id}`);
  await expect(shown(page, 'cycle')).toContainText('does not put a one-sided change down to your cycle');

  await api.push(member, { cycleLogs: periodsFrom('2027-03-29', 1) });
  await openOn('04-03');
  await choice(page, 'Gone').click();
  await button(page, 'Undo').click();
  await choice(page, 'Still there').click();
  await expect(shown(page, 'red-flag-banner')).toContainText(/tenderness/i);

  await openOn('04-04', `/report/${checks[1].id}`);
  await expect(shown(page, 'since-then')).toContainText(/Contact a clinician.*not settled.*3 April/);
  await shoot(page, 'report-not-settled');
});

test('a late period is counted on, keeps the label, and moves the check once it comes', async ({
  page,
  api,
  setClock,
}) => {
  const member = await api.createMember({ profile: { ...profile, checkTiming: 'cycle' } });
  await api.push(member, {
    checks: withChecks(aHistory(), { '2027-03-21': tender }).checks,
    cycleLogs: [aLog('2027-04-03', { symptoms: ['cramps'], note: 'Tired' })],
  });
  await setClock('2027-04-04T15:00:00Z');
  await signIn(page, member);
  await expect(shown(page, 'due-card')).toContainText(
    /By 28 April.*once you log it.*34 days since your last period began/,
  );
  await shoot(page, 'home-late');
  const id = await completeCheck(page, tender);
  await expect(shown(page, 'cycle')).toContainText(/34 days since your last period began.*likely cyclical/);
  await expect(page.getByText(/menstrual/i).filter({ visible: true })).toHaveCount(0);

  await page.goto('/self-check');
  await choice(page, 'Yes, earlier').click();
  await page.getByLabel('First day of bleeding').fill('2027-02-20');
  await button(page, 'Log this date').click();
  await expect(page.getByText('too close to bleeding already logged, or before it')).toBeVisible();
  await auditScreen(page);
  await shoot(page, 'check-period');
  await choice(page, 'Yes, yesterday').click();
  await expect
    .poll(async () => (await api.pull(member)).cycleLogs)
    .toMatchObject([{ flow: 'medium', symptoms: ['cramps'], note: 'Tired' }]);
  await page.goto(`/report/${id}`);
  await expect(page.getByText('With the period dates given since, this check reads: day 2, menstrual.')).toBeVisible();
});

test('a pregnancy keeps earlier phases, makes bleeding urgent, and ends with her next period', async ({
  page,
  api,
  setClock,
  openOn,
}) => {
  const member = await api.createMember({ profile });
  await setClock('2027-04-10T15:00:00Z');
  await signIn(page, member, '/edit-profile/cycle');
  await choice(page, 'Paused').click();
  await choice(page, 'Pregnancy').click();
  await button(page, 'Save').click();
  await expect(shown(page, 'due-card')).not.toContainText('Log period');

  await openOn('05-05', '/day/2027-05-05');
  await choice(page, 'Light').click();
  await button(page, 'Save').click();
  await expect(page.getByRole('dialog')).toContainText(/midwife/);
  await shoot(page, 'day-log-pregnancy');
  await button(page, 'Done').click();
  await expect(shown(page, 'red-flag-banner')).toContainText(/today/);

  await openOn('06-20', '/edit-profile/cycle');
  await choice(page, 'I have periods').click();
  await page.getByLabel('Last period start').fill('2027-06-15');
  await button(page, 'Save').click();
  await button(page, 'Yes, it has ended').click();
  await expect(shown(page, 'due-card')).toContainText('Day 6');
  await expect(shown(page, 'red-flag-banner')).toBeVisible();

  await page.getByRole('tab', { name: 'Calendar' }).click();
  await expect(shown(page, 'day-2027-06-14')).toHaveAccessibleName('Monday 14 June');
  await expect(page.getByText(/No period logged for/)).toHaveCount(0);
  for (let month = 0; month < 3; month++) await button(page, 'Previous month').click();
  await expect(shown(page, 'day-2027-03-14')).toHaveAccessibleName(/Day 14, ovulatory/);
  await shoot(page, 'calendar-earlier');
  await button(page, 'Back to today').click();
  await expect(shown(page, 'day-2027-06-20')).toHaveAccessibleName(/Today. Day 6/);
});
