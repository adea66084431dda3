import type { Page } from '@playwright/test';
import { aLog, logsFrom } from '../testing/builders';
import { auditScreen, expect, shoot, signIn, test } from './support';
import { press } from './support/report';

const day = (page: Page, date: string) => page.getByTestId(`day-${date}`);
const profile = { cycleLength: 28, periodLength: 5, lastPeriodStart: '2027-03-01' };

test.beforeEach(({ setClock }) => setClock('2027-03-20T09:00:00Z'));

test('acceptance 5: days 1 to 5 are menstrual and 13 to 15 ovulatory, with pattern and letter', async ({
  page,
  api,
}) => {
  const member = await api.createMember({ profile });
  await api.push(member, {
    cycleLogs: [
      ...logsFrom('2027-03-01', 3, { flow: 'medium', symptoms: ['cramps'] }),
      aLog('2027-03-16', { flow: 'light', spotting: true }),
      aLog('2027-03-18', { note: 'tired' }),
    ],
  });
  await signIn(page, member);
  await page.getByRole('tab', { name: 'Calendar' }).click();

  const expected = { menstrual: [1, 2, 3, 4, 5], follicular: [6, 12], ovulatory: [13, 14, 15], luteal: [16, 28] };
  const patterns = new Set();
  for (const [phase, days] of Object.entries(expected)) {
    for (const number of days) {
      const cell = day(page, `2027-03-${String(number).padStart(2, '0')}`);
      await expect(cell).toHaveAccessibleName(new RegExp(`Day ${number}, ${phase}`));
      await expect(cell.getByText(phase[0].toUpperCase(), { exact: true })).toBeVisible();
      patterns.add(await cell.getByTestId(`pattern-${phase}`).locator('path').getAttribute('d'));
    }
  }
  expect(patterns.size).toBe(4);
  await expect(day(page, '2027-03-31')).toHaveAccessibleName(/Day 3, menstrual \(estimated: 30 days/);
  await expect(day(page, '2027-03-31')).toContainText('M?');
  await expect(page.getByText('Never use them to prevent or plan a pregnancy')).toBeVisible();
  await auditScreen(page);
  await shoot(page, 'calendar');
});

test('she adds, edits and deletes a day, but cannot log a future one', async ({ page, api }) => {
  const member = await api.createMember({ profile });
  const stored = async () => (await api.pull(member)).cycleLogs;
  await signIn(page, member, '/calendar');

  await day(page, '2027-03-21').click();
  await expect(page.getByText('This day has not come yet')).toBeVisible();
  await auditScreen(page);
  await shoot(page, 'day-log-future');
  await press(page, 'Back');

  await day(page, '2027-03-19').click();
  await page.getByRole('radio', { name: 'Light' }).click();
  await page.getByRole('checkbox', { name: 'Headache' }).click();
  await page.getByRole('textbox', { name: 'Note' }).fill('x'.repeat(301));
  await press(page, 'Save');
  await expect(page.getByText('A note holds at most 300 characters')).toBeVisible();
  await page.getByRole('textbox', { name: 'Note' }).fill('<b>after a run</b>');
  await auditScreen(page);
  await shoot(page, 'day-log');

  await press(page, 'Close');
  await shoot(page, 'day-log-unsaved');
  await press(page, 'Keep editing');
  await press(page, 'Save');
  await expect(page.getByRole('heading', { name: 'Is this a period?' })).toBeVisible();
  await shoot(page, 'day-log-question');
  await press(page, 'No, spotting');
  await expect(page.getByRole('dialog')).toContainText(/between periods/i);
  await auditScreen(page);
  await shoot(page, 'day-log-advice');
  await press(page, 'Done');
  await expect(day(page, '2027-03-19')).toHaveAccessibleName(/Day 19, luteal. Spotting, not a period. Headache/);
  await expect.poll(stored).toMatchObject([{ spotting: true, symptoms: ['headache'], note: '<b>after a run</b>' }]);

  await day(page, '2027-03-19').click();
  await expect(page.getByRole('checkbox', { name: 'Spotting, not a period' })).toBeChecked();
  await page.getByRole('checkbox', { name: 'Headache' }).click();
  await shoot(page, 'day-log-saved');
  await press(page, 'Save');
  await expect.poll(stored).toMatchObject([{ symptoms: [] }]);

  await day(page, '2027-03-19').click();
  await press(page, 'Delete log');
  await shoot(page, 'day-log-delete');
  await page.getByRole('dialog').getByRole('button', { name: 'Delete log' }).click();
  await expect(day(page, '2027-03-19')).toHaveAccessibleName('Friday 19 March. Day 19, luteal');
  await expect.poll(stored).toMatchObject([{ deleted: true, note: '' }]);
});

test.describe('in the United States', () => {
  test.use({ locale: 'en-US' });

  test('the week starts on Sunday, a past period is one range, and a log dated ahead can be deleted', async ({
    page,
    api,
  }) => {
    const member = await api.createMember({ profile });
    await api.push(member, { cycleLogs: [aLog('2027-03-22', { flow: 'light' })] });
    await signIn(page, member, '/calendar');
    await expect(page.getByTestId('weekdays')).toHaveText('SMTWTFS');
    await expect(day(page, '2027-03-14')).toHaveAccessibleName('Sunday, March 14. Day 14, ovulatory');

    await press(page, 'Log period');
    await page.getByLabel('First day of bleeding').fill('2027-03-03');
    await expect(page.getByLabel('Last day of bleeding')).toHaveValue('2027-03-07');
    await auditScreen(page);
    await shoot(page, 'log-period');
    await page.getByRole('button', { name: 'Save' }).click();
    await shoot(page, 'log-period-first-day');
    await press(page, 'March 1');
    await expect(day(page, '2027-03-02')).toHaveAccessibleName(/Day 2, menstrual. Medium flow/);
    await expect(day(page, '2027-03-07')).toHaveAccessibleName(/Medium flow/);

    await day(page, '2027-03-22').click();
    await press(page, 'Delete log');
    await page.getByRole('dialog').getByRole('button', { name: 'Delete log' }).click();
    await expect(day(page, '2027-03-22')).toHaveAccessibleName('Monday, March 22. Day 22, luteal');
  });
});
