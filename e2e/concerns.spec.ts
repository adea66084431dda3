import { pointAt } from '../src/rules';
import { aHistory, logsFrom, withCheck } from '../testing/builders';
import { withLump, withNoticed, withStep } from '../testing/care';
import { auditScreen, doubleTap, expect, setOffline, shoot, signIn, test } from './support';
import { button, choice, completeCheck, noticeLump, tick } from './support/check';
import { memberWith, press, shown } from './support/report';

const withBaseline = withCheck(aHistory(), '2027-03-08');

test('acceptance 4: discharge after a baseline gives see_clinician and the red-flag banner', async ({
  page,
  api,
  setClock,
}) => {
  await setClock('2027-04-08T09:00:00Z');
  await signIn(page, await memberWith(api, withBaseline));
  await expect(button(page, 'Start self-check')).toBeVisible();
  await expect(shown(page, 'red-flag-banner')).toBeHidden();

  await completeCheck(page, { right: { discharge: true } });
  await expect(shown(page, 'recommendation-see_clinician')).toContainText(
    /Contact a clinician.*Fluid from the nipple, right side/,
  );
  await press(page, 'Done');
  await expect(shown(page, 'red-flag-banner')).toContainText('Fluid from the nipple, right side');
});

test('a lump found between checks is booked, cleared, quiet for three months, and then larger', async ({
  page,
  api,
  setClock,
}) => {
  test.slow();
  const [banner, following] = [shown(page, 'red-flag-banner'), shown(page, 'following')];
  const verdict = shown(page, 'recommendation-see_clinician');
  const openOn = async (date: string) => {
    await setClock(`${date}T09:00:00Z`);
    await page.goto('/');
  };
  await setClock('2027-02-08T09:00:00Z');
  const member = await memberWith(
    api,
    withCheck(aHistory({ profile: { ...withBaseline.profile, lastPeriodStart: '2027-01-01' } }), '2027-01-08'),
  );
  await signIn(page, member);
  await noticeLump(page, 'right', { ...pointAt('right', 10, 'midway'), size: '12' });
  await expect(banner).toContainText('Lump 1, right side');

  await press(page, 'I have contacted a clinician');
  await page.getByLabel('Appointment (optional)', { exact: true }).fill('2027-03-16');
  await doubleTap(button(page, 'Save'));
  await expect(following).toContainText('Appointment on 16 March');
  await expect(banner).toBeHidden();

  await openOn('2027-03-17');
  await expect(following).toContainText('How did it go?');
  await shoot(page, 'home-following');
  await press(page, 'How did it go?');
  await choice(page, 'Seen a clinician').click();
  await choice(page, 'Nothing more needed').click();
  await page.getByLabel('In your own words').fill('cyst, had an ultrasound');
  await press(page, 'Save');
  await expect(following).toContainText('Examined on 16 March');

  // April and May are checked on her other phone.
  await expect.poll(async () => (await api.pull(member)).clinicianContacts).toHaveLength(2);
  const synced = aHistory(await api.pull(member));
  await api.push(member, { checks: withLump(withLump(synced, '2027-04-08', 'same'), '2027-05-08', 'same').checks });
  await openOn('2027-06-08');
  await expect(shown(page, 'check-card')).toContainText('8 May 2027');
  const june = await completeCheck(page);
  await expect(verdict).toContainText(/Keep following it.*No change.*Mention the lump at your next visit.*Go sooner/);
  await shoot(page, 'report-quiet');

  await openOn('2027-07-07');
  await expect(following).toContainText('Examined on 16 March');
  await expect(banner).toBeHidden();
  await completeCheck(page, { earlier: 'changed', right: { earlierSize: '30' } });
  await expect(verdict).toContainText(/Contact a clinician.*Larger, about 30 mm, from about 12/);
  await shoot(page, 'report-larger');
  await press(page, 'Done');
  await expect(banner).toContainText('Larger than when it was examined on 16 March');

  await button(banner, /^Lump 1/).click();
  await expect(shown(page, 'timeline')).toContainText(
    /7 July.*Larger.*8 April to 8 June · 3 self-checks.*No change.*“cyst, had an ultrasound”.*Booked.*8 February.*12 mm/,
  );
  await auditScreen(page);
  await shoot(page, 'concern');
  await press(page, /^8 April to 8 June/);
  await expect(page).toHaveURL(`/report/${june}`);
  await expect(verdict).toContainText('Keep following it');
  await expect(shown(page, 'since-then')).toContainText(/Contact your clinician again.*Larger/);
  await shoot(page, 'report-since');
});

test('a step is about what she picks, works offline, and can be repeated, declined or withdrawn', async ({
  page,
  api,
  setClock,
}) => {
  test.slow();
  const [banner, dialog] = [shown(page, 'red-flag-banner'), page.getByRole('dialog')];
  const referred = withStep(withNoticed(withBaseline, '2027-04-01', 'left', ['rash']), '2027-04-02', {
    step: 'seen',
    result: 'tests',
    nextDate: '2027-06-01',
  });
  const history = withCheck(referred, '2027-05-08', { left: { signs: ['rash'] }, right: { signs: ['heat'] } });
  await setClock('2027-05-12T09:00:00Z');
  const member = await memberWith(api, {
    ...history,
    cycleLogs: logsFrom('2027-04-10', 14, { symptoms: ['breast_pain'] }),
  });
  await signIn(page, member);
  await expect(banner).toContainText(/Contact a clinician today.*No change. You are booked for 1 June/);
  await auditScreen(page);
  await shoot(page, 'home-banner');
  await doubleTap(button(page, /^My clinician knows/));
  await expect(shown(page, 'following')).toContainText('Tests or result on 1 June');

  await setOffline(page, true);
  await press(page, 'I have contacted a clinician');
  await page.getByLabel('Date you contacted them').fill('2027-05-07');
  await press(page, 'Save');
  await expect(page.getByText('Enter 8 May 2027 or later')).toBeVisible();
  await auditScreen(page);
  await shoot(page, 'care-step');
  await tick(page, 'Hot, redder or darker area, right side').click();
  await choice(page, 'Decided not to go').click();
  await press(page, 'Save');
  await expect(dialog).toContainText(/Breast pain 14 days in a row.*Book an appointment/);
  await press(page, 'I have decided not to go');
  await expect(banner).toContainText('Hot, redder');
  await expect(banner).not.toContainText('14 days');
  await setOffline(page, false);
  await expect.poll(async () => (await api.pull(member)).clinicianContacts).toHaveLength(3);

  await press(page, /^Rash, flaking/);
  await expect(shown(page, 'suggested-article').first()).toContainText('Waiting for tests or a result');
  await shoot(page, 'concern-waiting');
  await press(page, 'Back');

  await page.getByRole('tab', { name: 'Self-check' }).click();
  await press(page, /^No longer followed/);
  await expect(button(page, /decided not to go/)).toBeVisible();
  await auditScreen(page);
  await shoot(page, 'past-concerns');
  await press(page, /decided not to go/);
  await press(page, /^Withdraw: Decided not to go/);
  await doubleTap(button(dialog, 'Withdraw it'));
  await expect(shown(page, 'concern-act')).toContainText('Contact a clinician');
  await expect.poll(async () => (await api.pull(member)).withdrawals).toHaveLength(1);
});

test('a lump examined before she joined is recorded as such, and a change entered by mistake is withdrawn', async ({
  page,
  api,
  setClock,
}) => {
  const dialog = page.getByRole('dialog');
  await setClock('2027-03-09T09:00:00Z');
  await signIn(page, await memberWith(api, withLump(aHistory(), '2027-03-08', 'new')));
  await press(page, /^Lump 1/);
  await press(page, 'I have contacted them');
  await choice(page, 'Seen a clinician').click();
  await choice(page, 'Nothing more needed').click();
  await page.getByLabel('Date you were seen').fill('2025-06-02');
  await shoot(page, 'care-step-seen');
  await press(page, 'Save');
  await button(dialog, 'Yes, the same lump').click();
  await expect(shown(page, 'concern-examined')).toContainText('Examined on 2 June 2025');

  await press(page, 'It has changed');
  await button(dialog, 'Record it for today').click();
  await expect(shown(page, 'concern-act')).toContainText('Larger or different since it was examined');
  await press(page, /^Withdraw: Larger or different/);
  await expect(dialog).toContainText(/Lump 1, right side.*Book an appointment/);
  await shoot(page, 'withdraw');
  await button(dialog, 'Withdraw it').click();
  await expect(shown(page, 'concern-examined')).toBeVisible();
});
