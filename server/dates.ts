/** The server does not know her time zone. */
import type { LocalDate } from '../src/rules';

const FURTHEST_ZONE_MS = 14 * 3_600_000;

export function utcDateOf(moment: Date | number): LocalDate {
  return new Date(moment).toISOString().slice(0, 10);
}

/** The latest date that is today anywhere. */
export function latestToday(now: Date): LocalDate {
  return utcDateOf(now.getTime() + FURTHEST_ZONE_MS);
}
