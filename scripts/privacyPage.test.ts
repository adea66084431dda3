import { readFileSync } from 'node:fs';
import { PRIVACY_FILE, privacyMarkdown } from './lib/privacyPage';

test('docs/privacy.md says what the app says; `npm run privacy` rewrites it', () => {
  expect(readFileSync(PRIVACY_FILE, 'utf8')).toBe(privacyMarkdown());
});
