import { router } from 'expo-router';
import { useDeferredValue, type ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { t } from '@/i18n';
import { useDraft } from '@/store/draft';

const openCheck = (): void => router.navigate('/self-check');

export function StartCheckButton(): ReactElement {
  // It lies behind the check while the step changes, so the step is drawn first.
  const step = useDeferredValue(useDraft((state) => state.draft?.step));
  const correcting = useDraft((state) => Boolean(state.draft?.corrects));
  if (!step) return <Button icon="add-circle-outline" label={t('check.start')} onPress={openCheck} />;
  return (
    <Button
      tone="success"
      icon="play"
      label={t(correcting ? 'check.correct.resume' : 'check.resume')}
      detail={t(`check.steps.${step}`)}
      onPress={openCheck}
    />
  );
}
