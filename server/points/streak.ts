/** The streak's facts ride on the member's row, so a sync reads none of her earlier checks. */
import { countsTowardStreak, monthOf, streakBonusesOwed } from '../../src/rules';
import type { Award, LocalDate, LocalMonth } from '../../src/rules';
import type { Member } from '../auth/sessions';
import { utcDateOf } from '../dates';

interface StreakFacts {
  /** The months with a check that counts. */
  months: LocalMonth[];
  /** Dates still ahead of the server, the earliest of each month. They count once their day comes. */
  ahead: LocalDate[];
  paidRefIds: string[];
}

export const NO_STREAK = JSON.stringify({ months: [], ahead: [], paidRefIds: [] } satisfies StreakFacts);

/** Ten years of months. */
const MOST_AHEAD = 120;

/** Nearly every call changes nothing, and this tells so without parsing years of months. Only they are quoted bare. */
function countsAlready(streak: string, dates: readonly LocalDate[]): boolean {
  return streak.includes('"ahead":[]') && dates.every((date) => streak.includes(`"${monthOf(date)}"`));
}

/** Her facts after adding the dates of new checks, with the bonuses that fall due. Null when nothing changes. */
export function advanceStreak(
  member: Member,
  newDates: readonly LocalDate[],
  now: Date,
): { streak: string; bonuses: Award[] } | null {
  if (countsAlready(member.streak, newDates)) return null;
  const facts: StreakFacts = JSON.parse(member.streak);
  const today = utcDateOf(now);
  const months = [...facts.months];
  const ahead: LocalDate[] = [];
  for (const date of [...facts.ahead, ...newDates].sort()) {
    const month = monthOf(date);
    if (months.includes(month)) continue;
    if (countsTowardStreak(date, member.created_at, today)) months.push(month);
    else if (date > today && !ahead.at(-1)?.startsWith(month) && ahead.length < MOST_AHEAD) ahead.push(date);
  }
  if (months.length === facts.months.length && ahead.join() === facts.ahead.join()) return null;

  const bonuses = streakBonusesOwed(months, facts.paidRefIds);
  const paidRefIds = [...facts.paidRefIds, ...bonuses.map((bonus) => bonus.refId)];
  return { streak: JSON.stringify({ months, ahead, paidRefIds } satisfies StreakFacts), bonuses };
}
