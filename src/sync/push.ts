import type { ApiClient } from '@/api/client';
import type { RecordRow } from '@/db/records';
import { RECORD_KINDS, type PushAnswer, type RecordKind } from '@/rules';

import { rowOf } from '@/replica/recordKinds';
import type { Edit, Replica } from '@/replica/replica';
import { pendingRowOf, type Snapshot } from '@/replica/snapshot';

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

const takeAnswer =
  (batch: RecordRow[], answer: PushAnswer): Edit =>
  (snapshot) => {
    const write = batch.flatMap((row): RecordRow[] => {
      const held: readonly RecordRow['body'][] = snapshot.records[row.kind];
      if (!held.includes(row.body)) return [];

      const refusal = answer.rejected.find(({ id }) => id === row.body.id)?.error;
      if (refusal) return [{ ...row, refusal }];
      // A claim stays pending until the pull brings the server's own entry, with the server's amount.
      const isSettled = row.kind !== 'pointEntries' && answer.accepted.includes(row.body.id);
      return isSettled ? [{ ...row, syncState: 'synced' }] : [];
    });
    return { write };
  };

export async function pushRecords(replica: Replica, api: ApiClient, rows: RecordRow[]): Promise<void> {
  for (let start = 0; start < rows.length; start += BATCH_SIZE) {
    const batch = rows.slice(start, start + BATCH_SIZE);
    const body: Partial<Record<RecordKind, RecordRow['body'][]>> = {};
    for (const row of batch) (body[row.kind] ??= []).push(row.body);
    await replica.apply(takeAnswer(batch, await api<PushAnswer>('/sync', { method: 'POST', body })));
  }
}
