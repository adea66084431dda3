import { useRef, type ReactElement } from 'react';
import type { TextInput } from 'react-native';
import { object } from 'yup';

import { textFieldProps } from '@/components/ui/form';
import { t } from '@/i18n';
import { emailSchema, passwordSchema } from '@/rules/schemas';
import { authenticate } from '@/store/account';

import { EmailField, PasswordField } from './AuthFields';
import { SubmitButton } from './SubmitButton';
import { useServerForm } from './useServerForm';

const schema = object({ email: emailSchema, password: passwordSchema });

export function CredentialsForm({ step }: { step: 'signin' | 'signup' }): ReactElement {
  const passwordInput = useRef<TextInput>(null);
  const { form, call } = useServerForm(schema, { email: '', password: '' }, (values) => authenticate(step, values));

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
