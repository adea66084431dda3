import type { ReactElement } from 'react';

import { SuggestedArticle } from '@/components/education/SuggestedArticle';
import { ReminderCard } from '@/components/notices/ReminderCard';
import { QuizRow } from '@/components/quiz/QuizRow';
import { AfterLaunch } from '@/components/shell/AfterLaunch';
import { BelowTheFold } from '@/components/ui/BelowTheFold';

import { t } from '@/i18n';
import { useMember } from '@/store/member';
import { useQuizzes } from '@/store/quizzes';
import { HabitCards } from './HabitCards';
import { LatestCheck } from './LatestCheck';

/** The newest quiz that she has not taken. The server lists them newest first. */
function NewQuizCard(): ReactElement | null {
  const { items } = useQuizzes();
  const attempts = useMember(({ records }) => records.quizAttempts);
  const quiz = items.find(({ id }) => !attempts.some(({ quizId }) => quizId === id));
  return quiz ? <QuizRow quiz={quiz} title={t('quiz.new', { title: quiz.title })} /> : null;
}

/** The part of Home that needs her whole history. */
export function LowerHome(): ReactElement {
  return (
    <>
      <LatestCheck />
      <HabitCards />
      <BelowTheFold>
        <NewQuizCard />
      </BelowTheFold>
      <AfterLaunch>
        <ReminderCard />
        <SuggestedArticle />
      </AfterLaunch>
    </>
  );
}
