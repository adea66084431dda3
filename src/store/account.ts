import { AppState } from 'react-native';
import { create } from 'zustand';

import { evenIfUnanswered, wasDeleted } from '@/api/auth';
import { onConnectionChange } from '@/api/connection';
import type { Snapshot } from '@/replica/snapshot';
import { missingProfileFields } from '@/rules';
import { moveRecords } from '@/sync/move';
import { unsentWork } from '@/sync/synchronize';

import { loadAppMeta } from './appMeta';
import { saveDraft, useDraft } from './draft';
import { keepOpenForm } from './interruptedForm';
import {
  eraseClosedAccounts,
  eraseDeletedAccounts,
  findLostAccount,
  revokeEndedTokens,
  revokeLater,
} from './leftovers';
import { currentLink, memberLink, useMember } from './member';
import { closeMember, eraseMember, openMember, readClosedMember } from './memberLifecycle';
import { storedRecovery, storedSession, type Recovery, type Session } from './session';
import { requestSync, syncNow } from './syncing';

const TIDY_RETRY_MS = 60_000;
/** A restart this soon after a recovery's mail goes back to its code. */
const RECOVERY_RESUMES_MS = 60 * 60_000;

/** Why she is looking at Sign in. */
export type SignInNotice = 'expired' | 'kept' | 'deleted' | 'passwordChanged' | 'confirmationEnded' | 'recoveryEnded';

/** The screens for someone who is signed out. */
export const DOORS = ['sign-in', 'sign-up', 'recover'] as const;
export type Door = (typeof DOORS)[number];

interface AccountState {
  stage: 'starting' | 'failed' | 'signedOut' | 'unverified' | 'offeringMove' | 'member';
  session: Session | null;
  startError: unknown;
  notice: SignInNotice | null;
  /** Where the app opens when signed out, if not at the usual place. */
  door: Door | null;
  /** As she last typed it, for the next screen that asks. */
  email: string;
  recovery: Recovery | null;
  /** The account whose records she is offered. */
  lostUserId: string | null;
  /** She has just confirmed her code, and her profile is incomplete. */
  offerSetup: boolean;
}

const STARTING: AccountState = {
  stage: 'starting',
  session: null,
  startError: null,
  notice: null,
  door: null,
  email: '',
  recovery: null,
  lostUserId: null,
  offerSetup: false,
};

export const useAccount = create<AccountState>(() => STARTING);

/** An answer can come after she has left, and must not disturb whoever has the phone by then. */
export const isCurrent = (session: Session | null): boolean => useAccount.getState().session === session;

let tidyTimer: ReturnType<typeof setTimeout> | undefined;

/** Does, whenever the server can be reached, what leaving did not wait for. */
function tidyUp(): void {
  const sayDeleted = (): void =>
    useAccount.setState(({ stage }) => (stage === 'signedOut' ? { notice: 'deleted' } : {}));
  Promise.all([revokeEndedTokens(), eraseDeletedAccounts(sayDeleted)]).catch(() => {
    clearTimeout(tidyTimer);
    tidyTimer = setTimeout(tidyUp, TIDY_RETRY_MS);
  });
}
onConnectionChange((online) => online && tidyUp());
AppState.addEventListener('change', (state) => state === 'active' && tidyUp());

let lastLeaving: Promise<void> = Promise.resolve();

/** Ends the session on this phone, with no wait for the network. `conclude` runs once her database is closed. */
export function leave(
  conclude: () => Promise<Partial<Pick<AccountState, 'notice' | 'door' | 'email'>>>,
): Promise<void> {
  // Her screens go first, so that none is seen without its data.
  useAccount.setState(STARTING);
  lastLeaving = lastLeaving.then(async () => {
    try {
      await storedSession.write(null);
      await closeMember();
      useAccount.setState({ stage: 'signedOut', ...(await conclude()) });
    } catch (startError) {
      useAccount.setState({ stage: 'failed', startError });
    }
    tidyUp();
  });
  return lastLeaving;
}

function handleUnauthorized(session: Session): void {
  if (!isCurrent(session)) return;
  keepOpenForm();
  // A restore ends every session, so what the phone knew of the server may no longer hold.
  currentLink()
    ?.replica.apply(() => ({ documents: { serverFormat: null } }))
    .catch(() => undefined);
  void leave(async () => ({ notice: 'expired' }));
}

const followPreview = (canShow: boolean): void => useAccount.setState({ stage: canShow ? 'member' : 'starting' });

export async function enter(session: Session, { justVerified = false, preview = false } = {}): Promise<void> {
  if (!session.verified || !session.userId) return useAccount.setState({ stage: 'unverified', session, notice: null });

  useAccount.setState({ ...STARTING, session });
  try {
    await openMember(session.userId, session.token, {
      onUnauthorized: () => handleUnauthorized(session),
      onPreviewing: preview && !session.isNew ? followPreview : undefined,
    });
    const lostUserId = session.isNew ? await findLostAccount() : null;
    if (session.isNew && !lostUserId && isCurrent(session)) await storedSession.write({ ...session, isNew: false });
    const offerSetup = justVerified && missingProfileFields(useMember.getState().history.profile).length > 0;
    if (isCurrent(session))
      useAccount.setState({ stage: lostUserId ? 'offeringMove' : 'member', lostUserId, offerSetup });
  } catch (startError) {
    // A refused token has already led to Sign in.
    if (isCurrent(session)) useAccount.setState({ stage: 'failed', startError });
  }
}

/** The keychain outlives an iOS reinstall, and a new install must not wake up signed in. */
async function forgetEarlierInstall(): Promise<void> {
  const session = await storedSession.read().catch(() => null);
  if (session) await revokeLater(session.token);
  await Promise.all([storedSession.write(null), storedRecovery.write(null)]);
}

async function openSignedOut(): Promise<void> {
  const recovery = await storedRecovery.read();
  const resumes = recovery && Math.abs(Date.now() - recovery.codeSentAt) < RECOVERY_RESUMES_MS;
  if (recovery && !resumes) await storedRecovery.write(null);
  useAccount.setState({ stage: 'signedOut', ...(resumes && { recovery, email: recovery.email, door: 'recover' }) });
}

/** With `preview`, Home is drawn from her digest, and her records are read once a screen asks for them. */
export async function startApp({ preview = false } = {}): Promise<void> {
  useAccount.setState(STARTING);
  try {
    await loadAppMeta(forgetEarlierInstall);
    const session = await storedSession.read();
    await (session ? enter(session, { preview }) : openSignedOut());
  } catch (startError) {
    useAccount.setState({ stage: 'failed', startError });
  }
  tidyUp();
}

/** Records that she does not move stay on the phone, and are offered again at her next sign-in. */
export async function answerMoveOffer(accepted: boolean): Promise<void> {
  const { session, lostUserId, offerSetup } = useAccount.getState();
  if (!session || !lostUserId) return;
  if (accepted) {
    const { replica, api } = memberLink();
    await syncNow();
    await moveRecords(await readClosedMember(lostUserId), replica, api);
    await eraseMember(lostUserId);
  }
  if (!isCurrent(session)) return;
  const settled = { ...session, isNew: false };
  await storedSession.write(settled);
  await enter(settled, { justVerified: offerSetup });
}

/** After a 401, only a pull shows whether the server still has what was sent to it. */
function mayHoldOnlyCopy(snapshot: Snapshot): boolean {
  const { cursor, serverFormat } = snapshot.documents;
  return Object.keys(unsentWork(snapshot)).length > 0 || (cursor !== null && serverFormat === null);
}

/** Rejects, and leaves her signed in, while answers that only memory holds cannot be saved. */
export async function signOut(): Promise<void> {
  const { session } = useAccount.getState();
  const link = currentLink();
  if (link) await saveDraft();
  if (link && useDraft.getState().saveFailed) throw new Error('The draft could not be saved');
  if (session) await revokeLater(session.token);
  if (!isCurrent(session)) return;
  await leave(async () => {
    if (link && mayHoldOnlyCopy(link.replica.snapshot())) return { notice: 'kept' };
    if (link) await eraseMember(link.userId);
    return {};
  });
}

export async function deleteAccount(): Promise<void> {
  const { session } = useAccount.getState();
  const { api, userId } = memberLink();
  try {
    await evenIfUnanswered(api('/account', { method: 'DELETE' }), () => wasDeleted(userId));
  } catch (error) {
    // If it did go through, this meets a 401.
    requestSync();
    throw error;
  }
  // Another call's 401 may have come first, and then `tidyUp` erases her records.
  if (isCurrent(session)) await leave(() => eraseMember(userId).then(() => ({ notice: 'deleted' })));
  else await lastLeaving.then(tidyUp);
}

/** Erases what every account has left on this phone. For when nobody is signed in. */
export async function eraseLeftovers(): Promise<void> {
  await eraseClosedAccounts();
  // It may say that her records are kept.
  useAccount.setState({ notice: null });
}
