/** Dates and times in English words, ordered as the phone's region and settings have them. */
import { format } from 'date-fns/format';
import { getCalendars, getLocales } from 'expo-localization';

import type { LocalDate, LocalMonth } from '@/rules';

const DAY_FIRST = {
  full: 'd MMMM yyyy',
  dayMonth: 'd MMMM',
  short: 'd MMM yyyy',
  brief: 'd MMM',
  weekday: 'EEEE d MMMM',
};
const MONTH_FIRST = {
  full: 'MMMM d, yyyy',
  dayMonth: 'MMMM d',
  short: 'MMM d, yyyy',
  brief: 'MMM d',
  weekday: 'EEEE, MMMM d',
};
const MONTH_FIRST_REGIONS = ['US', 'CA', 'PH', 'PR', 'GU', 'VI', 'AS'];

type DateStyle = keyof typeof DAY_FIRST;

const monthFirst = MONTH_FIRST_REGIONS.includes(getLocales()[0]?.regionCode ?? '');
const [calendar] = getCalendars();

// A browser tells neither of these, so there they follow the region.
const uses24Hours = calendar?.uses24hourClock ?? !monthFirst;
/** 0 is Sunday. */
export const FIRST_WEEKDAY = (calendar?.firstWeekday ?? (monthFirst ? 1 : 2)) - 1;

/** Noon exists on every day, whatever the clocks do. */
export const noonOf = (date: LocalDate): Date => new Date(`${date}T12:00:00`);

/** "8 March 2027", "8 March", "8 Mar 2027", "8 Mar" or "Monday 8 March". */
export const formatDate = (date: LocalDate, style: DateStyle = 'full'): string =>
  format(noonOf(date), (monthFirst ? MONTH_FIRST : DAY_FIRST)[style]);

export const formatMonth = (month: LocalMonth): string => format(noonOf(`${month}-01`), 'MMMM yyyy');

/** From `HH:mm`: "20:30" or "8:30 PM". */
export const formatTime = (time: string): string =>
  uses24Hours ? time : format(new Date(`2000-01-01T${time}:00`), 'h:mm a');
