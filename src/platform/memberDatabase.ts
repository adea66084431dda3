import { getRandomBytes } from 'expo-crypto';
import { deleteDatabaseAsync, openDatabaseAsync, type SQLiteDatabase } from 'expo-sqlite';

import { chooseDatabaseFile, databaseFiles, forgetDatabaseFile } from './databaseFiles';
import { readSecret, removeSecret, writeSecret } from './secrets';

const keyNameOf = (userId: string): string => `breast-health.database-key.${userId}`;

const newKey = (): string => Array.from(getRandomBytes(32), (byte) => byte.toString(16).padStart(2, '0')).join('');

/** expo-sqlite rejects when there is no such file; without its key, one that stays is unreadable. */
const deleteFile = (file: string): Promise<void> => deleteDatabaseAsync(file).catch(() => undefined);

/** Opens her encrypted database. If the key cannot be read, this rejects and deletes nothing. */
export async function openMemberDatabase(userId: string): Promise<SQLiteDatabase> {
  const [files, storedKey] = await Promise.all([databaseFiles(userId), readSecret(keyNameOf(userId))]);
  const key = storedKey ?? newKey();
  if (storedKey === null) {
    // A file with no key came from another phone's backup; her records come back from the server.
    for (const file of files) await deleteFile(file);
    await writeSecret(keyNameOf(userId), key);
  }
  const database = await openDatabaseAsync(files[0], { useNewConnection: true });
  await database.execAsync(`PRAGMA key = "x'${key}'"`);
  return database;
}

/** The next opening gives an empty database. Only the latest damaged file is kept. */
export async function setMemberDatabaseAside(userId: string): Promise<void> {
  const [, other] = await databaseFiles(userId);
  await deleteFile(other);
  await chooseDatabaseFile(userId, other);
}

export async function eraseMemberDatabase(userId: string): Promise<void> {
  for (const file of await databaseFiles(userId)) await deleteFile(file);
  await removeSecret(keyNameOf(userId));
  await forgetDatabaseFile(userId);
}
