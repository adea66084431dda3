import type { Page } from '@playwright/test';
import { aLog, logsFrom } from '../testing/builders';
import { auditScreen, expect, setOffline, shoot, signIn, test } from './support';

const day = (page: Page, date: string) => page.getByTestId(`day-${date}`);
const press = (page: Page, name: string) => page.getByRole('button', { name, exact: true }).click();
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
  await auditScreen(page);
  await shoot(page, 'day-log-unsaved');
  await press(page, 'Keep editing');
  await press(page, 'Save');
  await expect(page.getByRole('heading', { name: 'Is this a period?' })).toBeVisible();
  await auditScreen(page);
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
  await auditScreen(page);
  await shoot(page, 'day-log-delete');
  await page.getByRole('dialog').getByRole('button', { name: 'Delete log' }).click();
  await expect(day(page, '2027-03-19')).toHaveAccessibleName('Friday 19 March. Day 19, luteal');
  await expect.poll(stored).toMatchObject([{ deleted: true, note: '' }]);
});

test('two phones that edit one day apart end with both edits', async ({ page, api, newDevice }) => {
  const member = await api.createMember({ profile });
  const other = await newDevice();
  for (const [phone, symptom, note] of [
    [page, 'Cramps', 'morning'],
    [other, 'Mood', 'evening'],
  ] as const) {
    await signIn(phone, member, '/calendar');
    await expect(day(phone, '2027-03-20')).toBeVisible();
    await setOffline(phone, true);
    await press(phone, 'Log today');
    await phone.getByRole('checkbox', { name: symptom }).click();
    await phone.getByRole('textbox', { name: 'Note' }).fill(note);
    await press(phone, 'Save');
    await expect(day(phone, '2027-03-20')).toHaveAccessibleName(new RegExp(symptom));
  }
  await setOffline(page, false);
  await expect.poll(async () => (await api.pull(member)).cycleLogs).toHaveLength(1);
  await setOffline(other, false);
  await expect(day(other, '2027-03-20')).toHaveAccessibleName(/Cramps. Mood/);
  await press(other, 'Log today');
  await expect(other.getByRole('textbox', { name: 'Note' })).toHaveValue('morning\nevening');
});

test('bleeding after menopause gives advice and the banner, and removing it repeats the advice', async ({
  page,
  api,
}) => {
  const member = await api.createMember({ profile: { periodStatus: 'menopause', periodStatusSince: '2025-01-01' } });
  await signIn(page, member, '/calendar');
  await expect(page.getByText('No phases are shown')).toBeVisible();
  await press(page, 'Log today');
  await page.getByRole('radio', { name: 'Light' }).click();
  await press(page, 'Save');
  await expect(page.getByRole('dialog')).toContainText(/after menopause/i);
  await press(page, 'Done');
  await auditScreen(page);
  await shoot(page, 'calendar-no-periods');

  await press(page, 'Log today');
  await page.getByRole('radio', { name: 'None' }).click();
  await press(page, 'Save');
  await expect(page.getByRole('dialog')).toContainText(/after menopause/i);
  await auditScreen(page);
  await shoot(page, 'day-log-closes-flag');
  await press(page, 'Cancel');
  await press(page, 'Close');
  await press(page, 'Discard changes');

  await page.goto('/edit-profile/cycle');
  await page.getByRole('radio').first().click();
  await page.getByLabel(/last period/i).fill('2027-03-20');
  await press(page, 'Save');
  await expect(page.getByRole('dialog')).toContainText(/after menopause/i);
  await press(page, 'Cancel');

  await page.goto('/');
  await expect(page.getByTestId('red-flag-banner')).toBeVisible();
});

test('with no profile, bleeding is not taken for a period until she has been asked', async ({ page, api }) => {
  await signIn(page, await api.createMember({ profile: null }), '/day/2027-03-20');
  await page.getByRole('radio', { name: 'Light' }).click();
  await press(page, 'Save');
  await expect(page.getByRole('heading', { name: 'Have you been through menopause?' })).toBeVisible();
  await auditScreen(page);
  await shoot(page, 'day-log-menopause');
  await press(page, 'Yes, they had stopped');
  await expect(page.getByRole('dialog')).toContainText('Bleeding after menopause');
  await shoot(page, 'day-log-flag');
  await press(page, 'Done');
  await expect(page.getByTestId('red-flag-banner')).toBeVisible();
});
