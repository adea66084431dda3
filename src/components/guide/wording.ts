import { t } from '@/i18n';
import type { Profile, Side, SideState, Video } from '@/rules';

import { CHAPTERS, type ChapterId } from './chapters';
import { pacedCues } from './pacedCues';

export type Step = Video['chapters'][number];

/** The default lifts the types' demand that every step has a form for every state. */
const wordsFor = (
  side: Side,
  state: SideState,
): { side: string; other: string; context: SideState; defaultValue: string } => ({
  side: t(`guide.sides.${side}`),
  other: t(`guide.sides.${side === 'right' ? 'left' : 'right'}`),
  context: state,
  defaultValue: '',
});

/** The bundled video's steps, in words that fit this side. */
export const guideSteps = (side: Side, state: SideState): (Step & { id: ChapterId })[] =>
  CHAPTERS.map(({ id, startSeconds }) => ({
    id,
    startSeconds,
    title: t(`guide.chapters.${id}.title`, wordsFor(side, state)),
    caption: t(`guide.chapters.${id}.caption`, wordsFor(side, state)),
  }));

export const pacedSteps = (side: Side, state: SideState): Step[] =>
  pacedCues(side).map(({ id, startSeconds }) => ({
    startSeconds,
    title: t(`guide.cues.${id}.title`, wordsFor(side, state)),
    caption: t(`guide.cues.${id}.caption`, wordsFor(side, state)),
  }));

export function publishedSteps({ title, chapters }: Video): Step[] {
  if (chapters.length === 0) return [{ startSeconds: 0, title, caption: '' }];
  return [...chapters].sort((a, b) => a.startSeconds - b.startSeconds);
}

function timingNote({ periodStatus, pauseReason }: Profile): string | null {
  if (periodStatus === 'periods') return null;
  if (periodStatus === 'menopause') return t('guide.notes.menopause');
  return t(`guide.notes.${pauseReason === 'pregnancy' || pauseReason === 'breastfeeding' ? pauseReason : 'noPeriods'}`);
}

/** What her situation adds to the steps. */
export function guideNotes(profile: Profile, state: SideState): string[] {
  return [state === 'natural' ? null : t(`guide.notes.${state}`), timingNote(profile)].filter((note) => note !== null);
}

export const stepHeading = (steps: Step[], index: number): string =>
  t('guide.numbered', { number: index + 1, total: steps.length, title: steps[index]?.title ?? '' });
