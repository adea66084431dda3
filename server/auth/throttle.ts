/** Limits by e-mail address. They are kept in the database, so they hold across processes and network addresses. */
import { addMinutes } from 'date-fns/addMinutes';
import { sql } from 'kysely';

import type { Context } from '../context';
import type { Database } from '../db/tables';
import { Refusal } from '../http/errors';
import { digest } from './secrets';

const ADDRESS_LIMITS = {
  signin: { most: 10, minutes: 15 },
  mailsPerHour: { most: 10, minutes: 60 },
  mailsPerDay: { most: 20, minutes: 24 * 60 },
};
type Action = keyof typeof ADDRESS_LIMITS;

/** Counts a try. Resolves to 0 if it is allowed, and otherwise to the seconds until one will be. */
async function count({ db, now }: Context, email: string, action: Action): Promise<number> {
  const { most, minutes } = ADDRESS_LIMITS[action];
  const over = sql`throttles.ends_at <= ${now().toISOString()}`;
  const window = await db
    .insertInto('throttles')
    .values({ address_hash: digest(email), action, count: 1, ends_at: addMinutes(now(), minutes).toISOString() })
    .onConflict((conflict) =>
      conflict.columns(['address_hash', 'action']).doUpdateSet({
        count: sql`case when ${over} then 1 else throttles.count + 1 end`,
        ends_at: sql`case when ${over} then excluded.ends_at else throttles.ends_at end`,
      }),
    )
    .returning(['count', 'ends_at'])
    .executeTakeFirstOrThrow();
  return window.count <= most ? 0 : Math.max(1, Math.ceil((Date.parse(window.ends_at) - now().getTime()) / 1000));
}

/** Takes a try from each of the limits, or refuses and takes none. The wait is until all of them would allow one. */
export async function throttle(context: Context, email: string, actions: readonly Action[]): Promise<void> {
  if (!context.rateLimits) return;
  await context.db.transaction().execute(async (db) => {
    let wait = 0;
    for (const action of actions) wait = Math.max(wait, await count({ ...context, db }, email, action));
    if (wait > 0) throw new Refusal('rate_limited', `Too many tries. Wait ${Math.ceil(wait / 60)} minutes.`, wait);
  });
}

export async function giveBack(db: Database, email: string, actions: readonly Action[]): Promise<void> {
  await db
    .updateTable('throttles')
    .set((row) => ({ count: row('count', '-', 1) }))
    .where('address_hash', '=', digest(email))
    .where('action', 'in', actions)
    .where('count', '>', 0)
    .execute();
}

/** Forgets one action's count for the address, or all of them. */
export async function clearThrottle(db: Database, email: string, action?: Action): Promise<void> {
  const ofAddress = db.deleteFrom('throttles').where('address_hash', '=', digest(email));
  await (action ? ofAddress.where('action', '=', action) : ofAddress).execute();
}
