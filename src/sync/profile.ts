import { ApiError, type ApiClient } from '@/api/client';
import type { MemberProfile, Profile } from '@/rules';

import type { Edit, Replica } from './replica';

const takeMember =
  (member: MemberProfile, sent: Partial<Profile>): Edit =>
  ({ documents }) => {
    const edits = Object.entries(documents.profileEdits);
    const unsent = edits.filter(([field, value]) => sent[field as keyof Profile] !== value);
    const unchanged = unsent.length === edits.length && JSON.stringify(member) === JSON.stringify(documents.member);
    return unchanged ? {} : { documents: { member, profileEdits: Object.fromEntries(unsent) } };
  };

export async function pullProfile(replica: Replica, api: ApiClient): Promise<void> {
  await replica.apply(takeMember(await api<MemberProfile>('/profile'), {}));
}

/** A field that the server refuses stays unsent, and holds back no other. */
export async function pushProfile(replica: Replica, api: ApiClient, edits: Partial<Profile>): Promise<void> {
  const fields = Object.entries(edits);
  if (fields.length === 0) return;
  try {
    await replica.apply(takeMember(await api<MemberProfile>('/profile', { method: 'PUT', body: edits }), edits));
  } catch (error) {
    if (!(error instanceof ApiError) || error.code !== 'invalid_input') throw error;
    if (fields.length === 1) return;
    for (const [field, value] of fields) await pushProfile(replica, api, { [field]: value });
  }
}
