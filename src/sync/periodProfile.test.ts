import { randomUUID } from 'node:crypto';

import { editProfile } from '@/replica/edits';
import { deleteDayLog, saveDayLog } from '@/replica/dayLogEdits';
import { changePeriod } from '@/replica/periodEdits';
import { openReplica } from '@/replica/replica';
import { correctedPeriod, hadPeriodsOn, logAdvisories, newPeriod } from '@/rules';

import { buildServer } from '../../server/app';
import { makeMember } from '../../server/testing/members';
import { openTestDatabase } from '../../testing/sqlite';
import { periodStarts } from '../../testing/stories';
import { createClient } from '../api/client';
import { synchronize } from './synchronize';

const TODAY = '2026-12-20';
/** No two edits share a moment. */
const now = () => new Date().toISOString();
/** The server orders edits by their millisecond, and trusts no clock that runs ahead of its own. */
const laterMoment = () => new Promise((resolve) => setTimeout(resolve, 10));
let server: Awaited<ReturnType<typeof buildServer>>;
let address: string;

beforeAll(async () => {
  server = await buildServer({ standIn: true });
  address = await server.listen({ host: '127.0.0.1', port: 0 });
});
afterAll(() => server.close());

/** Two phones of a new member, both up to date with that profile, and a client that only sends fields. */
async function twoPhones(profile) {
  const api = createClient({ address, token: (await makeMember(server)).token });
  await api('/profile', { method: 'PUT', body: profile });
  const open = async () => {
    const stamps = { today: () => TODAY, now, newId: randomUUID };
    const replica = await openReplica(openTestDatabase(), stamps);
    const sync = () => synchronize(replica, api);
    await sync();
    return { apply: replica.apply, sync, history: () => replica.snapshot().history };
  };
  const put = (body) => api('/profile', { method: 'PUT', body });
  return [await open(), await open(), put] as const;
}

test('a sync keeps the advice on bleeding after menopause when the status changed and its date did not', async () => {
  const [phone] = await twoPhones({ periodStatus: 'paused', pauseReason: 'other', periodStatusSince: '2025-01-01' });
  await phone.apply(saveDayLog({ date: '2026-12-01', flow: 'light', symptoms: [], note: '' }, null));
  await phone.apply(editProfile({ periodStatus: 'menopause', pauseReason: null, periodStatusSince: '2025-01-01' }));
  await phone.sync();
  expect(logAdvisories(phone.history(), TODAY)).toEqual([{ code: 'bleeding_after_menopause', date: '2026-12-01' }]);
});

const startsOn = (phone) =>
  periodStarts(phone.history().profile, phone.history().cycleLogs).map((date) => date.slice(5));
const restate = (phone, meaning, date, latest) =>
  phone.apply(changePeriod(meaning(`2026-${date}`, `2026-${latest}`, phone.history())));
const pause = { periodStatus: 'paused', pauseReason: 'pregnancy', periodStatusSince: '2026-02-01' } as const;
const periodsIn = (profile) => ['01', '03', '07', '12'].map((month) => hadPeriodsOn(`2026-${month}-15`, profile));

async function meet(...phones) {
  for (const phone of [...phones, ...phones]) await phone.sync();
}

describe.each(['first', 'second'])('when two phones were apart and the %s syncs first', (order) => {
  const inOrder = (a, b) => (order === 'first' ? meet(a, b) : meet(b, a));

  test('every new period stays, and a corrected date does not come back', async () => {
    const [a, b] = await twoPhones({ lastPeriodStart: '2026-09-01' });
    await restate(a, correctedPeriod, '08-10', '09-01');
    await restate(a, newPeriod, '09-29', '08-10');
    await restate(b, newPeriod, '10-27', '09-01');
    await inOrder(a, b);
    for (const phone of [a, b]) expect(startsOn(phone)).toEqual(['08-10', '09-29', '10-27']);
  });

  test('a pause that ended on one stays beside a later status from the other', async () => {
    const [a, b] = await twoPhones({ lastPeriodStart: '2026-01-01' });
    await a.apply(editProfile(pause));
    await a.apply(editProfile({ periodStatus: 'periods', pauseReason: null, periodStatusSince: '2026-06-01' }));
    await laterMoment();
    await b.apply(editProfile({ ...pause, pauseReason: 'contraception', periodStatusSince: '2026-11-01' }));
    await inOrder(a, b);
    for (const phone of [a, b]) expect(periodsIn(phone.history().profile)).toEqual([true, false, true, false]);
  });

  test('an edit of a day outlives a deletion that it had not seen', async () => {
    const [a, b] = await twoPhones({});
    const day = { date: TODAY, flow: 'none', symptoms: [] } as const;
    await a.apply(saveDayLog({ ...day, note: 'Morning' }, null));
    await meet(a, b);
    await a.apply(deleteDayLog(a.history().cycleLogs[0]));
    await b.apply(saveDayLog({ ...day, note: 'Evening' }, b.history().cycleLogs[0]));
    await inOrder(a, b);
    for (const phone of [a, b]) expect(phone.history().cycleLogs).toMatchObject([{ note: 'Evening' }]);

    await a.apply(saveDayLog({ ...day, note: '' }, a.history().cycleLogs[0]));
    await meet(a, b);
    expect(b.history().cycleLogs).toEqual([]);
  });
});

test('a client that only sends fields keeps earlier starts and statuses too', async () => {
  const [phone, , put] = await twoPhones({ lastPeriodStart: '2025-12-01' });
  for (const lastPeriodStart of ['2026-01-03', '2026-01-01']) await put({ lastPeriodStart });
  await put({ ...pause, periodStatusSince: '2026-01-10' });
  await put({ periodStatusSince: '2026-02-01' });
  const whole = await put({});
  await put({ ...whole, periodStatus: 'periods', periodStatusSince: '2026-12-01', lastPeriodStart: '2026-11-28' });
  await phone.sync();
  expect(startsOn(phone)).toEqual(['12-01', '01-01', '11-28']);
  expect(periodsIn(phone.history().profile)).toEqual([true, false, false, true]);
});

test.each([
  ['a new period 10 days on', newPeriod, '12-11', ['12-01', '12-11'], ['01', '02', '03']],
  ['a correction to a later day of it', correctedPeriod, '12-02', ['12-02'], ['02', '03']],
  ['a correction to two days before', correctedPeriod, '11-29', ['11-29'], ['29', '30', '01', '02', '03']],
  ['a correction to another week', correctedPeriod, '12-11', ['12-11'], ['11']],
])('a start that she has logged, and %s', async (_, meaning, date, starts, flowDays) => {
  const [phone] = await twoPhones({ lastPeriodStart: '2026-11-25' });
  await phone.apply(changePeriod({ flowOn: ['2026-12-01', '2026-12-02', '2026-12-03'] }));
  await restate(phone, meaning, date, '12-01');
  await phone.sync();
  expect(startsOn(phone)).toEqual(starts);
  expect(phone.history().cycleLogs.map((log) => log.date.slice(8))).toEqual(flowDays);
});

test('the server takes no period or status date from before her birth, in whichever order they come', async () => {
  const [, , put] = await twoPhones({ birthYear: 1980, lastPeriodStart: '1999-01-01' });
  for (const patch of [
    { lastPeriodStart: '1979-12-31' },
    { ...pause, periodStatusSince: '1970-01-01' },
    { birthYear: 2000 },
  ]) {
    await expect(put(patch)).rejects.toMatchObject({ code: 'invalid_input' });
  }
});
