/** A deleted account and an ended session give the same 401, so the phone notes that she asked for the first. */
import { millisecondsInHour } from 'date-fns/constants';

import type { ApiClient } from '@/api/client';

import type { Edit, Replica } from './replica';

export async function requestDeletion(replica: Replica, api: ApiClient): Promise<void> {
  // A full disk must not keep her from deleting her account.
  await replica.apply((_, stamps) => ({ documents: { deletionAskedAt: stamps.now() } })).catch(() => undefined);
  await api('/account', { method: 'DELETE' });
}

/** For when her account has just answered: no request is still on its way after an hour. */
export const forgetFailedDeletion: Edit = ({ documents: { deletionAskedAt } }, stamps) =>
  deletionAskedAt && Date.parse(stamps.now()) - Date.parse(deletionAskedAt) > millisecondsInHour
    ? { documents: { deletionAskedAt: null } }
    : {};
