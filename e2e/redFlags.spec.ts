import { pointAt } from '../src/rules';
import { aCompletedCheck, aHistory } from '../testing/builders';
import { withChecks } from '../testing/stories';
import { auditScreen, expect, setOffline, shoot, signIn, test } from './support';
import { button, completeCheck } from './support/check';
import { memberWith, press, shown } from './support/report';

const DATE_FIELD = 'Date you contacted them';
const withBaseline = withChecks(aHistory(), { '2027-03-08': {} });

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
    /Contact a clinician.*Nipple discharge, right side/,
  );
  await press(page, 'Done');
  await expect(shown(page, 'red-flag-banner')).toContainText('Nipple discharge, right side');
});

test('a lump is followed from its first mark to a clinician, and a new finding raises the banner again', async ({
  page,
  api,
  setClock,
}) => {
  test.slow();
  const banner = shown(page, 'red-flag-banner');
  await setClock('2027-04-08T09:00:00Z');
  await signIn(page, await memberWith(api, withBaseline));
  await completeCheck(page, { right: { newLump: true, marks: [{ ...pointAt('right', 10, 'midway'), size: '10' }] } });
  await expect(shown(page, 'side-right')).toContainText('New in this check. First noticed 8 Apr 2027. About 10 mm');

  await setClock('2027-05-08T09:00:00Z');
  await page.goto('/');
  await expect(banner).toContainText('New lump or thickening, right side');
  await completeCheck(page, { earlier: 'same' });
  await expect(shown(page, 'side-right')).toContainText('Still there. First noticed 8 Apr 2027');
  await expect(shown(page, 'open-flags')).toContainText('8 Apr 2027');
  await press(page, 'Summary for a clinician');
  await expect(shown(page, 'summary-preview')).toContainText(
    '1. Right side, 10 o’clock, upper outer quadrant, midway out (Still there. First noticed 8 Apr 2027',
  );

  await setClock('2027-05-12T09:00:00Z');
  await page.goto('/');
  await expect(banner).toBeVisible();
  await auditScreen(page);
  await shoot(page, 'home-flagged');
  await press(page, 'Open the report');
  await press(page, 'I have contacted a clinician');
  await page.getByLabel(DATE_FIELD).fill('2027-05-10');
  await press(page, 'Save');
  await expect(page.getByText('You contacted a clinician on 10 May 2027')).toBeVisible();
  await expect(shown(page, 'open-flags')).toBeHidden();
  await page.goto('/');
  await expect(button(page, 'Start self-check')).toBeVisible();
  await expect(banner).toBeHidden();

  await completeCheck(page, { earlier: 'gone', left: { skinChange: true } });
  await expect(shown(page, 'side-right')).toContainText('Gone. First noticed 8 Apr 2027');
  await press(page, 'Done');
  await expect(banner).toContainText('Change in skin, nipple or shape, left side');
  await expect(banner).not.toContainText('lump');
});

test('a contact needs a possible date, and closes only what she had found by then', async ({ page, api, setClock }) => {
  await setClock('2027-05-12T09:00:00Z');
  const history = withChecks(withBaseline, {
    '2027-04-08': { left: { discharge: true } },
    '2027-05-08': { right: { hotOrFever: true } },
  });
  const member = await memberWith(api, history);
  await signIn(page, member);
  await expect(shown(page, 'red-flag-banner')).toContainText('Contact a clinician today');
  await press(page, 'I have contacted a clinician');

  const refusals = { '': 'Enter the date', '2027-05-13': 'in the future', '2027-04-07': 'Enter 8 April 2027 or later' };
  for (const [date, error] of Object.entries(refusals)) {
    await page.getByLabel(DATE_FIELD).fill(date);
    await press(page, 'Save');
    await expect(page.getByRole('alert')).toContainText(error);
  }
  await page.getByLabel(DATE_FIELD).fill('2027-04-20');
  await expect(shown(page, 'closing-flags')).toContainText('Nipple discharge, left side');
  await expect(shown(page, 'staying-flags')).toContainText('fever with breast pain, right side');
  await auditScreen(page);
  await shoot(page, 'contact');

  await setOffline(page, true);
  await press(page, 'Save');
  await expect(shown(page, 'red-flag-banner')).toContainText('fever with breast pain');
  await expect(shown(page, 'red-flag-banner')).not.toContainText('discharge');
  await setOffline(page, false);
  await expect.poll(() => api.pull(member)).toMatchObject({ clinicianContacts: [{ date: '2027-04-20' }] });
});

test('pain that shows as repeated only once two devices have synced raises the banner on both', async ({
  page,
  api,
  setClock,
  newDevice,
}) => {
  const sore = { left: { pain: 2 } } as const;
  const history = withChecks(aHistory(), { '2027-03-08': { left: { pain: 1 } } });
  await setClock('2027-04-10T09:00:00Z');
  const member = await memberWith(api, history);
  await signIn(page, member);
  await expect(button(page, 'Start self-check')).toBeVisible();
  await setOffline(page, true);

  await api.push(member, { checks: [aCompletedCheck('2027-04-08', sore, history)] });
  const other = await newDevice();
  await signIn(other, member);
  await expect(button(other, 'Start self-check')).toBeVisible();
  await expect(shown(other, 'red-flag-banner')).toBeHidden();

  await completeCheck(page, sore);
  await expect(shown(page, 'recommendation-routine')).toContainText('Keep checking monthly');
  await setOffline(page, false);
  await expect(shown(page, 'open-flags')).toContainText('pain in two checks in a row, left side');
  await expect(shown(page, 'recommendation-routine')).toContainText('Contact a clinician');

  await expect.poll(async () => (await api.pull(member)).checks).toHaveLength(3);
  await other.reload();
  await expect(shown(other, 'red-flag-banner')).toContainText('pain in two checks in a row, left side');
  await press(other, 'I have contacted a clinician');
  await press(other, 'Save');
  await expect.poll(async () => (await api.pull(member)).clinicianContacts).toHaveLength(1);
  await page.reload();
  await expect(shown(page, 'recommendation-routine')).toBeVisible();
  await expect(shown(page, 'open-flags')).toBeHidden();
});
