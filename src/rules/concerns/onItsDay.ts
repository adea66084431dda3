/** Her concerns as they stood when a check was completed. */
import { originalId } from '../check/order';
import type { SelfCheck } from '../check/types';
import { inForce } from '../inForce';
import { cachedOn } from '../lookup';
import type { HealthHistory } from '../types';
import { savedTrails } from './concerns';
import { occasionsOf } from './occasions';
import { changeIn, concernFrom, isUnresolved, stageOf } from './state';
import type { Occasion, Trace } from './trail';
import type { ConcernThen } from './types';

const beforeAnyWithdrawal = cachedOn((history: HealthHistory) => inForce({ ...history, withdrawals: [] }));

/** Brings back what she withdrew only after that check. */
export function historyAt({ completedAt }: SelfCheck, history: HealthHistory): HealthHistory {
  const withdrawals = history.withdrawals.filter(({ createdAt }) => createdAt < completedAt);
  if (withdrawals.length === history.withdrawals.length) return inForce(history);
  return withdrawals.length === 0 ? beforeAnyWithdrawal(history) : inForce({ ...history, withdrawals });
}

const positionsOf = cachedOn((occasions: Occasion[]) => new Map(occasions.map(({ id }, index) => [id, index])));

/**
 * Those that the check reported, and any others that were still open. `history` is in force and holds the check. One
 * that is `justMade` comes after everything else, whatever the clock says.
 */
export function concernsOnItsDay(check: SelfCheck, history: HealthHistory, justMade: boolean): ConcernThen[] {
  const positions = positionsOf(occasionsOf(history.checks)(history.sightings));
  const cameBefore = ({ recordId = '', date, source }: Trace): boolean => {
    const position = positions.get(recordId);
    if (position !== undefined) return position <= (positions.get(check.id) ?? -1);
    return source === 'log' ? date <= check.localDate : date < check.localDate;
  };
  const ownKeys = `${originalId(history.checks, check.id)}:`;
  const steps = history.clinicianContacts.filter(
    ({ createdAt, flagKeys }) =>
      (justMade || createdAt <= check.completedAt) && !flagKeys.some((key) => key.startsWith(ownKeys)),
  );

  return savedTrails(history)
    .filter(({ heldFrom }) => justMade || !heldFrom || heldFrom <= check.localDate)
    .flatMap((trail) =>
      concernFrom(justMade ? trail : { ...trail, traces: trail.traces.filter(cameBefore) }, steps, ''),
    )
    .filter(({ state, sightings }) => isUnresolved(state) || sightings.some((one) => one.recordId === check.id))
    .map(({ id, kind, side, number, state, sightings, steps: own }) => {
      const step = own.at(-1);
      const sighting = sightings.findLast(({ recordId }) => recordId === check.id);
      return {
        id,
        kind,
        side,
        ...(number && { number }),
        act: state === 'act',
        ...(sighting && { change: changeIn(sighting, sightings) }),
        ...(step && { stage: stageOf(step) }),
        ...(step?.nextDate && { nextDate: step.nextDate }),
      };
    });
}
