import { randomUUID } from 'node:crypto';
import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { aDraft } from '../../testing/builders';
import { releasedPhoneDatabase } from '../../testing/released';
import { openTestDatabase } from '../../testing/sqlite';
import { NewerDatabaseError } from '../db/migrations';
import { currentBaseline, type RecordKind } from '../rules';
import { saveDayLog } from './dayLogEdits';
import { finishCheck } from './edits';
import { openReplica } from './replica';
import { unsentWork } from '@/sync/synchronize';

const TODAY = '2027-05-04';
const stamps = { today: () => TODAY, now: () => `${TODAY}T12:00:00.000Z`, newId: randomUUID };

let file: string;
beforeEach(() => {
  file = path.join(mkdtempSync(path.join(tmpdir(), 'replica-')), 'member.db');
});
afterEach(() => rmSync(path.dirname(file), { recursive: true }));

const open = () => openReplica(openTestDatabase(file), stamps);

async function runOnFile(source: string) {
  const sql = openTestDatabase(file);
  await sql.execAsync(source);
  await sql.closeAsync();
}

test('the database of version 0.1 opens whole', async () => {
  const sql = await releasedPhoneDatabase(file);
  const rows = await sql.getAllAsync<{ kind: RecordKind; body: string }>('SELECT kind, body FROM records');
  const stored = await sql.getAllAsync<{ name: string; body: string }>(`SELECT * FROM documents WHERE name != 'draft'`);
  const snapshot = (await open()).snapshot();
  const { history, records, documents } = snapshot;

  expect(Object.values(records).flat()).toHaveLength(27);
  for (const { kind, body } of rows) expect(records[kind]).toContainEqual(JSON.parse(body));
  expect(documents).toMatchObject(Object.fromEntries(stored.map(({ name, body }) => [name, JSON.parse(body)])));
  expect(documents).toMatchObject({ picture: { jpeg: expect.stringMatching(/^\/9j/) }, redemptions: [{ cost: 50 }] });
  expect(currentBaseline(history)?.localDate).toBe('2026-12-08');
  expect(history.profile).toMatchObject({ birthYear: 1984, reminderTime: '20:30' });
  expect(documents.draft).toMatchObject({ lesions: [{}, {}], answers: { left: { tenderness: 2, pain: null } } });
  expect(unsentWork(snapshot)).toEqual({
    checks: 1,
    cycleLogs: 4,
    baselineResets: 1,
    draft: 1,
    begunQuizzes: 1,
    profile: 1,
  });
});

test('damage that only a save meets costs nothing, even if the first rebuild fails', async () => {
  const sql = await releasedPhoneDatabase(file);
  const [{ rootpage }] = await sql.getAllAsync<{ rootpage: number }>(
    `SELECT rootpage FROM sqlite_schema WHERE name = 'sqlite_autoindex_documents_1'`,
  );
  await sql.closeAsync();
  writeFileSync(file, readFileSync(file).fill(7, (rootpage - 1) * 4096, rootpage * 4096));

  const fresh = openTestDatabase();
  const files = [{ ...openTestDatabase(), runAsync: () => Promise.reject(new Error('disk is full')) }, fresh];
  const replica = await openReplica(openTestDatabase(file), stamps, { freshFile: async () => files.shift()! });
  const before = replica.snapshot();
  const save = () => replica.apply(() => ({ documents: { declinedCycleLength: 30 } }));
  await expect(save()).rejects.toThrow('disk is full');
  await save();
  const documents = { ...before.documents, declinedCycleLength: 30 };
  expect((await openReplica(fresh, stamps)).snapshot()).toEqual({ ...before, documents });
});

test('a database newer than the app is refused untouched', async () => {
  await runOnFile('CREATE TABLE later (x); PRAGMA user_version = 99');
  const before = readFileSync(file);
  await expect(open()).rejects.toThrow(NewerDatabaseError);
  expect(readFileSync(file).equals(before)).toBe(true);
});

test('a full disk at Finish keeps the draft and saves no part of the check, and a later try saves it once', async () => {
  const sql = openTestDatabase(file);
  const replica = await openReplica(sql, stamps);
  const draft = aDraft(TODAY, { both: { textureNote: '𝔵'.repeat(500), lesionsReported: 5 } });
  await replica.apply(() => ({ documents: { draft } }));

  await sql.execAsync('PRAGMA max_page_count = 1');
  await expect(replica.apply(finishCheck(draft))).rejects.toMatchObject({ code: 'SQLITE_FULL' });
  for (const { records, documents } of [replica.snapshot(), (await open()).snapshot()]) {
    expect([records.checks, records.pointEntries, documents.draft]).toEqual([[], [], draft]);
  }

  await sql.execAsync('PRAGMA max_page_count = 100000');
  await Promise.all([replica.apply(finishCheck(draft)), replica.apply(finishCheck(draft))]);
  const { records, documents } = (await open()).snapshot();
  expect([records.checks.length, records.pointEntries.length, documents.draft]).toEqual([1, 1, null]);
});

test('any text in a note comes back as she typed it', async () => {
  const note = `'); DROP TABLE records; -- "\\ \u0000 \ud83d ],[ 😀\n`;
  await (await open()).apply(saveDayLog({ date: TODAY, flow: 'none', symptoms: [], note }, null));
  expect((await open()).snapshot().history.cycleLogs).toMatchObject([{ note }]);
});

test('an edit that arrives while her form is open is merged with hers', async () => {
  const replica = await open();
  const day = { date: TODAY, flow: 'none' } as const;
  await replica.apply(saveDayLog({ ...day, symptoms: ['mood'], note: 'from the other phone' }, null));
  await replica.apply(saveDayLog({ ...day, symptoms: ['cramps'], note: 'typed here' }, null));
  expect(replica.snapshot().history.cycleLogs).toMatchObject([
    { symptoms: ['cramps', 'mood'], note: 'from the other phone\ntyped here' },
  ]);
});
