/** What a member can record. Each record is saved together with the points that it claims. */
import {
  completeDraft,
  completePatch,
  editTime,
  mergeProfile,
  STATUS_FIELDS,
  sectionAwards,
  sightingSoFar,
  type Draft,
  type Profile,
  type SightingDraft,
} from '@/rules';

import { claimAwards, claimCheck } from './awards';
import { rowOf } from './recordKinds';
import type { Edit } from './replica';

export const finishCheck =
  (draft: Draft): Edit =>
  (snapshot, stamps) => {
    const { checks } = snapshot.history;
    if (checks.some(({ id }) => id === draft.id)) return { documents: { draft: null } };

    const check = completeDraft(draft, snapshot.history, stamps.now(), stamps.today());
    const { write, remove } = claimCheck(snapshot, stamps, check);
    return { write: [rowOf('checks', check, 'pending'), ...write], remove, documents: { draft: null } };
  };

export const recordSighting =
  (draft: SightingDraft): Edit =>
  () => ({ write: [rowOf('sightings', sightingSoFar(draft), 'pending')], documents: { sightingDraft: null } });

export const editProfile =
  (fields: Partial<Profile>): Edit =>
  (snapshot, stamps) => {
    const { profile } = snapshot.history;
    // Only what she changed is sent, so that another phone's edits to other fields stand.
    const completed = completePatch(profile, fields, stamps.today());
    const differs = (field: string): boolean =>
      field in completed && profile[field as keyof Profile] !== completed[field as keyof Profile];
    const status: readonly string[] = STATUS_FIELDS.some(differs) ? STATUS_FIELDS : [];
    const changed = Object.entries(completed).filter(([field]) => differs(field) || status.includes(field));
    const { member, profileEdits, profileEditedAt } = snapshot.documents;
    const names = changed.map(([field]) => field as keyof Profile);
    const time = editTime(stamps.now(), ...names.flatMap((name) => [profileEditedAt[name], member?.editedAt?.[name]]));
    return {
      write: claimAwards(snapshot, stamps, sectionAwards({ ...profile, ...fields })),
      documents: {
        profileEdits: mergeProfile(profileEdits, Object.fromEntries(changed)),
        profileEditedAt: { ...profileEditedAt, ...Object.fromEntries(names.map((name) => [name, time])) },
      },
    };
  };

export const resetBaseline =
  (checkId: string): Edit =>
  (_snapshot, stamps) => ({
    write: [rowOf('baselineResets', { id: stamps.newId(), checkId, createdAt: stamps.now() }, 'pending')],
  });

export const declineCycleLength =
  (days: number): Edit =>
  () => ({ documents: { declinedCycleLength: days } });
