import { readSecret, removeSecret, writeSecret } from '@/platform/secrets';

export interface Session {
  token: string;
  email: string;
  verified: boolean;
  userId?: string;
  /** When the latest code was asked for, in milliseconds. */
  codeSentAt?: number;
}

const NAME = 'breast-health.session';

export const readSession = async (): Promise<Session | null> => JSON.parse((await readSecret(NAME)) ?? 'null');
export const writeSession = (session: Session): Promise<void> => writeSecret(NAME, JSON.stringify(session));
export const removeSession = (): Promise<void> => removeSecret(NAME);
