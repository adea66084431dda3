import { useMutation } from '@tanstack/react-query';
import { useFormik } from 'formik';
import type { ReactElement } from 'react';

import { logPeriod } from '@/components/calendar/logFlow';
import { Button } from '@/components/ui/Button';
import { ChoiceGroup } from '@/components/ui/ChoiceGroup';
import { DateField } from '@/components/ui/DateField';
import { ErrorNotice } from '@/components/ui/ErrorNotice';
import { fieldError } from '@/components/ui/form';
import { useUnsavedGuard } from '@/components/ui/navigation';
import { Screen } from '@/components/ui/Screen';
import { t } from '@/i18n';
import { FLOWS, likelyLastDay, periodFaults, type Flow } from '@/rules';
import { useProfile } from '@/store/member';
import { useToday } from '@/store/today';

const BLANK = { first: '', last: '', flow: 'medium' as Flow };

export default function LogPeriodScreen(): ReactElement {
  const profile = useProfile();
  const today = useToday();
  const save = useMutation({
    mutationFn: ({ first, last, flow }: typeof BLANK) => logPeriod(first, last, flow),
    onSuccess: (logged): void => void (logged && leave()),
  });
  const form = useFormik({
    initialValues: BLANK,
    validate: ({ first, last }) => periodFaults(first, last, profile, today),
    onSubmit: (values) => save.mutate(values),
  });
  const leave = useUnsavedGuard(form);
  const { values } = form;

  // The last day follows the first until she sets it herself.
  function handleFirst(date: string | null): void {
    const first = date ?? '';
    const follows = values.last === likelyLastDay(values.first, profile, today);
    void form.setValues({ ...values, first, last: follows ? likelyLastDay(first, profile, today) : values.last });
  }

  return (
    <Screen
      header={{ title: t('cycle.period.log'), modal: true }}
      footer={
        <>
          <ErrorNotice error={save.error} />
          <Button icon="checkmark" label={t('common.save')} busy={save.isPending} onPress={form.submitForm} />
        </>
      }
    >
      <DateField
        label={t('cycle.period.first')}
        error={fieldError(form, 'first')}
        latest={today}
        value={values.first || null}
        onChange={handleFirst}
      />
      <DateField
        label={t('cycle.period.last')}
        hint={t('cycle.period.lastHint')}
        error={fieldError(form, 'last')}
        latest={today}
        value={values.last || null}
        onChange={(date) => void form.setFieldValue('last', date ?? '')}
      />
      <ChoiceGroup
        label={t('calendar.day.flow')}
        hint={t('cycle.period.flowHint')}
        choices={FLOWS.slice(1).map((value) => ({ value, label: t(`calendar.flows.${value}`) }))}
        value={values.flow}
        onChange={(flow) => void form.setFieldValue('flow', flow)}
      />
    </Screen>
  );
}
