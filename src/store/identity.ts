import type { UsernameAvailability } from '@/rules';
import { setupStepsLeft, type SetupStep } from '@/rules/setup';
import { syncPicture } from '@/sync/avatar';
import { pushUsername } from '@/sync/profile';

import { memberLink, useMember, useProfile } from './member';

export const useUsername = (): string => useMember(({ documents }) => documents.member?.username ?? '');

export const useSetupStepsLeft = (): SetupStep[] => setupStepsLeft(useUsername(), useProfile());

/** Her picture as base64. A change that is not sent yet shows at once. */
export const usePicture = (): string | null =>
  useMember(({ documents }) => (documents.pictureEdit ?? documents.picture)?.jpeg ?? null);

export const checkUsername = (username: string): Promise<UsernameAvailability> =>
  memberLink().api(`/username/availability?username=${encodeURIComponent(username)}`);

export async function rename(username: string): Promise<void> {
  const { replica, api } = memberLink();
  await pushUsername(replica, api, username);
}

/** Resolves once an unsent picture has been tried, whether or not it got through. */
export async function sendPicture(): Promise<void> {
  const { replica, api } = memberLink();
  await syncPicture(replica, api);
}
