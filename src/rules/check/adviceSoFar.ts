/** The concerns that call for action because of a check, or a sighting, that is not saved yet. */
import { readConcerns } from '../concerns/concerns';
import { needsAction } from '../concerns/state';
import type { Concern } from '../concerns/types';
import { concernsWithDraft } from '../concerns/withDraft';
import { asRecorded, inForce } from '../inForce';
import { cachedLatest, cachedOn } from '../lookup';
import type { HealthHistory } from '../types';
import { historyBefore } from './agenda';
import { findingsSoFar } from './draftCompletion';
import { fieldOfSign, isSign } from './questions';
import { isQuiet } from './recommendation';
import { sightingSoFar } from './sightingDraft';
import type { Draft, SightingDraft } from './types';

const raisedBy = (id: string, concerns: Concern[]): Concern[] =>
  concerns.filter(({ sightings }) => sightings.some((one) => one.recordId === id && needsAction(one)));

const ofDraft = cachedOn((draft: Draft) =>
  cachedOn((history: HealthHistory) =>
    raisedBy(draft.id, concernsWithDraft(historyBefore(draft, history), draft, draft.localDate)),
  ),
);

export function concernsOfDraft(draft: Draft, history: HealthHistory): Concern[] {
  // Most answers end here, without a pass over her years.
  return isQuiet({ findings: findingsSoFar(draft) }) ? [] : ofDraft(draft)(history);
}

/** Her history as if she had saved what she has noticed so far. */
export const withSighting = cachedLatest((history: HealthHistory, draft: SightingDraft | null): HealthHistory => {
  const recorded = asRecorded(history.sightings);
  if (!draft || recorded.some(({ id }) => id === draft.id)) return history;
  return inForce({ ...history, sightings: [...recorded, sightingSoFar(draft)] });
});

export function concernsOfSighting(draft: SightingDraft, history: HealthHistory): Concern[] {
  return raisedBy(draft.id, readConcerns(withSighting(history, draft), draft.localDate));
}

/** Saying which sign a yes was takes nothing back, and neither does a lump that only gains or loses its mark. */
export function adviceTakenBack(before: Concern[], after: Concern[]): Concern[] {
  const alike = (concerns: Concern[], { kind, side }: Concern): number =>
    concerns.filter(
      (one) => one.side === side && (one.kind === kind || (isSign(one.kind) && fieldOfSign(one.kind) === kind)),
    ).length;
  return before.filter(
    (concern) => !after.some(({ id }) => id === concern.id) && alike(after, concern) < alike(before, concern),
  );
}
