import { randomUUID } from 'node:crypto';
import type { Page } from '@playwright/test';
import type { Redemption } from '../src/rules';
import { aCheck } from '../testing/builders';
import { auditScreen, expect, setOffline, shoot, signIn, test } from './support';
import { button, choice } from './support/check';
import { entries, expectBalance, publishQuiz, redeem, redeemButton, serverLedger, toast } from './support/points';

const BOOKMARK = 'Sample: bookmark';

const rewardCard = (page: Page, title: string) => page.getByTestId('reward').filter({ hasText: title });

test('acceptance 7: Redeem is disabled at 40, and at 60 leaves 10 and a redemption entry', async ({
  page,
  api,
  member,
}) => {
  async function earnByQuiz(questions: number) {
    const { id: quizId } = await publishQuiz(api, 'Basics', questions);
    const attempt = { id: randomUUID(), quizId, answers: Array(questions).fill(1), score: questions };
    await api.push(member, { quizAttempts: [{ ...attempt, completedAt: new Date().toISOString() }] });
  }
  await earnByQuiz(2);
  await signIn(page, member, '/points');
  await expect(page.getByRole('progressbar', { name: `10 more points for ${BOOKMARK}` })).toBeVisible();
  await button(page, 'See rewards').click();
  await expectBalance(page, 40);
  await expect(redeemButton(page, BOOKMARK)).toBeDisabled();
  await expect(rewardCard(page, BOOKMARK)).toContainText('10 more points needed');

  await earnByQuiz(4);
  await expectBalance(page, 60);
  await redeemButton(page, BOOKMARK).click();
  await expect(page.getByRole('dialog')).toContainText('This spends 50 points and leaves you 10.');
  await shoot(page, 'redeem-confirm');
  await button(page, 'Spend 50 points').click();

  await expect(page.getByRole('heading', { name: 'How to collect' })).toBeVisible();
  const [redemption] = await api.admin<Redemption[]>('GET', '/redemptions');
  await expect(page.getByTestId('claim-code')).toContainText(redemption!.claimCode);
  await auditScreen(page);
  await shoot(page, 'receipt');
  await button(page, 'Done').click();
  await expectBalance(page, 10);
  await expect(page.getByRole('alert')).toBeHidden();
  await button(page, 'Back').click();
  await entries(page)
    .filter({ hasText: `Redeemed: ${BOOKMARK}−50` })
    .click();
  await expect(page).toHaveURL(`/redemption/${redemption!.id}`);
  expect((await serverLedger(api, member)).filter(([, amount]) => amount < 0)).toEqual([['redemption', -50]]);
});

test.describe('in Los Angeles', () => {
  test.use({ timezoneId: 'America/Los_Angeles' });

  test('a limit runs by her month, each obstacle is named, and she is told of a refund', async ({
    page,
    api,
    setClock,
  }) => {
    await setClock('2027-03-31T15:15:00-07:00');
    const pin = await api.admin('POST', '/rewards', { title: 'Pin', cost: 10, stock: 1 });
    await api.admin('POST', '/rewards', { title: 'Tea', cost: 20, stock: 5, limitPerMonth: 1 });
    const member = await api.createMember();
    await api.push(member, { checks: [aCheck('2027-03-31')] });
    await signIn(page, member, '/rewards');
    await redeem(page, 'Tea');
    await expect(page.getByText('Show this code to the staff')).toBeVisible();
    await button(page, 'Done').click();

    await setClock('2027-03-31T18:00:00-07:00');
    await redeemButton(page, 'Pin').click();
    await expect(page.getByRole('dialog')).toBeVisible();
    await api.admin('PATCH', `/rewards/${pin.id}`, { stock: 0 });
    await button(page, /^Spend/).click();
    await expect(page.getByRole('alert')).toContainText(/Not redeemed: Pin.*out of stock\. No points were spent/);
    await expect(button(page, 'Redeem Pin, Out of stock')).toBeDisabled();
    await expect(button(page, 'Redeem Tea, Monthly limit reached')).toBeDisabled();
    await auditScreen(page);
    await shoot(page, 'rewards');
    await button(page, 'Dismiss').click();
    await expect(page.getByRole('alert')).toBeHidden();

    await setOffline(page, true);
    await expect(button(page, `Redeem ${BOOKMARK}, Redeeming needs a connection`)).toBeDisabled();
    await setClock('2027-04-01T08:00:00-07:00');
    await setOffline(page, false);
    await redeem(page, 'Tea');
    await button(page, 'Done').click();
    await choice(page, 'My rewards').click();
    const [march] = await api.admin<Redemption[]>('GET', '/redemptions');
    await api.admin('POST', `/redemptions/${march!.id}/cancel`);
    await expect(toast(page)).toContainText('+20 · Refund: Tea');
    await expectBalance(page, 60);
    await expect(page.getByTestId('my-reward')).toContainText(['Requested', 'Cancelled']);
    await auditScreen(page);
    await shoot(page, 'my-rewards');
  });
});
