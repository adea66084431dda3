import { sql } from 'kysely';

import { scratchDatabase } from '../testing/databases';
import { openDatabase } from './open';

// Killing the process cannot show this: only a power cut loses what was written and not flushed.
test('SQLite flushes every commit, which is not its default with a write-ahead log', async () => {
  const database = await scratchDatabase('SQLite');
  for (const file of ['new', 'existing']) {
    const db = await openDatabase(database.options, async () => {});
    const { rows } = await sql`select * from pragma_journal_mode, pragma_synchronous`.execute(db);
    await db.destroy();
    expect([file, ...rows]).toEqual([file, { journal_mode: 'wal', synchronous: 2 }]);
  }
  await database.drop();
});
