import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { QuizFlow } from '@/components/quiz/QuizFlow';
import { QuizResult } from '@/components/quiz/QuizResult';
import { Button } from '@/components/ui/Button';
import { DownloadStatus } from '@/components/ui/DownloadStatus';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { t } from '@/i18n';
import { POINTS } from '@/rules';
import { useQuizStanding } from '@/store/quizzes';
import { useSavedList } from '@/store/savedLists';

export default function QuizScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const { items, download } = useSavedList('quizzes');
  const { attempt, entry } = useQuizStanding(id);
  const quiz = items?.find((item) => item.id === id);

  if (quiz) return <QuizFlow key={id} quiz={quiz} />;
  // Her ledger still opens a quiz that has been retired.
  if (attempt && entry) {
    return (
      <QuizResult title={entry.title} attempt={attempt} entry={entry} terms={t('quiz.rule', { points: POINTS.quiz })} />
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
