import { useMutation } from '@tanstack/react-query';
import { useFormik } from 'formik';
import { useState, type ComponentProps, type ReactElement, type ReactNode } from 'react';

import { announceAwards } from '@/components/points/announceAwards';
import { Button, type ButtonProps } from '@/components/ui/Button';
import { ErrorNotice } from '@/components/ui/ErrorNotice';
import { Column } from '@/components/ui/Layout';
import { useUnsavedGuard } from '@/components/ui/navigation';
import { Screen } from '@/components/ui/Screen';
import type { Profile } from '@/rules';
import { useProfile } from '@/store/member';
import { saveEdit } from '@/store/saving';
import { useToday } from '@/store/today';
import { editProfile } from '@/sync/edits';

import { changesOf, errorsOf, valuesOf } from './formValues';
import { Question } from './Question';
import { fieldsOf, type Topic } from './topics';

interface TopicFormProps extends Pick<ComponentProps<typeof Screen>, 'header' | 'top'> {
  topic: Topic;
  action: Pick<ButtonProps, 'label' | 'icon'>;
  /** `leave` closes the screen without asking about unsaved changes. */
  onSaved: (leave: () => void) => void;
  heading?: ReactNode;
  /** A lesser action under the main one. */
  aside?: ReactNode;
}

/** A screen that edits one topic, for setup and for Profile alike. */
export function TopicForm({ topic, action, onSaved, heading, aside, ...frame }: TopicFormProps): ReactElement {
  const today = useToday();
  const profile = useProfile();
  const [opened] = useState(() => valuesOf(profile));
  const save = useMutation({
    mutationFn: (changes: Partial<Profile>) => saveEdit(editProfile(changes)),
    onSuccess: (entries) => {
      onSaved(leave);
      announceAwards(entries);
    },
  });
  const formik = useFormik({
    initialValues: opened,
    validate: (values) => errorsOf(topic, values, today),
    onSubmit: (values) => save.mutate(changesOf(topic, values, opened)),
  });
  const leave = useUnsavedGuard(formik.dirty);

  const footer = (
    <>
      <ErrorNotice error={save.error} />
      <Button {...action} busy={save.isPending} onPress={formik.submitForm} />
      {aside}
    </>
  );
  return (
    <Screen {...frame} footer={footer}>
      {heading}
      <Column gap="lg">
        {fieldsOf(topic, formik.values.periodStatus).map((field) => (
          <Question key={field} formik={formik} field={field} />
        ))}
      </Column>
    </Screen>
  );
}
