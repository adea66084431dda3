import { LIMITS } from '../limits';
import { asciiDigits } from '../typing';
import { SIZE_COMPARISONS, type Lesion, type SizeComparison } from './types';

export type Size = Pick<Lesion, 'sizeMm' | 'sizeLike'>;
type SizeReading = Size | { fault: 'unreadable' | 'needsUnit' | 'outOfRange' };

export const SIZE_NAMES = Object.keys(SIZE_COMPARISONS) as SizeComparison[];

const HEDGES = /^(~ ?|(about|around|roughly|approx\.?|like|an?|the|size of) )+|[ -](sized?|wide|across)$/g;
const DECIMAL = /^(\d+|\d*[.,]\d{1,2}) ?([^\d.,/ ]*)$/;
const FRACTION = /^(?:(\d+)[ -])?(\d)\/(\d{1,2}) ?([^\d ]*)$/;
const UNITS: [RegExp, millimetres: number][] = [
  [/^(|mm|millimet(re|er)s?)$/, 1],
  [/^(cms?|centimet(re|er)s?)$/, 10],
  [/^(in|inch|inches|["“”]|['’′]{2})$/, 25.4],
];

export const sizeOfA = (thing: SizeComparison): Size => ({ sizeMm: SIZE_COMPARISONS[thing], sizeLike: thing });

function tidied(text: string): string {
  // The space keeps 1½ from becoming 11/2.
  const plain = asciiDigits(text.replace(/[¼-¾⅐-⅞]/g, ' $&')).replace(/⁄/g, '/');
  const words = plain.toLowerCase().replace(/\s+/g, ' ').trim().replace(/\.$/, '');
  return words
    .replace(/\bhalf (an? )?/, '1/2 ')
    .replace(/\b(an|one) inch\b/, '1 inch')
    .replace(/(\d)-(?=[a-z])/, '$1 ')
    .replace(HEDGES, '');
}

function amountOf(text: string): { amount: number; unit: string } | null {
  const [, whole = 0, above, below, fractionUnit = ''] = FRACTION.exec(text) ?? [];
  if (above) return { amount: Number(whole) + Number(above) / Number(below), unit: fractionUnit };
  const [, digits, unit = ''] = DECIMAL.exec(text) ?? [];
  return digits ? { amount: Number(digits.replace(',', '.')), unit } : null;
}

/** A lump's size as she types it. A whole number alone is millimetres; empty text is no size. */
export function readSize(typed: string): SizeReading {
  if (!typed.trim()) return { sizeMm: null };
  const text = tidied(typed);
  const thing = SIZE_NAMES.find((name) => name === text);
  if (thing) return sizeOfA(thing);

  const read = amountOf(text);
  const factor = read && UNITS.find(([name]) => name.test(read.unit))?.[1];
  if (!read || !factor) return { fault: 'unreadable' };
  // "1.5" more likely means centimetres, and a guess could be ten times out.
  if (!read.unit && /\D/.test(text)) return { fault: 'needsUnit' };

  const sizeMm = Math.round(read.amount * factor);
  return sizeMm >= LIMITS.sizeMm.min && sizeMm <= LIMITS.sizeMm.max ? { sizeMm } : { fault: 'outOfRange' };
}
