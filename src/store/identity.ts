import { useMember } from './member';

export const useUsername = (): string => useMember(({ documents }) => documents.member?.username ?? '');

/** Her picture as base64. A change that is not sent yet shows at once. */
export const usePicture = (): string | null =>
  useMember(({ documents }) => (documents.pictureEdit ?? documents.picture)?.jpeg ?? null);
