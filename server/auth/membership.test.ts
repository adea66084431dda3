/** Having an account is private: nothing that a stranger can do with an address tells whether it has one. */
import argon2 from '@node-rs/argon2';

import { clientOf } from '../testing/client';
import { newEmail, PASSWORD, readCode } from '../testing/members';
import { describeEngines, useServer } from '../testing/suites';

jest.mock('@node-rs/argon2', () => {
  const { hash, verify } = jest.requireActual('@node-rs/argon2');
  return { hash: jest.fn(hash), verify: jest.fn(verify) };
});

const MINUTE = 60_000;
const GUESS = 'not her password';
const hashesSoFar = () => argon2.hash.mock.calls.length + argon2.verify.mock.calls.length;

describeEngines((engine) => {
  const server = useServer(engine, { rateLimits: true, trustProxy: '127.0.0.1' });

  /** All that he sees without reading its mail. The number of password hashes stands for the time that a call takes. */
  async function strangersView(email, networkAddress) {
    const seen = [];
    async function step(route, body?, token?) {
      const before = hashesSoFar();
      const answer = await clientOf(server.app, token)(route, body, { 'x-forwarded-for': networkAddress });
      seen.push({
        route,
        status: answer.status,
        headers: Object.keys(answer.headers),
        // Tokens are random, and a wait counts down.
        body: JSON.stringify({ ...answer.body, token: answer.body?.token?.length }).replace(/Wait \d+/, 'Wait'),
        hashes: hashesSoFar() - before,
      });
      return answer.body?.token;
    }
    const signIn = (password) => step('POST /auth/signin', { email, password });

    await server.setNow(null);
    await signIn(GUESS);
    const recovery = await step('POST /auth/recover', { email });
    await step('POST /auth/reset', { code: await wrongCode(email), password: GUESS }, recovery);

    await step('POST /auth/signup', { email, password: GUESS });
    await signIn('a third password');
    const token = await signIn(GUESS);
    await step('GET /profile', undefined, token);
    await step('POST /auth/resend', undefined, token);
    for (let tries = 0; tries < 6; tries++) await step('POST /auth/verify', { code: await wrongCode(email) }, token);

    await server.setNow(Date.now() + 2 * MINUTE);
    await signIn(GUESS);
    await step('POST /auth/verify', { code: await wrongCode(email) }, token);
    await step('POST /auth/resend', undefined, recovery);

    await server.setNow(Date.now() + 20 * MINUTE);
    await step('POST /auth/verify', { code: await wrongCode(email) }, token);
    await step('POST /auth/resend', undefined, token);
    await step('POST /auth/signout', undefined, token);
    await step('POST /auth/resend', undefined, token);
    return seen;
  }

  const wrongCode = async (email) => ((await readCode(server.app, email)) === '000000' ? '000001' : '000000');

  test('every step of signing up, signing in and recovering looks the same on a taken and a free address', async () => {
    const taken = await strangersView((await server.member()).email, '192.0.2.1');
    expect(taken).toEqual(await strangersView(newEmail(), '192.0.2.2'));
    expect(taken.map(({ status }) => status).join(' ')).toBe(
      '401 200 400 200 401 200 401 429 400 400 400 400 400 429 200 400 200 400 200 204 401',
    );
  });

  test("a stranger's sign-ups on her address get no code, shut her out of nothing and buy no more guesses", async () => {
    const { email, userId, call } = await server.member();
    const signIn = (password) => server.call('POST /auth/signin', { email, password });
    for (let count = 0; count < 3; count++) await server.call('POST /auth/signup', { email, password: GUESS });
    await server.setNow(Date.now() + 20 * MINUTE);
    expect((await signIn(GUESS)).body).toEqual({ token: expect.any(String), verified: false });

    const mails = (await server.call(`GET /stand-in/mail?to=${email}`)).body.slice(1);
    expect(mails.map(({ code }) => code)).toEqual([null, null, null, null]);
    const codes = await server.database.query(`select distinct code_hash from challenges where email = '${email}'`);
    expect(codes).toEqual([{ code_hash: null }]);
    expect([(await signIn(PASSWORD)).body.userId, (await call('GET /profile')).status]).toEqual([userId, 200]);

    for (let count = 0; count < 10; count++) expect((await signIn(GUESS)).status).toBe(200);
    expect((await signIn('one guess more')).body.error).toBe('rate_limited');
  });
});
