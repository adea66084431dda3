import { aHistory } from '../testing/builders';
import { aLumpSinceJuly, periodsFrom, withChecks } from '../testing/stories';
import { auditScreen, expect, shoot, signIn, test } from './support';
import { button } from './support/check';
import { memberWith, openLatest, press, shown } from './support/report';

test('a report opens with its verdict, and an old calm one stays calm beside what came since', async ({
  page,
  api,
  setClock,
}) => {
  await setClock('2027-08-10T09:00:00Z');
  const history = aLumpSinceJuly();
  await openLatest(page, api, history);
  const verdict = shown(page, 'recommendation-see_clinician');
  await expect(verdict).toContainText(
    /Contact a clinician.*Lump 1, right side.*12 mm, from about 9.*as soon as you can.*does not diagnose/,
  );
  await expect(verdict).toBeInViewport({ ratio: 1 });
  await expect(page.getByLabel('Tenderness, right side: Mild, up from none')).toBeVisible();
  await expect(page.getByLabel('Tenderness, left side: None, down from mild')).toBeVisible();
  await expect(shown(page, 'answers')).toContainText('Firm, pea-sized');
  await expect(shown(page, 'information')).toContainText('Mention this when you speak to a clinician');
  await expect(shown(page, 'since-then')).toBeHidden();
  await auditScreen(page);
  await shoot(page, 'report-lump');

  await page.goto(`/report/${history.checks[3]!.id}`);
  await expect(shown(page, 'recommendation-routine')).toContainText(/Keep checking monthly.*Next check: July 2027/);
  await expect(shown(page, 'since-then')).toContainText(/Lump 1, right side.*Contact a clinician/);
  await expect(page.getByText(/all clear|\bnormal\b/i)).toHaveCount(0);
  await shoot(page, 'report-calm');
});

test('a baseline reset warns of findings and changes no report, and a withdrawal repeats the advice', async ({
  page,
  api,
  setClock,
}) => {
  await setClock('2027-04-09T09:00:00Z');
  const history = withChecks(aHistory(), {
    '2027-03-08': {},
    '2027-04-08': { both: { tenderness: 2 }, left: { discharge: true } },
  });
  const member = await openLatest(page, api, history);
  const [dialog, tag] = [
    page.getByRole('dialog'),
    page.getByText('Baseline', { exact: true }).filter({ visible: true }),
  ];
  await press(page, 'Make this my baseline');
  await expect(dialog).toContainText('could make a symptom look usual');
  await press(page, 'Keep my baseline');
  await expect(tag).toBeHidden();
  await press(page, 'Make this my baseline');
  await press(page, 'Use it anyway');
  await expect(tag).toBeVisible();
  await expect(shown(page, 'answers')).toContainText('Beside your baseline of 8 March');

  const points = await api.call('GET', '/points', member.token);
  await press(page, 'Withdraw this check');
  await expect(dialog).toContainText(/Withdraw your baseline.*Fluid from the nipple, left side.*Book an appointment/);
  await auditScreen(page);
  await button(dialog, 'Withdraw it').click();
  await expect(page.getByText('You withdrew this check')).toBeVisible();
  await press(page, 'See your checks');
  await expect(button(page, /^Report of/)).toHaveText([/8 March 2027.*Baseline/]);
  await expect.poll(async () => (await api.pull(member)).withdrawals).toHaveLength(1);
  expect(await api.call('GET', '/points', member.token)).toEqual(points);

  await page.goto('/report/unknown');
  await expect(page.getByText('This report is not on this phone')).toBeVisible();
});

test('she decides on her learned cycle length, and a refusal holds for that length', async ({
  page,
  api,
  setClock,
}) => {
  await setClock('2027-06-08T15:00:00Z');
  const member = await memberWith(api, aHistory({ cycleLogs: periodsFrom('2027-03-01', 4, 31) }));
  await signIn(page, member, '/calendar');
  const offer = shown(page, 'learned-cycle');
  await expect(offer).toContainText('Your cycle looks like 31 days');
  await press(page, 'Keep 28 days');
  await expect(offer).toBeHidden();
  await page.reload();
  await expect(page.getByText('June 2027').first()).toBeVisible();
  await expect(offer).toBeHidden();

  await setClock('2027-09-20T09:00:00Z');
  await api.push(member, { cycleLogs: periodsFrom('2027-07-07', 3, 35) });
  await page.reload();
  await press(page, 'Use 33 days');
  await expect(offer).toBeHidden();
  await expect.poll(() => api.call('GET', '/profile', member.token)).toMatchObject({ cycleLength: 33 });
});
