import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import { ask } from '@/components/ui/ask';
import { Button } from '@/components/ui/Button';
import { ErrorNotice } from '@/components/ui/ErrorNotice';
import { Notice } from '@/components/ui/Notice';
import { showToast } from '@/components/ui/toast';
import { t } from '@/i18n';
import { baselineResetNeedsWarning, type SelfCheck } from '@/rules';
import { useHistory } from '@/store/member';
import { saveEdit } from '@/store/saving';
import { resetBaseline } from '@/replica/edits';

export function BaselineReset({ check }: { check: SelfCheck }): ReactElement {
  const history = useHistory();
  const reset = useMutation({
    mutationFn: () => saveEdit(resetBaseline(check.id)),
    onSuccess: () => showToast(t('report.baseline.saved')),
  });

  async function confirmReset(): Promise<void> {
    const warn = baselineResetNeedsWarning(check, history);
    const confirmed = await ask({
      title: t('report.baseline.question'),
      message: t('report.baseline.effect'),
      children: warn && (
        <Notice tone="warning" title={t('report.baseline.warningTitle')} text={t('report.baseline.warning')} />
      ),
      answers: [
        warn
          ? { value: 'reset', label: t('report.baseline.confirmAnyway'), variant: 'outlined', tone: 'warning' }
          : { value: 'reset', label: t('report.baseline.confirm') },
      ],
      cancelLabel: t('report.baseline.keep'),
    });
    if (confirmed) reset.mutate();
  }

  return (
    <>
      <ErrorNotice error={reset.error} onRetry={() => reset.mutate()} />
      <Button
        variant="outlined"
        icon="bookmark-outline"
        label={t('report.baseline.reset')}
        busy={reset.isPending}
        onPress={confirmReset}
      />
    </>
  );
}
