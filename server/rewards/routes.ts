import { randomUUID } from 'node:crypto';

import { number, object, string } from 'yup';

import type { Reward } from '../../src/rules';
import type { Context } from '../context';
import { ANSWERS, listOf } from '../http/answers';
import { idParams, parseInput, type Api } from '../http/validation';
import { settleChecks } from '../points/checks';
import { listRewards, toReward } from './catalogue';
import { redeemedThisMonth, timeZoneSchema } from './monthlyLimit';
import { findRedemptions, redeem } from './redemptions';

const keySchema = string().matches(/^[ -~]{1,200}$/);
const keyHeader = object({ 'idempotency-key': keySchema });
const herZone = object({ timeZone: timeZoneSchema });
const redeemBody = herZone.shape({ cost: number().integer() });

export function rewardRoutes(api: Api, context: Context): void {
  const { db, now } = context;

  api.get(
    '/rewards',
    { schema: { summary: 'Rewards on offer, cheapest first', querystring: herZone, answer: listOf(ANSWERS.reward) } },
    async ({ member, query }): Promise<Reward[]> => {
      const redeemed = await redeemedThisMonth(db, member.id, now(), query.timeZone);
      return (await listRewards(db))
        .filter((row) => !row.retired_at)
        .map((row) => ({
          ...toReward(row),
          ...(context.stockZero() && { stock: 0 }),
          redeemedThisMonth: redeemed.filter((id) => id === row.id).length,
        }));
    },
  );

  api.post(
    '/rewards/:id/redeem',
    {
      schema: {
        summary: 'Spend points on a reward',
        params: idParams,
        body: redeemBody,
        acceptsHeaders: keyHeader,
        answer: ANSWERS.redemption,
      },
    },
    async ({ member, params, body, headers }) => {
      const key = parseInput(keyHeader, headers)['idempotency-key'] ?? randomUUID();
      await settleChecks(context, member);
      return redeem(context, { memberId: member.id, rewardId: params.id, key, ...body });
    },
  );

  api.get(
    '/redemptions',
    {
      schema: {
        summary: 'Her redemptions, or the one made with an idempotency key',
        querystring: object({ key: keySchema }),
        answer: listOf(ANSWERS.redemption),
      },
    },
    ({ member, query }) => findRedemptions(db, member.id, query.key),
  );
}
