import { screen, userEvent, waitFor } from '@testing-library/react-native';

import { aCheck, aDraft } from '../../testing/builders';
import { interceptCalls, launchApp, launchStores, phone, setOnline, standIn, untilGone } from '../../testing/phone';
import { netInfo } from '../../testing/phone/network';
import { databaseFile, secureStore } from '../../testing/phone/storage';
import { latestTimer } from '../../testing/phone/timers';
import { openTestDatabase } from '../../testing/sqlite';

const FLAGGED = { checks: [aCheck('2026-12-01', { right: { discharge: true, textureNote: 'a planted note' } })] };
const keyName = () => [...phone.keychain.keys()].find((name) => name.includes('database-key'))!;

async function memberWithFlag() {
  const api = await standIn();
  const member = await api.createMember();
  await api.push(member, FLAGGED);
  return member;
}

const storeHerRecords = async () => launchStores(await memberWithFlag());

test('her database is locked with a key that stays on this device, and nothing of hers is stored or sent elsewhere', async () => {
  const member = await memberWithFlag();
  await launchApp({ member });
  await screen.findByTestId('red-flag-banner');
  expect(secureStore.setItemAsync).toHaveBeenCalledWith(keyName(), expect.stringMatching(/^[0-9a-f]{64}$/), {
    keychainAccessible: secureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  });
  expect([...phone.databases.values()]).toEqual([phone.keychain.get(keyName())]);
  // Left on, NetInfo polls an outside host on iOS.
  expect(netInfo.configure.mock.lastCall[0].reachabilityShouldRun()).toBe(false);
  const unencrypted = JSON.stringify([...phone.storage]);
  for (const secret of ['planted', 'discharge', member.email, member.token]) expect(unencrypted).not.toContain(secret);
});

test('a key that cannot be read shows Retry and deletes nothing', async () => {
  await storeHerRecords();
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
  await storeHerRecords();
  phone.keychain.delete(keyName());
  await setOnline(false);
  await launchApp();
  await screen.findByText(/The server cannot be reached/);

  await setOnline(true);
  await userEvent.press(screen.getByRole('button', { name: 'Retry' }));
  expect(await screen.findByTestId('red-flag-banner')).toBeOnTheScreen();
});

test('a reinstall does not wake up signed in, though the keychain kept the session', async () => {
  await storeHerRecords();
  phone.storage.clear();
  await launchApp({ firstRun: true });
  await waitFor(() => expect(phone.keychain.has('breast-health.session')).toBe(false));
  expect(await screen.findByLabelText('E-mail', { includeHiddenElements: true })).toBeTruthy();
});

test('a database from a newer version is refused with the reason, and keeps its key', async () => {
  await storeHerRecords();
  const before = new Map(phone.databases);
  const sql = openTestDatabase(databaseFile([...before.keys()][0]));
  await sql.execAsync('PRAGMA user_version = 99');
  await sql.closeAsync();

  await launchApp();
  expect(await screen.findByText(/saved by a newer version of this app/)).toBeOnTheScreen();
  expect(phone.databases).toEqual(before);
  expect(phone.keychain.has(keyName())).toBe(true);
});

test('a slow server is named on Home, and the check that it took too late is kept and counted once', async () => {
  const api = await standIn();
  const member = await api.createMember();
  await launchApp({ member });
  await screen.findByRole('button', { name: 'Start self-check' });

  // The upload arrives, and the 15 s run out before its answer does.
  let slow = true;
  interceptCalls('POST /sync', async (send) => {
    const runOut = latestTimer(15_000);
    const answer = await send();
    if (!slow) return answer;
    runOut();
    throw new Error('Aborted');
  });
  await require('@/store/draft').finishDraft(aDraft('2026-12-01'));
  expect(await screen.findByText(/^Not synced yet. The server took more than 15 seconds/)).toBeOnTheScreen();

  slow = false;
  await require('@/store/syncing').syncNow();
  await untilGone(/^Not synced yet/);
  const { checks, pointEntries } = await api.pull(member);
  expect([checks.length, pointEntries.filter(({ source }) => source === 'exam').length]).toEqual([1, 1]);
});
