import type { Locator } from '@playwright/test';
import { aCompletedCheck, aHistory, aProfile, logsFrom, type CheckAnswers } from '../testing/builders';
import { aLumpSinceJuly, periodsFrom, withChecks } from '../testing/stories';
import { auditScreen, expect, shoot, signIn, test } from './support';
import { button, completeCheck } from './support/check';
import { memberWith, openLatest, press, shown } from './support/report';

const topOf = async (part: Locator) => (await part.boundingBox())!.y;

test('a mark is told with its history, beside what is still open', async ({ page, api, setClock }) => {
  await setClock('2027-08-10T09:00:00Z');
  await openLatest(page, api, aLumpSinceJuly());
  await expect(shown(page, 'side-right')).toContainText(
    'Changed. First noticed 8 Jul 2027. Size: 9 mm on 8 Jul 2027, 12 mm on 9 Aug 2027',
  );
  await expect(shown(page, 'side-right')).toContainText('Mild, up from none');
  await expect(shown(page, 'side-left')).toContainText('None, down from mild');
  await expect(shown(page, 'open-flags')).toContainText(/New lump or thickening, right side\s*8 Jul 2027/);
  await expect(shown(page, 'information')).toContainText('Mention this when you speak to a clinician');
  await expect(shown(page, 'cycle')).toContainText('The two checks fell in different phases');
  await auditScreen(page);
  await shoot(page, 'report-lump');
});

test('a first check with severe pain leads with advice, and is never calm', async ({ page, member }) => {
  await signIn(page, member);
  await completeCheck(page, { left: { pain: 3 } });
  const advice = shown(page, 'flag-advice');
  const recommendation = shown(page, 'recommendation-routine');
  await expect(advice).toContainText(/Book an appointment.*Severe pain, left side/);
  await expect(recommendation).toContainText('Contact a clinician, then keep checking monthly');
  expect(await topOf(advice)).toBeLessThan(await topOf(recommendation));
  await expect(page.getByText('There is nothing to compare with yet')).toBeVisible();
  await expect(page.getByText('This app does not diagnose').filter({ visible: true })).toBeInViewport();
  await expect(shown(page, 'earned-points')).toContainText('+50');
  await auditScreen(page);
  await shoot(page, 'report-severe');

  await press(page, 'Done');
  await expect(shown(page, 'red-flag-banner')).toContainText('Severe pain, left side');
  await expect(page.getByText('Keep checking monthly')).toHaveCount(0);
});

test('luteal tenderness over three cycles is likely cyclical, until a check outside that phase shows it', async ({
  page,
  api,
  setClock,
}) => {
  const tender = { both: { tenderness: 1 } } as const;
  const pain = ['2027-03-24', '2027-04-21', '2027-05-17'].flatMap((day) =>
    logsFrom(day, 3, { symptoms: ['breast_pain'] }),
  );
  const history = withChecks(aHistory({ cycleLogs: [...periodsFrom('2027-03-01', 3), ...pain] }), {
    '2027-03-24': tender,
    '2027-04-21': tender,
  });
  await setClock('2027-05-19T09:00:00Z');
  const member = await memberWith(api, history);
  await signIn(page, member);
  const third = await completeCheck(page, tender);

  const hints = shown(page, 'cyclical-hints');
  await expect(shown(page, 'cycle')).toContainText('This check: Day 24, luteal');
  await expect(hints).toContainText('Tenderness: likely cyclical');
  await expect(hints).toContainText('One after your period would confirm it');
  await expect(hints).toContainText('does not explain a lump');
  await expect(shown(page, 'log-summary')).toContainText('Breast pain on 9 days, 9 of them luteal, in 3 of 3 cycles');
  await expect(shown(page, 'recommendation-routine')).toContainText('Keep checking monthly');
  await expect(page.getByText(/all clear|\bnormal\b/i).filter({ visible: true })).toHaveCount(0);
  await auditScreen(page);
  await shoot(page, 'report-cyclical');

  const checkAfterPeriod = async (date: string, answers: CheckAnswers) => {
    await setClock(`${date}T15:00:00Z`);
    await api.push(member, { checks: [aCompletedCheck(date, answers, history)] });
    await page.goto(`/report/${third}`);
  };
  await api.push(member, { cycleLogs: periodsFrom('2027-05-24', 1) });
  await checkAfterPeriod('2027-05-31', {});
  await expect(hints).toContainText('Tenderness: likely cyclical');
  await expect(hints).not.toContainText('would confirm it');

  await checkAfterPeriod('2027-06-02', tender);
  await expect(shown(page, 'cycle')).toBeVisible();
  await expect(hints).toBeHidden();
});

test('a late period makes the phase an estimate, which earns no label', async ({ page, api, setClock }) => {
  await setClock('2027-04-21T15:00:00Z');
  await openLatest(page, api, withChecks(aHistory(), { '2027-03-08': {}, '2027-04-21': { both: { tenderness: 2 } } }));
  await expect(shown(page, 'cycle')).toContainText(
    'Day 24, luteal (estimated: 51 days since the last known period start)',
  );
  await expect(shown(page, 'cycle')).toContainText('By this estimate');
  await expect(shown(page, 'cyclical-hints')).toContainText('estimated to have fallen in the luteal phase');
  await expect(shown(page, 'recommendation-monitor')).toContainText('Check again after your next period');
  await expect(page.getByText('likely cyclical')).toHaveCount(0);
  await shoot(page, 'report-monitor');
});

test('without periods there is no phase, and a rise is checked again in two weeks', async ({ page, api, setClock }) => {
  await setClock('2027-04-08T09:00:00Z');
  const profile = aProfile({ periodStatus: 'menopause', periodStatusSince: '2025-01-01', lastPeriodStart: null });
  await signIn(page, await memberWith(api, withChecks(aHistory({ profile }), { '2027-03-08': {} })));
  await completeCheck(page, { right: { tenderness: 2 } });
  await expect(shown(page, 'recommendation-monitor')).toContainText('Check again in two weeks, around 22 April');
  await expect(shown(page, 'information')).toContainText('See a clinician if it gets worse');
  await expect(shown(page, 'cycle')).toContainText('this check has no cycle day');
  await expect(page.getByText(/luteal|next period/).filter({ visible: true })).toHaveCount(0);
  await auditScreen(page);
});

test('a baseline reset warns of findings, changes no old report and closes no flag', async ({
  page,
  api,
  setClock,
}) => {
  await setClock('2027-04-09T09:00:00Z');
  const history = withChecks(aHistory(), {
    '2027-03-08': {},
    '2027-04-08': { both: { tenderness: 2 }, left: { discharge: true } },
  });
  await openLatest(page, api, history);
  const dialog = page.getByRole('dialog');
  await press(page, 'Make this my baseline');
  await expect(dialog).toContainText('could make a symptom look usual');
  await auditScreen(page);
  await shoot(page, 'baseline-warning');
  await press(page, 'Keep my baseline');
  await expect(page.getByText('Your baseline', { exact: true })).toBeHidden();

  await press(page, 'Make this my baseline');
  await press(page, 'Use it anyway');
  await expect(page.getByText('Your baseline', { exact: true })).toBeVisible();
  await expect(page.getByText('Compared with your baseline of 8 March 2027')).toBeVisible();

  await setClock('2027-05-08T09:00:00Z');
  await page.goto('/');
  await completeCheck(page, { both: { tenderness: 2 } });
  await expect(page.getByText('Compared with your baseline of 8 April 2027')).toBeVisible();
  await expect(shown(page, 'side-left')).toContainText('Moderate, same as baseline');
  await expect(shown(page, 'side-left')).toContainText('No, baseline: yes');
  await expect(shown(page, 'recommendation-routine')).toContainText('does not settle the finding below');
  await expect(shown(page, 'open-flags')).toContainText('Nipple discharge, left side');

  await page.goto(`/report/${history.checks[0]!.id}`);
  await press(page, 'Make this my baseline');
  await expect(button(dialog, 'Use as baseline')).toBeVisible();
  await expect(dialog).not.toContainText('look usual');
});

test('she decides on her learned cycle length, and a refusal holds for that length', async ({
  page,
  api,
  setClock,
}) => {
  await setClock('2027-06-08T15:00:00Z');
  const member = await openLatest(
    page,
    api,
    withChecks(aHistory({ cycleLogs: periodsFrom('2027-03-01', 4, 31) }), { '2027-06-08': {} }),
  );
  const offer = shown(page, 'learned-cycle');
  await expect(offer).toContainText('Your cycle looks like 31 days');
  await auditScreen(page);
  await shoot(page, 'report-first');
  await press(page, 'Keep 28 days');
  await expect(offer).toBeHidden();
  await page.reload();
  await expect(shown(page, 'log-summary')).toBeVisible();
  await expect(offer).toBeHidden();

  await setClock('2027-09-20T09:00:00Z');
  await api.push(member, { cycleLogs: periodsFrom('2027-07-07', 3, 35) });
  await page.reload();
  await press(page, 'Use 33 days');
  await expect(offer).toBeHidden();
  await expect.poll(() => api.call('GET', '/profile', member.token)).toMatchObject({ cycleLength: 33 });
});

test('an unknown report leads back to her checks', async ({ page, member }) => {
  await signIn(page, member, '/report/unknown');
  await expect(page.getByText('This report is not on this phone')).toBeVisible();
  await auditScreen(page);
  await press(page, 'See your checks');
  await expect(page).toHaveURL(/\/checks$/);
});
