import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { isInstalled } from './install';

const WANTED = {
  '': { version: '1.0.0' },
  'node_modules/a': { version: '2.0.0' },
  'node_modules/for-another-system': { version: '3.0.0', optional: true },
};

test.each([
  ['nothing', undefined, false],
  ['all that this machine needs', { 'node_modules/a': { version: '2.0.0' } }, true],
  ['another version', { 'node_modules/a': { version: '1.9.0' } }, false],
  ['only some', { 'node_modules/for-another-system': { version: '3.0.0' } }, false],
])('node_modules that holds %s', (_, packages, expected) => {
  const root = mkdtempSync(path.join(tmpdir(), 'install-'));
  mkdirSync(path.join(root, 'node_modules'));
  if (packages) writeFileSync(path.join(root, 'node_modules/.package-lock.json'), JSON.stringify({ packages }));
  writeFileSync(path.join(root, 'package-lock.json'), JSON.stringify({ packages: WANTED }));

  expect(isInstalled(root)).toBe(expected);
  rmSync(root, { recursive: true });
});
