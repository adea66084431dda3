import { NO_DOCUMENTS, type Documents } from '@/db/documents';
import type { PendingRow, RecordAddress, RecordRow } from '@/db/records';
import {
  DEFAULT_PROFILE,
  HEALTH_KINDS,
  inForce,
  mergeProfile,
  noRecords,
  readStoredDraft,
  RECORD_KINDS,
  type HealthHistory,
  type Profile,
  type RecordKind,
  type RecordLists,
  type RecordTypes,
} from '@/rules';

import { keyOf, sortRecords } from './recordKinds';

/** Everything in one member's database. A part that a change leaves alone keeps its identity. */
export interface Snapshot {
  /** Oldest first; the logs include deleted ones. */
  records: RecordLists;
  pending: ReadonlyMap<string, PendingRow>;
  documents: Documents;
  /** The records that stand, with her withdrawals and corrections applied. */
  history: HealthHistory;
}

/** Applied whole or not at all. */
export interface Change {
  write?: RecordRow[];
  remove?: RecordAddress[];
  documents?: Partial<Documents>;
}

const addressText = ({ kind, key }: RecordAddress): string => `${kind}/${key}`;

export function pendingRowOf<Kind extends RecordKind>(
  { pending }: Pick<Snapshot, 'pending'>,
  kind: Kind,
  record: RecordTypes[Kind],
): PendingRow | undefined {
  return pending.get(addressText({ kind, key: keyOf(kind, record) }));
}

function profileOf({ member, profileEdits }: Documents): Profile {
  return mergeProfile({ ...DEFAULT_PROFILE, ...member }, profileEdits);
}

function historyOf(records: RecordLists, documents: Documents, before?: Snapshot): HealthHistory {
  const sameProfile =
    before?.documents.member === documents.member && before.documents.profileEdits === documents.profileEdits;
  const lists = Object.fromEntries(HEALTH_KINDS.map((kind) => [kind, records[kind]])) as Omit<HealthHistory, 'profile'>;
  const history: HealthHistory = inForce({
    ...lists,
    profile: sameProfile ? before.history.profile : profileOf(documents),
    cycleLogs:
      before?.records.cycleLogs === records.cycleLogs
        ? before.history.cycleLogs
        : records.cycleLogs.filter((log) => !log.deleted),
  });
  const parts = Object.keys(history) as (keyof HealthHistory)[];
  return before && parts.every((part) => history[part] === before.history[part]) ? before.history : history;
}

export function makeSnapshot(stored: Partial<RecordLists>, pendingRows: PendingRow[], saved: Documents): Snapshot {
  const records = { ...noRecords(), ...stored };
  const documents = { ...saved, draft: saved.draft && readStoredDraft(saved.draft, records.checks) };
  for (const kind of RECORD_KINDS) sortRecords(kind, records[kind]);
  const pending = new Map(pendingRows.map((row) => [addressText(row), row]));
  return { records, pending, documents, history: historyOf(records, documents) };
}

export const EMPTY_SNAPSHOT: Snapshot = makeSnapshot({}, [], NO_DOCUMENTS);

function changedList(list: RecordRow['body'][], kind: RecordKind, change: Change): RecordRow['body'][] {
  const written = change.write?.filter((row) => row.kind === kind) ?? [];
  const removed = change.remove?.filter((address) => address.kind === kind) ?? [];
  if (written.length + removed.length === 0) return list;

  const byKey = new Map(list.map((record) => [keyOf(kind, record), record]));
  // A row whose sync state alone moved leaves the list, and all that is cached on it, as it was.
  if (removed.length === 0 && written.every(({ key, body }) => byKey.get(key) === body)) return list;
  for (const { key } of removed) byKey.delete(key);
  for (const { key, body } of written) byKey.set(key, body);
  return sortRecords(kind, [...byKey.values()]);
}

function changedPending(before: Snapshot['pending'], { write = [], remove = [] }: Change): Snapshot['pending'] {
  if (write.length + remove.length === 0) return before;
  const pending = new Map(before);
  for (const address of [...remove, ...write]) pending.delete(addressText(address));
  for (const { kind, key, refusal, syncState } of write) {
    if (syncState === 'pending') pending.set(addressText({ kind, key }), { kind, key, refusal });
  }
  return pending;
}

export function applyChange(before: Snapshot, change: Change): Snapshot {
  const lists = RECORD_KINDS.map((kind) => [kind, changedList(before.records[kind], kind, change)]);
  const records = Object.fromEntries(lists) as RecordLists;
  const documents = { ...before.documents, ...change.documents };
  const pending = changedPending(before.pending, change);
  return { records, pending, documents, history: historyOf(records, documents, before) };
}
