import { object, string } from 'yup';

import { DATA_FORMAT, type PushAnswer } from '../../src/rules';
import { idSchema } from '../../src/rules/schemas';
import type { Context } from '../context';
import { ANSWERS, recordLists } from '../http/answers';
import { BODY_BYTES } from '../http/limits';
import { parseInput, type Api } from '../http/validation';
import { settleChecks } from '../points/checks';
import { profilePatch } from '../profile/routes';
import { readBatch } from './batch';
import { checkCursor, CURSOR_SHAPE, pull } from './pull';
import { push } from './push';

const pullQuery = object({ since: string().matches(CURSOR_SHAPE).default('') });

/** Beside its lists, an upload may ask for the next page, and name its app so as not to wake it. */
const pushOptions = object({ since: string().strict().matches(CURSOR_SHAPE), by: idSchema });

export function syncRoutes(api: Api, context: Context): void {
  const patch = profilePatch(context);

  api.post(
    '/sync',
    {
      bodyLimit: BODY_BYTES.sync,
      schema: {
        summary: 'Upload records',
        accepts: recordLists.concat(pushOptions).shape({ profile: patch }),
        answer: ANSWERS.push,
      },
    },
    async (request, reply) => {
      const { member } = request;
      const { batch, rejected } = readBatch(request);
      const options = (request.body ?? {}) as Record<string, unknown>;
      const { since, by } = parseInput(pushOptions, { since: options.since, by: options.by });
      const profile = options.profile === undefined ? undefined : parseInput(patch, options.profile);
      if (since !== undefined) await checkCursor(context.db, member.id, since);

      const stored = await push(context, member, batch, { by, profile });
      const answer: PushAnswer = {
        accepted: [...new Set(stored.accepted)],
        rejected: [...rejected, ...stored.rejected],
      };
      if (since === undefined) return answer;
      const page = await pull(context.db, member.id, since);
      const rest = JSON.stringify({ ...answer, format: DATA_FORMAT }).slice(1);
      return reply.type('application/json').send(`{"page":${page},${rest}`);
    },
  );

  api.get(
    '/sync',
    {
      schema: { summary: 'Her records since a cursor, a page at a time', querystring: pullQuery, answer: ANSWERS.pull },
    },
    async ({ member, query }, reply) => {
      await checkCursor(context.db, member.id, query.since);
      await settleChecks(context, member);
      const page = await pull(context.db, member.id, query.since);
      return reply.type('application/json').send(page);
    },
  );
}
