import { completedSections } from '../profile';
import type { Award, PointEntry } from './types';
import type { Profile } from '../types';
import type { Quiz, QuizQuestion, Reward } from '../wire';

/** By source. `quiz` is for each correct answer, `questionnaire` for each profile section. */
export const POINTS = { exam: 50, questionnaire: 10, quiz: 5, streak: 30 } as const;

export function examAward(checkId: string): Award {
  return { amount: POINTS.exam, source: 'exam', refId: checkId };
}

/** One for every complete section, paid or not; `awardKey` tells which the ledger already holds. */
export function sectionAwards(profile: Profile): Award[] {
  return completedSections(profile).map((section) => ({
    amount: POINTS.questionnaire,
    source: 'questionnaire',
    refId: `profile:${section}`,
  }));
}

export function scoreQuiz(
  quiz: { questions: readonly Pick<QuizQuestion, 'correctIndex'>[] },
  answers: readonly number[],
): number {
  return quiz.questions.filter((question, index) => answers[index] === question.correctIndex).length;
}

export function quizAward(quiz: Pick<Quiz, 'id' | 'title'>, score: number): Award | null {
  return score > 0 ? { amount: score * POINTS.quiz, source: 'quiz', refId: quiz.id, title: quiz.title } : null;
}

/** What makes an entry unique in one member's ledger. */
export function awardKey({ source, refId }: Pick<PointEntry, 'source' | 'refId'>): string {
  return `${source}:${refId}`;
}

export function ledgerBalance(entries: readonly Pick<PointEntry, 'amount'>[]): number {
  return entries.reduce((sum, entry) => sum + entry.amount, 0);
}

type Obstacle = 'out_of_stock' | 'monthly_limit' | 'low_balance';

/** Why the server would refuse, in the order that it checks. */
export function obstacleTo(reward: Reward, spendable: number): Obstacle | null {
  if (reward.stock === 0) return 'out_of_stock';
  if (reward.redeemedThisMonth >= (reward.limitPerMonth ?? Infinity)) return 'monthly_limit';
  return spendable < reward.cost ? 'low_balance' : null;
}
