import { router } from 'expo-router';

import type { LocalDate } from '@/rules';

export const openDayLog = (date: LocalDate): void => router.push({ pathname: '/day/[date]', params: { date } });
