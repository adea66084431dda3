import { object } from 'yup';

import { idSchema, passwordChangeSchema } from '../../src/rules/schemas';
import { changePassword } from '../auth/passwords';
import { bearerToken } from '../auth/secrets';
import type { Context } from '../context';
import { emptyWriteAheadLog } from '../db/engine';
import type { Api } from '../http/validation';
import { deleteMember, inherit } from './formerMembers';
import { changeAccount, noteEvent } from './log';

export function accountRoutes(api: Api, context: Context): void {
  api.put(
    '/password',
    { schema: { summary: 'Change the password and end every other session', body: passwordChangeSchema } },
    async (request, reply) => {
      await changePassword(context, request.member.id, bearerToken(request), request.body);
      return reply.code(204).send();
    },
  );

  api.post(
    '/account/inherit',
    {
      schema: {
        summary: 'Date this account from one that a restore lost',
        body: object({ userId: idSchema.required() }),
      },
    },
    async ({ member, body }, reply) => {
      await changeAccount(context, (trx) => inherit(trx, member.id, body.userId));
      return reply.code(204).send();
    },
  );

  api.delete('/account', { schema: { summary: 'Delete the account and every record' } }, async ({ member }, reply) => {
    await changeAccount(context, async (trx) => {
      await deleteMember(trx, member.id);
      await noteEvent(trx, { member_id: member.id, event: 'deleted', at: context.now().toISOString() });
    });
    await emptyWriteAheadLog(context.db);
    return reply.code(204).send();
  });
}
