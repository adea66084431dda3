import path from 'node:path';
import { privacy } from '../../src/i18n/en/privacy';
import { ROOT } from './paths';

export const PRIVACY_FILE = path.join(ROOT, 'docs', 'privacy.md');

/** The app's privacy page as Markdown. */
export function privacyMarkdown(): string {
  const blocks = [
    '<!-- Written by `npm run privacy` from src/i18n/en/privacy.ts. -->',
    `# ${privacy.title}`,
    privacy.summary,
    ...privacy.sections.flatMap(({ title, paragraphs }) => [`## ${title}`, ...paragraphs]),
  ];
  return `${blocks.join('\n\n')}\n`;
}
