import { boolean, object, string, type ObjectSchema } from 'yup';

import { isLocalDate } from '../dates';
import { LIMITS } from '../limits';
import { PAUSE_REASONS, PERIOD_STATUSES } from '../cycle/types';
import { CHECK_TIMINGS, HORMONES, SIDE_STATES, type LocalDate, type Profile } from '../types';
import { choice, localDateSchema, wholeNumber } from './fields';

const EARLIEST_BIRTH_YEAR = 1900;

export const emailSchema = string()
  .trim()
  .lowercase()
  .required()
  .max(254)
  .email('invalid_email')
  .matches(/@.+\./, { message: 'invalid_email', excludeEmptyString: true });

export const passwordSchema = string().strict().required().min(LIMITS.password.min).max(LIMITS.password.max);

/** A pasted code may bring spaces or a dash with it. */
export const codeSchema = string()
  .transform((value: unknown) => (typeof value === 'string' ? value.replace(/[\s-]/g, '') : value))
  .required()
  .matches(new RegExp(`^\\d{${LIMITS.codeLength}}$`), { message: 'invalid_code', excludeEmptyString: true });

export const usernameSchema = string()
  .trim()
  .required()
  .matches(/^[A-Za-z0-9_]*$/, 'invalid_character')
  .min(LIMITS.username.min)
  .max(LIMITS.username.max);

/** Any of the profile's fields. `today` is the latest day that counts as not in the future. */
export function profileSchema(today: LocalDate): ObjectSchema<Partial<Profile>> {
  const pastDate = localDateSchema
    .nullable()
    .test('past', 'future_date', (date) => !isLocalDate(date) || date <= today);
  const latestBirthYear = Number(today.slice(0, 4)) - LIMITS.adultAge;
  return object({
    birthYear: wholeNumber({ min: EARLIEST_BIRTH_YEAR, max: latestBirthYear })
      .max(latestBirthYear, 'not_adult')
      .nullable(),
    periodStatus: choice(PERIOD_STATUSES),
    pauseReason: choice(PAUSE_REASONS).nullable(),
    periodStatusSince: pastDate,
    cycleLength: wholeNumber(LIMITS.cycleLength),
    periodLength: wholeNumber(LIMITS.periodLength),
    lastPeriodStart: pastDate,
    familyHistory: boolean().nullable(),
    priorBreastCondition: boolean().nullable(),
    rightSideState: choice(SIDE_STATES),
    leftSideState: choice(SIDE_STATES),
    reminderDay: wholeNumber(LIMITS.reminderDay),
    reminderTime: string().matches(/^([01]\d|2[0-3]):[0-5]\d$/, 'invalid_time'),
    checkTiming: choice(CHECK_TIMINGS),
    hormones: choice(HORMONES).nullable(),
    familyDetails: string().max(LIMITS.historyNote),
    priorConditionDetails: string().max(LIMITS.historyNote),
    lastMammogram: pastDate,
  });
}
