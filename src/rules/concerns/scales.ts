/** Follows each scale, side by side, through the readings that call for a clinician. */
import { baselineFor } from '../check/baseline';
import { checksJustBefore, originalId } from '../check/order';
import { answerAdvisories, findingOf, firmerOf, isQuiet, reasonsFor, recommendationFrom } from '../check/recommendation';
import type { Recommendation, SelfCheck } from '../check/types';
import { verdictOf } from '../check/verdict';
import type { HealthHistory } from '../types';
import { trailFor, type CheckSoFar, type Trail } from './trail';
import type { Advisory, Reason, ScaleCause } from './types';

const CAUSES: readonly string[] = ['repeated_pain', 'severe_symptom', 'one_sided_swelling'] satisfies ScaleCause[];

export function scaleTrails(history: HealthHistory, draft: CheckSoFar | null): Trail[] {
  const { checks, followUps } = history;
  const trails = new Map<string, Trail>();
  const firmest = new Map<SelfCheck, Recommendation>();

  for (const check of draft ? [...checks, draft] : checks) {
    // Most checks end here, which keeps launch quick however many there are.
    if (isQuiet(check)) continue;
    const keyId = originalId(checks, check.corrects ?? check.id);
    const verdict = verdictOf(check, history);
    const baseline = verdict.baseline ?? baselineFor(check, history);
    const reasons = [...verdict.reasons, ...reasonsFor(check, baseline, null)];
    const advisories = [...verdict.advisories];
    // Two phones that were offline never saw each other's checks, so each is read again beside its neighbours.
    for (const earlier of checksJustBefore(checks, keyId, check.completedAt)) {
      const previous = { ...earlier, recommendation: firmest.get(earlier) ?? earlier.recommendation };
      reasons.push(...reasonsFor(check, baseline, previous));
      advisories.push(...answerAdvisories(check, baseline, previous));
    }
    firmest.set(check, firmerOf(check.recommendation, recommendationFrom(reasons)));

    const raised = reasons.filter(({ code }) => code === 'above_baseline');
    const twice = advisories.some(({ code }) => code === 'monitor_twice');
    const causes: (Reason | Advisory)[] = [
      ...[...reasons, ...advisories].filter(({ code }) => CAUSES.includes(code)),
      ...(twice ? raised.map((reason) => ({ ...reason, code: 'monitor_twice' as const })) : []),
    ];
    for (const { code, side, symptom: named } of causes) {
      if (!side || (code === 'one_sided_swelling' && check === draft && draft.swellingOpen)) continue;
      const symptom = named ?? (code === 'repeated_pain' ? 'pain' : 'swelling');
      const { traces } = trailFor(trails, { kind: symptom, side });
      const key = `${keyId}:${symptom}:${side}`;
      const { why = [], aliases: [oldKeys = []] = [] } = (traces.at(-1)?.key === key && traces.pop()) || {};
      const oldKey = code === 'monitor_twice' ? [keyId, code] : [keyId, code, side, named].filter(Boolean);
      traces.push({
        key,
        date: check.localDate,
        source: check === draft ? 'draft' : 'check',
        recordId: check.id,
        value: findingOf(check, side)[symptom],
        why: [...new Set([...why, code as ScaleCause])],
        aliases: [[...oldKeys, oldKey.join(':')]],
      });
    }

    if (verdict.recommendation !== 'monitor') continue;
    for (const { id, date, checkId, answer } of followUps) {
      if (answer !== 'still_there' || !checkId || originalId(checks, checkId) !== keyId) continue;
      for (const { side, symptom } of verdict.reasons) {
        if (!symptom) continue;
        const key = `${id}:${symptom}:${side}`;
        trailFor(trails, { kind: symptom, side }).traces.push({ key, date, source: 'follow_up', recordId: id, why: ['not_settled'] });
      }
    }
  }
  return [...trails.values()];
}
