import type { ReactElement } from 'react';
import { object } from 'yup';

import { EmailField } from '@/components/auth/AuthFields';
import { SubmitButton } from '@/components/auth/SubmitButton';
import { useEmailField } from '@/components/auth/useEmailField';
import { useServerForm } from '@/components/auth/useServerForm';
import { AppText } from '@/components/ui/AppText';
import { t } from '@/i18n';
import { emailSchema } from '@/rules/schemas';
import { startRecovery } from '@/store/passwords';

const schema = object({ email: emailSchema });

export function AddressStep(): ReactElement {
  const { form, call } = useServerForm(schema, { email: '' }, ({ email }) => startRecovery(email));
  const emailField = useEmailField(form);

  return (
    <>
      <AppText color="muted">{t('recovery.askAddress')}</AppText>
      <EmailField {...emailField} enterKeyHint="send" onSubmitEditing={form.submitForm} />
      <SubmitButton call={call} icon="mail-outline" label={t('recovery.send')} onPress={form.submitForm} />
    </>
  );
}
