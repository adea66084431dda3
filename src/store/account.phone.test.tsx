import { screen, userEvent, waitFor } from '@testing-library/react-native';

import { aCheck } from '../../testing/builders';
import { launchApp, phone, setOnline, standIn } from '../../testing/phone';
import { secureStore } from '../../testing/phone/storage';

const FLAGGED = { checks: [aCheck('2026-12-01', { right: { discharge: true, textureNote: 'a planted note' } })] };
const keyName = () => [...phone.keychain.keys()].find((name) => name.includes('database-key'))!;

async function launchWithFlag() {
  const api = await standIn();
  const member = await api.createMember();
  await api.push(member, FLAGGED);
  await launchApp({ member });
  await screen.findByTestId('red-flag-banner');
  return member;
}

test('her database has a key that stays on this device, and AsyncStorage holds nothing of hers', async () => {
  const member = await launchWithFlag();
  expect(secureStore.setItemAsync).toHaveBeenCalledWith(keyName(), expect.stringMatching(/^[0-9a-f]{64}$/), {
    keychainAccessible: secureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  });
  const unencrypted = JSON.stringify([...phone.storage]);
  for (const secret of ['planted', 'discharge', member.email, member.token]) expect(unencrypted).not.toContain(secret);
});

test('a key that cannot be read shows Retry and deletes nothing', async () => {
  await launchWithFlag();
  const key = phone.keychain.get(keyName());
  const read = secureStore.getItemAsync.getMockImplementation()!;
  secureStore.getItemAsync.mockImplementation((name) =>
    name === keyName() ? Promise.reject(new Error('locked')) : read(name),
  );
  await setOnline(false);
  await launchApp();
  await screen.findByText('Your records could not be opened');

  secureStore.getItemAsync.mockImplementation(read);
  await userEvent.press(screen.getByRole('button', { name: 'Retry' }));
  expect(await screen.findByTestId('red-flag-banner')).toBeOnTheScreen();
  expect(phone.keychain.get(keyName())).toBe(key);
});

test('a database whose key is absent is started afresh and filled from the server', async () => {
  await launchWithFlag();
  phone.keychain.delete(keyName());
  await setOnline(false);
  await launchApp();
  await screen.findByText(/The server cannot be reached/);

  await setOnline(true);
  await userEvent.press(screen.getByRole('button', { name: 'Retry' }));
  expect(await screen.findByTestId('red-flag-banner')).toBeOnTheScreen();
});

test('a reinstall does not wake up signed in, though the keychain kept the session', async () => {
  await launchWithFlag();
  phone.storage.clear();
  await launchApp({ firstRun: true });
  await waitFor(() => expect(phone.keychain.has('breast-health.session')).toBe(false));
  expect(await screen.findByLabelText('E-mail', { includeHiddenElements: true })).toBeTruthy();
});
