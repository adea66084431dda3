import { array, boolean, object, string, type ObjectSchema, type StringSchema } from 'yup';

import { isLocalDate } from '../dates';
import { LIMITS } from '../limits';
import { PAUSE_REASONS, PERIOD_STATUSES } from '../cycle/types';
import { CHECK_TIMINGS, HORMONES, SIDE_STATES, type LocalDate, type Profile } from '../types';
import { asciiDigits, countCharacters, plainText } from '../typing';
import { choice, localDateSchema, typedText, wholeNumber } from './fields';

const EARLIEST_BIRTH_YEAR = 1900;

const tidied = (tidy: (text: string) => string): StringSchema =>
  string().transform((value: unknown) => (typeof value === 'string' ? tidy(value) : value));

/** The HTML standard's address, but with a dot in its domain, which may be in any script. */
const ADDRESS = /^[\w.!#$%&'*+/=?^`{|}~-]+@[^@.]+(\.[^@.]+)+$/;
const DOMAIN = /@[\p{L}\p{M}\p{Nd}.-]+$/u;

export const emailSchema = tidied((text) => plainText(text).replace(/。/g, '.').trim().toLowerCase())
  .required()
  .max(254)
  .test('address', 'invalid_email', (text) => !text || (ADDRESS.test(text) && DOMAIN.test(text)));

/** One that she already has: if it is too short, it is simply wrong. */
export const presentPasswordSchema = typedText(LIMITS.password.max).strict().required();

export const passwordSchema = presentPasswordSchema.test({
  message: 'too_short',
  params: { min: LIMITS.password.min },
  test: (text) => !text || countCharacters(text) >= LIMITS.password.min,
});

export const passwordChangeSchema = object({ currentPassword: presentPasswordSchema, password: passwordSchema });

/** A pasted code may bring spaces or a dash with it. */
export const codeSchema = tidied((text) => asciiDigits(text).replace(/[\s\u2010-\u2015-]/g, ''))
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
  const statement = object({ date: localDateSchema.required(), mistaken: boolean() }).required();
  const thisYear = Number(today.slice(0, 4));
  // A later year, such as 2528, belongs to another calendar and not to a child.
  const isChilds = (year: number): boolean => year > thisYear - LIMITS.adultAge && year <= thisYear;
  return object({
    birthYear: wholeNumber({ min: EARLIEST_BIRTH_YEAR, max: thisYear })
      .test('adult', 'not_adult', (year) => !year || !isChilds(year))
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
    familyDetails: typedText(LIMITS.historyNote),
    priorConditionDetails: typedText(LIMITS.historyNote),
    lastMammogram: pastDate,
    statedStarts: array(statement.shape({ follows: localDateSchema })).max(LIMITS.statements),
    statusSpans: array(
      statement.shape({
        periodStatus: choice(PERIOD_STATUSES).required(),
        pauseReason: choice(PAUSE_REASONS).nullable().defined(),
      }),
    ).max(LIMITS.statements),
  });
}
