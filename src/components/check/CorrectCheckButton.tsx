import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { t } from '@/i18n';
import type { SelfCheck } from '@/rules';
import { useHistory } from '@/store/member';

/** Shown only for her latest check. */
export function CorrectCheckButton({ check }: { check: SelfCheck }): ReactElement | null {
  if (useHistory().checks.at(-1)?.id !== check.id) return null;
  return (
    <Button
      variant="plain"
      icon="create-outline"
      label={t('check.correct.open')}
      onPress={() => router.navigate('/self-check')}
    />
  );
}
