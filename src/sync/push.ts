import type { ApiClient } from '@/api/client';
import type { RecordRow } from '@/db/records';
import { DATA_FORMAT, RECORD_KINDS, type MemberProfile, type PushAnswer, type RecordKind } from '@/rules';
import { rowOf } from '@/replica/recordKinds';
import type { Edit, Replica } from '@/replica/replica';
import { pendingRowOf, type Snapshot } from '@/replica/snapshot';

import { patchBody, type Unsent } from './profile';
import { pullRecords, takePage, type Page } from './pull';

/** Small enough to get through a weak connection within the time limit. */
const BATCH_SIZE = 100;

/** The upload queue. A refused record is offered again, in case the server has changed; a refused claim is not. */
export function queuedRows(snapshot: Snapshot): RecordRow[] {
  if (snapshot.pending.size === 0) return [];
  return RECORD_KINDS.flatMap((kind) =>
    snapshot.records[kind]
      .filter((record) => {
        const pending = pendingRowOf(snapshot, kind, record);
        return pending && !(pending.refusal && kind === 'pointEntries');
      })
      .map((record) => rowOf(kind, record, 'pending')),
  );
}

type Exchange = PushAnswer & { page?: Page };

/** One change, so that a record counts as synced only when her cursor covers it and a restore cannot lose it unseen. */
const takeAnswer =
  (batch: RecordRow[], answer: PushAnswer, page: Page, memberWhenAsked: MemberProfile | null, profile?: Unsent): Edit =>
  (snapshot, stamps) => {
    const settled = batch.flatMap((row): RecordRow[] => {
      const held: readonly RecordRow['body'][] = snapshot.records[row.kind];
      if (page.more || !held.includes(row.body)) return [];

      const refusal = answer.rejected.find(({ id }) => id === row.body.id)?.error;
      if (refusal) return [{ ...row, refusal }];
      // A claim stays pending until a page brings the server's own entry, with the server's amount.
      const isSettled = row.kind !== 'pointEntries' && answer.accepted.includes(row.body.id);
      return isSettled ? [{ ...row, syncState: 'synced' }] : [];
    });
    const accepted = settled.filter(({ refusal }) => !refusal);
    const pulled = takePage(page, memberWhenAsked, accepted, profile)(snapshot, stamps);
    return { ...pulled, write: [...settled, ...(pulled.write ?? [])] };
  };

/**
 * Each request also pulls, and the first carries `profile`. Resolves to the last page, or to null if there is nothing to
 * send or the server turns out to be older.
 */
export async function pushRecords(
  replica: Replica,
  api: ApiClient,
  rows: RecordRow[],
  profile?: Unsent,
): Promise<Page | null> {
  let last: Page | null = null;
  for (let start = 0, edits = profile; edits || start < rows.length; edits = undefined) {
    const batch = rows.slice(start, start + BATCH_SIZE);
    const lists: Partial<Record<RecordKind, RecordRow['body'][]>> = {};
    for (const row of batch) (lists[row.kind] ??= []).push(row.body);
    const { cursor, member } = replica.snapshot().documents;
    const body = {
      ...lists,
      profile: edits && patchBody(replica.snapshot(), edits),
      since: cursor ?? '',
      by: replica.instanceId,
    };
    const { page, ...answer } = await api<Exchange>('/sync', { method: 'POST', body });
    if (page?.format !== DATA_FORMAT) return null;

    await replica.apply(takeAnswer(batch, answer, page, member, edits));
    // A phone that was far behind catches up, and then sends the batch again.
    last = page.more ? await pullRecords(replica, api) : page;
    if (!page.more) start += BATCH_SIZE;
  }
  return last;
}
