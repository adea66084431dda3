import { prepareDatabase } from '@/db/database';
import { writeDigest } from '@/db/digest';
import { readDocuments, writeDocuments } from '@/db/documents';
import { readPendingRows, readRecords, removeRecords, writeRecords } from '@/db/records';
import { isDamage, transact, type Sql } from '@/db/sql';
import { RECORD_KINDS, type Instant, type LocalDate } from '@/rules';

import { digestToKeep, readPreview, type Preview } from './preview';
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
  /** For a database whose digest is missing or out of date, which may see no change before the next launch. */
  renewDigest: () => Promise<void>;
  close: () => Promise<void>;
}

export interface ReplicaOptions {
  onChange?: (snapshot: Snapshot) => void;
  /** When a save meets damage, all that memory holds is written to this, and nothing is lost. */
  freshFile?: () => Promise<Sql>;
  /** Whose rules make the digest. Without it, each change leaves none. */
  appVersion?: string;
  /** Called first, if there is a digest that holds today. Her records are read once it resolves. */
  onPreview?: (preview: Preview) => Promise<void>;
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

export async function openReplica(
  connection: Sql,
  stamps: Stamps,
  { onChange, freshFile, appVersion = '', onPreview }: ReplicaOptions = {},
): Promise<Replica> {
  let shownDigestDay: LocalDate | undefined;
  async function readSnapshot(sql: Sql): Promise<Snapshot> {
    const documents = readDocuments(sql);
    const preview = onPreview && (await readPreview(sql, documents, appVersion, stamps.today()));
    shownDigestDay = preview?.digest.madeOn;
    if (preview) await onPreview(preview);
    return makeSnapshot(...(await Promise.all([readRecords(sql), readPendingRows(sql), documents])));
  }

  function commit(sql: Sql, { write = [], remove = [], documents = {} }: Change, after: Snapshot): Promise<void> {
    return transact(sql, async () => {
      if (remove.length > 0) await removeRecords(sql, remove);
      if (write.length > 0) await writeRecords(sql, write);
      await writeDocuments(sql, documents);
      await writeDigest(sql, appVersion, appVersion ? digestToKeep(after, stamps.today()) : null);
    });
  }

  const database = await prepareDatabase(connection);
  let snapshot = await database.inTurn(readSnapshot).catch(async (error) => {
    await database.close().catch(() => undefined);
    throw error;
  });

  // Stays set until a rebuild succeeds, so that no later change is written alone into an empty file.
  let isDamaged = false;
  async function save(sql: Sql, change: Change, after: Snapshot): Promise<void> {
    try {
      if (!isDamaged) return await commit(sql, change, after);
    } catch (error) {
      if (!freshFile || !isDamage(error)) throw error;
      isDamaged = true;
    }
    if (freshFile) await commit(await database.replace(freshFile), wholeOf(after), after);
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

  async function renewDigest(): Promise<void> {
    if (shownDigestDay !== stamps.today()) await database.inTurn((sql) => commit(sql, {}, snapshot));
  }

  return { instanceId: stamps.newId(), snapshot: () => snapshot, apply, renewDigest, close: database.close };
}
