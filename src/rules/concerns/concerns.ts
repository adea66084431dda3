/** Every change that she has reported, with what has been done about it. */
import { originalId } from '../check/order';
import { pressingEpisodes } from '../cycle/logAdvisories';
import { dateOfDay } from '../dates';
import { inForce } from '../inForce';
import { cachedOn, compareText } from '../lookup';
import type { HealthHistory, LocalDate } from '../types';
import { lumpTrails } from './lumps';
import { eventful, occasionsOf } from './occasions';
import { scaleTrails } from './scales';
import { signTrails } from './signs';
import { concernFrom } from './state';
import type { CheckSoFar, Occasion, Trail } from './trail';
import { CONCERN_STATES, EPISODE_KINDS, type Concern } from './types';

function episodeTrails(history: HealthHistory): Trail[] {
  const listed = new Set(history.clinicianContacts.flatMap(({ flagKeys }) => flagKeys));
  return pressingEpisodes(history).flatMap(({ code, days, heldFrom }): Trail[] => {
    const kind = EPISODE_KINDS.find((candidate) => candidate === code);
    const dates = days.map(dateOfDay);
    // A step of the first release names one day, and covers the whole run.
    const aliases = dates.map((date) => `log:${code}:${date}`).flatMap((key) => (listed.has(key) ? [[key]] : []));
    const traces = dates.map((date) => ({ key: `day:${code}:${date}`, date, source: 'log' as const, aliases }));
    return kind
      ? [{ id: `${kind}-${dates[0]}`, kind, side: null, gone: null, traces, heldFrom: dateOfDay(heldFrom) }]
      : [];
  });
}

function trailsOf(history: HealthHistory, draft: CheckSoFar | null): Trail[] {
  const { checks, sightings } = history;
  const occasions: Occasion[] = [...eventful(occasionsOf(checks)(sightings))];
  if (draft) occasions.push({ ...draft, source: 'draft', keyId: originalId(checks, draft.corrects ?? draft.id) });
  const trails = [...lumpTrails(occasions, history), ...signTrails(occasions), ...scaleTrails(history, draft)];
  // A correction under way repeats the sightings of its check.
  for (const trail of draft?.corrects ? trails : []) {
    trail.traces = trail.traces.filter((trace, _, all) => all.find(({ key }) => key === trace.key) === trace);
  }
  return [...trails, ...episodeTrails(history)];
}

export const savedTrails = cachedOn((history: HealthHistory) => trailsOf(inForce(history), null));

function mostPressingFirst(a: Concern, b: Concern): number {
  return (
    CONCERN_STATES.indexOf(a.state) - CONCERN_STATES.indexOf(b.state) ||
    Number(b.level === 'urgent') - Number(a.level === 'urgent') ||
    compareText(b.latest.date, a.latest.date)
  );
}

/** Closed ones too, most pressing first. `draft` is a check under way, as far as she has answered it. */
export function readConcerns(history: HealthHistory, today: LocalDate, draft: CheckSoFar | null = null): Concern[] {
  const standing = inForce(history);
  return (draft ? trailsOf(standing, draft) : savedTrails(history))
    .flatMap((trail) => concernFrom(trail, standing.clinicianContacts, today))
    .sort(mostPressingFirst);
}

/** Each lump and sign that was there when she last said, which the next check asks about first. Lumps lead. */
export const stillPresent = cachedOn((history: HealthHistory): Concern[] =>
  savedTrails(history)
    .filter(({ gone }) => !gone)
    .flatMap((trail) => concernFrom(trail, inForce(history).clinicianContacts, ''))
    .filter(({ present, kind, mark }) => present && (kind !== 'lump' || mark)),
);
