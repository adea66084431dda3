import { readCycle } from './cycle';
import { addDaysTo, addMonthsTo, monthOf } from '../dates';
import { cachedOn } from '../lookup';
import type { SelfCheck } from '../check/types';
import type { HealthHistory, LocalDate } from '../types';

const SUGGESTED_CHECK_DAYS = 5;

const checkedMonths = cachedOn((checks: SelfCheck[]) => new Set(checks.map((check) => monthOf(check.localDate))));

/** A date before today means that this month's check is overdue. */
export function nextDueDate(
  { checks, profile }: Pick<HealthHistory, 'checks' | 'profile'>,
  today: LocalDate,
): LocalDate {
  if (checks.length === 0) return today;
  let month = monthOf(today);
  while (checkedMonths(checks).has(month)) month = addMonthsTo(month, 1);
  return `${month}-${String(profile.reminderDay).padStart(2, '0')}`;
}

/**
 * The first days after a period, when breasts are least tender. A check that is due is never put off to the next cycle,
 * and a late period gives no dates to go by.
 */
export function suggestedCheckDays(
  history: HealthHistory,
  today: LocalDate,
): { from: LocalDate; to: LocalDate } | null {
  const cycle = readCycle(today, history.profile, history.cycleLogs);
  if (!cycle || cycle.estimated) return null;
  const isDue = nextDueDate(history, today) <= today;
  const from = addDaysTo(cycle.start, cycle.periodLength + (isDue ? 0 : cycle.cycleLength));
  const to = addDaysTo(from, SUGGESTED_CHECK_DAYS - 1);
  return to < today ? null : { from, to };
}
