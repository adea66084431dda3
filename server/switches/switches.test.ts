import { useServer } from '../testing/suites';

const server = useServer('SQLite');

test('`fail` fails every route but its own', async () => {
  await server.call('PUT /stand-in', { fail: true });
  expect((await server.call('GET /health')).status).toBe(503);
  await server.call('PUT /stand-in', { fail: false });
  expect((await server.call('GET /health')).status).toBe(200);
});

test('`latencyMs` holds an answer back', async () => {
  await server.call('PUT /stand-in', { latencyMs: 300 });
  const slow = server.call('GET /health').then(() => 'answer');
  expect(await Promise.race([slow, new Promise((resolve) => setTimeout(resolve, 100, 'timer'))])).toBe('timer');
  await server.call('PUT /stand-in', { latencyMs: 0 });
  expect(await slow).toBe('answer');
});

test('`now` moves the clock until it is null again', async () => {
  const createdAt = async () => (await (await server.member()).call('GET /profile')).body.createdAt;
  await server.setNow('2001-05-01T00:00:00Z');
  expect(await createdAt()).toMatch(/^2001-05-01/);
  await server.setNow(null);
  expect(await createdAt()).not.toMatch(/^2001/);
});
