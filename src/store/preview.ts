/** The moment of a launch in which Home is drawn from her digest, before her records are read. */
import type { Preview } from '@/replica/preview';
import { scheduleOf, type Schedule } from '@/rules';

import { useMember } from './member';
import { useToday } from './today';

let readOn: (() => void) | undefined;

/** Resolves when her history is asked for. */
export function showPreview(preview: Preview): Promise<void> {
  useMember.setState(preview);
  return new Promise((resolve) => (readOn = resolve));
}

export const askForHistory = (): void => readOn?.();

export const isPreviewing = (): boolean => useMember.getState().digest !== undefined;

/** For a tap that comes during the preview. Rejects if her history turns out not to be there. */
export function previewEnded(): Promise<void> {
  return new Promise((resolve, reject) => {
    const stop = useMember.subscribe(({ documents }) => {
      stop();
      if (documents.restored) resolve();
      else reject(new Error('Her records could not be read'));
    });
  });
}

export function useSchedule(): Schedule {
  const today = useToday();
  return useMember(({ digest, history }) => digest?.schedule ?? scheduleOf(history, today));
}
