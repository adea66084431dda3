/** What the keychain holds of accounts. */
import { readSecret, removeSecret, writeSecret } from '@/platform/secrets';

export interface Session {
  token: string;
  email: string;
  verified: boolean;
  userId?: string;
  /** When the latest code was asked for, in milliseconds. */
  codeSentAt?: number;
  /** The phone has yet to be searched for records of an earlier account of hers. */
  isNew?: boolean;
}

/** A recovery under way. It exists whether or not the address has an account. */
export type Recovery = Required<Pick<Session, 'token' | 'email' | 'codeSentAt'>>;

interface Stored<Value> {
  read: () => Promise<Value | null>;
  /** Null removes it. */
  write: (value: Value | null) => Promise<void>;
}

const stored = <Value>(name: string): Stored<Value> => ({
  read: async () => JSON.parse((await readSecret(name)) ?? 'null'),
  write: (value) => (value ? writeSecret(name, JSON.stringify(value)) : removeSecret(name)),
});

export const storedSession = stored<Session>('breast-health.session');
export const storedRecovery = stored<Recovery>('breast-health.recovery');
/** Of sessions that she has ended here, until the server has heard of it. */
export const endedTokens = stored<string[]>('breast-health.ended-tokens');
