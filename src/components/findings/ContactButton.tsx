import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { t } from '@/i18n';

export function ContactButton(): ReactElement {
  return (
    <Button
      variant="outlined"
      tone="danger"
      label={t('findings.banner.contacted')}
      onPress={() => router.push('/clinician-contact')}
    />
  );
}
