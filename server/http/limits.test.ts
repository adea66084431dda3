import fc from 'fast-check';

import { RECORD_KINDS } from '../../src/rules';
import { aCompletedCheck, aLog, nextId } from '../../testing/builders';
import { clientOf } from '../testing/client';
import { newEmail, PASSWORD } from '../testing/members';
import { aClaim } from '../testing/records';
import { ROUTES } from '../testing/routes';
import { describeEngines, useServer } from '../testing/suites';

const times = (count, call) => Promise.all(Array.from({ length: count }, call));
const countOf = (status, answers) => answers.filter((answer) => answer.status === status).length;

const AWKWARD = [
  '',
  ' ',
  '\0',
  'a\0b',
  '\ud83d',
  "'; --",
  '%',
  '__proto__',
  '2027-13-45',
  '0000-00-00',
  '2027-03-08',
  '123456',
  'ana@example.com',
  'x'.repeat(3000),
];
const value = fc.oneof(
  fc.constantFrom(
    ...AWKWARD,
    null,
    true,
    0,
    -1,
    1,
    30,
    0.5,
    2 ** 31,
    1e308,
    [],
    [null],
    {},
    { toString: 1 },
    { length: 9 },
  ),
  fc.jsonValue({ maxDepth: 3 }),
);

/** A copy with one value, somewhere inside it, replaced. */
function damage(whole, [step, ...rest]: number[], replacement) {
  const keys = typeof whole === 'object' && whole !== null ? Object.keys(whole) : [];
  if (step === undefined || keys.length === 0) return replacement;
  const key = keys[step % keys.length];
  return Object.assign(Array.isArray(whole) ? [...whole] : { ...whole }, {
    [key]: damage(whole[key], rest, replacement),
  });
}
const damaged = (whole) =>
  fc.tuple(fc.array(fc.nat(), { minLength: 1, maxLength: 4 }), value).map(([path, bad]) => damage(whole, path, bad));

describeEngines((engine) => {
  describe('bad input', () => {
    const server = useServer(engine);

    test('size and nesting are limited on every route with a body', async () => {
      const { call } = await server.member();
      for (const { route, access } of ROUTES.filter(({ route: name }) => /^(POST|PUT|PATCH)/.test(name))) {
        const send = (body) => (access === 'admin' ? server.admin : call)(route.replace('{id}', 'x'), body);
        const kilobytes = route === 'POST /sync' ? 4096 : access === 'admin' ? 256 : 16;
        expect([route, (await send(' '.repeat(kilobytes * 1024 + 1))).body.error]).toEqual([route, 'too_large']);
        expect((await send('['.repeat(13) + ']'.repeat(13))).body.message).toBe('JSON may nest 12 levels deep.');
        expect((await send('{"a":')).body.error).toBe('invalid_input');
      }
    });

    test('a batch holds 500 records over all its lists', async () => {
      const { call } = await server.member();
      const batch = (count) => ({ checks: Array(250).fill({}), cycleLogs: Array(count - 250).fill({}) });
      expect((await call('POST /sync', batch(500))).body.rejected).toHaveLength(500);
      expect((await call('POST /sync', batch(501))).status).toBe(413);
    });

    test('generated input never gets a 500', async () => {
      const member = await server.member();
      const flow = clientOf(server.app, (await server.call('POST /auth/recover', { email: member.email })).body.token);
      const calls = { open: server.call, flow, member: member.call, admin: server.admin };
      const valid = {
        ...{
          email: newEmail(),
          password: 'short',
          code: 'a',
          username: 'ana',
          title: 'Tea',
          cost: 5,
          stock: 1,
          add: 1,
        },
        ...{ side: 'left', url: 'https://example.com', summary: 'Words', topics: ['lump'] },
        questions: [{ text: 'Which?', options: ['This', 'That'], correctIndex: 0 }],
        chapters: [{ startSeconds: 0, title: 'Look', caption: 'Words' }],
      };
      const id = fc.constantFrom('sample-tote', 'starter-cycle', 'starter-lumps', '%00', '%ff', '%', 'x'.repeat(200));

      for (const { route, access, fields } of ROUTES.filter(({ route: name }) => !/signout|account/.test(name))) {
        const body = fc.oneof(value, {
          weight: 4,
          arbitrary: damaged(Object.fromEntries(fields.map((field) => [field, valid[field]]))),
        });
        for (const [input, itemId] of fc.sample(fc.tuple(body, id), { seed: 11, numRuns: fields.length ? 40 : 2 })) {
          const path = route.replace('{id}', itemId);
          const query = new URLSearchParams(
            fields.map((field) => [
              field,
              JSON.stringify(input?.[field] ?? '')
                .replace('\\u0000', '\0')
                .replace(/^"|"$/g, ''),
            ]),
          );
          const answer = await (route.startsWith('GET')
            ? calls[access](`${path}?${query}`)
            : calls[access](path, JSON.stringify(input)));
          if (answer.status >= 400)
            expect([path, input, answer.body.error]).toEqual([path, input, expect.not.stringMatching('server_error')]);
          if (answer.status >= 400)
            expect(answer.body).toEqual({ error: expect.any(String), message: expect.any(String) });
        }
      }
    });

    test('damaged records never get a 500, and what is kept can be pulled', async () => {
      const { call } = await server.member();
      const createdAt = '2027-03-08T12:00:00.000Z';
      const valid = {
        checks: aCompletedCheck('2027-03-08', { right: { newLump: true } }),
        cycleLogs: aLog('2027-03-08', {
          symptoms: ['mood'],
          revision: nextId(),
          editedFrom: [nextId()],
          deleted: false,
        }),
        quizAttempts: { id: nextId(), quizId: 'starter-cycle', answers: [2], score: 1, completedAt: createdAt },
        baselineResets: { id: nextId(), checkId: nextId(), createdAt },
        clinicianContacts: { id: nextId(), date: '2027-03-08', createdAt, flagKeys: ['a'] },
        pointEntries: aClaim({ amount: 5, source: 'quiz', refId: 'starter-cycle' }),
      };
      const batch = fc.record(Object.fromEntries(RECORD_KINDS.map((kind) => [kind, fc.array(damaged(valid[kind]))])));
      for (const body of fc.sample(batch, { seed: 13, numRuns: 100 })) {
        expect((await call('POST /sync', body)).status).toBeLessThan(500);
      }
      expect((await call('GET /sync')).body.checks.length).toBeGreaterThan(0);
    });
  });

  describe('rates by address', () => {
    const server = useServer(engine, { rateLimits: true });

    test('an address gets 10 sign-in tries in 15 minutes, and a success clears them', async () => {
      const { email } = await server.member();
      const signIn = (password) => server.call('POST /auth/signin', { email, password });
      await times(3, () => signIn('wrong'));
      await signIn(PASSWORD);
      expect(countOf(401, await times(12, () => signIn('wrong')))).toBe(10);
      expect((await signIn(PASSWORD)).body.error).toBe('rate_limited');
      await server.setNow(Date.now() + 16 * 60_000);
      expect((await signIn(PASSWORD)).status).toBe(200);
    });

    test('an address gets 10 mails an hour and 20 a day, whether or not it has an account', async () => {
      const email = newEmail();
      const sent = [];
      for (const hours of [0, 2, 4]) {
        await server.setNow(Date.now() + hours * 3_600_000);
        sent.push(countOf(200, await times(11, () => server.call('POST /auth/recover', { email }))));
      }
      expect(sent).toEqual([10, 10, 0]);
    });
  });
});

describe('rates by network address', () => {
  const server = useServer('SQLite', { rateLimits: true, trustProxy: '127.0.0.1' });

  test.each([
    ['POST /auth/signin', 60],
    ['POST /avatar', 30],
    ['GET /admin/rewards', 1200],
  ])('%s allows %i a minute, counting refused calls too', async (route, most) => {
    const from = (address) => server.call(route, undefined, { 'x-forwarded-for': address });
    expect(countOf(429, await times(most + 2, () => from('192.0.2.1')))).toBe(2);
    const { body, headers } = await from('192.0.2.1');
    expect([body.error, Number(headers['retry-after']) > 0]).toEqual(['rate_limited', true]);
    expect((await from('192.0.2.2')).status).not.toBe(429);
  });
});
