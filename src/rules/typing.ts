/** What people type, read the same way on the phone and on the server. */

const DIGIT = /\p{Nd}/u;

/** Unicode lays out every script's digits as a run from 0 to 9, and some runs adjoin. */
function valueOf(digit: string): number {
  const code = digit.codePointAt(0) ?? 0;
  let zero = code;
  while (DIGIT.test(String.fromCodePoint(zero - 1))) zero--;
  return (code - zero) % 10;
}

/** Full-width forms made plain, without the invisible marks that pasting brings along. */
export const plainText = (text: string): string => text.normalize('NFKC').replace(/\p{Cf}/gu, '');

/** Plain text in which every script's digits, and the Arabic decimal point, are ASCII. */
export function asciiDigits(text: string): string {
  return plainText(text)
    .replace(/[^ -~]/gu, (other) => (DIGIT.test(other) ? String(valueOf(other)) : other))
    .replace(/\u066b/g, '.');
}

/**
 * A flag, or a code point with what attaches to it: accents, skin tones, tags and joined emoji. Hermes has no
 * `Intl.Segmenter`. The attachments are bounded, so that a limit on characters is a limit on size too.
 */
const CHARACTER =
  /[\u{1f1e6}-\u{1f1ff}]{2}|\r\n|[^](?:\u200d[\u2190-\u2bff\u{1f300}-\u{1faff}]|[\p{M}\u200c\u200d\u{1f3fb}-\u{1f3ff}\u{e0020}-\u{e007f}]){0,8}/gu;

/** Characters as she sees them: an emoji or an accented letter is one. */
export const countCharacters = (text: string): number => text.match(CHARACTER)?.length ?? 0;

export const fitsIn = (text: string, most: number): boolean => text.length <= most || countCharacters(text) <= most;

/** For a field that stops at its limit. A text input's own `maxLength` counts an emoji as several, and can split one. */
export const firstCharacters = (text: string, most: number): string =>
  (text.match(CHARACTER) ?? []).slice(0, most).join('');
