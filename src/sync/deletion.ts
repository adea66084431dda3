/** A deleted account and an ended session give the same 401, so the phone notes that she asked for the first. */
import { mayStillArrive, type ApiClient } from '@/api/client';

import type { Edit, Replica } from '@/replica/replica';

export async function requestDeletion(replica: Replica, api: ApiClient): Promise<void> {
  // A full disk must not keep her from deleting her account.
  await replica.apply((_, stamps) => ({ documents: { deletionAskedAt: stamps.now() } })).catch(() => undefined);
  await api('/account', { method: 'DELETE' });
}

/** For when her account has just answered, and so still exists. */
export const forgetFailedDeletion: Edit = ({ documents: { deletionAskedAt } }, stamps) =>
  deletionAskedAt && !mayStillArrive(deletionAskedAt, stamps.now()) ? { documents: { deletionAskedAt: null } } : {};
