import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { t } from '@/i18n';

export function NoticedButton(): ReactElement {
  return (
    <Button
      variant="outlined"
      icon="eye-outline"
      label={t('check.noticed.open')}
      onPress={() => router.navigate('/noticed')}
    />
  );
}
