import { ApiError, type ApiClient } from '@/api/client';
import type { RecordRow } from '@/db/records';
import { DEFAULT_PROFILE, RECORD_KINDS, type PullAnswer } from '@/rules';

import { notingUntoldAwards, settleStreakClaims } from '@/replica/awards';
import { keyOf, rowOf } from '@/replica/recordKinds';
import type { Edit, Replica } from '@/replica/replica';
import { pendingRowOf } from '@/replica/snapshot';

const takePage =
  (page: PullAnswer): Edit =>
  (snapshot) => {
    const write = RECORD_KINDS.flatMap((kind): RecordRow[] =>
      page[kind]
        // An unsent edit of a day stays; the server merges it and sends the result.
        .filter((record) => !(pendingRowOf(snapshot, kind, record) && kind === 'cycleLogs'))
        .map((record) => rowOf(kind, record, 'synced')),
    );
    return page.cursor === snapshot.documents.cursor ? { write } : { write, documents: { cursor: page.cursor } };
  };

/** A server restored from a backup has forgotten records that this phone holds, so all go up again. */
const startOver: Edit = ({ records, history }) => ({
  write: RECORD_KINDS.filter((kind) => kind !== 'pointEntries').flatMap((kind) =>
    records[kind].map((record) => rowOf(kind, record, 'pending')),
  ),
  remove: records.pointEntries.map((entry) => ({ kind: 'pointEntries', key: keyOf('pointEntries', entry) })),
  documents: {
    cursor: null,
    profileEdits: Object.fromEntries(Object.entries(history.profile).filter(([field]) => field in DEFAULT_PROFILE)),
  },
});

export async function pullRecords(replica: Replica, api: ApiClient): Promise<void> {
  for (let more = true; more;) {
    const { cursor } = replica.snapshot().documents;
    try {
      const page = await api<PullAnswer>(cursor === null ? '/sync' : `/sync?since=${encodeURIComponent(cursor)}`);
      await replica.apply(notingUntoldAwards(takePage(page)));
      more = page.more;
    } catch (error) {
      if (cursor === null || !(error instanceof ApiError) || error.code !== 'conflict') throw error;
      await replica.apply(startOver);
    }
  }
  await replica.apply(notingUntoldAwards(settleStreakClaims));
}
