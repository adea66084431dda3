/** The one date on which her next check is due. */
import { latestCheckDate } from '../check/order';
import { addMonthsTo, dateOfDay, dayNumber, monthOf } from '../dates';
import { inForce } from '../inForce';
import { LIMITS } from '../limits';
import type { HealthHistory, LocalDate, LocalMonth } from '../types';
import { cycleOnDay, cycleToday } from './cycle';
import { hasFlowOn } from './loggedDays';
import { knownOn } from './periods';
import type { CycleHistory } from './types';

const CHECK_DAYS = { first: 7, last: 12 };
const DAYS_BETWEEN_CHECKS = 14;

/** Her day in a month. Only days after `expectAfter` may count from a start that is merely expected. */
function checkDayIn(
  month: LocalMonth,
  { profile, cycleLogs }: CycleHistory,
  latest: LocalDate | null,
  expectAfter: number,
): LocalDate {
  const first = dayNumber(`${month}-01`);
  const fixedDay = dateOfDay(first + profile.reminderDay - 1);
  if (profile.checkTiming !== 'cycle') return fixedDay;

  const last = first + LIMITS.reminderDay.max - 1;
  for (let day = latest ? Math.max(first, dayNumber(latest) + DAYS_BETWEEN_CHECKS) : first; day < last; day++) {
    const cycle = cycleOnDay(day, profile, cycleLogs);
    if (!cycle || (cycle.estimated && day <= expectAfter) || hasFlowOn(day, cycleLogs)) continue;
    if (cycle.cycleDay >= CHECK_DAYS.first && cycle.cycleDay <= CHECK_DAYS.last) return dateOfDay(day);
  }
  return cycleOnDay(last, profile, cycleLogs) ? dateOfDay(last) : fixedDay;
}

function dueDate(
  latest: LocalDate | null,
  history: CycleHistory,
  today: LocalDate,
  expectAfter = dayNumber(today),
): LocalDate {
  return latest ? checkDayIn(addMonthsTo(monthOf(latest), 1), knownOn(history, today), latest, expectAfter) : today;
}

/** In the month after her latest check. A date that has passed stays due until she checks, and her first is due now. */
export const nextDueDate = (history: HealthHistory, today: LocalDate): LocalDate =>
  dueDate(latestCheckDate(inForce(history).checks, today), history, today);

interface DueCheck {
  /** The date that Home, the report and the reminder give. */
  date: LocalDate;
  /** Where it ends up if she logs no further period. */
  atLatest: LocalDate;
  /** Its expected day has come without the period before it, so `date` is `atLatest` and not a tomorrow that keeps moving. */
  awaitsPeriod: boolean;
}

export function dueCheck(latest: LocalDate | null, history: CycleHistory, today: LocalDate): DueCheck {
  const atLatest = dueDate(latest, history, today, Infinity);
  const awaitsPeriod =
    today < atLatest &&
    dueDate(latest, history, today, -Infinity) <= today &&
    Boolean(cycleToday(history, today)?.estimated);
  return { date: awaitsPeriod ? atLatest : dueDate(latest, history, today), atLatest, awaitsPeriod };
}

/** Her days in so many months, should she not open the app meanwhile: from the due month, or this one if that has passed. */
export function checkDaysAhead(history: HealthHistory, today: LocalDate, months: number): LocalDate[] {
  const latest = latestCheckDate(inForce(history).checks, today);
  const known = knownOn(history, today);
  const { date, atLatest } = dueCheck(latest, history, today);
  const first = monthOf(date > today ? date : today);
  return Array.from({ length: months }, (_, ahead) => addMonthsTo(first, ahead)).flatMap((month) =>
    latest && month === monthOf(date)
      ? [...new Set([date, atLatest])]
      : checkDayIn(month, known, latest, dayNumber(today)),
  );
}
