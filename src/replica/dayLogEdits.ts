import { isEmptyLog, mergeDayLog, type CycleLog } from '@/rules';

import { rowOf } from './recordKinds';
import type { Edit } from './replica';
import { pendingRowOf, type Snapshot } from './snapshot';

export type DayLogFields = Pick<CycleLog, 'date' | 'flow' | 'symptoms' | 'note' | 'spotting'>;

/** Forgetting an older revision costs only a merge where a replacement would have done. */
const REVISIONS_KEPT = 16;

const revisionsOf = (log: CycleLog | null): string[] => (log?.revision ? [log.revision] : []);

function revisionsSeen(snapshot: Snapshot, stored: CycleLog | null): string[] {
  const earlier = stored && pendingRowOf(snapshot, 'cycleLogs', stored) ? (stored.editedFrom ?? []) : [];
  const [lastSynced, ...ownEdits] = [...earlier, ...revisionsOf(stored)];
  return lastSynced ? [lastSynced, ...ownEdits.slice(1 - REVISIONS_KEPT)] : [];
}

/** `shown` is the log that she was looking at; an edit that has arrived since is merged with hers. Emptying a log deletes it. */
export const saveDayLog =
  (fields: DayLogFields, shown: CycleLog | null): Edit =>
  (snapshot, stamps) => {
    const stored = snapshot.records.cycleLogs.find(({ date }) => date === fields.date) ?? null;
    const live = stored?.deleted ? null : stored;
    const deleted = isEmptyLog(fields);
    if (deleted && !live) return {};

    const revision = stamps.newId();
    const edit = {
      ...fields,
      ...(deleted && { deleted }),
      id: live?.id ?? stamps.newId(),
      revision,
      editedFrom: revisionsOf(shown),
    };
    const log = { ...mergeDayLog(live, edit, revision), revision, editedFrom: revisionsSeen(snapshot, stored) };
    return { write: [rowOf('cycleLogs', log, 'pending')] };
  };

export const deleteDayLog = (shown: CycleLog): Edit =>
  saveDayLog({ date: shown.date, flow: 'none', symptoms: [], note: '' }, shown);
