import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { t } from '@/i18n';
import { useDraft } from '@/store/draft';

export function NoticedButton(): ReactElement {
  const begun = useDraft((state) => Boolean(state.sightingDraft?.signs.length));
  return (
    <Button
      variant="outlined"
      icon="eye-outline"
      label={t(begun ? 'check.noticed.resume' : 'check.noticed.open')}
      onPress={() => router.navigate('/noticed')}
    />
  );
}
