import type { ValidationCode } from '@/rules/schemas';

/** No form in the app meets these. */
type BackOfficeCode = 'no_such_option' | 'repeated' | 'out_of_order';

/** A key `<code>_<field>` gives that field a more exact message. */
export const validation = {
  required: 'Fill this in.',
  invalid: 'That cannot be used here.',
  too_short: 'That is too short.',
  too_long: 'That is too long.',
  too_small: 'That number is too small.',
  too_big: 'That number is too big.',
  not_whole: 'Use a whole number.',
  invalid_email: 'Enter an address like name@example.com.',
  invalid_code: 'The code has 6 digits.',
  invalid_character: 'Use only letters A to Z, digits and _.',
  invalid_date: 'That is not a date.',
  invalid_time: 'That is not a time.',
  invalid_url: 'That is not a web address.',
  future_date: 'That date is in the future.',
  not_adult: 'This app is for adults, 18 or older.',
  no_date: 'Choose a date.',
  before_birth: 'That date is before you were born.',
  ends_before_start: 'The last day cannot be before the first.',
  range_too_long: 'Log at most 21 days at once. Check the month.',

  before_birth_birthYear: 'That is after a date under Cycle in your profile. Correct one of them.',
  required_email: 'Enter your e-mail address.',
  required_password: 'Enter your password.',
  required_code: 'Enter the code from the e-mail.',
  required_lastPeriodStart: 'Choose a date.',
  required_periodStatusSince: 'Choose a date.',
  required_reminderTime: 'Choose a time.',
  required_pauseReason: 'Choose a reason.',
  required_familyHistory: 'Choose Yes or No.',
  required_priorBreastCondition: 'Choose Yes or No.',
  too_short_password: 'Use at least 8 characters.',
  too_long_password: 'Use at most 128 characters.',
  too_long_familyDetails: 'Use at most 200 characters.',
  too_long_priorConditionDetails: 'Use at most 200 characters.',
  too_long_note: 'A note holds at most 300 characters. Shorten it to save.',
} as const satisfies Record<Exclude<ValidationCode, BackOfficeCode>, string> & Record<string, string>;
