/** The advisories that come from day logs. */
import { dateOfDay, dayNumber } from '../dates';
import {
  bleedingDays,
  CLEAR_DAYS,
  flowDays,
  daysWithin,
  heavyDays,
  LONGEST_USUAL_PERIOD,
  painDays,
  runsOf,
  spottingDays,
  type Run,
} from './loggedDays';
import { cachedOn, countWhile } from '../lookup';
import { cycleOnDay } from './cycle';
import { startsAroundAsHeld } from './periods';
import { isPregnant, spanOn, spansOf } from './status';
import { hasPeriods } from '../profile';
import { mostPressingFirst } from '../check/recommendation';
import type { Advisory, AdvisoryCode } from '../concerns/types';
import type { CycleHistory, CycleLog, CycleProfile } from './types';
import type { LocalDate, Profile } from '../types';

const LASTING_PAIN_DAYS = 14;
const MISSED_PERIOD_DAYS = 90;

/** One stretch of logged days that earns an advisory. */
interface Episode {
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

function bleedsWithoutPeriods(profile: Profile, logs: CycleLog[]): Episode[] {
  return spansOf(profile).flatMap((span) => {
    if (span.periodStatus !== 'menopause' && !isPregnant(span)) return [];
    const code = isPregnant(span) ? 'bleeding_in_pregnancy' : 'bleeding_after_menopause';
    const within = bleeds(code, daysWithin(bleedingDays(logs), span.first, span.last));
    // With no date, old periods cannot be told from new bleeding, so the latest bleed stands for them.
    return span.first === -Infinity ? within.slice(-1) : within;
  });
}

function unusualFlow(profile: Profile, logs: CycleLog[]): Episode[] {
  return runsOf(flowDays(logs), CLEAR_DAYS).flatMap((run) => {
    const cycle = cycleOnDay(run[0], profile, logs);
    if (!cycle) return [];
    // She may have logged only the two ends of her period.
    const betweenPeriods = cycle.daysSinceStart >= Math.max(profile.periodLength, LONGEST_USUAL_PERIOD);
    const firstDay = run[0] - (betweenPeriods ? 0 : cycle.daysSinceStart);
    const overlong = run.find((day) => day - firstDay >= LONGEST_USUAL_PERIOD);
    return [...episode('long_period', run, overlong), ...(betweenPeriods ? episode('spotting', run, run[0]) : [])];
  });
}

function cachedEpisodes(find: (profile: Profile, logs: CycleLog[]) => Episode[]): (history: CycleHistory) => Episode[] {
  const cache = cachedOn((logs: CycleLog[]) => cachedOn((profile: Profile) => find(profile, logs)));
  return ({ profile, cycleLogs }) => cache(cycleLogs)(profile);
}

/** Those that call for an appointment. Apart from the rest, since Home needs only these at launch. */
export const pressingEpisodes = cachedEpisodes((profile, logs) => [
  ...runsOf(painDays(logs), 1).flatMap((run) => episode('lasting_pain', run, run[LASTING_PAIN_DAYS - 1])),
  ...bleedsWithoutPeriods(profile, logs),
]);

const informativeEpisodes = cachedEpisodes((profile, logs) =>
  [...bleeds('heavy_flow', heavyDays(logs)), ...bleeds('spotting', spottingDays(logs)), ...unusualFlow(profile, logs)]
    // Advice about periods would soften what she is told about bleeding in pregnancy.
    .filter(({ heldFrom }) => !isPregnant(spanOn(heldFrom, profile)))
    .sort((a, b) => a.heldFrom - b.heldFrom),
);

function advisoryOf({ code, heldFrom }: Pick<Episode, 'code' | 'heldFrom'>): Advisory {
  return { code, date: dateOfDay(heldFrom) };
}

function missedPeriods(day: number, held: CycleProfile, history: CycleHistory): Advisory[] {
  const span = spanOn(day, history.profile, held);
  const { start } = startsAroundAsHeld(day, history.profile, history.cycleLogs, held);
  if (!hasPeriods(span) || start === undefined) return [];

  const flow = flowDays(history.cycleLogs);
  const lastFlow = flow[countWhile(flow, (flowDay) => flowDay <= day) - 1] ?? start;
  // The months of a pause are not missed periods.
  const heldFrom = Math.max(start, lastFlow, span.first) + MISSED_PERIOD_DAYS;
  return heldFrom <= day ? [advisoryOf({ code: 'missed_periods', heldFrom })] : [];
}

/** Those that held on any day from `first` to `last`: most pressing first, then oldest. */
export function logAdvisoriesWithin(
  history: CycleHistory,
  first: number,
  last: number,
  cycleProfile: CycleProfile = history.profile,
): Advisory[] {
  const held = ({ heldFrom, days }: Episode): boolean => heldFrom <= last && (days.at(-1) ?? heldFrom) >= first;
  const episodes = [...pressingEpisodes(history).filter(held), ...informativeEpisodes(history).filter(held)];
  return mostPressingFirst([...episodes.map(advisoryOf), ...missedPeriods(last, cycleProfile, history)]);
}

/** One for each episode up to today, dated by the day on which it first held. */
export function logAdvisories(history: CycleHistory, today: LocalDate): Advisory[] {
  return logAdvisoriesWithin(history, -Infinity, dayNumber(today));
}

/** Those that a change to her logs or her profile brings about. In pregnancy, each further day of bleeding does. */
export function advisoriesRaised(before: CycleHistory, after: CycleHistory, today: LocalDate): Advisory[] {
  const keysIn = (history: CycleHistory): [string, Advisory][] => {
    const urgent = pressingEpisodes(history).filter(({ code }) => code === 'bleeding_in_pregnancy');
    return logAdvisories(history, today).map((advisory) => {
      const days = urgent.find(({ heldFrom }) => dateOfDay(heldFrom) === advisory.date)?.days.length;
      return [[advisory.code, advisory.date, days].join(), advisory];
    });
  };
  const held = new Map(keysIn(before));
  return keysIn(after).flatMap(([key, advisory]) => (held.has(key) ? [] : advisory));
}
