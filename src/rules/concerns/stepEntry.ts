/** Turns what she enters about her care into a step. */
import { addDaysTo, isLocalDate, YEAR_DAYS } from '../dates';
import { LIMITS } from '../limits';
import { fitsIn } from '../typing';
import type { LocalDate } from '../types';
import type { StepFields } from './care';
import { awaitsMore, changeIn } from './state';
import type { CareStep, Concern, ConcernSighting, VisitResult } from './types';

/** A visit was most likely on the day that she was booked for, if that has come. */
export function likelyDateOf(step: CareStep | null, concerns: Concern[], today: LocalDate): LocalDate {
  const [booked, ...others] = new Set(concerns.map(({ steps }) => steps.at(-1)?.nextDate));
  return step === 'seen' && booked && booked < today && others.length === 0 ? booked : today;
}

/**
 * What a step on that day cannot cover: news that came after it, such as a lump that has grown since the visit.
 * Travelling west can date a sighting after today.
 */
export function newsAfter(date: LocalDate, { sightings, level }: Concern, today: LocalDate): ConcernSighting[] {
  return sightings.filter((one, index) => {
    if (one.date <= date || date === today || index === 0) return false;
    return level === 'urgent' || (one.source !== 'log' && !['same', 'smaller'].includes(changeIn(one, sightings)));
  });
}

/** The concerns that she had not noticed by that day. Only a lump can have been examined before she recorded it. */
export function noticedAfter(date: LocalDate, concerns: Concern[], today: LocalDate): Concern[] {
  return concerns.filter(({ firstNoticed }) => date < firstNoticed && date !== today);
}

interface StepFaults {
  concerns?: 'required';
  step?: 'required';
  result?: 'required';
  date?: 'required' | 'future' | 'early';
  nextDate?: 'early' | 'distant';
  note?: 'long';
}

export interface StepEntry {
  step: CareStep | null;
  result: VisitResult | null;
  date: string | null;
  nextDate: string | null;
  note: string;
}

const MOST_YEARS_AHEAD = 5;

/** Whether a step of this kind can have a date to come. */
export function takesNextDate({ step, result }: Pick<StepEntry, 'step' | 'result'>): boolean {
  return step === 'contacted' || (step === 'seen' && result !== null && awaitsMore(result));
}

function dateFault({ date, step }: StepEntry, concerns: Concern[], today: LocalDate): StepFaults['date'] {
  if (!isLocalDate(date)) return 'required';
  if (date > today) return 'future';
  return noticedAfter(date, concerns, today).some(({ kind }) => kind !== 'lump' || step !== 'seen')
    ? 'early'
    : undefined;
}

function nextDateFault({ date, nextDate }: StepEntry, today: LocalDate): StepFaults['nextDate'] {
  if (!nextDate) return undefined;
  if (nextDate < (date ?? today)) return 'early';
  return isLocalDate(nextDate) && nextDate <= addDaysTo(today, MOST_YEARS_AHEAD * YEAR_DAYS) ? undefined : 'distant';
}

/** What she entered about those concerns, as the step to store or as what is wrong with it. */
export function readStep(
  entry: StepEntry,
  concerns: Concern[],
  today: LocalDate,
): { fields?: StepFields; faults: StepFaults } {
  const { step, result, date, nextDate } = entry;
  const note = entry.note.trim();
  const found: StepFaults = {
    concerns: concerns.length === 0 ? 'required' : undefined,
    step: step ? undefined : 'required',
    result: step === 'seen' && !result ? 'required' : undefined,
    date: dateFault(entry, concerns, today),
    nextDate: takesNextDate(entry) ? nextDateFault(entry, today) : undefined,
    note: fitsIn(note, LIMITS.careNote) ? undefined : 'long',
  };
  const faults: StepFaults = Object.fromEntries(Object.entries(found).filter(([, fault]) => fault));
  if (!step || !date || Object.keys(faults).length > 0) return { faults };
  const news = new Set(concerns.flatMap((concern) => newsAfter(date, concern, today)).map(({ key }) => key));
  const follows = concerns.flatMap(({ steps, repeats }) => [...steps, ...repeats]).filter((one) => one.date > today);
  return {
    faults,
    fields: {
      step,
      date,
      flagKeys: concerns.flatMap(({ keys }) => keys).filter((key) => !news.has(key)),
      ...(follows.length > 0 && { follows: [...new Set(follows.map(({ id }) => id))] }),
      ...(step === 'seen' && result && { result }),
      ...(takesNextDate(entry) && nextDate && { nextDate }),
      ...(note && { note }),
    },
  };
}
