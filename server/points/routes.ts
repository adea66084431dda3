import { ledgerBalance, type PointsAnswer } from '../../src/rules';
import type { Context } from '../context';
import { ANSWERS } from '../http/answers';
import type { Api } from '../http/validation';
import { settleChecks } from './checks';
import { readRecords } from './ledger';

export function pointsRoutes(api: Api, context: Context): void {
  api.get(
    '/points',
    { schema: { summary: 'Her balance and ledger', answer: ANSWERS.points } },
    async ({ member }): Promise<PointsAnswer> => {
      await settleChecks(context, member);
      const entries = await readRecords(context.db, member.id, 'pointEntries');
      return { balance: ledgerBalance(entries), entries };
    },
  );
}
