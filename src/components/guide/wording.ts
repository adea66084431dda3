import { t } from '@/i18n';
import type { Profile, Side, SideState, Video } from '@/rules';

import { CHAPTERS, type ChapterId } from './chapters';

export type Step = Video['chapters'][number];

/** The bundled video's steps, in words that fit this side. */
export function guideSteps(side: Side, state: SideState): (Step & { id: ChapterId })[] {
  const words = { side: t(`guide.sides.${side}`), other: t(`guide.sides.${side === 'right' ? 'left' : 'right'}`) };
  // The default lifts the types' demand that every chapter has a form for every state.
  const options = { ...words, context: state, defaultValue: '' };
  return CHAPTERS.map(({ id, startSeconds }) => ({
    id,
    startSeconds,
    title: t(`guide.chapters.${id}.title`, options),
    caption: t(`guide.chapters.${id}.caption`, options),
  }));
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
