import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { brotliCompressSync } from 'node:zlib';

import { buildServer } from '../app';

const SCRIPT = `entry-${'0a'.repeat(16)}.js`;
const webDir = mkdtempSync(join(tmpdir(), 'breast-health-web-'));
let app;
const get = (url, headers = {}) => app.inject({ url, headers });

beforeAll(async () => {
  const files = {
    'index.html': '<p>app',
    [SCRIPT]: 'run()',
    [`${SCRIPT}.br`]: brotliCompressSync('run()'),
    'right.mp4': '0123456789',
  };
  for (const [name, contents] of Object.entries(files)) writeFileSync(join(webDir, name), contents);
  app = await buildServer({ webDir });
});

afterAll(async () => {
  await app.close();
  rmSync(webDir, { recursive: true });
});

test.each(['/', '/profile', '/report/abc?from=a.b'])(
  '%s is the app, never cached, and usable over plain HTTP',
  async (url) => {
    const { statusCode, body, headers } = await get(url);
    expect([statusCode, body, headers['cache-control']]).toEqual([200, '<p>app', 'no-cache']);
    expect(headers['content-security-policy']).toContain("default-src 'self'");
    expect(headers['content-security-policy']).not.toContain('upgrade-insecure-requests');
    expect(headers['strict-transport-security']).toBeUndefined();
  },
);

test.each(['/api', '/api/unknown', '/api/stand-in/mail', '/api/admin/rewards', '/missing.js'])(
  '%s is not found',
  async (url) => {
    const reply = await get(url);
    expect([reply.statusCode, reply.json().error]).toEqual([404, 'not_found']);
  },
);

test('a hashed file is cached for a year and sent precompressed', async () => {
  const { headers } = await get(`/${SCRIPT}`, { 'accept-encoding': 'gzip, br' });
  expect(headers).toMatchObject({ 'content-encoding': 'br', 'cache-control': 'public, max-age=31536000, immutable' });
});

test('a video can be read in ranges', async () => {
  const { statusCode, body } = await get('/right.mp4', { range: 'bytes=2-4', 'accept-encoding': 'br' });
  expect([statusCode, body]).toEqual([206, '234']);
});

test('the page may reach the host of its crash reports, and only when it has one', async () => {
  const reporting = await buildServer({ webDir, sentryDsn: 'https://key@sentry.example.com/1' });
  const { headers } = await reporting.inject({ url: '/' });
  await reporting.close();

  expect(headers['content-security-policy']).toContain("connect-src 'self' data: blob: https://sentry.example.com;");
  expect((await get('/')).headers['content-security-policy']).toContain("connect-src 'self' data: blob:;");
});
