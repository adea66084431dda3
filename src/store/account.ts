import { create } from 'zustand';

import { callAuth, type Credentials } from '@/api/auth';
import { ApiError } from '@/api/client';
import { missingProfileFields, type AuthAnswer } from '@/rules';
import { requestDeletion } from '@/sync/deletion';
import { unsentWork } from '@/sync/synchronize';

import { loadAppMeta, updateAppMeta } from './appMeta';
import { saveDraft, useDraft } from './draft';
import { keepOpenForm } from './interruptedForm';
import { currentLink, memberLink, useMember, type MemberLink } from './member';
import { closeMember, eraseMember, openMember } from './memberLifecycle';
import { readSession, removeSession, writeSession, type Session } from './session';
import { requestSync } from './syncing';

/** Why she is looking at Sign in. */
type SignInNotice = 'expired' | 'kept' | 'deleted' | 'deletionUnconfirmed' | 'passwordChanged';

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

/** Ends the session on this phone. `conclude` runs once her database is closed, and says what to tell her. */
function leave(conclude: () => Promise<SignInNotice | null>): Promise<void> {
  // Her screens go first, so that none is seen without its data.
  useAccount.setState(STARTING);
  // Deleting her account also gives other calls a 401, so two of these can meet.
  lastLeaving = lastLeaving.then(async () => {
    try {
      await removeSession();
      await closeMember();
      useAccount.setState({ stage: 'signedOut', notice: await conclude() });
    } catch (startError) {
      useAccount.setState({ stage: 'failed', startError });
    }
  });
  return lastLeaving;
}

/** Erases her data from this phone only when the server is known to have had all of it. */
async function eraseIfAllSent({ userId, replica }: MemberLink): Promise<boolean> {
  const allSent = Object.keys(unsentWork(replica.snapshot())).length === 0;
  if (allSent) await eraseMember(userId);
  return allSent;
}

function handleUnauthorized(session: Session): void {
  // Leaving revokes her token, and the 401 that follows is no news.
  if (useAccount.getState().session !== session) return;
  const link = memberLink();
  keepOpenForm();
  void leave(async () => {
    if (!link.replica.snapshot().documents.deletionAskedAt) return 'expired';
    await eraseIfAllSent(link);
    return 'deletionUnconfirmed';
  });
}

async function enter(session: Session, justVerified = false): Promise<void> {
  if (!session.verified || !session.userId) return useAccount.setState({ stage: 'unverified', session, notice: null });

  useAccount.setState({ ...STARTING, session });
  try {
    await openMember(session.userId, session.token, () => handleUnauthorized(session));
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
  if (verified) await updateAppMeta({ isNewInstall: false });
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
    await leave(async () => 'expired');
  }
}

/** Rejects, and leaves her signed in, while answers that only memory holds cannot be saved. */
export async function signOut(): Promise<void> {
  const { session } = useAccount.getState();
  const link = currentLink();
  if (link) await saveDraft();
  if (link && useDraft.getState().saveFailed) throw new Error('The draft could not be saved');
  // Offline the token cannot be revoked, but it is gone from the only place that held it.
  if (session) callAuth('signout', undefined, session.token).catch(() => undefined);
  await leave(async () => (link && !(await eraseIfAllSent(link)) ? 'kept' : null));
}

export async function deleteAccount(): Promise<void> {
  const { replica, api, userId } = memberLink();
  try {
    await requestDeletion(replica, api);
  } catch (error) {
    // If only the reply was lost, this meets a 401.
    requestSync();
    throw error;
  }
  await leave(() => eraseMember(userId).then(() => 'deleted'));
}
