import { ledgerBalance, type PointsAnswer } from '../../src/rules';
import type { Context } from '../context';
import { ANSWERS } from '../http/answers';
import type { Api } from '../http/validation';
import { readLedger, settleStreak } from './ledger';

export function pointsRoutes(api: Api, context: Context): void {
  api.get(
    '/points',
    { schema: { summary: 'Her balance and ledger', answer: ANSWERS.points } },
    async ({ member }): Promise<PointsAnswer> => {
      await settleStreak(context, member);
      const entries = await readLedger(context.db, member.id);
      return { balance: ledgerBalance(entries), entries };
    },
  );
}
