import type { ReactElement } from 'react';
import { object } from 'yup';

import { CodeField } from '@/components/auth/AuthFields';
import { Brand } from '@/components/auth/Brand';
import { ResendButton } from '@/components/auth/ResendButton';
import { SubmitButton } from '@/components/auth/SubmitButton';
import { useServerForm } from '@/components/auth/useServerForm';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { textFieldProps } from '@/components/ui/form';
import { PageTitle } from '@/components/ui/PageTitle';
import { Screen } from '@/components/ui/Screen';
import { t } from '@/i18n';
import { codeSchema } from '@/rules/schemas';
import { continueConfirmation, signOut, useAccount } from '@/store/account';

const schema = object({ code: codeSchema });

export default function ConfirmCodeScreen(): ReactElement {
  const session = useAccount((account) => account.session);
  const { form, call } = useServerForm(schema, { code: '' }, ({ code }) => continueConfirmation(code));

  return (
    <Screen>
      <Brand />
      <PageTitle title={t('auth.code.title')} subtitle={t('auth.code.sentTo', { email: session?.email ?? '' })} />
      <CodeField {...textFieldProps(form, 'code')} onSubmitEditing={form.submitForm} />
      <SubmitButton call={call} icon="checkmark" label={t('auth.code.submit')} onPress={form.submitForm} />
      <ResendButton sentAt={session?.codeSentAt ?? 0} resend={() => continueConfirmation()} onSent={call.reset} />
      <Button variant="plain" label={t('auth.code.otherAddress')} onPress={signOut} />
      <AppText variant="caption" color="muted" centered>
        {t('auth.code.hasAccount')}
      </AppText>
    </Screen>
  );
}
