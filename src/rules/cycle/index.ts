export { cycleOfCheck, cycleOn, phaseBands, readCycle } from './cycle';
export { isPeriodFlow, mergeDayLog } from './dayLogs';
export { nextDueDate, suggestedCheckDays } from './dueDate';
export { logAdvisories } from './logAdvisories';
export { mayBeAfterMenopause, menopauseBefore } from './menopause';
export { learnedCycleLength, periodStarts, wouldStartShortCycle } from './periods';
export * from './types';
