import { randomUUID } from 'node:crypto';
import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { aDraft } from '../../testing/builders';
import { openTestDatabase } from '../../testing/sqlite';
import { NewerDatabaseError } from '../db/migrations';
import { concernsWithDraft, currentBaseline } from '../rules';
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

test('a stored database of format 1 opens whole', async () => {
  await runOnFile(readFileSync(path.join(__dirname, '../db/samples/format1.sql'), 'utf8'));
  const snapshot = (await open()).snapshot();
  const { history, records, documents } = snapshot;

  expect(history.checks.map((check) => check.localDate)).toEqual(['2027-03-08', '2027-04-06']);
  expect(history.checks[0].findings[0].textureNote).toBe('Firm, “like a pea”');
  expect(history.cycleLogs).toMatchObject([{ date: '2027-03-30', flow: 'heavy', note: "Didn't sleep 😴" }]);
  expect(records.cycleLogs[1]).toMatchObject({ date: '2027-04-02', deleted: true });
  expect(currentBaseline(history)).toBe(history.checks[1]);
  expect(history.profile).toMatchObject({ birthYear: 1988, cycleLength: 29 });
  expect(records.pointEntries.filter(({ source }) => source !== 'questionnaire').map(({ amount }) => amount)).toEqual([
    50, 50, 5,
  ]);
  expect(documents).toMatchObject({
    restored: true,
    member: { username: 'member_1' },
    quizzes: [{ title: 'How to check' }],
  });
  expect(concernsWithDraft(history, documents.draft, TODAY)).toMatchObject([
    { kind: 'lump', state: 'act', sightings: [{ date: '2027-03-08' }, { date: '2027-04-06' }, { date: '2027-05-04' }] },
    { kind: 'fluid', state: 'act' },
  ]);
  expect(unsentWork(snapshot)).toEqual({
    checks: 1,
    cycleLogs: 2,
    quizAttempts: 1,
    baselineResets: 1,
    clinicianContacts: 1,
    draft: 1,
    profile: 1,
  });
});

test('a database newer than the app is refused untouched', async () => {
  await runOnFile('CREATE TABLE later (x); PRAGMA user_version = 2');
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
