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
import { Column } from '@/components/ui/Layout';
import { PageTitle } from '@/components/ui/PageTitle';
import { Screen } from '@/components/ui/Screen';
import { t } from '@/i18n';
import { codeSchema } from '@/rules/schemas';
import { useAccount } from '@/store/account';
import { confirmCode, leaveConfirmation, resendConfirmation } from '@/store/signingIn';

const schema = object({ code: codeSchema });

export default function ConfirmCodeScreen(): ReactElement {
  const session = useAccount((account) => account.session);
  const { form, call } = useServerForm(schema, { code: '' }, ({ code }) => confirmCode(code));

  return (
    <Screen>
      <Brand />
      <PageTitle title={t('auth.code.title')} subtitle={t('auth.code.sentTo', { email: session?.email ?? '' })} />
      <CodeField {...textFieldProps(form, 'code')} onSubmitEditing={form.submitForm} />
      <SubmitButton
        call={call}
        changesAccount
        icon="checkmark"
        label={t('auth.code.submit')}
        onPress={form.submitForm}
      />
      <ResendButton sentAt={session?.codeSentAt ?? 0} resend={resendConfirmation} onSent={call.reset} />
      <Column gap="xs">
        <AppText variant="secondary" color="muted" centered>
          {t('auth.code.hasAccount')}
        </AppText>
        <Button variant="plain" label={t('auth.signin.title')} onPress={() => leaveConfirmation('sign-in')} />
        <Button variant="plain" label={t('recovery.open')} onPress={() => leaveConfirmation('recover')} />
        <Button variant="plain" label={t('auth.code.otherAddress')} onPress={() => leaveConfirmation('sign-up')} />
      </Column>
    </Screen>
  );
}
