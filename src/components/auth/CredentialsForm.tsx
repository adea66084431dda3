import { useMutation } from '@tanstack/react-query';
import { useFormik } from 'formik';
import { useRef, type ReactElement } from 'react';
import type { TextInput } from 'react-native';
import { object } from 'yup';

import type { Credentials } from '@/api/auth';
import { textFieldProps } from '@/components/ui/form';
import { t } from '@/i18n';
import { emailSchema, passwordSchema } from '@/rules/schemas';
import { authenticate } from '@/store/account';

import { EmailField, PasswordField } from './AuthFields';
import { SubmitButton } from './SubmitButton';

const schema = object({ email: emailSchema, password: passwordSchema });

export function CredentialsForm({ step }: { step: 'signin' | 'signup' }): ReactElement {
  const passwordInput = useRef<TextInput>(null);
  const call = useMutation({ mutationFn: (credentials: Credentials) => authenticate(step, credentials) });
  const form = useFormik({
    initialValues: { email: '', password: '' },
    validationSchema: schema,
    onSubmit: (values) => void (call.isPending || call.mutate(schema.cast(values))),
  });

  return (
    <>
      <EmailField
        {...textFieldProps(form, 'email')}
        enterKeyHint="next"
        onSubmitEditing={() => passwordInput.current?.focus()}
      />
      <PasswordField
        {...textFieldProps(form, 'password')}
        ref={passwordInput}
        isNew={step === 'signup'}
        enterKeyHint="go"
        onSubmitEditing={form.submitForm}
      />
      <SubmitButton
        call={call}
        icon={step === 'signin' ? 'log-in-outline' : 'person-add-outline'}
        label={t(`auth.${step}.submit`)}
        onPress={form.submitForm}
      />
    </>
  );
}
