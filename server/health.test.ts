/** A database that is full, stalled or being backed up. */
import { once } from 'node:events';
import { readFileSync } from 'node:fs';
import files from 'node:fs/promises';
import { connect, createServer } from 'node:net';
import { join } from 'node:path';

import Sqlite from 'better-sqlite3';
import { SqliteDialect } from 'kysely';
import { Client } from 'pg';

import { aCheck } from '../testing/builders';
import { buildServer } from './app';
import { SQLITE_FILE } from './db/sqlite';
import { scratchDatabase } from './testing/databases';
import { makeMember, pullAll } from './testing/members';
import { describeEngines, eventually, useServer } from './testing/suites';

jest.mock('kysely', () => {
  const kysely = jest.requireActual('kysely');
  return { ...kysely, SqliteDialect: jest.fn((config) => new kysely.SqliteDialect(config)) };
});
const serversSqlite = () => SqliteDialect.mock.lastCall[0].database;

const upload = ({ call }, count = 1) =>
  call('POST /sync', { checks: Array.from({ length: count }, () => aCheck('2027-03-08')) });

const FULL_POSTGRES = `create function no_room() returns trigger language plpgsql as 'begin raise disk_full; end';
  create trigger no_room before insert on journal execute function no_room()`;

describeEngines((engine) => {
  const server = useServer(engine);
  const health = async () => (await server.call('GET /health')).body;
  const FULL = { error: 'unhealthy', message: 'The disk is full.' };

  test('/health fails while the disk has no room', async () => {
    jest.spyOn(files, 'statfs').mockResolvedValueOnce({ bavail: 3, bsize: 4096 });
    expect(await server.call('GET /health')).toMatchObject({ status: 503, body: FULL });
    expect(await health()).toEqual({ status: 'ok' });
  });

  test('/health fails once a record has not fitted, though its own small write would', async () => {
    const member = await server.member();
    if (engine === 'SQLite') serversSqlite().pragma('max_page_count = 1');
    else await server.database.run(FULL_POSTGRES);
    expect((await upload(member, 100)).status).toBe(500);
    expect(await health()).toEqual(FULL);

    if (engine === 'SQLite') serversSqlite().pragma('max_page_count = 1000000');
    else await server.database.run('drop function no_room cascade');
    await server.setNow(Date.now() + 31_000);
    expect(await health()).toEqual({ status: 'ok' });
  });

  if (engine === 'SQLite') {
    test('a deletion does not wait for a backup, and leaves the files once that has ended', async () => {
      const member = await server.member();
      const file = join(server.database.options.dataDir, SQLITE_FILE);
      const backup = new Sqlite(file).exec('begin; select count(*) from members');
      const connection = serversSqlite();
      const prepare = connection.prepare.bind(connection);
      const waits = new Set();
      jest.spyOn(connection, 'prepare').mockImplementation((text) => {
        if (text.includes('checkpoint')) waits.add(prepare('pragma busy_timeout').get().timeout);
        return prepare(text);
      });

      expect((await member.call('DELETE /account')).status).toBe(204);
      expect(readFileSync(`${file}-wal`).includes(member.email)).toBe(true);
      backup.close();
      await eventually(() => expect(readFileSync(`${file}-wal`).includes(member.email)).toBe(false));
      expect([...waits]).toEqual([0]);
      expect(prepare('pragma busy_timeout').get().timeout).toBe(5000);
    });
    return;
  }

  describe('behind a proxy', () => {
    let database, proxy, app, member;
    let stalled = false;
    let stallsAt = null;

    beforeAll(async () => {
      database = await scratchDatabase(engine);
      const url = new URL(database.options.databaseUrl);
      const target = { host: url.hostname, port: Number(url.port || 5432) };
      proxy = createServer({ noDelay: true }, (client) => {
        const upstream = connect({ ...target, noDelay: true });
        for (const [from, to] of [
          [client, upstream],
          [upstream, client],
        ]) {
          from.on('data', (bytes) => (stalled ||= Boolean(stallsAt && bytes.includes(stallsAt))) || to.write(bytes));
          from.on('error', () => {});
        }
        // One way only, since a stalled server would not hang up.
        client.on('close', () => upstream.destroy());
      });
      await once(proxy.listen(0, '127.0.0.1'), 'listening');
      url.host = `127.0.0.1:${proxy.address().port}`;
      app = await buildServer({ standIn: true, databaseUrl: url.href, statementMs: 700 });
      member = await makeMember(app);
    });
    afterAll(async () => {
      await app.close();
      proxy.close();
      await database.drop();
    });

    test('a stall in a transaction fails the requests, leaves nothing half done, and passes', async () => {
      stallsAt = 'commit';
      expect((await upload(member)).status).toBe(500);
      expect((await member.call('GET /health')).status).toBe(503);

      [stalled, stallsAt] = [false, null];
      expect((await upload(member)).status).toBe(200);
      expect((await pullAll(member)).checks).toHaveLength(1);
    });

    test('a statement that waits for a lock is cancelled in the database too', async () => {
      const holder = new Client(database.options.databaseUrl);
      await holder.connect();
      await holder.query('begin; lock table journal');
      expect((await upload(member)).status).toBe(500);
      const waiting = await holder.query(`select 1 from pg_locks where not granted and relation = 'journal'::regclass`);
      await holder.end();
      expect(waiting.rows).toEqual([]);
    });
  });
});
