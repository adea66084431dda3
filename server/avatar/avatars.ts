import { digest } from '../auth/secrets';
import type { Database } from '../db/tables';
import { noteChange } from '../sync/changes';

export function avatarUri(version: string): string {
  return `/api/avatar?v=${version}`;
}

/** Replaces her picture, and gives its new address. */
export async function saveAvatar(db: Database, memberId: string, jpeg: Buffer): Promise<string> {
  const picture = { version: digest(jpeg).slice(0, 16), jpeg };
  await db
    .insertInto('avatars')
    .values({ member_id: memberId, ...picture })
    .onConflict((conflict) => conflict.column('member_id').doUpdateSet(picture))
    .execute();
  await noteChange(db, memberId);
  return avatarUri(picture.version);
}

export async function readAvatar(db: Database, memberId: string): Promise<Buffer | undefined> {
  return (await db.selectFrom('avatars').select('jpeg').where('member_id', '=', memberId).executeTakeFirst())?.jpeg;
}

export async function removeAvatar(db: Database, memberId: string): Promise<void> {
  await db.deleteFrom('avatars').where('member_id', '=', memberId).execute();
  await noteChange(db, memberId);
}
