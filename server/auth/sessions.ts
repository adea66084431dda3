import { millisecondsInDay } from 'date-fns/constants';

import type { AuthAnswer, Instant } from '../../src/rules';
import type { Context } from '../context';
import { statement } from '../db/prepared';
import type { Database, Tables } from '../db/tables';
import { together } from '../db/together';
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

type Session = Member & Pick<Tables['sessions'], 'token_hash' | 'expires_at'>;

/** Each count up to this is a prepared statement of its own. */
const SESSIONS_AT_ONCE = 16;

async function readSessions(db: Database, tokenHashes: string[]): Promise<Session[]> {
  const select = statement<Session>(
    `select ${MEMBER_COLUMNS.join()}, token_hash, expires_at from sessions join members on id = member_id
     where token_hash in (${tokenHashes.map(() => '?').join()})`,
  );
  return (await select(db, tokenHashes)).rows;
}

/** The trip to the database is most of what a token costs, so requests that arrive together share one. */
export function memberFinder({ db, now }: Context): (token: string) => Promise<Member> {
  const findSessions = together(SESSIONS_AT_ONCE, (tokenHashes: string[]) => readSessions(db, tokenHashes));

  return async (token) => {
    const tokenHash = digest(token);
    const session = (await findSessions(tokenHash)).find((row) => row.token_hash === tokenHash);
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
  };
}

export async function revokeToken(db: Database, token: string): Promise<void> {
  for (const table of ['sessions', 'challenge_tokens'] as const) {
    const { numDeletedRows } = await db.deleteFrom(table).where('token_hash', '=', digest(token)).executeTakeFirst();
    if (numDeletedRows > 0) return;
  }
  throw signedOut();
}
