import { addMonthsTo, dayNumber, type Advisory, type HealthHistory, type LocalDate, type LocalMonth } from '@/rules';
import { logAdvisoriesWithin } from '@/rules/cycle/logAdvisories';

/** Those that held on any day of the month so far, also when they began in the month before. */
export function monthAdvisories(history: HealthHistory, month: LocalMonth, today: LocalDate): Advisory[] {
  const first = dayNumber(`${month}-01`);
  const last = Math.min(dayNumber(`${addMonthsTo(month, 1)}-01`) - 1, dayNumber(today));
  return first <= last ? logAdvisoriesWithin(history, first, last) : [];
}
