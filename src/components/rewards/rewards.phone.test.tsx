import { screen, userEvent, waitFor } from '@testing-library/react-native';

import { aCheck } from '../../../testing/builders';
import {
  interceptCalls,
  launchApp,
  launchStores,
  phone,
  setAppState,
  setOnline,
  standIn,
  untilGone,
} from '../../../testing/phone';
import { localDateOf } from '../../rules';

const REDEEM = 'Redeem Sample: bookmark';
const SPEND = 'Spend 50 points';

async function press(...names: (string | RegExp)[]) {
  for (const name of names) await userEvent.press(await screen.findByRole('button', { name, disabled: false }));
}

/** 130 points pay for two bookmarks, so a second charge would go through. */
async function aMemberWithPoints() {
  const api = await standIn();
  const member = await api.createMember();
  await api.push(member, { checks: [1, 2].map(() => aCheck(localDateOf(new Date()))) });
  return { api, member, claims: () => api.admin('GET', '/redemptions') };
}

/** Resolves to the way to deliver her request. The app never gets an answer. */
async function redeemUnanswered(): Promise<() => Promise<Response>> {
  const held = new Promise<() => Promise<Response>>((resolve) =>
    interceptCalls('POST /rewards/sample-bookmark/redeem', (send) => new Promise(() => resolve(send))),
  );
  await press(REDEEM, SPEND);
  return held;
}

test('nothing is spent if she declines, if its key cannot be saved, or if the price changes meanwhile', async () => {
  const { api, member, claims } = await aMemberWithPoints();
  await launchApp({ member, path: '/rewards' });
  await press(REDEEM, 'Cancel', REDEEM);
  await screen.findByText('This spends 50 points and leaves you 80.');
  phone.diskFull = true;
  await press(SPEND);
  expect(await screen.findByText(/could not save/)).toBeOnTheScreen();

  phone.diskFull = false;
  await press('Retry');
  await screen.findByRole('button', { name: SPEND });
  await api.admin('PATCH', '/rewards/sample-bookmark', { cost: 60 });
  await press(SPEND);
  expect(await screen.findByText('The cost of this reward has changed. No points were spent.')).toBeOnTheScreen();
  expect(await claims()).toEqual([]);
});

test('after a lost reply and a restart she learns that it went through, and Redeem leads to that receipt', async () => {
  const { member, claims } = await aMemberWithPoints();
  await launchApp({ member, path: '/rewards' });
  await (
    await redeemUnanswered()
  )();
  setOnline(false);
  await launchApp({ path: '/rewards' });
  await screen.findByText('Not confirmed yet: Sample: bookmark');
  setOnline(true);
  await screen.findByText('Redeemed: Sample: bookmark');
  await press(REDEEM, 'Done');
  expect(await claims()).toHaveLength(1);

  await press(REDEEM);
  await screen.findByText(/You already have one waiting/);
  await press(SPEND, 'Done');
  expect(await claims()).toHaveLength(2);
});

test('one whose reply was lost and that was then cancelled is announced as cancelled', async () => {
  const { api, member, claims } = await aMemberWithPoints();
  await launchApp({ member, path: '/rewards' });
  await (
    await redeemUnanswered()
  )();
  await api.admin('POST', `/redemptions/${(await claims())[0].id}/cancel`);
  await launchApp();
  await screen.findByText('Cancelled: Sample: bookmark');
  expect(screen.queryByText(/^Redeemed/)).toBeNull();
  await press('View receipt');
  expect(await screen.findByText(/you got 50 points back/)).toBeOnTheScreen();
  await press('Done', 'Points, 130');
  expect(screen.queryByText('Cancelled: Sample: bookmark')).toBeNull();
});

test('one that never arrived can be tried again', async () => {
  const { member, claims } = await aMemberWithPoints();
  await launchApp({ member, path: '/rewards' });
  await redeemUnanswered();
  await launchApp({ path: '/rewards' });
  await screen.findByText('Not redeemed: Sample: bookmark');
  await press('Try again', SPEND, 'Done');
  expect(await claims()).toHaveLength(1);
});

test('a second phone has the code offline, and its receipt follows a return to the foreground', async () => {
  const { api, member } = await aMemberWithPoints();
  const { id, claimCode } = await api.call('POST', '/rewards/sample-bookmark/redeem', member.token);
  const { useMember } = await launchStores(member);
  await waitFor(() => expect(useMember.getState().documents.redemptions).toHaveLength(1));

  setOnline(false);
  await launchApp({ path: '/points' });
  await press(/^−50 · Redeemed: Sample: bookmark/);
  jest.spyOn(require('expo-clipboard'), 'setStringAsync').mockResolvedValueOnce(false);
  await press('Copy code');
  expect(await screen.findByText(/could not be copied/)).toBeOnTheScreen();
  await press('Copy code');
  expect(phone.clipboard).toBe(claimCode);

  setOnline(true);
  await untilGone(/offline/i);
  setAppState('background');
  await api.admin('POST', `/redemptions/${id}/fulfil`);
  setAppState('active');
  expect(await screen.findByText(/has been handed over/)).toBeOnTheScreen();
});
