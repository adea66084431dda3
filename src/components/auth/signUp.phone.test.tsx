import { screen, userEvent } from '@testing-library/react-native';
import { launchApp, phone, press, standIn } from '../../../testing/phone';

const EMAIL = 'new.member@example.com';

test('she signs up, confirms her code, and is still signed in after a restart', async () => {
  const api = await standIn();
  await launchApp();

  await press('Create an account');
  await screen.findByRole('button', { name: 'Sign up' });
  await userEvent.paste(screen.getByLabelText('E-mail'), EMAIL);
  await userEvent.paste(screen.getByLabelText('Password'), 'a quiet morning walk');
  await press('Sign up');

  await userEvent.paste(await screen.findByLabelText('Code'), await api.mailedCode(EMAIL));
  await press('Confirm');
  await press('Finish later');
  expect(await screen.findByRole('button', { name: 'Start self-check' })).toBeOnTheScreen();

  await launchApp();
  expect(await screen.findByRole('button', { name: 'Start self-check' })).toBeOnTheScreen();

  // Her address and token belong in the keychain, and never in storage that is not encrypted.
  const { token, email } = JSON.parse(phone.keychain.get('breast-health.session')!);
  expect(email).toBe(EMAIL);
  expect([...phone.storage].join()).not.toMatch(new RegExp(`${token}|${EMAIL}`));
});
