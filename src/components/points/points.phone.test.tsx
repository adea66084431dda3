import { screen, userEvent } from '@testing-library/react-native';

import { aCheck } from '../../../testing/builders';
import { launchApp, phone, setOnline, standIn } from '../../../testing/phone';

const press = async (name: string | RegExp, role = 'button') =>
  userEvent.press(await screen.findByRole(role, { name }));

test('a quiz hides the answer until hers is saved, and its points are read out offline', async () => {
  const api = await standIn();
  const member = await api.createMember({ profile: null });
  const questions = [{ text: 'Which one?', options: ['No', 'Yes'], correctIndex: 1, explanation: 'Because.' }];
  const quiz = await api.admin('POST', '/quizzes', { title: 'One question', questions });
  const { native } = await launchApp({ member, path: `/quiz/${quiz.id}` });
  await press('Yes', 'radio');
  setOnline(false);

  phone.diskFull = true;
  await press('Check answer');
  expect(await screen.findByText(/could not save/)).toBeOnTheScreen();
  expect(screen.queryByText('Because.')).toBeNull();

  phone.diskFull = false;
  await press('Check answer');
  await press('See score');
  expect(await screen.findByText('Pending')).toBeOnTheScreen();
  const award = '+5 · Quiz: One question';
  expect(native.AccessibilityInfo.announceForAccessibilityWithOptions).toHaveBeenCalledWith(award, { queue: true });
});

test('a redemption is not sent unless its key is on disk, and its receipt outlives a restart offline', async () => {
  const api = await standIn();
  const member = await api.createMember();
  await api.push(member, { checks: [aCheck('2027-03-08')] });
  await launchApp({ member, path: '/rewards' });
  await press('Redeem Sample: bookmark');
  await screen.findByText('This spends 50 points and leaves you 30.');
  phone.diskFull = true;
  await press('Spend 50 points');
  expect(await screen.findByText(/could not save/)).toBeOnTheScreen();
  expect(await api.admin('GET', '/redemptions')).toEqual([]);

  phone.diskFull = false;
  await press('Retry');
  await press('Spend 50 points');
  await screen.findByText('How to collect');

  setOnline(false);
  await launchApp({ path: '/points' });
  await press(/^−50 · Redeemed: Sample: bookmark/);
  jest.spyOn(require('expo-clipboard'), 'setStringAsync').mockResolvedValueOnce(false);
  await press('Copy code');
  expect(await screen.findByText(/could not be copied/)).toBeOnTheScreen();
  await press('Copy code');
  expect(await api.admin('GET', '/redemptions')).toMatchObject([{ claimCode: phone.clipboard }]);
  expect(screen.queryByText(/could not be copied/)).toBeNull();
});
