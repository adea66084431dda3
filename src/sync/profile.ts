import { hasFailed, type ApiClient, type ApiRequest } from '@/api/client';
import type { Documents } from '@/db/documents';
import type { Edit, Replica } from '@/replica/replica';
import type { Snapshot } from '@/replica/snapshot';
import { DEFAULT_PROFILE, NEVER_EDITED, STATUS_FIELDS, type MemberProfile, type Profile } from '@/rules';

type Field = keyof Profile;
export type Unsent = Pick<Documents, 'profileEdits' | 'profileEditedAt'>;

const NOTHING: Unsent = { profileEdits: {}, profileEditedAt: {} };

/** Fields that mean little apart, and so are never sent apart. */
const LINKED: Field[][] = [
  [...STATUS_FIELDS, 'statusSpans'],
  ['lastPeriodStart', 'statedStarts'],
];

const fieldsOf = (values: object): Field[] => Object.keys(values) as Field[];
const isSame = (a: unknown, b: unknown): boolean => JSON.stringify(a) === JSON.stringify(b);

function only<Values extends object>(fields: Field[], values: Values): Partial<Values> {
  const kept = Object.entries(values).filter(([field]) => fields.includes(field as Field));
  return Object.fromEntries(kept) as Partial<Values>;
}

function part(fields: Field[], { profileEdits, profileEditedAt }: Unsent): Unsent {
  return { profileEdits: only(fields, profileEdits), profileEditedAt: only(fields, profileEditedAt) };
}

/** Queues fields that the server has forgotten, under the times that they had, so that a later edit still wins. */
export function requeueProfile({ documents, history }: Snapshot, fields = fieldsOf(DEFAULT_PROFILE)): Unsent {
  const { member, profileEdits, profileEditedAt } = documents;
  if (!member) return { profileEdits, profileEditedAt };
  const times = fields
    .filter((field) => !(field in profileEdits))
    .map((field) => [field, member.editedAt?.[field] ?? NEVER_EDITED]);
  return {
    profileEdits: { ...profileEdits, ...only(fields, history.profile) },
    profileEditedAt: { ...profileEditedAt, ...Object.fromEntries(times) },
  };
}

export const takeMember =
  (answer: MemberProfile, heldWhenAsked: MemberProfile | null, sent = NOTHING): Edit =>
  (snapshot) => {
    const { member: held, profileEdits, profileEditedAt, refusedEdits } = snapshot.documents;
    // A rename or a new picture went through while this answer was on its way, so the answer may be the older.
    const overtaken = held !== null && held !== heldWhenAsked;
    const member = overtaken ? { ...answer, username: held.username, avatarUri: held.avatarUri } : answer;

    const settled = fieldsOf(sent.profileEdits).filter(
      (field) =>
        isSame(sent.profileEdits[field], profileEdits[field]) && sent.profileEditedAt[field] === profileEditedAt[field],
    );
    if (settled.length === 0 && isSame(member, held)) return {};

    // A field's time goes back only when the server has gone back to a backup.
    const forgotten = fieldsOf(held?.editedAt ?? {}).filter(
      (field) => (held?.editedAt?.[field] ?? '') > (answer.editedAt?.[field] ?? NEVER_EDITED),
    );
    const queued = requeueProfile(snapshot, forgotten);
    const unsent = fieldsOf(queued.profileEdits).filter((field) => !settled.includes(field));
    return { documents: { member, ...part(unsent, queued), refusedEdits: only(unsent, refusedEdits) } };
  };

export function patchBody({ history }: Snapshot, { profileEdits, profileEditedAt }: Unsent): object {
  // Version 0.1 queued a status without its date, which the server would take for today.
  const status = profileEdits.periodStatus && only([...STATUS_FIELDS], history.profile);
  return { ...status, ...profileEdits, editedAt: profileEditedAt };
}

async function exchangeProfile(replica: Replica, api: ApiClient, sent?: Unsent): Promise<void> {
  const snapshot = replica.snapshot();
  const request: ApiRequest = sent ? { method: 'PUT', body: patchBody(snapshot, sent) } : {};
  await replica.apply(takeMember(await api<MemberProfile>('/profile', request), snapshot.documents.member, sent));
}

export const pullProfile = (replica: Replica, api: ApiClient): Promise<void> => exchangeProfile(replica, api);

/** A field that the server refuses stays unsent, and holds back none but those linked to it. */
export async function pushProfile(replica: Replica, api: ApiClient, unsent: Unsent): Promise<void> {
  const fields = fieldsOf(unsent.profileEdits);
  if (fields.length === 0) return;
  try {
    await exchangeProfile(replica, api, unsent);
  } catch (error) {
    if (!hasFailed(error, 'invalid_input')) throw error;
    const groups = new Set(fields.map((field) => LINKED.find((group) => group.includes(field)) ?? [field]));
    if (groups.size > 1) for (const group of groups) await pushProfile(replica, api, part(group, unsent));
    else
      await replica.apply(({ documents }) => ({
        documents: { refusedEdits: { ...documents.refusedEdits, ...unsent.profileEdits } },
      }));
  }
}

/** Only the server can say that a name is free, so a rename is never queued. */
export async function pushUsername(replica: Replica, api: ApiClient, wanted: string): Promise<void> {
  const { username } = await api<{ username: string }>('/username', { method: 'PUT', body: { username: wanted } });
  await replica.apply(({ documents: { member } }) => ({ documents: { member: member && { ...member, username } } }));
}
