import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import { CorrectCheckButton } from '@/components/check/CorrectCheckButton';
import { askToWithdraw } from '@/components/concerns/withdrawing';
import { ask } from '@/components/ui/ask';
import { Button } from '@/components/ui/Button';
import { ErrorNotice } from '@/components/ui/ErrorNotice';
import { Column } from '@/components/ui/Layout';
import { Notice } from '@/components/ui/Notice';
import { showToast } from '@/components/ui/toast';
import { t } from '@/i18n';
import { resetBaseline } from '@/replica/edits';
import { baselineResetNeedsWarning, type Report } from '@/rules';
import { saveEdit } from '@/store/saving';

async function askToResetBaseline(report: Report): Promise<void> {
  const warn = baselineResetNeedsWarning(report);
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
  if (!confirmed) return;
  await saveEdit(resetBaseline(report.check.id));
  showToast(t('report.baseline.saved'));
}

export function CheckActions({ report, isBaseline }: { report: Report; isBaseline: boolean }): ReactElement {
  const { check } = report;
  const action = useMutation({ mutationFn: (act: () => Promise<unknown>) => act() });
  return (
    <Column gap="xs">
      <ErrorNotice error={action.error} />
      {!isBaseline && (
        <Button
          variant="plain"
          icon="bookmark-outline"
          label={t('report.baseline.reset')}
          onPress={() => action.mutate(() => askToResetBaseline(report))}
        />
      )}
      <CorrectCheckButton check={check} />
      <Button
        variant="plain"
        icon="trash-outline"
        label={t('report.withdraw')}
        onPress={() => action.mutate(() => askToWithdraw({ what: isBaseline ? 'baseline' : 'check', ids: [check.id] }))}
      />
    </Column>
  );
}
