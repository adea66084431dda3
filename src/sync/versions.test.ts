import type { Call } from '../../server/testing/client';
import { clientOf } from '../../server/testing/client';
import { scratchDatabase } from '../../server/testing/databases';
import { makeMember, pullAll } from '../../server/testing/members';
import { describeEngines } from '../../server/testing/suites';
import { aCheck, aDraft } from '../../testing/builders';
import { RELEASED_MEMBER, RELEASED_TODAY, releasedPhoneDatabase, releasedServerScript } from '../../testing/released';
import { aPlainRecord, speaking } from '../../testing/simulation/formats';
import { apiOver, aReplica, cleanups, serve } from '../../testing/simulation/setUp';
import { editProfile, finishCheck } from '../replica/edits';
import { rowOf } from '../replica/recordKinds';
import { DATA_FORMAT, ledgerBalance, PLAIN_KINDS, RECORD_KINDS, type RecordLists } from '../rules';
import { synchronize, unsentWork } from './synchronize';

const today = new Date().toISOString().slice(0, 10);
const asSets = (lists: RecordLists) => RECORD_KINDS.map((kind) => new Set<unknown>(lists[kind]));

test.each([
  { format: 1, refusal: 'server_behind', checksMeanwhile: 2, stepsSent: 0 },
  { format: DATA_FORMAT + 1, refusal: 'app_behind', checksMeanwhile: 1, stepsSent: 1 },
])('against format $format her work waits on the phone, and all of it crosses once they match', async (row) => {
  const member = await makeMember((await serve()).server);
  const replica = await aReplica();
  await synchronize(replica, apiOver(member.call));
  await member.call('POST /sync', { checks: [aCheck(today)] });
  const mismatched = apiOver(speaking(row.format, member.call));
  await synchronize(replica, mismatched).catch(() => undefined);
  await replica.apply(finishCheck(aDraft(today)));
  await replica.apply(editProfile({ hormones: 'combined_pill' }));
  await replica.apply(() => ({ write: PLAIN_KINDS.map((kind) => rowOf(kind, aPlainRecord(kind, today), 'pending')) }));
  const unsent = unsentWork(replica.snapshot());

  await expect(synchronize(replica, mismatched)).rejects.toThrow(row.refusal);
  expect(unsentWork(replica.snapshot())).toEqual(unsent);
  expect(replica.snapshot().records.checks).toHaveLength(row.checksMeanwhile);
  expect((await pullAll(member)).clinicianContacts).toHaveLength(row.stepsSent);

  await synchronize(replica, apiOver(member.call));
  const held = await pullAll(member);
  expect(asSets(replica.snapshot().records)).toEqual(asSets(held));
  expect(held).toMatchObject({ checks: [{}, {}], sightings: [{}], clinicianContacts: [{ step: 'seen' }] });
  expect([ledgerBalance(held.pointEntries), unsentWork(replica.snapshot())]).toEqual([100, {}]);
  expect((await member.call('GET /profile')).body.hormones).toBe('combined_pill');
});

test('an upload to a server that has just gone back a version stays pending', async () => {
  const { call } = await makeMember((await serve()).server);
  const replica = await aReplica();
  await synchronize(replica, apiOver(call));
  await replica.apply(() => ({ write: [rowOf('sightings', aPlainRecord('sightings', today), 'pending')] }));
  await expect(synchronize(replica, apiOver(speaking(1, call)))).rejects.toThrow('server_behind');
  expect(unsentWork(replica.snapshot())).toEqual({ sightings: 1 });
});

test('a new phone restores from an older server, and shows nothing from a newer one', async () => {
  const { call, email } = await makeMember((await serve()).server);
  await call('POST /sync', { checks: [aCheck(today)] });
  const replica = await aReplica();
  await expect(synchronize(replica, apiOver(speaking(DATA_FORMAT + 1, call)))).rejects.toThrow('app_behind');
  expect(replica.snapshot()).toMatchObject({ records: { checks: [] }, documents: { restored: false, cursor: null } });

  await synchronize(replica, apiOver(speaking(1, call)));
  expect(replica.snapshot()).toMatchObject({
    records: { checks: [{}] },
    documents: { restored: true, member: { email } },
  });
});

describeEngines((engine) => {
  test('a released phone and server, both upgraded, exchange what was unsent and what the old app passed over', async () => {
    const database = await scratchDatabase(engine);
    cleanups.push(database.drop);
    await database.run(releasedServerScript(engine));
    const { server } = await serve(database.options);
    const now = `${RELEASED_TODAY}T12:00:00.000Z`;
    await clientOf(server)('PUT /stand-in', { now });
    const call = clientOf(server, RELEASED_MEMBER.token);
    const replica = await aReplica(() => now, await releasedPhoneDatabase());

    const passedOver = aPlainRecord('sightings', RELEASED_TODAY);
    await call('POST /sync', { sightings: [passedOver] });
    const { cursor } = (await call(`GET /sync?since=${replica.snapshot().documents.cursor}`)).body;
    await replica.apply(() => ({ documents: { cursor } }));

    await synchronize(replica, apiOver(call));
    const held = await pullAll({ call });
    expect(replica.snapshot().records.sightings).toEqual([passedOver]);
    expect(asSets(replica.snapshot().records)).toEqual(asSets(held));
    expect([held.checks.length, held.cycleLogs.length, ledgerBalance(held.pointEntries)]).toEqual([4, 10, 235]);
    expect((await call('GET /profile')).body).toMatchObject({ reminderTime: '20:30', reminderDay: 8 });
    expect(unsentWork(replica.snapshot())).toEqual({ draft: 1, begunQuizzes: 1 });

    const counted = jest.fn<ReturnType<Call>, Parameters<Call>>(call);
    await synchronize(replica, apiOver(counted));
    expect(counted).toHaveBeenCalledTimes(1);
  });
});
