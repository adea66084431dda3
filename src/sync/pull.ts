import { ApiError, hasFailed, type ApiClient } from '@/api/client';
import type { RecordRow } from '@/db/records';
import { notingUntoldAwards } from '@/replica/awards';
import { keyOf, rowOf } from '@/replica/recordKinds';
import type { Edit, Replica } from '@/replica/replica';
import { pendingRowOf, type Snapshot } from '@/replica/snapshot';
import { DATA_FORMAT, RECORD_KINDS, type MemberProfile, type PullAnswer } from '@/rules';

import { requeueProfile, takeMember, type Unsent } from './profile';

/** A server of an older format leaves out what it does not know, and format 1 does not name itself. */
export type Page = Partial<PullAnswer> & Pick<PullAnswer, 'cursor' | 'more'>;

const fetchPage = (api: ApiClient, cursor: string | null): Promise<Page> =>
  api(cursor === null ? '/sync' : `/sync?since=${encodeURIComponent(cursor)}`);

/** An unsent edit of a day stays; the server merges it and sends the result. Those in `sent` it has merged already. */
function rowsOf(page: Page, snapshot: Snapshot, sent: RecordRow[] = []): RecordRow[] {
  const merged = new Set(sent.map(({ key }) => key));
  const yields = ({ kind, key, body }: RecordRow): boolean =>
    kind === 'cycleLogs' && pendingRowOf(snapshot, kind as RecordRow['kind'], body) !== undefined && !merged.has(key);
  return RECORD_KINDS.flatMap((kind) => (page[kind] ?? []).map((record) => rowOf(kind, record, 'synced'))).filter(
    (row) => !yields(row),
  );
}

export const takePage = (
  page: Page,
  memberWhenAsked: MemberProfile | null,
  sent?: RecordRow[],
  sentProfile?: Unsent,
): Edit =>
  notingUntoldAwards((snapshot, stamps) => {
    const held = snapshot.documents;
    const position = {
      cursor: page.cursor,
      changeMark: page.mark ?? '',
      serverFormat: page.format ?? 1,
      pulledFormat: Math.min(held.cursor === null ? DATA_FORMAT : held.pulledFormat, page.format ?? 1),
    };
    const hasMoved = Object.entries(position).some(([name, value]) => held[name as keyof typeof position] !== value);
    return {
      write: rowsOf(page, snapshot, sent),
      documents: {
        ...(hasMoved && position),
        ...(page.profile && takeMember(page.profile, memberWhenAsked, sentProfile)(snapshot, stamps).documents),
      },
    };
  });

/** A server restored from a backup has forgotten records that this phone holds, so all go up again. */
export const startOver: Edit = (snapshot) => ({
  write: RECORD_KINDS.filter((kind) => kind !== 'pointEntries').flatMap((kind) =>
    snapshot.records[kind].map((record) => rowOf(kind, record, 'pending')),
  ),
  remove: snapshot.records.pointEntries.map((entry) => ({ kind: 'pointEntries', key: keyOf('pointEntries', entry) })),
  documents: { cursor: null, ...requeueProfile(snapshot) },
});

/** Resolves to the last page. */
export async function pullRecords(replica: Replica, api: ApiClient): Promise<Page> {
  for (;;) {
    const { cursor, member } = replica.snapshot().documents;
    try {
      const page = await fetchPage(api, cursor);
      await replica.apply(takePage(page, member));
      if (!page.more) return page;
      if (page.cursor === cursor) throw new ApiError('server_error');
    } catch (error) {
      if (cursor === null || !hasFailed(error, 'conflict')) throw error;
      await replica.apply(startOver);
    }
  }
}

/**
 * An earlier version of the app passed over the kinds that it did not know, so an upgraded one reads all again. Her
 * cursor stays where it is meanwhile, since only it can show that the server has lost something.
 */
export async function pullAgainAfterUpgrade(replica: Replica, api: ApiClient): Promise<void> {
  if (replica.snapshot().documents.pulledFormat === DATA_FORMAT) return;
  for (let page: Page | undefined; page?.more !== false;) {
    const next: Page = await fetchPage(api, page?.cursor ?? null);
    await replica.apply((snapshot) => {
      const held = new Set(
        RECORD_KINDS.flatMap((kind) => snapshot.records[kind].map((record) => kind + keyOf(kind, record))),
      );
      return {
        write: rowsOf(next, snapshot).filter(({ kind, key }) => !held.has(kind + key)),
        documents: next.more ? {} : { pulledFormat: DATA_FORMAT },
      };
    });
    page = next;
  }
}
