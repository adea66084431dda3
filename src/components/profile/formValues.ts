/** Between the profile and a form, which holds each number as the text that she typed. */
import { yupToFormErrors, type FormikErrors } from 'formik';

import {
  asciiDigits,
  datesBeforeBirth,
  STATUS_FIELDS,
  type AskedField,
  type LocalDate,
  type PauseReason,
  type PeriodStatus,
  type Profile,
} from '@/rules';
import { profileSchema } from '@/rules/schemas';

import { fieldsOf, OPTIONAL_FIELDS, type Questions } from './topics';

const NUMBER_FIELDS = ['birthYear', 'cycleLength', 'periodLength', 'reminderDay'] as const;
export type NumberField = (typeof NUMBER_FIELDS)[number];
export type FormValues = Omit<Profile, NumberField | 'reminderTime'> &
  Record<NumberField, string> & { reminderTime: string | null };

/** Any other unit, such as weeks, would change the number's meaning. */
const NUMBER_WITH_UNIT = /^(?:day)?(\d+)(?:days?|d|st|nd|rd|th)?\.?$/i;

/** Null for an empty field, and NaN for text that is not one whole number. */
function readNumber(text: string): number | null {
  const compact = asciiDigits(text).replace(/\s/g, '');
  return compact === '' ? null : Number(NUMBER_WITH_UNIT.exec(compact)?.[1]);
}

export function valuesOf(profile: Profile): FormValues {
  const texts = NUMBER_FIELDS.map((field) => [field, String(profile[field] ?? '')]);
  return { ...profile, ...(Object.fromEntries(texts) as Record<NumberField, string>) };
}

function answersOf(values: FormValues, fields: AskedField[]): [AskedField, unknown][] {
  const numbers = NUMBER_FIELDS.map((field) => [field, readNumber(values[field])]);
  const answers: Record<AskedField, unknown> = { ...values, ...Object.fromEntries(numbers) };
  return fields.map((field) => [field, answers[field]]);
}

/** The fault is shown on the date or, where the screen asks only for her birth year, on that. */
function clashWithBirth(values: FormValues, asked: AskedField[]): FormikErrors<FormValues> {
  const inUse = fieldsOf('cycle', values.periodStatus);
  const [date] = datesBeforeBirth({ ...values, birthYear: readNumber(values.birthYear) }).filter((field) =>
    inUse.includes(field),
  );
  if (date && asked.includes(date)) return { [date]: 'before_birth' };
  return date && asked.includes('birthYear') ? { birthYear: 'before_birth' } : {};
}

/** Every question on the screen needs an answer, unless it is optional. */
export function errorsOf(topic: Questions, values: FormValues, today: LocalDate): FormikErrors<FormValues> {
  const answers = answersOf(values, fieldsOf(topic, values.periodStatus, values.checkTiming));
  const missing = Object.fromEntries(
    answers
      .filter(([field, value]) => value === null && !OPTIONAL_FIELDS.includes(field))
      .map(([field]) => [field, 'required']),
  );
  const clash = clashWithBirth(
    values,
    answers.map(([field]) => field),
  );
  try {
    profileSchema(today).validateSync(Object.fromEntries(answers), { abortEarly: false });
    return { ...clash, ...missing };
  } catch (error) {
    return { ...yupToFormErrors(error), ...missing };
  }
}

/** Only what she changed, so that another phone's edit that arrived while the form was open stands. */
export function changesOf(topic: Questions, values: FormValues, opened: FormValues): Partial<Profile> {
  const fields = fieldsOf(topic, values.periodStatus, values.checkTiming);
  const changed = (field: AskedField): boolean => values[field] !== opened[field];
  return Object.fromEntries(
    answersOf(values, [...fields.filter(changed), ...(STATUS_FIELDS.some(changed) ? STATUS_FIELDS : [])]),
  );
}

/** Menopause gets no default date: today's would hide recent bleeding that needs a clinician. */
export function withStatus(
  values: FormValues,
  periodStatus: PeriodStatus,
  opened: FormValues,
  today: LocalDate,
): FormValues {
  if (periodStatus === values.periodStatus) return values;
  const begun = { pauseReason: null, periodStatusSince: periodStatus === 'menopause' ? null : today };
  const { pauseReason, periodStatusSince } = periodStatus === opened.periodStatus ? opened : begun;
  return { ...values, periodStatus, pauseReason, periodStatusSince };
}

/** One reason for a pause that follows another, as breastfeeding follows pregnancy, begins today unless she dates it. */
export function withReason(
  values: FormValues,
  pauseReason: PauseReason,
  opened: FormValues,
  today: LocalDate,
): FormValues {
  if (opened.periodStatus !== 'paused' || !opened.pauseReason || pauseReason === values.pauseReason)
    return { ...values, pauseReason };
  return {
    ...values,
    pauseReason,
    periodStatusSince: pauseReason === opened.pauseReason ? opened.periodStatusSince : today,
  };
}
