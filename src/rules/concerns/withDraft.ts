import { agendaFor } from '../check/agenda';
import { reportedSoFar } from '../check/draftCompletion';
import { everyVersion } from '../check/order';
import type { Draft, SelfCheck } from '../check/types';
import { inForce } from '../inForce';
import { cachedLatest } from '../lookup';
import { SIDES, type HealthHistory, type LocalDate } from '../types';
import { readConcerns } from './concerns';
import { isUnresolved, needsAction } from './state';
import type { Concern } from './types';

function asFarAsAnswered(draft: Draft, history: HealthHistory): SelfCheck {
  return {
    ...draft,
    status: 'completed',
    completedAt: draft.updatedAt,
    cycleDay: null,
    phase: null,
    isBaseline: false,
    recommendation: 'routine',
    ...reportedSoFar(draft, agendaFor(draft, history), draft.localDate),
  };
}

/** Her concerns with those of a check under way, under the keys that the finished check will use. */
export const concernsWithDraft = cachedLatest(
  (history: HealthHistory, draft: Draft | null, today: LocalDate): Concern[] => {
    if (!draft || everyVersion(inForce(history).checks).some(({ id }) => id === draft.id))
      return readConcerns(history, today);
    const swellingOpen = SIDES.some((side) => draft.answers[side].swelling === null);
    return readConcerns(history, today, { ...asFarAsAnswered(draft, history), swellingOpen });
  },
);

/**
 * The concerns whose advice a change would take away. A run of logged days that only begins on another day is still
 * the same run.
 */
export function adviceLost(before: Concern[], after: Concern[]): Concern[] {
  return before.filter(({ id, state, sightings }) => {
    if (!isUnresolved(state)) return false;
    const keys = new Set(sightings.filter((one) => state === 'waiting' || needsAction(one)).map(({ key }) => key));
    const remains = (other: Concern): boolean => other.id === id || other.keys.some((key) => keys.has(key));
    return !after.some((other) => (other.state === 'act' || other.state === state) && remains(other));
  });
}
