import { version } from '../package.json';
import type { Member } from './api';

/** What the app keeps in AsyncStorage once the Beta notice is read. */
export const storedMeta = (): Record<string, string> => ({ 'app-meta': JSON.stringify({ lastSeenVersion: version }) });

/** What the app keeps in secure storage for a member who is signed in. */
export const storedSession = ({ token, userId, email }: Member): Record<string, string> => ({
  'breast-health.session': JSON.stringify({ token, userId, email, verified: true }),
});
