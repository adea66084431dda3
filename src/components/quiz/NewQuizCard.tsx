import type { ReactElement } from 'react';

import { t } from '@/i18n';
import { useMember } from '@/store/member';
import { useQuizzes } from '@/store/quizzes';

import { QuizRow } from './QuizRow';

/** The newest quiz that she has not taken. The server lists them newest first. */
export function NewQuizCard(): ReactElement | null {
  const { items } = useQuizzes();
  const attempts = useMember(({ records }) => records.quizAttempts);
  const quiz = items.find(({ id }) => !attempts.some(({ quizId }) => quizId === id));
  return quiz ? <QuizRow quiz={quiz} title={t('quiz.new', { title: quiz.title })} /> : null;
}
