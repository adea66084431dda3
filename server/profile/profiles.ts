import {
  awardKey,
  completePatch,
  datesBeforeBirth,
  editTime,
  LIMITS,
  mergeProfile,
  missingProfileFields,
  NEVER_EDITED,
  sectionAwards,
  STATUS_FIELDS,
  type EditTimes,
  type MemberProfile,
  type Profile,
} from '../../src/rules';
import { avatarUri } from '../avatar/avatars';
import { utcDateOf } from '../dates';
import type { Database } from '../db/tables';
import { Refusal, signedOut } from '../http/errors';
import { noteChange } from '../sync/changes';
import type { Journal } from '../sync/journal';

type StoredProfile = Profile & Pick<MemberProfile, 'editedAt'>;
export type ProfilePatch = Partial<StoredProfile>;

export async function readProfile(db: Database, memberId: string): Promise<MemberProfile> {
  const row = await db
    .selectFrom('members')
    .leftJoin('avatars', 'avatars.member_id', 'members.id')
    .select(['email', 'username', 'profile', 'created_at', 'version'])
    .where('id', '=', memberId)
    .executeTakeFirstOrThrow(signedOut);
  const profile: Profile = JSON.parse(row.profile);
  return {
    editedAt: {},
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

/** The part of a patch that no later edit has overtaken, and the fields' times after it. Lists merge, so they always count. */
function latestEdits(
  patch: Partial<Profile>,
  stated: EditTimes,
  profile: StoredProfile,
  now: Date,
): { fresh: Partial<Profile>; editedAt: EditTimes } {
  const stored = profile.editedAt ?? {};
  const editedAt = { ...stored };
  const fresh = { ...patch };
  for (const field of Object.keys(patch) as (keyof Profile)[]) {
    if (!stated[field] && JSON.stringify(patch[field]) === JSON.stringify(profile[field])) continue;
    const arrival = editTime(now.toISOString(), stored[field]);
    const time = Date.parse(stated[field] ?? arrival);
    if (Number.isNaN(time)) throw new Refusal('invalid_input', `editedAt.${field} must be a real time.`);
    if (time >= Date.parse(stored[field] ?? NEVER_EDITED)) {
      // A clock that runs ahead must not lock the field against her other phones.
      editedAt[field] = new Date(Math.min(time, Date.parse(arrival))).toISOString();
    } else if (!Array.isArray(patch[field])) delete fresh[field];
  }
  // One time for the three, so that a status wins or loses whole.
  const statusTime = STATUS_FIELDS.flatMap((field) => editedAt[field] ?? [])
    .sort()
    .at(-1);
  if (statusTime) for (const field of STATUS_FIELDS) editedAt[field] = statusTime;
  return { fresh, editedAt };
}

/** Changes the given fields, and pays for each section that is complete for the first time. */
export async function patchProfile(
  journal: Journal,
  trx: Database,
  { editedAt: times = {}, ...patch }: ProfilePatch,
): Promise<void> {
  const memberId = journal.member.id;
  const row = await trx.selectFrom('members').select('profile').where('id', '=', memberId).executeTakeFirstOrThrow();
  const stored: StoredProfile = JSON.parse(row.profile);
  const { fresh, editedAt } = latestEdits(patch, times, stored, journal.now);
  const profile = mergeProfile(stored, completePatch(stored, fresh, utcDateOf(journal.now)));
  checkWhole(profile, fresh);
  await trx
    .updateTable('members')
    .set({ profile: JSON.stringify({ ...profile, editedAt }) })
    .where('id', '=', memberId)
    .execute();
  await noteChange(trx, memberId, journal.upload?.by);

  const awards = sectionAwards(profile);
  await journal.load({ pointEntries: awards.map(awardKey) });
  for (const award of awards) journal.pay(award);
}
