import { addMonthsTo, monthOf } from './dates';
import { cachedOn } from './lookup';
import type { HealthHistory, LocalDate, SelfCheck } from './types';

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
