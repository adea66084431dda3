import type { RecordKind, RecordLists, RecordTypes, RejectionCode } from '@/rules';

import type { Sql } from './sql';

export interface RecordAddress {
  kind: RecordKind;
  key: string;
}

export interface RecordRow extends RecordAddress {
  body: RecordTypes[RecordKind];
  syncState: 'pending' | 'synced';
  /** Why the server would not take a pending record. */
  refusal: RejectionCode | null;
}

export type PendingRow = Pick<RecordRow, 'kind' | 'key' | 'refusal'>;

/** Each kind crosses to JavaScript as one string, which is far quicker than a row at a time. */
export async function readRecords(sql: Sql): Promise<Partial<RecordLists>> {
  const rows = await sql.getAllAsync<{ kind: RecordKind; bodies: string }>(
    'SELECT kind, group_concat(body) AS bodies FROM records GROUP BY kind',
  );
  return Object.fromEntries(rows.map(({ kind, bodies }) => [kind, JSON.parse(`[${bodies}]`)]));
}

export function readPendingRows(sql: Sql): Promise<PendingRow[]> {
  return sql.getAllAsync<PendingRow>("SELECT kind, key, refusal FROM records WHERE sync_state = 'pending'");
}

export async function writeRecords(sql: Sql, rows: RecordRow[]): Promise<void> {
  await sql.runAsync(
    `INSERT OR REPLACE INTO records (kind, key, body, sync_state, refusal)
     SELECT value ->> 'kind', value ->> 'key', value -> 'body', value ->> 'syncState', value ->> 'refusal'
     FROM json_each(?)`,
    [JSON.stringify(rows)],
  );
}

export async function removeRecords(sql: Sql, addresses: RecordAddress[]): Promise<void> {
  await sql.runAsync(
    "DELETE FROM records WHERE (kind, key) IN (SELECT value ->> 'kind', value ->> 'key' FROM json_each(?))",
    [JSON.stringify(addresses)],
  );
}
