/** Between the profile and a form, which holds each number as the text that she typed. */
import { yupToFormErrors, type FormikErrors } from 'formik';

import type { LocalDate, PeriodStatus, Profile } from '@/rules';
import { profileSchema } from '@/rules/schemas';

import { fieldsOf, OPTIONAL_FIELDS, type ProfileField, type Topic } from './topics';

const NUMBER_FIELDS = ['birthYear', 'cycleLength', 'periodLength', 'reminderDay'] as const;
export type NumberField = (typeof NUMBER_FIELDS)[number];
export type FormValues = Omit<Profile, NumberField | 'reminderTime'> &
  Record<NumberField, string> & { reminderTime: string | null };

/** Any other unit, such as weeks, would change the number's meaning. */
const NUMBER_WITH_UNIT = /^(?:day)?(\d+)(?:days?|d|st|nd|rd|th)?\.?$/i;

/** Null for an empty field, and NaN for text that is not one whole number. */
function readNumber(text: string): number | null {
  const compact = text.normalize('NFKC').replace(/\s/g, '');
  return compact === '' ? null : Number(NUMBER_WITH_UNIT.exec(compact)?.[1]);
}

export function valuesOf(profile: Profile): FormValues {
  const texts = NUMBER_FIELDS.map((field) => [field, String(profile[field] ?? '')]);
  return { ...profile, ...(Object.fromEntries(texts) as Record<NumberField, string>) };
}

function answersOf(values: FormValues, fields: ProfileField[]): [ProfileField, unknown][] {
  const numbers = NUMBER_FIELDS.map((field) => [field, readNumber(values[field])]);
  const answers: Record<ProfileField, unknown> = { ...values, ...Object.fromEntries(numbers) };
  return fields.map((field) => [field, answers[field]]);
}

/** Every question on the screen needs an answer, unless it is optional. */
export function errorsOf(topic: Topic, values: FormValues, today: LocalDate): FormikErrors<FormValues> {
  const answers = answersOf(values, fieldsOf(topic, values.periodStatus));
  const missing = Object.fromEntries(
    answers
      .filter(([field, value]) => value === null && !OPTIONAL_FIELDS.includes(field))
      .map(([field]) => [field, 'required']),
  );
  try {
    profileSchema(today).validateSync(Object.fromEntries(answers), { abortEarly: false });
    return missing;
  } catch (error) {
    return { ...yupToFormErrors(error), ...missing };
  }
}

/** Only what she changed, so that another phone's edit that arrived while the form was open stands. */
export function changesOf(topic: Topic, values: FormValues, opened: FormValues): Partial<Profile> {
  const fields = fieldsOf(topic, values.periodStatus);
  if (values.periodStatus !== opened.periodStatus) fields.push('pauseReason', 'periodStatusSince');
  return Object.fromEntries(
    answersOf(
      values,
      fields.filter((field) => values[field] !== opened[field]),
    ),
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
