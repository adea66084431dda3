/**
 * The rules that the phone and the server share.
 * `schemas/` and the Assessment's modules are left out, to keep them off the start-up path.
 */
export * from './mapGeometry';
export * from './readings';
export * from './types';
export * from './wire';

export { addDaysTo, addMonthsTo, dayNumber, daysBetween, isLocalDate, localDateOf, monthOf } from './dates';
export { isPeriodFlow, mergeDayLog } from './dayLogs';
export { LIMITS } from './limits';
export { awardKey, examAward, ledgerBalance, POINTS, quizAward, scoreQuiz, sectionAwards } from './points';
export { completedSections, DEFAULT_PROFILE, hasPeriods, missingProfileFields } from './profile';
export {
  countsTowardStreak,
  currentStreak,
  monthsToNextBonus,
  STREAK_BONUS_MONTHS,
  streakBonusesOwed,
  streakRefId,
} from './streak';

export { checkById, currentBaseline } from './baseline';
export { cycleOfCheck, cycleOn, phaseBands, readCycle } from './cycle';
export {
  answerQuestion,
  carryDraftTo,
  editMark,
  isStaleDraft,
  marksOn,
  newDraft,
  placeMark,
  remainingMarks,
  removeMark,
  reviewEarlierMark,
} from './draft';
export { completeDraft, stepIsComplete, unansweredQuestions, type RequiredQuestion } from './draftCompletion';
export { nextDueDate, suggestedCheckDays } from './dueDate';
export { educationTopics } from './education';
export { draftFlags, flagsClosedOn, openFlags } from './flags';
export { logAdvisories } from './logAdvisories';
export { describeMark, landmarkPoint, pointAt } from './markPosition';
export { earlierMarks, markHistory } from './marks';
export { readSize } from './markSize';
export { learnedCycleLength, periodStarts, wouldStartShortCycle } from './periods';
export { advisoryLevel, answerAdvisories, findingKey, findingOf, reasonsFor, recommend } from './recommendation';
export { baselineResetNeedsWarning, readReport, standingOf } from './report';
export { mayBeAfterMenopause, menopauseBefore } from './menopause';
