/** A note in AsyncStorage of what each account on this phone has not sent: ids and steps, never answers. */
import { preferenceNames, readPreference, removePreference, writePreference } from '@/platform/preferences';
import { currentStreak, monthOf, type LocalDate } from '@/rules';
import { queuedRows } from '@/sync/push';
import { unsentWork } from '@/sync/synchronize';
import type { Snapshot } from '@/replica/snapshot';

import { updateAppMeta } from './appMeta';

const PREFIX = 'outbox:';

interface Outbox {
  draft: { id: string; step: string } | null;
  ids: string[];
  /** Also counts what has no id, such as a profile edit. Version 0.1 did not write it. */
  hasUnsent?: boolean;
}

const hasUnsent = (snapshot: Snapshot): boolean => Object.keys(unsentWork(snapshot)).length > 0;

export async function noteOutbox(userId: string, snapshot: Snapshot, before: Snapshot): Promise<void> {
  const { draft } = snapshot.documents;
  const isSameQueue = draft?.step === before.documents.draft?.step && snapshot.pending === before.pending;
  if (isSameQueue && hasUnsent(snapshot) === hasUnsent(before)) return;
  await writePreference(PREFIX + userId, {
    draft: draft && { id: draft.id, step: draft.step },
    ids: queuedRows(snapshot).map((row) => row.body.id),
    hasUnsent: hasUnsent(snapshot),
  } satisfies Outbox);
}

/** Whether her database last held anything that the server did not. Null when there is no note. */
export async function notedUnsentWork(userId: string): Promise<boolean | null> {
  const note = await readPreference<Outbox>(PREFIX + userId).catch(() => null);
  return note && (note.hasUnsent ?? (note.draft !== null || note.ids.length > 0));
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
