import { getRandomBytes } from 'expo-crypto';
import { deleteDatabaseAsync, openDatabaseAsync, type SQLiteDatabase } from 'expo-sqlite';

import type { Sql } from '@/db/sql';

import { databaseFiles, forgetDatabaseFile, switchDatabaseFile } from './databaseFiles';
import { readSecret, removeSecret, writeSecret } from './secrets';

const keyNameOf = (userId: string): string => `breast-health.database-key.${userId}`;

const newKey = (): string => Array.from(getRandomBytes(32), (byte) => byte.toString(16).padStart(2, '0')).join('');

/** expo-sqlite deletes only the file named, and rejects if it is absent. One that stays is unreadable without its key. */
async function deleteFile(file: string): Promise<void> {
  for (const part of ['', '-wal', '-shm']) await deleteDatabaseAsync(file + part).catch(() => undefined);
}

/** What SQLCipher says of a page that it cannot decrypt, and of every statement after that. */
const MAYBE_DAMAGE = /out of memory|SQL logic error/;

/** Makes a damaged page fail as it does in plain SQLite. A real lack of memory must not cost her the file. */
function namingDamage(database: SQLiteDatabase): Sql {
  async function explain(error: Error): Promise<never> {
    const faults = MAYBE_DAMAGE.test(error.message) ? await database.getAllAsync('PRAGMA cipher_integrity_check') : [];
    throw faults.length > 0 ? new Error('database disk image is malformed') : error;
  }
  return {
    execAsync: (source) => database.execAsync(source).catch(explain),
    runAsync: (source, params) => database.runAsync(source, params).catch(explain),
    getAllAsync: <Row>(source: string) => database.getAllAsync<Row>(source).catch(explain),
    closeAsync: () => database.closeAsync(),
  };
}

/** Opens her encrypted database. If the key cannot be read, this rejects and deletes nothing. */
export async function openMemberDatabase(userId: string): Promise<Sql> {
  const [files, storedKey] = await Promise.all([databaseFiles(userId), readSecret(keyNameOf(userId))]);
  const key = storedKey ?? newKey();
  if (storedKey === null) {
    // A file with no key came from another phone's backup; her records come back from the server.
    for (const file of files) await deleteFile(file);
    await writeSecret(keyNameOf(userId), key);
  }
  const database = await openDatabaseAsync(files[0], { useNewConnection: true });
  await database.execAsync(`PRAGMA key = "x'${key}'"`);
  return namingDamage(database);
}

export const setMemberDatabaseAside = (userId: string): Promise<void> => switchDatabaseFile(userId, deleteFile);

export async function eraseMemberDatabase(userId: string): Promise<void> {
  for (const file of await databaseFiles(userId)) await deleteFile(file);
  await removeSecret(keyNameOf(userId));
  await forgetDatabaseFile(userId);
}
