export { draftFlags, flagsClosedOn, openFlags } from './flags';
export { earlierMarks, markHistory } from './marks';
export * from './types';
