import type { FormikProps } from 'formik';

import { t } from '@/i18n';
import { validation } from '@/i18n/en/validation';

import type { TextFieldProps } from './TextField';

type MessageKey = keyof typeof validation;

/** The field's error in words, once she has left the field or tried to submit. */
export function fieldError<Values>(form: FormikProps<Values>, name: keyof Values & string): string | undefined {
  const { touched, error } = form.getFieldMeta(name);
  if (!error || !(touched || form.submitCount > 0)) return undefined;
  const key = [`${error}_${name}`, error].find((candidate): candidate is MessageKey => candidate in validation);
  return t(`validation.${key ?? 'invalid'}`);
}

export function textFieldProps<Values>(
  form: FormikProps<Values>,
  name: keyof Values & string,
): Pick<TextFieldProps, 'value' | 'error' | 'onChangeText' | 'onBlur'> {
  const value = String(form.values[name] ?? '');
  return {
    value,
    error: fieldError(form, name),
    onChangeText: (text) => void form.setFieldValue(name, text),
    // An error under a field that she has only passed through would move the button that she is reaching for.
    onBlur: () => void (value && form.setFieldTouched(name)),
  };
}
