import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { Brand } from '@/components/auth/Brand';
import { CredentialsForm } from '@/components/auth/CredentialsForm';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { PageTitle } from '@/components/ui/PageTitle';
import { Screen } from '@/components/ui/Screen';
import { t } from '@/i18n';

export default function SignUpScreen(): ReactElement {
  return (
    <Screen>
      <Brand withTagline />
      <PageTitle title={t('auth.signup.title')} />
      <CredentialsForm step="signup" />
      <AppText variant="secondary" color="muted" centered>
        {t('auth.signup.other')}
      </AppText>
      <Button variant="outlined" label={t('auth.signin.title')} onPress={() => router.dismissTo('/sign-in')} />
      <AppText variant="caption" color="muted" centered>
        {t('common.notDiagnosis')}
      </AppText>
      <Button
        variant="plain"
        icon="lock-closed-outline"
        label={t('privacy.title')}
        onPress={() => router.push('/privacy')}
      />
    </Screen>
  );
}
