import { writeFile } from 'node:fs/promises';
import { PRIVACY_FILE, privacyMarkdown } from '../lib/privacyPage';

export const main = (): Promise<void> => writeFile(PRIVACY_FILE, privacyMarkdown());
