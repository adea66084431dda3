import type { ReactElement } from 'react';

import type { ButtonProps } from '@/components/ui/Button';
import { t } from '@/i18n';
import {
  correctsNothing,
  firstUnfinishedStep,
  marksOn,
  remainingMarks,
  SCALE_SYMPTOMS,
  sideOfStep,
  stepAfter,
  stepBefore,
  stepIsComplete,
  unansweredQuestions,
  type Agenda,
  type CheckStep,
  type Draft,
  type RequiredQuestion,
  type ScaleSymptom,
  type Side,
} from '@/rules';
import { useDraftPart } from '@/store/draft';
import { useHistory } from '@/store/member';

import { useAgenda } from './agenda';
import { FlowBar } from './FlowBar';
import type { Failure } from './useEndings';

interface StepBarProps {
  fromReview: boolean;
  failure: Failure | null;
  finishing: boolean;
  onGo: (step: CheckStep) => void;
  onEdit: (step: CheckStep) => void;
  onFinish: () => void;
}

const isScale = (question: RequiredQuestion): question is ScaleSymptom =>
  SCALE_SYMPTOMS.some((symptom) => symptom === question);

export function missingInWords(draft: Draft, side: Side, agenda: Agenda): string | null {
  const open = unansweredQuestions(draft, side, agenda);
  const everyScale = SCALE_SYMPTOMS.every((symptom) => open.includes(symptom));
  const names = open.map((question) => {
    if (!isScale(question)) return t(`check.missing.names.${question}`);
    return t(everyScale ? 'check.missing.names.scales' : `common.symptoms.${question}`).toLowerCase();
  });
  return open.length > 0 ? t('check.missing.some', { names: [...new Set(names)].join(', ') }) : null;
}

function statusOf(draft: Draft, agenda: Agenda): string | null {
  const side = sideOfStep(draft.step);
  if (!side || draft.step === `${side}-video`) return null;
  if (draft.step === `${side}-questions`) return missingInWords(draft, side, agenda);
  const marked = marksOn(draft, side).length;
  const remaining = remainingMarks(draft, side);
  return t('check.map.counter', { marked, total: marked + remaining, remaining });
}

export function StepBar({ fromReview, failure, finishing, onGo, onEdit, onFinish }: StepBarProps): ReactElement {
  const draft = useDraftPart((whole) => whole);
  const agenda = useAgenda();
  const history = useHistory();
  const { step, corrects } = draft;
  const unchanged = step === 'review' && correctsNothing(draft, history);

  function onward(): ButtonProps {
    if (step !== 'review') {
      const next = stepAfter(draft, agenda, fromReview);
      const usual = step === 'intro' ? 'check.begin' : 'common.next';
      const label = t(fromReview && next === 'review' ? 'check.backToReview' : usual);
      return {
        icon: 'arrow-forward',
        label,
        disabled: !stepIsComplete(draft, step, agenda),
        onPress: () => onGo(next),
      };
    }
    const unfinished = firstUnfinishedStep(draft, agenda);
    if (unfinished && !finishing) return { label: t('check.review.answer'), onPress: () => onEdit(unfinished) };
    const label = t(corrects ? 'check.correct.save' : 'check.finish');
    return { icon: 'checkmark', label, disabled: unchanged, busy: finishing, onPress: onFinish };
  }

  const previous = stepBefore(draft);
  return (
    <FlowBar
      status={unchanged ? t('check.correct.unchanged') : statusOf(draft, agenda)}
      live={step.endsWith('-map')}
      failure={failure}
      onBack={previous && (() => onGo(previous))}
      onward={onward()}
    />
  );
}
