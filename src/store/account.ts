import { create } from 'zustand';

import { callAuth, type Credentials } from '@/api/auth';
import { ApiError } from '@/api/client';
import { missingProfileFields, type AuthAnswer } from '@/rules';
import { unsentWork } from '@/sync/synchronize';

import { loadAppMeta } from './appMeta';
import { saveDraft, useDraft } from './draft';
import { currentLink, memberLink, useMember } from './member';
import { closeMember, eraseMember, openMember } from './memberLifecycle';
import { readSession, removeSession, writeSession, type Session } from './session';

/** Why she is looking at Sign in. */
export type SignInNotice = 'expired' | 'kept' | 'deleted' | 'passwordChanged';

interface AccountState {
  stage: 'starting' | 'failed' | 'signedOut' | 'unverified' | 'member';
  session: Session | null;
  startError: unknown;
  notice: SignInNotice | null;
  /** She has just confirmed her code, and her profile is incomplete. */
  offerSetup: boolean;
}

const STARTING: AccountState = { stage: 'starting', session: null, startError: null, notice: null, offerSetup: false };

export const useAccount = create<AccountState>(() => STARTING);

let lastLeaving: Promise<void> = Promise.resolve();

/** Ends the session on this phone. Her database stays unless `eraseId` names it. */
function leave(notice: SignInNotice | null, eraseId?: string): Promise<void> {
  // Her screens go first, so that none is seen without its data.
  useAccount.setState(STARTING);
  // Deleting her account also gives other calls a 401, so two of these can meet.
  lastLeaving = lastLeaving.then(async () => {
    try {
      await removeSession();
      await closeMember();
      if (eraseId) await eraseMember(eraseId);
      useAccount.setState({ stage: 'signedOut', notice });
    } catch (startError) {
      useAccount.setState({ stage: 'failed', startError });
    }
  });
  return lastLeaving;
}

async function enter(session: Session, justVerified = false): Promise<void> {
  if (!session.verified || !session.userId) return useAccount.setState({ stage: 'unverified', session, notice: null });

  useAccount.setState({ ...STARTING, session });
  try {
    await openMember(session.userId, session.token, () => void leave('expired'));
    const offerSetup = justVerified && missingProfileFields(useMember.getState().history.profile).length > 0;
    useAccount.setState({ stage: 'member', offerSetup });
  } catch (startError) {
    // A refused token has already led to Sign in.
    if (useAccount.getState().session === session) useAccount.setState({ stage: 'failed', startError });
  }
}

export async function startApp(): Promise<void> {
  useAccount.setState(STARTING);
  try {
    // The keychain outlives an iOS reinstall, and a new install must not wake up signed in.
    await loadAppMeta(removeSession);
    const session = await readSession();
    if (session) await enter(session);
    else useAccount.setState({ stage: 'signedOut' });
  } catch (startError) {
    useAccount.setState({ stage: 'failed', startError });
  }
}

async function adopt(email: string, { token, verified, userId }: AuthAnswer, justVerified = false): Promise<void> {
  const session: Session = verified
    ? { token, email, verified, userId }
    : { token, email, verified: false, codeSentAt: Date.now() };
  await writeSession(session);
  await enter(session, justVerified);
}

export async function authenticate(step: 'signup' | 'signin', credentials: Credentials): Promise<void> {
  await adopt(credentials.email, await callAuth(step, credentials));
}

/** Confirms the code or, given none, asks for a new one. */
export async function continueConfirmation(code?: string): Promise<void> {
  const { session } = useAccount.getState();
  if (!session) return;
  try {
    const { token, email } = session;
    await adopt(email, await (code ? callAuth('verify', { code }, token) : callAuth('resend', undefined, token)), true);
  } catch (error) {
    if (!(error instanceof ApiError) || error.code !== 'unauthorized') throw error;
    await leave('expired');
  }
}

/** Erases her data from this phone only when the server is known to hold all of it. */
export async function signOut(): Promise<void> {
  const { session } = useAccount.getState();
  const replica = currentLink()?.replica;
  // This also waits for the saves that are under way.
  if (replica) await saveDraft();
  const unsent = replica && (useDraft.getState().saveFailed || Object.keys(unsentWork(replica.snapshot())).length > 0);
  // Offline the token cannot be revoked, but it is gone from the only place that held it.
  if (session) callAuth('signout', undefined, session.token).catch(() => undefined);
  await leave(unsent ? 'kept' : null, unsent === false ? session?.userId : undefined);
}

export async function deleteAccount(): Promise<void> {
  const { api, userId } = memberLink();
  await api('/account', { method: 'DELETE' });
  await leave('deleted', userId);
}
