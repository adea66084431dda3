import { create } from 'zustand';

import { ApiError, type ApiClient } from '@/api/client';
import type { Digest, HealthHistory, Profile } from '@/rules';
import type { Replica } from '@/replica/replica';
import { EMPTY_SNAPSHOT, type Snapshot } from '@/replica/snapshot';

/** Her database and her token travel together, so that one account's records never go up as another's. */
export interface MemberLink {
  userId: string;
  replica: Replica;
  api: ApiClient;
}

/** The signed-in member's data, and empty while nobody is signed in. With a digest, it is only a `Preview`. */
export const useMember = create<Snapshot & { digest?: Digest }>(() => EMPTY_SNAPSHOT);

export const useHistory = (): HealthHistory => useMember((snapshot) => snapshot.history);
export const useProfile = (): Profile => useMember((snapshot) => snapshot.history.profile);

let link: MemberLink | null = null;

export function setMemberLink(next: MemberLink | null): void {
  link = next;
  useMember.setState(next?.replica.snapshot() ?? EMPTY_SNAPSHOT, true);
}

export const currentLink = (): MemberLink | null => link;

export function memberLink(): MemberLink {
  if (!link) throw new ApiError('unauthorized');
  return link;
}
