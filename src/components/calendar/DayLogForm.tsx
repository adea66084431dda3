import { useMutation } from '@tanstack/react-query';
import { useFormik } from 'formik';
import { useState, type ReactElement } from 'react';

import { cycleInWords } from '@/components/cycle/cycleWords';
import { AdvisoryList } from '@/components/findings/AdvisoryList';
import { AppText } from '@/components/ui/AppText';
import { ask } from '@/components/ui/ask';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Chip } from '@/components/ui/Chip';
import { ChoiceGroup } from '@/components/ui/ChoiceGroup';
import { ErrorNotice } from '@/components/ui/ErrorNotice';
import { FieldFrame } from '@/components/ui/FieldFrame';
import { textFieldProps } from '@/components/ui/form';
import { Row } from '@/components/ui/Layout';
import { useUnsavedGuard } from '@/components/ui/navigation';
import { Screen } from '@/components/ui/Screen';
import { TextField } from '@/components/ui/TextField';
import { showToast } from '@/components/ui/toast';
import { t } from '@/i18n';
import { formatDate } from '@/i18n/dates';
import { DAY_SYMPTOMS, FLOWS, hasPeriods, LIMITS, readCycle, type DaySymptom, type LocalDate } from '@/rules';
import { dayLogSchema, mergedDayLogSchema } from '@/rules/schemas';
import { useHistory } from '@/store/member';
import type { DayLogFields } from '@/sync/dayLogEdits';

import { confirmDeletion, submitDayLog } from './dayLogActions';

export function DayLogForm({ date }: { date: LocalDate }): ReactElement {
  const { profile, cycleLogs } = useHistory();
  // Held still, so that an edit arriving from another phone is merged with hers and not overwritten.
  const [shown] = useState(() => cycleLogs.find((log) => log.date === date) ?? null);
  const { flow = 'none', symptoms = [], note = '', spotting = false } = shown ?? {};
  const holdsMergedNotes = note.length > LIMITS.dayNote;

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
    if (advisories.length === 0) showToast(t('calendar.day.saved'));
    else
      await ask({
        title: t('calendar.day.adviceTitle'),
        children: <AdvisoryList advisories={advisories} />,
        answers: [],
        cancelLabel: t('common.done'),
      });
    leave();
  }

  async function handleDelete(): Promise<void> {
    if (!shown || !(await confirmDeletion(shown))) return;
    showToast(t('calendar.day.deleted'));
    leave();
  }

  const { values, setFieldValue } = form;
  const toggle = (symptom: DaySymptom): void =>
    void setFieldValue(
      'symptoms',
      DAY_SYMPTOMS.filter((each) => values.symptoms.includes(each) !== (each === symptom)),
    );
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
        <ChoiceGroup
          label={t(hasPeriods(profile) ? 'calendar.day.flow' : 'calendar.day.bleeding')}
          choices={FLOWS.map((value) => ({ value, label: t(`calendar.flows.${value}`) }))}
          value={values.flow}
          onChange={(value) => void setFieldValue('flow', value)}
        />
        {values.flow !== 'none' && (
          <Chip
            label={t('calendar.day.spotting')}
            selected={Boolean(values.spotting)}
            onPress={() => void setFieldValue('spotting', !values.spotting)}
          />
        )}
      </Card>
      <Card>
        <FieldFrame label={t('calendar.day.symptoms')}>
          <Row wrap role="group" aria-label={t('calendar.day.symptoms')}>
            {DAY_SYMPTOMS.map((symptom) => (
              <Chip
                key={symptom}
                grow
                label={t(`calendar.symptoms.${symptom}`)}
                selected={values.symptoms.includes(symptom)}
                onPress={() => toggle(symptom)}
              />
            ))}
          </Row>
        </FieldFrame>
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
          label={t('calendar.day.delete')}
          onPress={() => action.mutate(handleDelete)}
        />
      )}
    </Screen>
  );
}
