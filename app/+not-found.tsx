import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { t } from '@/i18n';

export default function NotFoundScreen(): ReactElement {
  return (
    <Screen header={{ title: t('shell.notFound.title') }}>
      <EmptyState icon="compass-outline" text={t('shell.notFound.message')}>
        <Button icon="home-outline" label={t('shell.notFound.action')} onPress={() => router.dismissTo('/')} />
      </EmptyState>
    </Screen>
  );
}
