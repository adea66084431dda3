/**
 * What version 0.1.0 stored for one member, written by that version's own code. The files beside this one never change.
 *
 * 2026-09-08  Her baseline, a quiz, a username and a picture
 * 2026-10-08  Four marks. Right: 10 o'clock, 12 mm, and armpit, 8 mm. Left: collarbone, and nipple, 5 mm
 * 2026-10-09  A contact about all four
 * 2026-11-08  The first is 18 mm, the nipple's has gone, discharge on the left. She redeems a bookmark
 * 2026-12-08  Unsent: three carried marks and a skin change on the right, a baseline reset, four logs, a profile edit
 * 2027-01-05  A draft with the right side answered and the left half answered, with discharge
 */
import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import type { Engine } from '../../server/testing/databases';
import type { Sql } from '../../src/db/sql';
import { openTestDatabase } from '../sqlite';
import storage from './storage.json';

/** How that version read these records: its open flags, and the places of the first four marks. */
export { default as RELEASED_READINGS } from './readings.json';

export const RELEASED_STORAGE = storage;
export const RELEASED_TODAY = '2027-01-05';

/** Her token works on both server databases, and so does the tests' usual password. */
export const RELEASED_MEMBER: { email: string; token: string; userId: string } = JSON.parse(
  storage.secureStore['breast-health.session'],
);

const read = (name: string): string => readFileSync(join(__dirname, name), 'utf8');

export const releasedServerScript = (engine: Engine): string => read(`server.${engine.toLowerCase()}.sql`);

export const releasedPhoneScript = (): string => read('phone.sql');

export async function releasedPhoneDatabase(file?: string): Promise<Sql> {
  const sql = openTestDatabase(file);
  await sql.execAsync(releasedPhoneScript());
  return sql;
}
