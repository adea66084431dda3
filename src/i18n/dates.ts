import { format } from 'date-fns/format';

import type { LocalDate, LocalMonth } from '@/rules';

import { t } from '.';

export type DateStyle = 'full' | 'dayMonth' | 'short' | 'weekday';

/** Noon exists on every day, whatever the clocks do. */
export const noonOf = (date: LocalDate): Date => new Date(`${date}T12:00:00`);

/** "8 March 2027", "8 March", "8 Mar 2027" or "Monday 8 March". */
export const formatDate = (date: LocalDate, style: DateStyle = 'full'): string =>
  format(noonOf(date), t(`common.dateFormats.${style}`));

export const formatMonth = (month: LocalMonth): string => format(noonOf(`${month}-01`), t('common.dateFormats.month'));
