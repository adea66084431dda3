import { addDays } from 'date-fns/addDays';

import type { AuthAnswer } from '../../src/rules';
import type { Context } from '../context';
import type { Database, Tables } from '../db/tables';
import { signedOut } from '../http/errors';
import { digest, newToken } from './secrets';

/** A session ends this long after its last use. */
const SESSION_DAYS = 400;

/** What most calls need of a member's row. */
export const MEMBER_COLUMNS = ['id', 'created_at', 'seq', 'streak'] as const;
export type Member = Pick<Tables['members'], (typeof MEMBER_COLUMNS)[number]>;

export async function startSession(db: Database, memberId: string, now: Date): Promise<AuthAnswer> {
  const token = newToken();
  await db
    .insertInto('sessions')
    .values({ token_hash: digest(token), member_id: memberId, expires_at: addDays(now, SESSION_DAYS).toISOString() })
    .execute();
  return { token, verified: true, userId: memberId };
}

export async function memberOfToken({ db, now }: Context, token: string): Promise<Member> {
  const tokenHash = digest(token);
  const session = await db
    .selectFrom('sessions')
    .innerJoin('members', 'members.id', 'sessions.member_id')
    .select([...MEMBER_COLUMNS, 'expires_at'])
    .where('token_hash', '=', tokenHash)
    .executeTakeFirst();
  if (!session || session.expires_at <= now().toISOString()) throw signedOut();

  // At most one write a day.
  if (session.expires_at < addDays(now(), SESSION_DAYS - 1).toISOString()) {
    const expiresAt = addDays(now(), SESSION_DAYS).toISOString();
    await db.updateTable('sessions').set({ expires_at: expiresAt }).where('token_hash', '=', tokenHash).execute();
  }
  return session;
}

export async function revokeToken(db: Database, token: string): Promise<void> {
  for (const table of ['sessions', 'challenge_tokens'] as const) {
    const { numDeletedRows } = await db.deleteFrom(table).where('token_hash', '=', digest(token)).executeTakeFirst();
    if (numDeletedRows > 0) return;
  }
  throw signedOut();
}
