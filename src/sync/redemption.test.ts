/** One member redeeming one reward against the real server, through seeded lost, late and duplicated requests. */
import fc from 'fast-check';
import type { FastifyInstance } from 'fastify';

import { buildServer } from '../../server/app';
import { clientOf } from '../../server/testing/client';
import { makeMember } from '../../server/testing/members';
import { aCheck } from '../../testing/builders';
import { FATES, Network, type Fate } from '../../testing/simulation/network';
import { Phone } from '../../testing/simulation/phone';
import { ledgerBalance, type Redemption, type Reward } from '../rules';
import { acknowledgeRedemption, redeem } from './redemption';

jest.mock('@node-rs/argon2', () => ({ hash: async (text: string) => text }));

const ADMIN_TOKEN = 'an-admin-token-for-this-test-alone';
const STICKER = { title: 'Sticker', description: 'A sticker.', howToCollect: 'At the desk.', cost: 1, stock: 100 };

const settle = () => new Promise(setImmediate);

let server: FastifyInstance;
beforeEach(async () => {
  server = await buildServer({ standIn: true, rateLimits: false, adminToken: ADMIN_TOKEN });
});
afterEach(() => server.close());

async function newScene() {
  await clientOf(server)('PUT /stand-in', { now: '2027-01-01T00:00:00.000Z' });
  const { call } = await makeMember(server);
  await call('POST /sync', { checks: [aCheck('2027-01-01')] });
  const reward: Reward = (await clientOf(server, ADMIN_TOKEN)('POST /admin/rewards', STICKER)).body;
  const network = new Network(() => call);
  const clock = { today: '2027-01-01' };
  const phone = new Phone(network, () => `${clock.today}T12:00:00.000Z`);
  await phone.start();

  const open = () => phone.replica.snapshot().documents.openRedemptions[0];
  const receiptsSeen = new Set<string>();
  const drain = async (fate: Fate = 'answered') => {
    await settle();
    while (!network.idle) await network.deliver(0, fate).then(settle);
  };
  const acts = {
    redeem: () => phone.run('redeem', (replica, api) => redeem(replica, api, reward)),
    sync: () => phone.sync(),
    restart: () => phone.start(),
    diskFault: () => (phone.diskFails = true),
    look: () =>
      phone.run('look', async (replica) => {
        const shown = open();
        if (!shown || shown.outcome === 'unknown') return;
        if (shown.redemptionId) receiptsSeen.add(shown.redemptionId);
        await replica.apply(acknowledgeRedemption(shown));
      }),
  };
  const bought = async (): Promise<Redemption[]> => (await call('GET /redemptions')).body;
  return { call, network, phone, clock, open, receiptsSeen, drain, acts, bought };
}

const step = fc.oneof(
  {
    weight: 1,
    arbitrary: fc.constantFrom('redeem', 'redeem', 'redeem', 'sync', 'sync', 'look', 'look', 'restart', 'diskFault'),
  },
  {
    weight: 2,
    arbitrary: fc.record({ pick: fc.nat(11), fate: fc.constantFrom('answered', 'answered', 'answered', ...FATES) }),
  },
);

test('she never pays again before she has seen the last receipt, and every payment gets one', async () => {
  let payments = 0;
  await fc.assert(
    fc.asyncProperty(fc.array(step, { minLength: 40, maxLength: 60 }), async (steps) => {
      const { call, network, phone, open, receiptsSeen, drain, acts, bought } = await newScene();
      for (const next of steps) {
        await (typeof next === 'string' ? acts[next]() : network.deliver(next.pick, next.fate));
        await settle();
      }
      phone.diskFails = false;
      await drain();
      acts.sync();
      await drain();

      const ids = (await bought()).map(({ id }) => id);
      const waiting = open()?.redemptionId;
      expect(new Set(ids)).toEqual(new Set([...receiptsSeen, ...(waiting ? [waiting] : [])]));
      expect(open()?.outcome).not.toBe('unknown');
      const { pointEntries } = phone.replica.snapshot().records;
      expect(new Set(pointEntries)).toEqual(new Set((await call('GET /points')).body.entries));
      expect(ledgerBalance(pointEntries)).toBe(50 - ids.length);
      expect(phone.crashes).toEqual([]);
      payments += ids.length;
      await phone.close();
    }),
    { seed: 4, numRuns: 200, endOnFailure: true },
  );
  expect(payments).toBeGreaterThan(200);
});

test('a request that never arrived is not sent again for her, and its key goes only after she knows', async () => {
  const { clock, open, drain, acts, bought } = await newScene();
  const sync = () => (acts.sync(), drain());
  acts.redeem();
  await drain('lost');
  expect(open()?.outcome).toBe('unknown');
  await sync();
  expect(open()?.outcome).toBe('unpaid');

  acts.look();
  await sync();
  expect(open()?.outcome).toBe('dismissed');
  clock.today = '2027-01-02';
  await sync();
  expect(open()).toBeUndefined();
  expect(await bought()).toEqual([]);
});
