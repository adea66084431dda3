/** Follows each scale, side by side, through the readings that call for a clinician. */
import { followUpOf, judge, judgementOf } from '../check/judgement';
import { originalId } from '../check/order';
import { distinctFindings, findingOf, isQuiet } from '../check/recommendation';
import { SCALE_SYMPTOMS, type ScaleSymptom, type SelfCheck } from '../check/types';
import { cachedOn } from '../lookup';
import { SIDES, type HealthHistory, type Side } from '../types';
import { trailFor, type CheckSoFar, type Trace, type Trail } from './trail';
import type { Advisory, Reason, ScaleCause } from './types';

type Finding = Reason | Advisory;
type Cause = Omit<Finding, 'code'> & { code: ScaleCause };

const isRaised = (findings: Finding[], side: Side, symptom: ScaleSymptom): boolean =>
  findings.some((one) => one.code === 'above_baseline' && one.side === side && one.symptom === symptom);

/** Those of a check's findings that make one reading call for a clinician. */
function causesOf(findings: Finding[], side: Side, symptom: ScaleSymptom): Cause[] {
  return findings.flatMap(({ code, ...about }): Cause[] => {
    if (code === 'monitor_twice') return isRaised(findings, side, symptom) ? [{ code }] : [];
    const applies =
      (code === 'repeated_pain' && symptom === 'pain') ||
      (code === 'one_sided_swelling' && symptom === 'swelling') ||
      (code === 'severe_symptom' && symptom === about.symptom);
    return applies && about.side === side ? [{ code, ...about }] : [];
  });
}

type Reading = [scale: { kind: ScaleSymptom; side: Side }, trace: Trace];

function readingsIn(checks: SelfCheck[], history: HealthHistory, draft: CheckSoFar | null): Reading[] {
  const readings: Reading[] = [];
  for (const check of checks) {
    // Most checks end here, which keeps launch quick however many there are.
    if (isQuiet(check)) continue;
    const keyId = originalId(history.checks, check.corrects ?? check.id);
    const followUp = followUpOf(check, history);
    // Two phones that were offline never saw each other's checks, so each is also read again beside its neighbours.
    const findings = distinctFindings(
      [judgementOf(check, history), judge(check, history)].flatMap((one): Finding[] => [
        ...one.reasons,
        ...one.advisories,
      ]),
    ).filter(({ code }) => !(code === 'one_sided_swelling' && check === draft && draft.swellingOpen));

    for (const side of SIDES) {
      for (const symptom of SCALE_SYMPTOMS) {
        const add = (id: string, trace: Omit<Trace, 'key'>): void => {
          readings.push([
            { kind: symptom, side },
            { key: `${id}:${symptom}:${side}`, ...trace },
          ]);
        };
        const causes = causesOf(findings, side, symptom);
        if (causes.length > 0) {
          add(keyId, {
            date: check.localDate,
            source: check === draft ? 'draft' : 'check',
            recordId: check.id,
            value: findingOf(check, side)[symptom],
            why: causes.map(({ code }) => code),
            // The first release had a flag for each cause.
            aliases: [causes.map((cause) => [keyId, cause.code, cause.side, cause.symptom].filter(Boolean).join(':'))],
          });
        }
        if (followUp?.answer === 'still_there' && isRaised(findings, side, symptom)) {
          add(followUp.id, { date: followUp.date, source: 'follow_up', recordId: followUp.id, why: ['not_settled'] });
        }
      }
    }
  }
  return readings;
}

// Each answer in a draft reads her concerns again.
const savedReadings = cachedOn((history: HealthHistory) => readingsIn(history.checks, history, null));

export function scaleTrails(history: HealthHistory, draft: CheckSoFar | null): Trail[] {
  const trails = new Map<string, Trail>();
  const readings = [...savedReadings(history), ...(draft ? readingsIn([draft], history, draft) : [])];
  for (const [scale, trace] of readings) trailFor(trails, scale).traces.push(trace);
  return [...trails.values()];
}
