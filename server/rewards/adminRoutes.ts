import { stringify } from 'node:querystring';

import { object, string } from 'yup';

import { REDEMPTION_STATUSES } from '../../src/rules';
import { choice, restockSchema, rewardSchema } from '../../src/rules/schemas';
import { wholeNumber } from '../../src/rules/schemas/fields';
import type { Context } from '../context';
import { ANSWERS, listOf } from '../http/answers';
import { found } from '../http/errors';
import { idParams, patchOf, type Api } from '../http/validation';
import { changeReward, listRewards, publishReward, readReward, retireReward, toReward } from './catalogue';
import type { RewardRow } from './catalogue';
import { listClaims, PLACE_SHAPE, placeOf } from './claims';
import { closeRedemption } from './redemptions';

const OUTCOMES = { fulfil: 'fulfilled', cancel: 'cancelled' } as const;

const redemptionFilter = object({
  status: choice(REDEMPTION_STATUSES),
  claimCode: string().min(1).max(60),
  limit: wholeNumber({ min: 1, max: 500 }).default(100),
  after: string().matches(PLACE_SHAPE),
});

function toAdminReward(row: RewardRow): object {
  return { ...toReward(row), retired: row.retired_at !== null };
}

export function rewardAdminRoutes(admin: Api, context: Context): void {
  const { db, now } = context;
  const answer = ANSWERS.adminReward;
  const params = idParams;

  admin.get('/rewards', { schema: { summary: 'List rewards, retired ones too', answer: listOf(answer) } }, async () =>
    (await listRewards(db)).map(toAdminReward),
  );

  admin.post('/rewards', { schema: { summary: 'Publish a reward', body: rewardSchema, answer } }, async ({ body }) =>
    toAdminReward(await publishReward(db, body)),
  );

  admin.get('/rewards/:id', { schema: { summary: 'Read a reward', params, answer } }, async (request) =>
    toAdminReward(await readReward(db, request.params.id)),
  );

  admin.route({
    method: ['PUT', 'PATCH'],
    url: '/rewards/:id',
    schema: { summary: 'Change the fields that are sent', params, body: patchOf(rewardSchema), answer },
    handler: async (request) => toAdminReward(await changeReward(db, request.params.id, () => request.body)),
  });

  admin.post(
    '/rewards/:id/restock',
    { schema: { summary: 'Add to the stock', params, body: restockSchema, answer } },
    async (request) =>
      toAdminReward(await changeReward(db, request.params.id, ({ stock }) => ({ stock: stock + request.body.add }))),
  );

  admin.delete('/rewards/:id', { schema: { summary: 'Retire a reward', params } }, async (request, reply) => {
    await retireReward(db, request.params.id, now());
    return reply.code(204).send();
  });

  admin.get(
    '/redemptions',
    {
      schema: {
        summary: 'A page of redemptions, oldest first. The Link header names the next',
        querystring: redemptionFilter,
        answer: listOf(ANSWERS.adminRedemption),
      },
    },
    async ({ query, routeOptions }, reply) => {
      const claims = await listClaims(db, query, query.limit + 1);
      const last = claims.length > query.limit && claims[query.limit - 1];
      if (last) {
        const next = stringify({ ...query, after: placeOf(last) });
        reply.header('link', `<${routeOptions.url}?${next}>; rel="next"`);
      }
      return claims.slice(0, query.limit);
    },
  );

  for (const [action, status] of Object.entries(OUTCOMES)) {
    admin.post(
      `/redemptions/:id/${action}`,
      { schema: { summary: `Mark a redemption as ${status}`, params, answer: ANSWERS.adminRedemption } },
      async ({ params: { id } }) => {
        await closeRedemption(context, id, status);
        return found((await listClaims(db, { id }, 1))[0], 'redemption');
      },
    );
  }
}
