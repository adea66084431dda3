import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { object } from 'yup';

import { CodeField } from '@/components/auth/AuthFields';
import { NewPassword } from '@/components/auth/NewPassword';
import { ResendButton } from '@/components/auth/ResendButton';
import { useServerForm } from '@/components/auth/useServerForm';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { textFieldProps } from '@/components/ui/form';
import { useAnnouncement } from '@/components/ui/useAnnouncement';
import { t } from '@/i18n';
import { codeSchema, passwordSchema } from '@/rules/schemas';
import { finishRecovery, resendRecoveryCode, setRecovery } from '@/store/passwords';
import type { Recovery } from '@/store/session';

const schema = object({ code: codeSchema, password: passwordSchema });

export function PasswordStep({ recovery }: { recovery: Recovery }): ReactElement {
  const { form, call } = useServerForm(schema, { code: '', password: '' }, async (reset) => {
    await finishRecovery(recovery, reset);
    router.dismissTo('/sign-in');
  });
  const sentTo = t('recovery.sentTo', { email: recovery.email });
  useAnnouncement(sentTo);

  return (
    <>
      <AppText color="muted">{sentTo}</AppText>
      <CodeField {...textFieldProps(form, 'code')} />
      <NewPassword form={form} call={call} />
      <ResendButton sentAt={recovery.codeSentAt} resend={() => resendRecoveryCode(recovery)} onSent={call.reset} />
      <Button variant="plain" label={t('auth.code.otherAddress')} onPress={() => setRecovery(null)} />
    </>
  );
}
