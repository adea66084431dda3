import { screen, userEvent } from '@testing-library/react-native';

import { aCheck } from '../../testing/builders';
import { launchApp, phone, press, setOnline, standIn } from '../../testing/phone';

// The day log's note is shown in the browser, with a restart.
test('every other form that she types in gets its text back after a 401', async () => {
  const api = await standIn();
  const member = await api.createMember({ profile: null });
  await api.push(member, { checks: [aCheck('2026-12-01', { right: { discharge: true } })] });
  const { router } = await launchApp({ member });
  await screen.findByTestId('red-flag-banner');

  async function typeAndLoseSession(label: string, text: string) {
    await userEvent.paste(await screen.findByLabelText(label), text);
    await api.call('POST', '/auth/signout', JSON.parse(phone.keychain.get('breast-health.session')!).token);
    setOnline(true);
    require('@/store/syncing').requestSync();
    await screen.findByText(/^Your session has ended/);
    await require('@/store/signingIn').authenticate('signin', member);
  }

  for (const [path, label, text] of [
    ['/edit-username', 'Username', 'half_a_name'],
    ['/edit-profile/clinician', 'Which relative, and at what age', 'My aunt, at'],
    ['/care-step?step=seen', 'In your own words (optional)', 'She said that'],
  ]) {
    router.push(path);
    await typeAndLoseSession(label, text);
    expect(await screen.findByDisplayValue(text)).toBeOnTheScreen();
  }

  // Set-up reopens on the name, which she had skipped while offline.
  setOnline(false);
  router.push('/profile-setup');
  await press('Skip this step');
  await typeAndLoseSession('Birth year', '1979');
  await userEvent.paste(await screen.findByLabelText('Username'), 'ana_check');
  await userEvent.press(screen.getByRole('button', { name: 'Next' }));
  expect(await screen.findByDisplayValue('1979')).toBeOnTheScreen();
});
