import { aCompletedCheck } from '../testing/builders';
import { doubleTap, expect, shoot, signIn, test } from './support';
import { button, signTile, tick } from './support/check';

test('discharge entered by mistake is corrected days later, with no second award', async ({ page, api, setClock }) => {
  await setClock('2027-03-08T13:00:00Z');
  const member = await api.createMember();
  const mistaken = aCompletedCheck('2027-03-08', { right: { signs: ['fluid'], tenderness: 1 } });
  await api.push(member, { checks: [mistaken] });
  await setClock('2027-03-12T10:00:00Z');
  await signIn(page, member, `/report/${mistaken.id}`);

  await button(page, 'Correct this check').click();
  await expect(button(page, 'Save correction')).toBeDisabled();
  await shoot(page, 'check-correct');
  await button(page, 'Close').click();
  await button(page, 'Correct this check').click();
  await button(page, 'Edit Right side: questions').click();
  await expect(signTile(page, 'fluid')).toBeChecked();
  await tick(page, 'None of these').click();
  await button(page, 'Back to review').click();
  await doubleTap(button(page, 'Save correction'));
  const dialog = page.getByRole('dialog');
  await expect(dialog.getByTestId('concern-advice')).toContainText('Fluid from the nipple');
  await dialog.getByRole('button').first().click();

  await expect(page.getByRole('heading', { name: 'Keep checking monthly' })).toBeVisible();
  await expect(page.getByRole('main').getByText(/corrected/i)).toBeVisible();
  await expect
    .poll(async () => (await api.pull(member)).checks.find((check) => check.corrects === mistaken.id))
    .toMatchObject({
      localDate: '2027-03-08',
      cycleDay: 8,
      recommendation: 'routine',
      findings: [{ tenderness: 1 }, {}],
    });
  expect((await api.pull(member)).pointEntries.filter(({ source }) => source === 'exam')).toHaveLength(1);
  await button(page, 'Back').click();
  await expect(button(page, 'Start self-check')).toBeVisible();
  await expect(page.getByTestId('red-flag-banner')).toHaveCount(0);
});
