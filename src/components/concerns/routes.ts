import { router } from 'expo-router';

import type { CareStep } from '@/rules';

export const openConcern = (id: string): void => router.push({ pathname: '/concern/[id]', params: { id } });

/** Opens the form with those concerns, and that step, already chosen. */
export function openCareStep(concerns: readonly { id: string }[], step?: CareStep): void {
  router.push({
    pathname: '/care-step',
    params: { about: concerns.map(({ id }) => id).join(), ...(step && { step }) },
  });
}
