/** The bundled videos' steps. The app and `npm run media` both read this, so run that after a change. */
const SECONDS = {
  lookArmsDown: 8,
  lookArmsUp: 6,
  lieDown: 7,
  fingerPads: 7,
  pressure: 9,
  pattern: 10,
  wholeArea: 8,
  armpit: 6,
  nipple: 6,
  upright: 7,
} as const;

export type ChapterId = keyof typeof SECONDS;

/** Gives each step its start, when they follow one another. */
export const inSequence = <Step extends { seconds: number }>(steps: Step[]): (Step & { startSeconds: number })[] =>
  steps.map((step, index) => ({
    ...step,
    startSeconds: steps.slice(0, index).reduce((sum, { seconds }) => sum + seconds, 0),
  }));

export const CHAPTERS = inSequence((Object.keys(SECONDS) as ChapterId[]).map((id) => ({ id, seconds: SECONDS[id] })));
