import { act, screen, userEvent } from '@testing-library/react-native';

import { launchApp, standIn } from '../../../testing/phone';

test('the note is brought above the keyboard, and advice on what she saves comes before the calendar', async () => {
  const member = await (await standIn()).createMember({ profile: { periodStatus: 'menopause' } });
  const { native } = await launchApp({ member, path: '/calendar' });
  await userEvent.press(await screen.findByRole('button', { name: 'Log today' }));
  await userEvent.press(await screen.findByRole('radio', { name: 'Light' }));

  act(() => native.DeviceEventEmitter.emit('keyboardDidShow', { endCoordinates: { screenY: 500, height: 344 } }));
  expect(native.ScrollView.prototype.scrollToEnd).toHaveBeenCalledTimes(1);

  await userEvent.press(screen.getByRole('button', { name: 'Save' }));
  expect(await screen.findByText('Bleeding after menopause')).toBeOnTheScreen();
  await userEvent.press(screen.getByRole('button', { name: 'Done' }));
  expect(await screen.findByRole('button', { name: /Today\. Light flow/ })).toBeOnTheScreen();
});
