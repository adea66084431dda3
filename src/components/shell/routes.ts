import { router } from 'expo-router';

import type { CareStep, LocalDate } from '@/rules';

export const openReport = (id: string): void => router.push({ pathname: '/report/[id]', params: { id } });

export const openDayLog = (date: LocalDate): void => router.push({ pathname: '/day/[date]', params: { date } });

export const openConcern = (id: string): void => router.push({ pathname: '/concern/[id]', params: { id } });

/** Opens the form with those concerns, and that step, already chosen. */
export function openCareStep(concerns: readonly { id: string }[], step?: CareStep): void {
  router.push({
    pathname: '/care-step',
    params: { about: concerns.map(({ id }) => id).join(), ...(step && { step }) },
  });
}
