import { once } from 'node:events';
import { request } from 'node:http';
import { json } from 'node:stream/consumers';

import { aCompletedCheck, aHistory, withCheck } from '../../testing/builders';
import { aForm, clientOf, FORM_HEADERS } from '../testing/client';
import { newEmail, PASSWORD } from '../testing/members';
import { ROUTES } from '../testing/routes';
import { describeEngines, useServer } from '../testing/suites';

const times = (count, call) => Promise.all(Array.from({ length: count }, call));
const countOf = (status, answers) => answers.filter((answer) => answer.status === status).length;

describe('size and nesting', () => {
  const server = useServer('SQLite');
  let url, member;
  beforeAll(async () => {
    url = await server.app.listen({ host: '127.0.0.1', port: 0 });
    member = await server.member();
  });

  test('are limited on every route that reads a body', async () => {
    for (const { route, access } of ROUTES.filter(({ route: name }) => !name.startsWith('GET'))) {
      const send = (body) => (access === 'admin' ? server.admin : member.call)(route.replace('{id}', 'x'), body);
      const kilobytes = route === 'POST /sync' ? 4096 : access === 'admin' ? 256 : 16;
      expect([route, (await send(' '.repeat(kilobytes * 1024 + 1))).body.error]).toEqual([route, 'too_large']);
      expect((await send('['.repeat(13) + ']'.repeat(13))).body.message).toBe('JSON may nest 12 levels deep.');
      expect((await send('{"a":')).body.error).toBe('invalid_input');
    }
  });

  test('an address and its headers hold 16 kB', async () => {
    const call = clientOf(url);
    expect((await call(`GET /health?${'x'.repeat(15_000)}`)).status).toBe(200);
    expect((await call(`GET /health?${'x'.repeat(17_000)}`)).status).toBe(431);
  });

  test('a batch holds 500 records over all its lists', async () => {
    const batch = (count) => ({ checks: Array(250).fill({}), cycleLogs: Array(count - 250).fill({}) });
    expect((await member.call('POST /sync', batch(500))).body.rejected).toHaveLength(500);
    expect((await member.call('POST /sync', batch(501))).status).toBe(413);
  });

  test('JSON holds 200,000 values, which is room for twice the app’s batch of the largest checks', async () => {
    const scales = { tenderness: 3, swelling: 3, pain: 3 };
    const signs = { discharge: true, skinChange: true, newLump: true, hotOrFever: true };
    const both = { ...scales, ...signs, lesionsReported: 5, textureNote: '[,'.repeat(250) };
    const largest = aCompletedCheck('2027-03-08', { both }, withCheck(aHistory(), '2027-02-08', { both }));
    expect((await member.call('POST /sync', { checks: Array(200).fill(largest) })).body.accepted).toEqual([largest.id]);

    const { body } = await member.call('POST /sync', { checks: [Array(200_000).fill(0)] });
    expect(body).toEqual({ error: 'too_large', message: 'JSON may hold 200000 values.' });
  });

  test.each([
    [
      'too large a batch',
      '/sync',
      { 'content-type': 'application/json' },
      () => Buffer.alloc((4 << 20) + 1, ' '),
      'too_large',
    ],
    [
      'too large a picture',
      '/avatar',
      FORM_HEADERS,
      () => aForm(Buffer.alloc(12 << 20)).subarray(0, 11 << 20),
      'too_large',
    ],
    ['a form that never begins', '/avatar', FORM_HEADERS, () => Buffer.alloc(11 << 20), 'too_large'],
    ['a million empty parts', '/avatar', FORM_HEADERS, () => '--edge\r\n\r\n\r\n'.repeat(1e6), 'invalid_input'],
  ])('%s is refused without waiting for its end', async (_name, path, headers, start, error) => {
    const upload = request(`${url}/api${path}`, {
      method: 'POST',
      headers: { ...headers, authorization: `Bearer ${member.token}` },
    });
    // The server may close the connection on what is still being sent.
    upload.on('error', () => {}).write(start());
    const [response] = await once(upload, 'response');
    expect(await json(response).finally(() => upload.destroy())).toMatchObject({ error });
  });
});

describeEngines((engine) => {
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

  describe('waits by address', () => {
    const server = useServer(engine, { rateLimits: true });

    test('the wait that she is told is that of the longest limit, and is enough', async () => {
      const email = newEmail();
      const recover = () => server.call('POST /auth/recover', { email });
      await server.setNow('2030-01-01T00:00Z');
      await times(10, recover);
      await server.setNow('2030-01-01T02:00Z');
      await times(10, recover);
      const seconds = Number((await recover()).headers['retry-after']);
      expect(Math.round(seconds / 3600)).toBe(22);
      await server.setNow(Date.parse((await server.call('PUT /stand-in', {})).body.now) + seconds * 1000);
      expect((await recover()).status).toBe(200);
    });

    test('tries at changing her password are limited like sign-ins', async () => {
      await server.setNow('2031-01-01T00:00Z');
      const { call } = await server.member();
      const guess = () => call('PUT /password', { currentPassword: 'a guess', password: 'another guess' });
      expect(countOf(429, await times(11, guess))).toBe(1);
    });
  });
});

describe('rates by network address', () => {
  const server = useServer('SQLite', { rateLimits: true, trustProxy: '127.0.0.1' });
  const limitOf = (route) => (/auth\/(?!signout)/.test(route) ? 60 : route === 'POST /avatar' ? 30 : 1200);

  test.each([
    ['POST /auth/signin', 60],
    ['POST /avatar', 30],
    ['GET /admin/rewards', 1200],
  ])('%s and every route of its class share %i a minute, counting refused calls too', async (first, most) => {
    const from = (address, route = first) => server.call(route, undefined, { 'x-forwarded-for': address });
    expect(countOf(429, await times(most + 2, () => from('192.0.2.1')))).toBe(2);
    for (const { route } of ROUTES.filter(({ route: name }) => limitOf(name) === most)) {
      const { body, headers } = await from('192.0.2.1', route.replace('{id}', 'x'));
      expect([route, body.error, Number(headers['retry-after']) > 0]).toEqual([route, 'rate_limited', true]);
    }
    expect((await from('192.0.2.2')).status).not.toBe(429);
  });
});
