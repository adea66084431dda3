/** Recovering a password, and changing one. */
import { callAuth, evenIfUnanswered, resendCode, trySignIn } from '@/api/auth';
import { hasFailed } from '@/api/client';

import { useAccount, type SignInNotice } from './account';
import { revokeLater } from './leftovers';
import { memberLink } from './member';
import { storedRecovery, type Recovery } from './session';

/** It is stored, since a phone may close the app while she reads her mail. */
export async function setRecovery(recovery: Recovery | null): Promise<void> {
  useAccount.setState({ recovery, ...(recovery && { email: recovery.email }) });
  await storedRecovery.write(recovery).catch(() => undefined);
}

export async function startRecovery(email: string): Promise<void> {
  const { token } = await callAuth('recover', { email });
  await setRecovery({ email, token, codeSentAt: Date.now() });
}

export async function resendRecoveryCode(recovery: Recovery): Promise<void> {
  try {
    await setRecovery({ ...recovery, codeSentAt: await resendCode(recovery.token) });
  } catch (error) {
    if (!hasFailed(error, 'unauthorized')) throw error;
    await startRecovery(recovery.email);
  }
}

export async function finishRecovery(
  { token, email }: Recovery,
  reset: { code: string; password: string },
): Promise<void> {
  let notice: SignInNotice = 'passwordChanged';
  try {
    await evenIfUnanswered(callAuth('reset', reset, token), async () => {
      const session = await trySignIn({ email, password: reset.password });
      if (session) await revokeLater(session.token);
      return session;
    });
  } catch (error) {
    if (!hasFailed(error, 'unauthorized')) throw error;
    notice = 'recoveryEnded';
  }
  useAccount.setState({ notice });
  await setRecovery(null);
}

export async function changePassword(body: { currentPassword: string; password: string }): Promise<void> {
  await memberLink().api('/password', { method: 'PUT', body });
}
