import type { FormikProps } from 'formik';
import type { ReactElement } from 'react';

import { ChoiceGroup } from '@/components/ui/ChoiceGroup';
import { DateField } from '@/components/ui/DateField';
import { fieldError, textFieldProps } from '@/components/ui/form';
import { TextField } from '@/components/ui/TextField';
import { t } from '@/i18n';
import { LIMITS, type AskedField, type PauseReason, type PeriodStatus } from '@/rules';
import { useToday } from '@/store/today';

import { choicesFor } from './choices';
import { withReason, withStatus, type FormValues, type NumberField } from './formValues';

interface QuestionProps<Field> {
  formik: FormikProps<FormValues>;
  field: Field;
}

function NumberQuestion({ formik, field }: QuestionProps<NumberField>): ReactElement {
  const input = textFieldProps(formik, field);
  const range = field === 'birthYear' ? { min: LIMITS.adultAge, max: Infinity } : LIMITS[field];
  // Whatever else is wrong with a number, the remedy is to say which ones fit.
  const remedy = ['not_adult', 'before_birth'].includes(formik.errors[field] ?? '')
    ? input.error
    : t(`profile.remedies.${field}`, range);
  return (
    <TextField
      {...input}
      label={t(`profile.fields.${field}`)}
      hint={t(`profile.hints.${field}`, range)}
      error={input.error && remedy}
      inputMode="numeric"
      autoComplete="off"
      // Elsewhere the keypad's Done would save the answers that the keyboard still hides.
      onSubmitEditing={field === 'birthYear' ? formik.submitForm : undefined}
    />
  );
}

/** The control for one of the profile's fields. */
export function Question({ formik, field }: QuestionProps<AskedField>): ReactElement {
  const today = useToday();
  const { values, initialValues } = formik;
  const words = { label: t(`profile.fields.${field}`), error: fieldError(formik, field) };
  const answer = (value: unknown): void => {
    if (field === 'periodStatus')
      void formik.setValues(withStatus(values, value as PeriodStatus, initialValues, today));
    else if (field === 'pauseReason')
      void formik.setValues(withReason(values, value as PauseReason, initialValues, today));
    else void formik.setFieldValue(field, value);
  };

  switch (field) {
    case 'birthYear':
    case 'cycleLength':
    case 'periodLength':
    case 'reminderDay':
      return <NumberQuestion formik={formik} field={field} />;
    case 'reminderTime':
      return <DateField {...words} mode="time" value={values[field]} onChange={answer} />;
    case 'familyDetails':
    case 'priorConditionDetails':
      return <TextField {...textFieldProps(formik, field)} label={words.label} hint={t(`profile.hints.${field}`)} />;
    case 'lastMammogram':
      return (
        <DateField
          {...words}
          optional
          hint={t(`profile.hints.${field}`)}
          latest={today}
          value={values[field] ?? null}
          onChange={answer}
        />
      );
    case 'lastPeriodStart':
    case 'periodStatusSince': {
      const isMenopause = values.periodStatus === 'menopause';
      const hint = t(`profile.hints.${isMenopause ? 'menopauseSince' : field}`);
      return <DateField {...words} hint={hint} latest={today} value={values[field]} onChange={answer} />;
    }
    default: {
      const hint = field === 'pauseReason' || field === 'leftSideState' ? undefined : t(`profile.hints.${field}`);
      return (
        <ChoiceGroup {...words} hint={hint} choices={choicesFor(field) ?? []} value={values[field]} onChange={answer} />
      );
    }
  }
}
