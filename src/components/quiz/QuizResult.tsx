import type { ReactElement, ReactNode } from 'react';

import { AwardLine } from '@/components/points/AwardLine';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { goBack } from '@/components/ui/navigation';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { useAnnouncement } from '@/components/ui/useAnnouncement';
import { t } from '@/i18n';
import type { PointEntry, QuizAttempt } from '@/rules';

interface QuizResultProps {
  title?: string;
  attempt: Pick<QuizAttempt, 'score' | 'answers'>;
  entry?: PointEntry;
  otherAttempt?: QuizAttempt;
  /** What this attempt could earn. */
  terms: string;
  children?: ReactNode;
}

export function QuizResult({ title, attempt, entry, otherAttempt, terms, children }: QuizResultProps): ReactElement {
  const score = t('quiz.score', { score: attempt.score, total: attempt.answers.length });
  useAnnouncement(score);

  return (
    <Screen header={{ title: t('quiz.title') }} footer={<Button label={t('common.done')} onPress={goBack} />}>
      <EmptyState icon="school-outline" title={score} text={title ?? t('quiz.missing')} />
      {otherAttempt && (
        <Notice
          icon="phone-portrait-outline"
          title={t('quiz.twoPhones.title')}
          text={t('quiz.twoPhones.text', {
            first: attempt.score,
            other: otherAttempt.score,
            total: attempt.answers.length,
          })}
        />
      )}
      <Card testID="quiz-points">
        {entry ? <AwardLine entry={entry} /> : <AppText bold>{t('quiz.noPoints')}</AppText>}
        <AppText variant="secondary" color="muted">
          {terms}
        </AppText>
      </Card>
      {children}
    </Screen>
  );
}
