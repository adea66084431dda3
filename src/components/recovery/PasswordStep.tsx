import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useFormik } from 'formik';
import type { ReactElement } from 'react';
import { object, type InferType } from 'yup';

import { CodeField, PasswordField } from '@/components/auth/AuthFields';
import { ResendButton } from '@/components/auth/ResendButton';
import { SubmitButton } from '@/components/auth/SubmitButton';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { textFieldProps } from '@/components/ui/form';
import { useAnnouncement } from '@/components/ui/useAnnouncement';
import { t } from '@/i18n';
import { codeSchema, passwordSchema } from '@/rules/schemas';
import { finishRecovery, resendRecoveryCode, type Recovery } from '@/store/recovery';

const schema = object({ code: codeSchema, password: passwordSchema });

interface PasswordStepProps {
  recovery: Recovery;
  /** Null starts again with another address. */
  onChange: (recovery: Recovery | null) => void;
}

export function PasswordStep({ recovery, onChange }: PasswordStepProps): ReactElement {
  const call = useMutation({
    mutationFn: (reset: InferType<typeof schema>) => finishRecovery(recovery, reset),
    onSuccess: () => router.dismissTo('/sign-in'),
  });
  const form = useFormik({
    initialValues: { code: '', password: '' },
    validationSchema: schema,
    onSubmit: (values) => void (call.isPending || call.mutate(schema.cast(values))),
  });
  const sentTo = t('recovery.sentTo', { email: recovery.email });
  useAnnouncement(sentTo);

  return (
    <>
      <AppText>{sentTo}</AppText>
      <CodeField {...textFieldProps(form, 'code')} />
      <PasswordField
        {...textFieldProps(form, 'password')}
        isNew
        label={t('recovery.newPassword')}
        enterKeyHint="go"
        onSubmitEditing={form.submitForm}
      />
      <SubmitButton call={call} icon="key-outline" label={t('recovery.submit')} onPress={form.submitForm} />
      <ResendButton sentAt={recovery.codeSentAt} onResend={() => resendRecoveryCode(recovery).then(onChange)} />
      <Button variant="plain" label={t('auth.code.otherAddress')} onPress={() => onChange(null)} />
    </>
  );
}
