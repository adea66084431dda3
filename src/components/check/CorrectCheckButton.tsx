import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { ask } from '@/components/ui/ask';
import { Button } from '@/components/ui/Button';
import { t } from '@/i18n';
import type { SelfCheck } from '@/rules';
import { startCorrection, useDraft } from '@/store/draft';
import { useHistory } from '@/store/member';

async function correct(check: SelfCheck): Promise<void> {
  const { draft } = useDraft.getState();
  if (draft && draft.corrects !== check.id) {
    const resumes = await ask({
      title: t('check.correct.busy.title'),
      message: t('check.correct.busy.message'),
      answers: [{ value: 'resume', label: t('check.resume') }],
    });
    if (!resumes) return;
  }
  startCorrection(check);
  router.navigate('/self-check');
}

/** Shown only for her latest check. */
export function CorrectCheckButton({ check }: { check: SelfCheck }): ReactElement | null {
  if (useHistory().checks.at(-1)?.id !== check.id) return null;
  return (
    <Button variant="plain" icon="create-outline" label={t('check.correct.open')} onPress={() => void correct(check)} />
  );
}
