/** What is known of accounts that are gone: deleted by their member, or lost to a restore. */
import type { Instant } from '../../src/rules';
import { digest } from '../auth/secrets';
import { clearThrottle } from '../auth/throttle';
import type { Database } from '../db/tables';
import { noteEvent } from './log';

/** `joinedAt` is null for a deletion. */
export async function rememberFormer(trx: Database, memberId: string, joinedAt: Instant | null): Promise<void> {
  await trx
    .insertInto('former_members')
    .values({ id_hash: digest(memberId), joined_at: joinedAt })
    .onConflict((conflict) => conflict.column('id_hash').doUpdateSet({ joined_at: joinedAt }))
    .execute();
}

/** Resolves to whether the account was there. */
export async function deleteMember(trx: Database, memberId: string): Promise<boolean> {
  // Every table with a member's id cascades from this row. The other two know her by address.
  const deleted = await trx.deleteFrom('members').where('id', '=', memberId).returning('email').executeTakeFirst();
  await rememberFormer(trx, memberId, null);
  if (!deleted) return false;
  await trx.deleteFrom('challenges').where('email', '=', deleted.email).execute();
  await clearThrottle(trx, deleted.email);
  return true;
}

export async function wasDeleted(db: Database, memberId: string): Promise<boolean> {
  const former = await db
    .selectFrom('former_members')
    .select('joined_at')
    .where('id_hash', '=', digest(memberId))
    .executeTakeFirst();
  return former?.joined_at === null;
}

/** Dates her account from the one that a restore lost, once, so that the checks that she moves over are paid again. */
export async function inherit(trx: Database, memberId: string, lostId: string): Promise<void> {
  const lost = await trx
    .deleteFrom('former_members')
    .where('id_hash', '=', digest(lostId))
    .where('joined_at', 'is not', null)
    .returning('joined_at')
    .executeTakeFirst();
  const at = lost?.joined_at;
  if (!at) return;
  await trx
    .updateTable('members')
    .set({ created_at: at })
    .where('id', '=', memberId)
    .where('created_at', '>', at)
    .execute();
  await noteEvent(trx, { member_id: memberId, event: 'joined', at });
}
