export { inForce } from '../inForce';
export {
  askedTogether,
  careNotices,
  repeatOfLastStep,
  sightingOfChange,
  type CareNotice,
  type StepFields,
} from './care';
export { readConcerns, stillPresent } from './concerns';
export { nextLumpNumber } from './lumps';
export { awaitsMore, changeIn, isLumpOrSign, isUnresolved, levelOf, needsAction, sizeBefore, stageOf } from './state';
export { likelyDateOf, newsAfter, noticedAfter, readStep, takesNextDate, type StepEntry } from './stepEntry';
export { timelineOf, type TimelineEntry } from './timeline';
export * from './types';
export { adviceLost, concernsWithDraft } from './withDraft';
