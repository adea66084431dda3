import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { t } from '@/i18n';

export function MissingReport(): ReactElement {
  return (
    <Screen header={{ title: t('report.title') }}>
      <EmptyState icon="document-text-outline" title={t('report.missing.title')} text={t('report.missing.text')}>
        <Button label={t('report.missing.action')} onPress={() => router.dismissTo('/checks')} />
      </EmptyState>
    </Screen>
  );
}
