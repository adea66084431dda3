export { awardKey, examAward, ledgerBalance, POINTS, quizAward, scoreQuiz, sectionAwards } from './points';
export {
  countsTowardStreak,
  currentStreak,
  monthsToNextBonus,
  STREAK_BONUS_MONTHS,
  streakBonusesOwed,
  streakRefId,
} from './streak';
export * from './types';
