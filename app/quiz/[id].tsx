import { router, useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';

import { QuizFlow } from '@/components/quiz/QuizFlow';
import { QuizResult } from '@/components/quiz/QuizResult';
import { Button } from '@/components/ui/Button';
import { DownloadStatus } from '@/components/ui/DownloadStatus';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { t } from '@/i18n';
import { POINTS } from '@/rules';
import { useQuizStanding, useQuizzes } from '@/store/quizzes';

export default function QuizScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const { items, download } = useQuizzes();
  const { attempt, entry, otherAttempt } = useQuizStanding(id);
  const listed = items.find((item) => item.id === id);
  // A quiz that is retired while she has it open stays open.
  const [opened, setOpened] = useState(listed);
  if (listed && listed !== opened) setOpened(listed);
  const quiz = opened?.id === id ? opened : undefined;

  if (quiz) return <QuizFlow key={id} quiz={quiz} />;
  // Her ledger still opens a quiz that has been retired.
  if (attempt && entry) {
    return (
      <QuizResult
        title={entry.title}
        attempt={attempt}
        entry={entry}
        otherAttempt={otherAttempt}
        terms={t('quiz.rule', { points: POINTS.quiz })}
      />
    );
  }
  return (
    <Screen header={{ title: t('quiz.title') }}>
      <DownloadStatus download={download} offlineText={t('quiz.needsConnection')}>
        <EmptyState icon="school-outline" text={t('quiz.missing')}>
          <Button label={t('quiz.more')} onPress={() => router.replace('/quizzes')} />
        </EmptyState>
      </DownloadStatus>
    </Screen>
  );
}
