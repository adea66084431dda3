import { screen, userEvent, waitFor, within } from '@testing-library/react-native';

import { launchApp, phone } from '../../../testing/phone';

const TITLE = 'Breast Health is in Beta';

test('the Beta notice shows until she continues, and again after an update', async () => {
  await launchApp({ firstRun: true });
  await screen.findByText(TITLE);

  await launchApp();
  await screen.findByText(TITLE);
  expect(within(screen.UNSAFE_getByType('Modal')).getByText(/This app does not diagnose/)).toBeOnTheScreen();
  await userEvent.press(screen.getByRole('button', { name: 'Continue' }));
  await waitFor(() => expect(phone.storage.get('app-meta')).toContain(phone.appVersion));

  await launchApp();
  await screen.findByRole('button', { name: 'Sign in' });
  expect(screen.queryByText(TITLE)).toBeNull();

  phone.appVersion = '99.0.0';
  await launchApp();
  expect(await screen.findByText(/Version 99\.0\.0/)).toBeOnTheScreen();
  expect(phone.permissions.notifications).toBe('ask');
});
