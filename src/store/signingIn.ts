/** Signing up, signing in and confirming the address. */
import { callAuth, evenIfUnanswered, resendCode, trySignIn, type Credentials } from '@/api/auth';
import { hasFailed } from '@/api/client';
import type { AuthAnswer } from '@/rules';

import { enter, isCurrent, leave, useAccount, type Door } from './account';
import { updateAppMeta } from './appMeta';
import { revokeLater } from './leftovers';
import { setRecovery } from './passwords';
import { storedSession, type Session } from './session';

/** In memory alone, until her code is confirmed: if that reply is lost, these sign her in. */
let unconfirmed: Credentials | null = null;

async function adopt(email: string, { token, verified, userId }: AuthAnswer, justVerified = false): Promise<void> {
  const session: Session = verified
    ? { token, email, verified, userId, isNew: true }
    : { token, email, verified, codeSentAt: Date.now() };
  if (verified) {
    unconfirmed = null;
    await updateAppMeta({ isNewInstall: false });
  }
  await setRecovery(null);
  await storedSession.write(session);
  await enter(session, { justVerified });
}

export async function authenticate(step: 'signup' | 'signin', credentials: Credentials): Promise<void> {
  const answer = await callAuth(step, credentials);
  unconfirmed = credentials;
  await adopt(credentials.email, answer);
}

async function whileUnconfirmed(step: (session: Session) => Promise<void>): Promise<void> {
  const { session } = useAccount.getState();
  if (!session) return;
  try {
    await step(session);
  } catch (error) {
    if (hasFailed(error, 'unauthorized') && isCurrent(session)) {
      unconfirmed = null;
      await leave(async () => ({ notice: 'confirmationEnded', door: 'sign-in', email: session.email }));
    }
    throw error;
  }
}

export const confirmCode = (code: string): Promise<void> =>
  whileUnconfirmed(async ({ token, email }) => {
    const answer = await evenIfUnanswered(
      callAuth('verify', { code }, token),
      async () => unconfirmed !== null && trySignIn(unconfirmed),
    );
    if (useAccount.getState().session?.token === token) await adopt(email, answer, true);
    else await revokeLater(answer.token);
  });

export const resendConfirmation = (): Promise<void> =>
  whileUnconfirmed(async (session) => {
    const resent = { ...session, codeSentAt: await resendCode(session.token) };
    if (!isCurrent(session)) return;
    useAccount.setState({ session: resent });
    await storedSession.write(resent);
  });

/** Her address goes with her, to use or to correct. */
export async function leaveConfirmation(door: Door): Promise<void> {
  const { session } = useAccount.getState();
  if (!session) return;
  unconfirmed = null;
  await revokeLater(session.token);
  await leave(async () => ({ door, email: session.email }));
}
