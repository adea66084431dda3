import { useMutation } from '@tanstack/react-query';
import { useFormik } from 'formik';
import { useState, type ReactElement } from 'react';

import { cycleInWords } from '@/components/cycle/cycleWords';
import { AdvisoryList } from '@/components/findings/AdvisoryList';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Dialog } from '@/components/ui/Dialog';
import { ErrorNotice } from '@/components/ui/ErrorNotice';
import { textFieldProps } from '@/components/ui/form';
import { useUnsavedGuard } from '@/components/ui/navigation';
import { Screen } from '@/components/ui/Screen';
import { TextField } from '@/components/ui/TextField';
import { showToast } from '@/components/ui/toast';
import { t } from '@/i18n';
import { formatDate } from '@/i18n/dates';
import { LIMITS, readCycle, type Advisory, type LocalDate } from '@/rules';
import { dayLogSchema, mergedDayLogSchema } from '@/rules/schemas';
import { useHistory } from '@/store/member';
import type { DayLogFields } from '@/replica/dayLogEdits';

import { confirmDeletion, submitDayLog } from './dayLogActions';
import { FlowFields } from './FlowFields';
import { SymptomChips } from './SymptomChips';

export function DayLogForm({ date }: { date: LocalDate }): ReactElement {
  const { profile, cycleLogs } = useHistory();
  // Held still, so that an edit arriving from another phone is merged with hers and not overwritten.
  const [shown] = useState(() => cycleLogs.find((log) => log.date === date) ?? null);
  const { flow = 'none', symptoms = [], note = '', spotting = false } = shown ?? {};
  const holdsMergedNotes = note.length > LIMITS.dayNote;
  const [raised, setRaised] = useState<Advisory[]>([]);

  const action = useMutation({ mutationFn: (act: () => Promise<void>) => act() });
  const form = useFormik<DayLogFields>({
    initialValues: { date, flow, symptoms, note, spotting },
    validationSchema: (holdsMergedNotes ? mergedDayLogSchema : dayLogSchema).pick(['note']),
    onSubmit: (fields) => void action.mutate(() => handleSave(fields)),
  });
  const leave = useUnsavedGuard(form.dirty);

  async function handleSave(fields: DayLogFields): Promise<void> {
    if (!form.dirty) return leave();
    const advisories = await submitDayLog(fields, shown);
    if (!advisories) return;
    if (advisories.length > 0) return setRaised(advisories);
    showToast(t('calendar.day.saved'));
    leave();
  }

  async function handleDelete(): Promise<void> {
    if (!shown || !(await confirmDeletion(shown))) return;
    showToast(t('calendar.day.deleted'));
    leave();
  }

  function closeAdvice(): void {
    setRaised([]);
    leave();
  }

  const { values } = form;
  const cycle = readCycle(date, profile, cycleLogs);

  return (
    <Screen
      header={{ title: formatDate(date, 'weekday'), modal: true }}
      footer={
        <>
          <ErrorNotice error={action.error} />
          <Button icon="checkmark" label={t('common.save')} busy={action.isPending} onPress={form.submitForm} />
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
              {t('calendar.day.noteCount', { used: values.note.length, limit: LIMITS.dayNote })}
            </AppText>
          )}
        </TextField>
      </Card>
      {shown && (
        <Button
          variant="plain"
          tone="danger"
          icon="trash-outline"
          label={t('calendar.day.deletion.confirm')}
          onPress={() => action.mutate(handleDelete)}
        />
      )}
      {raised.length > 0 && (
        <Dialog title={t('calendar.day.saved')} onDismiss={closeAdvice}>
          <AdvisoryList advisories={raised} />
          <Button label={t('common.done')} onPress={closeAdvice} />
        </Dialog>
      )}
    </Screen>
  );
}
