/** A restore loses the accounts made since its backup. Such a member's phone gives her records to her new account. */
import type { ApiClient } from '@/api/client';
import type { Edit, Replica } from '@/replica/replica';
import type { Snapshot } from '@/replica/snapshot';
import { isGeneratedUsername } from '@/rules/setup';

import { pushUsername, requeueProfile } from './profile';
import { startOver } from './pull';

/** All goes up as after any restore, and the server merges it with what the new account holds. Points are paid anew. */
const takeOver =
  (lost: Snapshot): Edit =>
  ({ documents }, stamps) => {
    const { draft, sightingDraft, quizAnswers, interruptedForm, picture, pictureEdit } = lost.documents;
    const hasPicture = documents.pictureEdit || documents.member?.avatarUri;
    return {
      write: startOver(lost, stamps).write,
      documents: {
        ...requeueProfile(lost),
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

  await replica.apply(takeOver(lost));
  // Someone else may have taken the name since.
  if (member && isGeneratedUsername(replica.snapshot().documents.member?.username ?? ''))
    await pushUsername(replica, api, member.username).catch(() => undefined);
}
