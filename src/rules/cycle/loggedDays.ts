/** Day logs as sorted day numbers, and those as runs. */
import { dayNumber } from '../dates';
import { isPeriodFlow } from './dayLogs';
import { cachedOn, countWhile } from '../lookup';
import type { CycleLog } from './types';

/** Bleeding that resumes after fewer clear days than this is the same bleed. */
export const CLEAR_DAYS = 3;

export const LONGEST_USUAL_PERIOD = 7;

export type Run = [first: number, ...rest: number[]];

function daysWhere(matches: (log: CycleLog) => boolean): (logs: readonly CycleLog[]) => number[] {
  return cachedOn((logs) => {
    const days = logs.filter((log) => !log.deleted && matches(log)).map((log) => dayNumber(log.date));
    return [...new Set(days)].sort((a, b) => a - b);
  });
}

export const flowDays = daysWhere(isPeriodFlow);
export const heavyDays = daysWhere((log) => log.flow === 'heavy');
export const spottingDays = daysWhere((log) => log.spotting === true);
export const bleedingDays = daysWhere((log) => log.flow !== 'none' || log.spotting === true);
export const painDays = daysWhere((log) => log.symptoms.includes('breast_pain'));

/** Both ends count. */
export function daysWithin(days: readonly number[], first: number, last: number): number[] {
  return days.slice(
    countWhile(days, (day) => day < first),
    countWhile(days, (day) => day <= last),
  );
}

export const hasFlowOn = (day: number, logs: readonly CycleLog[]): boolean =>
  daysWithin(flowDays(logs), day, day).length > 0;

/** Groups days that lie at most `step` apart; a step of 1 gives days running. */
export function runsOf(days: readonly number[], step: number): Run[] {
  const runs: Run[] = [];
  let previous = -Infinity;
  for (const day of days) {
    if (day - previous <= step) runs.at(-1)?.push(day);
    else runs.push([day]);
    previous = day;
  }
  return runs;
}
