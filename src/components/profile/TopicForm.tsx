import { useMutation } from '@tanstack/react-query';
import { useFormik } from 'formik';
import { useEffect, useRef, useState, type ComponentProps, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View, type ScrollView } from 'react-native';

import { announceAwards } from '@/components/points/announceAwards';
import { Button, type ButtonProps } from '@/components/ui/Button';
import { ErrorNotice } from '@/components/ui/ErrorNotice';
import { useUnsavedGuard } from '@/components/ui/navigation';
import { Screen } from '@/components/ui/Screen';
import { knownProfile, type AskedField } from '@/rules';
import { useHistory } from '@/store/member';
import { useToday } from '@/store/today';
import { space } from '@/theme';

import { changesOf, errorsOf, valuesOf, type FormValues } from './formValues';
import { Question } from './Question';
import { saveProfile } from './saveProfile';
import { fieldsOf, type Questions } from './topics';

/** What surrounds a form's questions. */
export interface FormFrame extends Pick<ComponentProps<typeof Screen>, 'header' | 'top'> {
  action: Pick<ButtonProps, 'label' | 'icon'>;
  /** `leave` closes the screen without asking about unsaved changes. */
  onSaved: (leave: () => void) => void;
  /** A lesser action. It scrolls with the questions, to leave them room above the keyboard. */
  aside?: ReactNode;
}

interface TopicFormProps extends FormFrame {
  topic: Questions;
  heading?: ReactNode;
  /** Answers that she gave earlier and did not save, as `onEdit` gave them. */
  resume?: Partial<FormValues>;
  onEdit?: (unsaved: Partial<FormValues>) => void;
}

/** A screen that edits one topic, for setup and for Profile alike. */
export function TopicForm({
  topic,
  action,
  onSaved,
  heading,
  aside,
  resume,
  onEdit,
  ...frame
}: TopicFormProps): ReactElement {
  const today = useToday();
  const history = useHistory();
  const [opened] = useState(() => valuesOf(knownProfile(history, today)));
  // A start that she has only logged is shown, and saving it completes her profile.
  const saved = history.profile.lastPeriodStart ? opened : { ...opened, lastPeriodStart: null };
  const save = useMutation({
    mutationFn: saveProfile,
    onSuccess: (entries) => {
      if (!entries) return;
      onSaved(leave);
      announceAwards(entries);
    },
  });
  const [initialValues] = useState({ ...opened, ...resume });
  const formik = useFormik({
    initialValues,
    validate: (values) => errorsOf(topic, values, today),
    onSubmit: (values) => save.mutate(changesOf(topic, values, saved)),
  });
  const edits = Object.entries(formik.values).filter(
    ([field, value]) => JSON.stringify(value) !== JSON.stringify(opened[field as keyof FormValues]),
  );
  useEffect(() => void onEdit?.(Object.fromEntries(edits)));
  const leave = useUnsavedGuard({ ...formik, initialValues: opened, dirty: edits.length > 0 });
  const scroller = useRef<ScrollView>(null);
  const tops = useRef(new Map<AskedField, number>());
  const fields = fieldsOf(topic, formik.values.periodStatus, formik.values.checkTiming);

  // An error out of sight would make the button seem dead.
  const handleSubmit = async (): Promise<void> => {
    await formik.submitForm();
    const errors = errorsOf(topic, formik.values, today);
    const first = fields.find((field) => errors[field]);
    if (first) scroller.current?.scrollTo({ y: tops.current.get(first), animated: false });
  };

  const footer = (
    <>
      <ErrorNotice error={save.error} />
      <Button {...action} busy={save.isPending} onPress={handleSubmit} />
    </>
  );
  return (
    <Screen {...frame} footer={footer} scrollRef={scroller}>
      {heading}
      {fields.map((field) => (
        <View
          key={field}
          style={styles.question}
          onLayout={({ nativeEvent }) => tops.current.set(field, nativeEvent.layout.y)}
        >
          <Question formik={formik} field={field} />
        </View>
      ))}
      {aside}
    </Screen>
  );
}

const styles = StyleSheet.create({ question: { marginBottom: space.sm } });
