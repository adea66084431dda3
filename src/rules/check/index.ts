export { currentBaseline } from './baseline';
export * from './adviceSoFar';
export * from './agenda';
export * from './draft';
export { completeDraft, correctsNothing } from './draftCompletion';
export * from './draftMarks';
export { followUpOf } from './judgement';
export * from './mapGeometry';
export * from './markPosition';
export * from './markSize';
export { checkById, latestCheckDate, originalId } from './order';
export {
  advisoryLevel,
  answerAdvisories,
  findingOf,
  isInformation,
  lumpCount,
  reasonsFor,
  recommend,
} from './recommendation';
export {
  baselineResetNeedsWarning,
  readReport,
  settlingDay,
  type Cause,
  type Report,
  type ScaleChange,
} from './report';
export * from './reopening';
export * from './sightingDraft';
export * from './steps';
export * from './types';
export { verdictOf } from './verdict';
