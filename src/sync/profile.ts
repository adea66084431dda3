import { ApiError, type ApiClient, type ApiRequest } from '@/api/client';
import type { MemberProfile, Profile } from '@/rules';

import type { Edit, Replica } from '@/replica/replica';

const takeMember =
  (answer: MemberProfile, sent: Partial<Profile>, heldWhenAsked: MemberProfile | null): Edit =>
  ({ documents }) => {
    const held = documents.member;
    // A rename or a new picture went through while this answer was on its way, so the answer may be the older.
    const overtaken = held !== null && held !== heldWhenAsked;
    const member = overtaken ? { ...answer, username: held.username, avatarUri: held.avatarUri } : answer;

    const edits = Object.entries(documents.profileEdits);
    const unsent = edits.filter(([field, value]) => sent[field as keyof Profile] !== value);
    if (unsent.length === edits.length && JSON.stringify(member) === JSON.stringify(held)) return {};
    const stillRefused = Object.entries(documents.refusedEdits).filter(([field]) => !(field in sent));
    return {
      documents: { member, profileEdits: Object.fromEntries(unsent), refusedEdits: Object.fromEntries(stillRefused) },
    };
  };

async function exchangeProfile(replica: Replica, api: ApiClient, edits?: Partial<Profile>): Promise<void> {
  const held = replica.snapshot().documents.member;
  const request: ApiRequest = edits ? { method: 'PUT', body: edits } : {};
  await replica.apply(takeMember(await api<MemberProfile>('/profile', request), edits ?? {}, held));
}

export const pullProfile = (replica: Replica, api: ApiClient): Promise<void> => exchangeProfile(replica, api);

/** A field that the server refuses stays unsent, and holds back no other. */
export async function pushProfile(replica: Replica, api: ApiClient, edits: Partial<Profile>): Promise<void> {
  const fields = Object.entries(edits);
  if (fields.length === 0) return;
  try {
    await exchangeProfile(replica, api, edits);
  } catch (error) {
    if (!(error instanceof ApiError) || error.code !== 'invalid_input') throw error;
    if (fields.length > 1) for (const [field, value] of fields) await pushProfile(replica, api, { [field]: value });
    else
      await replica.apply(({ documents }) => ({
        documents: { refusedEdits: { ...documents.refusedEdits, ...edits } },
      }));
  }
}

/** Only the server can say that a name is free, so a rename is never queued. */
export async function pushUsername(replica: Replica, api: ApiClient, wanted: string): Promise<void> {
  const { username } = await api<{ username: string }>('/username', { method: 'PUT', body: { username: wanted } });
  await replica.apply(({ documents: { member } }) => ({ documents: { member: member && { ...member, username } } }));
}
