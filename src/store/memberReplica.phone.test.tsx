import { readFileSync, writeFileSync } from 'node:fs';

import { screen, userEvent, waitFor } from '@testing-library/react-native';

import { aCheck, aDraft } from '../../testing/builders';
import { interceptCalls, launchApp, launchStores, phone, setOnline, standIn, untilGone } from '../../testing/phone';
import { system } from '../../testing/phone/state';
import { databaseFile } from '../../testing/phone/storage';
import { RELEASED_MEMBER, RELEASED_STORAGE, releasedPhoneDatabase } from '../../testing/released';

const DAMAGES: [string, (bytes: Buffer) => Buffer][] = [
  ['a ruined header', (bytes) => bytes.fill(7, 0, 100)],
  ['ruined pages', (bytes) => bytes.fill(7, 4096)],
  [
    'a record that is not JSON',
    (bytes) => Buffer.from(bytes.toString('latin1').replaceAll('"status":', '"status"!'), 'latin1'),
  ],
  ['no bytes left', () => Buffer.alloc(0)],
];

async function damagedPhone(damage: (bytes: Buffer) => Buffer, withUnsentCheck: boolean) {
  const api = await standIn();
  const member = await api.createMember();
  const synced = aCheck('2026-12-02');
  await api.push(member, { checks: [synced] });
  const app = await launchStores(member);
  setOnline(false);
  if (withUnsentCheck) await app.finishDraft(aDraft('2026-12-03'));
  system.emit('close');
  phone.online = true;
  const file = databaseFile(`member-${member.userId}.db`);
  const damaged = damage(readFileSync(file));
  writeFileSync(file, damaged);
  return { synced, file, damaged };
}

test.each(DAMAGES)('with %s her records come back, and she is told of the unsent check', async (_, damage) => {
  const { synced, file, damaged } = await damagedPhone(damage, true);
  phone.online = false;
  expect((await launchStores()).useAccount.getState().startError).toMatchObject({ code: 'offline' });

  phone.online = true;
  const { records, documents } = (await launchStores()).useMember.getState();
  expect([records.checks, documents.rebuilt]).toEqual([[synced], 'unsentMissing']);
  if (damaged.length > 0) expect(readFileSync(file).equals(damaged)).toBe(true);
});

test('with nothing unsent she is not alarmed, and signing out erases the damaged file too', async () => {
  await damagedPhone(DAMAGES[0][1], false);
  await launchApp();
  await screen.findByText('Your records were restored');
  expect(screen.queryByText(/may be missing/)).toBeNull();
  await userEvent.press(screen.getByRole('button', { name: 'Got it' }));
  await untilGone('Your records were restored');

  await (await launchStores()).signOut();
  await waitFor(() =>
    expect([...phone.databases.keys(), ...phone.keychain.keys()].join()).not.toMatch(/\.db|database/),
  );
});

test('an app that is behind says so on Home', async () => {
  await launchStores(await (await standIn()).createMember());
  await launchApp();
  await screen.findByRole('button', { name: /^Start self-check/ });
  interceptCalls('GET /sync', async () => Response.json({ format: 99 }));
  require('@/store/syncing').requestSync();
  expect(await screen.findByText('Update the app')).toBeOnTheScreen();
});

test('all that version 0.1 left on a phone opens offline, with her still signed in', async () => {
  const { userId } = RELEASED_MEMBER;
  await (await releasedPhoneDatabase(databaseFile(`member-${userId}.db`))).closeAsync();
  phone.storage = new Map(Object.entries(RELEASED_STORAGE.asyncStorage));
  phone.keychain = new Map(Object.entries(RELEASED_STORAGE.secureStore));
  phone.keychain.set(`breast-health.database-key.${userId}`, 'ab'.repeat(32));
  phone.online = false;

  const app = await launchStores();
  expect(app.useAccount.getState().stage).toBe('member');
  expect(app.useMember.getState()).toMatchObject({ records: { checks: { length: 4 } }, documents: { rebuilt: null } });
  expect(app.useDraft.getState().draft?.answers.left.tenderness).toBe(2);
  expect(require('@/store/appMeta').useAppMeta.getState().lastSeenVersion).toBe('0.1.0');
  const guide = require('@/store/guideChoices');
  await guide.loadGuideChoices();
  expect(guide.useGuideChoices.getState()).toMatchObject({ format: 'text', voiceOn: true });
});
