import { originalId } from '../check/order';
import type { SelfCheck, Sighting } from '../check/types';
import { cachedOn } from '../lookup';
import type { Occasion } from './trail';

/** Puts each sighting before the first check made after it. A check dated after the next one had a wrong clock. */
export function interleave(checks: SelfCheck[], sightings: Sighting[]): (SelfCheck | Sighting)[] {
  const waiting = [...sightings];
  const records: (SelfCheck | Sighting)[] = [];
  checks.forEach((check, index) => {
    const isEarlier = ({ createdAt }: Sighting): boolean =>
      createdAt < check.completedAt && createdAt < (checks[index + 1] ?? check).completedAt;
    while (waiting[0] && isEarlier(waiting[0])) records.push(...waiting.splice(0, 1));
    records.push(check);
  });
  return [...records, ...waiting];
}

/** Her checks and what she noticed between them, oldest first. */
export const occasionsOf = cachedOn((checks: SelfCheck[]) =>
  cachedOn((sightings: Sighting[]) =>
    interleave(checks, sightings).map((record): Occasion => {
      const { id, localDate, lesions } = record;
      if (!('findings' in record)) return { id, localDate, lesions, source: 'noticed', keyId: id, findings: [record] };
      const { findings, goneLesionIds, follows } = record;
      const keyId = originalId(checks, id);
      return { id, localDate, lesions, source: 'check', keyId, findings, goneLesionIds, follows };
    }),
  ),
);
