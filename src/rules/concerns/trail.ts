import type { SelfCheck, SideFinding } from '../check/types';
import type { LocalDate } from '../types';
import type { Concern, ConcernName, ConcernSighting } from './types';

/** A sighting before her steps are read. */
export interface Trace extends Omit<ConcernSighting, 'covered' | 'quiet'> {
  /** Other keys under which a step may have known it. It is covered if steps list all of any one group. */
  aliases?: string[][];
}

/** All that she has reported of one concern. */
export interface Trail extends ConcernName, Pick<Concern, 'id' | 'gone'> {
  traces: Trace[];
  /** For a run of logged days: the day on which it first called for a clinician. */
  heldFrom?: LocalDate;
}

/** A check, a draft or "I noticed something", as far as they are alike. */
export interface Occasion extends Pick<SelfCheck, 'id' | 'localDate' | 'lesions' | 'goneLesionIds' | 'follows'> {
  source: 'check' | 'draft' | 'noticed';
  /** Begins the keys of its sightings. A correction keeps its check's, so that her steps still cover them. */
  keyId: string;
  findings: (Partial<SideFinding> & Pick<SideFinding, 'side'>)[];
}

/** A change has its own key: a step that knew a lump or sign as unchanged does not cover her correcting that. */
export function traceOn({ id, keyId, localDate, source }: Occasion, name: string, outcome?: Trace['outcome']): Trace {
  const key = `${keyId}:${name}${outcome === 'changed' ? ':changed' : ''}`;
  return { key, date: localDate, source, recordId: id, ...(outcome && { outcome }) };
}

/** The one trail of that kind and side, begun if there is none yet. */
export function trailFor(trails: Map<string, Trail>, { kind, side }: ConcernName): Trail {
  const id = `${kind}-${side}`;
  const trail = trails.get(id) ?? { id, kind, side, gone: null, traces: [] };
  trails.set(id, trail);
  return trail;
}

/** A draft's answers so far. Swelling cannot be called one-sided while a side's is still open. */
export type CheckSoFar = SelfCheck & { swellingOpen: boolean };
