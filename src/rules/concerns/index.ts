export { idsToFollow, latestCheckDate, originalId } from '../check/order';
export { inForce } from '../inForce';
export { earlierMarks, readConcerns, stillPresent } from './concerns';
export { draftFlags, flagsClosedOn, openFlags } from './flags';
export { nextLumpNumber } from './lumps';
export { markHistory } from './marks';
export { isLumpOrSign, needsAction, stageOf } from './state';
export * from './types';
export { adviceLost, concernsWithDraft } from './withDraft';
