/** Calendar days as text. Arithmetic runs in UTC, where every day has 24 hours, so no time zone can move a result. */
import { millisecondsInDay, monthsInYear } from 'date-fns/constants';
import { lightFormat } from 'date-fns/lightFormat';

import type { LocalDate, LocalMonth } from './types';

export const YEAR_DAYS = 365;

const DATE_SHAPE = /^[1-9]\d{3}-\d{2}-\d{2}$/;

/** Days since 1 January 1970. */
export function dayNumber(date: LocalDate): number {
  return (
    Date.UTC(Number(date.slice(0, 4)), Number(date.slice(5, 7)) - 1, Number(date.slice(8, 10))) / millisecondsInDay
  );
}

export function dateOfDay(day: number): LocalDate {
  return new Date(day * millisecondsInDay).toISOString().slice(0, 10);
}

/** True for `YYYY-MM-DD` naming a day that exists. */
export function isLocalDate(text: unknown): text is LocalDate {
  return typeof text === 'string' && DATE_SHAPE.test(text) && dateOfDay(dayNumber(text)) === text;
}

export function addDaysTo(date: LocalDate, days: number): LocalDate {
  return dateOfDay(dayNumber(date) + days);
}

/** Negative when `to` is the earlier day. */
export function daysBetween(from: LocalDate, to: LocalDate): number {
  return dayNumber(to) - dayNumber(from);
}

export function monthOf(date: LocalDate): LocalMonth {
  return date.slice(0, 7);
}

export function addMonthsTo(month: LocalMonth, months: number): LocalMonth {
  const index = Number(month.slice(0, 4)) * monthsInYear + Number(month.slice(5, 7)) - 1 + months;
  return `${Math.floor(index / monthsInYear)}-${String((index % monthsInYear) + 1).padStart(2, '0')}`;
}

/** The day on the device's calendar at that moment: the only rule that reads the time zone. */
export function localDateOf(moment: Date): LocalDate {
  return lightFormat(moment, 'yyyy-MM-dd');
}
