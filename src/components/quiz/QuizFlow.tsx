import { useNavigation } from 'expo-router';
import { useEffect, useRef, useState, type ReactElement } from 'react';

import { announceAwards } from '@/components/points/announceAwards';
import { Button } from '@/components/ui/Button';
import { t } from '@/i18n';
import { POINTS, type PointEntry, type Quiz } from '@/rules';
import { useQuizStanding } from '@/store/quizzes';
import { saveEdit } from '@/store/saving';
import { answerQuiz } from '@/replica/quizzes';

import { QuizPractice } from './QuizPractice';
import { QuizResult } from './QuizResult';
import { QuizRun } from './QuizRun';

/** Her first attempt, from where she left it; then its result, and practice. */
export function QuizFlow({ quiz }: { quiz: Quiz }): ReactElement {
  const { answers, attempt, entry, otherAttempt } = useQuizStanding(quiz.id);
  // The last answer makes the attempt, and its feedback must stay until she moves on.
  const [stage, setStage] = useState<'first' | 'result' | 'practice'>(attempt ? 'result' : 'first');
  const rule = t('quiz.rule', { points: POINTS.quiz });
  // The message would cover the last explanation, so it waits until she moves on or leaves.
  const untold = useRef<PointEntry[]>([]);
  const navigation = useNavigation();
  useEffect(() => navigation.addListener('beforeRemove', () => announceAwards(untold.current)), [navigation]);

  const saveAnswer = async (question: number, option: number): Promise<void> => {
    untold.current = await saveEdit(answerQuiz(quiz, question, option));
  };
  const showResult = (): void => {
    announceAwards(untold.current);
    untold.current = [];
    setStage('result');
  };

  if (stage === 'practice') return <QuizPractice quiz={quiz} />;
  if (stage === 'result' && attempt) {
    return (
      <QuizResult title={quiz.title} attempt={attempt} entry={entry} otherAttempt={otherAttempt} terms={rule}>
        <Button variant="outlined" icon="refresh" label={t('quiz.practise')} onPress={() => setStage('practice')} />
      </QuizResult>
    );
  }
  return (
    <QuizRun
      quiz={quiz}
      startAt={answers.length}
      terms={`${rule} ${t('quiz.finalAnswers')}`}
      onAnswer={saveAnswer}
      onFinish={showResult}
    />
  );
}
