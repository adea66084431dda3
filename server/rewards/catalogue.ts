import { randomUUID } from 'node:crypto';

import { sql, type UpdateObject } from 'kysely';

import type { Reward } from '../../src/rules';
import { rewardSchema } from '../../src/rules/schemas';
import type { Database, Tables } from '../db/tables';
import { found, Refusal } from '../http/errors';
import { parseInput } from '../http/validation';

export type RewardRow = Tables['rewards'];
type RewardFields = Omit<Reward, 'id' | 'redeemedThisMonth'>;
type RewardColumns = Omit<RewardRow, 'id' | 'retired_at'>;

export function toRewardColumns({ limitPerMonth, howToCollect, ...rest }: RewardFields): RewardColumns {
  return { ...rest, limit_per_month: limitPerMonth, how_to_collect: howToCollect };
}

export function toReward(row: RewardRow): Omit<Reward, 'redeemedThisMonth'> {
  const { id, title, description, cost, stock } = row;
  return { id, title, description, cost, stock, limitPerMonth: row.limit_per_month, howToCollect: row.how_to_collect };
}

/** Cheapest first, retired ones included. */
export function listRewards(db: Database): Promise<RewardRow[]> {
  return db.selectFrom('rewards').selectAll().orderBy('cost').orderBy('id').execute();
}

export async function readReward(db: Database, id: string): Promise<RewardRow> {
  return found(await db.selectFrom('rewards').selectAll().where('id', '=', id).executeTakeFirst(), 'reward');
}

export function publishReward(db: Database, fields: RewardFields): Promise<RewardRow> {
  return db
    .insertInto('rewards')
    .values({ id: randomUUID(), ...toRewardColumns(fields) })
    .returningAll()
    .executeTakeFirstOrThrow();
}

/** With no changes it only takes the reward's lock, for the rest of a transaction. */
export async function updateReward(
  db: Database,
  id: string,
  changes: UpdateObject<Tables, 'rewards'>,
): Promise<RewardRow> {
  const row = await db
    .updateTable('rewards')
    .set({ id, ...changes })
    .where('id', '=', id)
    .returningAll()
    .executeTakeFirst();
  return found(row, 'reward');
}

/** Relative to the stock at that instant, so that a redemption made meanwhile is not undone. */
export function addStock(db: Database, id: string, amount: number): Promise<RewardRow> {
  return updateReward(db, id, { stock: (row) => row('stock', '+', amount) });
}

/** A change by the back office. The result must be a reward that could have been published. */
export function changeReward(
  db: Database,
  id: string,
  change: (stored: RewardFields) => Partial<RewardFields>,
): Promise<RewardRow> {
  return db.transaction().execute(async (trx) => {
    const row = await updateReward(trx, id, {});
    if (row.retired_at)
      throw new Refusal('conflict', 'A retired reward cannot be changed or restocked. Publish another.');
    const stored = toReward(row);
    return updateReward(trx, id, toRewardColumns(parseInput(rewardSchema, { ...stored, ...change(stored) })));
  });
}

export async function retireReward(db: Database, id: string, now: Date): Promise<void> {
  await updateReward(db, id, { retired_at: sql`coalesce(retired_at, ${now.toISOString()})` });
}
