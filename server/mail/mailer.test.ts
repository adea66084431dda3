import { once } from 'node:events';
import { text } from 'node:stream/consumers';
import { setTimeout as delay } from 'node:timers/promises';

import { SMTPServer } from 'smtp-server';

import { buildServer } from '../app';
import { clientOf } from '../testing/client';
import { scratchDatabase } from '../testing/databases';
import { makeMember, newEmail, PASSWORD } from '../testing/members';
import { describeEngines, eventually } from '../testing/suites';

const received = [];
const log = [];
let refusing = false;
let onRecipient = (done) => done();
let onSender = (done) => done();
let smtp, app, options;

beforeAll(async () => {
  smtp = new SMTPServer({
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    allowInsecureAuth: true,
    onAuth: ({ username, password }, _session, done) =>
      password === 'p@ss' && !refusing
        ? done(null, { user: username })
        : done(new Error('No mail for ana@example.com')),
    onMailFrom: (_address, _session, done) => onSender(done),
    onRcptTo: (_address, _session, done) => onRecipient(done),
    async onData(stream, { envelope }, done) {
      received.push({
        from: envelope.mailFrom.address,
        to: envelope.rcptTo.map((to) => to.address),
        raw: await text(stream),
      });
      done();
    },
  });
  const listener = smtp.listen(0, '127.0.0.1');
  await once(listener, 'listening');
  const smtpUrl = `smtp://mailer:p%40ss@127.0.0.1:${listener.address().port}`;
  options = { smtpUrl, mailFrom: 'codes@example.com', production: true, log: (line) => log.push(line) };
  app = await buildServer(options);
});

afterEach(() => {
  refusing = false;
  onRecipient = onSender = (done) => done();
  log.length = 0;
});

afterAll(async () => {
  await app.close();
  await new Promise((resolve) => smtp.close(resolve));
});

test('a code goes out by SMTP, is not printed, and works; production has no sample rewards', async () => {
  const { email, call } = await makeMember(
    app,
    newEmail(),
    async () => /Your code is (\d{6})/.exec(received[0].raw)[1],
  );
  expect(received).toMatchObject([{ from: 'codes@example.com', to: [email] }]);
  expect(log).toEqual([]);
  expect((await call('GET /rewards')).body).toEqual([]);
});

test("a recovery is answered before its mail is sent, so neither delay nor refusal marks a member's address", async () => {
  const held = new Promise((resolve) => (onRecipient = resolve));
  expect((await clientOf(app)('POST /auth/recover', { email: received[0].to[0] })).status).toBe(200);
  (await held)(new Error('The mailbox of ana@example.com is full'));
  while (log.length === 0) await delay(5);
  expect(log.splice(0)).toEqual([expect.stringMatching(/^A mail was not sent: [^@]*$/)]);
});

test('a failing mail server is reported alike for known and unknown addresses, and logged without them', async () => {
  refusing = true;
  const call = clientOf(app);
  const answers = [
    await call('POST /auth/signup', { email: 'ana@example.com', password: PASSWORD }),
    await call('POST /auth/recover', { email: received[0].to[0] }),
    await call('POST /auth/recover', { email: newEmail() }),
  ];
  for (const { status, body } of answers) expect([status, body.error]).toEqual([503, 'mail_failed']);
  expect(log).toHaveLength(3);
  expect(log.join()).not.toContain('example.com');
});

test('a slow mail server does not hold up a sign-up, and the code works when it comes', async () => {
  const impatient = await buildServer({ ...options, mailWaitMs: 20 });
  const held = new Promise((resolve) => (onRecipient = resolve));
  const { call, email } = await makeMember(impatient, newEmail(), async (address) => {
    (await held)();
    await eventually(() => expect(received.at(-1).to).toEqual([address]));
    return /Your code is (\d{6})/.exec(received.at(-1).raw)[1];
  });
  expect((await call('GET /profile')).body.email).toBe(email);
  await impatient.close();
});

describeEngines((engine) => {
  test('a mail that fails is not counted, alike for addresses with and without an account', async () => {
    const database = await scratchDatabase(engine);
    const server = await buildServer({ ...options, ...database.options });
    const [known, unknown] = [newEmail(), newEmail()];
    const ask = async (step, email) =>
      (await clientOf(server)(`POST /auth/${step}`, { email, password: PASSWORD })).status;
    const counted = async () =>
      (await database.query('select count from throttles where count > 0')).map((row) => row.count);
    await ask('signup', known);

    refusing = true;
    expect(await Promise.all([ask('signup', known), ask('recover', known)])).toEqual([503, 503]);
    expect(await counted()).toEqual([1, 1]);

    // Now it lets the server in, and fails only after a recovery has been answered.
    refusing = false;
    onSender = (done) => done(new Error('Over quota'));
    for (const email of [known, unknown]) {
      expect(await ask('recover', email)).toBe(200);
      await eventually(async () => expect(await counted()).toEqual([1, 1]));
    }
    await server.close();
    await database.drop();
  });
});
