/** The period status that she had on each day. */
import { dayNumber } from '../dates';
import { cachedOn, countWhile } from '../lookup';
import { hasPeriods } from '../profile';
import type { LocalDate } from '../types';
import type { CycleProfile, StatusSpan } from './types';

type Status = Pick<CycleProfile, 'periodStatus' | 'pauseReason'>;

/** In day numbers, and infinite at an open end. */
type DaySpan = Status & { first: number; last: number };

export const isPregnant = ({ periodStatus, pauseReason }: Status): boolean =>
  periodStatus === 'paused' && pauseReason === 'pregnancy';

/** Those that came before her present status. */
export function earlierSpans({ statusSpans = [], periodStatusSince }: Partial<CycleProfile>): StatusSpan[] {
  return statusSpans.filter(({ date, mistaken }) => !mistaken && date < (periodStatusSince ?? ''));
}

/** In order, and covering every day. She had periods before the first dated status; an undated one has always held. */
export const spansOf = cachedOn((profile: CycleProfile): DaySpan[] => {
  const { periodStatus, pauseReason, periodStatusSince: date } = profile;
  if (!date) return [{ periodStatus, pauseReason, first: -Infinity, last: Infinity }];

  const dated = [...earlierSpans(profile), { date, periodStatus, pauseReason }];
  const begun = [{ first: -Infinity }, ...dated.map((span) => ({ ...span, first: dayNumber(span.date) }))];
  return begun.map((span, index) => ({ ...span, last: (begun[index + 1]?.first ?? Infinity) - 1 }));
});

/** Where no dated span covers the day, the status that a check of that day has kept in `held` is the better guide. */
export function spanOn(day: number, profile: CycleProfile, held = profile): DaySpan {
  const spans = spansOf(profile);
  const span = spans[countWhile(spans, ({ last }) => last < day)] as DaySpan;
  return held !== profile && span.first === -Infinity ? { ...span, periodStatus: held.periodStatus } : span;
}

/** The first day of the latest stretch without periods that ended before this day. */
export function pauseBegan(day: number, profile: CycleProfile): number {
  return spansOf(profile).reduce(
    (began, span) => (span.last < day && !hasPeriods(span) ? span.first : began),
    -Infinity,
  );
}

export const hadPeriodsOn = (date: LocalDate, profile: CycleProfile, held?: CycleProfile): boolean =>
  hasPeriods(spanOn(dayNumber(date), profile, held));
