import type { RecordRow } from '@/db/records';
import { awardKey, type RecordKind, type RecordTypes } from '@/rules';

interface KindTraits<Record> {
  /** What makes two versions the same record. */
  key: (record: Record) => string;
  time: (record: Record) => string;
}

const byId = ({ id }: { id: string }): string => id;

const TRAITS: { [Kind in RecordKind]: KindTraits<RecordTypes[Kind]> } = {
  checks: { key: byId, time: (check) => check.completedAt },
  cycleLogs: { key: (log) => log.date, time: (log) => log.date },
  quizAttempts: { key: byId, time: (attempt) => attempt.completedAt },
  baselineResets: { key: byId, time: (reset) => reset.createdAt },
  clinicianContacts: { key: byId, time: (contact) => contact.createdAt },
  sightings: { key: byId, time: (sighting) => sighting.createdAt },
  followUps: { key: byId, time: (followUp) => followUp.createdAt },
  withdrawals: { key: byId, time: (withdrawal) => withdrawal.createdAt },
  // Keyed by what earned it, so the server's entry takes the place of the phone's pending one.
  pointEntries: { key: awardKey, time: (entry) => entry.createdAt },
};

export function keyOf<Kind extends RecordKind>(kind: Kind, record: RecordTypes[Kind]): string {
  return TRAITS[kind].key(record);
}

/** Sorts in place, oldest first, in the same order on every phone. */
export function sortRecords<Kind extends RecordKind>(kind: Kind, records: RecordTypes[Kind][]): RecordTypes[Kind][] {
  const { key, time } = TRAITS[kind];
  return records.sort((a, b) => ((time(a) === time(b) ? key(a) < key(b) : time(a) < time(b)) ? -1 : 1));
}

export function rowOf<Kind extends RecordKind>(
  kind: Kind,
  body: RecordTypes[Kind],
  syncState: RecordRow['syncState'],
): RecordRow {
  return { kind, key: keyOf(kind, body), body, syncState, refusal: null };
}
