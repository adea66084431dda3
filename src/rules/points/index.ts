export { dateFault, earningDays, NO_CHECKS, PAID_CHECKS_A_MONTH, reckonChecks, whyUnpaid } from './checkPay';
export type { CheckTally, EarningDays, Reckoning } from './checkPay';
export { awardKey, examAward, ledgerBalance, obstacleTo, POINTS, quizAward, scoreQuiz, sectionAwards } from './points';
export { currentStreak, monthsToNextBonus, STREAK_BONUS_MONTHS, streakBonusesOwed, streakRefId } from './streak';
export * from './types';
