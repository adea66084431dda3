import { awardKey, missingProfileFields, sectionAwards, type MemberProfile, type Profile } from '../../src/rules';
import { avatarUri } from '../avatar/avatars';
import type { Context } from '../context';
import { utcDateOf } from '../dates';
import type { Database } from '../db/tables';
import { signedOut } from '../http/errors';
import { withJournal } from '../sync/journal';

export async function readProfile(db: Database, memberId: string): Promise<MemberProfile> {
  const row = await db
    .selectFrom('members')
    .leftJoin('avatars', 'avatars.member_id', 'members.id')
    .select(['email', 'username', 'profile', 'created_at', 'version'])
    .where('id', '=', memberId)
    .executeTakeFirstOrThrow(signedOut);
  const profile: Profile = JSON.parse(row.profile);
  return {
    ...profile,
    userId: memberId,
    email: row.email,
    createdAt: row.created_at,
    complete: missingProfileFields(profile).length === 0,
    username: row.username,
    avatarUri: row.version && avatarUri(row.version),
  };
}

/** Changes the given fields, and pays for each section that is complete for the first time. */
export async function patchProfile(context: Context, memberId: string, patch: Partial<Profile>): Promise<void> {
  await withJournal(context, memberId, async (journal, trx) => {
    const row = await trx.selectFrom('members').select('profile').where('id', '=', memberId).executeTakeFirstOrThrow();
    const stored: Profile = JSON.parse(row.profile);
    const profile = { ...stored, ...patch };
    // Bleeding after menopause is judged from this date, so a new status never keeps the date of the old one.
    if (profile.periodStatus !== stored.periodStatus && patch.periodStatusSince === undefined) {
      profile.periodStatusSince = utcDateOf(context.now());
    }
    await trx
      .updateTable('members')
      .set({ profile: JSON.stringify(profile) })
      .where('id', '=', memberId)
      .execute();

    const awards = sectionAwards(profile);
    await journal.load({ pointEntries: awards.map(awardKey) });
    for (const award of awards) journal.pay(award);
  });
}
