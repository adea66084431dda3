import { LIMITS, type UsernameAvailability } from '../../src/rules';
import { randomDigits } from '../auth/secrets';
import { isUniqueViolation } from '../db/engine';
import type { Database } from '../db/tables';
import { Refusal } from '../http/errors';
import { noteChange } from '../sync/changes';

const SUGGESTIONS = 3;
const SUFFIX_DIGITS = [2, 2, 2, 3, 3, 3, 4, 4, 5, 6];

/** What the database keeps unique. */
export function usernameKey(username: string): string {
  return username.toLowerCase();
}

export function generatedUsername(): string {
  return `member_${randomDigits(7)}`;
}

/** Her own name counts as available to her, in any case. */
export async function availability(db: Database, memberId: string, username: string): Promise<UsernameAvailability> {
  const alternatives = SUFFIX_DIGITS.map(
    (digits) => username.slice(0, LIMITS.username.max - digits) + randomDigits(digits),
  );
  const rows = await db
    .selectFrom('members')
    .select('username_key')
    .where('username_key', 'in', [username, ...alternatives].map(usernameKey))
    .where('id', '!=', memberId)
    .execute();
  const isFree = (name: string): boolean => !rows.some((row) => row.username_key === usernameKey(name));
  if (isFree(username)) return { available: true, suggestions: [] };
  return { available: false, suggestions: [...new Set(alternatives)].filter(isFree).slice(0, SUGGESTIONS) };
}

export async function rename(db: Database, memberId: string, username: string): Promise<void> {
  try {
    await db
      .updateTable('members')
      .set({ username, username_key: usernameKey(username) })
      .where('id', '=', memberId)
      .execute();
  } catch (error) {
    throw isUniqueViolation(error) ? new Refusal('name_taken', 'Name taken') : error;
  }
  await noteChange(db, memberId);
}
