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
  ['1/2 inch', 13],
  ['½ in', 13],
  ['1½ cm', 15],
  ['1 1/4 in.', 32],
  ['half an inch', 13],
  ['about an inch', 25],
  ['1"', 25],
  ['1”', 25],
  ['1″', 25],
  ['۱۲', 12],
  ['١٫٥ cm', 15],
  ['１２ ｍｍ', 12],
  ['~2 cm across', 20],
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
  ['1/2', 'needsUnit'],
  ['1/0 in', 'outOfRange'],
  ['pear', 'unreadable'],
  ['.', 'unreadable'],
])('"%s" is refused as %s', (text, fault) => expect(readSize(text)).toEqual({ fault }));

test.each([
  ['pea', 10, 'pea'],
  ['Pea-sized', 10, 'pea'],
  ['about the size of a grape', 30, 'grape'],
  ['a walnut.', 40, 'walnut'],
])('"%s" is kept as her comparison', (text, sizeMm, sizeLike) => expect(readSize(text)).toEqual({ sizeMm, sizeLike }));
