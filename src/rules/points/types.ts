import type { Instant } from '../types';

export const POINT_SOURCES = ['exam', 'questionnaire', 'quiz', 'streak', 'redemption'] as const;
export type PointSource = (typeof POINT_SOURCES)[number];

export const UNPAID_REASONS = ['check_limit', 'before_account', 'dated_ahead'] as const;
/** Why a check that is kept earns nothing. */
export type UnpaidReason = (typeof UNPAID_REASONS)[number];

/** Unique by member, source and refId. */
export interface PointEntry {
  id: string;
  amount: number;
  source: PointSource;
  refId: string;
  createdAt: Instant;
  /** The quiz's or reward's title at the time, so that the entry outlives it. */
  title?: string;
}

export interface QuizAttempt {
  id: string;
  quizId: string;
  /** The chosen option's index for each question. */
  answers: number[];
  /** The server scores again and keeps its own result. */
  score: number;
  completedAt: Instant;
}

export type Award = Pick<PointEntry, 'amount' | 'source' | 'refId' | 'title'>;
