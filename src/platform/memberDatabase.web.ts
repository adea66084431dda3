import { deleteDatabaseAsync, openDatabaseAsync, type SQLiteDatabase } from 'expo-sqlite';

import { OpenElsewhereError } from './openElsewhereError';

/** Long enough for the page that a reload replaced to let go. */
const LOCK_WAIT_MS = 2000;

const fileOf = (userId: string): string => `member-${userId}.db`;

let holdsLock = false;

/** One tab at a time can hold the browser's files, and a failed try breaks the SQLite worker for good. */
async function claimStorage(): Promise<void> {
  if (holdsLock) return;
  await new Promise<void>((resolve, reject) => {
    const holdUntilClosed = (): Promise<never> => new Promise(() => resolve());
    navigator.locks
      .request('breast-health.database', { signal: AbortSignal.timeout(LOCK_WAIT_MS) }, holdUntilClosed)
      .catch(() => reject(new OpenElsewhereError()));
  });
  holdsLock = true;
}

export async function openMemberDatabase(userId: string): Promise<SQLiteDatabase> {
  await claimStorage();
  return openDatabaseAsync(fileOf(userId), { useNewConnection: true });
}

export async function eraseMemberDatabase(userId: string): Promise<void> {
  await claimStorage();
  await deleteDatabaseAsync(fileOf(userId));
  // A page that closed in the middle of a write leaves its journal, which can hold her records.
  await deleteDatabaseAsync(`${fileOf(userId)}-journal`);
}
