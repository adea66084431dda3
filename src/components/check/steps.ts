import { t } from '@/i18n';
import {
  CHECK_STEPS,
  marksOn,
  remainingMarks,
  SIDES,
  stepIsComplete,
  unansweredQuestions,
  type CheckStep,
  type Draft,
  type Lesion,
  type Side,
} from '@/rules';

const NAMED_AT_MOST = 2;

export const sideOfStep = (step: CheckStep): Side | undefined => SIDES.find((side) => step.startsWith(side));

export const isMapStep = (step: CheckStep): boolean => step.endsWith('-map');

export const stepBefore = (step: CheckStep): CheckStep | undefined => CHECK_STEPS[CHECK_STEPS.indexOf(step) - 1];

const unfinishedAmong = (steps: readonly CheckStep[], draft: Draft, earlier: Lesion[]): CheckStep =>
  steps.find((step) => !stepIsComplete(draft, step, earlier)) ?? 'review';

/** An edit that began at the review returns there, by way of any step that the edit has reopened. */
export function stepAfter(draft: Draft, earlier: Lesion[], fromReview: boolean): CheckStep {
  const later = CHECK_STEPS.slice(CHECK_STEPS.indexOf(draft.step) + 1);
  return fromReview ? unfinishedAmong(later, draft, earlier) : (later[0] ?? 'review');
}

function counter(draft: Draft, side: Side): string {
  const marked = marksOn(draft, side).length;
  const remaining = remainingMarks(draft, side);
  const total = marked + remaining;
  return t(total > 0 ? 'check.map.counter' : 'check.map.counterNone', { marked, total, remaining });
}

/** The line above Next: the counter on a map, and elsewhere what is still missing. */
export function stepStatus(draft: Draft, earlier: Lesion[]): string | null {
  const side = sideOfStep(draft.step);
  if (side && isMapStep(draft.step)) return counter(draft, side);
  if (stepIsComplete(draft, draft.step, earlier)) return null;
  if (!side) return t('check.missing.step', { step: t(`check.steps.${unfinishedAmong(CHECK_STEPS, draft, earlier)}`) });

  const names = unansweredQuestions(draft, side, earlier).map((question) =>
    t(`check.questions.${question}.name`).toLowerCase(),
  );
  return names.length > NAMED_AT_MOST
    ? t('check.missing.many', { first: names[0] ?? '', count: names.length - 1 })
    : t('check.missing.some', { names: names.join(', ') });
}
