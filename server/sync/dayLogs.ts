import { randomUUID } from 'node:crypto';

import { fitsIn, LIMITS, mergeDayLog, type CycleLog } from '../../src/rules';
import type { Journal } from './journal';

/** For one date. A duplicate older than this many edits is merged like any other edit. */
const REMEMBERED_REVISIONS = 200;

/** Only the fields of a day log, and nothing of a deleted one but its mark. */
function tidy({ id, date, flow, symptoms, note, spotting, deleted, revision }: CycleLog): CycleLog {
  if (deleted) return { id, date, flow: 'none', symptoms: [], note: '', deleted, revision };
  return { id, date, flow, symptoms, note, spotting, deleted, revision };
}

/**
 * False when the merged note would outgrow its limit. The date is written again even when its log is unchanged,
 * because the phone takes the server's version from the next pull.
 */
export function applyDayLog(journal: Journal, incoming: CycleLog): boolean {
  const row = journal.get('cycleLogs', incoming.date);
  const stored: CycleLog | null = JSON.parse(row?.body ?? 'null');
  const applied: string[] = JSON.parse(row?.revisions ?? '[]');

  const repeated = stored && incoming.revision !== undefined && applied.includes(incoming.revision);
  const kept = repeated ? stored : tidy(mergeDayLog(stored, incoming, randomUUID()));
  if (!fitsIn(kept.note, LIMITS.mergedDayNote)) return false;

  // An edit also stands for those that it was made from, which may yet arrive late.
  const revisions = new Set(
    [...applied, ...(incoming.editedFrom ?? []), incoming.revision ?? [], kept.revision ?? []].flat(),
  );
  journal.replaceDay(incoming.date, {
    body: JSON.stringify(kept),
    revisions: JSON.stringify([...revisions].slice(-REMEMBERED_REVISIONS)),
  });
  return true;
}
