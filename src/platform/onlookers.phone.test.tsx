import { screen, waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { launchApp, phone, recreateActivity, setAppState, standIn, switcherShowsScreen } from '../../testing/phone';
import { testOnBothPhones } from '../../testing/phone/bothPhones';

test('a launch removes the files that a killed app left unencrypted, though nobody is signed in', async () => {
  for (const file of ['Print/summary.pdf', 'Shared/checks.csv', 'ImagePicker/with-location.jpg', 'ExponentAsset.ttf']) {
    phone.files.set(`file:///cache/${file}`, 'private');
  }
  await launchApp();
  expect([...phone.files.keys()]).toEqual(['file:///cache/ExponentAsset.ttf']);
});

testOnBothPhones('the app switcher does not show her screen, also in the full-screen check', async () => {
  await launchApp({ member: await (await standIn()).createMember(), path: '/self-check' });
  await screen.findByRole('button', { name: 'Close' });
  if (Platform.OS === 'android') await recreateActivity();

  setAppState(Platform.OS === 'ios' ? 'inactive' : 'background');
  await waitFor(() => expect(switcherShowsScreen()).toBe(false), { timeout: 2000 });

  setAppState('active');
  await screen.findByRole('button', { name: 'Close' });
  expect(screen.queryByTestId('switcher-cover')).toBeNull();
});
