import { makeMember } from '../../server/testing/members';
import { apiOver, aReplica, serve } from '../../testing/simulation/setUp';
import { editProfile } from '../replica/edits';
import type { Profile } from '../rules';
import { synchronize } from './synchronize';

/** Each phone's clock is off by its number of hours. */
async function herPhones(...offsets: number[]) {
  const { call } = await makeMember((await serve()).server);
  const phones = offsets.map(async (hours) => {
    const replica = await aReplica(() => new Date(Date.now() + hours * 3_600_000).toISOString());
    const sync = () => synchronize(replica, apiOver(call)).then(() => replica.snapshot().history.profile);
    await sync();
    return { replica, sync, edit: (fields: Partial<Profile>) => replica.apply(editProfile(fields)) };
  });
  return { call, phones: await Promise.all(phones) };
}

test('an older offline edit loses to a newer one, and its other fields stand', async () => {
  const [earlier, later] = (await herPhones(-2, -1)).phones;
  await earlier.edit({ cycleLength: 25, reminderDay: 9 });
  await later.edit({ cycleLength: 31 });
  await later.sync();
  for (const phone of [earlier, later]) expect(await phone.sync()).toMatchObject({ cycleLength: 31, reminderDay: 9 });
  expect(earlier.replica.snapshot().documents.profileEdits).toEqual({});
});

test('an edit of a value that she has seen wins, however wrong either clock is', async () => {
  const { call, phones } = await herPhones(9000, -9000);
  const [ahead, behind] = phones;
  await ahead.edit({ cycleLength: 25 });
  await ahead.sync();
  await behind.sync();
  await behind.edit({ cycleLength: 31 });
  await behind.sync();
  expect((await ahead.sync()).cycleLength).toBe(31);

  const { body } = await call('PUT /profile', { cycleLength: 33 });
  expect(body.cycleLength).toBe(33);
  expect(Date.parse(body.editedAt.cycleLength)).toBeLessThan(Date.now() + 1000);
  const undated = await call('PUT /profile', { cycleLength: 22, editedAt: { cycleLength: '2027-13-45T00:00:00Z' } });
  expect(undated.body).toEqual({ error: 'invalid_input', message: 'editedAt.cycleLength must be a real time.' });
});

test('a refused status stays unsent whole, and holds back no other field', async () => {
  const { call, phones } = await herPhones(0);
  await phones[0].edit({
    periodStatus: 'paused',
    pauseReason: 'pregnancy',
    periodStatusSince: '2999-01-01',
    reminderDay: 9,
  });
  await phones[0].sync();
  expect((await call('GET /profile')).body).toMatchObject({ periodStatus: 'periods', reminderDay: 9 });
  expect(phones[0].replica.snapshot().documents.refusedEdits).toMatchObject({ periodStatus: 'paused' });
});

test('a status that version 0.1 queued without its date keeps the date that she saw', async () => {
  const [phone] = (await herPhones(0)).phones;
  await phone.edit({ periodStatus: 'paused', pauseReason: 'other', periodStatusSince: '2025-01-01' });
  await phone.sync();
  await phone.replica.apply(() => ({ documents: { profileEdits: { periodStatus: 'menopause' } } }));
  expect(await phone.sync()).toMatchObject({ periodStatus: 'menopause', periodStatusSince: '2025-01-01' });
});
