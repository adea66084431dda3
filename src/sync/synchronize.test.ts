import { randomUUID } from 'node:crypto';
import { cpSync, mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { buildServer } from '../../server/app';
import { makeMember } from '../../server/testing/members';
import { aCheck, aDraft } from '../../testing/builders';
import { openTestDatabase } from '../../testing/sqlite';
import { createClient } from '../api/client';
import { ledgerBalance, localDateOf, type PullAnswer } from '../rules';
import { deleteDayLog, saveDayLog } from '@/replica/dayLogEdits';
import { editProfile, finishCheck } from '@/replica/edits';
import { rowOf } from '@/replica/recordKinds';
import { openReplica } from '@/replica/replica';
import { synchronize, unsentWork } from './synchronize';

const today = localDateOf(new Date());
const stamps = { today: () => today, now: () => new Date().toISOString(), newId: randomUUID };
const cleanups: (() => unknown)[] = [];
afterEach(async () => {
  for (const cleanup of cleanups.splice(0).reverse()) await cleanup();
});

async function serve(dataDir?: string) {
  const server = await buildServer({ standIn: true, dataDir });
  cleanups.push(() => server.close());
  return { server, address: await server.listen({ host: '127.0.0.1', port: 0 }) };
}

test('a server restored from an older backup gets back what it lost, deletions too, and pays it once', async () => {
  const folder = mkdtempSync(path.join(tmpdir(), 'restore-'));
  cleanups.push(() => rmSync(folder, { recursive: true }));
  const [live, backup] = [path.join(folder, 'live'), path.join(folder, 'backup')];
  const { server, address } = await serve(live);
  const { token } = await makeMember(server);
  const replica = await openReplica(openTestDatabase(), stamps);
  const checkAndSync = async (at: string) => {
    await replica.apply(finishCheck(aDraft(today)));
    await synchronize(replica, createClient({ address: at, token }));
  };

  await replica.apply(saveDayLog({ date: today, flow: 'heavy', symptoms: [], note: 'Logged by mistake' }, null));
  await checkAndSync(address);
  cpSync(live, backup, { recursive: true });
  await replica.apply(deleteDayLog(replica.snapshot().history.cycleLogs[0]));
  await replica.apply(editProfile({ reminderDay: 17 }));
  await checkAndSync(address);
  const restored = await serve(backup);
  await checkAndSync(restored.address);

  const held = await createClient({ address: restored.address, token })<PullAnswer>('/sync');
  expect([held.checks.length, ledgerBalance(held.pointEntries)]).toEqual([3, 150]);
  expect(held.cycleLogs).toMatchObject([{ deleted: true, note: '' }]);
  expect(replica.snapshot().history.cycleLogs).toEqual([]);
  expect(new Set(replica.snapshot().records.pointEntries)).toEqual(new Set(held.pointEntries));
  expect(replica.snapshot().pending.size).toBe(0);
  expect(replica.snapshot().documents).toMatchObject({ member: { reminderDay: 17 }, profileEdits: {} });
});

test('a record that the server refuses stays on the phone as unsent, and holds back no other', async () => {
  const { server, address } = await serve();
  const { token, call } = await makeMember(server);
  const replica = await openReplica(openTestDatabase(), stamps);
  const [good, bad] = [aCheck(today), aCheck(today, { localDate: '2027-02-31' })];
  await replica.apply(() => ({ write: [bad, good].map((check) => rowOf('checks', check, 'pending')) }));

  await synchronize(replica, createClient({ address, token }));
  expect((await call('GET /sync')).body.checks).toEqual([good]);
  expect([...replica.snapshot().pending.values()]).toEqual([
    { kind: 'checks', key: bad.id, refusal: 'invalid_record' },
  ]);
  expect(unsentWork(replica.snapshot())).toEqual({ checks: 1 });
});
