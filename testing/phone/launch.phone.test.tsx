import { screen, userEvent } from '@testing-library/react-native';
import { launchApp, setOnline, standIn } from '.';

test('a member reaches the tabs, and a restart in airplane mode opens what the phone stored', async () => {
  const member = await (await standIn()).createMember();
  await launchApp({ member });
  await userEvent.press(await screen.findByRole('tab', { name: 'Calendar' }));
  expect(await screen.findByRole('tab', { name: 'Calendar', selected: true })).toBeOnTheScreen();

  setOnline(false);
  await launchApp();
  expect(await screen.findByRole('tab', { name: 'Home', selected: true })).toBeOnTheScreen();
});
