import { useMutation } from '@tanstack/react-query';
import { useFormik } from 'formik';
import { useState, type ReactElement } from 'react';

import { NoticedButton } from '@/components/check/NoticedButton';
import { cycleInWords } from '@/components/cycle/cycleWords';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { ErrorNotice } from '@/components/ui/ErrorNotice';
import { textFieldProps } from '@/components/ui/form';
import { useUnsavedGuard } from '@/components/ui/navigation';
import { Screen } from '@/components/ui/Screen';
import { TextField } from '@/components/ui/TextField';
import { t } from '@/i18n';
import { formatDate } from '@/i18n/dates';
import { countCharacters, fitsIn, knownOn, LIMITS, logOn, readCycle, type LocalDate } from '@/rules';
import { dayLogSchema, mergedDayLogSchema } from '@/rules/schemas';
import { useHistory } from '@/store/member';
import { useToday } from '@/store/today';
import type { DayLogFields } from '@/replica/dayLogEdits';

import { DeleteLogButton } from './DeleteLogButton';
import { FlowFields } from './FlowFields';
import { logDay } from './logFlow';
import { SymptomChips } from './SymptomChips';

export function DayLogForm({ date, onOvertaken }: { date: LocalDate; onOvertaken: () => void }): ReactElement {
  const { profile, cycleLogs } = knownOn(useHistory(), useToday());
  // Held still, so that an edit arriving from another phone is merged with hers and not overwritten.
  const [shown] = useState(() => logOn(cycleLogs, date));
  const { flow = 'none', symptoms = [], note = '', spotting = false } = shown ?? {};
  const holdsMergedNotes = !fitsIn(note, LIMITS.dayNote);

  const save = useMutation({ mutationFn: handleSave });
  const form = useFormik<DayLogFields>({
    initialValues: { date, flow, symptoms, note, spotting },
    validationSchema: (holdsMergedNotes ? mergedDayLogSchema : dayLogSchema).pick(['note']),
    onSubmit: (fields) => void save.mutate(fields),
  });
  const leave = useUnsavedGuard(form);

  async function handleSave(fields: DayLogFields): Promise<void> {
    if (!form.dirty || (await logDay(fields, shown))) leave();
  }

  const { values } = form;
  const cycle = readCycle(date, profile, cycleLogs);

  return (
    <Screen
      header={{ title: formatDate(date, 'weekday'), modal: true }}
      footer={
        <>
          <ErrorNotice error={save.error} />
          <Button icon="checkmark" label={t('common.save')} busy={save.isPending} onPress={form.submitForm} />
        </>
      }
    >
      {cycle && <AppText color="muted">{cycleInWords(cycle)}</AppText>}
      <Card>
        <FlowFields
          flow={values.flow}
          spotting={values.spotting}
          onChange={(bleeding) => void form.setValues({ ...values, ...bleeding })}
        />
      </Card>
      <Card>
        <SymptomChips chosen={values.symptoms} onChange={(chosen) => void form.setFieldValue('symptoms', chosen)} />
      </Card>
      <Card>
        <TextField
          multiline
          label={t('calendar.day.note')}
          hint={t('calendar.day.noteHint')}
          {...textFieldProps(form, 'note')}
        >
          {!holdsMergedNotes && (
            <AppText variant="caption" color="muted">
              {t('common.characters', { length: countCharacters(values.note), limit: LIMITS.dayNote })}
            </AppText>
          )}
        </TextField>
      </Card>
      <NoticedButton />
      {shown && <DeleteLogButton log={shown} onDeleted={leave} onKept={onOvertaken} />}
    </Screen>
  );
}
