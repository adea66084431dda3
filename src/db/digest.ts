import type { Digest } from '@/rules';

import type { Sql } from './sql';

/** Null unless this version of the app made it, since another's rules may differ. */
export async function readDigest(sql: Sql, appVersion: string): Promise<Digest | null> {
  const [row] = await sql.getAllAsync<{ app_version: string; body: string }>('SELECT app_version, body FROM digest');
  return row?.app_version === appVersion ? JSON.parse(row.body) : null;
}

export async function writeDigest(sql: Sql, appVersion: string, digest: Digest | null): Promise<void> {
  await sql.runAsync('INSERT OR REPLACE INTO digest VALUES (1, ?, ?)', [appVersion, JSON.stringify(digest)]);
}
