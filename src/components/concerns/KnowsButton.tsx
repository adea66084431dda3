import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { ErrorNotice } from '@/components/ui/ErrorNotice';
import { showToast } from '@/components/ui/toast';
import { t } from '@/i18n';
import { recordStep } from '@/replica/careEdits';
import { repeatOfLastStep, type Concern, type StepFields } from '@/rules';
import { useProfile } from '@/store/member';
import { saveEdit } from '@/store/saving';
import { useToday } from '@/store/today';

import { concernName } from './concernName';

/** Repeats her last step in one tap, where the rules allow it. */
export function KnowsButton({ concern }: { concern: Concern }): ReactElement | null {
  const name = concernName(concern, useProfile());
  const step = repeatOfLastStep(concern, useToday());
  const save = useMutation({
    mutationFn: (fields: StepFields) => saveEdit(recordStep(fields)),
    onSuccess: () => showToast(t('concerns.step.saved')),
  });
  if (!step) return null;
  return (
    <>
      <ErrorNotice error={save.error} onRetry={() => save.mutate(step)} />
      <Button
        variant="outlined"
        tone="danger"
        icon="checkmark"
        label={t('concerns.banner.knows')}
        spokenLabel={t('concerns.banner.knowsAbout', { name })}
        busy={save.isPending}
        onPress={() => save.mutate(step)}
      />
    </>
  );
}
