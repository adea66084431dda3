/** Every browser test doubles its presses. These are the costliest ones, with real touches on the smallest phone. */
import { aCheck } from '../testing/builders';
import { doubleTap, expect, signIn, test } from './support';
import { button, choice, expectStep } from './support/check';
import { publishQuiz, serverLedger } from './support/points';
import { doubleEnter } from './support/taps';

test.use({ viewport: { width: 320, height: 568 } });

test('a double tap stores one contact, skips no guide and answers for one lump', async ({ page, api, setClock }) => {
  await setClock('2027-03-08T10:00:00Z');
  const member = await api.createMember();
  await api.push(member, { checks: [aCheck('2027-03-07', { right: { newLump: true, lesionsReported: 2 } })] });
  await signIn(page, member);
  await doubleTap(button(page, 'I have contacted a clinician'));
  await doubleTap(button(page, 'Save'), 120);

  await doubleTap(button(page, 'Start self-check'));
  await expectStep(page, 'intro');
  await doubleTap(button(page, 'Begin'));
  await expectStep(page, 'right-video');
  await doubleTap(button(page, 'Next'), 120);
  await expectStep(page, 'right-questions');
  await doubleTap(choice(page, 'Gone').first());
  await expect(page.getByRole('radio', { name: 'Gone', checked: true })).toHaveCount(1);
  await expect.poll(async () => (await api.pull(member)).clinicianContacts).toHaveLength(1);
});

test('a double tap or key press skips no correction or score, and confirms no spending or deletion', async ({
  page,
  api,
  member,
}) => {
  const quiz = await publishQuiz(api, 'Two questions', 2);
  await api.admin('POST', '/rewards', { title: 'Pen', cost: 10, stock: 5 });
  await signIn(page, member, `/quiz/${quiz.id}`);
  await choice(page, 'Not this one').click();
  await doubleEnter(button(page, 'Check answer'));
  await expect(page.getByRole('alert')).toContainText('The answer is: This one.');
  await button(page, /^Next/).click();
  await choice(page, 'Not this one').click();
  await doubleTap(button(page, 'Check answer'), 120);
  await expect(page.getByRole('alert')).toContainText('The answer is: This one.');
  await doubleTap(button(page, 'See score'));
  await expect(page.getByRole('heading', { name: '0 of 2 correct' })).toBeVisible();

  await page.goto('/rewards');
  await doubleEnter(button(page, /^Redeem Pen/));
  await button(page, 'Cancel').click();
  await doubleTap(button(page, /^Redeem Pen/));
  await doubleTap(button(page, 'Spend 10 points'));
  await expect(page.getByTestId('claim-code')).toBeVisible();

  await page.goto('/profile');
  await doubleTap(button(page, 'Delete account'));
  await expect(button(page, 'Delete everything')).toBeVisible();
  expect((await serverLedger(api, member)).filter(([, amount]) => amount < 0)).toEqual([['redemption', -10]]);
  await doubleTap(button(page, 'Delete everything'));
  await expect(button(page, 'Sign in')).toBeVisible();
});
