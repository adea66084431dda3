import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { Card } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { t } from '@/i18n';
import { POINTS } from '@/rules';
import { useSetupStepsLeft } from '@/store/identity';

/** On Home while set-up has questions left. The greeting asks for a name by itself. */
export function SetupOffer(): ReactElement | null {
  const steps = useSetupStepsLeft();
  const sections = steps.filter((step) => step !== 'identity');
  if (sections.length === 0) return null;
  return (
    <Card>
      <ListRow
        icon="person-circle-outline"
        title={t('profile.setup.resume')}
        detail={t('profile.setup.left', { count: steps.length, points: sections.length * POINTS.questionnaire })}
        onPress={() => router.push('/profile-setup')}
      />
    </Card>
  );
}
