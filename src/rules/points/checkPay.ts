/** Which checks earn points. The server pays by this rule, and the phone foretells by it. */
import type { SelfCheck } from '../check/types';
import { addDaysTo, monthOf } from '../dates';
import type { Instant, LocalDate, LocalMonth } from '../types';
import type { UnpaidReason } from './types';

export const PAID_CHECKS_A_MONTH = 5;

/** Her calendar is never more than a day from UTC. */
export const ZONE_SLACK_DAYS = 1;

type DatedCheck = Pick<SelfCheck, 'id' | 'localDate' | 'corrects'>;

/** All that her earlier checks mean for the next. */
export interface CheckTally {
  /** How many of each month's checks have been paid. */
  paid: Record<LocalMonth, number>;
  /** The months that count toward a streak bonus. */
  months: LocalMonth[];
  /** The earliest date of a check that is waiting for its day. */
  nextAhead: LocalDate | null;
}

export const NO_CHECKS: CheckTally = { paid: {}, months: [], nextAhead: null };

/** The first and last dates that earn. A check outside them was dated by a wrong clock. */
export interface EarningDays {
  first: LocalDate;
  last?: LocalDate;
}

/** Without `today` no date is too late, since a phone cannot tell that its own clock is ahead. */
export function earningDays(accountCreatedAt: Instant, today?: LocalDate): EarningDays {
  return {
    first: addDaysTo(accountCreatedAt.slice(0, 10), -ZONE_SLACK_DAYS),
    last: today && addDaysTo(today, ZONE_SLACK_DAYS),
  };
}

export function dateFault(date: LocalDate, { first, last = date }: EarningDays): UnpaidReason | null {
  if (date < first) return 'before_account';
  return date > last ? 'dated_ahead' : null;
}

/** Why one more check with this date would earn nothing. */
export function whyUnpaid(date: LocalDate, { paid }: Pick<CheckTally, 'paid'>, days: EarningDays): UnpaidReason | null {
  return dateFault(date, days) ?? ((paid[monthOf(date)] ?? 0) >= PAID_CHECKS_A_MONTH ? 'check_limit' : null);
}

export interface Reckoning<Check> {
  tally: CheckTally;
  due: Check[];
  /** By check id. A correction is neither here nor due. */
  unpaid: Map<string, UnpaidReason>;
}

/** Adds checks to a tally that lacks them, paying in the order given. Those in `paidIds` stay paid whatever their date. */
export function reckonChecks<Check extends DatedCheck>(
  checks: readonly Check[],
  days: EarningDays,
  { tally = NO_CHECKS, paidIds = new Set() }: { tally?: CheckTally; paidIds?: ReadonlySet<string> },
): Reckoning<Check> {
  const paid = { ...tally.paid };
  const months = new Set(tally.months);
  let { nextAhead } = tally;
  const due: Check[] = [];
  const unpaid = new Map<string, UnpaidReason>();
  const countPaid = (date: LocalDate): number => (paid[monthOf(date)] = (paid[monthOf(date)] ?? 0) + 1);

  const originals = checks.filter((check) => !check.corrects);
  for (const { id, localDate } of originals) {
    if (paidIds.has(id)) countPaid(localDate);
    if (!dateFault(localDate, days)) months.add(monthOf(localDate));
  }
  for (const check of originals.filter(({ id }) => !paidIds.has(id))) {
    const reason = whyUnpaid(check.localDate, { paid }, days);
    if (reason === 'dated_ahead' && (nextAhead === null || check.localDate < nextAhead)) nextAhead = check.localDate;
    if (reason) {
      unpaid.set(check.id, reason);
    } else {
      due.push(check);
      countPaid(check.localDate);
    }
  }
  return { tally: { paid, months: [...months], nextAhead }, due, unpaid };
}
