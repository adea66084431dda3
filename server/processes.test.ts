/** The built server in real processes: starting, racing and being killed. */
import { statSync } from 'node:fs';
import { join } from 'node:path';
import { setTimeout as delay } from 'node:timers/promises';

import { addDaysTo } from '../src/rules';
import { aLog, nextId } from '../testing/builders';
import { ADMIN_TOKEN, startServer } from '../testing/server';
import { SQLITE_FILE } from './db/sqlite';
import { clientOf } from './testing/client';
import { scratchDatabase } from './testing/databases';
import { earn, memberOfProcess, pullAll } from './testing/members';
import { checkWithPoints } from './testing/records';
import { describeEngines } from './testing/suites';

const tally = (answers) =>
  answers.reduce((counts, { status }) => ({ ...counts, [status]: (counts[status] ?? 0) + 1 }), {});

const idsOf = ({ checks, cycleLogs }) => [...checks, ...cycleLogs].map(({ id }) => id).sort();

describeEngines((engine) => {
  let database;
  beforeAll(async () => (database = await scratchDatabase(engine)));
  afterAll(() => database.drop());

  describe('two processes that start together', () => {
    let servers, members;
    beforeAll(async () => {
      servers = await Promise.all([startServer('main', database.env), startServer('main', database.env)]);
      members = await Promise.all(Array.from({ length: 20 }, () => memberOfProcess(servers[0])));
    });
    afterAll(() => Promise.all(servers.map((server) => server.stop())));

    const through = (index, { token }) => clientOf(servers[index % 2].url, token);
    const admin = (...request) => through(0, { token: ADMIN_TOKEN })(...request);
    const publish = async (stock) => (await admin('POST /admin/rewards', { title: 'Tea', cost: 50, stock })).body.id;
    const stockOf = async (id) => (await admin(`GET /admin/rewards/${id}`)).body.stock;
    const balanceOf = async ({ call }) => (await call('GET /points')).body.balance;
    const race = (id, memberAt, keyAt = nextId) =>
      Promise.all(
        Array.from({ length: 200 }, (_, index) =>
          through(index, memberAt(index))(`POST /rewards/${id}/redeem`, undefined, { 'idempotency-key': keyAt() }),
        ),
      );

    test('seed the starter content once', async () => {
      expect((await admin('GET /admin/quizzes')).body).toHaveLength(3);
    });

    test('sell a stock of 1 once to 200 requests', async () => {
      const [id, buyers] = [await publish(1), members.slice(2, 11)];
      for (const buyer of buyers) await earn(buyer, 2);
      expect(tally(await race(id, (index) => buyers[index % buyers.length]))).toEqual({ 200: 1, 409: 199 });
      expect((await Promise.all(buyers.map(balanceOf))).filter((balance) => balance !== 100)).toEqual([50]);
      expect(await stockOf(id)).toBe(0);
    });

    test('spend a balance that covers one once', async () => {
      const id = await publish(500);
      await earn(members[0], 1);
      expect(tally(await race(id, () => members[0]))).toEqual({ 200: 1, 402: 199 });
      expect([await balanceOf(members[0]), await stockOf(id)]).toEqual([0, 499]);
    });

    test('debit one key once', async () => {
      const id = await publish(500);
      await earn(members[1], 5);
      const answers = await race(
        id,
        () => members[1],
        () => 'one-key',
      );
      expect([tally(answers), new Set(answers.map(({ body }) => body.id)).size]).toEqual([{ 200: 200 }, 1]);
      expect([await balanceOf(members[1]), await stockOf(id)]).toEqual([200, 499]);
    });

    test("keep one member's ledger right while she syncs and redeems through both", async () => {
      const [id, member] = [await publish(500), members[11]];
      const syncs = Array.from({ length: 100 }, (_, index) => through(index, member)('POST /sync', checkWithPoints()));
      const redemptions = tally(await race(id, () => member));
      expect(tally(await Promise.all(syncs))).toEqual({ 200: 100 });
      expect(await balanceOf(member)).toBe(50 * (5 - (redemptions[200] ?? 0)));
      expect(redemptions[200] ?? 0).toBeLessThanOrEqual(5);
      expect((redemptions[200] ?? 0) + redemptions[402]).toBe(200);
    });

    test('give one name, asked for by 20 in mixed case, to one', async () => {
      const spelling = (index) =>
        [...'rowan'].map((letter, at) => ((index >> at) & 1 ? letter.toUpperCase() : letter)).join('');
      const renames = members.map((member, index) =>
        through(index, member)('PUT /username', { username: spelling(index) }),
      );
      expect(tally(await Promise.all(renames))).toEqual({ 200: 1, 409: 19 });
      expect(await database.query(`select id from members where lower(username) = 'rowan'`)).toHaveLength(1);
    });
  });

  test('20 kills in the middle of writes lose no acknowledged record and double none', async () => {
    let server = await startServer('main', database.env);
    const { token } = await memberOfProcess(server);
    const acknowledged = [];
    let unanswered = [];
    let days = 0;

    for (let kill = 0; kill < 20; kill++) {
      const call = clientOf(server.url, token);
      let wrote;
      const writing = new Promise((resolve) => (wrote = resolve));
      // Like a phone, each writer first repeats what got no answer. Half add a day log.
      const writers = [0, 1, 2, 3].map(async (writer) => {
        for (let body = unanswered[writer]; ; body = undefined) {
          body ??= {
            checks: checkWithPoints().checks,
            cycleLogs: writer % 2 ? [aLog(addDaysTo('2000-01-01', days++))] : [],
          };
          const answer = await call('POST /sync', body).catch(() => null);
          if (!answer) return body;
          expect(answer.body.accepted.toSorted()).toEqual(idsOf(body));
          wrote(acknowledged.push(body));
        }
      });
      await writing;
      await delay(5 + ((kill * 7) % 30));
      await server.stop('SIGKILL');
      unanswered = await Promise.all(writers);
      server = await startServer('main', database.env);
    }

    const kept = await pullAll({ call: clientOf(server.url, token) }).finally(() => server.stop());
    // A batch that got no answer is there whole or not at all.
    const landed = unanswered.filter((body) => kept.checks.some(({ id }) => id === body.checks[0].id));
    expect(idsOf(kept)).toEqual([...acknowledged, ...landed].flatMap(idsOf).sort());
    expect(kept.pointEntries.map(({ refId }) => refId)).toEqual(kept.checks.slice(0, 5).map(({ id }) => id));
  });
});

test('the real server keeps its file private, has no stand-in or admin routes unasked, and closes on a signal', async () => {
  const database = await scratchDatabase('SQLite');
  const server = await startServer('main', { ...database.env, ADMIN_TOKEN: '' });
  const call = clientOf(server.url, ADMIN_TOKEN);
  const answers = [await call('PUT /stand-in', {}), await call('GET /stand-in/mail'), await call('GET /admin/rewards')];
  await server.stop('SIGTERM');

  const file = join(database.options.dataDir, SQLITE_FILE);
  expect(tally(answers)).toEqual({ 404: 3 });
  expect(statSync(file).mode & 0o077).toBe(0);
  expect(statSync(`${file}-wal`, { throwIfNoEntry: false })).toBeUndefined();
  await database.drop();
});

test.each([
  [{ NODE_ENV: 'production' }, 'SMTP_URL is required'],
  [{ NODE_ENV: 'production', SMTP_URL: 'smtp://mail.test' }, 'MAIL_FROM is required'],
  [{ ACCOUNT_LOG: __dirname }, 'Set ACCOUNT_LOG'],
  [{ PORT: 'eighty' }, 'PORT must be a number'],
  [{ DATABASE_URL: 'mysql://db' }, 'DATABASE_URL must begin with postgres://'],
])('with %j the server does not start, and says why', async (settings, cause) => {
  await expect(startServer('main', settings)).rejects.toThrow(cause);
});
