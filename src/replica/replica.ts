import { prepareDatabase } from '@/db/database';
import { readDocuments, writeDocuments } from '@/db/documents';
import { readPendingRows, readRecords, removeRecords, writeRecords } from '@/db/records';
import { transact, type Sql } from '@/db/sql';
import type { Instant, LocalDate } from '@/rules';

import { applyChange, makeSnapshot, type Change, type Snapshot } from './snapshot';

/** The clock and the source of ids, handed in so that the sync code runs anywhere. */
export interface Stamps {
  now: () => Instant;
  today: () => LocalDate;
  newId: () => string;
}

/** Works out a change from the data as it stands when its turn comes. */
export type Edit = (snapshot: Snapshot, stamps: Stamps) => Change;

/** One member's data on this phone: read from memory, and changed on disk first. */
export interface Replica {
  snapshot: () => Snapshot;
  apply: (edit: Edit) => Promise<Change>;
  close: () => Promise<void>;
}

export async function openReplica(
  connection: Sql,
  stamps: Stamps,
  onChange?: (snapshot: Snapshot) => void,
): Promise<Replica> {
  const database = await prepareDatabase(connection);
  let snapshot = await database.inTurn(async (sql) =>
    makeSnapshot(...(await Promise.all([readRecords(sql), readPendingRows(sql), readDocuments(sql)]))),
  );

  const apply: Replica['apply'] = (edit) =>
    database.inTurn(async (sql) => {
      const change = edit(snapshot, stamps);
      const { write = [], remove = [], documents = {} } = change;
      if (write.length + remove.length + Object.keys(documents).length === 0) return change;

      await transact(sql, async () => {
        if (remove.length > 0) await removeRecords(sql, remove);
        if (write.length > 0) await writeRecords(sql, write);
        await writeDocuments(sql, documents);
      });
      snapshot = applyChange(snapshot, change);
      onChange?.(snapshot);
      return change;
    });

  return { snapshot: () => snapshot, apply, close: database.close };
}
