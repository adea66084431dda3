import { pointAt } from '../src/rules';
import { auditScreen, doubleTap, expect, setOffline, shoot, signIn, test } from './support';
import {
  button,
  checkStatus,
  choice,
  markCard,
  nextStep,
  noticeLump,
  question,
  signTile,
  startCheck,
} from './support/check';
import { countEffort } from './support/effort';
import { tapMap } from './support/map';

test('a lump takes at most 7 taps, offline and before any check', async ({ page, member, api }) => {
  const { tap, total } = countEffort(page);
  await signIn(page, member);
  await button(page, 'I noticed something').waitFor();
  await setOffline(page, true);
  await tap(button(page, 'I noticed something'));
  await tap(choice(page, 'Your left'));
  await tap(signTile(page, 'lump'));
  await expect(page.getByTestId('concern-advice')).toBeInViewport({ ratio: 1 });
  await tap(button(page, 'Next'));
  await expect(button(page, 'Save')).toBeDisabled();
  await tap({ click: () => tapMap(page, 'left', pointAt('left', 2, 'midway')) });
  await tap(choice(page, 'Pea'));
  await shoot(page, 'noticed-map');
  await tap({ click: () => doubleTap(button(page, 'Save')) });
  await expect(page.getByTestId('red-flag-banner')).toContainText('Lump 1');
  expect(total().taps).toBe(7);

  await setOffline(page, false);
  await expect
    .poll(() => api.pull(member))
    .toMatchObject({ checks: [], sightings: [{ side: 'left', signs: ['lump'], lesions: [{ sizeLike: 'pea' }] }] });
});

test('she can say that it is a lump already followed, and leaving or a restart loses nothing', async ({
  page,
  member,
}) => {
  await signIn(page, member);
  await noticeLump(page, 'right');
  await button(page, 'I noticed something').click();
  await choice(page, 'Your right').click();
  await signTile(page, 'lump').click();
  await expect(checkStatus(page)).toHaveText('Say which lump it is.');
  await choice(page, 'Lump 1: upper, toward the armpit').click();
  await choice(page, 'Larger or different').click();
  await signTile(page, 'heat').click();
  await shoot(page, 'noticed-signs');
  await auditScreen(page);
  await button(page, 'Next').click();
  await choice(markCard(page, 1), 'Walnut').click();
  await button(page, 'Close').click();
  await expect(page.getByRole('dialog')).toContainText('Contact a clinician today');
  await button(page, 'Keep for later').click();
  await expect(page).toHaveURL('/');

  await page.reload();
  await expect(page.getByTestId('red-flag-banner')).toContainText('Contact a clinician today');
  await button(page, 'Finish what you noticed').click();
  await button(page, 'Save').click();
  await startCheck(page);
  await nextStep(page, 'right-questions');
  await expect(page.getByTestId('earlier-lump')).toContainText(['Like a walnut (about 40 mm) on']);
  await expect(page.getByTestId('earlier-lump')).toHaveCount(1);
  await expect(question(page, 'earlier')).toContainText('Hot, redder or darker area');
});
