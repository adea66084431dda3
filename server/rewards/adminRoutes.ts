import { object, string } from 'yup';

import { REDEMPTION_STATUSES, type Redemption } from '../../src/rules';
import { choice, restockSchema, rewardSchema } from '../../src/rules/schemas';
import type { Context } from '../context';
import type { Database } from '../db/tables';
import { ANSWERS, listOf } from '../http/answers';
import { found } from '../http/errors';
import { idParams, patchOf, type Api } from '../http/validation';
import { addStock, listRewards, publishReward, readReward, toReward, toRewardColumns, updateReward } from './catalogue';
import type { RewardRow } from './catalogue';
import { closeRedemption, toRedemption } from './redemptions';

const OUTCOMES = { fulfil: 'fulfilled', cancel: 'cancelled' } as const;

const redemptionFilter = object({
  status: choice(REDEMPTION_STATUSES),
  claimCode: string()
    .trim()
    .uppercase()
    .matches(/^[\w-]{1,20}$/),
});

function toAdminReward(row: RewardRow): object {
  return { ...toReward(row), retired: row.retired_at !== null };
}

/** Oldest first. Of the member, the back office learns the username alone. */
async function listRedemptions(
  db: Database,
  filter: { id?: string; status?: Redemption['status']; claim_code?: string },
): Promise<object[]> {
  const rows = await db
    .selectFrom('redemptions')
    .selectAll()
    .select((row) =>
      row.selectFrom('members').select('username').whereRef('members.id', '=', 'member_id').as('username'),
    )
    .where((row) => row.and(filter))
    .orderBy('created_at')
    .execute();
  return rows.map((row) => ({ ...toRedemption(row), username: row.username }));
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
    handler: async (request) => toAdminReward(await updateReward(db, request.params.id, toRewardColumns(request.body))),
  });

  admin.post(
    '/rewards/:id/restock',
    { schema: { summary: 'Add to the stock', params, body: restockSchema, answer } },
    async (request) => toAdminReward(await addStock(db, request.params.id, request.body.add)),
  );

  admin.delete('/rewards/:id', { schema: { summary: 'Retire a reward', params } }, async (request, reply) => {
    await updateReward(db, request.params.id, { retired_at: now().toISOString() });
    return reply.code(204).send();
  });

  admin.get(
    '/redemptions',
    { schema: { summary: 'List redemptions', querystring: redemptionFilter, answer: listOf(ANSWERS.adminRedemption) } },
    ({ query }) => listRedemptions(db, { status: query.status, claim_code: query.claimCode }),
  );

  for (const [action, status] of Object.entries(OUTCOMES)) {
    admin.post(
      `/redemptions/:id/${action}`,
      { schema: { summary: `Mark a redemption as ${status}`, params, answer: ANSWERS.adminRedemption } },
      async ({ params: { id } }) => {
        await closeRedemption(context, id, status);
        return found((await listRedemptions(db, { id }))[0], 'redemption');
      },
    );
  }
}
