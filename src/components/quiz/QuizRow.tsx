import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { Card } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { t } from '@/i18n';
import type { QuizStanding } from '@/replica/quizzes';
import { POINTS, type Quiz } from '@/rules';
import { useQuizStanding } from '@/store/quizzes';

function standingInWords({ questions: { length: total } }: Quiz, { attempt, answers }: QuizStanding): string {
  if (attempt) return t('quiz.taken', { score: attempt.score, total });
  if (answers.length > 0) return t('quiz.begun', { number: answers.length + 1, total });
  return t('quiz.offer', { count: total, points: total * POINTS.quiz });
}

export function QuizRow({ quiz, title = quiz.title }: { quiz: Quiz; title?: string }): ReactElement {
  const standing = useQuizStanding(quiz.id);
  return (
    <Card>
      <ListRow
        icon={standing.attempt ? 'checkmark-circle-outline' : 'school-outline'}
        title={title}
        detail={standingInWords(quiz, standing)}
        onPress={() => router.push(`/quiz/${quiz.id}`)}
      />
    </Card>
  );
}
