import { object, string } from 'yup';

import type { PushAnswer } from '../../src/rules';
import type { Context } from '../context';
import { ANSWERS, recordLists } from '../http/answers';
import { BODY_BYTES } from '../http/limits';
import type { Api } from '../http/validation';
import { settleChecks } from '../points/checks';
import { readBatch } from './batch';
import { CURSOR_SHAPE, pull } from './pull';
import { push } from './push';

const pullQuery = object({ since: string().matches(CURSOR_SHAPE).default('') });

export function syncRoutes(api: Api, context: Context): void {
  api.post(
    '/sync',
    { bodyLimit: BODY_BYTES.sync, schema: { summary: 'Upload records', accepts: recordLists, answer: ANSWERS.push } },
    async (request): Promise<PushAnswer> => {
      const { batch, rejected } = readBatch(request);
      const answer = await push(context, request.member, batch);
      return { accepted: [...new Set(answer.accepted)], rejected: [...rejected, ...answer.rejected] };
    },
  );

  api.get(
    '/sync',
    {
      schema: { summary: 'Her records since a cursor, a page at a time', querystring: pullQuery, answer: ANSWERS.pull },
    },
    async ({ member, query }, reply) => {
      await settleChecks(context, member);
      const page = await pull(context.db, member.id, query.since);
      return reply.type('application/json').send(page);
    },
  );
}
