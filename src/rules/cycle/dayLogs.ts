import { countWhile } from '../lookup';
import type { LocalDate } from '../types';
import { DAY_SYMPTOMS, FLOWS, type CycleLog } from './types';

export function logOn(cycleLogs: readonly CycleLog[], date: LocalDate): CycleLog | null {
  const log = cycleLogs[countWhile(cycleLogs, (earlier) => earlier.date < date)];
  return log?.date === date ? log : null;
}

export function isEmptyLog({ flow, symptoms, note }: Pick<CycleLog, 'flow' | 'symptoms' | 'note'>): boolean {
  return flow === 'none' && symptoms.length === 0 && note === '';
}

/** Flow that counts toward a period. */
export function isPeriodFlow(log: Pick<CycleLog, 'flow' | 'spotting'>): boolean {
  return log.flow !== 'none' && !log.spotting;
}

function sameContent(a: CycleLog, b: CycleLog): boolean {
  if (a.deleted || b.deleted) return Boolean(a.deleted && b.deleted);
  return (
    a.flow === b.flow &&
    a.note === b.note &&
    Boolean(a.spotting) === Boolean(b.spotting) &&
    DAY_SYMPTOMS.every((symptom) => a.symptoms.includes(symptom) === b.symptoms.includes(symptom))
  );
}

/** Beyond this, V8's search can take the product of the two lengths, so a longer part is looked for only at the ends. */
const LONGEST_SEARCH = 250;

function holds(note: string, part: string): boolean {
  return part.length <= LONGEST_SEARCH ? note.includes(part) : note.startsWith(part) || note.endsWith(part);
}

function joinNotes(first: string, second: string): string {
  if (holds(first, second)) return first;
  return holds(second, first) ? second : `${first}\n${second}`;
}

function combine(stored: CycleLog, incoming: CycleLog, revision: string): CycleLog {
  const both = [stored, incoming];
  const spotting = both.some((log) => log.spotting) && !both.some(isPeriodFlow);
  return {
    // Two logs make a third, which an old deletion of either cannot name.
    id: stored.id === incoming.id ? stored.id : revision,
    date: stored.date,
    flow: FLOWS.indexOf(incoming.flow) > FLOWS.indexOf(stored.flow) ? incoming.flow : stored.flow,
    symptoms: DAY_SYMPTOMS.filter((symptom) => both.some((log) => log.symptoms.includes(symptom))),
    note: joinNotes(stored.note, incoming.note),
    ...(spotting && { spotting }),
    revision,
  };
}

/** The log to keep for a date when `incoming` arrives. It is `stored` itself when there is nothing to write. */
export function mergeDayLog(stored: CycleLog | null, incoming: CycleLog, newRevision: string): CycleLog {
  const { editedFrom, ...content } = incoming;
  const replacement = { ...content, revision: incoming.revision ?? newRevision };
  if (!stored || (stored.revision !== undefined && editedFrom?.includes(stored.revision))) return replacement;
  if (sameContent(stored, incoming)) return stored;

  const sameLog = stored.id === incoming.id;
  if (stored.deleted) {
    if (!sameLog) return replacement;
    // An edit outlives a deletion that it had not seen, under an id which that deletion cannot name. A mere copy does not.
    return editedFrom?.length ? { ...replacement, id: newRevision } : stored;
  }
  // Naming nothing seen, it is the latest word of a client that tracks no revisions, or a deletion that was
  // settled before the server went back to a backup.
  if (sameLog && editedFrom === undefined && (incoming.revision === undefined || incoming.deleted)) return replacement;
  return incoming.deleted ? stored : combine(stored, incoming, newRevision);
}
