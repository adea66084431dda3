/** What one check's answers call for, beside her baseline and her previous check. */
import { RECOMMENDATIONS, SCALE_SYMPTOMS, type Recommendation, type SelfCheck, type SideFinding } from './types';
import { ADVISORY_LEVELS, type Advisory, type AdvisoryLevel, type Information, type Reason } from '../concerns/types';
import type { Side } from '../types';

/** A check, a baseline snapshot or a draft's answers. */
export type Answered = Pick<SelfCheck, 'findings'>;
export type Judged = Pick<SelfCheck, 'findings' | 'recommendation'>;

const MODERATE = 2;
const SEVERE = 3;
const STEPS_ABOVE_BASELINE = 2;

export function findingOf(check: Answered, side: Side): SideFinding {
  const finding = check.findings.find((candidate) => candidate.side === side);
  if (!finding) throw new Error(`The check has no answers for the ${side} side`);
  return finding;
}

/** Every lump that a check reports on a side, which can be more than the five of `lesionsReported`. */
export function lumpCount(check: SelfCheck, side: Side): number {
  const { lesionsReported, newLump, furtherLump = false } = findingOf(check, side);
  const marked = check.lesions.filter((mark) => mark.side === side).length;
  return Math.max(lesionsReported, marked, Number(newLump)) + Number(furtherLump);
}

export function reasonsFor(check: Answered, baseline: Answered | null, previous: Answered | null): Reason[] {
  const reasons: Reason[] = [];
  for (const finding of check.findings) {
    const { side } = finding;
    if (finding.newLump) reasons.push({ code: 'new_lump', side });
    if (finding.discharge) reasons.push({ code: 'discharge', side });
    if (finding.skinChange) reasons.push({ code: 'skin_change', side });
    if (finding.lesionsReported > 0) reasons.push({ code: 'lesions', side });
    if (finding.pain >= MODERATE && previous && findingOf(previous, side).pain >= MODERATE) {
      reasons.push({ code: 'repeated_pain', side });
    }
    if (!baseline) continue;
    const usual = findingOf(baseline, side);
    for (const symptom of SCALE_SYMPTOMS) {
      if (finding[symptom] - usual[symptom] >= STEPS_ABOVE_BASELINE) {
        reasons.push({ code: 'above_baseline', side, symptom });
      }
    }
  }
  return reasons;
}

export function needsClinician(reason: Reason): boolean {
  return reason.code !== 'above_baseline';
}

export function recommendationFrom(reasons: readonly Reason[]): Recommendation {
  if (reasons.some(needsClinician)) return 'see_clinician';
  return reasons.length > 0 ? 'monitor' : 'routine';
}

export function recommend(check: Answered, baseline: Answered | null, previous: Answered | null): Recommendation {
  return recommendationFrom(reasonsFor(check, baseline, previous));
}

export function firmerOf(a: Recommendation, b: Recommendation): Recommendation {
  return RECOMMENDATIONS.indexOf(b) > RECOMMENDATIONS.indexOf(a) ? b : a;
}

export function advisoryLevel(advisory: Pick<Advisory, 'code'>): AdvisoryLevel {
  return ADVISORY_LEVELS[advisory.code];
}

export const isInformation = (advisory: Advisory): advisory is Information => advisoryLevel(advisory) === 'info';

const ADVISORY_ORDER = Object.keys(ADVISORY_LEVELS);

export function mostPressingFirst(advisories: Advisory[]): Advisory[] {
  return advisories.sort((a, b) => ADVISORY_ORDER.indexOf(a.code) - ADVISORY_ORDER.indexOf(b.code));
}

function hasOneSidedSwelling({ side, swelling }: SideFinding, check: Answered, baseline: Answered | null): boolean {
  if (!check.findings.some((other) => other.swelling < swelling)) return false;
  return swelling >= MODERATE || swelling > (baseline ? findingOf(baseline, side).swelling : 0);
}

/** What the recommendation alone would pass over, such as severe pain in a first check. Most pressing first. */
export function answerAdvisories(check: Answered, baseline: Answered | null, previous: Judged | null): Advisory[] {
  const advisories: Advisory[] = [];
  for (const finding of check.findings) {
    const { side } = finding;
    if (finding.hotOrFever) advisories.push({ code: 'hot_or_fever', side });
    if (hasOneSidedSwelling(finding, check, baseline)) advisories.push({ code: 'one_sided_swelling', side });
    for (const symptom of SCALE_SYMPTOMS) {
      if (finding[symptom] === SEVERE) advisories.push({ code: 'severe_symptom', side, symptom });
      if (finding[symptom] === MODERATE) advisories.push({ code: 'moderate_symptom', side, symptom });
    }
    if (finding.textureNote.trim()) advisories.push({ code: 'texture_note', side });
  }
  if (previous?.recommendation === 'monitor' && recommend(check, baseline, previous) === 'monitor') {
    advisories.push({ code: 'monitor_twice' });
  }
  return mostPressingFirst(advisories);
}

/** True only for answers that call for no more than information, whatever they are compared with. */
export function isQuiet({ findings }: Answered): boolean {
  return findings.every(
    (finding) =>
      !(finding.newLump || finding.discharge || finding.skinChange || finding.hotOrFever) &&
      finding.lesionsReported === 0 &&
      finding.swelling === 0 &&
      finding.tenderness < MODERATE &&
      finding.pain < MODERATE,
  );
}

/** The same for one finding, wherever it was worked out. */
function findingKey({ code, side, symptom }: Reason | Advisory): string {
  return [code, side, symptom].filter(Boolean).join(':');
}

/** Each finding once, in the order first given. */
export function distinctFindings<Finding extends Reason | Advisory>(findings: readonly Finding[]): Finding[] {
  return [...new Map(findings.map((finding) => [findingKey(finding), finding])).values()];
}
