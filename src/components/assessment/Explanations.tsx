import type { ReactElement } from 'react';

import { AppText } from '@/components/ui/AppText';
import { Notice } from '@/components/ui/Notice';
import { Section } from '@/components/ui/Section';
import { t } from '@/i18n';
import { FACTORS, OPENING, SCREENING_ADVICE, type Assessment, type Factor } from '@/rules/education/assessment';

import { AgeFigures } from './AgeFigures';
import { ExplanationCard, type ExplanationWords } from './ExplanationCard';

interface ExplanationsProps {
  assessment: Assessment;
  /** A concern still needs a clinician, so whatever could read as a reason to wait is left out. */
  hasConcern: boolean;
}

const wordsFor = (factor: Factor): ExplanationWords => t(`assessment.factors.${factor}`, { returnObjects: true });

export function Explanations({ assessment, hasConcern }: ExplanationsProps): ReactElement {
  const { personal, general, age, chances, needsOwnPlan } = assessment;
  return (
    <>
      <ExplanationCard
        {...OPENING}
        level={2}
        {...t(hasConcern ? 'assessment.openingWithConcern' : 'assessment.opening', { returnObjects: true })}
      />
      <Section title={t('assessment.personal')} icon="person-outline" />
      <ExplanationCard {...FACTORS.age} {...wordsFor('age')} because={t('assessment.yourAge', { age })}>
        {!hasConcern && <AgeFigures chances={chances} />}
      </ExplanationCard>
      {personal.map((factor) => (
        <ExplanationCard key={factor} {...FACTORS[factor]} {...wordsFor(factor)} />
      ))}
      <Section title={t('assessment.screening.title')} icon="calendar-outline">
        <AppText variant="secondary">{t('assessment.screening.intro')}</AppText>
        {needsOwnPlan && <Notice text={t('assessment.screening.ownPlan')} />}
      </Section>
      {SCREENING_ADVICE.map((source) => (
        <ExplanationCard
          key={source}
          sources={[source]}
          {...t(`assessment.screening.${source}`, { returnObjects: true })}
        />
      ))}
      <Section title={t('assessment.general')} icon="people-outline" />
      {general.map((factor) => (
        <ExplanationCard key={factor} {...FACTORS[factor]} {...wordsFor(factor)} because={undefined} />
      ))}
    </>
  );
}
