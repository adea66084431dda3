import { randomUUID } from 'node:crypto';

import { DEFAULT_PROFILE, type AuthAnswer } from '../../src/rules';
import { changeAccount, noteEvent } from '../account/log';
import type { Context } from '../context';
import type { Database } from '../db/tables';
import { Refusal, signedOut } from '../http/errors';
import { NO_STREAK } from '../points/checks';
import { generatedUsername, usernameKey } from '../profile/usernames';
import { finishChallenge, recentSignups, resumeChallenge, type Challenge } from './challenges';
import { concludePasswordChange } from './passwords';
import { hashPassword, passwordMatches } from './secrets';
import { startSession } from './sessions';
import { clearThrottle, throttle } from './throttle';

/** Her id, or null when the address already has an account. */
async function createMember(trx: Database, email: string, passwordHash: string, now: Date): Promise<string | null> {
  while (!(await trx.selectFrom('members').select('id').where('email', '=', email).executeTakeFirst())) {
    const username = generatedUsername();
    const created = await trx
      .insertInto('members')
      .values({
        id: randomUUID(),
        email,
        password_hash: passwordHash,
        username,
        username_key: usernameKey(username),
        profile: JSON.stringify(DEFAULT_PROFILE),
        created_at: now.toISOString(),
        seq: 0,
        streak: NO_STREAK,
      })
      .onConflict((conflict) => conflict.doNothing())
      .returning('id')
      .executeTakeFirst();
    if (!created) continue;
    await noteEvent(trx, { member_id: created.id, event: 'joined', at: now.toISOString() });
    return created.id;
  }
  return null;
}

export function completeSignup(context: Context, challenge: Challenge): Promise<AuthAnswer> {
  const { now } = context;
  return changeAccount(context, async (trx) => {
    await finishChallenge(trx, challenge);
    const memberId =
      challenge.password_hash && (await createMember(trx, challenge.email, challenge.password_hash, now()));
    if (!memberId) throw signedOut();
    return startSession(trx, memberId, now());
  });
}

/** The code proves the address, so a reset also completes a sign-up that was never verified. */
export async function completeReset(context: Context, challenge: Challenge, password: string): Promise<void> {
  const { now } = context;
  const passwordHash = await hashPassword(password);
  await changeAccount(context, async (trx) => {
    const member = await trx
      .updateTable('members')
      .set({ password_hash: passwordHash })
      .where('email', '=', challenge.email)
      .returning('id')
      .executeTakeFirst();
    await finishChallenge(trx, challenge);
    if (member) await concludePasswordChange(trx, member.id, now());
    else await createMember(trx, challenge.email, passwordHash, now());
    await clearThrottle(trx, challenge.email, 'signin');
  });
}

/** Null if the password changed while it was being checked: a reset must leave no session behind. */
function signInMember({ db, now }: Context, id: string, passwordHash: string): Promise<AuthAnswer | null> {
  return db.transaction().execute(async (trx) => {
    const { numUpdatedRows } = await trx
      .updateTable('members')
      .set({ password_hash: passwordHash })
      .where('id', '=', id)
      .where('password_hash', '=', passwordHash)
      .executeTakeFirst();
    return numUpdatedRows > 0 ? startSession(trx, id, now()) : null;
  });
}

/**
 * A member's own password comes first, so no sign-up can stand in her way. Any other is tried against the address's
 * sign-ups, at the same cost and with the same answer whether or not it has an account.
 */
async function tryPassword(context: Context, email: string, password: string): Promise<AuthAnswer | null> {
  const { db } = context;
  const member = await db
    .selectFrom('members')
    .select(['id', 'password_hash'])
    .where('email', '=', email)
    .executeTakeFirst();
  if (!member) await hashPassword(password);
  else if (await passwordMatches(member.password_hash, password)) {
    await clearThrottle(db, email, 'signin');
    return signInMember(context, member.id, member.password_hash);
  }

  for (const signup of await recentSignups(db, email)) {
    if (signup.password_hash && (await passwordMatches(signup.password_hash, password))) {
      return resumeChallenge(context, signup);
    }
  }
  return null;
}

export async function signIn(context: Context, email: string, password: string): Promise<AuthAnswer> {
  await throttle(context, email, ['signin']);
  const answer = await tryPassword(context, email, password);
  if (!answer) throw new Refusal('wrong_credentials', 'The e-mail address or the password is wrong.');
  return answer;
}
