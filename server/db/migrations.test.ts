import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { RELEASED_MEMBER, releasedServerScript } from '../../testing/released';
import { buildServer } from '../app';
import { clientOf } from '../testing/client';
import { scratchDatabase } from '../testing/databases';
import { PASSWORD, pullAll } from '../testing/members';
import { checkWithPoints } from '../testing/records';
import { describeEngines } from '../testing/suites';
import { SQLITE_FILE } from './sqlite';

describeEngines((engine) => {
  let database;
  beforeEach(async () => {
    database = await scratchDatabase(engine);
    await database.run(releasedServerScript(engine));
  });
  afterEach(() => database.drop());

  test('a stored database of format 1 opens with everything in it, and takes more', async () => {
    const stored = await database.dump();
    const app = await buildServer(database.options);
    const migrated = await database.dump();
    // Sessions and throttles end with time.
    for (const table of ['members', 'journal', 'avatars', 'content', 'rewards', 'redemptions']) {
      for (const row of stored[table]) expect(migrated[table]).toContainEqual(expect.objectContaining(row));
    }
    const journalText = stored.journal.map(({ body, revisions }) => (body ?? '') + (revisions ?? '')).join('');
    expect(Number(migrated.members[0].stored_bytes)).toBe(Buffer.byteLength(journalText) + 200 * stored.journal.length);

    const signIn = await clientOf(app)('POST /auth/signin', { email: RELEASED_MEMBER.email, password: PASSWORD });
    const call = clientOf(app, signIn.body.token);
    expect((await call('GET /profile')).body).toMatchObject({ username: 'ana_check', birthYear: 1984 });
    expect((await call('GET /avatar')).bytes.toString('hex', 0, 3)).toBe('ffd8ff');
    expect((await call('GET /redemptions')).body).toMatchObject([{ status: 'requested', cost: 50 }]);
    expect(await pullAll({ call })).toMatchObject({
      checks: [{ recommendation: 'routine' }, { lesions: { length: 4 } }, { goneLesionIds: { length: 1 } }],
      cycleLogs: { length: 7 },
      clinicianContacts: [{ date: '2026-10-09' }],
      quizAttempts: [{ score: 5 }],
    });

    await call('POST /sync', checkWithPoints());
    expect((await call('GET /points')).body.balance).toBe(235);
    await app.close();
  });

  test('it ends with the tables and indexes of a new database, so no released migration has changed', async () => {
    const describeTables =
      engine === 'SQLite'
        ? 'select name, sql from sqlite_schema order by name'
        : `select concat_ws(' ', table_name, column_name, data_type, is_nullable) as sql
             from information_schema.columns where table_schema = 'public'
           union select indexdef from pg_indexes where schemaname = 'public' order by 1`;
    async function tablesOf({ options, query }) {
      await (await buildServer(options)).close();
      return (await query(describeTables)).map(({ sql }) => sql?.replace(/\s/g, ''));
    }
    const fresh = await scratchDatabase(engine);
    const expected = await tablesOf(fresh).finally(() => fresh.drop());
    expect(expected.join()).toContain('journal');
    expect(await tablesOf(database)).toEqual(expected);
  });

  test('a database newer than the program is refused untouched', async () => {
    await database.run('insert into migrations values (99)');
    const snapshot = () =>
      engine === 'SQLite' ? readFileSync(join(database.options.dataDir, SQLITE_FILE), 'hex') : database.dump();
    const before = await snapshot();
    await expect(buildServer(database.options)).rejects.toThrow('format 99, newer than');
    expect(await snapshot()).toEqual(before);
  });

  test('sample rewards are retired when the database goes into production', async () => {
    const app = await buildServer({
      ...database.options,
      production: true,
      smtpUrl: 'smtp://mail.test',
      mailFrom: 'a@mail.test',
    });
    await app.close();
    expect(await database.query('select id from rewards')).toHaveLength(3);
    expect(await database.query('select id from rewards where retired_at is null')).toEqual([]);
  });
});
