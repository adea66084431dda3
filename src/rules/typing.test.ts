import fc from 'fast-check';

import { codeSchema, dayLogSchema, emailSchema, passwordSchema, profileSchema } from './schemas';
import { asciiDigits, countCharacters, firstCharacters } from './typing';

test('the digits of every numbering system become ASCII', () => {
  const systems = Intl.supportedValuesOf('numberingSystem').filter((name) => name !== 'hanidec');
  expect(systems.length).toBeGreaterThan(60);
  for (const numberingSystem of systems) {
    const typed = (9876543210).toLocaleString('en', { numberingSystem, useGrouping: false });
    expect([numberingSystem, asciiDigits(typed)]).toEqual([numberingSystem, '9876543210']);
  }
  expect(asciiDigits('\u200f١٫٥ ㎝')).toBe('1.5 cm');
});

test.each(['😀', '❤️', '👍🏽', '👩‍👩‍👧‍👦', '👩🏿‍❤️‍💋‍👨🏻', '🇳🇬', '🏴󠁧󠁢󠁳󠁣󠁴󠁿', '1️⃣', 'e\u0301', 'ที่'])('%s is one character', (character) => {
  expect(countCharacters(character.repeat(3))).toBe(3);
  expect(firstCharacters(character.repeat(3), 2)).toBe(character.repeat(2));
  const fits = (count: number): boolean =>
    dayLogSchema.isValidSync({ flow: 'none', symptoms: [], note: character.repeat(count) });
  expect([fits(300), fits(301)]).toEqual([true, false]);
});

test('no text counts as more than its code points, and endless accents do not count as one', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'binary' }), (text) => countCharacters(text) <= [...text].length),
    { seed: 1 },
  );
  expect(countCharacters(`a${'\u0301'.repeat(9000)}`)).toBeGreaterThan(1000);
});

test.each(['۱۲۳۴۵۶', '١٢٣ ٤٥٦', '１２３－４５６', '\u202a123–456\u202c\n'])('%j is the code 123456', (typed) => {
  expect(codeSchema.validateSync(typed)).toBe('123456');
});

test.each([
  ['\u200eAna@Example.com\u200f ', 'ana@example.com'],
  ['ａｎａ＠ｅｘａｍｐｌｅ。ｃｏｍ', 'ana@example.com'],
  ['ana@Bu\u0308cher.example', 'ana@bücher.example'],
  ['ana@उदाहरण.भारत', 'ana@उदाहरण.भारत'],
])('%j is the address %s', (typed, address) => {
  expect(emailSchema.validateSync(typed)).toBe(address);
});

test.each(['ana', 'ana@example', 'ana@exa mple.com', 'ana@example..com', 'a@b.com, c@d.com', 'ana@😀.com'])(
  '%j is no address',
  (typed) => expect(() => emailSchema.validateSync(typed)).toThrow('invalid_email'),
);

test('four emoji are not a password of eight characters', () => {
  expect(() => passwordSchema.validateSync('😀'.repeat(4))).toThrow('too_short');
  expect(passwordSchema.isValidSync('😀'.repeat(128))).toBe(true);
});

test('a year of another calendar is not taken for a child’s', () => {
  const check = (birthYear: number) => () =>
    profileSchema('2027-01-06').validateSync({ birthYear }, { abortEarly: false });
  expect(check(2528)).toThrow('too_big');
  expect(check(1364)).toThrow('too_small');
  expect(check(2015)).toThrow('not_adult');
});
