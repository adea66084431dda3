/** A note in AsyncStorage of what each account on this phone has not sent: ids and steps, never answers. */
import { preferenceNames, removePreference, writePreference } from '@/platform/preferences';
import { currentStreak, monthOf, type LocalDate } from '@/rules';
import { queuedRows } from '@/sync/push';
import type { Snapshot } from '@/replica/snapshot';

import { updateAppMeta } from './appMeta';

const PREFIX = 'outbox:';

export async function noteOutbox(userId: string, snapshot: Snapshot, failures: number): Promise<void> {
  const { draft } = snapshot.documents;
  await writePreference(PREFIX + userId, {
    draft: draft && { id: draft.id, step: draft.step },
    ids: queuedRows(snapshot).map((row) => row.body.id),
    failures,
  });
}

export function noteStreak({ records: { checks } }: Snapshot, today: LocalDate): Promise<void> {
  const latest = checks.at(-1);
  return updateAppMeta({
    streak: currentStreak(checks, today),
    lastCheckMonth: latest ? monthOf(latest.localDate) : null,
  });
}

export const forgetOutbox = (userId: string): Promise<void> => removePreference(PREFIX + userId);

/** The accounts that have a database on this phone. */
export async function accountsOnPhone(): Promise<string[]> {
  const names = await preferenceNames();
  return names.filter((name) => name.startsWith(PREFIX)).map((name) => name.slice(PREFIX.length));
}
