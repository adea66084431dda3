import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { Card } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { t } from '@/i18n';
import { POINTS } from '@/rules';
import { useMember } from '@/store/member';
import { useSavedList } from '@/store/savedLists';

export function NewQuizCard(): ReactElement | null {
  const { items } = useSavedList('quizzes');
  const attempts = useMember(({ records }) => records.quizAttempts);
  const taken = new Set(attempts.map(({ quizId }) => quizId));
  const [quiz] = (items ?? [])
    .filter(({ id }) => !taken.has(id))
    .sort((a, b) => (a.publishedAt < b.publishedAt ? 1 : -1));
  if (!quiz) return null;

  const count = quiz.questions.length;
  return (
    <Card testID="new-quiz">
      <ListRow
        icon="school-outline"
        title={t('quiz.new', { title: quiz.title })}
        detail={t('quiz.offer', { count, points: count * POINTS.quiz })}
        onPress={() => router.push(`/quiz/${quiz.id}`)}
      />
    </Card>
  );
}
