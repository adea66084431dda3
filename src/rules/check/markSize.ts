import { LIMITS } from '../limits';

type SizeReading = { sizeMm: number | null } | { fault: 'unreadable' | 'needsUnit' | 'outOfRange' };

const SIZE = /^(\d+|\d*[.,]\d{1,2}) ?([a-z]*)\.?$/;
const UNITS: [RegExp, millimetres: number][] = [
  [/^(|mm|millimet(re|er)s?)$/, 1],
  [/^(cm|centimet(re|er)s?)$/, 10],
  [/^(in|inch|inches)$/, 25.4],
];

/** A mark's size as she types it. A whole number alone is millimetres; empty text is no size. */
export function readSize(text: string): SizeReading {
  const tidy = text.trim().toLowerCase().replace(/\s+/g, ' ');
  if (!tidy) return { sizeMm: null };

  const [, digits = '', unit = ''] = SIZE.exec(tidy) ?? [];
  const factor = UNITS.find(([name]) => name.test(unit))?.[1];
  if (!digits || !factor) return { fault: 'unreadable' };
  // "1.5" more likely means centimetres, and a guess could be ten times out.
  if (!unit && /[.,]/.test(digits)) return { fault: 'needsUnit' };

  const sizeMm = Math.round(Number(digits.replace(',', '.')) * factor);
  return sizeMm >= LIMITS.sizeMm.min && sizeMm <= LIMITS.sizeMm.max ? { sizeMm } : { fault: 'outOfRange' };
}
