import { sql } from 'kysely';

import { clearThrottle } from '../auth/throttle';
import type { Context } from '../context';
import { isPostgres } from '../db/engine';
import type { Api } from '../http/validation';

export function accountRoutes(api: Api, { db }: Context): void {
  api.delete('/account', { schema: { summary: 'Delete the account and every record' } }, async ({ member }, reply) => {
    await db.transaction().execute(async (trx) => {
      // Every table with a member's id cascades from this row. The other two know her by address.
      const deleted = await trx.deleteFrom('members').where('id', '=', member.id).returning('email').executeTakeFirst();
      if (!deleted) return;
      await trx.deleteFrom('challenges').where('email', '=', deleted.email).execute();
      await clearThrottle(trx, deleted.email);
    });
    // Her rows would otherwise stay readable in the write-ahead log.
    if (!isPostgres(db)) await sql`pragma wal_checkpoint(truncate)`.execute(db);
    return reply.code(204).send();
  });
}
