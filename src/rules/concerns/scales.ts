/** Follows each scale, side by side, through the readings that call for a clinician. */
import { judge, judgementOf } from '../check/judgement';
import { originalId } from '../check/order';
import { findingOf, isQuiet } from '../check/recommendation';
import type { HealthHistory } from '../types';
import { trailFor, type CheckSoFar, type Trail } from './trail';
import type { Advisory, Reason, ScaleCause } from './types';

const CAUSES: readonly string[] = ['repeated_pain', 'severe_symptom', 'one_sided_swelling'] satisfies ScaleCause[];

export function scaleTrails(history: HealthHistory, draft: CheckSoFar | null): Trail[] {
  const { checks, followUps } = history;
  const trails = new Map<string, Trail>();

  for (const check of draft ? [...checks, draft] : checks) {
    // Most checks end here, which keeps launch quick however many there are.
    if (isQuiet(check)) continue;
    const keyId = originalId(checks, check.corrects ?? check.id);
    const verdict = judgementOf(check, history);
    // Two phones that were offline never saw each other's checks, so each is read again beside its neighbours.
    const merged = judge(check, history);
    const reasons = [...verdict.reasons, ...merged.reasons];
    const advisories = [...verdict.advisories, ...merged.advisories];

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

    for (const { id, date, checkId, answer } of followUps) {
      if (answer !== 'still_there' || !checkId || originalId(checks, checkId) !== keyId) continue;
      for (const { side, symptom } of verdict.reasons) {
        if (!symptom) continue;
        const key = `${id}:${symptom}:${side}`;
        trailFor(trails, { kind: symptom, side }).traces.push({
          key,
          date,
          source: 'follow_up',
          recordId: id,
          why: ['not_settled'],
        });
      }
    }
  }
  return [...trails.values()];
}
