import { readCycle } from './cycle';
import { addDaysTo, YEAR_DAYS } from '../dates';
import { periodStarts } from './periods';
import { ageReachedIn, hasPeriods } from '../profile';
import type { HealthHistory, LocalDate, Profile } from '../types';

const EARLIEST_USUAL_AGE = 45;

/** Her profile says "periods", perhaps only by default, yet none is known within a year: ask before reading flow as one. */
export function mayBeAfterMenopause(date: LocalDate, { profile, cycleLogs }: HealthHistory): boolean {
  const isYounger = profile.birthYear !== null && ageReachedIn(date, profile.birthYear) < EARLIEST_USUAL_AGE;
  if (!hasPeriods(profile) || isYounger) return false;
  const cycle = readCycle(date, profile, cycleLogs);
  return cycle ? cycle.daysSinceStart > YEAR_DAYS : periodStarts(profile, cycleLogs).length === 0;
}

/** The profile of someone whose periods had stopped a year or more before that date. */
export function menopauseBefore(date: LocalDate): Partial<Profile> {
  return { periodStatus: 'menopause', periodStatusSince: addDaysTo(date, -YEAR_DAYS) };
}
