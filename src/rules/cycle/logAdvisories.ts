/** The advisories that come from day logs. */
import { dateOfDay, dayNumber } from '../dates';
import { bleedingDays, CLEAR_DAYS, flowDays, heavyDays, painDays, runsOf, spottingDays, type Run } from './loggedDays';
import { cachedOn, countWhile } from '../lookup';
import { startDays, startsAround } from './periods';
import { hasPeriods } from '../profile';
import { mostPressingFirst } from '../check/recommendation';
import type { Advisory, AdvisoryCode } from '../concerns/types';
import type { CycleLog, CycleProfile } from './types';
import type { HealthHistory, LocalDate, Profile } from '../types';

const LASTING_PAIN_DAYS = 14;
const LONGEST_USUAL_PERIOD = 7;
const MISSED_PERIOD_DAYS = 90;

type LogHistory = Pick<HealthHistory, 'profile' | 'cycleLogs'>;

/** One stretch of logged days that earns an advisory. */
export interface Episode {
  code: AdvisoryCode;
  /** The day on which the advisory first held. */
  heldFrom: number;
  days: Run;
}

function episode(code: AdvisoryCode, days: Run, heldFrom: number | undefined): Episode[] {
  return heldFrom === undefined ? [] : [{ code, heldFrom, days }];
}

function bleeds(code: AdvisoryCode, days: readonly number[]): Episode[] {
  return runsOf(days, CLEAR_DAYS).flatMap((run) => episode(code, run, run[0]));
}

function bleedsAfterMenopause({ periodStatus, periodStatusSince }: Profile, logs: CycleLog[]): Episode[] {
  if (periodStatus !== 'menopause') return [];
  const since = periodStatusSince ? dayNumber(periodStatusSince) : -Infinity;
  const after = bleeds(
    'bleeding_after_menopause',
    bleedingDays(logs).filter((day) => day >= since),
  );
  // With no date, old periods cannot be told from new bleeding, so the latest bleed stands for them.
  return periodStatusSince ? after : after.slice(-1);
}

function unusualFlow(profile: Profile, logs: CycleLog[]): Episode[] {
  const starts = startDays(profile, logs);
  return runsOf(flowDays(logs), CLEAR_DAYS).flatMap((run) => {
    const { start = run[0] } = startsAround(starts, run[0]);
    const betweenPeriods = run[0] - start >= profile.periodLength;
    const firstDay = betweenPeriods ? run[0] : start;
    const overlong = run.find((day) => day - firstDay >= LONGEST_USUAL_PERIOD);
    return [...episode('long_period', run, overlong), ...(betweenPeriods ? episode('spotting', run, run[0]) : [])];
  });
}

function cachedEpisodes(find: (profile: Profile, logs: CycleLog[]) => Episode[]): (history: LogHistory) => Episode[] {
  const cache = cachedOn((logs: CycleLog[]) => cachedOn((profile: Profile) => find(profile, logs)));
  return ({ profile, cycleLogs }) => cache(cycleLogs)(profile);
}

/** Those that call for an appointment. Apart from the rest, since Home needs only these at launch. */
export const flaggedEpisodes = cachedEpisodes((profile, logs) => [
  ...runsOf(painDays(logs), 1).flatMap((run) => episode('lasting_pain', run, run[LASTING_PAIN_DAYS - 1])),
  ...bleedsAfterMenopause(profile, logs),
]);

const informativeEpisodes = cachedEpisodes((profile, logs) =>
  [
    ...bleeds('heavy_flow', heavyDays(logs)),
    ...bleeds('spotting', spottingDays(logs)),
    ...unusualFlow(profile, logs),
  ].sort((a, b) => a.heldFrom - b.heldFrom),
);

export function advisoryOf({ code, heldFrom }: Pick<Episode, 'code' | 'heldFrom'>): Advisory {
  return { code, date: dateOfDay(heldFrom) };
}

function missedPeriods(day: number, cycleProfile: CycleProfile, { profile, cycleLogs }: LogHistory): Advisory[] {
  const { start } = startsAround(startDays(cycleProfile, cycleLogs), day);
  if (!hasPeriods(cycleProfile) || start === undefined) return [];

  const flow = flowDays(cycleLogs);
  const lastFlow = flow[countWhile(flow, (flowDay) => flowDay <= day) - 1] ?? start;
  // The months of a pause are not missed periods.
  const statusSince = profile.periodStatusSince ? dayNumber(profile.periodStatusSince) : start;
  const heldFrom = Math.max(start, lastFlow, statusSince <= day ? statusSince : start) + MISSED_PERIOD_DAYS;
  return heldFrom <= day ? [advisoryOf({ code: 'missed_periods', heldFrom })] : [];
}

/** Those that held on any day from `first` to `last`: most pressing first, then oldest. */
export function logAdvisoriesWithin(
  history: LogHistory,
  first: number,
  last: number,
  cycleProfile: CycleProfile = history.profile,
): Advisory[] {
  const held = ({ heldFrom, days }: Episode): boolean => heldFrom <= last && (days.at(-1) ?? heldFrom) >= first;
  const episodes = [...flaggedEpisodes(history).filter(held), ...informativeEpisodes(history).filter(held)];
  return mostPressingFirst([...episodes.map(advisoryOf), ...missedPeriods(last, cycleProfile, history)]);
}

/** One for each episode up to today, dated by the day on which it first held. */
export function logAdvisories(history: LogHistory, today: LocalDate): Advisory[] {
  return logAdvisoriesWithin(history, -Infinity, dayNumber(today));
}
