import type { PointEntry } from '@/rules';
import type { Edit } from '@/replica/replica';

import { memberLink } from './member';
import { isPreviewing, previewEnded } from './preview';
import { requestSync } from './syncing';

/** Saves on the phone, then uploads when it can. Resolves to the points earned; rejects if nothing was saved. */
export async function saveEdit(edit: Edit): Promise<PointEntry[]> {
  if (isPreviewing()) await previewEnded();
  const { write = [] } = await memberLink().replica.apply(edit);
  requestSync();
  return write.flatMap(({ body }) => ('source' in body ? [body] : []));
}
