import { originalId } from '../check/order';
import { SIGN_FIELDS, type SelfCheck, type Sighting } from '../check/types';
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

function saysAnything({ lesions, goneLesionIds = [], findings }: Occasion): boolean {
  const inAnswers = (answers: Occasion['findings'][number]): boolean =>
    Boolean(answers.signs?.length || answers.signOutcomes || answers.lesionsReported || answers.furtherLump) ||
    SIGN_FIELDS.some((field) => answers[field]);
  return lesions.length + goneLesionIds.length > 0 || findings.some(inAnswers);
}

/** Those that mention a lump or a sign, and the one after each, whose silence can mean that it has gone. */
export const eventful = cachedOn((occasions: Occasion[]) => {
  const says = occasions.map(saysAnything);
  return occasions.filter((_, index) => says[index] || says[index - 1]);
});
