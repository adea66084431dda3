import { asciiDigits } from '../../src/rules';
import { randomText } from '../auth/secrets';

/** No 0, O, 1, I or L, since the code is read aloud and copied by hand. */
const CLAIM_ALPHABET = 'ABCDEFGHJKMNPQRSTUVWXYZ23456789';

/** A code as it is stored, from one typed in any case and with any spaces or dashes. */
export function tidyClaimCode(typed: string): string {
  const bare = asciiDigits(typed)
    .toUpperCase()
    .replace(/[^\p{L}\p{N}]/gu, '');
  return `${bare.slice(0, 5)}-${bare.slice(5)}`;
}

export const newClaimCode = (): string => tidyClaimCode(randomText(CLAIM_ALPHABET, 10));
