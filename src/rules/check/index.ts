export { checkById, currentBaseline } from './baseline';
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
export * from './mapGeometry';
export * from './markPosition';
export { readSize } from './markSize';
export { advisoryLevel, answerAdvisories, findingKey, findingOf, reasonsFor, recommend } from './recommendation';
export { baselineResetNeedsWarning, readReport, standingOf } from './report';
export * from './types';
