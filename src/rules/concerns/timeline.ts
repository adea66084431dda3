import type { LocalDate } from '../types';
import { changeIn, isRepeatOf, needsAction } from './state';
import type { Change, ClinicianContact, Concern, ConcernSighting } from './types';

export type TimelineEntry = { date: LocalDate } & (
  | { kind: 'sighted'; sighting: ConcernSighting; change: Change; since: LocalDate; count: number }
  | { kind: 'gone'; checkId: string }
  /** `ids` are the records that go if she withdraws it: a step takes its repeats with it. */
  | { kind: 'step' | 'repeat'; step: ClinicianContact; ids: string[] }
);

function sightingEntries({ sightings, gone }: Concern): TimelineEntry[] {
  const entries = sightings.flatMap((sighting): TimelineEntry[] => {
    const { date, wasGone } = sighting;
    const entry = {
      kind: 'sighted',
      date,
      sighting,
      change: changeIn(sighting, sightings),
      since: date,
      count: 1,
    } as const;
    return wasGone ? [{ kind: 'gone', ...wasGone }, entry] : [entry];
  });
  return gone ? [...entries, { kind: 'gone', ...gone }] : entries;
}

function stepEntries({ steps, repeats, sightings }: Concern): (TimelineEntry & { step: ClinicianContact })[] {
  const idsWith = (step: ClinicianContact): string[] =>
    [step, ...repeats.filter((one) => isRepeatOf(one, step))].map(({ id }) => id);
  const lastCovered = ({ flagKeys, date }: ClinicianContact): LocalDate =>
    sightings.findLast(({ key }) => flagKeys.includes(key))?.date ?? date;
  return [
    ...steps.map((step) => ({ kind: 'step' as const, date: step.date, step, ids: idsWith(step) })),
    ...repeats.map((step) => ({ kind: 'repeat' as const, date: lastCovered(step), step, ids: [step.id] })),
  ];
}

/** Newest first. Logged days in a row are one entry, and so are checks in a row with no change. */
export function timelineOf(concern: Concern): TimelineEntry[] {
  const entries = sightingEntries(concern);
  for (const entry of stepEntries(concern)) {
    const isLater = (other: TimelineEntry): boolean =>
      other.date > entry.date || (other.date === entry.date && other.kind === 'sighted' && !other.sighting.covered);
    entries.splice(entries.findLastIndex((other) => !isLater(other)) + 1, 0, entry);
  }

  const folded: TimelineEntry[] = [];
  for (const entry of entries.reverse()) {
    const later = folded.at(-1);
    const joins =
      entry.kind === 'sighted' &&
      later?.kind === 'sighted' &&
      needsAction(entry.sighting) === needsAction(later.sighting) &&
      [entry, later].every(
        ({ sighting: { source, size }, change }) =>
          source === 'log' || (source === 'check' && change === 'same' && !size),
      );
    if (joins) folded[folded.length - 1] = { ...later, since: entry.date, count: later.count + 1 };
    else folded.push(entry);
  }
  return folded;
}
