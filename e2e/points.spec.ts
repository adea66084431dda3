import { aCheck } from '../testing/builders';
import { auditScreen, expect, setOffline, shoot, signIn, test } from './support';
import { button, choice, completeCheck } from './support/check';
import {
  answerQuiz,
  entries,
  expectBalance,
  ledgerLines,
  publishQuiz,
  serverLedger,
  stat,
  toast,
} from './support/points';

test('acceptance 6: a check finished offline is +50 pending, then exactly one synced exam entry', async ({
  page,
  api,
  setClock,
}) => {
  await setClock('2027-03-08T10:00:00Z');
  const member = await api.createMember({ profile: null });
  await signIn(page, member, '/points');
  await expect(page.getByText('No points yet')).toBeVisible();
  await shoot(page, 'points-empty');
  await setOffline(page, true);

  await button(page, /^Do a self-check/).click();
  await completeCheck(page);
  await expect(page.getByTestId('earned-points')).toContainText(/\+50 · Self-check on 8 March.*Pending/);
  await button(page, 'Back').click();
  await expectBalance(page, 0);
  await expect(stat(page, 'pending-points')).toHaveText('Pending+50');
  await expect(entries(page)).toHaveAccessibleName('+50 · Self-check on 8 March, 8 March 2027, Pending');
  expect(await serverLedger(api, member)).toEqual([]);
  await shoot(page, 'points-pending');

  await setOffline(page, false);
  await expectBalance(page, 50);
  await page.reload();
  await expect(entries(page)).toHaveAccessibleName('+50 · Self-check on 8 March, 8 March 2027, Synced');
  await expect(stat(page, 'pending-points')).toBeHidden();
  expect(await serverLedger(api, member)).toEqual([['exam', 50]]);
});

test('every source earns offline, names itself, and opens what earned it', async ({ page, api, setClock }) => {
  await setClock('2027-01-08T10:00:00Z');
  const member = await api.createMember({ profile: null });
  await setClock('2027-03-08T10:00:00Z');
  await api.push(member, { checks: [aCheck('2027-01-09'), aCheck('2027-02-09')] });
  await publishQuiz(api, 'Know the basics', 2);
  await signIn(page, member);
  await expect(button(page, /^New quiz: Know the basics/)).toBeVisible();
  await setOffline(page, true);

  await page.getByTestId('points-card').click();
  await expect(page.getByRole('progressbar', { name: '1 more monthly check for +30' })).toBeVisible();
  await button(page, /^Complete your profile/).click();
  await page.getByRole('textbox', { name: 'Birth year' }).fill('1984');
  await button(page, 'Next').click();
  await expect(toast(page)).toContainText('+10 · Profile questionnaire: About you');
  await button(page, 'Finish later').click();

  await button(page, /^Take a quiz/).click();
  await button(page, /^Know the basics/).click();
  await answerQuiz(page, true, false);
  await expect(toast(page)).toContainText('+5 · Quiz: Know the basics');
  await button(page, 'Done').click();
  await button(page, 'Back').click();

  await button(page, /^Do a self-check/).click();
  const checkId = await completeCheck(page);
  await expect(page.getByTestId('earned-points')).toContainText('+30 · Streak bonus for March 2027');
  await button(page, 'Back').click();
  await expectBalance(page, 100);
  await expect(stat(page, 'pending-points')).toHaveText('Pending+95');

  await setOffline(page, false);
  await expectBalance(page, 195);
  await auditScreen(page);
  await shoot(page, 'points');

  for (const [filter, count, address] of [
    ['Streaks +30', 1, `/report/${checkId}`],
    ['Quizzes +5', 1, '/quiz/'],
    ['Questionnaire +10', 1, '/edit-profile/about'],
    ['Self-checks +150', 3, '/report/'],
  ] as const) {
    await choice(page, filter).click();
    await expect(entries(page)).toHaveCount(count);
    await entries(page).first().click();
    await expect(page).toHaveURL(new RegExp(address));
    await button(page, /^(Back|Close)$/).click();
  }
});

test('a check that another phone has put past the month’s five stays in her ledger, with the reason', async ({
  page,
  api,
  setClock,
}) => {
  await setClock('2027-03-08T10:00:00Z');
  const member = await api.createMember();
  await signIn(page, member, '/points');
  await expectBalance(page, 30);
  await setOffline(page, true);
  await api.push(member, { checks: Array.from({ length: 5 }, () => aCheck('2027-03-07')) });
  await button(page, /^Do a self-check/).click();
  await completeCheck(page);
  await expect(page.getByTestId('earned-points')).toContainText(/\+50.*Pending/);

  await setOffline(page, false);
  await expect(page.getByTestId('earned-points')).toContainText(
    /^Self-check on 8 March.*Not paid.*Up to 5 checks a month/,
  );
  await shoot(page, 'report-unpaid');
  await button(page, 'Back').click();
  await expectBalance(page, 280);
  await expect(stat(page, 'pending-points')).toBeHidden();
  await expect(entries(page).filter({ hasText: 'Not paid' })).toContainText('saved in full');
  await shoot(page, 'points-unpaid');
});

test('a bonus that two phones earned between them is announced once, and not over a report', async ({
  page,
  api,
  setClock,
}) => {
  await setClock('2027-01-08T10:00:00Z');
  const member = await api.createMember({ profile: null });
  await setClock('2027-03-08T10:00:00Z');
  await api.push(member, { checks: [aCheck('2027-01-09')] });
  await signIn(page, member);
  await expect(page.getByTestId('points-card')).toBeVisible();
  await setOffline(page, true);
  await api.push(member, { checks: [aCheck('2027-02-09')] });
  await completeCheck(page);
  await expect(page.getByTestId('earned-points')).not.toContainText('Streak');

  await setOffline(page, false);
  await expect(page.getByTestId('earned-points')).toContainText(/Streak bonus for March 2027.*Synced/);
  await expect(toast(page)).toBeHidden();
  await button(page, 'Back').click();
  await expect(toast(page)).toContainText('+30 · Streak bonus for March 2027');
  await page.reload();
  await expect(page.getByTestId('points-card')).toHaveAccessibleName('Points, 180');
  await expect(toast(page)).toBeHidden();
});

test.describe('travelling', () => {
  // A zone set for the whole context could not be changed in mid-test.
  // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern.
  test.use({ timezoneId: ({}, use) => use(undefined) });

  test('a check at 23:30 on 31 January in Los Angeles, synced on 2 February from London, counts for January', async ({
    page,
    api,
    setClock,
  }) => {
    await setClock('2026-11-08T10:00:00Z');
    const member = await api.createMember({ profile: null });
    await setClock('2027-02-01T07:30:00Z');
    await api.push(member, { checks: [aCheck('2026-11-09'), aCheck('2026-12-09')] });
    const devTools = await page.context().newCDPSession(page);
    await devTools.send('Emulation.setTimezoneOverride', { timezoneId: 'America/Los_Angeles' });
    await signIn(page, member);
    await expect(page.getByTestId('points-card')).toBeVisible();
    await setOffline(page, true);
    await completeCheck(page);

    await devTools.send('Emulation.setTimezoneOverride', { timezoneId: 'Europe/London' });
    await setClock('2027-02-02T12:00:00Z');
    await setOffline(page, false);
    await page.goto('/points');
    await expectBalance(page, 180);
    await expect
      .poll(async () => (await ledgerLines(page)).slice(0, 4))
      .toEqual([
        'January 2027',
        '+30 · Streak bonus for January 2027, 31 January 2027, Synced',
        '+50 · Self-check on 31 January, 31 January 2027, Synced',
        'December 2026',
      ]);
    expect((await api.pull(member)).pointEntries.map(({ refId }) => refId)).toContain('streak:2027-01');
  });
});
