import type { ApiClient } from '@/api/client';

import { syncPicture } from './avatar';
import { pullProfile, pushProfile } from './profile';
import { pullRecords } from './pull';
import { pushRecords, queuedRows } from './push';
import { findLostRedemptions } from './redemption';
import type { Replica } from '@/replica/replica';
import type { Snapshot } from '@/replica/snapshot';

/** One round with the server. It may stop at any point and be run again; only one may run at a time. */
export async function synchronize(replica: Replica, api: ApiClient): Promise<void> {
  // Pulling first shows a server that has lost records before new ones can hide the gap.
  await pullRecords(replica, api);
  await pullProfile(replica, api);
  await replica.apply(({ documents }) => (documents.restored ? {} : { documents: { restored: true } }));

  // Read together, so that no claim goes up without the record or the profile section that earned it.
  const snapshot = replica.snapshot();
  const { profileEdits } = snapshot.documents;
  const rows = queuedRows(snapshot);
  if (rows.length + Object.keys(profileEdits).length > 0) {
    await pushProfile(replica, api, profileEdits);
    await pushRecords(replica, api, rows);
    await pullRecords(replica, api);
  }
  // After the push, so that trouble with a reward never holds back a health record.
  if (await findLostRedemptions(replica, api)) await pullRecords(replica, api);

  // Last and not waited for, so that a slow or failing picture never holds back her records.
  void syncPicture(replica, api);
}

export type UnsentKind =
  'draft' | 'begunQuizzes' | 'profile' | 'picture' | Exclude<keyof Snapshot['records'], 'pointEntries'>;

/** What only this phone holds. Points are left out, since the server derives them from the rest. */
export function unsentWork({ pending, documents, records }: Snapshot): Partial<Record<UnsentKind, number>> {
  const counts: Partial<Record<UnsentKind, number>> = {};
  for (const { kind } of pending.values()) if (kind !== 'pointEntries') counts[kind] = (counts[kind] ?? 0) + 1;
  if (documents.draft) counts.draft = 1;
  if (documents.sightingDraft) counts.sightings = (counts.sightings ?? 0) + 1;
  // Erasing a quiz that she has begun would let her start again, knowing its answers.
  const begun = (documents.quizzes ?? []).filter(
    ({ id }) => id in documents.quizAnswers && !records.quizAttempts.some(({ quizId }) => quizId === id),
  );
  if (begun.length > 0) counts.begunQuizzes = begun.length;
  if (Object.keys(documents.profileEdits).length > 0) counts.profile = 1;
  if (documents.pictureEdit) counts.picture = 1;
  return counts;
}
