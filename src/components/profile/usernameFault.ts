import { t } from '@/i18n';
import { LIMITS } from '@/rules';
import { usernameSchema } from '@/rules/schemas';

const isValid = (name: string): boolean => usernameSchema.isValidSync(name);
/** Tried between two letters, since the schema trims a name and wants three characters. */
const isAllowed = (character: string): boolean => isValid(`a${character}a`);

/** A character that cannot be seen, or that only marks another, is named in words. */
function characterInWords(character: string): string {
  if (/\s/.test(character)) return t('profile.username.aSpace');
  return /[\p{C}\p{M}]/u.test(character) ? t('profile.username.aHiddenCharacter') : `“${character}”`;
}

/** Why the schema refuses this name, naming the first character that it refuses. */
export function usernameFault(name: string): string | undefined {
  if (isValid(name)) return undefined;
  const refused = [...new Set(name.trim().normalize())].find((character) => !isAllowed(character));
  if (refused) return t('profile.username.refusedCharacter', { character: characterInWords(refused) });
  return t('profile.username.wrongLength', LIMITS.username);
}

/** Too short, with nothing else wrong. */
export const isUnfinished = (name: string): boolean => name.length < LIMITS.username.min && [...name].every(isAllowed);
