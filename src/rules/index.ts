/** The rules that the phone and the server share. `schemas/` and the Assessment's modules stay off the start-up path. */
export * from './check';
export * from './concerns';
export * from './cycle';
export * from './digest';
export * from './points';
export * from './types';
export * from './wire';
export { LIMITS } from './limits';
export { compareText } from './lookup';
export { addDaysTo, addMonthsTo, dayNumber, daysBetween, isLocalDate, localDateOf, monthOf } from './dates';
export { completedSections, DEFAULT_PROFILE, hasPeriods, missingProfileFields } from './profile';
export { educationTopics } from './education/education';
export { asciiDigits, countCharacters, firstCharacters, fitsIn } from './typing';
