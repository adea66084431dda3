/** The building blocks of every schema. A message is a stable code, since yup's own messages echo the value. */
import { number, setLocale, string, type NumberSchema, type StringSchema } from 'yup';

import { isLocalDate } from '../dates';
import { fitsIn } from '../typing';

export type ValidationCode =
  | 'required'
  | 'invalid'
  | 'too_short'
  | 'too_long'
  | 'too_small'
  | 'too_big'
  | 'not_whole'
  | 'invalid_email'
  | 'invalid_code'
  | 'invalid_character'
  | 'invalid_date'
  | 'invalid_time'
  | 'invalid_url'
  | 'future_date'
  | 'not_adult'
  | 'repeated'
  | 'out_of_order'
  | 'no_such_option';

setLocale({
  mixed: { required: 'required', defined: 'required', notNull: 'required', notType: 'invalid', oneOf: 'invalid' },
  string: { min: 'too_short', max: 'too_long', matches: 'invalid' },
  number: { min: 'too_small', max: 'too_big', integer: 'not_whole' },
  array: { min: 'too_short', max: 'too_long', length: 'invalid' },
});

export function wholeNumber({ min, max }: { min: number; max: number }): NumberSchema {
  return number().integer().min(min).max(max);
}

export function choice<Value extends string>(values: readonly Value[]): StringSchema<Value | undefined> {
  return string<Value>().oneOf(values);
}

/** JSON Schema's `maxLength` counts code points, so `typedText` has a keyword of its own there. */
export const MOST_CHARACTERS = 'x-maxCharacters';

/** Her own words, of at most `max` characters as she sees them. */
export function typedText(max: number): StringSchema {
  return string()
    .meta({ [MOST_CHARACTERS]: max })
    .test(
      'characters',
      (text, field) => fitsIn(text ?? '', max) || field.createError({ message: 'too_long', params: { max } }),
    );
}

export const idSchema = string().matches(/^[\w:.-]{1,80}$/);

export const localDateSchema = string()
  .meta({ format: 'local-date' })
  .test({ name: 'local-date', message: 'invalid_date', skipAbsent: true, test: isLocalDate });

export const instantSchema = string()
  .meta({ format: 'date-time' })
  .matches(/^\d{4}-\d\d-\d\dT([01]\d|2[0-3]):[0-5]\d:[0-5]\d(\.\d{1,9})?(Z|[+-]\d\d:\d\d)$/, 'invalid_date');
