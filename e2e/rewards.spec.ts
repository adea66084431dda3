import type { Page, Route } from '@playwright/test';
import type { Redemption, Reward } from '../src/rules';
import type { Api, Member } from '../testing/api';
import { aCheck } from '../testing/builders';
import { auditScreen, expect, setOffline, setReachable, shoot, signIn, test } from './support';
import { button, choice } from './support/check';
import { answerQuiz, entries, expectBalance, publishQuiz, serverLedger, toast } from './support/points';

const REDEEM_CALL = '**/api/rewards/*/redeem';
const BOOKMARK = 'Sample: bookmark';

const redeemButton = (page: Page, title = BOOKMARK) => page.getByRole('button', { name: `Redeem ${title}` });
const rewardCard = (page: Page, title = BOOKMARK) => page.getByTestId('reward').filter({ hasText: title });
const debits = async (api: Api, member: Member) => (await serverLedger(api, member)).filter(([, amount]) => amount < 0);
const redemptions = (api: Api) => api.admin<Redemption[]>('GET', '/redemptions');

async function redeem(page: Page, title = BOOKMARK): Promise<void> {
  await redeemButton(page, title).click();
  await button(page, /^Spend \d+ points$/).click();
}

/** 130 points: her profile and two checks. That pays for two bookmarks, so a second charge would go through. */
async function openRewards(page: Page, api: Api): Promise<Member> {
  const member = await api.createMember();
  await api.push(member, { checks: [aCheck('2027-03-07'), aCheck('2027-03-08')] });
  await signIn(page, member, '/rewards');
  await expectBalance(page, 130);
  return member;
}

/** Resolves to the next redemption request, which goes nowhere until the test says so. */
async function holdRedemption(page: Page): Promise<Route> {
  const held = new Promise<Route>((resolve) => void page.route(REDEEM_CALL, resolve, { times: 1 }));
  await redeem(page);
  return held;
}

test.beforeEach(({ setClock }) => setClock('2027-03-08T14:00:00Z'));

test('acceptance 7: Redeem is disabled at 40, and at 60 leaves 10 and a redemption entry', async ({
  page,
  api,
  member,
}) => {
  async function takeQuiz(title: RegExp, ...rightly: boolean[]) {
    await button(page, /^Take a quiz/).click();
    await button(page, title).click();
    await answerQuiz(page, ...rightly);
    await button(page, 'Done').click();
    await button(page, 'Back').click();
  }
  await publishQuiz(api, 'Four questions', 4);
  await publishQuiz(api, 'Two questions', 2);
  await signIn(page, member, '/points');
  await expectBalance(page, 30);
  await takeQuiz(/^Two questions/, true, true);
  await expect(page.getByRole('progressbar', { name: `10 more points for ${BOOKMARK}` })).toBeVisible();
  await button(page, 'See rewards').click();
  await expectBalance(page, 40);
  await expect(redeemButton(page)).toBeDisabled();
  await expect(rewardCard(page)).toContainText('10 more points needed');

  await button(page, 'Back').click();
  await takeQuiz(/^Four questions/, true, true, true, true);
  await button(page, 'See rewards').click();
  await expectBalance(page, 60);
  await redeemButton(page).click();
  await expect(page.getByRole('dialog')).toContainText('This spends 50 points and leaves you 10.');
  await auditScreen(page);
  await shoot(page, 'redeem-confirm');
  await button(page, 'Spend 50 points').click();

  await expect(page.getByRole('heading', { name: 'How to collect' })).toBeVisible();
  const [redemption] = await redemptions(api);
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
  expect(await debits(api, member)).toEqual([['redemption', -50]]);
});

test('a disabled Redeem says why: points, stock, the monthly limit or no connection', async ({ page, api }) => {
  const fields = { description: 'For this test.', howToCollect: 'Ask at the desk.', cost: 20 };
  await api.admin('POST', '/rewards', { ...fields, title: 'Pin', stock: 0 });
  await api.admin('POST', '/rewards', { ...fields, title: 'Tea', stock: 5, limitPerMonth: 1 });
  await openRewards(page, api);
  await redeem(page, 'Tea');
  await button(page, 'Done').click();

  const reasons = {
    Pin: 'Out of stock',
    Tea: 'Monthly limit reached',
    'Sample: pocket notebook': '40 more points needed',
  };
  for (const [title, reason] of Object.entries(reasons)) {
    await expect(rewardCard(page, title)).toContainText(reason);
    await expect(button(page, `Redeem ${title}, ${reason}`)).toBeDisabled();
  }
  await expect(redeemButton(page)).toBeEnabled();
  await auditScreen(page);
  await shoot(page, 'rewards');
  await setOffline(page, true);
  await expect(rewardCard(page)).toContainText('Redeeming needs a connection');
  await expect(redeemButton(page)).toBeDisabled();
});

test('nothing is spent if she cancels, or if the price or the stock changes while she decides', async ({
  page,
  api,
}) => {
  const member = await openRewards(page, api);
  await redeemButton(page).click();
  await button(page, 'Cancel').click();

  const changes: [Partial<Reward>, string][] = [
    [{ cost: 60 }, 'The cost of this reward has changed'],
    [{ stock: 0 }, 'out of stock'],
  ];
  for (const [change, reason] of changes) {
    await redeemButton(page).click();
    await expect(page.getByRole('dialog')).toBeVisible();
    await api.admin('PATCH', '/rewards/sample-bookmark', change);
    await button(page, /^Spend/).click();
    await expect(page.getByRole('alert')).toContainText([reason]);
    await expect(page.getByRole('alert')).toHaveCount(1);
  }
  await expect(redeemButton(page)).toBeDisabled();
  expect(await debits(api, member)).toEqual([]);
});

test('after a lost reply she learns that it went through, and Redeem leads to that receipt', async ({ page, api }) => {
  const member = await openRewards(page, api);
  const request = await holdRedemption(page);
  await request.fetch();
  await setReachable(page, false);
  await request.abort();
  await expect(page.getByRole('alert')).toContainText([`Not confirmed yet: ${BOOKMARK}`]);
  await auditScreen(page);
  await shoot(page, 'redeem-unknown');

  await setReachable(page, true);
  await expect(page.getByRole('alert')).toContainText([`Redeemed: ${BOOKMARK}`], { timeout: 20_000 });
  await expect(page.getByRole('alert')).toHaveCount(1);
  await expectBalance(page, 80);
  await auditScreen(page);
  await redeemButton(page).click();
  await expect(page.getByTestId('claim-code')).toBeVisible();
  expect(await debits(api, member)).toHaveLength(1);

  await button(page, 'Done').click();
  await redeemButton(page).click();
  await expect(page.getByRole('dialog')).toContainText('You already have one waiting');
  await button(page, /^Spend/).click();
  await expect(page.getByTestId('claim-code')).toBeVisible();
  expect(await debits(api, member)).toHaveLength(2);
});

test('after a restart during a redemption, Home tells her and opens the receipt', async ({ page, api }) => {
  const member = await openRewards(page, api);
  await (await holdRedemption(page)).fetch();
  await page.goto('/');
  await expect(page.getByRole('alert')).toContainText(`Redeemed: ${BOOKMARK}`);
  await button(page, 'View receipt').click();
  await expect(page.getByTestId('claim-code')).toBeVisible();
  await button(page, 'Done').click();
  await expect(page.getByTestId('points-card')).toHaveAccessibleName('Points, 80');
  await expect(page.getByRole('alert')).toBeHidden();
  expect(await debits(api, member)).toHaveLength(1);
});

test('a first request that arrives after her retry charges nothing more', async ({ page, api }) => {
  const member = await openRewards(page, api);
  const first = (await holdRedemption(page)).request();
  const late = { headers: first.headers(), data: first.postData() };
  await page.reload();
  await expect(page.getByRole('alert')).toContainText(`Not redeemed: ${BOOKMARK}`);
  await auditScreen(page);
  await shoot(page, 'redeem-unpaid');
  await button(page, 'Try again').click();
  await button(page, /^Spend/).click();
  await expect(page.getByTestId('claim-code')).toBeVisible();

  await expect(await page.request.post(first.url(), late)).toBeOK();
  expect(await debits(api, member)).toHaveLength(1);
});

test('the back office fulfils one and cancels another, and she is told of the refund', async ({ page, api }) => {
  await openRewards(page, api);
  for (const balance of [80, 30]) {
    await redeem(page);
    await button(page, 'Done').click();
    await expectBalance(page, balance);
  }
  await choice(page, 'My rewards').click();
  const mine = page.getByTestId('my-reward');
  await expect(mine).toContainText(['Requested', 'Requested']);
  await setOffline(page, true);
  const [first, second] = await redemptions(api);
  await api.admin('POST', `/redemptions/${first!.id}/fulfil`);
  await api.admin('POST', `/redemptions/${second!.id}/cancel`);
  await setOffline(page, false);

  await expect(toast(page)).toContainText(`+50 · Refund: ${BOOKMARK}`);
  await expectBalance(page, 80);
  await expect(mine).toContainText(['Cancelled', 'Fulfilled']);
  await auditScreen(page);
  await shoot(page, 'my-rewards');
  await mine.first().click();
  await expect(page.getByText('you got 50 points back')).toBeVisible();
  await auditScreen(page);
  await shoot(page, 'receipt-cancelled');
  await button(page, 'Done').click();
  await choice(page, 'On offer').click();
  await expect(rewardCard(page)).toContainText('99 in stock');
});
