import type { PointEntry, QuizAttempt } from '@/rules';

import { useMember } from './member';

const NO_ANSWERS: number[] = [];

export interface QuizStanding {
  /** Her answers so far in a first attempt that is not finished. */
  answers: number[];
  attempt?: QuizAttempt;
  entry?: PointEntry;
}

export function useQuizStanding(quizId: string): QuizStanding {
  const answers = useMember(({ documents }) => documents.quizAnswers[quizId] ?? NO_ANSWERS);
  const attempts = useMember(({ records }) => records.quizAttempts).filter((attempt) => attempt.quizId === quizId);
  const entries = useMember(({ records }) => records.pointEntries);
  const entry = entries.find(({ source, refId }) => source === 'quiz' && refId === quizId);
  // Two phones can each make a first attempt; the server dates its entry by the one that it paid.
  return {
    answers,
    entry,
    attempt: attempts.find(({ completedAt }) => completedAt === entry?.createdAt) ?? attempts[0],
  };
}
