import { advisoryLevel } from '../check/recommendation';
import { readConcerns } from '../concerns/concerns';
import type { Advisory } from '../concerns/types';
import { addMonthsTo, dayNumber } from '../dates';
import type { HealthHistory, LocalDate, LocalMonth } from '../types';
import { logAdvisoriesWithin } from './logAdvisories';

/** Those that held on any day of the month so far. Advice to make contact ends once she has recorded a step. */
export function monthAdvisories(history: HealthHistory, month: LocalMonth, today: LocalDate): Advisory[] {
  const first = dayNumber(`${month}-01`);
  const last = Math.min(dayNumber(`${addMonthsTo(month, 1)}-01`) - 1, dayNumber(today));
  if (first > last) return [];

  const isInHand = ({ code, date }: Advisory): boolean =>
    readConcerns(history, today).some(
      ({ kind, state, sightings }) => kind === code && state !== 'act' && sightings.some((day) => day.date === date),
    );
  return logAdvisoriesWithin(history, first, last).filter(
    (advisory) => advisoryLevel(advisory) === 'info' || !isInHand(advisory),
  );
}
