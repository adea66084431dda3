export {
  cycleOfCheck,
  cycleOn,
  cycleToday,
  dayCountedOn,
  isLate,
  periodUnderWay,
  phaseBands,
  readCycle,
} from './cycle';
export { cyclicalHints } from './cyclicalHints';
export { isEmptyLog, isPeriodFlow, logOn, mergeDayLog } from './dayLogs';
export { dueCheck, nextDueDate } from './dueDate';
export * from './flowQuestions';
export { followUpAbout, openFollowUp, type OpenFollowUp } from './followUp';
export { advisoriesRaised, logAdvisories } from './logAdvisories';
export { summariseLogs } from './logSummary';
export { monthAdvisories } from './monthAdvisories';
export { cyclePatterns, patternSymptomOf, type Observation, type ObservedCycle, type PatternStory } from './patterns';
export * from './periodDates';
export { knownOn, knownProfile, learnedCycleLength } from './periods';
export { newPatterns, reportedPatterns, type ReportedPattern } from './reportedPatterns';
export { plannedReminders } from './reminders';
export { completePatch, mergeProfile, STATUS_FIELDS } from './statements';
export { hadPeriodsOn } from './status';
export * from './types';
