import { aHistory, aProfile, logsFrom, withCheck, yearsOfHistory } from '../testing/builders';
import { auditScreen, expect, shoot, signIn, test } from './support';

test.beforeEach(({ setClock }) => setClock('2027-06-20T09:00:00Z'));

test('Home and history sum up her checks, and a point or a row opens its report', async ({ page, api }) => {
  const member = await api.createMember({ profile: { lastPeriodStart: '2027-03-01' } });
  const cycleLogs = ['2027-03-29', '2027-04-26'].flatMap((start) => logsFrom(start, 4, { flow: 'medium' }));
  let history = withCheck(aHistory({ cycleLogs }), '2027-03-08');
  history = withCheck(history, '2027-04-20', { right: { tenderness: 2 }, left: { tenderness: 1 } });
  history = withCheck(history, '2027-05-09');
  history = withCheck(history, '2027-06-18', { both: { tenderness: 1 } });
  await api.push(member, { checks: history.checks, cycleLogs });

  await signIn(page, member);
  await expect(page.getByTestId('streak-card')).toContainText('4 months');
  await expect(page.getByTestId('check-card')).toContainText('18 June 2027');
  await auditScreen(page);
  await shoot(page, 'home');

  await page.getByRole('tab', { name: 'Self-check' }).click();
  await expect(page.getByRole('button', { name: /^Report of 8 March 2027.*Baseline/ })).toBeAttached();
  await expect(page.getByText('A hollow point has an estimated cycle day.')).toBeVisible();
  await auditScreen(page);
  await shoot(page, 'history');

  // Moderate tenderness on cycle day 23 of 28.
  const chart = page.getByRole('img', { name: /^Chart of tenderness by cycle day/ });
  const { width, height } = (await chart.boundingBox())!;
  await chart.click({ position: { x: width * 0.84, y: height * 0.36 } });
  await expect(page).toHaveURL(`/report/${history.checks[1].id}`);
  await page.getByRole('button', { name: 'Back' }).click();

  await page.getByRole('button', { name: 'Show as a table' }).click();
  const rows = page.getByTestId('trend-table').getByRole('button');
  await expect(rows.nth(2)).toHaveAccessibleName('20 Apr 2027. Day 23, luteal. Right: Moderate. Left: Mild');
  await auditScreen(page);
  await shoot(page, 'history-table');
  await rows.first().click();
  await expect(page).toHaveURL(`/report/${history.checks[3].id}`);
});

test('without periods, trends run by date', async ({ page, api }) => {
  const periodless = { periodStatus: 'menopause', periodStatusSince: '2025-01-01' } as const;
  const member = await api.createMember({ profile: periodless });
  await signIn(page, member, '/checks');
  await expect(page.getByText('No checks yet.')).toBeVisible();
  await auditScreen(page);
  await shoot(page, 'history-empty');

  const first = withCheck(aHistory({ profile: aProfile(periodless) }), '2027-03-08');
  await api.push(member, { checks: withCheck(first, '2027-05-09', { left: { pain: 1 } }).checks });
  await page.reload();
  await page.getByRole('radio', { name: 'Pain' }).click();
  await expect(page.getByRole('img', { name: /^Chart of pain by date/ })).toContainText('9 May 2027');
  await shoot(page, 'history-by-date');
});

test('years of checks are charted twelve at a time', async ({ page, api, member }) => {
  await api.push(member, yearsOfHistory(2, '2027-06-20'));
  await signIn(page, member, '/checks');
  await expect(page.getByText(/2026 to 20 Jun 2027/)).toBeVisible();
  await shoot(page, 'history-years');
  await page.getByRole('button', { name: 'Earlier checks' }).click();
  await expect(page.getByText(/2025 to .* 2026/)).toBeVisible();
  await expect(page.getByRole('button', { name: 'Earlier checks' })).toBeDisabled();
});
