import { randomUUID } from 'expo-crypto';

import type { Instant, LocalDate } from '@/rules';

export const now = (): Instant => new Date().toISOString();
export const newId = (): string => randomUUID();
export const timeZone = (): string => new Intl.DateTimeFormat().resolvedOptions().timeZone;

/** Read through Intl, which asks the system. In Hermes a Date's own getters keep the time zone of the launch. */
export function today(): LocalDate {
  const written = new Date().toLocaleDateString('en-US', { year: 'numeric', month: '2-digit', day: '2-digit' });
  const [month, day, year] = written.split('/');
  return `${year}-${month}-${day}`;
}
