const WORDS = /[A-Z]+(?![a-z])|[A-Z]?[a-z]+/g;

/** "AC" for ana_check or AnaCheck. A name with no letters gives its first character. */
export function initialsOf(username: string): string {
  const words = username.match(WORDS) ?? username.match(/\w/) ?? [];
  return words
    .slice(0, 2)
    .map((word) => word.charAt(0).toUpperCase())
    .join('');
}
