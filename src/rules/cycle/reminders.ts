/** Everything that the phone should remind her of, as dates. */
import { careNotices, type CareNotice } from '../concerns/care';
import { dayNumber } from '../dates';
import type { HealthHistory, LocalDate } from '../types';
import { checkDaysAhead } from './dueDate';
import { openFollowUp } from './followUp';

/** For how long the monthly reminder keeps coming if she never opens the app. */
const MONTHS_AHEAD = 24;

export interface Reminder {
  kind: 'check' | 'follow_up' | CareNotice['kind'];
  date: LocalDate;
}

/** Soonest first. One whose moment has passed stays listed while it still applies. */
export function plannedReminders(history: HealthHistory, today: LocalDate): Reminder[] {
  const followUp = openFollowUp(history, today);
  const reminders: Reminder[] = [
    ...checkDaysAhead(history, today, MONTHS_AHEAD).map((date): Reminder => ({ kind: 'check', date })),
    // By `no_period` its one notification has been sent, and the day would move on with every launch.
    ...(followUp && followUp.stage !== 'no_period' ? [{ kind: 'follow_up', date: followUp.askOn } as const] : []),
    ...careNotices(history, today),
  ];
  return reminders.sort((a, b) => dayNumber(a.date) - dayNumber(b.date));
}
