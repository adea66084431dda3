import { screen, within } from '@testing-library/react-native';

import { aCheck } from '../../../testing/builders';
import { launchApp, phone, press, setOnline, standIn } from '../../../testing/phone';
import { localDateOf } from '../../rules';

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

test('she is told before a sixth check in a month that it earns nothing', async () => {
  const api = await standIn();
  const member = await api.createMember();
  await api.push(member, { checks: Array.from({ length: 5 }, () => aCheck(localDateOf(new Date()))) });
  await launchApp({ member, path: '/points' });
  await press('Do a self-check, Earns points again next month');
  expect(await screen.findByText(/This check earns no points, as 5 already have this month/)).toBeOnTheScreen();
});

test('a corrected check shows the points of its first version, and no cheer beside advice to see a clinician', async () => {
  const api = await standIn();
  const member = await api.createMember();
  const first = aCheck(localDateOf(new Date()));
  const corrected = aCheck(first.localDate, { corrects: first.id, right: { discharge: true } });
  await api.push(member, { checks: [first, corrected] });
  await launchApp({ member, path: `/report/${corrected.id}` });
  const points = within(await screen.findByTestId('earned-points'));
  expect(points.getAllByText(/^\+50 · Self-check/)).toHaveLength(1);
  expect(points.UNSAFE_queryAllByProps({ name: 'star' })).toHaveLength(0);
});
