/** Generated input, seeded. Each answer is a success or a refusal in the API's own shape, and never a 500. */
import fc from 'fast-check';
import sharp from 'sharp';

import { ERROR_CODES, RECORD_KINDS } from '../../src/rules';
import { aCompletedCheck, aLog, nextId } from '../../testing/builders';
import { aForm, clientOf, FORM_HEADERS } from '../testing/client';
import { newEmail, PASSWORD } from '../testing/members';
import { aClaim } from '../testing/records';
import { ROUTES } from '../testing/routes';
import { describeEngines, useServer } from '../testing/suites';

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

const VALID = {
  ...{ email: newEmail(), password: PASSWORD, code: '123456', username: 'ana' },
  ...{ title: 'Tea', cost: 5, stock: 1, add: 1, side: 'left', url: 'https://example.com' },
  ...{ summary: 'Words', topics: ['lump'] },
  questions: [{ text: 'Which?', options: ['This', 'That'], correctIndex: 0 }],
  chapters: [{ startSeconds: 0, title: 'Look', caption: 'Words' }],
};
const itemId = fc.constantFrom('sample-tote', 'starter-cycle', 'starter-lumps', '%00', '%ff', '%', 'x'.repeat(200));
const asQueryText = (input) => (typeof input === 'string' ? input : JSON.stringify(input ?? ''));

function expectNoFault({ status, body }, ...request) {
  if (status < 400) return;
  const isRefusal = status < 500 && ERROR_CODES.includes(body.error) && typeof body.message === 'string';
  expect([request, body, isRefusal]).toEqual([request, { error: body.error, message: body.message }, true]);
}

describeEngines((engine) => {
  const server = useServer(engine);
  const routes = ROUTES.filter(({ route }) => !/signout|account/.test(route));

  async function callerOfEachRoute() {
    const member = await server.member();
    const flow = async (step, email) =>
      clientOf(server.app, (await server.call(`POST /auth/${step}`, { email, password: PASSWORD })).body.token);
    const [signup, recovery] = [await flow('signup', newEmail()), await flow('recover', member.email)];
    const calls = { open: server.call, flow: recovery, member: member.call, admin: server.admin };
    return ({ route, access }) => (route.endsWith('/verify') ? signup : calls[access]);
  }

  test('generated bodies, queries and ids never get a 500', async () => {
    const callerOf = await callerOfEachRoute();
    for (const { route, access, fields } of routes) {
      const call = callerOf({ route, access });
      const valid = Object.fromEntries(fields.map((field) => [field, VALID[field]]));
      const body = fc.oneof(value, { weight: 4, arbitrary: damaged(valid) });
      for (const [input, id] of fc.sample(fc.tuple(body, itemId), { seed: 11, numRuns: fields.length ? 40 : 2 })) {
        const path = route.replace('{id}', id);
        const query = new URLSearchParams(fields.map((field) => [field, asQueryText(input?.[field])]));
        const answer = await (route.startsWith('GET') ? call(`${path}?${query}`) : call(path, JSON.stringify(input)));
        expectNoFault(answer, path, input);
      }
    }
  });

  test('generated headers never get a 500', async () => {
    const callerOf = await callerOfEachRoute();
    const name = fc.constantFrom('authorization', 'content-type', 'content-length', 'idempotency-key', 'origin');
    const text = fc.oneof(
      fc.string({ minLength: 1 }),
      fc.constantFrom('Bearer ', "Bearer é'", 'text/plain', 'multipart/form-data', '-1', '1', 'x'.repeat(3000)),
    );
    for (const [seed, { route, access }] of routes.entries()) {
      for (const headers of fc.sample(fc.dictionary(name, text, { minKeys: 1, maxKeys: 2 }), { seed, numRuns: 4 })) {
        const answer = await callerOf({ route, access })(route.replace('{id}', 'sample-tote'), {}, headers);
        expectNoFault(answer, route, headers);
      }
    }
  });

  test('damaged forms and pictures never get a 500', async () => {
    const { call } = await server.member();
    for (const format of ['jpeg', 'png', 'webp'] as const) {
      const picture = sharp({ create: { width: 8, height: 8, channels: 3, background: 'teal' } });
      const form = aForm(await picture.toFormat(format).toBuffer());
      const cuts = fc.tuple(
        fc.nat(form.length),
        fc.constantFrom(0, 1, 4, form.length),
        fc.uint8Array({ maxLength: 4 }),
      );
      for (const [at, length, bytes] of fc.sample(cuts, { seed: 17, numRuns: 20 })) {
        const body = Buffer.concat([form.subarray(0, at), bytes, form.subarray(at + length)]);
        expectNoFault(await call('POST /avatar', body, FORM_HEADERS), format, at, length, bytes);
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
      expectNoFault(await call('POST /sync', body), body);
    }
    expect((await call('GET /sync')).body.checks.length).toBeGreaterThan(0);
  });
});
