import { useMutation } from '@tanstack/react-query';
import { useFormik } from 'formik';
import { useState, type ReactElement } from 'react';

import { AppText } from '@/components/ui/AppText';
import { ask } from '@/components/ui/ask';
import { Button } from '@/components/ui/Button';
import { Chip } from '@/components/ui/Chip';
import { ChoiceGroup } from '@/components/ui/ChoiceGroup';
import { DateField } from '@/components/ui/DateField';
import { EmptyState } from '@/components/ui/EmptyState';
import { ErrorNotice } from '@/components/ui/ErrorNotice';
import { FieldFrame } from '@/components/ui/FieldFrame';
import { textFieldProps } from '@/components/ui/form';
import { Row } from '@/components/ui/Layout';
import { goBack, useUnsavedGuard } from '@/components/ui/navigation';
import { Screen } from '@/components/ui/Screen';
import { TextField } from '@/components/ui/TextField';
import { showToast } from '@/components/ui/toast';
import { t } from '@/i18n';
import { formatDate } from '@/i18n/dates';
import { recordStep } from '@/replica/careEdits';
import {
  CARE_STEPS,
  likelyDateOf,
  LIMITS,
  newsAfter,
  noticedAfter,
  readStep,
  takesNextDate,
  VISIT_RESULTS,
  type CareStep,
  type Concern,
  type LocalDate,
  type StepEntry,
  type StepFields,
} from '@/rules';
import { useConcerns } from '@/store/concerns';
import { useProfile } from '@/store/member';
import { saveEdit } from '@/store/saving';
import { useToday } from '@/store/today';

import { ConcernAdvice } from './ConcernAdvice';
import { concernName } from './concernName';
import { dayInWords } from './concernWords';

type Values = StepEntry & { about: string[] };

/** Deciding not to go, and a visit from before she recorded the lump, both end a warning with no new examination. */
async function isSure({ step, date }: StepFields, concerns: Concern[], today: LocalDate): Promise<boolean> {
  const doubt = step === 'declined' ? 'decline' : noticedAfter(date, concerns, today).length > 0 && 'earlier';
  if (!doubt) return true;
  const answer = await ask({
    title: t(`concerns.step.${doubt}.title`),
    message: t(`concerns.step.${doubt}.message`, { date: formatDate(date) }),
    children: doubt === 'decline' && <ConcernAdvice concerns={concerns} />,
    answers: [{ value: 'sure', label: t(`concerns.step.${doubt}.confirm`), variant: 'outlined' }],
  });
  return answer !== null;
}

/** What a step dated in the past will leave as it is. */
function backdatingHint(date: LocalDate, concerns: Concern[], today: LocalDate): string | undefined {
  const [news] = concerns.flatMap((concern) => newsAfter(date, concern, today));
  if (news) return t('concerns.step.newsSince', { date: dayInWords(news.date, today) });
  const later = concerns.flatMap(({ steps }) => steps.slice(-1)).find((step) => step.date > date && step.date <= today);
  return later && t('concerns.step.notLatest', { date: dayInWords(later.date, today) });
}

export function CareStepForm({ about, step }: { about: string[]; step: CareStep | null }): ReactElement {
  const today = useToday();
  const profile = useProfile();
  // Fixed on opening, so that a sighting arriving from her other phone is not covered unseen.
  const [offered] = useState(useConcerns().filter(({ id, state }) => state !== 'closed' || about.includes(id)));
  const pickedIn = (values: Pick<Values, 'about'>): Concern[] =>
    offered.filter(({ id }) => offered.length === 1 || values.about.includes(id));

  const save = useMutation({
    mutationFn: async (values: Values): Promise<void> => {
      const { fields } = readStep(values, pickedIn(values), today);
      if (!fields || !(await isSure(fields, pickedIn(values), today))) return;
      await saveEdit(recordStep(fields));
      showToast(t('concerns.step.saved'));
      leave();
    },
  });
  const form = useFormik<Values>({
    initialValues: {
      about,
      step,
      result: null,
      date: likelyDateOf(step, pickedIn({ about }), today),
      nextDate: null,
      note: '',
    },
    validate: (values) => readStep(values, pickedIn(values), today).faults,
    onSubmit: (values) => save.mutate(values),
  });
  const leave = useUnsavedGuard(form);

  const header = { title: t('concerns.step.title'), modal: true };
  if (!offered[0]) {
    return (
      <Screen header={header} footer={<Button label={t('common.done')} onPress={goBack} />}>
        <EmptyState icon="pulse" text={t('concerns.step.nothingOpen')} />
      </Screen>
    );
  }

  const { values } = form;
  const set = (patch: Partial<Values>): void => void form.setValues({ ...values, ...patch });
  const toggle = (id: string): void =>
    set({ about: values.about.includes(id) ? values.about.filter((other) => other !== id) : [...values.about, id] });
  const dateFor = (chosen: CareStep | null): LocalDate => likelyDateOf(chosen, pickedIn(values), today);
  const chooseStep = (chosen: CareStep): void =>
    set({ step: chosen, ...(values.date === dateFor(values.step) && { date: dateFor(chosen) }) });
  const faults = form.submitCount > 0 ? readStep(values, pickedIn(values), today).faults : {};
  const earliest =
    pickedIn(values)
      .map(({ firstNoticed }) => firstNoticed)
      .sort()
      .at(-1) ?? today;
  // Two runs of logged days have the same name.
  const labelOf = (concern: Concern): string =>
    [concernName(concern, profile), ...(concern.side ? [] : [dayInWords(concern.firstNoticed, today)])].join(', ');

  return (
    <Screen
      header={header}
      footer={<Button icon="checkmark" label={t('common.save')} busy={save.isPending} onPress={form.submitForm} />}
    >
      <ErrorNotice error={save.error} onRetry={form.submitForm} />
      {offered.length === 1 ? (
        <AppText variant="heading" level={2}>
          {labelOf(offered[0])}
        </AppText>
      ) : (
        <FieldFrame
          label={t('concerns.step.concerns')}
          error={faults.concerns && t('concerns.step.faults.concerns.required')}
        >
          <Row wrap role="group" aria-label={t('concerns.step.concerns')}>
            {offered.map((concern) => (
              <Chip
                key={concern.id}
                grow
                label={labelOf(concern)}
                selected={values.about.includes(concern.id)}
                onPress={() => toggle(concern.id)}
              />
            ))}
          </Row>
        </FieldFrame>
      )}
      <ChoiceGroup
        label={t('concerns.step.step')}
        choices={CARE_STEPS.map((value) => ({ value, label: t(`concerns.step.steps.${value}`) }))}
        value={values.step}
        error={faults.step && t('concerns.step.faults.step.required')}
        onChange={chooseStep}
      />
      {values.step === 'seen' && (
        <ChoiceGroup
          label={t('concerns.step.result')}
          choices={VISIT_RESULTS.map((value) => ({ value, label: t(`concerns.results.${value}`) }))}
          value={values.result}
          error={faults.result && t('concerns.step.faults.result.required')}
          onChange={(result) => set({ result })}
        />
      )}
      {values.step && (
        <DateField
          label={t(`concerns.step.date.${values.step}`)}
          value={values.date}
          latest={today}
          hint={backdatingHint(values.date ?? today, pickedIn(values), today)}
          error={
            faults.date &&
            t(`concerns.step.faults.date.${faults.date}`, { date: formatDate(earliest < today ? earliest : today) })
          }
          onChange={(date) => set({ date })}
        />
      )}
      {takesNextDate(values) && (
        <DateField
          label={t(values.step === 'seen' ? 'concerns.step.nextVisit' : 'concerns.step.appointment')}
          hint={t('concerns.step.reminder')}
          value={values.nextDate}
          earliest={values.date ?? today}
          optional
          error={faults.nextDate && t(`concerns.step.faults.nextDate.${faults.nextDate}`)}
          onChange={(nextDate) => set({ nextDate })}
        />
      )}
      {values.step && (
        <TextField
          multiline
          label={t('concerns.step.note')}
          {...textFieldProps(form, 'note')}
          error={faults.note && t('concerns.step.faults.note.long', { most: LIMITS.careNote })}
        />
      )}
    </Screen>
  );
}
