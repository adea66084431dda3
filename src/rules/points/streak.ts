import { addDaysTo, addMonthsTo, monthOf } from '../dates';
import { ZONE_SLACK_DAYS } from './checkPay';
import { POINTS } from './points';
import type { Award } from './types';
import type { SelfCheck } from '../check/types';
import type { LocalDate, LocalMonth } from '../types';

export const STREAK_BONUS_MONTHS = 3;

export const streakRefId = (month: LocalMonth): string => `streak:${month}`;

function monthRuns(months: readonly LocalMonth[]): LocalMonth[][] {
  const runs: LocalMonth[][] = [];
  for (const month of [...new Set(months)].sort()) {
    const run = runs.at(-1);
    if (run?.at(-1) === addMonthsTo(month, -1)) run.push(month);
    else runs.push([month]);
  }
  return runs;
}

/**
 * A run of n months is worth floor(n / 3) bonuses. A late check can lengthen a run at its start and shift
 * every third month, so bonuses are counted by run rather than matched by month.
 */
export function streakBonusesOwed(months: readonly LocalMonth[], paidRefIds: readonly string[]): Award[] {
  const paid = new Set(paidRefIds);
  return monthRuns(months).flatMap((run) => {
    const refIds = run.map(streakRefId);
    const earned = refIds.filter((_, index) => (index + 1) % STREAK_BONUS_MONTHS === 0);
    const shortfall = earned.length - refIds.filter((refId) => paid.has(refId)).length;
    const owed = shortfall > 0 ? earned.filter((refId) => !paid.has(refId)).slice(-shortfall) : [];
    return owed.map((refId): Award => ({ amount: POINTS.streak, source: 'streak', refId }));
  });
}

/** This month is not skipped until it is over. */
function presentRun(months: readonly LocalMonth[], today: LocalDate): number {
  const latest = monthOf(addDaysTo(today, ZONE_SLACK_DAYS));
  const run = monthRuns(months.filter((month) => month <= latest)).at(-1) ?? [];
  const lastMonth = addMonthsTo(monthOf(today), -1);
  return run.some((month) => month >= lastMonth) ? run.length : 0;
}

/** Months in a row with a check. */
export function currentStreak(checks: readonly Pick<SelfCheck, 'localDate' | 'corrects'>[], today: LocalDate): number {
  const lastDay = addDaysTo(today, ZONE_SLACK_DAYS);
  const months = checks
    .filter((check) => !check.corrects && check.localDate <= lastDay)
    .map((check) => monthOf(check.localDate));
  return presentRun(months, today);
}

/** From a tally's months, which leave out checks that were dated by a wrong clock. */
export function monthsToNextBonus(months: readonly LocalMonth[], today: LocalDate): number {
  return STREAK_BONUS_MONTHS - (presentRun(months, today) % STREAK_BONUS_MONTHS);
}
