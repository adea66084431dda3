/**
 * What her profile remembers of the starts and statuses that she has stated. A patch lists only the entries that it
 * changes, and lists are merged by date, so phones that were apart lose none of each other's.
 */
import { daysBetween } from '../dates';
import type { LocalDate, Profile } from '../types';
import { SAME_CYCLE_DAYS } from './periods';
import { earlierSpans } from './status';
import type { StatedStart, StatusSpan } from './types';

type Patch = Partial<Profile>;

/** Each means little without the others, so they change and travel together. */
export const STATUS_FIELDS = ['periodStatus', 'pauseReason', 'periodStatusSince'] as const;

/** Of two entries for one date, the later in the list stands. */
function byDate<Entry extends { date: LocalDate }>(entries: Entry[]): Entry[] {
  return [...new Map(entries.map((entry) => [entry.date, entry])).values()].sort((a, b) => (a.date < b.date ? -1 : 1));
}

function startsIn({ lastPeriodStart: date, statedStarts = [] }: Patch): StatedStart[] {
  return byDate(date ? [{ date }, ...statedStarts] : statedStarts);
}

function spansIn({ periodStatus, pauseReason = null, periodStatusSince: date, statusSpans = [] }: Patch): StatusSpan[] {
  return byDate(date && periodStatus ? [{ date, periodStatus, pauseReason }, ...statusSpans] : statusSpans);
}

/** Lays a patch over a profile, or over an earlier patch. */
export function mergeProfile<Stored extends Patch>(stored: Stored, patch: Patch): Stored {
  const { statedStarts = [], statusSpans = [], ...fields } = patch;
  return {
    ...stored,
    ...fields,
    ...(statedStarts.length > 0 && { statedStarts: byDate([...startsIn(stored), ...statedStarts]) }),
    ...(statusSpans.length > 0 && { statusSpans: byDate([...spansIn(stored), ...statusSpans]) }),
  };
}

/** Makes `start` her last period, and takes back every other start that she stated for `from` or later. */
export function restateStart(stored: Profile, start: StatedStart, from: LocalDate): Patch {
  const taken = startsIn(stored).filter(({ date }) => date >= from || date > start.date);
  const mistakes = taken.map(({ date }) => ({ date, mistaken: true }));
  return { lastPeriodStart: start.date, statedStarts: byDate<StatedStart>([...mistakes, start]) };
}

/** Where a patch does not say, a date more than 14 days on is a new period and any other is a correction. */
function startEntries(stored: Profile, { lastPeriodStart: date, statedStarts }: Patch): Patch {
  const before = stored.lastPeriodStart;
  if (date === undefined || date === before) return {};
  if (date === null) return { statedStarts: [{ date: before as LocalDate, mistaken: true }] };
  if (statedStarts?.some((start) => start.date === date && !start.mistaken)) return {};
  return restateStart(stored, { date }, before && daysBetween(before, date) <= SAME_CYCLE_DAYS ? before : date);
}

function statusEntries(stored: Profile, patch: Patch, today: LocalDate): Patch {
  const { periodStatus, pauseReason } = { ...stored, ...patch };
  const isNew =
    periodStatus !== stored.periodStatus ||
    (periodStatus === 'paused' && stored.pauseReason !== null && pauseReason !== stored.pauseReason);
  // Bleeding is judged from this date, so a new status takes the old one's only when told to.
  const { periodStatusSince: date = isNew ? today : stored.periodStatusSince } = patch;
  const status = { periodStatus, pauseReason, periodStatusSince: date };
  if (STATUS_FIELDS.every((field) => status[field] === stored[field])) return {};

  const listed = patch.statusSpans?.find((span) => span.date === date && !span.mistaken);
  // A phone has worked out the entries itself, perhaps over several changes.
  if (listed?.periodStatus === periodStatus && listed.pauseReason === pauseReason) return status;

  // The same status with another date is a correction.
  const standing = [...earlierSpans(stored).map((span) => span.date), isNew && stored.periodStatusSince];
  const mistakes = spansIn(stored)
    .filter((span) => !span.mistaken && !(standing.includes(span.date) && date && span.date < date))
    .map((span) => ({ ...span, mistaken: true }));
  return { ...status, statusSpans: byDate<StatusSpan>([...mistakes, ...spansIn(status)]) };
}

/** The patch with all that it implies: a whole, dated status, and the entries that keep or take back earlier ones. */
export function completePatch(stored: Profile, patch: Patch, today: LocalDate): Patch {
  return { ...patch, ...startEntries(stored, patch), ...statusEntries(stored, patch, today) };
}
