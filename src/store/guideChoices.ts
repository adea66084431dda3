import { create } from 'zustand';

import { readPreference, writePreference } from '@/platform/preferences';

export interface GuideChoices {
  format: 'paced' | 'video' | 'text';
  /** Null until she has been asked. */
  voiceOn: boolean | null;
}

const NAME = 'guide-choices';

/** How she likes to be guided, remembered on this phone. The voice is off until she asks for it. */
export const useGuideChoices = create<GuideChoices>(() => ({ format: 'paced', voiceOn: null }));

export function chooseGuide(choices: Partial<GuideChoices>): void {
  useGuideChoices.setState(choices);
  // A choice that cannot be stored still holds until the app closes.
  writePreference(NAME, useGuideChoices.getState()).catch(() => undefined);
}

/** She is asked once, so going on without an answer is a no. */
export function closeVoiceQuestion(): void {
  if (useGuideChoices.getState().voiceOn === null) chooseGuide({ voiceOn: false });
}

export async function loadGuideChoices(): Promise<void> {
  const stored = await readPreference<GuideChoices>(NAME).catch(() => null);
  if (stored) useGuideChoices.setState(stored);
}
