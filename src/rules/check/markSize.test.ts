import { readSize } from '..';

test.each([
  ['12', 12],
  ['12 mm', 12],
  [' 12MM ', 12],
  ['12\u00a0mm.', 12],
  ['1,5 cm', 15],
  ['1.5cm', 15],
  ['.5 cm', 5],
  ['2 Centimetres', 20],
  ['7.5 mm', 8],
  ['1 inch', 25],
  ['150', 150],
  ['', null],
  ['  ', null],
])('"%s" is %s mm', (text, sizeMm) => expect(readSize(text)).toEqual({ sizeMm }));

test.each([
  ['1.5', 'needsUnit'],
  ['1,5', 'needsUnit'],
  ['0', 'outOfRange'],
  ['151', 'outOfRange'],
  ['16 cm', 'outOfRange'],
  ['-3', 'unreadable'],
  ['1,500 mm', 'unreadable'],
  ['10-12 mm', 'unreadable'],
  ['12 m', 'unreadable'],
  ['1e2', 'unreadable'],
  ['a pea', 'unreadable'],
])('"%s" is refused as %s', (text, fault) => expect(readSize(text)).toEqual({ fault }));
