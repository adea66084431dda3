import { once } from 'node:events';
import { text } from 'node:stream/consumers';
import { setTimeout as delay } from 'node:timers/promises';

import { SMTPServer } from 'smtp-server';

import { buildServer } from '../app';
import { clientOf } from '../testing/client';
import { makeMember, newEmail, PASSWORD } from '../testing/members';

const received = [];
const log = [];
let refusing = false;
let onRecipient = (done) => done();
let smtp, app;

beforeAll(async () => {
  smtp = new SMTPServer({
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    allowInsecureAuth: true,
    onAuth: ({ username, password }, _session, done) =>
      password === 'p@ss' && !refusing
        ? done(null, { user: username })
        : done(new Error('No mail for ana@example.com')),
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
  app = await buildServer({ smtpUrl, mailFrom: 'codes@example.com', production: true, log: (line) => log.push(line) });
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
