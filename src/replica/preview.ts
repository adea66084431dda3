/** What a launch shows while her records are still on the disk. */
import { readDigest } from '@/db/digest';
import type { Documents } from '@/db/documents';
import type { Sql } from '@/db/sql';
import { digestOf, digestOn, RECORD_KINDS, type Digest, type LocalDate } from '@/rules';

import { makeSnapshot, type Snapshot } from './snapshot';

/** Her documents and her digest. Its records throw when read, so that none is ever taken to be absent. */
export interface Preview extends Snapshot {
  digest: Digest;
}

function refuse(): never {
  throw new Error('Her records are not loaded yet. Put what reads them inside WithHistory.');
}

const UNREAD = Object.fromEntries(RECORD_KINDS.map((kind) => [kind, { get: refuse, enumerable: false }]));
const unread = <Lists>(lists: Lists): Lists => Object.defineProperties(lists, UNREAD);

export async function readPreview(
  sql: Sql,
  documents: Promise<Documents>,
  appVersion: string,
  today: LocalDate,
): Promise<Preview | null> {
  const [stored, saved] = await Promise.all([readDigest(sql, appVersion), documents]);
  const digest = stored && digestOn(stored, today);
  if (!digest) return null;
  const snapshot = makeSnapshot({}, [], saved);
  return { ...snapshot, records: unread(snapshot.records), history: unread(snapshot.history), digest };
}

/** A phone that has only part of her history keeps none. Nor may a fault in the rules cost her a save. */
export function digestToKeep({ history, documents }: Snapshot, today: LocalDate): Digest | null {
  try {
    return documents.restored ? digestOf(history, documents.draft, documents.sightingDraft, today) : null;
  } catch {
    return null;
  }
}
