/** The rules that the phone and the server share. `schemas.ts` is left out, to keep yup off the start-up path. */
export * from './mapGeometry';
export * from './readings';
export * from './types';
export * from './wire';

export { addDaysTo, addMonthsTo, dayNumber, daysBetween, isLocalDate, localDateOf, monthOf } from './dates';
export { isPeriodFlow, mergeDayLog } from './dayLogs';
export { LIMITS } from './limits';
export { awardKey, examAward, ledgerBalance, POINTS, quizAward, scoreQuiz, sectionAwards } from './points';
export { completedSections, DEFAULT_PROFILE, hasPeriods, missingProfileFields } from './profile';
export { countsTowardStreak, currentStreak, monthsToNextBonus, STREAK_BONUS_MONTHS, streakBonusesOwed } from './streak';
