import { getRandomBytes } from 'expo-crypto';
import { deleteDatabaseAsync, openDatabaseAsync, type SQLiteDatabase } from 'expo-sqlite';

import { readSecret, removeSecret, writeSecret } from './secrets';

const fileOf = (userId: string): string => `member-${userId}.db`;
const keyNameOf = (userId: string): string => `breast-health.database-key.${userId}`;

const newKey = (): string => Array.from(getRandomBytes(32), (byte) => byte.toString(16).padStart(2, '0')).join('');

/** expo-sqlite rejects when there is no such file; without its key, one that stays is unreadable. */
const deleteFile = (userId: string): Promise<void> => deleteDatabaseAsync(fileOf(userId)).catch(() => undefined);

/** Opens her encrypted database. If the key cannot be read, this rejects and deletes nothing. */
export async function openMemberDatabase(userId: string): Promise<SQLiteDatabase> {
  let key = await readSecret(keyNameOf(userId));
  if (key === null) {
    // A file with no key came from another phone's backup; her records come back from the server.
    await deleteFile(userId);
    key = newKey();
    await writeSecret(keyNameOf(userId), key);
  }
  const database = await openDatabaseAsync(fileOf(userId), { useNewConnection: true });
  await database.execAsync(`PRAGMA key = "x'${key}'"`);
  return database;
}

export async function eraseMemberDatabase(userId: string): Promise<void> {
  await deleteFile(userId);
  await removeSecret(keyNameOf(userId));
}
