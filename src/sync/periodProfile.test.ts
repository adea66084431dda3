import { randomUUID } from 'node:crypto';

import { editProfile } from '@/replica/edits';
import { saveDayLog } from '@/replica/dayLogEdits';
import { openReplica } from '@/replica/replica';
import { logAdvisories } from '@/rules';

import { buildServer } from '../../server/app';
import { makeMember } from '../../server/testing/members';
import { openTestDatabase } from '../../testing/sqlite';
import { createClient } from '../api/client';
import { synchronize } from './synchronize';

const TODAY = '2026-12-20';
let server: Awaited<ReturnType<typeof buildServer>>;
let address: string;

beforeAll(async () => {
  server = await buildServer({ standIn: true });
  address = await server.listen({ host: '127.0.0.1', port: 0 });
});
afterAll(() => server.close());

/** Two phones of a new member, both up to date with that profile. */
async function twoPhones(profile) {
  const api = createClient({ address, token: (await makeMember(server)).token });
  await api('/profile', { method: 'PUT', body: profile });
  const open = async () => {
    const stamps = { today: () => TODAY, now: () => new Date().toISOString(), newId: randomUUID };
    const replica = await openReplica(openTestDatabase(), stamps);
    const sync = () => synchronize(replica, api);
    await sync();
    return { apply: replica.apply, sync, history: () => replica.snapshot().history };
  };
  return [await open(), await open()];
}

test('a sync keeps the advice on bleeding after menopause when the status changed and its date did not', async () => {
  const [phone] = await twoPhones({ periodStatus: 'paused', pauseReason: 'other', periodStatusSince: '2025-01-01' });
  await phone.apply(saveDayLog({ date: '2026-12-01', flow: 'light', symptoms: [], note: '' }, null));
  await phone.apply(editProfile({ periodStatus: 'menopause', pauseReason: null, periodStatusSince: '2025-01-01' }));
  await phone.sync();
  expect(logAdvisories(phone.history(), TODAY)).toEqual([{ code: 'bleeding_after_menopause', date: '2026-12-01' }]);
});
