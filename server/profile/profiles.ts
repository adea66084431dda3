import {
  awardKey,
  completePatch,
  datesBeforeBirth,
  LIMITS,
  mergeProfile,
  missingProfileFields,
  sectionAwards,
  type MemberProfile,
  type Profile,
} from '../../src/rules';
import { avatarUri } from '../avatar/avatars';
import type { Context } from '../context';
import { utcDateOf } from '../dates';
import type { Database } from '../db/tables';
import { Refusal, signedOut } from '../http/errors';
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

/** What no field can be refused for alone. A stored fault holds back only a patch that touches it. */
function checkWhole(profile: Profile, patch: Partial<Profile>): void {
  const inUse = profile.periodStatus === 'periods' ? 'lastPeriodStart' : 'periodStatusSince';
  const early = datesBeforeBirth(profile).find((field) => field in patch || (field === inUse && 'birthYear' in patch));
  if (early) throw new Refusal('invalid_input', `${early} may not be before birthYear.`);
  for (const list of ['statedStarts', 'statusSpans'] as const) {
    if ((profile[list]?.length ?? 0) > LIMITS.statements) {
      throw new Refusal('invalid_input', `${list} is too long: at most ${LIMITS.statements}.`);
    }
  }
}

/** Changes the given fields, and pays for each section that is complete for the first time. */
export async function patchProfile(context: Context, memberId: string, patch: Partial<Profile>): Promise<void> {
  await withJournal(context, memberId, async (journal, trx) => {
    const row = await trx.selectFrom('members').select('profile').where('id', '=', memberId).executeTakeFirstOrThrow();
    const stored: Profile = JSON.parse(row.profile);
    const profile = mergeProfile(stored, completePatch(stored, patch, utcDateOf(context.now())));
    checkWhole(profile, patch);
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
