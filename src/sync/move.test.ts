import { randomUUID } from 'node:crypto';

import { createClient } from '@/api/client';
import { saveDayLog } from '@/replica/dayLogEdits';
import { editProfile, finishCheck } from '@/replica/edits';
import { openReplica } from '@/replica/replica';
import { ledgerBalance, localDateOf } from '@/rules';

import { buildServer } from '../../server/app';
import { makeMember, pullAll } from '../../server/testing/members';
import { aDraft } from '../../testing/builders';
import { openTestDatabase } from '../../testing/sqlite';
import { moveRecords } from './move';
import { pushUsername } from './profile';
import { synchronize } from './synchronize';

const today = localDateOf(new Date());
const stamps = { today: () => today, now: () => new Date().toISOString(), newId: randomUUID };
const servers = [];
afterAll(() => Promise.all(servers.map((server) => server.close())));

/** Her account on a server that knows no earlier one, with two phones. */
async function account() {
  const server = await buildServer({ standIn: true });
  servers.push(server);
  const member = await makeMember(server, 'ana@example.com');
  const api = createClient({ address: await server.listen({ host: '127.0.0.1', port: 0 }), token: member.token });
  const phones = await Promise.all([1, 2].map(() => openReplica(openTestDatabase(), stamps)));
  return { member, api, phones };
}

test('two stranded phones move all that they hold into her new account, with nothing doubled', async () => {
  const lost = await account();
  const [first, second] = lost.phones;
  const day = { date: today, flow: 'none', symptoms: [] };
  await first.apply(editProfile({ birthYear: 1985, reminderDay: 17 }));
  for (const fields of [
    { lastPeriodStart: '2025-01-01' },
    { periodStatus: 'paused', pauseReason: 'pregnancy', periodStatusSince: '2025-02-01' },
    { periodStatus: 'periods', pauseReason: null, periodStatusSince: '2026-03-01', lastPeriodStart: '2026-03-01' },
  ]) {
    await first.apply(editProfile(fields));
  }
  await first.apply(finishCheck(aDraft(today)));
  await first.apply(saveDayLog({ ...day, note: 'Sent' }, null));
  await pushUsername(first, lost.api, 'ana_check');
  for (const phone of lost.phones) await synchronize(phone, lost.api);
  await second.apply(saveDayLog({ ...day, note: 'Never sent' }, second.snapshot().history.cycleLogs[0]));
  const draft = aDraft(today);
  await second.apply(() => ({ documents: { draft, picture: { avatarUri: '/old', jpeg: 'AAAA' } } }));

  const { member, api, phones } = await account();
  await member.call('PUT /profile', { reminderDay: 5 });
  const queued = [];
  for (const [index, phone] of phones.entries()) {
    await synchronize(phone, api);
    await moveRecords(lost.phones[index].snapshot(), phone, api);
    queued.push(phone.snapshot().documents);
    await synchronize(phone, api);
  }

  const [before, after] = [await pullAll(lost.member), await pullAll(member)];
  expect(after).toMatchObject({ checks: before.checks, cycleLogs: [{ note: 'Never sent' }] });
  expect(ledgerBalance(after.pointEntries)).toEqual(ledgerBalance(before.pointEntries));
  expect((await member.call('GET /profile')).body).toMatchObject({
    username: 'ana_check',
    birthYear: 1985,
    reminderDay: 5,
    statedStarts: [{ date: '2025-01-01' }, { date: '2026-03-01' }],
    statusSpans: [{ pauseReason: 'pregnancy' }, { periodStatus: 'periods' }],
  });
  expect(queued[1]).toMatchObject({ draft, pictureEdit: { jpeg: 'AAAA' } });
});

async function move(from, phone, api) {
  await synchronize(phone, api);
  await moveRecords(from.snapshot(), phone, api);
  await synchronize(phone, api);
}

test('a phone that was behind moves first, and her later edit of a day still arrives', async () => {
  const lost = await account();
  const [behind, ahead] = lost.phones;
  const day = { date: today, flow: 'none', symptoms: [] };
  await behind.apply(saveDayLog({ ...day, note: 'Sore' }, null));
  for (const phone of lost.phones) await synchronize(phone, lost.api);
  await ahead.apply(saveDayLog({ ...day, flow: 'heavy', note: 'Bled' }, ahead.snapshot().history.cycleLogs[0]));
  await synchronize(ahead, lost.api);

  const { member, api, phones } = await account();
  await move(behind, phones[0], api);
  await move(ahead, phones[1], api);
  expect((await pullAll(member)).cycleLogs).toMatchObject([{ flow: 'heavy', note: expect.stringContaining('Bled') }]);
});

test('a move that comes after she has set up the new account adds her earlier periods to her later answers', async () => {
  const lost = await account();
  const [stranded] = lost.phones;
  await stranded.apply(editProfile({ birthYear: 1985, lastPeriodStart: '2026-01-01' }));
  await stranded.apply(editProfile({ lastPeriodStart: '2026-02-01' }));
  await pushUsername(stranded, lost.api, 'ana_check');
  await synchronize(stranded, lost.api);

  const { member, api, phones } = await account();
  await member.call('PUT /profile', { birthYear: 1986, lastPeriodStart: '2026-03-01' });
  await move(stranded, phones[0], api);
  expect(phones[0].snapshot().history.profile).toMatchObject({
    username: 'ana_check',
    birthYear: 1986,
    lastPeriodStart: '2026-03-01',
    statedStarts: ['2026-01-01', '2026-02-01', '2026-03-01'].map((date) => ({ date })),
  });
  expect(JSON.stringify(phones[0].snapshot().history.profile)).not.toContain('mistaken');
});
