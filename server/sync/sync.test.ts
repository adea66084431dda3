import { PassThrough } from 'node:stream';
import { setImmediate } from 'node:timers/promises';

import fc from 'fast-check';
import Fastify from 'fastify';

import document from '../../docs/openapi.json';
import { DATA_FORMAT, LIMITS, PLAIN_KINDS, RECORD_KINDS, SIDES } from '../../src/rules';
import { aCheck, aCompletedCheck, aHistory, aLog, nextId, withCheck, yearsOfHistory } from '../../testing/builders';
import { aPlainRecord } from '../../testing/simulation/formats';
import { JSON_SCHEMA_OPTIONS } from '../http/validation';
import { pullAll, pushAll } from '../testing/members';
import { checkWithPoints } from '../testing/records';
import { describeEngines, useServer } from '../testing/suites';

describeEngines((engine) => {
  const server = useServer(engine);

  test('a check is stored and paid once, however often and however closely it is sent', async () => {
    const member = await server.member();
    const body = checkWithPoints();
    const send = () => member.call('POST /sync', body);
    const answers = [...(await Promise.all(Array.from({ length: 10 }, send))), await send()];
    const accepted = [body.checks[0].id, body.pointEntries[0].id];
    for (const answer of answers) expect(answer.body).toEqual({ accepted, rejected: [] });

    await member.call('POST /sync', { checks: [{ ...body.checks[0], recommendation: 'monitor' }] });
    expect(await pullAll(member)).toMatchObject({
      checks: body.checks,
      pointEntries: [{ id: accepted[1], amount: 50 }],
    });
  });

  test('different checks that race are all kept, and a phone that pulls meanwhile misses none', async () => {
    const member = await server.member();
    const bodies = Array.from({ length: 30 }, () => checkWithPoints());
    let finished = false;
    const pushes = Promise.all(bodies.map((body) => member.call('POST /sync', body))).finally(() => (finished = true));

    const seen = [];
    for (let cursor = '', last = false; !last;) {
      last = finished;
      const { body } = await member.call(`GET /sync?since=${cursor}`);
      seen.push(...body.checks.map((check) => check.id));
      cursor = body.cursor;
      await setImmediate();
    }
    await pushes;
    expect(seen.sort()).toEqual(bodies.map((body) => body.checks[0].id));
  });

  test('an upload with a cursor answers with the next page, and stores nothing if the cursor is refused', async () => {
    const { call } = await server.member();
    const [first, second] = [checkWithPoints(), checkWithPoints()];
    const { page } = (await call('POST /sync', { ...first, since: '' })).body;
    expect(page).toMatchObject({ checks: first.checks, pointEntries: [{ amount: 50 }], format: DATA_FORMAT });
    expect((await call('POST /sync', { ...second, since: '9.9' })).body.error).toBe('conflict');
    expect((await call('POST /sync', { ...second, since: 2 })).body.error).toBe('invalid_input');
    expect((await call('GET /sync')).body).toEqual(page);
    expect((await call('POST /sync', { ...second, since: page.cursor })).body.page.checks).toEqual(second.checks);
  });

  test('a page with every kind in it fits the published OpenAPI schema', async () => {
    const member = await server.member();
    const plain = Object.fromEntries(PLAIN_KINDS.map((kind) => [kind, [aPlainRecord(kind, '2027-03-08')]]));
    const [quiz] = (await member.call('GET /quizzes')).body;
    const attempt = { id: nextId(), quizId: quiz.id, answers: [0], completedAt: '2027-03-08T12:00:00.000Z' };
    await pushAll(member, { ...checkWithPoints(), ...plain, cycleLogs: [aLog('2027-03-08')], quizAttempts: [attempt] });
    const { body } = await member.call('GET /sync');
    expect(RECORD_KINDS.filter((kind) => body[kind].length === 0)).toEqual([]);

    const { schema } = document.paths['/api/sync'].get.responses[200].content['application/json'];
    const judge = Fastify({ ajv: JSON_SCHEMA_OPTIONS }).post('/', { schema: { body: schema } }, async () => 'fits');
    const verdict = async (payload) => (await judge.inject({ method: 'POST', url: '/', payload })).body;
    expect(await verdict(body)).toBe('fits');
    expect(await verdict({ ...body, sightings: [{}] })).toContain('sightings/0 must have');
    expect(Object.keys(body).sort()).toEqual(Object.keys(schema.properties).sort());
  });

  test('past her quota an upload is refused whole, and all that she has still works', async () => {
    const { call, userId } = await server.member();
    const used = async () =>
      Number((await server.database.query(`select stored_bytes from members where id = '${userId}'`))[0].stored_bytes);
    const log = aLog('2027-03-08', { note: 'é'.repeat(5000), revision: nextId() });
    const first = checkWithPoints();
    await call('POST /sync', { ...first, cycleLogs: [log] });
    expect(Math.round((await used()) / 1000)).toBe(12);

    const nearlyFull = LIMITS.storedMegabytes * 1024 * 1024 - 50_000;
    await server.database.run(`update members set stored_bytes = ${nearlyFull} where id = '${userId}'`);
    const refused = await call('POST /sync', {
      checks: [aCheck('2027-03-08'), aCheck('2027-03-08', { padding: 'x'.repeat(50_000) })],
    });
    expect([refused.status, refused.body]).toEqual([
      413,
      { error: 'quota_exceeded', message: 'An account holds at most 50 MB of records.' },
    ]);
    expect([await used(), (await pullAll({ call })).checks]).toEqual([nearlyFull, first.checks]);

    await server.database.run(`update members set stored_bytes = ${2 * nearlyFull} where id = '${userId}'`);
    expect((await call('POST /sync', first)).body.accepted).toHaveLength(2);
    const deletion = { ...log, note: '', deleted: true, revision: nextId(), editedFrom: [log.revision] };
    await call('POST /sync', { cycleLogs: [deletion] });
    expect(2 * nearlyFull - (await used())).toBeGreaterThan(9000);
    expect((await call('POST /rewards/sample-bookmark/redeem')).status).toBe(200);
  });

  test('a sync whose account has just been deleted fails alone', async () => {
    const [leaver, stayer] = [await server.member(), await server.member()];
    // Both sessions are found before the deletion, and both bodies arrive together after it.
    const uploads = [leaver, stayer].map(({ token }) => {
      const payload = new PassThrough();
      const headers = { authorization: `Bearer ${token}`, 'content-type': 'application/json' };
      return { payload, answer: server.app.inject({ method: 'POST', url: '/api/sync', headers, payload }).end() };
    });
    await leaver.call('GET /profile');
    await leaver.call('DELETE /account');
    const body = checkWithPoints();
    for (const { payload } of uploads) payload.end(JSON.stringify(body));
    expect(await Promise.all(uploads.map(async ({ answer }) => (await answer).statusCode))).toEqual([401, 200]);
    expect((await pullAll(stayer)).checks).toEqual(body.checks);
  });

  test('a bad record is rejected by its id and blocks nothing', async () => {
    const member = await server.member();
    const good = aCheck('2027-03-08');
    const bad = [
      aCheck('2027-02-31'),
      aCheck('2027-03-08', { right: { pain: 4 } }),
      aCheck('2027-03-08', { right: { textureNote: 'x'.repeat(501) } }),
      aCheck('2027-03-08', { status: 'draft' }),
      aCheck('2027-03-08', { findings: [good.findings[0], good.findings[0]] }),
      aCheck('2027-03-08', { padding: 'x'.repeat(100_000) }),
    ];
    const longNote = aLog('2027-03-08', { note: 'x'.repeat(301) });
    const { body } = await member.call('POST /sync', { checks: [...bad, null, good], cycleLogs: [longNote] });
    expect(body.accepted).toEqual([good.id]);
    expect(body.rejected.map(({ id }) => id)).toEqual([...bad.map(({ id }) => id), '', longNote.id]);
    expect(body.rejected[1]).toMatchObject({ error: 'invalid_record', message: 'findings/0/pain must be <= 3' });
    expect((await pullAll(member)).checks).toEqual([good]);
  });

  test('a batch whose last write fails is not acknowledged, changes nothing, and can be sent again', async () => {
    const member = await server.member();
    const log = aLog('2027-03-08', { note: 'first' });
    await member.call('POST /sync', { cycleLogs: [log] });
    const before = await pullAll(member);
    const bodies = [checkWithPoints(), { ...checkWithPoints(), cycleLogs: [{ ...log, note: 'second' }] }];

    await server.database.run('alter table journal rename column stamp to moved');
    const failed = await Promise.all(bodies.map((body) => member.call('POST /sync', body)));
    await server.database.run('alter table journal rename column moved to stamp');
    expect(failed.map(({ body }) => body.error)).toEqual(['server_error', 'server_error']);
    expect(await pullAll(member)).toEqual(before);

    for (const body of bodies) await member.call('POST /sync', body);
    const checks = bodies.flatMap((body) => body.checks);
    expect(await pullAll(member)).toMatchObject({ checks, cycleLogs: [{ note: 'second' }], pointEntries: [{}, {}] });
  });

  test('whatever a phone can make comes back as it was sent', async () => {
    const member = await server.member();
    const unit = fc.constantFrom('\0', '\ud83d', '\udc00', '😀', '"', '\\', '\n', "'", '%', '[', 'é', 'a');
    const text = fc.string({ unit, maxLength: 150, size: 'max' });
    const date = fc.constantFrom('1970-01-01', '2027-03-08', '2099-12-31');
    const scale = fc.integer({ min: 0, max: 3 });
    const side = fc.record({
      textureNote: text,
      pain: scale,
      swelling: scale,
      hotOrFever: fc.boolean(),
      lesionsReported: fc.nat(5),
    });
    const samples = fc.sample(fc.tuple(date, side, side), { seed: 7, numRuns: 60 });

    const history = withCheck(aHistory(), '2027-02-08', { both: { pain: 2, lesionsReported: 1 } });
    const checks = samples.map(([day, right, left]) => aCompletedCheck(day, { right, left, earlier: 'gone' }, history));
    checks.push(aCompletedCheck('2027-03-08', { earlier: 'changed' }, history));
    checks.push(aCheck('2027-03-08', { both: { textureNote: '😀'.repeat(500) }, fromANewerApp: SIDES }));
    const sent = {
      checks,
      cycleLogs: [aLog('2027-03-08', { note: '\0\ud83d'.repeat(2000), spotting: true, revision: nextId() })],
      baselineResets: [{ id: nextId(), checkId: checks[1].id, createdAt: checks[1].completedAt }],
      clinicianContacts: [{ id: nextId(), date: '2027-03-09', createdAt: checks[1].completedAt, flagKeys: ['a/b c'] }],
    };
    expect((await member.call('POST /sync', sent)).body.rejected).toEqual([]);
    const { checks: got, cycleLogs, baselineResets, clinicianContacts } = await pullAll(member);
    expect({ checks: got, cycleLogs, baselineResets, clinicianContacts }).toEqual(sent);
  });

  test('ten years come back whole in a few pages', async () => {
    const member = await server.member();
    const history = yearsOfHistory(10, '2027-03-08');
    await pushAll(member, history);
    const { pages, checks, cycleLogs, clinicianContacts } = await pullAll(member);
    expect(history).toMatchObject({ checks, cycleLogs, clinicianContacts });
    expect(pages).toBe(2);
  });

  test('large records make shorter pages', async () => {
    const member = await server.member();
    const checks = Array.from({ length: 30 }, () => aCheck('2027-03-08', { padding: 'é'.repeat(45_000) }));
    await member.call('POST /sync', { checks });
    const pulled = await pullAll(member);
    expect([pulled.pages, pulled.checks.length]).toEqual([3, 30]);
  });

  test('a cursor from before a restored backup is refused, even once the journal has grown past it', async () => {
    const member = await server.member();
    await member.call('POST /sync', checkWithPoints());
    const { cursor } = (await member.call('GET /sync')).body;
    expect((await member.call(`GET /sync?since=${cursor}`)).body).toMatchObject({ checks: [], cursor, more: false });

    await server.database.run(`
      delete from journal where member_id = '${member.userId}';
      update members set seq = 0 where id = '${member.userId}'`);
    expect((await member.call(`GET /sync?since=${cursor}`)).status).toBe(409);
    await member.call('POST /sync', { checks: [aCheck('2027-03-08'), aCheck('2027-03-09')] });
    expect((await member.call(`GET /sync?since=${cursor}`)).body.error).toBe('conflict');
    expect((await member.call('GET /sync?since=yesterday')).status).toBe(400);
  });
});
