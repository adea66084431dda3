/** Every change here takes the member's lock first and the reward's second, so none can deadlock another. */
import { randomUUID } from 'node:crypto';

import type { Redemption } from '../../src/rules';
import type { Context } from '../context';
import type { Database, Tables } from '../db/tables';
import { found, Refusal } from '../http/errors';
import { readBalance } from '../points/ledger';
import { noteChange } from '../sync/changes';
import { withJournal } from '../sync/journal';
import { addStock, updateReward, type RewardRow } from './catalogue';
import { newClaimCode } from './claimCode';
import { redeemedThisMonth } from './monthlyLimit';

type Row = Tables['redemptions'];

export function toRedemption(row: Row): Redemption {
  return {
    id: row.id,
    rewardId: row.reward_id,
    title: row.title,
    cost: row.cost,
    howToCollect: row.how_to_collect,
    claimCode: row.claim_code,
    status: row.status,
    createdAt: row.created_at,
    ...(row.closed_at && { closedAt: row.closed_at }),
  };
}

/** Newest first: all of hers, or the one made with an idempotency key. */
export async function findRedemptions(db: Database, memberId: string, key?: string): Promise<Redemption[]> {
  const hers = db.selectFrom('redemptions').selectAll().where('member_id', '=', memberId).orderBy('created_at', 'desc');
  return (await (key === undefined ? hers : hers.where('idempotency_key', '=', key)).execute()).map(toRedemption);
}

interface Order {
  memberId: string;
  rewardId: string;
  key: string;
  /** The price that she confirmed. */
  cost?: number;
  timeZone: string;
}

async function checkOrder(context: Context, trx: Database, reward: RewardRow, order: Order): Promise<void> {
  if (reward.retired_at) throw new Refusal('not_found', 'This reward is no longer offered.');
  if (reward.stock === 0 || context.stockZero()) throw new Refusal('out_of_stock', 'This reward is out of stock.');
  if ((order.cost ?? reward.cost) !== reward.cost) {
    throw new Refusal('cost_changed', `This reward now costs ${reward.cost} points.`);
  }
  if (reward.limit_per_month !== null) {
    const redeemed = await redeemedThisMonth(trx, order.memberId, context.now(), order.timeZone);
    if (redeemed.filter((id) => id === reward.id).length >= reward.limit_per_month) {
      throw new Refusal('monthly_limit', `This reward is limited to ${reward.limit_per_month} a month.`);
    }
  }
  const shortfall = reward.cost - (await readBalance(trx, order.memberId));
  if (shortfall > 0) throw new Refusal('low_balance', `This reward needs ${shortfall} more points.`);
}

export function redeem(context: Context, order: Order): Promise<Redemption> {
  return withJournal(context, order.memberId, async (journal, trx) => {
    const [earlier] = await findRedemptions(trx, order.memberId, order.key);
    if (earlier?.rewardId === order.rewardId) return earlier;
    if (earlier) throw new Refusal('conflict', 'This Idempotency-Key was used for another reward.');

    const reward = await updateReward(trx, order.rewardId, {});
    await checkOrder(context, trx, reward, order);
    await addStock(trx, reward.id, -1);

    const row: Row = {
      id: randomUUID(),
      member_id: order.memberId,
      idempotency_key: order.key,
      reward_id: reward.id,
      title: reward.title,
      cost: reward.cost,
      how_to_collect: reward.how_to_collect,
      claim_code: newClaimCode(),
      status: 'requested',
      created_at: context.now().toISOString(),
      time_zone: order.timeZone,
      closed_at: null,
    };
    await trx.insertInto('redemptions').values(row).execute();
    journal.pay({ amount: -row.cost, source: 'redemption', refId: row.id, title: row.title }, row.created_at);
    return toRedemption(row);
  });
}

/** Fulfils or cancels a requested redemption. Repeating the same outcome changes nothing. */
export async function closeRedemption(context: Context, id: string, status: 'fulfilled' | 'cancelled'): Promise<void> {
  const read = async (db: Database): Promise<Row> =>
    found(await db.selectFrom('redemptions').selectAll().where('id', '=', id).executeTakeFirst(), 'redemption');

  await withJournal(context, (await read(context.db)).member_id, async (journal, trx) => {
    const row = await read(trx);
    if (row.status === status) return;
    if (row.status !== 'requested') throw new Refusal('conflict', `This redemption is already ${row.status}.`);
    await trx
      .updateTable('redemptions')
      .set({ status, closed_at: context.now().toISOString() })
      .where('id', '=', id)
      .execute();
    if (status === 'fulfilled') return noteChange(trx, row.member_id);
    await addStock(trx, row.reward_id, 1);
    journal.pay({ amount: row.cost, source: 'redemption', refId: `refund:${id}`, title: row.title });
  });
}
