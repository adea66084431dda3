/** Which dates she may give for a period or a status. */
import { addDaysTo, daysBetween, isLocalDate } from '../dates';
import type { LocalDate, Profile } from '../types';

/** More days than this at once are more likely a slip of the month. */
const LONGEST_RANGE = 21;
const STATED_DATES = ['lastPeriodStart', 'periodStatusSince'] as const;
type StatedDate = (typeof STATED_DATES)[number];

const isBeforeBirth = (date: LocalDate, birthYear: number | null): boolean =>
  Number(date.slice(0, 4)) < (birthYear ?? 0);

export function datesBeforeBirth(profile: Pick<Profile, StatedDate | 'birthYear'>): StatedDate[] {
  return STATED_DATES.filter(
    (field) => isLocalDate(profile[field]) && isBeforeBirth(profile[field], profile.birthYear),
  );
}

export function periodDateFault(
  date: string,
  { birthYear }: Profile,
  today: LocalDate,
): 'invalid_date' | 'future_date' | 'before_birth' | null {
  if (!isLocalDate(date)) return 'invalid_date';
  if (date > today) return 'future_date';
  return isBeforeBirth(date, birthYear) ? 'before_birth' : null;
}

/** Empty until `first` is a day that she can log. */
export function likelyLastDay(first: string, profile: Profile, today: LocalDate): LocalDate | '' {
  if (periodDateFault(first, profile, today)) return '';
  const last = addDaysTo(first, profile.periodLength - 1);
  return last < today ? last : today;
}

/** What is wrong with a period given as a range, by its end. */
export function periodFaults(
  first: string,
  last: string,
  profile: Profile,
  today: LocalDate,
): { first?: string; last?: string } {
  const [atFirst, atLast] = [first, last].map((date) => (date ? periodDateFault(date, profile, today) : 'no_date'));
  if (atFirst) return { first: atFirst };
  if (atLast) return { last: atLast };
  if (last < first) return { last: 'ends_before_start' };
  return daysBetween(first, last) >= LONGEST_RANGE ? { last: 'range_too_long' } : {};
}
