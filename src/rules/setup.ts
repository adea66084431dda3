/** What set-up asks before her first check. Her health history waits for the Assessment, which alone needs it. */
import { completedSections } from './profile';
import type { Profile } from './types';

export const SETUP_STEPS = ['identity', 'about', 'cycle'] as const;
export type SetupStep = (typeof SETUP_STEPS)[number];

/** As the server names a new account. */
export const isGeneratedUsername = (username: string): boolean => /^member_\d{7}$/.test(username);

export function setupStepsLeft(username: string, profile: Profile): SetupStep[] {
  const completed = completedSections(profile);
  return SETUP_STEPS.filter((step) =>
    step === 'identity' ? isGeneratedUsername(username) : !completed.includes(step),
  );
}
