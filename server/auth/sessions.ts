import { millisecondsInDay } from 'date-fns/constants';

import type { AuthAnswer, Instant } from '../../src/rules';
import type { Context } from '../context';
import type { Database, Tables } from '../db/tables';
import { signedOut } from '../http/errors';
import { digest, newToken } from './secrets';

/** A session ends this long after its last use. */
const SESSION_DAYS = 400;

/** What most calls need of a member's row. */
export const MEMBER_COLUMNS = ['id', 'created_at', 'seq', 'streak'] as const;
export type Member = Pick<Tables['members'], (typeof MEMBER_COLUMNS)[number]>;

function expiry(now: Date): Instant {
  return new Date(now.getTime() + SESSION_DAYS * millisecondsInDay).toISOString();
}

export async function startSession(db: Database, memberId: string, now: Date): Promise<AuthAnswer> {
  const token = newToken();
  await db
    .insertInto('sessions')
    .values({ token_hash: digest(token), member_id: memberId, expires_at: expiry(now) })
    .execute();
  return { token, verified: true, userId: memberId };
}

/** Nothing is cached, so a revoked token fails at once in every process. */
export async function memberOfToken({ db, now }: Context, token: string): Promise<Member> {
  const tokenHash = digest(token);
  const session = await db
    .selectFrom('sessions')
    .innerJoin('members', 'id', 'member_id')
    .select([...MEMBER_COLUMNS, 'expires_at'])
    .where('token_hash', '=', tokenHash)
    .executeTakeFirst();
  const daysLeft = session ? (Date.parse(session.expires_at) - now().getTime()) / millisecondsInDay : 0;
  if (!session || daysLeft <= 0) throw signedOut();

  // At most one write a day.
  if (daysLeft < SESSION_DAYS - 1) {
    await db
      .updateTable('sessions')
      .set({ expires_at: expiry(now()) })
      .where('token_hash', '=', tokenHash)
      .execute();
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
