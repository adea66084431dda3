import { setTimeout as delay } from 'node:timers/promises';

import { makeMember } from '../../server/testing/members';
import { aDraft } from '../../testing/builders';
import { aReplica, cleanups, serve } from '../../testing/simulation/setUp';
import { ApiError, createClient, type ApiClient } from '../api/client';
import { editProfile, finishCheck } from '../replica/edits';
import { CHANGES_HOLD_MS, DATA_FORMAT, DEFAULT_PROFILE } from '../rules';
import { pullList } from './lists';
import { Scheduler } from './scheduler';

async function until(holds: () => unknown) {
  while (!holds()) await delay(20);
}

test('an open app uploads in one request, and hears of a quiz, a rename and a handed-over reward', async () => {
  const { server, address, admin } = await serve();
  const member = await makeMember(server);
  const replica = await aReplica();
  const client = createClient({ address, token: member.token });
  const calls: string[] = [];
  const scheduler = new Scheduler(replica, (path, request) => {
    calls.push(`${request?.method ?? 'GET'} ${path.split('?')[0]}`);
    return client(path, request);
  });
  cleanups.push(() => scheduler.pause());
  await pullList(replica, client, 'quizzes');
  scheduler.resume();
  await until(() => calls.includes('GET /changes'));

  await replica.apply(finishCheck(aDraft(new Date().toISOString().slice(0, 10))));
  await scheduler.syncNow();
  expect(calls).toEqual(['GET /sync', 'GET /changes', 'POST /sync']);
  expect([replica.snapshot().pending.size, replica.snapshot().records.pointEntries.length]).toEqual([0, 1]);

  await replica.apply(editProfile({ birthYear: 1985 }));
  await scheduler.syncNow();
  expect(calls.slice(3)).toEqual(['POST /sync']);
  expect(replica.snapshot().pending.size).toBe(0);
  // A mark under her own phone's name does not wake it.
  expect(replica.snapshot().documents).toMatchObject({
    member: { birthYear: 1985 },
    changeMark: expect.stringContaining(replica.instanceId),
  });

  const { id } = (await member.call('POST /rewards/sample-bookmark/redeem')).body;
  await admin(`POST /admin/redemptions/${id}/fulfil`);
  await member.call('PUT /username', { username: 'elsewhere' });
  await admin('POST /admin/quizzes', {
    title: 'New',
    questions: [{ text: '?', options: ['a', 'b'], correctIndex: 0 }],
  });
  const documents = () => replica.snapshot().documents;
  await until(() => documents().quizzes?.[0].title === 'New' && documents().redemptions?.[0].closedAt);
  await until(() => documents().member?.username === 'elsewhere');
  expect(documents().quizzes).toEqual(await client('/quizzes'));
  expect(documents().redemptions).toMatchObject([{ id, status: 'fulfilled' }]);
}, 30_000);

describe('on a moving clock', () => {
  beforeEach(() => jest.useFakeTimers());
  afterEach(() => jest.useRealTimers());

  const PAGE = { cursor: '0', more: false, format: DATA_FORMAT, mark: '', profile: DEFAULT_PROFILE };
  const after = (ms: number) => new Promise((resolve) => setTimeout(resolve, ms));
  const quiet = () => after(CHANGES_HOLD_MS).then(() => ({ format: DATA_FORMAT, mark: '' }));
  const failing = (code: ApiError['code'], ms = 0) => after(ms).then(() => Promise.reject(new ApiError(code)));

  async function openApp(changes: () => Promise<unknown>, sync: () => Promise<unknown> = async () => PAGE) {
    const replica = await aReplica();
    await replica.apply(() => ({ documents: { quizzes: [] } }));
    const api = jest.fn((path: string) => (path.startsWith('/changes') ? changes() : sync()));
    const onSilence = jest.fn();
    const scheduler = new Scheduler(replica, api as ApiClient, { onSilence });
    scheduler.resume();
    await jest.advanceTimersByTimeAsync(1);
    const callsIn = async (ms: number) => {
      api.mockClear();
      await jest.advanceTimersByTimeAsync(ms);
      return api.mock.calls.length;
    };
    return { scheduler, onSilence, callsIn };
  }

  test('an idle app makes at most three requests in any two minutes, and a paused one none', async () => {
    const { scheduler, callsIn } = await openApp(quiet);
    const counts = new Set<number>();
    for (let spell = 0; spell < 10; spell++) counts.add(await callsIn(120_000));
    expect(counts).toEqual(new Set([2, 3]));
    scheduler.pause();
    expect(await callsIn(600_000)).toBe(0);
  });

  test.each(['server_error', 'app_behind'] as const)('after %s it slows to a try a minute', async (code) => {
    const { callsIn } = await openApp(
      () => failing(code),
      () => failing(code),
    );
    await callsIn(300_000);
    const calls = await callsIn(600_000);
    expect(calls).toBeGreaterThanOrEqual(18);
    expect(calls).toBeLessThanOrEqual(30);
  });

  test.each(['timeout', 'offline'] as const)(
    'a held request ending in %s means offline only if an ordinary call is silent',
    async (code) => {
      let isDown = false;
      const { onSilence, callsIn } = await openApp(
        () => failing(code, 55_000),
        async () => (isDown ? failing('timeout', 15_000) : PAGE),
      );
      await callsIn(100_000);
      expect(onSilence).not.toHaveBeenCalled();
      isDown = true;
      await callsIn(70_000);
      expect(onSilence).toHaveBeenCalled();
    },
  );
});
