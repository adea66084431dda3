/** What the top of Home rests on. Abridged, it is small however long her history, and reads the same on later days. */
import { withSighting } from './check/adviceSoFar';
import { latestCheckDate } from './check/order';
import type { Draft, SightingDraft } from './check/types';
import { isTimeToAsk } from './concerns/state';
import type { Concern } from './concerns/types';
import { concernsWithDraft } from './concerns/withDraft';
import { unsettledReports, type Unsettled } from './cycle/followUp';
import { flowLogsFor, knownOn } from './cycle/periods';
import type { CycleHistory } from './cycle/types';
import { inForce } from './inForce';
import { cachedLatest } from './lookup';
import type { HealthHistory, LocalDate } from './types';

/** Enough to work out her cycle day, her due date and when to ask "Has it settled?". */
export interface Schedule extends CycleHistory {
  hasChecked: boolean;
  latestCheck: LocalDate | null;
  unsettled: Unsettled[];
}

export interface Digest {
  madeOn: LocalDate;
  /** Something is dated after `madeOn`, and will count once its day comes. */
  isDatedAhead: boolean;
  /** Those that are not closed, most pressing first. */
  concerns: Concern[];
  schedule: Schedule;
}

export const scheduleOf = cachedLatest((history: HealthHistory, today: LocalDate): Schedule => {
  const { profile, cycleLogs, checks } = inForce(history);
  const unsettled = unsettledReports(history, today);
  return { profile, cycleLogs, unsettled, hasChecked: checks.length > 0, latestCheck: latestCheckDate(checks, today) };
});

/** Closed ones too, and those of what she has begun and not finished. */
export const allConcerns = cachedLatest(
  (history: HealthHistory, draft: Draft | null, noticed: SightingDraft | null, today: LocalDate) =>
    concernsWithDraft(withSighting(history, noticed), draft, today),
);

const abridgedSchedule = cachedLatest((history: HealthHistory, today: LocalDate) => {
  const whole = scheduleOf(history, today);
  const known = knownOn(history, today);
  const [earliest = today] = [
    today,
    whole.latestCheck ?? today,
    ...whole.unsettled.map((one) => one.reportedOn),
  ].sort();
  return {
    schedule: { ...whole, cycleLogs: flowLogsFor(earliest, known) },
    isDatedAhead:
      known.profile !== history.profile ||
      known.cycleLogs !== history.cycleLogs ||
      history.checks.some(({ localDate }) => localDate > today) ||
      history.followUps.some(({ date }) => date > today),
  };
});

/** A concern at rest may be followed for years, and Home tells only its latest step. */
const abridged = (concern: Concern): Concern =>
  concern.state === 'act'
    ? concern
    : { ...concern, keys: [], sightings: [concern.latest], steps: concern.steps.slice(-1), repeats: [] };

export function digestOf(
  history: HealthHistory,
  draft: Draft | null,
  noticed: SightingDraft | null,
  today: LocalDate,
): Digest {
  const open = allConcerns(history, draft, noticed, today).filter(({ state }) => state !== 'closed');
  return { madeOn: today, concerns: open.map(abridged), ...abridgedSchedule(history, today) };
}

/** The digest as it reads on that day, or null if only her whole history can tell. */
export function digestOn(digest: Digest, today: LocalDate): Digest | null {
  if (today < digest.madeOn || (today > digest.madeOn && digest.isDatedAhead)) return null;
  return { ...digest, concerns: digest.concerns.map((one) => ({ ...one, asking: isTimeToAsk(one, today) })) };
}
