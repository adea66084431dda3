import { deleteDatabaseAsync, openDatabaseAsync, type SQLiteDatabase } from 'expo-sqlite';

import { databaseFiles, forgetDatabaseFile, switchDatabaseFile } from './databaseFiles';

/** Another browser tab holds the database. */
class OpenElsewhereError extends Error {
  override name = 'OpenElsewhereError';
}

/** Long enough for the page that a reload replaced to let go. */
const LOCK_WAIT_MS = 2000;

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
  const [file] = await databaseFiles(userId);
  const database = await openDatabaseAsync(file, { useNewConnection: true });
  const read = database.getAllAsync.bind(database);
  // Here a failed query says only "Error finalizing statement". Run again as a script, it names the cause, such as damage.
  const getAllAsync = (source: string): Promise<unknown[]> =>
    read(source).catch((error) => database.execAsync(source).then(() => Promise.reject(error)));
  return Object.assign(database, { getAllAsync });
}

async function deleteFile(file: string): Promise<void> {
  await claimStorage();
  await deleteDatabaseAsync(file);
  // A page that closed in the middle of a write leaves its journal, which can hold her records.
  await deleteDatabaseAsync(`${file}-journal`);
}

export const setMemberDatabaseAside = (userId: string): Promise<void> => switchDatabaseFile(userId, deleteFile);

export async function eraseMemberDatabase(userId: string): Promise<void> {
  for (const file of await databaseFiles(userId)) await deleteFile(file);
  await forgetDatabaseFile(userId);
}
