/** The one date on which her next check is due. */
import { latestCheckDate } from '../check/order';
import { addMonthsTo, dateOfDay, dayNumber, monthOf } from '../dates';
import { inForce } from '../inForce';
import { LIMITS } from '../limits';
import type { HealthHistory, LocalDate, LocalMonth } from '../types';
import { cycleOnDay } from './cycle';
import { hasFlowOn } from './loggedDays';
import { knownOn } from './periods';
import type { CycleHistory } from './types';

const CHECK_DAYS = { first: 7, last: 12 };
const DAYS_BETWEEN_CHECKS = 14;

function checkDayIn(month: LocalMonth, history: CycleHistory, today: LocalDate, latest: LocalDate | null): LocalDate {
  const { profile, cycleLogs } = knownOn(history, today);
  const first = dayNumber(`${month}-01`);
  const fixedDay = dateOfDay(first + profile.reminderDay - 1);
  if (profile.checkTiming !== 'cycle') return fixedDay;

  const last = first + LIMITS.reminderDay.max - 1;
  for (let day = latest ? Math.max(first, dayNumber(latest) + DAYS_BETWEEN_CHECKS) : first; day < last; day++) {
    const cycle = cycleOnDay(day, profile, cycleLogs);
    if (!cycle || (cycle.estimated && day <= dayNumber(today)) || hasFlowOn(day, cycleLogs)) continue;
    if (cycle.cycleDay >= CHECK_DAYS.first && cycle.cycleDay <= CHECK_DAYS.last) return dateOfDay(day);
  }
  return cycleOnDay(last, profile, cycleLogs) ? dateOfDay(last) : fixedDay;
}

/** In the month after her latest check. A date that has passed stays due until she checks, and her first is due now. */
export function dueDateAfter(latest: LocalDate | null, history: CycleHistory, today: LocalDate): LocalDate {
  return latest ? checkDayIn(addMonthsTo(monthOf(latest), 1), history, today, latest) : today;
}

export function nextDueDate(history: HealthHistory, today: LocalDate): LocalDate {
  return dueDateAfter(latestCheckDate(inForce(history).checks, today), history, today);
}

/** Her day in each of so many months, should she not check meanwhile: from the due month, or this one if that has passed. */
export function checkDaysAhead(history: HealthHistory, today: LocalDate, months: number): LocalDate[] {
  const latest = latestCheckDate(inForce(history).checks, today);
  const first = latest && monthOf(latest) >= monthOf(today) ? addMonthsTo(monthOf(latest), 1) : monthOf(today);
  return Array.from({ length: months }, (_, ahead) => checkDayIn(addMonthsTo(first, ahead), history, today, latest));
}
