import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { Button, type ButtonProps } from '@/components/ui/Button';
import { t } from '@/i18n';

export function SummaryButton({ variant = 'outlined' }: Pick<ButtonProps, 'variant'>): ReactElement {
  return (
    <Button
      variant={variant}
      icon="document-text-outline"
      label={t('summary.open')}
      onPress={() => router.push('/summary')}
    />
  );
}
