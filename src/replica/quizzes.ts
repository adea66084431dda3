/** Her way through a quiz, and which attempt counts. */
import type { Documents } from '@/db/documents';
import { POINTS, quizAward, scoreQuiz, type PointEntry, type Quiz, type QuizAttempt } from '@/rules';

import { claimAwards } from './awards';
import { rowOf } from './recordKinds';
import type { Edit } from './replica';
import { pendingRowOf, type Snapshot } from './snapshot';

/** The published ones, then any that was retired after she began it. */
export function quizzesOnPhone({ quizzes, begunQuizzes }: Pick<Documents, 'quizzes' | 'begunQuizzes'>): Quiz[] {
  return [...(quizzes ?? []), ...begunQuizzes.filter((begun) => !quizzes?.some(({ id }) => id === begun.id))];
}

/** If another phone's attempt has arrived meanwhile, hers is kept beside it and claims nothing. */
export const attemptQuiz =
  (quiz: Quiz, answers: number[]): Edit =>
  (snapshot, stamps) => {
    const earlier = snapshot.records.quizAttempts.filter(({ quizId }) => quizId === quiz.id);
    if (earlier.some((other) => other.answers.join() === answers.join())) return {};

    const score = scoreQuiz(quiz, answers);
    const attempt = { id: stamps.newId(), quizId: quiz.id, answers, score, completedAt: stamps.now() };
    const award = earlier.length === 0 && quizAward(quiz, score);
    return {
      write: [rowOf('quizAttempts', attempt, 'pending'), ...claimAwards(snapshot, stamps, award ? [award] : [])],
    };
  };

/** Each answer is final once saved, so leaving midway gives no second go at it. The last one makes the attempt. */
export const answerQuiz =
  (quiz: Quiz, question: number, option: number): Edit =>
  (snapshot, stamps) => {
    const { [quiz.id]: earlier = [], ...quizAnswers } = snapshot.documents.quizAnswers;
    if (question !== earlier.length) return {};
    const answers = [...earlier, option];
    const begunQuizzes = snapshot.documents.begunQuizzes.filter(({ id }) => id !== quiz.id);
    return answers.length < quiz.questions.length
      ? { documents: { quizAnswers: { ...quizAnswers, [quiz.id]: answers }, begunQuizzes: [...begunQuizzes, quiz] } }
      : { ...attemptQuiz(quiz, answers)(snapshot, stamps), documents: { quizAnswers, begunQuizzes } };
  };

const NO_ANSWERS: number[] = [];

export interface QuizStanding {
  /** Her answers so far in a first attempt that is not finished. */
  answers: number[];
  /** The one that counts. */
  attempt?: QuizAttempt;
  /** What that attempt earned. */
  entry?: PointEntry;
  /** A first attempt on another phone, which reached the server later. */
  otherAttempt?: QuizAttempt;
}

export function quizStanding(snapshot: Snapshot, quizId: string): QuizStanding {
  const { records, documents } = snapshot;
  const attempts = records.quizAttempts.filter((each) => each.quizId === quizId);
  const answers = documents.quizAnswers[quizId] ?? NO_ANSWERS;
  if (attempts.length === 0) return { answers };

  const entry = records.pointEntries.find(({ source, refId }) => source === 'quiz' && refId === quizId);
  const paid = entry && !pendingRowOf(snapshot, 'pointEntries', entry) ? entry.amount : 0;
  const worth = ({ score }: QuizAttempt): number => score * POINTS.quiz;
  // The server paid for the first to arrive, even if that was nothing.
  const attempt =
    attempts.find((each) => !pendingRowOf(snapshot, 'quizAttempts', each) && worth(each) === paid) ?? attempts[0];
  return {
    answers,
    attempt,
    entry: attempt && worth(attempt) === entry?.amount ? entry : undefined,
    otherAttempt: attempts.find((each) => each !== attempt),
  };
}
