import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { aLog } from '../../testing/builders';
import { launchStores, phone, setOnline, standIn } from '../../testing/phone';
import { system } from '../../testing/phone/state';
import { databaseFile } from '../../testing/phone/storage';
import { RELEASED_MEMBER, RELEASED_STORAGE, releasedPhoneDatabase, releasedPhoneScript } from '../../testing/released';
import { abandonConnections, deleteEncrypted, openEncrypted } from '../../testing/sqlcipher';

jest.doMock('expo-sqlite', () => ({
  async openDatabaseAsync(name: string) {
    system.once('close', abandonConnections);
    return openEncrypted(databaseFile(name));
  },
  deleteDatabaseAsync: async (name: string) => deleteEncrypted(databaseFile(name)),
}));

const NOTE = 'A firm spot under the left arm';

const files = () => readdirSync(databaseFile('.'));
const filesHolding = (text: string) => files().filter((name) => readFileSync(databaseFile(name)).includes(text));
const keyName = (userId: string) => `breast-health.database-key.${userId}`;

async function notesAtLaunch() {
  const { useAccount, useMember } = await launchStores();
  expect(useAccount.getState()).toMatchObject({ stage: 'member', startError: null });
  return useMember.getState().history.cycleLogs.map(({ note }) => note);
}

async function phoneWithHerNote() {
  const api = await standIn();
  const member = await api.createMember();
  await api.push(member, { cycleLogs: [aLog('2026-03-08', { note: NOTE })] });
  await launchStores(member);
  return member;
}

test('her note outlives a killed app, and no file shows it', async () => {
  const { userId } = await phoneWithHerNote();
  setOnline(false);
  expect(await notesAtLaunch()).toEqual([NOTE]);

  expect(files()).toEqual(expect.arrayContaining([`member-${userId}.db`, `member-${userId}.db-wal`]));
  expect([NOTE, 'cycleLogs', 'SQLite format'].flatMap(filesHolding)).toEqual([]);
});

test('what the first release stored opens whole', async () => {
  const { userId } = RELEASED_MEMBER;
  const key = '5f'.repeat(32);
  const sql = openEncrypted(databaseFile(`member-${userId}.db`));
  await sql.execAsync(`PRAGMA key = "x'${key}'"; ${releasedPhoneScript()}`);
  await sql.closeAsync();
  phone.storage = new Map(Object.entries(RELEASED_STORAGE.asyncStorage));
  phone.keychain = new Map([...Object.entries(RELEASED_STORAGE.secureStore), [keyName(userId), key]]);
  setOnline(false);

  const { useMember, useDraft } = await launchStores();
  const stored = await (await releasedPhoneDatabase()).getAllAsync<Record<string, string>>('SELECT * FROM records');
  const { records } = useMember.getState();
  expect(Object.values(records).flat()).toHaveLength(stored.length);
  for (const { kind, body } of stored) expect(records[kind]).toContainEqual(JSON.parse(body));
  expect(useDraft.getState().draft?.step).toBe('left-questions');
  expect(filesHolding('like a pea')).toEqual([]);
});

const damage = (userId: string, spoil: (bytes: Buffer) => Buffer) => {
  const file = databaseFile(`member-${userId}.db`);
  writeFileSync(file, spoil(readFileSync(file)));
};
const PAGE = 4096;

test.each<[string, (userId: string) => unknown]>([
  ['a wrong key', (userId) => phone.keychain.set(keyName(userId), '00'.repeat(32))],
  ['no key, as in a backup', (userId) => phone.keychain.delete(keyName(userId))],
  ['a damaged first page', (userId) => damage(userId, (bytes) => bytes.fill(7, 100, 200))],
  ['a damaged page of records', (userId) => damage(userId, (bytes) => bytes.fill(7, PAGE + 100, PAGE + 200))],
  ['a file cut short', (userId) => damage(userId, (bytes) => bytes.subarray(0, 1.5 * PAGE))],
])('with %s, she is never shown an empty history, and her records come back from the server', async (_, spoil) => {
  const { userId } = await phoneWithHerNote();
  await require('@/store/memberLifecycle').closeMember();
  spoil(userId);

  setOnline(false);
  expect((await launchStores()).useAccount.getState().stage).toBe('failed');
  setOnline(true);
  expect(await notesAtLaunch()).toEqual([NOTE]);
  expect(filesHolding(NOTE)).toEqual([]);
});

test('erasing leaves no file and no key, also of a database that the app was killed with', async () => {
  const { userId } = await phoneWithHerNote();
  phone.keychain.delete('breast-health.session');
  await launchStores();

  await require('@/store/memberLifecycle').eraseMember(userId);
  expect({ files: files(), keys: [...phone.keychain.keys()] }).toEqual({ files: [], keys: [] });
});
