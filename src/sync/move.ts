/** A restore loses the accounts made since its backup. Such a member's phone gives her records to her new account. */
import type { ApiClient } from '@/api/client';
import { editProfile } from '@/replica/edits';
import { rowOf } from '@/replica/recordKinds';
import type { Edit, Replica } from '@/replica/replica';
import { pendingRowOf, type Snapshot } from '@/replica/snapshot';
import { DEFAULT_PROFILE, RECORD_KINDS, type Profile } from '@/rules';

import { pushUsername } from './profile';

/** What the new account already holds stands, as when another phone of hers has moved first. Points are paid anew. */
const takeOver =
  (lost: Snapshot): Edit =>
  ({ records, documents }) => {
    const { draft, sightingDraft, quizAnswers, interruptedForm, picture, pictureEdit } = lost.documents;
    const hasPicture = documents.pictureEdit || documents.member?.avatarUri;
    return {
      write: RECORD_KINDS.filter((kind) => kind !== 'pointEntries').flatMap((kind) => {
        const held = new Set(records[kind].map(({ id }) => id));
        return lost.records[kind]
          .filter((record) => !held.has(record.id) || pendingRowOf(lost, kind, record))
          .map((record) => rowOf(kind, record, 'pending'));
      }),
      documents: {
        draft: documents.draft ?? draft,
        sightingDraft: documents.sightingDraft ?? sightingDraft,
        quizAnswers: { ...documents.quizAnswers, ...quizAnswers },
        interruptedForm,
        ...(!hasPicture && { pictureEdit: pictureEdit ?? (picture && { jpeg: picture.jpeg }) }),
      },
    };
  };

/** For a replica that has just synced. It may be repeated, and the next round uploads what it queued. */
export async function moveRecords(lost: Snapshot, replica: Replica, api: ApiClient): Promise<void> {
  const { member } = lost.documents;
  // First, since a check dated before its account is not paid.
  if (member) await api('/account/inherit', { method: 'POST', body: { userId: member.userId } });

  const { history, records } = replica.snapshot();
  const unanswered = (Object.keys(DEFAULT_PROFILE) as (keyof Profile)[]).filter(
    (field) => JSON.stringify(history.profile[field]) === JSON.stringify(DEFAULT_PROFILE[field]),
  );
  await replica.apply(editProfile(Object.fromEntries(unanswered.map((field) => [field, lost.history.profile[field]]))));
  await replica.apply(takeOver(lost));
  // Someone else may have taken the name since.
  if (member && records.pointEntries.length === 0)
    await pushUsername(replica, api, member.username).catch(() => undefined);
}
