import { callAuth } from '@/api/auth';

import { useAccount } from './account';

/** A recovery under way. It is held in memory alone, and exists whether or not the address has an account. */
export interface Recovery {
  email: string;
  token: string;
  /** When the latest code was asked for, in milliseconds. */
  codeSentAt: number;
}

export async function startRecovery(email: string): Promise<Recovery> {
  const { token } = await callAuth('recover', { email });
  return { email, token, codeSentAt: Date.now() };
}

export async function resendRecoveryCode({ email, token }: Recovery): Promise<Recovery> {
  const answer = await callAuth('resend', undefined, token);
  return { email, token: answer.token, codeSentAt: Date.now() };
}

export async function finishRecovery({ token }: Recovery, reset: { code: string; password: string }): Promise<void> {
  await callAuth('reset', reset, token);
  useAccount.setState({ notice: 'passwordChanged' });
}
