import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { Brand } from '@/components/auth/Brand';
import { CredentialsForm } from '@/components/auth/CredentialsForm';
import { EraseOffer } from '@/components/privacy/EraseOffer';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { PageTitle } from '@/components/ui/PageTitle';
import { Screen } from '@/components/ui/Screen';
import { t } from '@/i18n';
import { useAccount } from '@/store/account';

export default function SignInScreen(): ReactElement {
  const notice = useAccount((account) => account.notice);
  return (
    <Screen>
      <Brand withTagline />
      <PageTitle title={t('auth.signin.title')} />
      {notice && <Notice text={t(`auth.notices.${notice}`)} alert />}
      <CredentialsForm step="signin" />
      <Button variant="plain" label={t('recovery.open')} onPress={() => router.push('/recover')} />
      <Button variant="outlined" label={t('auth.signin.other')} onPress={() => router.push('/sign-up')} />
      <EraseOffer />
    </Screen>
  );
}
