import { clientOf } from '../testing/client';
import { makeMember, newEmail, PASSWORD, readCode } from '../testing/members';
import { describeEngines, useServer } from '../testing/suites';

const MINUTE = 60_000;
const DAY = 86_400_000;
const otherThan = (code) => (code === '000000' ? '000001' : '000000');

describeEngines((engine) => {
  const server = useServer(engine);
  const signIn = (email, password = PASSWORD) => server.call('POST /auth/signin', { email, password });
  const mails = async (email) => (await server.call(`GET /stand-in/mail?to=${email}`)).body;

  async function begin(step, email = newEmail(), password = PASSWORD) {
    const answer = await server.call(`POST /auth/${step}`, { email, password });
    return { email, answer, call: clientOf(server.app, answer.body.token), code: await readCode(server.app, email) };
  }

  test('a code turns a sign-up into a member, once', async () => {
    const { answer, call, code, email } = await begin('signup');
    expect(answer.body).toEqual({ token: expect.any(String), verified: false });

    const pasted = ` ${code.slice(0, 3)} ${code.slice(3)}\n`;
    const { body } = await call('POST /auth/verify', { code: pasted });
    expect(body).toEqual({ token: expect.any(String), verified: true, userId: expect.any(String) });
    expect((await clientOf(server.app, body.token)('GET /profile')).body).toMatchObject({ email, complete: false });
    expect((await call('POST /auth/verify', { code })).status).toBe(401);
    expect((await call('GET /profile')).status).toBe(401);
  });

  test('addresses ignore case and spaces, and passwords the composition of accents', async () => {
    const { email, call, code } = await begin('signup', undefined, 'caf\u00e9 au lait');
    await call('POST /auth/verify', { code });
    expect((await signIn(` ${email.toUpperCase()} `, 'cafe\u0301 au lait')).body.verified).toBe(true);
  });

  test('an international domain is one account, in either spelling', async () => {
    const { userId } = await makeMember(server.app, 'ana@bücher.example', () =>
      readCode(server.app, 'ana@xn--bcher-kva.example'),
    );
    for (const email of ['\u200eAna@BÜCHER.example', 'ana@xn--bcher-kva.example']) {
      expect((await signIn(email)).body.userId).toBe(userId);
    }
  });

  test('changing her password needs the current one, ends her other sessions, and may be repeated', async () => {
    const { call, email } = await server.member();
    const otherPhone = clientOf(server.app, (await signIn(email)).body.token);
    const change = (currentPassword, password = 'a new password') =>
      call('PUT /password', { currentPassword, password });
    expect((await change('a guess')).body.error).toBe('wrong_password');
    expect((await change(PASSWORD, 'short')).body.error).toBe('invalid_input');
    expect((await otherPhone('GET /profile')).status).toBe(200);

    expect([(await change(PASSWORD)).status, (await change(PASSWORD)).status]).toEqual([204, 204]);
    expect([(await call('GET /profile')).status, (await otherPhone('GET /profile')).status]).toEqual([200, 401]);
    expect([(await signIn(email)).status, (await signIn(email, 'a new password')).status]).toEqual([401, 200]);
  });

  test('bad sign-up fields are named, and their values are not', async () => {
    const short = await server.call('POST /auth/signup', { email: newEmail(), password: 'sesame7' });
    expect(short.body).toEqual({ error: 'invalid_input', message: 'password is too short: at least 8.' });
    const odd = await server.call('POST /auth/signup', { email: 'ana@example', password: PASSWORD });
    expect(odd.body.message).toBe('email is not an e-mail address.');
  });

  test('a wrong password and an unknown address get the same 401', async () => {
    const { email } = await server.member();
    const [wrong, unknown] = [await signIn(email, 'short'), await signIn(newEmail())];
    expect([wrong.status, wrong.body.error]).toEqual([401, 'wrong_credentials']);
    expect([unknown.status, unknown.body]).toEqual([401, wrong.body]);
  });

  test('an unverified sign-in leads to the code, and mails a new one only when the last is spent', async () => {
    const { email } = await begin('signup');
    expect((await signIn(email)).body.verified).toBe(false);
    expect(await mails(email)).toHaveLength(1);

    await server.setNow(Date.now() + DAY);
    const { call, code } = await begin('signin', email);
    expect(await mails(email)).toHaveLength(2);
    expect((await call('POST /auth/verify', { code })).body.verified).toBe(true);
  });

  test('a code allows five tries, also when they race', async () => {
    const { call, code } = await begin('signup');
    const guesses = Array.from({ length: 20 }, () => call('POST /auth/verify', { code: otherThan(code) }));
    const errors = (await Promise.all(guesses)).map(({ status, body }) => `${status} ${body.error}`);
    expect(errors.filter((error) => error === '400 wrong_code')).toHaveLength(5);
    expect((await call('POST /auth/verify', { code })).body.error).toBe('too_many_tries');
  });

  test('a code lasts 15 minutes', async () => {
    const [early, late] = [await begin('signup'), await begin('signup')];
    await server.setNow(Date.now() + 14 * MINUTE);
    expect((await early.call('POST /auth/verify', { code: early.code })).status).toBe(200);
    await server.setNow(Date.now() + 16 * MINUTE);
    expect((await late.call('POST /auth/verify', { code: late.code })).body.error).toBe('code_expired');
  });

  test('resending waits 60 seconds, sends one mail and replaces the code', async () => {
    const { call, code, email } = await begin('signup');
    const soon = await call('POST /auth/resend');
    expect([soon.status, soon.body.error]).toEqual([429, 'resend_too_soon']);
    expect(Number(soon.headers['retry-after'])).toBeGreaterThan(0);

    await server.setNow(Date.now() + 61_000);
    const answers = await Promise.all([call('POST /auth/resend'), call('POST /auth/resend')]);
    expect(answers.map(({ status }) => status).sort()).toEqual([200, 429]);
    expect(await mails(email)).toHaveLength(2);
    expect((await call('POST /auth/verify', { code })).body.error).toBe('wrong_code');
    expect((await call('POST /auth/verify', { code: await readCode(server.app, email) })).status).toBe(200);
  });

  test.each(['before', 'after'])('someone who signs up with her address %s her gains nothing', async (order) => {
    const email = newEmail();
    const intrude = () => begin('signup', email, 'not her password');
    const first = order === 'before' && (await intrude());
    const owner = await begin('signup', email);
    const other = first || (await intrude());

    // Even if she types the code from the other mail, it does not confirm the other password.
    expect((await owner.call('POST /auth/verify', { code: other.code })).body.error).toBe('wrong_code');
    expect((await owner.call('POST /auth/verify', { code: owner.code })).body.verified).toBe(true);
    expect((await other.call('POST /auth/verify', { code: other.code })).status).toBe(401);
    expect((await other.call('GET /profile')).status).toBe(401);
    expect((await signIn(email, 'not her password')).status).toBe(401);
    expect((await signIn(email)).body.verified).toBe(true);
  });

  test('a sign-up on a verified address answers alike, tells only her, and changes nothing', async () => {
    const member = await server.member();
    const { answer, call } = await begin('signup', member.email, 'another password');
    expect([answer.status, answer.body]).toEqual([200, { token: expect.any(String), verified: false }]);
    expect((await mails(member.email)).at(-1)).toMatchObject({ subject: 'You already have an account', code: null });
    expect((await call('POST /auth/verify', { code: '123456' })).body.error).toBe('wrong_code');
    expect((await call('POST /auth/resend')).body.error).toBe('resend_too_soon');
    expect((await signIn(member.email, 'another password')).body.verified).toBe(false);
    expect((await signIn(member.email)).body.userId).toBe(member.userId);
    expect((await member.call('GET /profile')).status).toBe(200);
  });

  test('a reset changes the password and revokes every token', async () => {
    const member = await server.member();
    const earlier = await begin('recover', member.email);
    const { call, code } = await begin('recover', member.email);
    expect((await call('POST /auth/verify', { code })).status).toBe(401);

    const { body } = await call('POST /auth/reset', { code, password: 'a new password' });
    expect((await clientOf(server.app, body.token)('GET /profile')).status).toBe(401);
    expect((await member.call('GET /profile')).status).toBe(401);
    for (const flow of [{ call, code }, earlier]) {
      expect((await flow.call('POST /auth/reset', { code: flow.code, password: 'a third password' })).status).toBe(401);
    }
    expect((await signIn(member.email)).status).toBe(401);
    expect((await signIn(member.email, 'a new password')).body.userId).toBe(member.userId);
  });

  test('recovery answers alike for an unknown address, and mails nothing', async () => {
    const { answer, call, email } = await begin('recover');
    expect([answer.status, answer.body]).toEqual([200, { token: expect.any(String), verified: false }]);
    expect(await mails(email)).toEqual([]);
    expect((await call('POST /auth/reset', { code: '123456', password: PASSWORD })).body.error).toBe('wrong_code');
  });

  test('recovery gives an address that was never verified to whoever reads its mail', async () => {
    const other = await begin('signup', undefined, 'not her password');
    expect((await other.call('POST /auth/reset', { code: other.code, password: PASSWORD })).status).toBe(401);
    const { call, code } = await begin('recover', other.email);
    await call('POST /auth/reset', { code, password: PASSWORD });
    expect((await signIn(other.email)).body.verified).toBe(true);
    expect((await signIn(other.email, 'not her password')).status).toBe(401);
  });

  test('signing out ends that session alone', async () => {
    const member = await server.member();
    const second = clientOf(server.app, (await signIn(member.email)).body.token);
    expect((await member.call('POST /auth/signout')).status).toBe(204);
    expect((await member.call('GET /profile')).status).toBe(401);
    expect((await second('GET /profile')).status).toBe(200);
  });

  test('a session lasts while it is used, and ends after 400 idle days', async () => {
    const member = await server.member();
    for (const [days, status] of [
      [390, 200],
      [780, 200],
      [1181, 401],
    ]) {
      await server.setNow(Date.now() + days * DAY);
      expect((await member.call('GET /profile')).status).toBe(status);
    }
  });

  test('passwords are stored with argon2id, and no token or code as it is', async () => {
    const member = await server.member();
    const pending = await begin('signup');
    const stored = JSON.stringify(await server.database.dump());
    expect(stored).toContain('$argon2id$');
    for (const secret of [PASSWORD, member.token, pending.answer.body.token, `"${pending.code}"`]) {
      expect(stored).not.toContain(secret);
    }
  });
});
