import { randomUUID } from 'expo-crypto';

import { localDateOf, type Instant, type LocalDate } from '@/rules';

export const now = (): Instant => new Date().toISOString();
export const today = (): LocalDate => localDateOf(new Date());
export const newId = (): string => randomUUID();
