import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import sharp from 'sharp';

import { aCheck, aLog, nextId } from '../../testing/builders';
import { digest } from '../auth/secrets';
import { utcDateOf } from '../dates';
import { clientOf, uploadAvatar } from '../testing/client';
import { newEmail, PASSWORD, pullAll } from '../testing/members';
import { ROUTES } from '../testing/routes';
import { describeEngines, useServer } from '../testing/suites';

describeEngines((engine) => {
  const server = useServer(engine, { rateLimits: true });

  /** A member with a row in every table that can hold one of hers. */
  async function busyMember() {
    const member = await server.member();
    const { call, email } = member;
    const note = `planted-${nextId()}`;
    const check = aCheck(utcDateOf(Date.now()), { right: { textureNote: note } });
    const quizAttempts = [{ id: nextId(), quizId: 'starter-cycle', answers: [2], completedAt: check.completedAt }];
    await call('PUT /profile', { birthYear: 1971 });
    await call('POST /sync', { checks: [check], cycleLogs: [aLog('2027-03-08', { note })], quizAttempts });
    await uploadAvatar(
      call,
      await sharp(Buffer.alloc(3), { raw: { width: 1, height: 1, channels: 3 } })
        .png()
        .toBuffer(),
    );
    const redemption = (await call('POST /rewards/sample-bookmark/redeem', undefined, { 'idempotency-key': 'k' })).body;
    await server.call('POST /auth/recover', { email });
    return { ...member, note, check, redemption, quizAttempts };
  }

  test('deleting an account leaves no row of hers in any table, and signs out her other phone', async () => {
    const bystander = await busyMember();
    const { rewards: _stock, former_members: _digests, ...before } = await server.database.dump();
    const member = await busyMember();
    const signIn = () => server.call('POST /auth/signin', { email: member.email, password: PASSWORD });
    const otherPhone = clientOf(server.app, (await signIn()).body.token);
    const busy = await server.database.dump();
    const hers = Object.keys(before).filter((table) => busy[table].length > before[table].length);
    expect(
      Object.keys(busy)
        .filter((table) => !hers.includes(table))
        .sort(),
    ).toEqual(['content', 'former_members', 'migrations', 'rewards', 'unlogged_events']);

    expect((await member.call('DELETE /account', '')).status).toBe(204);
    if (engine === 'SQLite') {
      const { dataDir } = server.database.options;
      const bytes = Buffer.concat(readdirSync(dataDir).map((file) => readFileSync(join(dataDir, file))));
      const holds = (text) => bytes.includes(text);
      expect([member.note, member.email, digest(member.email), bystander.note].filter(holds)).toEqual([bystander.note]);
    }
    expect(await server.database.dump()).toMatchObject(before);
    expect((await otherPhone('GET /sync')).status).toBe(401);
    expect((await signIn()).status).toBe(401);
    expect((await pullAll(await server.member(member.email))).checks).toEqual([]);
  });

  test('a sync that races the deletion leaves nothing behind', async () => {
    const { call, userId } = await server.member();
    const sync = () => call('POST /sync', { checks: [aCheck('2027-03-08')] });
    const answers = await Promise.all([sync(), sync(), call('DELETE /account'), sync(), sync(), sync()]);
    expect(answers.filter(({ status }) => status >= 500)).toEqual([]);
    expect(JSON.stringify(await server.database.dump())).not.toContain(userId);
  });

  const READS = ROUTES.filter(({ route }) => route.startsWith('GET'));

  /** Every answer that a caller can read, asking with her ids wherever a route takes one. */
  async function readAll(call, access, { userId, redemption }) {
    const paths = READS.filter((read) => read.access === access).map(
      ({ route }) => `${route.replace('{id}', redemption.id)}?userId=${userId}&memberId=${userId}&key=k`,
    );
    const answers = await Promise.all(paths.map((path) => call(path)));
    return answers.map(({ bytes }) => bytes.toString().replace(/"fetchedAt":".*?"/g, '')).join();
  }

  test('no route shows one member to another or to the back office, even given her ids', async () => {
    const [member, other] = [await busyMember(), await server.member()];
    const { note, email, userId, check, quizAttempts, redemption } = member;
    const { avatarUri } = (await member.call('GET /profile')).body;
    const secrets = [note, email, userId, check.id, quizAttempts[0].id, avatarUri, '"birthYear":1971'];
    const shown = async (call, access) => {
      const text = await readAll(call, access, member);
      return [...secrets, redemption.claimCode].filter((secret) => text.includes(secret));
    };
    expect(await shown(member.call, 'member')).toEqual([...secrets, redemption.claimCode]);
    expect(await shown(other.call, 'member')).toEqual([]);
    expect(await shown(server.call, 'open')).toEqual([]);
    expect(await shown(server.admin, 'admin')).toEqual([redemption.claimCode]);

    expect((await other.call(`GET ${avatarUri.replace('/api', '')}`)).status).toBe(404);
    expect((await other.call(`GET /sync?since=${(await member.call('GET /sync')).body.cursor}`)).status).toBe(409);
  });

  test("another member's writes with her ids neither reveal nor change what is hers", async () => {
    const [member, other] = [await busyMember(), await server.member()];
    const before = await readAll(member.call, 'member', member);
    const [hers, { userId }] = [await pullAll(member), member];

    const replay = await other.call('POST /rewards/sample-bookmark/redeem', undefined, { 'idempotency-key': 'k' });
    expect(replay.body.error).toBe('low_balance');
    expect((await other.call('POST /sync', { pointEntries: hers.pointEntries })).body.accepted).toEqual([]);

    const sameId = aCheck('2027-03-09', { id: member.check.id, userId });
    const [{ id, revision }] = hers.cycleLogs;
    const sameLog = aLog('2027-03-08', { id, editedFrom: [revision], flow: 'heavy' });
    await other.call('POST /sync', { checks: [sameId], cycleLogs: [sameLog] });
    const { checks, cycleLogs } = await pullAll(other);
    expect([checks, cycleLogs]).toEqual([[sameId], [expect.objectContaining({ flow: 'heavy', note: '' })]]);
    expect(hers).toMatchObject({ checks: [member.check], cycleLogs: [{ flow: 'none' }] });

    expect((await other.call('PUT /profile', { userId, birthYear: 1990 })).body.userId).toBe(other.userId);
    expect((await other.call('PUT /username', { userId, username: 'someone_else' })).status).toBe(200);
    for (const path of ['avatar', 'account']) {
      expect((await other.call(`DELETE /${path}?userId=${userId}`, { userId })).status).toBe(204);
    }
    expect(await readAll(member.call, 'member', member)).toBe(before);
  });

  test('requests that arrive together are each answered for their own token', async () => {
    const [ana, bea, gone] = [await server.member(), await server.member(), await server.member()];
    await gone.call('POST /auth/signout');
    const callers = Array(10)
      .fill([gone, ana, { call: clientOf(server.app, 'made-up') }, bea])
      .flat();
    const answers = await Promise.all(callers.map(({ call }) => call('GET /profile')));
    const expected = Array(10).fill(['unauthorized', ana.email, 'unauthorized', bea.email]).flat();
    expect(answers.map(({ body }) => body.email ?? body.error)).toEqual(expected);
  });

  test('every guarded route refuses every token but its own kind', async () => {
    const member = await server.member();
    const tokenOf = async (step, email) =>
      (await server.call(`POST /auth/${step}`, { email, password: 'not her password' })).body.token;
    const tokens = ['made-up', await tokenOf('recover', member.email)];
    for (const email of [newEmail(), member.email]) {
      tokens.push(await tokenOf('signup', email), await tokenOf('signin', email));
    }
    expect(new Set(tokens.filter(Boolean)).size).toBe(6);
    const strangers = [server.call, ...tokens.map((token) => clientOf(server.app, token))];

    const guarded = ROUTES.filter(
      ({ route, access }) => ['member', 'admin'].includes(access) && !route.includes('signout'),
    );
    expect(guarded.length).toBeGreaterThan(40);
    const others = ROUTES.filter((route) => !guarded.includes(route));
    expect(others.map(({ route }) => route).filter((route) => !route.startsWith('POST /auth/'))).toEqual([
      'GET /health',
    ]);
    for (const { route, access } of guarded) {
      const callers = [...strangers, access === 'admin' ? member.call : server.admin];
      const answers = await Promise.all(callers.map((call) => call(route.replace('{id}', 'sample-bookmark'))));
      for (const { status } of answers) expect([route, status]).toEqual([route, 401]);
    }
  });

  test('the log holds no secret or health content, and an address only in a printed mail', async () => {
    const member = await busyMember();
    await server.database.run('alter table journal rename to moved');
    const failed = await member.call('POST /sync', {
      checks: [aCheck('2027-03-08', { right: { textureNote: member.note } })],
    });
    await server.database.run('alter table moved rename to journal');
    expect([failed.status, failed.body.error]).toEqual([500, 'server_error']);

    const lines = server.log.filter((line) => !line.startsWith('Mail to '));
    expect(lines).toEqual([expect.stringContaining('POST /api/sync failed')]);
    for (const secret of [member.note, member.token, PASSWORD, 'example.com', '"journal"'])
      expect(lines[0]).not.toContain(secret);
  });
});
