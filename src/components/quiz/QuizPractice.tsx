import { useState, type ReactElement } from 'react';

import { t } from '@/i18n';
import { scoreQuiz, type Quiz } from '@/rules';

import { QuizResult } from './QuizResult';
import { QuizRun } from './QuizRun';

/** A later go at a quiz, which is neither saved nor paid. */
export function QuizPractice({ quiz }: { quiz: Quiz }): ReactElement {
  const [answers, setAnswers] = useState<number[]>([]);
  const [finished, setFinished] = useState(false);
  const terms = t('quiz.practice');

  if (finished)
    return <QuizResult title={quiz.title} attempt={{ answers, score: scoreQuiz(quiz, answers) }} terms={terms} />;
  return (
    <QuizRun
      quiz={quiz}
      terms={terms}
      onAnswer={async (question, option) => setAnswers([...answers.slice(0, question), option])}
      onFinish={() => setFinished(true)}
    />
  );
}
