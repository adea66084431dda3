import { queryClient, serverClient } from '@/api/connection';
import { eraseMemberDatabase, openMemberDatabase } from '@/platform/memberDatabase';
import { newId, now, today } from '@/platform/stamps';
import { removeTemporaryFiles } from '@/platform/temporaryFiles';
import type { Preview } from '@/replica/preview';
import { openReplica } from '@/replica/replica';
import { EMPTY_SNAPSHOT, type Snapshot } from '@/replica/snapshot';

import { loadDrafts, NO_DRAFTS, saveDraft, useDraft, type Drafts } from './draft';
import { currentLink, setMemberLink, useMember } from './member';
import { openMemberReplica } from './memberReplica';
import { forgetOutbox, noteOutbox, noteStreak } from './outbox';
import { showPreview } from './preview';
import { keepInSync, requestSync, syncNow } from './syncing';

let stopSyncing: (() => void) | undefined;

/** By account, answers that a full disk still refused when her session ended. They wait for her next sign-in. */
const unsavedDrafts = new Map<string, Drafts>();

/** The database is the truth, so a note that cannot be written loses nothing. */
function noteProgress(userId: string, snapshot: Snapshot, before: Snapshot): void {
  noteOutbox(userId, snapshot, before).catch(() => undefined);
  if (snapshot.history.checks !== before.history.checks) noteStreak(snapshot, today()).catch(() => undefined);
}

interface Opening {
  onUnauthorized: () => void;
  /** Asks for a preview. Told when Home can be drawn from one, and when it no longer can. */
  onPreviewing?: (canShow: boolean) => void;
}

/** Opens her data. On a new phone this waits for her history, since Home without her concerns would mislead. */
export async function openMember(
  userId: string,
  token: string,
  { onUnauthorized, onPreviewing }: Opening,
): Promise<void> {
  await closeMember();
  function onChange(snapshot: Snapshot): void {
    if (currentLink()?.replica !== replica) return;
    noteProgress(userId, snapshot, useMember.getState());
    useMember.setState(snapshot);
  }
  function onPreview(preview: Preview): Promise<void> {
    const asked = showPreview(preview);
    loadDrafts(preview.documents);
    onPreviewing?.(true);
    return asked;
  }
  const replica = await openMemberReplica(userId, { onChange, onPreview: onPreviewing && onPreview }).catch((error) => {
    onPreviewing?.(false);
    setMemberLink(null);
    loadDrafts(NO_DRAFTS);
    throw error;
  });
  const api = serverClient(token, () => currentLink()?.replica === replica && onUnauthorized());
  const snapshot = replica.snapshot();
  // The records behind a preview may have been damaged, and then Home waits as on a new phone.
  if (!snapshot.documents.restored) onPreviewing?.(false);
  setMemberLink({ userId, replica, api });
  loadDrafts(unsavedDrafts.get(userId) ?? snapshot.documents);
  if (unsavedDrafts.delete(userId)) await saveDraft();
  noteProgress(userId, snapshot, EMPTY_SNAPSHOT);
  // Without one, the next launch only waits for her history.
  replica.renewDigest().catch(() => undefined);
  stopSyncing = keepInSync();

  if (snapshot.documents.restored) requestSync();
  else await syncNow();
}

/** Takes her data out of memory, after every save under way has reached the disk. */
export async function closeMember(): Promise<void> {
  const link = currentLink();
  if (!link) return;
  stopSyncing?.();
  if (useDraft.getState().saveFailed) await saveDraft();
  const { saveFailed, ...drafts } = useDraft.getState();
  if (saveFailed) unsavedDrafts.set(link.userId, drafts);
  setMemberLink(null);
  await link.replica.close();
  loadDrafts(NO_DRAFTS);
  queryClient.clear();
  removeTemporaryFiles();
  await noteStreak(EMPTY_SNAPSHOT, today()).catch(() => undefined);
}

export async function readClosedMember(userId: string): Promise<Snapshot> {
  const replica = await openReplica(await openMemberDatabase(userId), { now, today, newId });
  await replica.close();
  return replica.snapshot();
}

/** For an account that is not open. */
export async function eraseMember(userId: string): Promise<void> {
  unsavedDrafts.delete(userId);
  await eraseMemberDatabase(userId);
  await forgetOutbox(userId);
  removeTemporaryFiles();
}
