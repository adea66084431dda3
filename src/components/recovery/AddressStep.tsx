import type { ReactElement } from 'react';
import { object } from 'yup';

import { EmailField } from '@/components/auth/AuthFields';
import { SubmitButton } from '@/components/auth/SubmitButton';
import { useServerForm } from '@/components/auth/useServerForm';
import { AppText } from '@/components/ui/AppText';
import { textFieldProps } from '@/components/ui/form';
import { t } from '@/i18n';
import { emailSchema } from '@/rules/schemas';
import { startRecovery, type Recovery } from '@/store/recovery';

const schema = object({ email: emailSchema });

export function AddressStep({ onSent }: { onSent: (recovery: Recovery) => void }): ReactElement {
  const { form, call } = useServerForm(schema, { email: '' }, ({ email }) => startRecovery(email).then(onSent));

  return (
    <>
      <AppText color="muted">{t('recovery.askAddress')}</AppText>
      <EmailField {...textFieldProps(form, 'email')} enterKeyHint="send" onSubmitEditing={form.submitForm} />
      <SubmitButton call={call} icon="mail-outline" label={t('recovery.send')} onPress={form.submitForm} />
    </>
  );
}
