import { changeAccount, noteEvent } from '../account/log';
import type { Context } from '../context';
import type { Database } from '../db/tables';
import { Refusal, signedOut } from '../http/errors';
import { digest, hashPassword, passwordMatches } from './secrets';
import { clearThrottle, throttle } from './throttle';

/** What follows a new password, under her row's lock: its time is logged, and her sessions end but for `keptToken`. */
export async function concludePasswordChange(
  trx: Database,
  memberId: string,
  now: Date,
  keptToken = '',
): Promise<void> {
  const before = await trx
    .selectFrom('members')
    .select('password_changed_at')
    .where('id', '=', memberId)
    .executeTakeFirstOrThrow();
  // A restore compares these times, so each is later than the last whatever the clock does.
  const at = new Date(Math.max(now.getTime(), new Date(before.password_changed_at ?? 0).getTime() + 1)).toISOString();
  await trx.updateTable('members').set({ password_changed_at: at }).where('id', '=', memberId).execute();
  await noteEvent(trx, { member_id: memberId, event: 'password', at });
  await trx
    .deleteFrom('sessions')
    .where('member_id', '=', memberId)
    .where('token_hash', '!=', digest(keptToken))
    .execute();
}

export async function changePassword(
  context: Context,
  memberId: string,
  token: string,
  { currentPassword, password }: { currentPassword: string; password: string },
): Promise<void> {
  const member = await context.db
    .selectFrom('members')
    .select(['email', 'password_hash'])
    .where('id', '=', memberId)
    .executeTakeFirst();
  if (!member) throw signedOut();
  await throttle(context, member.email, ['signin']);
  // After a lost reply she repeats the call, and by then the new password is the current one.
  const isHers =
    (await passwordMatches(member.password_hash, currentPassword)) ||
    (await passwordMatches(member.password_hash, password));
  if (!isHers) throw new Refusal('wrong_password', 'currentPassword is not the password.');

  const passwordHash = await hashPassword(password);
  await changeAccount(context, async (trx) => {
    const { numUpdatedRows } = await trx
      .updateTable('members')
      .set({ password_hash: passwordHash })
      .where('id', '=', memberId)
      .where('password_hash', '=', member.password_hash)
      .executeTakeFirst();
    if (numUpdatedRows === 0n) throw new Refusal('conflict', 'The password changed in the meantime.');
    await concludePasswordChange(trx, memberId, context.now(), token);
    await clearThrottle(trx, member.email, 'signin');
  });
}
