/**
 * An account has two file names. A damaged database is set aside by changing to the other, since a browser's cannot be
 * renamed. Which is in use is kept beside the key, so that neither outlives the other.
 */
import { readSecret, removeSecret, writeSecret } from './secrets';

const choiceOf = (userId: string): string => `breast-health.database-file.${userId}`;

export async function databaseFiles(userId: string): Promise<[inUse: string, other: string]> {
  const [first, second] = [`member-${userId}.db`, `member-${userId}.2.db`];
  return (await readSecret(choiceOf(userId))) === second ? [second, first] : [first, second];
}

/** The next opening gives an empty database. Only the latest damaged file is kept. */
export async function switchDatabaseFile(userId: string, deleteFile: (file: string) => Promise<void>): Promise<void> {
  const [, other] = await databaseFiles(userId);
  await deleteFile(other);
  await writeSecret(choiceOf(userId), other);
}

export const forgetDatabaseFile = (userId: string): Promise<void> => removeSecret(choiceOf(userId));
