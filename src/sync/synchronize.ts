import { ApiError, hasFailed, type ApiClient } from '@/api/client';
import { notingUntoldAwards, settleStreakClaims } from '@/replica/awards';
import { quizzesOnPhone } from '@/replica/quizzes';
import type { Replica } from '@/replica/replica';
import type { Snapshot } from '@/replica/snapshot';
import { DATA_FORMAT, listMark } from '@/rules';

import { syncPicture } from './avatar';
import { pullList } from './lists';
import { pullProfile, pushProfile } from './profile';
import { pullAgainAfterUpgrade, pullRecords, type Page } from './pull';
import { pushRecords, queuedRows } from './push';
import { findLostRedemptions } from './redemption';

const hasProfileEdits = ({ documents }: Snapshot): boolean => Object.keys(documents.profileEdits).length > 0;

/** The usual upload, in one request. Null when the round has to begin with a pull instead. */
async function uploadAtOnce(replica: Replica, api: ApiClient): Promise<Page | null> {
  const snapshot = replica.snapshot();
  const { restored, serverFormat } = snapshot.documents;
  if (!restored || serverFormat !== DATA_FORMAT) return null;
  try {
    const profile = hasProfileEdits(snapshot) ? snapshot.documents : undefined;
    const page = await pushRecords(replica, api, queuedRows(snapshot), profile);
    return hasProfileEdits(replica.snapshot()) ? null : page;
  } catch (error) {
    if (hasFailed(error, 'conflict', 'invalid_input', 'quota_exceeded', 'too_large')) return null;
    throw error;
  }
}

async function pullThenUpload(replica: Replica, api: ApiClient): Promise<Page> {
  const page = await pullRecords(replica, api);
  if (!page.profile) await pullProfile(replica, api);
  await replica.apply(({ documents }) => (documents.restored ? {} : { documents: { restored: true } }));

  // Read together, so that no claim goes up without the record or the profile section that earned it.
  const snapshot = replica.snapshot();
  const rows = queuedRows(snapshot);
  if (rows.length === 0 && !hasProfileEdits(snapshot)) return page;
  // It would drop the fields that it does not know, and its own apps would misread the rest.
  if (page.format !== DATA_FORMAT) throw new ApiError('server_behind');
  await pushProfile(replica, api, snapshot.documents);
  return (await pushRecords(replica, api, rows)) ?? page;
}

/** One round with the server. It may stop at any point and be run again; only one may run at a time. */
export async function synchronize(replica: Replica, api: ApiClient): Promise<void> {
  const { format, redemptionsMark } = (await uploadAtOnce(replica, api)) ?? (await pullThenUpload(replica, api));
  await replica.apply(notingUntoldAwards(settleStreakClaims));
  if (format === DATA_FORMAT) await pullAgainAfterUpgrade(replica, api);

  // After the records, so that trouble with a reward never holds one back.
  if (await findLostRedemptions(replica, api)) await pullRecords(replica, api);
  if (redemptionsMark && redemptionsMark !== listMark(replica.snapshot().documents.redemptions ?? [])) {
    await pullList(replica, api, 'redemptions');
  }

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
  const begun = quizzesOnPhone(documents).filter(
    ({ id }) => id in documents.quizAnswers && !records.quizAttempts.some(({ quizId }) => quizId === id),
  );
  if (begun.length > 0) counts.begunQuizzes = begun.length;
  if (Object.keys(documents.profileEdits).length > 0) counts.profile = 1;
  if (documents.pictureEdit) counts.picture = 1;
  return counts;
}
