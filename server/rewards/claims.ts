/** Redemptions as the back office sees them. Of the member, it learns the username alone. */
import type { Claim } from '../../src/rules';
import type { Database } from '../db/tables';
import { tidyClaimCode } from './claimCode';
import { toRedemption } from './redemptions';

interface ClaimFilter extends Partial<Pick<Claim, 'id' | 'status' | 'claimCode'>> {
  /** A claim's `placeOf`. */
  after?: string;
}

/** Where a claim stands in the list. It still says so once that claim has been closed or deleted. */
export const placeOf = ({ createdAt, id }: Claim): string => `${createdAt}_${id}`;
export const PLACE_SHAPE = /^[\d:.TZ-]{24}_[\da-f-]{36}$/;

/** Oldest first. */
export async function listClaims(db: Database, filter: ClaimFilter, limit: number): Promise<Claim[]> {
  const { id, status, claimCode, after = '' } = filter;
  const [afterTime = '', afterId = ''] = after.split('_');
  const rows = await db
    .selectFrom('redemptions')
    .selectAll()
    .select((row) =>
      row.selectFrom('members').select('username').whereRef('members.id', '=', 'member_id').as('username'),
    )
    .where((row) => row.and({ id, status, claim_code: claimCode && tidyClaimCode(claimCode) }))
    .where((row) => row(row.refTuple('created_at', 'id'), '>', row.tuple(afterTime, afterId)))
    .orderBy('created_at')
    .orderBy('id')
    .limit(limit)
    .$narrowType<{ username: string }>()
    .execute();
  return rows.map((row) => ({ ...toRedemption(row), username: row.username }));
}
