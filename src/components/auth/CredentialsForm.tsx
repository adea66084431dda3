import { useRef, type ReactElement } from 'react';
import type { TextInput } from 'react-native';
import { object } from 'yup';

import { textFieldProps } from '@/components/ui/form';
import { t } from '@/i18n';
import { emailSchema, passwordSchema, presentPasswordSchema } from '@/rules/schemas';
import { authenticate } from '@/store/signingIn';

import { EmailField, PasswordField } from './AuthFields';
import { SubmitButton } from './SubmitButton';
import { useEmailField } from './useEmailField';
import { useServerForm } from './useServerForm';

const SCHEMAS = {
  signup: object({ email: emailSchema, password: passwordSchema }),
  signin: object({ email: emailSchema, password: presentPasswordSchema }),
};

export function CredentialsForm({ step }: { step: 'signin' | 'signup' }): ReactElement {
  const passwordInput = useRef<TextInput>(null);
  const { form, call } = useServerForm(SCHEMAS[step], { email: '', password: '' }, (values) =>
    authenticate(step, values),
  );
  const emailField = useEmailField(form);

  return (
    <>
      <EmailField {...emailField} enterKeyHint="next" onSubmitEditing={() => passwordInput.current?.focus()} />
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
