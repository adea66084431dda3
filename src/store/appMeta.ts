import { create } from 'zustand';

import { readPreference, writePreference } from '@/platform/preferences';
import type { LocalMonth } from '@/rules';

interface AppMeta {
  lastSeenVersion: string | null;
  streak: number;
  lastCheckMonth: LocalMonth | null;
  /** Nobody has been signed in here yet. */
  isNewInstall?: boolean;
}

const NAME = 'app-meta';
const FIRST_RUN: AppMeta = { lastSeenVersion: null, streak: 0, lastCheckMonth: null };

export const useAppMeta = create<AppMeta>(() => FIRST_RUN);

export function updateAppMeta(fields: Partial<AppMeta>): Promise<void> {
  useAppMeta.setState(fields);
  return writePreference(NAME, useAppMeta.getState());
}

/** `onFirstRun` must succeed before the install is marked as having run. */
export async function loadAppMeta(onFirstRun: () => Promise<void>): Promise<void> {
  const stored = await readPreference<AppMeta>(NAME);
  if (stored) return useAppMeta.setState({ ...FIRST_RUN, ...stored });
  await onFirstRun();
  await updateAppMeta({ ...FIRST_RUN, isNewInstall: true });
}
