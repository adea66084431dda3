/** The part of expo-sqlite's connection that the app uses. */
export interface Sql {
  execAsync(source: string): Promise<void>;
  runAsync(source: string, params: (string | null)[]): Promise<unknown>;
  getAllAsync<Row>(source: string): Promise<Row[]>;
  closeAsync(): Promise<void>;
}

export async function transact(sql: Sql, work: () => Promise<void>): Promise<void> {
  await sql.execAsync('BEGIN IMMEDIATE');
  try {
    await work();
    await sql.execAsync('COMMIT');
  } catch (error) {
    // On a full disk SQLite has already rolled back, and the second complaint would hide the cause.
    await sql.execAsync('ROLLBACK').catch(() => undefined);
    throw error;
  }
}

/** expo-sqlite gives only SQLite's words. A full disk, a lock or an unreadable key is not damage. */
export const isDamage = (error: unknown): boolean =>
  /^SyntaxError|file is not a database|malformed|unsupported file format/.test(String(error));
