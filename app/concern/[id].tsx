import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { ConcernView } from '@/components/concerns/ConcernView';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { t } from '@/i18n';
import { useConcerns } from '@/store/concerns';

export default function ConcernScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const concern = useConcerns().find((candidate) => candidate.id === id);
  if (concern) return <ConcernView concern={concern} />;
  return (
    <Screen header={{ title: t('concerns.following') }}>
      <EmptyState icon="pulse" text={t('concerns.missing.text')}>
        <Button label={t('concerns.missing.action')} onPress={() => router.dismissTo('/')} />
      </EmptyState>
    </Screen>
  );
}
