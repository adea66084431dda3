import { useMutation } from '@tanstack/react-query';
import { useFormik } from 'formik';
import type { ReactElement } from 'react';
import { object } from 'yup';

import { EmailField } from '@/components/auth/AuthFields';
import { SubmitButton } from '@/components/auth/SubmitButton';
import { AppText } from '@/components/ui/AppText';
import { textFieldProps } from '@/components/ui/form';
import { t } from '@/i18n';
import { emailSchema } from '@/rules/schemas';
import { startRecovery, type Recovery } from '@/store/recovery';

const schema = object({ email: emailSchema });

export function AddressStep({ onSent }: { onSent: (recovery: Recovery) => void }): ReactElement {
  const call = useMutation({ mutationFn: startRecovery, onSuccess: (recovery) => onSent(recovery) });
  const form = useFormik({
    initialValues: { email: '' },
    validationSchema: schema,
    onSubmit: (values) => void (call.isPending || call.mutate(schema.cast(values).email)),
  });

  return (
    <>
      <AppText>{t('recovery.askAddress')}</AppText>
      <EmailField {...textFieldProps(form, 'email')} enterKeyHint="send" onSubmitEditing={form.submitForm} />
      <SubmitButton call={call} icon="mail-outline" label={t('recovery.send')} onPress={form.submitForm} />
    </>
  );
}
