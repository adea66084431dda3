import { execFile } from 'node:child_process';
import {
  appendFileSync,
  mkdirSync,
  readdirSync,
  readFileSync,
  rmSync,
  statSync,
  truncateSync,
  writeFileSync,
} from 'node:fs';
import { join } from 'node:path';
import { promisify } from 'node:util';

import { ROOT } from '../../scripts/lib/paths';
import { addDaysTo } from '../../src/rules';
import { aCheck, aLog } from '../../testing/builders';
import { RELEASED_MEMBER, releasedServerScript } from '../../testing/released';
import { buildServer } from '../app';
import { SQLITE_FILE } from '../db/sqlite';
import { clientOf } from '../testing/client';
import { scratchDatabase } from '../testing/databases';
import { makeMember, newEmail, PASSWORD, pullAll, pushAll, readCode } from '../testing/members';
import { describeEngines } from '../testing/suites';
import { backUp } from './backUp';
import { finishRestore, restore } from './restore';

describeEngines((engine) => {
  let database, options, app, file, log;
  const start = async () => (app = await buildServer({ ...options, standIn: true, rateLimits: false }));
  beforeEach(async () => {
    database = await scratchDatabase(engine);
    options = database.options;
    [file, log] = ['monday.backup', 'accounts.log'].map((name) => join(options.dataDir, name));
  });
  afterEach(async () => {
    await app.close();
    await database.drop();
  });

  async function goBack(more = {}) {
    await app.close();
    return restore({ ...options, ...more }, file).finally(start);
  }
  const call = (...request) => clientOf(app)(...request);
  const signIn = ({ email }, password = PASSWORD) => call('POST /auth/signin', { email, password });
  const callerOf = async (...credentials) => ({ call: clientOf(app, (await signIn(...credentials)).body.token) });
  const isDeleted = async ({ userId }) => (await call('POST /auth/deleted', { userId })).body.deleted;
  const change = (member, password) => member.call('PUT /password', { currentPassword: PASSWORD, password });
  async function reset({ email }, password) {
    const { token } = (await call('POST /auth/recover', { email })).body;
    await clientOf(app, token)('POST /auth/reset', { code: await readCode(app, email), password });
  }

  test('a restore brings back records, but no session, deleted account or replaced password', async () => {
    await start();
    const [steady, gone, changed, forgetful] = await Promise.all([1, 2, 3, 4].map(() => makeMember(app)));
    const cycleLogs = Array.from({ length: 1100 }, (_, day) => aLog(addDaysTo('2020-01-01', day), { note: '🌸 "é"' }));
    await pushAll(steady, { cycleLogs });
    await change(steady, 'from before the backup');
    const held = await pullAll(steady);
    const recovery = (await call('POST /auth/recover', { email: forgetful.email })).body.token;
    const code = await readCode(app, forgetful.email);
    await backUp(options, file);

    await gone.call('DELETE /account');
    await call('PUT /stand-in', { now: '2001-01-01' });
    await change(changed, 'from after the backup');
    await reset(forgetful, 'from after the backup');
    expect(await goBack()).toMatchObject({ deleted: 1, passwordsDisabled: 2, stranded: 0 });

    expect((await clientOf(app, steady.token)('GET /profile')).status).toBe(401);
    expect((await clientOf(app, recovery)('POST /auth/reset', { code, password: PASSWORD })).status).toBe(401);
    expect(await pullAll(await callerOf(steady, 'from before the backup'))).toEqual(held);
    for (const member of [gone, changed, forgetful])
      expect((await signIn(member)).body.error).toBe('wrong_credentials');
    expect(JSON.stringify(await database.dump())).not.toMatch(new RegExp(`${gone.email}|${gone.userId}`));
    expect([await isDeleted(gone), await isDeleted(steady)]).toEqual([true, false]);
    await reset(changed, 'from after the restore');
    expect((await signIn(changed, 'from after the restore')).body.userId).toBe(changed.userId);

    expect(readFileSync(log, 'utf8')).toMatch(/^([\dT:.-]+Z (joined|password|deleted) [\da-f-]{36}\n)+$/);
    for (const secret of [file, log]) expect(statSync(secret).mode & 0o077).toBe(0);
  });

  test('a member who joined since is not called deleted, and her checks are paid again in one new account', async () => {
    await start();
    await backUp(options, file);
    await call('PUT /stand-in', { now: '2021-03-01' });
    const [lost, passing] = [await makeMember(app), await makeMember(app)];
    await passing.call('DELETE /account');
    expect(await goBack()).toMatchObject({ stranded: 1 });

    async function balanceAfterMoving({ userId }, email) {
      const member = await makeMember(app, email);
      await member.call('POST /account/inherit', { userId });
      await pushAll(member, { checks: [aCheck('2021-03-08')] });
      return (await member.call('GET /points')).body.balance;
    }
    expect(await isDeleted(lost)).toBe(false);
    expect(await balanceAfterMoving(lost, lost.email)).toBe(50);
    expect([await balanceAfterMoving(lost, newEmail()), await balanceAfterMoving(passing, passing.email)]).toEqual([
      0, 0,
    ]);
    expect([await isDeleted(lost), await isDeleted(passing)]).toEqual([false, true]);

    rmSync(file);
    await backUp(options, file);
    expect(await goBack()).toMatchObject({ stranded: 0 });
  });

  test('an event waits while the log cannot be written, and a line that a crash cut short hides nothing', async () => {
    await start();
    const member = await makeMember(app);
    await backUp(options, file);
    rmSync(log);
    mkdirSync(log);
    expect((await member.call('DELETE /account')).status).toBe(204);
    await app.close();

    rmSync(log, { recursive: true });
    writeFileSync(log, '2027-01-06T10:00:00.000Z deleted 7c0e');
    await start();
    expect(await goBack()).toMatchObject({ events: 1, deleted: 1 });
  });

  test('a lost log must be acknowledged, and a bad backup or log changes nothing', async () => {
    await start();
    const member = await makeMember(app);
    await backUp(options, file);
    await expect(backUp(options, file)).rejects.toThrow('already exists');
    appendFileSync(log, 'something else\n');
    await expect(goBack()).rejects.toThrow('Line 2');
    rmSync(log);
    await expect(goBack()).rejects.toThrow('--without-log');
    expect(readFileSync(log, 'utf8')).toBe('');
    await expect(goBack()).rejects.toThrow('--without-log');
    await goBack({ withoutLog: true });
    expect((await clientOf(app, member.token)('GET /profile')).status).toBe(401);

    const before = await database.dump();
    for (const size of [statSync(file).size / 2, 0]) {
      truncateSync(file, size);
      await expect(goBack()).rejects.toThrow('is damaged');
    }
    writeFileSync(file, 'PGDMP');
    await expect(goBack()).rejects.toThrow('pg_restore');
    expect(await database.dump()).toEqual(before);
    expect(readdirSync(options.dataDir).filter((name) => name.startsWith('unfinished'))).toEqual([]);
  });

  test('the commands back up format 1 without upgrading it, and restore it with its picture', async () => {
    await database.run(releasedServerScript(engine));
    const command = (...args) =>
      promisify(execFile)(process.execPath, [join(ROOT, 'scripts/bin.js'), ...args], { env: database.env });
    await command('backup', file);
    expect(await database.query('select format from migrations')).toEqual([{ format: 1 }]);
    await expect(command('restore')).rejects.toThrow('Usage');

    if (engine === 'SQLite') writeFileSync(join(options.dataDir, SQLITE_FILE), 'ruined'.repeat(1000));
    else await database.run('drop schema public cascade; create schema public');
    expect((await command('restore', file, '--without-log')).stdout).toContain('Restored.');
    await start();
    const sample = await callerOf({ email: RELEASED_MEMBER.email });
    expect((await sample.call('GET /avatar')).bytes.toString('hex', 0, 3)).toBe('ffd8ff');
    expect((await sample.call('GET /redemptions')).body).toHaveLength(1);
  });

  test('a database that other means took back is made safe in place', async () => {
    await start();
    const [gone, other] = [await makeMember(app), await makeMember(app)];
    appendFileSync(log, `2027-01-06T10:00:00.000Z deleted ${gone.userId}\r\n`);
    await finishRestore(options);
    expect([(await signIn(gone)).status, (await other.call('GET /profile')).status]).toEqual([401, 401]);
    expect((await signIn(other)).status).toBe(200);
  });

  test.each(['deleted', 'password'])(
    'a server that starts behind a logged event (%s) catches up, once',
    async (event) => {
      await start();
      const [affected, other] = [await makeMember(app), await makeMember(app)];
      appendFileSync(log, `2027-01-06T10:00:00.000Z ${event} ${affected.userId}\n`);
      await app.close().then(start);
      const statusOf = async (token) => (await clientOf(app, token)('GET /profile')).status;
      expect([(await signIn(affected)).status, await statusOf(other.token)]).toEqual([401, 401]);

      const { token } = (await signIn(other)).body;
      await app.close().then(start);
      expect(await statusOf(token)).toBe(200);
    },
  );

  if (engine === 'SQLite') {
    test('the file of a running server is not replaced', async () => {
      await makeMember(await start());
      await backUp(options, file);
      await expect(restore(options, file)).rejects.toThrow('Stop the server first');
    });
  }
});
