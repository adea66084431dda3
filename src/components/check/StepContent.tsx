import type { ReactElement } from 'react';

import { GuideStep } from '@/components/guide/GuideStep';
import { sideOfStep, type CheckStep } from '@/rules';

import { IntroStep } from './IntroStep';
import { MapStep } from './MapStep';
import { QuestionsStep } from './QuestionsStep';
import { ReviewStep } from './ReviewStep';

export function StepContent({ step, onEdit }: { step: CheckStep; onEdit: (step: CheckStep) => void }): ReactElement {
  const side = sideOfStep(step);
  if (!side) return step === 'intro' ? <IntroStep /> : <ReviewStep onEdit={onEdit} />;
  if (step === `${side}-video`) return <GuideStep side={side} />;
  return step === `${side}-map` ? <MapStep side={side} /> : <QuestionsStep side={side} />;
}
