import { prepareDatabase } from '@/db/database';
import { readDocuments, writeDocuments } from '@/db/documents';
import { readPendingRows, readRecords, removeRecords, writeRecords } from '@/db/records';
import { isDamage, transact, type Sql } from '@/db/sql';
import { RECORD_KINDS, type Instant, type LocalDate } from '@/rules';

import { rowOf } from './recordKinds';
import { applyChange, makeSnapshot, pendingRowOf, type Change, type Snapshot } from './snapshot';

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
  /** New at each opening. The server knows this app's own uploads by it. */
  instanceId: string;
  snapshot: () => Snapshot;
  apply: (edit: Edit) => Promise<Change>;
  close: () => Promise<void>;
}

function commit(sql: Sql, { write = [], remove = [], documents = {} }: Change): Promise<void> {
  return transact(sql, async () => {
    if (remove.length > 0) await removeRecords(sql, remove);
    if (write.length > 0) await writeRecords(sql, write);
    await writeDocuments(sql, documents);
  });
}

/** The change that makes this snapshot out of an empty database. */
function wholeOf(snapshot: Snapshot): Change {
  const write = RECORD_KINDS.flatMap((kind) =>
    snapshot.records[kind].map((record) => {
      const pending = pendingRowOf(snapshot, kind, record);
      return { ...rowOf(kind, record, pending ? 'pending' : 'synced'), ...pending };
    }),
  );
  return { write, documents: snapshot.documents };
}

async function readSnapshot(sql: Sql): Promise<Snapshot> {
  return makeSnapshot(...(await Promise.all([readRecords(sql), readPendingRows(sql), readDocuments(sql)])));
}

/** When a save meets damage, all that memory holds is written to a `freshFile`, and nothing is lost. */
export async function openReplica(
  connection: Sql,
  stamps: Stamps,
  onChange?: (snapshot: Snapshot) => void,
  freshFile?: () => Promise<Sql>,
): Promise<Replica> {
  const database = await prepareDatabase(connection);
  let snapshot = await database.inTurn(readSnapshot).catch(async (error) => {
    await database.close().catch(() => undefined);
    throw error;
  });

  // Stays set until a rebuild succeeds, so that no later change is written alone into an empty file.
  let isDamaged = false;
  async function save(sql: Sql, change: Change, after: Snapshot): Promise<void> {
    try {
      if (!isDamaged) return await commit(sql, change);
    } catch (error) {
      if (!freshFile || !isDamage(error)) throw error;
      isDamaged = true;
    }
    if (freshFile) await commit(await database.replace(freshFile), wholeOf(after));
    isDamaged = false;
  }

  const apply: Replica['apply'] = (edit) =>
    database.inTurn(async (sql) => {
      const change = edit(snapshot, stamps);
      const { write = [], remove = [], documents = {} } = change;
      if (write.length + remove.length + Object.keys(documents).length === 0) return change;

      const after = applyChange(snapshot, change);
      await save(sql, change, after);
      snapshot = after;
      onChange?.(snapshot);
      return change;
    });

  return { instanceId: stamps.newId(), snapshot: () => snapshot, apply, close: database.close };
}
